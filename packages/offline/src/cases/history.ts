import { MAX_EVENTS_PER_SEND, type CaseEvent } from '@mcr/domain'

const isServers = (event: CaseEvent): boolean => event.version !== null

const indexOrEnd = (events: CaseEvent[], index: number): number =>
  index < 0 ? events.length : index

/** Another phone's move belongs before the acceptance that brought it to the server. */
function placeOfPhoneEvent(events: CaseEvent[], { at }: CaseEvent): number {
  const acceptances = events.filter(event => isServers(event) && event.toStatus === 'submitted')
  const carrier = acceptances.find(event => event.at >= at) ?? acceptances.at(-1)
  return carrier ? events.indexOf(carrier) : 0
}

/**
 * One history from this phone's events and the server's. Clocks may be wrong, so this phone's
 * events keep the order in which they happened, and the server's go by version.
 */
export function mergeEvents(local: CaseEvent[], remote: CaseEvent[]): CaseEvent[] {
  const merged = [...local]
  for (const event of remote.filter(isServers)) {
    const place = merged.findIndex(({ version }) => (version ?? 0) >= (event.version ?? 0))
    const replaced = merged[place]?.version === event.version ? 1 : 0
    merged.splice(indexOrEnd(merged, place), replaced, event)
  }
  const known = new Set(merged.map(({ id }) => id))
  for (const event of remote)
    if (!known.has(event.id)) merged.splice(placeOfPhoneEvent(merged, event), 0, event)
  return merged
}

/** The phone's moves since the server last answered for this case. */
export function unsentEvents(events: CaseEvent[]): CaseEvent[] {
  const answered = events.map(isServers).lastIndexOf(true)
  return events.slice(answered + 1).slice(-MAX_EVENTS_PER_SEND)
}
