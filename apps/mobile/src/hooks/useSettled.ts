import { useEffect, useState } from 'react'

/** How long a search waits for the next key before it asks the server. */
export const TYPING_PAUSE_MS = 250

/** Follows `value` once it has stayed the same for a while. */
export function useSettled<Value>(value: Value, milliseconds: number): Value {
  const [settled, setSettled] = useState(value)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), milliseconds)
    return () => clearTimeout(timer)
  }, [value, milliseconds])
  return settled
}
