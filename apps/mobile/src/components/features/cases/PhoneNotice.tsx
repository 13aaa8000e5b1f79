import { phoneNoticeFor, type CaseForm } from '@mcr/domain'
import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { useReference } from '@/hooks/useReference'
import { dial } from '@/utils/dial'

type Props = Pick<CaseForm, 'conditionId' | 'facilityId' | 'outcome'>

/** The banner for a case that must also be phoned in. It shows nothing for any other. */
export function PhoneNotice({ conditionId, facilityId, outcome }: Props): ReactElement | null {
  const { conditionById, facilityById, notifyPhone } = useReference()
  const condition = conditionById(conditionId)
  const notice = condition && phoneNoticeFor(condition.category, outcome)
  if (!notice) return null
  const phone = facilityById(facilityId)?.notifyPhone ?? notifyPhone
  return (
    <Notice
      tone="danger"
      icon="call-outline"
      title={notice.title}
      // With no signal the call is made from another phone, so the number must be there to read.
      message={phone ? `${notice.advice}\n${phone}` : notice.advice}
      action={phone ? { label: 'Call', onPress: () => dial(phone) } : undefined}
    />
  )
}
