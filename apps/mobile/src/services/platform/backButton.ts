import { BackHandler } from 'react-native'

/** Android's back button. `handle` says whether it dealt with the press. */
export function onBackButton(handle: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', handle)
  return () => subscription.remove()
}

/** Until the result is called, Android's Back leaves the app and moves no screen. */
export const leaveOnBack = (): (() => void) =>
  onBackButton(() => {
    BackHandler.exitApp()
    return true
  })
