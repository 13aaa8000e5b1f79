import { countOf, isInOutbox } from '@mcr/domain'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { useDeviceState } from '@/hooks/useDevice'
import { useOpenCases } from '@/hooks/useOpenCases'
import { useCheckContext } from '@/hooks/useReference'
import { device } from '@/lib/device'
import { handOver } from '@/stores/handOver'
import { hasUnsentChanges, isUrgentAndUnsent } from '@/utils/caseFacts'

const UNSENT_WARNING =
  'Unsent cases stay on this phone, hidden from other users, and are not sent until you sign in again.'
const OFFLINE_WARNING =
  'You will need a connection to sign in again. To lend the phone to a colleague, use Switch user.'
const UNSAVED_WARNING = 'The changes to your details are not saved, and will be lost.'

const WAYS = { 'Switch user': handOver, 'Sign out': () => device.signOut() }
type Way = keyof typeof WAYS

/** The two ways to leave. Each asks first when it would lose typing, hold up cases or lock out. */
export function SignOutActions({ unsavedDetails }: { unsavedDetails: boolean }): ReactElement {
  const online = useDeviceState(state => state.online)
  const context = useCheckContext()
  const open = useOpenCases()
  const urgent = open.filter(item => isUrgentAndUnsent(item, context))
  const unsent = open.filter(
    item => isInOutbox(item.status) || hasUnsentChanges(item) || urgent.includes(item),
  )
  const unsubmitted = unsent.filter(item => !isInOutbox(item.status)).length
  const some = (count: number): string =>
    unsent.length === 1 ? 'It is' : `${count} of them ${count === 1 ? 'is' : 'are'}`
  const unsentWarning = [
    urgent.length > 0 && `${some(urgent.length)} urgent.`,
    unsubmitted > 0 && `${some(unsubmitted)} still waiting for you to press Submit.`,
    UNSENT_WARNING,
  ]
  const [asking, setAsking] = useState<Way | null>(null)
  const { mutate, error } = useMutation({ mutationFn: (way: Way) => WAYS[way]() })

  const costsOf = (way: Way): { title: string; message: string }[] =>
    [
      way === 'Sign out' &&
        unsent.length > 0 && {
          title: `You have ${countOf(unsent.length, 'unsent case')}`,
          message: unsentWarning.filter(Boolean).join(' '),
        },
      way === 'Sign out' && !online && { title: 'You are offline', message: OFFLINE_WARNING },
      unsavedDetails && { title: 'Leave without saving?', message: UNSAVED_WARNING },
    ].filter(cost => cost !== false)

  const leave = (way: Way): void => {
    setAsking(null)
    mutate(way)
  }

  return (
    <>
      <ErrorNotice message={error?.message} />
      <ActionRow>
        {(['Switch user', 'Sign out'] as const).map(way => (
          <ActionButton
            grow
            key={way}
            look="raised"
            label={way}
            onPress={() => (costsOf(way).length ? setAsking(way) : leave(way))}
          />
        ))}
      </ActionRow>
      {asking && (
        <ConfirmModal
          destructive
          title={costsOf(asking)[0]?.title ?? `${asking}?`}
          message={costsOf(asking)
            .map(cost => cost.message)
            .join('\n\n')}
          confirmLabel={asking}
          onConfirm={() => leave(asking)}
          onCancel={() => setAsking(null)}
        />
      )}
    </>
  )
}
