import { createContext, use, type ReactElement } from 'react'
import { Modal, type ModalProps } from 'react-native'

/** True while the screens beneath are hidden, as they are behind a lock. */
export const HiddenContext = createContext(false)

/** A `Modal` floats above everything, a lock included, so this one hides with its screen. */
export function Overlay(props: ModalProps): ReactElement {
  const hidden = use(HiddenContext)
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} visible={!hidden} />
  )
}
