import { countOf, deadlineInWords } from '@mcr/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { useDeviceState } from '@/hooks/useDevice'
import { useCheckContext } from '@/hooks/useReference'
import { useOpenCases } from '@/hooks/useOpenCases'
import { deadlineOfUnsent, firstDue, isUrgentAndUnsent } from '@/utils/caseFacts'

/** Calls out category 1 cases that the server has not had, and opens the one due first. */
export function UrgentNotice(): ReactElement | null {
  const router = useRouter()
  const context = useCheckContext()
  const online = useDeviceState(state => state.online)
  const urgent = useOpenCases().filter(item => isUrgentAndUnsent(item, context))
  const first = firstDue(urgent, context)
  if (!first) return null

  const deadline = deadlineOfUnsent(first, context)
  const what = [
    context.conditionById(first.form.conditionId)?.name,
    deadline && deadlineInWords(deadline, context.today),
  ]
  const one = urgent.length === 1
  const next =
    first.status === 'draft'
      ? 'finish the draft'
      : online
        ? 'see what holds it up'
        : 'connect as soon as you can'
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={`${countOf(urgent.length, 'urgent case')} ${one ? 'is' : 'are'} not sent yet`}
      message={`${one ? '' : 'First: '}${what.filter(Boolean).join(', ')}. Phone it in now, and ${next}.`}
      onPress={() => router.navigate(`/case/${first.id}`)}
    />
  )
}
