import { z } from 'zod'
import { caseInputSchema } from '../cases/content'
import { formatField } from '../cases/formats'
import { instantField, orElse, textField, uuidField } from '../inputs'
import { MAX_EVENTS_PER_SEND, TEXT_LIMITS } from '../limits'
import { phoneEventSchema } from './caseEvent'
import { SERVER_STATUSES } from './status'

/** The most cases that the server takes from one suspended account in a month. */
export const MAX_HAND_IN_CASES = 200

export const countField = (most = 1_000_000) => {
  const advice = `Must be a whole number from 0 to ${most}`
  return z.int(advice).min(0, advice).max(most, advice)
}

/** What `POST /cases` carries beside the content. */
export const caseEnvelopeSchema = z.object(
  {
    id: uuidField(),
    version: orElse(countField(), 0),
    format: formatField(),
    createdAt: orElse(instantField(), null),
    events: z
      .array(phoneEventSchema, 'Must be a list of events')
      .max(MAX_EVENTS_PER_SEND, `Send at most ${MAX_EVENTS_PER_SEND} events`)
      .nullish()
      .transform(events => events ?? []),
    // These three come from the answer that gave `version`. They matter only after a restore.
    era: orElse(countField(Number.MAX_SAFE_INTEGER), null),
    receipt: orElse(textField(TEXT_LIMITS.shortText), null),
    reference: orElse(textField(TEXT_LIMITS.identifier), null),
    /** True when the content is just what that answer acknowledged, with no later edit. */
    resend: orElse(z.boolean('Must be true or false'), false),
    /** True when an earlier edit of the same version was sent, and its answer never came. */
    maybeArrived: orElse(z.boolean('Must be true or false'), false),
  },
  'Must be a JSON object that holds a case',
)

export const caseSubmissionSchema = caseEnvelopeSchema.extend(caseInputSchema.shape)

export const caseReceiptSchema = z.object({
  reference: z.string(),
  version: z.number(),
  status: z.enum(SERVER_STATUSES),
  /** Rises at each restore of the database. Versions can be compared only within one era. */
  era: z.number(),
  /** When the server accepted the content that it now holds. */
  acceptedAt: z.string(),
  /** Signed proof of the reference and times, with which a restored server takes the case back. */
  receipt: z.string(),
})

export const handInAnswerSchema = z.object({ taken: z.number() })

export type CaseEnvelope = z.output<typeof caseEnvelopeSchema>
export type CaseSubmission = z.input<typeof caseSubmissionSchema>
export type CaseReceipt = z.infer<typeof caseReceiptSchema>
