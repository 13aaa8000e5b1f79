import { canMove, MAX_EVENTS_PER_SEND, type CaseEvent, type CaseStatus } from '@mcr/domain'
import { instantOf } from '../time'
import type { LocalCase } from './localCase'

/** Who changes a case, and when. Passing it in keeps the changes free of effects. */
export interface EventStamp {
  userId: string
  now: number
  newId(): string
}

interface MoveDetails {
  note?: string
  /** Set for a move that the server made, whose own event will replace this one. */
  version?: number
}

/** A link that keeps breaking adds events without end, and one value must stay small. */
const MAX_EVENTS = 200

/** Every event from the server has a kind. */
export const isPhonesOwn = (event: CaseEvent | undefined): boolean =>
  event?.version === null && !event.kind

export function withEvent(
  item: LocalCase,
  fromStatus: CaseStatus | null,
  stamp: EventStamp,
  { note = '', version }: MoveDetails = {},
): LocalCase {
  // After a restore the server gives version numbers again.
  const earlier = item.events.filter(event => (event.version ?? 0) < (version ?? Infinity))
  if (earlier.length >= MAX_EVENTS) {
    const oldestTry = earlier.findIndex(
      e => e.toStatus === 'submitting' && e.fromStatus === 'queued',
    )
    if (oldestTry >= 0)
      earlier.splice(oldestTry, earlier[oldestTry + 1]?.toStatus === 'queued' ? 2 : 1)
  }
  const event = {
    id: stamp.newId(),
    caseId: item.id,
    fromStatus,
    toStatus: item.status,
    at: instantOf(stamp.now),
    byUserId: stamp.userId,
    note,
    version: version ?? null,
  }
  return { ...item, events: [...earlier, event] }
}

/** Writes the event too. A case that already has the status stays as it is. */
export function move(
  item: LocalCase,
  status: CaseStatus,
  stamp: EventStamp,
  details?: MoveDetails,
): LocalCase {
  if (item.status === status) return item
  if (!canMove(item.status, status))
    throw new Error(`A case cannot go from ${item.status} to ${status}`)
  return withEvent({ ...item, status }, item.status, stamp, details)
}

/**
 * The server's history, with the moves that only this phone knows. Clocks may be wrong, so each of
 * those is placed by the event that it followed, not by its time.
 */
export function mergeEvents(local: CaseEvent[], remote: CaseEvent[]): CaseEvent[] {
  const merged = [...remote]
  let place = 0
  for (const event of local) {
    const found = merged.findIndex(
      ({ id, version }) => id === event.id || (version !== null && version === event.version),
    )
    if (found >= 0) place = Math.max(place, found + 1)
    else if (isPhonesOwn(event)) merged.splice(place++, 0, event)
  }
  return merged
}

/** The phone's moves since the server last made a version of this case. */
export function unsentEvents(events: CaseEvent[]): CaseEvent[] {
  const answered = events.map(({ version }) => version !== null).lastIndexOf(true)
  return events
    .slice(answered + 1)
    .filter(isPhonesOwn)
    .slice(-MAX_EVENTS_PER_SEND)
}
