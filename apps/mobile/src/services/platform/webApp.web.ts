import { create } from 'zustand'
import { device } from '@/lib/device'
import type { WebApp } from './webApp'

const LOOK_FOR_UPDATE_EVERY_MS = 5 * 60_000
// An iPhone gives the home screen's copy a storage of its own.
const STEPS_ON_IPHONE =
  'Tap Share, then Add to Home Screen. Sign in there once, and use that icon from then on.'
const STEPS_ELSEWHERE = "Open the browser's menu, then tap Add to Home screen."

export const useWebApp = create<WebApp>(() => ({}))

/** The service worker keeps the app's files, so that it opens with no connection. */
async function keepOfflineAndCurrent(): Promise<void> {
  const { serviceWorker } = navigator
  let installed = serviceWorker.controller !== null
  serviceWorker.addEventListener('controllerchange', () => {
    if (installed) useWebApp.setState({ reloadToUpdate: () => location.reload() })
    installed = true
  })
  await serviceWorker.register('/app/sw.js')
  const registration = await serviceWorker.ready

  // A browser looks only when a page loads, and this one may stay open for weeks.
  function lookForUpdate(): void {
    if (device.state.getState().online && !document.hidden)
      registration.update().catch(console.warn)
  }
  setInterval(lookForUpdate, LOOK_FOR_UPDATE_EVERY_MS)
  document.addEventListener('visibilitychange', lookForUpdate)
  device.state.subscribe((_, before) => before.online || lookForUpdate())
}

function offerHomeScreen(): void {
  if (!matchMedia('(pointer: coarse) and (display-mode: browser)').matches) return
  const steps = 'standalone' in navigator ? STEPS_ON_IPHONE : STEPS_ELSEWHERE
  useWebApp.setState({ addToHomeScreen: steps })
  window.addEventListener('beforeinstallprompt', event => {
    event.preventDefault()
    const offer = event as Event & { prompt(): Promise<unknown> }
    useWebApp.setState({ addToHomeScreen: () => void offer.prompt().catch(console.warn) })
  })
}

export function startWebApp(): void {
  // Only the export has a worker, and only a secure origin may use one.
  if (__DEV__ || !isSecureContext) return
  keepOfflineAndCurrent().catch(console.warn)
  offerHomeScreen()
}
