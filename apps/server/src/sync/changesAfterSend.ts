import type { CaseChanges, PatientChanges } from '@mcr/domain'
import type { FastifyRequest } from 'fastify'
import { z } from 'zod'
import { recordAudit } from '../audit/trail'
import { listChanges } from '../cases/changes'
import { caseQuerySchema } from '../cases/query'
import { idsOf } from '../cases/records'
import type { Context } from '../context'
import { recentPatients } from '../patients/recent'
import { syncPointSchema } from './syncPoint'

export const sinceSchema = z.object({
  since: z
    .object({ cases: syncPointSchema, patients: syncPointSchema })
    .optional()
    .describe('Sync points. If little has changed since them, the answer has it as `changes`'),
})

/** More would keep the reference waiting on a slow link. */
const MOST_CHANGES = 10
const OWN_CASES = caseQuerySchema.parse({ mine: 'true', limit: String(MOST_CHANGES) })

/** Spares a phone the three requests of a refresh, whose headers weigh more than its case. */
export async function changesAfterSend(
  context: Context,
  { body, actor, stamp }: Pick<FastifyRequest, 'body' | 'actor' | 'stamp'>,
): Promise<{ cases: CaseChanges; patients: PatientChanges } | undefined> {
  const since = sinceSchema.safeParse(body).data?.since
  if (!since) return undefined
  const cases = await listChanges(context, actor, OWN_CASES, since.cases)
  if (cases.whole || cases.nextCursor) return undefined
  const patients = await recentPatients(context, actor, since.patients)
  if (patients.items.length > MOST_CHANGES) return undefined

  const shown = idsOf(cases.items)
  const patientIds = [...new Set([...shown.patientIds, ...patients.items.map(({ id }) => id)])]
  await recordAudit(context.db, { ...stamp, action: 'case.list', ...shown, patientIds })
  return { cases, patients }
}
