import { useEffect, useEffectEvent, useState } from 'react'
import { device } from '@/lib/device'
import { hasScreenLock, passScreenLock } from '@/services/platform/screenLock'
import { handedOver } from '@/stores/handOver'
import { messageOf } from '@/utils/messageOf'
import { useDeviceState } from './useDevice'

interface ScreenLock {
  /** Undefined until the system has said whether it has a passcode or biometrics. */
  offered: boolean | undefined
  ask: () => void
  error: string | null
}

/** Unlocks by the phone's own lock where that is allowed, and asks for it straight away. */
export function useScreenLock(userId: string): ScreenLock {
  const passwordOnly = useDeviceState(state => state.passwordOnly)
  const [present, setPresent] = useState<boolean>()
  const [error, setError] = useState<string | null>(null)

  function ask(): void {
    setError(null)
    passScreenLock()
      .then(passed => (passed ? device.unlockWithScreenLock(userId) : undefined))
      .catch((failure: unknown) => setError(messageOf(failure)))
  }

  const onAnswer = useEffectEvent((answer: boolean) => {
    setPresent(answer)
    if (answer && !passwordOnly && !handedOver.getState()) ask()
    handedOver.setState(false)
  })
  useEffect(() => {
    hasScreenLock().then(onAnswer, () => onAnswer(false))
  }, [])

  return { offered: passwordOnly ? false : present, ask, error }
}
