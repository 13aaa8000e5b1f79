import { deadlineInWords, shortDay, type HeldCase } from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import type { ReactElement } from 'react'
import { Words } from '@/components/ui/Words'
import { palette } from '@/constants/theme'
import { useCheckContext } from '@/hooks/useReference'
import { deadlineOfUnsent, isUrgentAndUnsent } from '@/utils/caseFacts'

const STEP_NUMBERS = { facility: 1, patient: 2, clinical: 3, review: 4 } as const

/** A case in one line: its condition, then its reference or how long there is to send it. */
export function CaseLine({ item }: { item: LocalCase | HeldCase }): ReactElement {
  const context = useCheckContext()
  const local = 'form' in item
  const facts = [
    context.conditionById((local ? item.form : item).conditionId)?.name ?? 'No condition yet',
    local && item.status === 'draft' && `step ${STEP_NUMBERS[item.step]} of 4`,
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
