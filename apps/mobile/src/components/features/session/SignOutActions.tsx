import { countOf } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { useAttempt } from '@/hooks/useAttempt'
import { useDeviceState } from '@/hooks/useDevice'
import { useOutbox } from '@/hooks/useOutbox'
import { device } from '@/lib/device'
import { handOver } from '@/stores/handOver'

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
  const unsent = useOutbox().length
  const [asking, setAsking] = useState<Way | null>(null)
  const { attempt, error } = useAttempt()

  const costsOf = (way: Way): { title: string; message: string }[] =>
    [
      way === 'Sign out' &&
        unsent > 0 && {
          title: `You have ${countOf(unsent, 'unsent case')}`,
          message: UNSENT_WARNING,
        },
      way === 'Sign out' && !online && { title: 'You are offline', message: OFFLINE_WARNING },
      unsavedDetails && { title: 'Leave without saving?', message: UNSAVED_WARNING },
    ].filter(cost => cost !== false)

  const leave = (way: Way): void => {
    setAsking(null)
    void attempt(WAYS[way])
  }

  return (
    <>
      <ErrorNotice message={error} />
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
