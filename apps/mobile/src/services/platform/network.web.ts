/** netinfo listens only to `navigator.connection`, which can stay silent when the link goes. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const watching = new AbortController()
  const tell = (): void => listener(navigator.onLine)
  for (const change of ['online', 'offline'])
    window.addEventListener(change, tell, { signal: watching.signal })
  tell()
  return () => watching.abort()
}
