import { createStore } from 'zustand'
import { device } from '@/lib/device'

/** True once the user has chosen to hand the phone on: Unlock then waits to be asked. */
export const handedOver = createStore(() => false)

export function handOver(): Promise<void> {
  handedOver.setState(true)
  return device.switchUser()
}
