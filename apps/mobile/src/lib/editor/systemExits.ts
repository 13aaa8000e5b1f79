import { AppState, BackHandler } from 'react-native'

/** Android's back button. `handle` says whether it dealt with the press. */
export function onBackButton(handle: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', handle)
  return () => subscription.remove()
}

/** Calls `save` when the app leaves the front, after which the system may end it unasked. */
export function onLeavingApp(save: () => 'saved' | 'unsaved'): () => void {
  const subscription = AppState.addEventListener('change', state => state !== 'active' && save())
  return () => subscription.remove()
}
