import { deadlineInWords, readTypedDate, shortDay, type ServerCase } from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Typography } from '@/components/ui/Typography'
import { EDITOR_STEPS, placeOfStep } from '@/constants/editorSteps'
import { palette, space } from '@/constants/theme'
import { useCheckContext } from '@/hooks/useReference'
import { deadlineOfUnsent } from '@/utils/caseFacts'

/**
 * A case in brief: its condition and what makes it pressing, then how long there is to send it or,
 * on a line of their own so that neither is split, its reference and diagnosis date.
 */
export function CaseLine({ item }: { item: LocalCase | ServerCase }): ReactElement {
  const context = useCheckContext()
  const local = 'form' in item
  const { conditionId, diagnosisDate, outcome } = local ? item.form : item
  const condition = context.conditionById(conditionId)
  const facts = [
    condition?.name ?? 'No condition yet',
    local &&
      item.status === 'draft' &&
      `step ${placeOfStep(item.step) + 1} of ${EDITOR_STEPS.length}`,
    local && item.form.withdrawalReason && item.base?.withdrawalReason === '' && 'to be withdrawn',
  ]
  const deadline = local ? deadlineOfUnsent(item, context) : null
  const grave = [condition?.category === 'category1' && 'category 1', outcome === 'died' && 'died']
  const marks = [...grave, deadline && deadlineInWords(deadline, context.today)]
    .filter(Boolean)
    .join(', ')
  const pressing = grave.some(Boolean) || (deadline !== null && deadline <= context.today)
  const { day } = readTypedDate(diagnosisDate, context.today, 'event')
  return (
    <>
      <Typography kind="detail" muted>
        {facts.filter(Boolean).join(' · ')}
        {marks && ' · '}
        {pressing ? (
          <Typography kind="emphasis" color={palette.error}>
            {marks}
          </Typography>
        ) : (
          marks
        )}
      </Typography>
      {item.reference && (
        <View style={styles.record}>
          <Typography kind="detail" muted>
            {item.reference}
          </Typography>
          <Typography kind="detail" muted>
            {day && shortDay(day)}
          </Typography>
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  record: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
})
