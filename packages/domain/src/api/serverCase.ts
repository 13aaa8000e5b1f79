import { z } from 'zod'
import { fieldChangeSchema } from '../cases/compare'
import { caseContentSchema } from '../cases/content'
import { caseEventSchema } from './caseEvent'
import { CLASSIFICATIONS } from './classification'
import { caseReceiptSchema } from './submission'

/** `off` means that this server passes nothing on to the national system. */
export const HANDOFF_STATES = ['passedOn', 'waiting', 'refused', 'off'] as const

/** Why a case is in an official's list, the most pressing first. */
export const ATTENTION_REASONS = [
  'death',
  'category1',
  'unverified',
  'proposedChange',
  // Returned, and its reporter can no longer receive it.
  'stranded',
  'likelyDuplicate',
  'resubmitted',
  'conditionChanged',
  'outcomeChanged',
  'resultChanged',
  'patientChanged',
  'facilityChanged',
  'withdrawn',
  'reinstated',
  'decisionLapsed',
] as const

const { era, receipt, ...acceptance } = caseReceiptSchema.shape
const contactSchema = z.object({ fullName: z.string(), phone: z.string() })
const byWhomSchema = z.object({ byName: z.string(), at: z.string() })

/** A case as the server holds it, in lists. */
export const serverCaseSchema = caseContentSchema.extend({
  ...acceptance,
  id: z.guid(),
  patientId: z.guid(),
  /** The reference that it had before a restore lost it, if it had no receipt. */
  formerReference: z.string().nullable(),
  /** The first notifier, whose details are `notifier`. */
  createdBy: z.guid(),
  notifier: contactSchema.extend({ practiceNumber: z.string() }),
  /** Who has the case now, and alone can send its next version. */
  assigneeId: z.guid(),
  createdAt: z.string(),
  /** When the server first received it. */
  submittedAt: z.string(),
  classification: z.enum(CLASSIFICATIONS),
  counted: z.boolean(),
  handoff: z.enum(HANDOFF_STATES),
  /** Set when it needs the attention of the official who asks. */
  attention: z
    .object({ since: z.string(), reasons: z.array(z.enum(ATTENTION_REASONS)) })
    .nullable(),
})

/** One case in full. */
export const caseRecordSchema = serverCaseSchema.extend({
  events: z.array(caseEventSchema),
  era,
  /** Null unless the one who asks has the case. */
  receipt: receipt.nullable(),
  /** `reachable` means that a return would reach them. */
  assignee: contactSchema.extend({ reachable: z.boolean() }),
  /** The latest acknowledgement, and the version that it was of. */
  seen: byWhomSchema.extend({ note: z.string(), version: z.number() }).nullable(),
  /** Null while the classification follows the content. */
  decision: byWhomSchema.extend({ reason: z.string() }).nullable(),
  // A link between a duplicate and the case that was kept shows only to those who see both.
  duplicateOf: z.guid().nullable(),
  linkedCases: z.array(z.object({ id: z.guid(), reference: z.string() })),
  /** Changes that wait for an official to accept or decline them. Only officials get these. */
  proposals: z.array(byWhomSchema.extend({ id: z.guid(), changes: z.array(fieldChangeSchema) })),
})

export type HandoffState = (typeof HANDOFF_STATES)[number]
export type AttentionReason = (typeof ATTENTION_REASONS)[number]
export type ServerCase = z.infer<typeof serverCaseSchema>
export type CaseRecord = z.infer<typeof caseRecordSchema>
