import { createContext, use, useSyncExternalStore, type ReactElement } from 'react'
import { AppState, Modal, StyleSheet, View, type ModalProps } from 'react-native'
import { palette } from '@/constants/theme'

/** True while the screens beneath are hidden, as they are behind a lock. */
export const HiddenContext = createContext(false)

/** A `Modal` floats above everything, a lock included, so this one hides with its screen. */
export function Overlay({ children, ...props }: ModalProps): ReactElement {
  const hidden = use(HiddenContext)
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} visible={!hidden}>
      {children}
      <SwitcherCover />
    </Modal>
  )
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

const isOutOfFront = (): boolean => ['inactive', 'background'].includes(AppState.currentState)

/** iOS blurs only the root view for the app switcher, and a dialog lies above that. */
function SwitcherCover(): ReactElement | null {
  const outOfFront = useSyncExternalStore(watchAppState, isOutOfFront)
  return outOfFront ? <View testID="switcher-cover" style={styles.cover} /> : null
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: palette.page },
})
