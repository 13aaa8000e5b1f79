import { MAX_EVENTS_PER_SEND, type CaseEvent } from '@mcr/domain'

const isServers = (event: CaseEvent): boolean => event.version !== null

/**
 * One history from this phone's events and the server's. Clocks may be wrong, so times play no
 * part: each side keeps its own order, and the two meet at the server's versions.
 */
export function mergeEvents(local: CaseEvent[], remote: CaseEvent[]): CaseEvent[] {
  const merged = [...local]
  const known = new Set(local.map(({ id }) => id))
  let fromOtherPhones: CaseEvent[] = []
  for (const event of remote) {
    const { id, version } = event
    if (version === null) {
      if (!known.has(id)) fromOtherPhones.push(event)
      continue
    }
    const found = merged.findIndex(other => (other.version ?? 0) >= version)
    const place = found < 0 ? merged.length : found
    merged.splice(place, merged[place]?.version === version ? 1 : 0, ...fromOtherPhones, event)
    fromOtherPhones = []
  }
  return merged
}

/** The phone's moves since the server last answered for this case. */
export function unsentEvents(events: CaseEvent[]): CaseEvent[] {
  const answered = events.map(isServers).lastIndexOf(true)
  return events.slice(answered + 1).slice(-MAX_EVENTS_PER_SEND)
}
