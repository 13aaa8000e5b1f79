import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState, Keyboard } from 'react-native'
import { scheduleBackgroundSending } from '@/services/platform/backgroundSending'
import { watchNetwork } from '@/services/platform/network'
import { device } from './device'

/** Feeds the device the system's news, and react-query the device's, until the result is called. */
export function connectDevice(): () => void {
  scheduleBackgroundSending().catch(console.warn)
  const unwatchNetwork = watchNetwork(connected => device.networkChanged(connected))
  const unwatchDevice = device.state.subscribe(({ online, gate }, before) => {
    // A field behind the gate must not go on taking keys.
    if (gate && !before.gate) Keyboard.dismiss()
    onlineManager.setOnline(online)
    // Passing a gate counts as coming back, so that what a 401 broke off is fetched again.
    focusManager.setFocused(gate === null)
  })
  // iOS is "inactive" under Face ID and the control centre, which is not being away.
  const appState = AppState.addEventListener('change', state => {
    if (state === 'background') device.movedToBackground()
    if (state === 'active') device.movedToForeground()
  })
  return () => {
    unwatchNetwork()
    unwatchDevice()
    appState.remove()
  }
}
