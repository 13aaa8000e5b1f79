import {
  callNoticeFor,
  CLASSIFICATION_LABELS,
  deadlineInWords,
  momentInWords,
  type HandoffState,
} from '@mcr/domain'
import { isUnsent, type LocalCase } from '@mcr/offline'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Panel } from '@/components/ui/Panel'
import { Typography } from '@/components/ui/Typography'
import { caseTag } from '@/constants/caseStatus'
import { palette, space, tones } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { useCheckContext, useReference } from '@/hooks/useReference'
import { isWithdrawn, type ShownCase } from '@/hooks/useShownCase'
import { useWhyNotSent } from '@/hooks/useWhyNotSent'
import { deadlineOfUnsent, listedName, returnReason } from '@/utils/caseFacts'
import { TimedLine } from './TimedLine'

const HANDOFF: Record<HandoffState, string> = {
  passedOn: 'Passed on to the national system.',
  waiting: 'Waiting to be passed on to the national system.',
  refused:
    'The national system refused this case. It will be tried again. Tell your administrator.',
  off: 'This server passes nothing on to the national system.',
}

/** Why the case was returned or withdrawn, in the words of whoever did that. */
export const statusReasonOf = (shown: ShownCase): string | undefined =>
  shown.status === 'returned'
    ? returnReason(shown.events)
    : isWithdrawn(shown)
      ? shown.form.withdrawalReason
      : undefined

export function HandoffLine({ shown }: { shown: ShownCase }): ReactElement | null {
  const { status, handoff } = shown
  if (status !== 'submitted' || !handoff) return null
  return (
    <Typography kind="meta" muted color={handoff === 'refused' ? palette.error : undefined}>
      {HANDOFF[handoff]}
    </Typography>
  )
}

/** Where her own case stands, at a glance. */
export function StatusPanel({ shown, item }: { shown: ShownCase; item: LocalCase }): ReactElement {
  const context = useCheckContext()
  const condition = useReference().conditionById(item.form.conditionId)
  const notSent = useWhyNotSent(item)
  const deadline = deadlineOfUnsent(item, context)
  const { label, tone, icon } = caseTag(item)
  const reason = statusReasonOf(shown)
  const formerReference = item.facts?.formerReference
  return (
    <Panel>
      <View style={styles.head}>
        <View style={styles.status}>
          <Icon name={icon} size={24} color={tone === 'good' ? palette.accent : tones[tone].ink} />
          <Typography kind="heading" role="heading" aria-level={2} aria-live="polite">
            {label}
          </Typography>
        </View>
        <Typography kind="detail" muted style={styles.centred}>
          {[listedName(item.form.patient), condition?.name].filter(Boolean).join(' · ')}
        </Typography>
        {item.reference !== null && (
          <View style={styles.reference}>
            <Typography kind="meta" muted>
              Reference
            </Typography>
            <Typography kind="title" selectable style={styles.centred}>
              {item.reference}
            </Typography>
          </View>
        )}
        {Boolean(formerReference) && (
          <Typography kind="meta" muted style={styles.centred}>
            It was {formerReference} before the server was restored.
          </Typography>
        )}
        {Boolean(reason) && <Typography style={styles.centred}>“{reason}”</Typography>}
        {notSent && !item.conflict && (
          <Typography style={styles.centred}>{notSent.message}</Typography>
        )}
        {!item.reference && (
          <Typography kind="detail" muted style={styles.centred}>
            Saved on this phone{deadline && ` · ${deadlineInWords(deadline, context.today)}`}
          </Typography>
        )}
      </View>
      <Progress item={item} />
      <HandoffLine shown={shown} />
    </Panel>
  )
}

function Progress({ item }: { item: LocalCase }): ReactElement[] {
  const today = useToday()
  const { form, version } = item
  const condition = useReference().conditionById(form.conditionId)
  const callIsDue = condition && callNoticeFor(condition, form)
  // Beside unsent changes, a tick would claim that they too were received and seen.
  const { submittedAt, facts } = isUnsent(item) ? { submittedAt: null, facts: null } : item
  const { seen, decision } = facts ?? {}
  const steps = [
    submittedAt && { title: 'Received', at: submittedAt },
    form.phonedAt && !callIsDue && { title: 'Phoned in', at: form.phonedAt },
    seen && {
      title: `Seen by ${seen.byName}${seen.version < version ? ', before its last change' : ''}`,
      at: seen.at,
      note: seen.note,
    },
    facts &&
      decision && {
        title: `${CLASSIFICATION_LABELS[facts.classification] ?? 'Classified'}, says ${decision.byName}`,
        at: decision.at,
        note: decision.reason,
      },
  ].flatMap(step => step || [])
  return steps.map(({ title, at, note }) => (
    <TimedLine
      key={title}
      mark={<Icon name="checkmark-circle" size={20} color={palette.accent} />}
      title={title}
      time={momentInWords(at, today)}
      details={note ? [`“${note}”`] : []}
    />
  ))
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: space.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 6,
  },
  reference: { alignItems: 'center', maxWidth: '100%' },
  centred: { maxWidth: '100%', textAlign: 'center' },
})
