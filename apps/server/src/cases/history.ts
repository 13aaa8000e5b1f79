import { changesBetween, type CaseContent, type CaseEvent, type CaseRecord } from '@mcr/domain'

/** Adds to each event that made new content what it changed. `contents` are by version. */
export function withChanges(
  events: CaseEvent[],
  contents: Record<number, CaseContent>,
): CaseEvent[] {
  let previous: CaseContent | undefined
  return events.map(event => {
    const [before, after] = [previous, contents[event.version ?? 0]]
    previous = after ?? before
    return before && after ? { ...event, changes: changesBetween(before, after) } : event
  })
}

export function latestAcknowledgement(events: CaseEvent[]): CaseRecord['seen'] {
  const place = events.findLastIndex(({ kind }) => kind === 'acknowledged')
  const event = events[place]
  if (!event) return null
  const version = events.slice(0, place).findLast(earlier => earlier.version)?.version ?? 1
  return { byName: event.byName ?? '', at: event.at, note: event.note, version }
}

/** Null when no official has classified the case, or their decision has lapsed. */
export function decisionInForce(events: CaseEvent[]): CaseRecord['decision'] {
  const event = events.findLast(({ kind }) => kind === 'classified' || kind === 'lapsed')
  if (event?.kind !== 'classified') return null
  return { byName: event.byName ?? '', at: event.at, reason: event.note }
}
