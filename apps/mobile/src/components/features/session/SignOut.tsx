import { countOf } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { Action } from '@/components/ui/Action'
import { ActionRow } from '@/components/ui/ActionRow'
import { Question } from '@/components/ui/Question'
import { Trouble } from '@/components/ui/Trouble'
import { useAttempt } from '@/hooks/useAttempt'
import { useDeviceState } from '@/hooks/useDevice'
import { useOutbox } from '@/hooks/useOutbox'
import { device } from '@/lib/device'
import { handOver } from '@/stores/handOver'

const UNSENT_WARNING =
  'Unsent cases stay on this phone, hidden from other users, and are not sent until you sign in again.'
const OFFLINE_WARNING =
  'You will need a connection to sign in again. To lend the phone to a colleague, use Switch user.'

/** The two ways to leave. Signing out asks first when it would hold up cases or lock the user out. */
export function SignOut(): ReactElement {
  const online = useDeviceState(state => state.online)
  const unsent = useOutbox().length
  const [asking, setAsking] = useState(false)
  const { attempt, error } = useAttempt()
  const warning = [unsent > 0 && UNSENT_WARNING, !online && OFFLINE_WARNING]
    .filter(Boolean)
    .join('\n\n')

  const signOut = (): void => {
    setAsking(false)
    void attempt(() => device.signOut())
  }

  return (
    <>
      <Trouble message={error} />
      <ActionRow>
        <Action grow look="raised" label="Switch user" onPress={() => attempt(handOver)} />
        <Action
          grow
          look="raised"
          label="Sign out"
          onPress={warning ? () => setAsking(true) : signOut}
        />
      </ActionRow>
      {asking && (
        <Question
          destructive
          title={unsent ? `You have ${countOf(unsent, 'unsent case')}` : 'You are offline'}
          message={warning}
          confirmLabel="Sign out"
          onConfirm={signOut}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  )
}
