import { AppState } from 'react-native'

/** Calls `save` when the app leaves the front, after which the system may end it unasked. */
export function onLeavingApp(save: () => 'saved' | 'unsaved'): () => void {
  const subscription = AppState.addEventListener('change', state => state !== 'active' && save())
  return () => subscription.remove()
}
