import { callNoticeFor, type CaseForm } from '@mcr/domain'
import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { useReference } from '@/hooks/useReference'
import { dial } from '@/utils/dial'

interface Props {
  form: CaseForm
  /** The server's copy, while `form` has unsent changes. */
  base?: CaseForm | null
  onPhoned?: () => void
}

/** The banner for a case that must still be phoned in. It shows nothing for any other. */
export function PhoneNotice({ form, base, onPhoned }: Props): ReactElement | null {
  const { conditionById, facilityById, notifyPhone } = useReference()
  const condition = conditionById(form.conditionId)
  const notice = condition && callNoticeFor(condition, form, base)
  if (!notice) return null
  const phone = facilityById(form.facilityId)?.notifyPhone ?? notifyPhone
  return (
    <Notice
      tone="danger"
      icon="call-outline"
      title={notice.title}
      // With no signal the call is made from another phone, so the number must be there to read.
      message={phone ? `${notice.advice}\n${phone}` : notice.advice}
      action={[
        ...(phone ? [{ label: 'Call', onPress: () => dial(phone) }] : []),
        ...(onPhoned ? [{ label: 'I phoned', onPress: onPhoned }] : []),
      ]}
    />
  )
}
