import { useEffect, useState } from 'react'
import { connectDevice } from '@/lib/connectDevice'
import { device } from '@/lib/device'
import { keepTab } from '@/stores/tabClaim'
import { useDeviceState } from './useDevice'

/** Runs the device while `allowed`, and tells when it is ready. A failed start is thrown. */
export function useRunningDevice(allowed: boolean): boolean {
  const ready = useDeviceState(state => state.ready)
  const [failure, setFailure] = useState<unknown>()

  useEffect(() => {
    if (!allowed) return
    const releaseTab = keepTab()
    const disconnect = connectDevice()
    device.start().catch(setFailure)
    // The screens have gone by the time this runs, so the editor has handed in its last typing.
    return () => {
      disconnect()
      void device.stop().finally(releaseTab)
    }
  }, [allowed])

  if (failure) throw failure
  return allowed && ready
}
