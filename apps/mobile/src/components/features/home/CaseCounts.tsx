import type { CaseStatus } from '@mcr/domain'
import { useRouter, type Href } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SendingLine } from '@/components/features/outbox/SendingLine'
import { Panel } from '@/components/ui/Panel'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { palette, space } from '@/constants/theme'
import { useOpenCases } from '@/hooks/useOpenCases'
import { NextToGo } from './NextToGo'

const COUNTS: { label: string; statuses: CaseStatus[]; route: Href; ink?: string }[] = [
  { label: 'Drafts', statuses: ['draft'], route: '/cases?tab=captured' },
  { label: 'Queued', statuses: ['queued', 'submitting'], route: '/outbox' },
  { label: 'Failed', statuses: ['failed'], route: '/outbox', ink: palette.error },
]

export function CaseCounts(): ReactElement {
  const router = useRouter()
  const open = useOpenCases()
  const queued = open.filter(item => item.status === 'queued')
  return (
    <Panel>
      <View style={styles.row}>
        {COUNTS.map(({ label, statuses, route, ink }, place) => {
          const count = open.filter(item => statuses.includes(item.status)).length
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
      {queued[0] && <NextToGo head={queued[0]} queued={queued} />}
      <SendingLine uncounted />
    </Panel>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  count: { flexGrow: 1, gap: 2 },
  divided: { paddingLeft: space.md, borderLeftWidth: 1, borderLeftColor: palette.line },
})
