import { z } from 'zod'
import { MAX_EVENTS_PER_SEND, TEXT_LIMITS } from '../limits'
import {
  choiceField,
  dayField,
  instantField,
  orElse,
  requiredTextField,
  textField,
  uuidField,
} from './fields'
import { patientInputSchema, patientSchema } from './patient'

export const CASE_STATUSES = [
  'draft',
  'queued',
  'submitting',
  'submitted',
  'failed',
  'returned',
] as const
/** The statuses that a case can have on the server. */
export const SERVER_STATUSES = ['submitted', 'returned'] as const
export const DIAGNOSIS_METHODS = ['clinical', 'laboratory', 'epidemiological'] as const
export const OUTCOMES = ['alive', 'died', 'unknown'] as const
export const YES_NO_UNKNOWN = ['yes', 'no', 'unknown'] as const
export const ADMISSIONS = [
  'inpatient',
  'outpatient',
  'discharged',
  'transferred',
  'unknown',
] as const
/** `off` means that this server passes nothing on to the national system. */
export const HANDOFF_STATES = ['passedOn', 'waiting', 'off'] as const

const versionField = () => {
  const advice = 'Must be a whole number from 0 to 1000000'
  return z.int(advice).min(0, advice).max(1_000_000, advice)
}

/** What the user entered, as sent: what is left out is null or empty. */
export const caseInputSchema = z.object(
  {
    facilityId: uuidField('Choose the facility'),
    patient: patientInputSchema,
    conditionId: uuidField('Choose the condition'),
    onsetDate: orElse(dayField(), null),
    diagnosisDate: dayField('Enter the diagnosis date'),
    diagnosisMethod: orElse(choiceField(DIAGNOSIS_METHODS), 'clinical'),
    specimenTaken: orElse(z.boolean('Must be true, false or null'), null),
    specimenType: orElse(textField(TEXT_LIMITS.shortText), null),
    specimenDate: orElse(dayField(), null),
    specimenBarcode: orElse(textField(TEXT_LIMITS.identifier), null),
    outcome: orElse(choiceField(OUTCOMES), 'unknown'),
    dateOfDeath: orElse(dayField(), null),
    notes: orElse(textField(TEXT_LIMITS.longText), ''),
    pregnant: orElse(choiceField(YES_NO_UNKNOWN), null),
    vaccinated: orElse(choiceField(YES_NO_UNKNOWN), null),
    admission: orElse(choiceField(ADMISSIONS), null),
    travelHistory: orElse(textField(TEXT_LIMITS.longText), ''),
  },
  'Must be a JSON object that holds a case',
)

/** What the user entered, as stored and answered. Parsing a whole case with it picks the content. */
export const caseContentSchema = z.object({
  facilityId: z.guid(),
  patient: patientSchema,
  conditionId: z.guid(),
  onsetDate: z.string().nullable(),
  diagnosisDate: z.string(),
  diagnosisMethod: z.enum(DIAGNOSIS_METHODS),
  specimenTaken: z.boolean().nullable(),
  specimenType: z.string().nullable(),
  specimenDate: z.string().nullable(),
  specimenBarcode: z.string().nullable(),
  outcome: z.enum(OUTCOMES),
  dateOfDeath: z.string().nullable(),
  notes: z.string(),
  pregnant: z.enum(YES_NO_UNKNOWN).nullable(),
  vaccinated: z.enum(YES_NO_UNKNOWN).nullable(),
  admission: z.enum(ADMISSIONS).nullable(),
  travelHistory: z.string(),
})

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

export type CaseStatus = (typeof CASE_STATUSES)[number]
export type ServerStatus = (typeof SERVER_STATUSES)[number]
export type HandoffState = (typeof HANDOFF_STATES)[number]
export type CaseContent = z.infer<typeof caseContentSchema>
export type CaseEvent = z.infer<typeof caseEventSchema>
export type CaseSubmission = z.input<typeof caseSubmissionSchema>
export type CaseReceipt = z.infer<typeof caseReceiptSchema>
export type ServerCase = z.infer<typeof serverCaseSchema>
export type CaseRecord = z.infer<typeof caseRecordSchema>
