import { contentToSend, type CaseSubmission } from '@mcr/domain'
import { knownAnswers } from '../cases/forms'
import { unsentEvents } from '../cases/history'
import type { LocalCase, Send } from '../cases/localCase'

/** What a restore lost goes first. Otherwise the latest send makes the earlier ones needless. */
export const nextSendOf = ({ sends }: LocalCase): Send | undefined =>
  sends.find(send => send.resend) ?? sends.at(-1)

export function submissionOf(item: LocalCase, send: Send): CaseSubmission {
  const { id, version, createdAt, format, era, receipt, reference } = item
  const followsUnanswered =
    !send.resend && item.sends.slice(0, -1).some(earlier => earlier.mayHaveArrived)
  return {
    ...contentToSend(send.content, format, knownAnswers(item)),
    ...(version > 0 && { era, receipt, reference, resend: send.resend }),
    ...(followsUnanswered && { maybeArrived: true }),
    id,
    version,
    createdAt,
    format,
    events: unsentEvents(item.events).map(({ id, fromStatus, toStatus, at, note }) => ({
      id,
      fromStatus,
      toStatus,
      at,
      note: note || undefined,
    })),
  }
}

/** What a suspended account hands in for this case: its latest send, if it is in the Outbox. */
export function handInOf(item: LocalCase): CaseSubmission | null {
  const send = item.sends.at(-1)
  return send ? submissionOf(item, send) : null
}
