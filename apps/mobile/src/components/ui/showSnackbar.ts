import { AccessibilityInfo } from 'react-native'
import RootToast from 'react-native-root-toast'
import { palette, radius, space, typeScale } from '@/constants/theme'

// Clears the tab bar and a page's foot.
const ABOVE_THE_FOOT = -110

/** A brief message at the foot of the screen. */
export function showSnackbar(message: string): void {
  AccessibilityInfo.announceForAccessibility(message)
  RootToast.show(message, {
    position: ABOVE_THE_FOOT,
    duration: RootToast.durations.LONG,
    opacity: 1,
    shadow: false,
    backgroundColor: palette.text,
    textStyle: typeScale.detail,
    containerStyle: { borderRadius: radius.control, paddingHorizontal: space.lg },
  })
}

/** For an action that has no place of its own to say why it failed. */
export const showFailure = (error: Error): void => showSnackbar(error.message)
