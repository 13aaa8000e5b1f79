export { Fragment as KeyboardWatch } from 'react'
// A browser makes room for its own keyboard, and these drop the props that they do not know.
export {
  View as AboveKeyboard,
  ScrollView as KeyboardScroll,
  View as RidesKeyboard,
} from 'react-native'
