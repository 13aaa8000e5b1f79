import {
  changeLine,
  changesInWords,
  CLASSIFICATION_LABELS,
  momentInWords,
  type CaseEvent,
} from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { Panel } from '@/components/ui/Panel'
import { CASE_STATUS } from '@/constants/caseStatus'
import { palette, radius, space } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { useReference } from '@/hooks/useReference'
import { TimedLine } from './TimedLine'

function titleOf(event: CaseEvent): string {
  const { kind = 'moved', byName, changes = [], classification, assigneeName } = event
  const by = byName ? ` by ${byName}` : ''
  const decision = (classification && CLASSIFICATION_LABELS[classification]) ?? classification
  const death = changes.some(({ path, to }) => path === 'outcome' && to === 'died')
  const call = changes.length > 0 && changes.every(({ path }) => path.startsWith('phoned'))
  const titles: Record<typeof kind, string> = {
    moved: CASE_STATUS[event.toStatus].label,
    notified: `Submitted${by}`,
    updated: `${death ? 'Death reported' : call ? 'Call recorded' : 'Updated'}${by}`,
    resubmitted: `Submitted again${by}`,
    withdrawn: `Withdrawn${by}`,
    reinstated: `Withdrawal undone${by}`,
    returned: `Returned${by}`,
    acknowledged: `Seen${by}`,
    classified: `Classified as ${decision}${by}`,
    lapsed: `The decision ${decision}${by} lapsed`,
    reassigned: `Reassigned to ${assigneeName}${by}`,
    changeProposed: `Change proposed${by}`,
    changeAccepted: `Proposed change accepted${by}`,
    changeDeclined: `Proposed change declined${by}`,
    handedIn: `Handed in${by}, whose account was suspended`,
    restored: `Sent again${by} after the server was restored`,
  }
  // A newer server may tell of a kind that this app does not know.
  return titles[kind] ?? `Changed${by}`
}

const isTryAtSending = ({ kind = 'moved', fromStatus, toStatus }: CaseEvent): boolean =>
  kind === 'moved' &&
  (toStatus === 'submitting' || (fromStatus === 'submitting' && toStatus === 'queued'))

/** Who did what, and what it changed, newest first. */
export function HistoryPanel({ events }: { events: CaseEvent[] }): ReactElement | null {
  const today = useToday()
  const lookUps = useReference()
  const [withTries, setWithTries] = useState(false)
  if (!events.length) return null
  const listed = events.filter(event => withTries || !isTryAtSending(event)).reverse()
  // The reason for a withdrawal is also the event's note.
  const changesOf = ({ changes = [] }: CaseEvent): string[] =>
    changesInWords(changes, lookUps)
      .filter(({ path }) => path !== 'withdrawalReason')
      .map(changeLine)
  return (
    <Panel title="History">
      <View role="list" aria-label="History" style={styles.list}>
        {listed.map((event, place) => (
          <TimedLine
            key={event.id}
            role="listitem"
            mark={<View style={[styles.dot, place === 0 && styles.latest]} />}
            title={titleOf(event)}
            time={momentInWords(event.at, today)}
            details={[event.note, ...changesOf(event)].filter(Boolean)}
          />
        ))}
      </View>
      {events.some(isTryAtSending) && (
        <ActionButton
          look="link"
          label={withTries ? 'Hide tries at sending' : 'Show tries at sending'}
          onPress={() => setWithTries(!withTries)}
        />
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  dot: {
    width: 8,
    height: 8,
    marginTop: 6,
    borderRadius: radius.round,
    backgroundColor: palette.fieldEdge,
  },
  latest: { backgroundColor: palette.accent },
})
