import { dayOf, type Day } from '@mcr/domain'
import type { DeviceState } from '@mcr/offline'
import { useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { device } from '@/lib/device'

export function useDeviceState<Part>(select: (state: DeviceState) => Part): Part {
  return useStore(device.state, select)
}

const watchEvery =
  (milliseconds: number) =>
  (check: () => void): (() => void) => {
    const timer = setInterval(check, milliseconds)
    const unsubscribe = device.state.subscribe(check)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }

const watchSlowly = watchEvery(15_000)
const watchClosely = watchEvery(1000)

/** Today in South Africa. It turns over at midnight, and when the server corrects the clock. */
export function useToday(): Day {
  return useSyncExternalStore(watchSlowly, () => dayOf(device.now()))
}

/** Counts down to an instant, in whole units of `unitMs` rounded up, and stops at 0. */
export function useTimeLeft(until: number, unitMs: number): number {
  return useSyncExternalStore(unitMs > 1000 ? watchSlowly : watchClosely, () =>
    Math.max(0, Math.ceil((until - device.now()) / unitMs)),
  )
}
