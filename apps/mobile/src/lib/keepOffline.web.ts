/** Keeps the app's files in the browser, so that it opens with no connection. */
export function keepOffline(): void {
  // Only the export has a worker, and only a secure origin may use one.
  if (!__DEV__ && isSecureContext)
    navigator.serviceWorker.register('/app/sw.js').catch(console.warn)
}
