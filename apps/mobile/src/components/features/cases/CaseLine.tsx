import { deadlineInWords, shortDay, type HeldCase } from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import type { ReactElement } from 'react'
import { Words } from '@/components/ui/Words'
import { EDITOR_STEPS, placeOfStep } from '@/constants/editorSteps'
import { palette } from '@/constants/theme'
import { useCheckContext } from '@/hooks/useReference'
import { deadlineOfUnsent, isUrgentAndUnsent } from '@/utils/caseFacts'

/** A case in one line: its condition, then its reference or how long there is to send it. */
export function CaseLine({ item }: { item: LocalCase | HeldCase }): ReactElement {
  const context = useCheckContext()
  const local = 'form' in item
  const facts = [
    context.conditionById((local ? item.form : item).conditionId)?.name ?? 'No condition yet',
    local &&
      item.status === 'draft' &&
      `step ${placeOfStep(item.step) + 1} of ${EDITOR_STEPS.length}`,
    item.reference,
    !local && shortDay(item.diagnosisDate),
  ]
  const deadline = local ? deadlineOfUnsent(item, context) : null
  const urgent = local && isUrgentAndUnsent(item, context)
  const due = [urgent && 'category 1', deadline && deadlineInWords(deadline, context.today)]
    .filter(Boolean)
    .join(', ')
  const pressing = urgent || (deadline !== null && deadline <= context.today)
  return (
    <Words kind="detail" muted>
      {facts.filter(Boolean).join(' · ')}
      {due && ' · '}
      {pressing ? (
        <Words kind="emphasis" color={palette.error}>
          {due}
        </Words>
      ) : (
        due
      )}
    </Words>
  )
}
