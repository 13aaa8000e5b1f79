export {
  KeyboardAvoidingView as AboveKeyboard,
  KeyboardAwareScrollView as KeyboardScroll,
  KeyboardStickyView as RidesKeyboard,
} from 'react-native-keyboard-controller'
