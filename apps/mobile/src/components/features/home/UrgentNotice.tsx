import { callNoticeFor, countOf, deadlineInWords } from '@mcr/domain'
import type { LocalCase, NotSentCode } from '@mcr/offline'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { ReassignedNotices } from '@/components/features/outbox/ReassignedNotices'
import { Notice } from '@/components/ui/Notice'
import { useOpenCases } from '@/hooks/useOpenCases'
import { useCheckContext } from '@/hooks/useReference'
import { useWhyNotSent } from '@/hooks/useWhyNotSent'
import { deadlineOfUnsent, firstDue, isUrgentAndUnsent } from '@/utils/caseFacts'

const NEXT_STEPS: Partial<Record<NotSentCode, string>> = {
  draft: 'Finish the draft',
  edited: 'Submit your changes',
  conflict: 'Compare your changes',
  noNetwork: 'Connect as soon as you can',
  signIn: 'Sign in to send it',
  sending: 'It is on its way',
  inLine: 'It is on its way',
}

/** What the reporter must know first: urgent news that the server lacks, and updates that were not applied. */
export function UrgentNotice(): ReactElement {
  const context = useCheckContext()
  const urgent = useOpenCases().filter(item => isUrgentAndUnsent(item, context))
  const first = firstDue(urgent, context)
  return (
    <>
      {first && <FirstUrgent item={first} count={urgent.length} />}
      <ReassignedNotices />
    </>
  )
}

function FirstUrgent({ item, count }: { item: LocalCase; count: number }): ReactElement {
  const router = useRouter()
  const context = useCheckContext()
  const code = useWhyNotSent(item)?.code
  const { form } = item.conflict ?? item
  const condition = context.conditionById(form.conditionId)
  const deadline = deadlineOfUnsent(item, context)
  const what = [
    condition?.name,
    form.outcome === 'died' && 'died',
    deadline && deadlineInWords(deadline, context.today),
  ]
  const sentences = [
    `${count === 1 ? '' : 'First: '}${what.filter(Boolean).join(', ')}`,
    condition && callNoticeFor(condition, form) && 'Phone it in now',
    (code && NEXT_STEPS[code]) ?? 'See what holds it up',
  ]
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={`${countOf(count, 'urgent case')} ${count === 1 ? 'is' : 'are'} not sent yet`}
      message={`${sentences.filter(Boolean).join('. ')}.`}
      onPress={() => router.navigate(`/case/${item.id}`)}
    />
  )
}
