import { z } from 'zod'
import { caseRecordSchema } from './serverCase'
import { caseReceiptSchema } from './submission'
import { pageSchema } from '../inputs'
import { knownPatientSchema } from '../cases/patient'

/** Every error that the API gives. An answer without this shape is not ours. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
})

export const caseExistsSchema = problemSchema.extend({
  reference: z.string(),
  case: caseRecordSchema,
})

export const staleVersionSchema = problemSchema.extend({ case: caseRecordSchema })

/** The codes on which the phone acts, beyond the HTTP status. */
export const PROBLEM_CODES = {
  accountSuspended: 'account_suspended',
  accountPending: 'account_pending',
  accountRejected: 'account_rejected',
  passwordReset: 'password_reset',
  serverRestored: 'server_restored',
  caseExists: 'case_exists',
  caseReassigned: 'case_reassigned',
  changeProposed: 'change_proposed',
  notLinked: 'not_linked',
  reassignFirst: 'reassign_first',
  staleVersion: 'stale_version',
} as const

export const ROLE_DOES_NOT_ALLOW = 'Your role does not allow this'
export const WRONG_CREDENTIALS = 'Username or password incorrect'
export const NO_CONNECTION = 'No connection'

export const healthSchema = z.object({
  status: z.literal('ok'),
  time: z.string(),
  /** True when nothing sent here is really reported. */
  demo: z.boolean(),
  /** Whom to phone about a forgotten password. */
  helpPhone: z.string().nullable().default(null),
})

export const batchAnswerSchema = z.object({
  results: z.array(z.object({ id: z.string().nullable(), status: z.number(), body: z.unknown() })),
})

/** The `changedSince` value that asks for everything. */
export const FROM_THE_START = 'start'

/** Follow `nextCursor` to the end, then keep the last page's `syncPoint` for the next time. */
const changesSchema = <Item extends z.ZodType>(item: Item) =>
  pageSchema(item).extend({ syncPoint: z.string() })

export const caseChangesSchema = changesSchema(caseRecordSchema).extend({
  /** True when the pages hold every case, since the sync point could not be used. */
  whole: z.boolean(),
  /** On the last page: the cases that were the user's, and have been reassigned. */
  gone: z.array(z.guid()),
})
export const patientChangesSchema = changesSchema(knownPatientSchema).extend({
  /** Patients whom the home facility no longer has. */
  removed: z.array(z.guid()).optional(),
})

/** What `POST /cases` answers. `changes` comes only to a sender that gave its sync points. */
export const sendAnswerSchema = caseReceiptSchema.extend({
  changes: z.object({ cases: caseChangesSchema, patients: patientChangesSchema }).optional(),
})

/** One small answer that tells a phone which of its four downloads are out of date. */
export const syncStateSchema = z.object({
  time: z.string(),
  era: z.number(),
  userTag: z.string(),
  referenceTag: z.string(),
  casesChanged: z.boolean(),
  patientsChanged: z.boolean(),
})

/** An earlier notification, with nothing that a colleague may not see. */
export const duplicateNoticeSchema = z.object({
  diagnosisDate: z.string(),
  reference: z.string().nullable(),
})

export type Problem = z.infer<typeof problemSchema>
export type Health = z.infer<typeof healthSchema>
export type BatchAnswer = z.infer<typeof batchAnswerSchema>
export type CaseChanges = z.infer<typeof caseChangesSchema>
export type PatientChanges = z.infer<typeof patientChangesSchema>
export type SendAnswer = z.infer<typeof sendAnswerSchema>
export type SyncState = z.infer<typeof syncStateSchema>
