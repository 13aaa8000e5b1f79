import { use, useEffect, type PropsWithChildren, type ReactElement } from 'react'
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native'
import { palette, radius, size, space, typeScale } from '@/constants/theme'
import { HiddenContext } from './Overlay'
import { Typography } from './Typography'

export interface FieldProps {
  label: string
  /** Said beside the label while the field is empty. */
  optional?: boolean
  hint?: string
  error?: string
}

interface Props extends PropsWithChildren, Pick<FieldProps, 'hint' | 'error'> {
  /** What the control's `aria-describedby` points to. */
  noteId: string
}

/** A control with its error, or else its hint, beneath. */
export function FieldFrame({ hint, error, noteId, children }: Props): ReactElement {
  return (
    <View style={styles.frame}>
      {children}
      {error ? <FieldError id={noteId} text={error} /> : null}
      {hint && !error ? (
        <Typography id={noteId} kind="meta" muted style={styles.note}>
          {hint}
        </Typography>
      ) : null}
    </View>
  )
}

/** It waits until its step is in sight. A browser then reads it out, but a phone must be told. */
function FieldError({ id, text }: { id: string; text: string }): ReactElement | null {
  const hidden = use(HiddenContext)
  useEffect(() => {
    if (!hidden) AccessibilityInfo.announceForAccessibility(text)
  }, [text, hidden])
  if (hidden) return null
  return (
    <Typography id={id} kind="label" role="alert" color={palette.error} style={styles.note}>
      {text}
    </Typography>
  )
}

/** The outline that typed and chosen fields share. */
export const fieldBox = (error: string | undefined, focused = false): StyleProp<ViewStyle> => [
  styles.box,
  focused && styles.focused,
  Boolean(error) && [styles.wrong, focused && styles.wrongAndFocused],
]

/** A text input inside a `fieldBox`, which shows the focus for it. */
export const bareInput: TextStyle = {
  // No line height: iOS misplaces an input's text when it has one.
  fontFamily: typeScale.input.fontFamily,
  fontSize: typeScale.input.fontSize,
  color: palette.text,
  outlineStyle: 'solid',
  outlineWidth: 0,
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  note: { paddingLeft: space.xs },
  box: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    borderRadius: radius.control,
    backgroundColor: palette.card,
  },
  // A shadow thickens the edge without moving what is inside it.
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  wrong: { borderColor: palette.error },
  wrongAndFocused: { boxShadow: `0 0 0 1px ${palette.error}` },
})
