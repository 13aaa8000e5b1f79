import { z } from 'zod'
import { caseContentSchema, caseInputSchema } from '../cases/content'
import {
  choiceField,
  instantField,
  orElse,
  requiredTextField,
  textField,
  uuidField,
} from '../inputs'
import { MAX_EVENTS_PER_SEND, TEXT_LIMITS } from '../limits'
import { CASE_STATUSES, SERVER_STATUSES } from './status'

/** `off` means that this server passes nothing on to the national system. */
export const HANDOFF_STATES = ['passedOn', 'waiting', 'off'] as const

const versionField = () => {
  const advice = 'Must be a whole number from 0 to 1000000'
  return z.int(advice).min(0, advice).max(1_000_000, advice)
}

/** A move that the phone made. The server fills in the case and the user. */
export const phoneEventSchema = z.object({
  id: uuidField(),
  fromStatus: orElse(choiceField(CASE_STATUSES), null),
  toStatus: choiceField(CASE_STATUSES),
  at: instantField(),
  note: orElse(textField(TEXT_LIMITS.longText), ''),
})

export const caseEventSchema = z.object({
  id: z.guid(),
  caseId: z.guid(),
  fromStatus: z.enum(CASE_STATUSES).nullable(),
  toStatus: z.enum(CASE_STATUSES),
  at: z.string(),
  byUserId: z.guid(),
  note: z.string(),
  /** The version that this move made on the server; null for a move on the phone. */
  version: z.number().nullable(),
})

/** What `POST /cases` carries beside the content. */
export const caseEnvelopeSchema = z.object(
  {
    id: uuidField(),
    version: orElse(versionField(), 0),
    createdAt: orElse(instantField(), null),
    events: z
      .array(phoneEventSchema, 'Must be a list of events')
      .max(MAX_EVENTS_PER_SEND, `Send at most ${MAX_EVENTS_PER_SEND} events`)
      .nullish()
      .transform(events => events ?? []),
  },
  'Must be a JSON object that holds a case',
)

export const caseSubmissionSchema = caseEnvelopeSchema.extend(caseInputSchema.shape)

export const caseReceiptSchema = z.object({
  reference: z.string(),
  version: z.number(),
  status: z.enum(SERVER_STATUSES),
})

/** A case as the server holds it, in lists. */
export const serverCaseSchema = caseContentSchema.extend({
  ...caseReceiptSchema.shape,
  id: z.guid(),
  patientId: z.guid(),
  createdBy: z.guid(),
  createdAt: z.string(),
  /** When the server first received it. */
  submittedAt: z.string(),
  notifier: z.object({ fullName: z.string(), phone: z.string() }),
  handoff: z.enum(HANDOFF_STATES),
})

export const caseRecordSchema = serverCaseSchema.extend({ events: z.array(caseEventSchema) })

export const caseReturnSchema = z.object({
  reason: requiredTextField(TEXT_LIMITS.longText, 'Say what must be corrected'),
  version: versionField(),
})

export type HandoffState = (typeof HANDOFF_STATES)[number]
export type CaseEvent = z.infer<typeof caseEventSchema>
export type CaseSubmission = z.input<typeof caseSubmissionSchema>
export type CaseReceipt = z.infer<typeof caseReceiptSchema>
export type ServerCase = z.infer<typeof serverCaseSchema>
export type CaseRecord = z.infer<typeof caseRecordSchema>
