import { deadlineInWords, isInOutbox, type HandoffState } from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Panel } from '@/components/ui/Panel'
import { Typography } from '@/components/ui/Typography'
import { CASE_STATUS } from '@/constants/caseStatus'
import { palette, space, tones } from '@/constants/theme'
import { useCheckContext } from '@/hooks/useReference'
import type { ShownCase } from '@/hooks/useShownCase'
import { useWaitReason } from '@/hooks/useWaitReason'
import { deadlineOfUnsent, returnReason } from '@/utils/caseFacts'

const HANDOFF: Record<HandoffState, string> = {
  passedOn: 'Passed on to the national system.',
  waiting: 'Waiting to be passed on to the national system.',
  off: 'This server passes nothing on to the national system.',
}

/** Where the case stands, at a glance. */
export function StatusPanel({ shown }: { shown: ShownCase }): ReactElement {
  const { status, reference, handoff, local } = shown
  const { label, tone, icon } = CASE_STATUS[status]
  const reason = status === 'returned' && returnReason(shown.events)
  return (
    <Panel style={styles.panel}>
      <Icon name={icon} size={44} color={tone === 'good' ? palette.accent : tones[tone].ink} />
      <Typography kind="heading" role="heading" aria-level={2} aria-live="polite">
        {label}
      </Typography>
      {reason && <Typography style={styles.centred}>“{reason}”</Typography>}
      {local && <Waiting item={local} />}
      {reference && (
        <View style={styles.reference}>
          <Typography kind="detail" muted>
            Reference
          </Typography>
          <Typography kind="title" selectable>
            {reference}
          </Typography>
        </View>
      )}
      {status === 'submitted' && handoff && (
        <Typography kind="meta" muted style={styles.centred}>
          {HANDOFF[handoff]}
        </Typography>
      )}
    </Panel>
  )
}

function Waiting({ item }: { item: LocalCase }): ReactElement {
  const context = useCheckContext()
  const reason = useWaitReason(item)
  const deadline = deadlineOfUnsent(item, context)
  return (
    <>
      {reason !== undefined && <Typography style={styles.centred}>{reason}</Typography>}
      {item.reference && isInOutbox(item.status) && (
        <Typography kind="detail" muted style={styles.centred}>
          Your changes are saved on this phone, and not sent yet.
        </Typography>
      )}
      {!item.reference && (
        <Typography kind="detail" muted style={styles.centred}>
          Saved on this phone ·{' '}
          {deadline ? deadlineInWords(deadline, context.today) : 'not sent yet'}
        </Typography>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: space.xs },
  reference: { alignItems: 'center', gap: 2 },
  centred: { textAlign: 'center' },
})
