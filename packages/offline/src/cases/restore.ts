import { dayOf, valuesOf, type CaseContent } from '@mcr/domain'
import { acknowledgedForm } from './forms'
import { move, type EventStamp } from './history'
import { isUnsent, isWaiting, NOT_WAITING, type LocalCase } from './localCase'

/** How a phone gives back what a restored server has lost. */

/** Queues the version that the server acknowledged, ahead of any changes on top of it. */
export function queueResend(item: LocalCase, stamp: EventStamp): LocalCase {
  const base = acknowledgedForm(item)
  if (!base) return item
  // The server accepted this content, so it is not judged again.
  const content = valuesOf(base, dayOf(stamp.now)) as CaseContent
  const note = 'The server no longer listed this version'
  return {
    ...(isWaiting(item) ? item : move(item, 'queued', stamp, { note })),
    ...NOT_WAITING,
    base,
    serverCopy: null,
    sends: [
      { content, mayHaveArrived: false, resend: true },
      ...item.sends.filter(({ resend }) => !resend),
    ],
  }
}

/** After a restore the phone may have a later version than her colleague, so it sends that first. */
export function takeReassignment(
  item: LocalCase,
  era: number | null,
  stamp: EventStamp,
): LocalCase {
  if (item.reassigned) return item
  const wasRestored = item.version > 0 && item.era !== (era ?? item.era)
  return { ...(wasRestored ? queueResend(item, stamp) : item), reassigned: true, serverCopy: null }
}

export interface ServerView {
  era: number
  isLinked(facilityId: string): boolean
}

/**
 * For a case that is missing from the whole list of the user's cases. The server has lost it, or it
 * is out of her view. After a restore, only sending it can tell which.
 */
export function takeAbsence(
  item: LocalCase,
  view: ServerView,
  stamp: EventStamp,
): LocalCase | undefined {
  if (!item.version || item.reassigned) return item
  const { facilityId } = acknowledgedForm(item) ?? item.form
  if (item.era !== view.era || view.isLinked(facilityId)) return queueResend(item, stamp)
  return isUnsent(item) ? item : undefined
}
