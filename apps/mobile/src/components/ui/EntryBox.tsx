import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native'
import { palette, size, space } from '@/constants/theme'
import { bareInput, fieldBox, FieldFrame, type FieldProps } from './FieldFrame'
import { IconButton } from './IconButton'
import { Typography } from './Typography'

export interface EntryBoxProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  value: string
  /** A password, with a button that shows it. */
  secret?: boolean
  /** Sits inside the box, at its end. */
  end?: ReactNode
  ref?: Ref<TextInput>
}

const LABEL_ROOM = 25

/** A text field whose label floats above what is typed. Nothing is autocorrected unless asked. */
export function EntryBox(props: EntryBoxProps): ReactElement {
  const { label, hint, error, secret, optional, end, placeholder, ...input } = props
  const noteId = useId()
  const [focused, setFocused] = useState(false)
  const [revealed, setRevealed] = useState(false)
  const floating = focused || input.value !== ''
  return (
    <FieldFrame hint={hint} error={error} noteId={noteId}>
      <View style={fieldBox(error, focused)}>
        <View style={styles.column}>
          <Typography
            aria-hidden
            muted
            kind={floating ? 'meta' : 'input'}
            style={floating ? styles.floating : styles.resting}
          >
            {optional && !floating ? `${label} (optional)` : label}
          </Typography>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-describedby={error || hint ? noteId : undefined}
            accessibilityHint={error ?? hint}
            autoComplete="off"
            autoCorrect={false}
            secureTextEntry={secret && !revealed}
            placeholder={focused ? placeholder : undefined}
            placeholderTextColor={palette.secondary}
            cursorColor={palette.accent}
            {...input}
            onFocus={event => {
              setFocused(true)
              input.onFocus?.(event)
            }}
            onBlur={event => {
              setFocused(false)
              input.onBlur?.(event)
            }}
            style={[
              styles.input,
              floating ? styles.underLabel : StyleSheet.absoluteFill,
              input.multiline && styles.growing,
            ]}
          />
        </View>
        {secret && (
          <IconButton
            label={revealed ? 'Hide password' : 'Show password'}
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {end}
      </View>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1, minHeight: size.field - 2, justifyContent: 'center' },
  resting: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  floating: { paddingHorizontal: space.lg, paddingTop: 7 },
  input: {
    ...bareInput,
    paddingHorizontal: space.lg,
    paddingTop: LABEL_ROOM + 1,
    paddingBottom: space.sm,
    textAlignVertical: 'top',
  },
  // A phone's field grows with its text unasked; this tells a browser's to.
  growing: { fieldSizing: 'content' } as TextStyle,
  // The input reaches up behind its label, so that the whole box takes the tap.
  underLabel: { marginTop: -LABEL_ROOM },
})
