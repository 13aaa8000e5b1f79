import { dayOf, type Day } from '@mcr/domain'
import type { DeviceState } from '@mcr/offline'
import { useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { device } from '@/lib/device'

const DAY_CHECK_MS = 15_000

export function useDeviceState<Part>(select: (state: DeviceState) => Part): Part {
  return useStore(device.state, select)
}

function watchTheDay(check: () => void): () => void {
  const timer = setInterval(check, DAY_CHECK_MS)
  const unsubscribe = device.state.subscribe(check)
  return () => {
    clearInterval(timer)
    unsubscribe()
  }
}

/** Today in South Africa. It turns over at midnight, and when the server corrects the clock. */
export function useToday(): Day {
  return useSyncExternalStore(watchTheDay, () => dayOf(device.now()))
}
