export {
  KeyboardAvoidingView as AboveKeyboard,
  KeyboardAwareScrollView as KeyboardScroll,
  KeyboardProvider as KeyboardWatch,
  KeyboardStickyView as RidesKeyboard,
} from 'react-native-keyboard-controller'
