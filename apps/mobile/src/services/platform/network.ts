import NetInfo from '@react-native-community/netinfo'

// Left alone, netinfo calls a Google host. The device asks our own /health instead.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Tells whether there is a link of any kind, now and on each change. */
export const watchNetwork = (listener: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
