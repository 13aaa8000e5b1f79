import { countOf, deadlineInWords, isInOutbox } from '@mcr/domain'
import { isUnsent, isWaiting, type LocalCase } from '@mcr/offline'
import { useRouter, type Href } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SendingLine } from '@/components/features/outbox/SendingLine'
import { Panel } from '@/components/ui/Panel'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { palette, space, tones } from '@/constants/theme'
import { useOpenCases } from '@/hooks/useOpenCases'
import { useCheckContext } from '@/hooks/useReference'
import { useWhyNotSent } from '@/hooks/useWhyNotSent'
import { deadlineOfUnsent, firstDue, hasUnsentChanges } from '@/utils/caseFacts'

interface Count {
  label: string
  counts: (item: LocalCase) => boolean
  route: Href
  ink?: string
}

const COUNTS: Count[] = [
  // Changes to a notified case are a draft of its next version.
  {
    label: 'Drafts',
    counts: item => isUnsent(item) && !isInOutbox(item.status),
    route: '/cases?tab=captured',
  },
  { label: 'Queued', counts: isWaiting, route: '/outbox' },
  {
    label: 'Failed',
    counts: item => item.status === 'failed',
    route: '/outbox',
    ink: palette.error,
  },
]

export function CaseCounts(): ReactElement {
  const router = useRouter()
  const open = useOpenCases()
  const queued = open.filter(item => item.status === 'queued')
  const changed = open.filter(hasUnsentChanges).length
  const returned = open.filter(item => item.status === 'returned').length
  return (
    <Panel>
      <View style={styles.row}>
        {COUNTS.map(({ label, counts, route, ink }, place) => {
          const count = open.filter(counts).length
          return (
            <Tappable
              key={label}
              aria-label={`${label} ${count}`}
              onPress={() => router.navigate(route)}
              style={[styles.count, place > 0 && styles.divided]}
            >
              <Typography kind="detail" muted>
                {label}
              </Typography>
              <Typography kind="title" color={count ? ink : undefined}>
                {count}
              </Typography>
            </Tappable>
          )
        })}
      </View>
      {returned > 0 && (
        <Typography kind="label" color={tones.attention.ink}>
          {countOf(returned, 'case')} came back for correction.
        </Typography>
      )}
      {changed > 0 && (
        <Typography kind="meta" muted>
          Your changes to {countOf(changed, 'notified case')} are not sent.
        </Typography>
      )}
      {queued[0] && <NextToGo head={queued[0]} queued={queued} />}
      <SendingLine uncounted />
    </Panel>
  )
}

/** Why the case at the head of the queue has not gone, and the nearest deadline in the queue. */
function NextToGo({ head, queued }: { head: LocalCase; queued: LocalCase[] }): ReactElement {
  const context = useCheckContext()
  const deadline = deadlineOfUnsent(firstDue(queued, context) ?? head, context)
  return (
    <Typography kind="meta" muted>
      {useWhyNotSent(head)?.message}
      {deadline &&
        ` ${queued.length > 1 ? 'The first' : 'It'} is ${deadlineInWords(deadline, context.today)}.`}
    </Typography>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  count: { flexGrow: 1, gap: 2 },
  divided: { paddingLeft: space.md, borderLeftWidth: 1, borderLeftColor: palette.line },
})
