import { z } from 'zod'
import { credentialsSchema } from '../accounts'
import type { Day } from '../dates'
import { choiceField } from '../inputs'
import { countedFilterSchema } from './filters'

export const FILE_TYPES = ['csv', 'xlsx'] as const
export const MAX_CASES_IN_DOWNLOAD = 150_000

export type FileType = (typeof FILE_TYPES)[number]

export const MEDIA_TYPES: Record<FileType, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
}

export const downloadRequestSchema = countedFilterSchema.extend({
  type: choiceField(FILE_TYPES),
  identifiers: z.boolean('Must be true or false').optional(),
  password: credentialsSchema.shape.password.optional().describe('Needed with identifiers'),
})

export type DownloadRequest = z.infer<typeof downloadRequestSchema>

export const fileNameOf = ({ type, identifiers }: DownloadRequest, today: Day): string =>
  `cases-${identifiers ? 'identified-' : ''}${today}.${type}`
