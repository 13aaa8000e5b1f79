import type * as phone from './leavingApp'

export const onLeavingApp: typeof phone.onLeavingApp = save => {
  const listening = new AbortController()
  const { signal } = listening
  document.addEventListener('visibilitychange', save, { signal })
  window.addEventListener('pagehide', save, { signal })
  // Encrypting takes longer than a closing page lives, so the browser asks first.
  window.addEventListener('beforeunload', event => save() === 'unsaved' && event.preventDefault(), {
    signal,
  })
  return () => listening.abort()
}
