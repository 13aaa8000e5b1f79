import { useState } from 'react'
import { messageOf } from '@/utils/messageOf'

interface Attempt {
  /** Never rejects: a failure becomes `error`. */
  attempt: (work: () => Promise<unknown>) => Promise<void>
  busy: boolean
  error: string | null
}

/** Runs what a button asked for, and holds on to how it went. */
export function useAttempt(): Attempt {
  const [busy, setBusy] = useState(false)
  const [error, setError] = useState<string | null>(null)
  const attempt = async (work: () => Promise<unknown>): Promise<void> => {
    setBusy(true)
    setError(null)
    await work().catch((failure: unknown) => setError(messageOf(failure)))
    setBusy(false)
  }
  return { attempt, busy, error }
}
