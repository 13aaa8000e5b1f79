import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { StyleSheet, View } from 'react-native'
import { palette, radius, space } from '@/constants/theme'
import { fieldBox, FieldFrame, type FieldProps } from './FieldFrame'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { useFocusTarget, type Focusable } from './useFocusTarget'
import { Typography } from './Typography'

interface FaceProps {
  label: string
  /** The choice in words; empty until one is made. */
  text: string | undefined
  /** Said beside the label until a choice is made. */
  optional?: boolean
  /** Sits before the chevron, such as a tag. */
  end?: ReactNode
}

/** Only for the eye: the control that lies over it speaks for it. */
export function ChooserFace({
  id,
  label,
  text,
  optional,
  end,
}: FaceProps & { id?: string }): ReactElement {
  return (
    <View id={id} aria-hidden style={styles.face}>
      <View style={styles.wrapping}>
        <View style={styles.words}>
          <Typography kind={text ? 'meta' : 'input'} muted>
            {optional && !text ? `${label} (optional)` : label}
          </Typography>
          {Boolean(text) && <Typography kind="input">{text}</Typography>}
        </View>
        {end}
      </View>
      <Icon name="chevron-down" />
    </View>
  )
}

interface Props extends FieldProps, FaceProps {
  onPress: () => void
  ref?: Ref<Focusable>
}

/** A field that opens a sheet to choose from. */
export function ChooserBox({ hint, error, onPress, ref, ...face }: Props): ReactElement {
  const [noteId, faceId] = [useId(), useId()]
  const [pressed, setPressed] = useState(false)
  const target = useFocusTarget(ref)
  return (
    <FieldFrame hint={hint} error={error} noteId={noteId}>
      <View style={[fieldBox(error), pressed && styles.pressed]}>
        <ChooserFace id={faceId} {...face} />
        {/* The button lies over the face, so that its name is the label alone, as a field's is. */}
        <Tappable
          ref={target}
          aria-label={face.label}
          aria-describedby={`${faceId} ${noteId}`}
          accessibilityValue={{ text: face.text }}
          accessibilityHint={error ?? hint}
          onPressIn={() => setPressed(true)}
          onPressOut={() => setPressed(false)}
          onPress={onPress}
          style={[StyleSheet.absoluteFill, styles.button]}
        />
      </View>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: palette.page },
  button: { borderRadius: radius.control },
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: 7,
  },
  wrapping: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
  // A long choice keeps the whole width, and what sits beside it drops beneath.
  words: { flexGrow: 1, flexShrink: 1 },
})
