import { useEffect, useEffectEvent, useState } from 'react'
import { device } from '@/lib/device'
import { hasScreenLock, passScreenLock } from '@/services/platform/screenLock'
import { handedOver } from '@/stores/handOver'
import { useAttempt } from './useAttempt'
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
  const { attempt, error } = useAttempt()

  const ask = (): void =>
    void attempt(async () => {
      if (await passScreenLock()) await device.unlockWithScreenLock(userId)
    })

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
