import { BackHandler } from 'react-native'

/** Until the result is called, Android's Back leaves the app and moves no screen. */
export function leaveOnBack(): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp()
    return true
  })
  return () => listener.remove()
}
