import { z } from 'zod'
import { fieldChangeSchema } from '../cases/compare'
import { choiceField, instantField, orElse, textField, uuidField } from '../inputs'
import { TEXT_LIMITS } from '../limits'
import { CLASSIFICATIONS } from './classification'
import { CASE_STATUSES } from './status'

export const EVENT_KINDS = [
  // A status move on the phone, such as a try at sending.
  'moved',
  // These make a version.
  'notified',
  'handedIn',
  'restored',
  'updated',
  'resubmitted',
  'withdrawn',
  'reinstated',
  'changeAccepted',
  'returned',
  // These change neither the version nor the status.
  'acknowledged',
  'classified',
  'lapsed',
  'reassigned',
  'changeProposed',
  'changeDeclined',
] as const

/** A move that the phone made. The server fills in the case and the user. */
export const phoneEventSchema = z.object({
  id: uuidField(),
  fromStatus: orElse(choiceField(CASE_STATUSES), null),
  toStatus: choiceField(CASE_STATUSES),
  at: instantField(),
  note: orElse(textField(TEXT_LIMITS.longText), ''),
})

/** The optional keys are missing from a phone's own events, and from those that 0.2.1 stored. */
export const caseEventSchema = z.object({
  id: z.guid(),
  caseId: z.guid(),
  fromStatus: z.enum(CASE_STATUSES).nullable(),
  toStatus: z.enum(CASE_STATUSES),
  at: z.string(),
  byUserId: z.guid(),
  note: z.string(),
  /** The version that this event made on the server, if it made one. */
  version: z.number().nullable(),
  kind: z.enum(EVENT_KINDS).optional(),
  /** For a lapse, the official whose decision it was. */
  byName: z.string().optional(),
  changes: z.array(fieldChangeSchema).optional(),
  /** What was decided, or what lapsed. */
  classification: z.enum(CLASSIFICATIONS).optional(),
  /** To whom the case was reassigned. */
  assigneeName: z.string().optional(),
})

export type EventKind = (typeof EVENT_KINDS)[number]
export type PhoneEvent = z.infer<typeof phoneEventSchema>
export type CaseEvent = z.infer<typeof caseEventSchema>
