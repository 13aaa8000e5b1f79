import type { Signal, Signals } from '@mcr/domain/summary'
import { useState, type ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { Notice } from '@/components/ui/Notice'
import { signalInWords } from './numberWords'

interface Props {
  signals: Signals
  /** Names the 7 days, such as "the last 7 days". */
  when: string
  onPress: (signal: Signal) => void
}

const FIRST_SHOWN = 2
const MORE_SHOWN = 20

export function SignalNotices({ signals: { items }, when, onPress }: Props): ReactElement {
  const [shown, setShown] = useState(FIRST_SHOWN)
  return (
    <>
      {items.slice(0, shown).map(signal => (
        <Notice
          key={JSON.stringify(signal.filter)}
          tone="warning"
          icon="trending-up"
          {...signalInWords(signal, when)}
          onPress={() => onPress(signal)}
        />
      ))}
      {items.length > shown && (
        <ActionButton
          look="link"
          label={`${items.length - shown} more to look at`}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </>
  )
}

/** Silence must not pass for "nothing unusual". */
export function SignalsFailed({ error, retry }: { error: Error; retry: () => void }): ReactElement {
  return (
    <Notice
      tone="neutral"
      icon="alert-circle-outline"
      title="Could not check for unusual rises"
      message={error.message}
      action={{ label: 'Try again', onPress: retry }}
    />
  )
}
