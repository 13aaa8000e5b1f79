import { useId, type ReactElement, type ReactNode, type Ref } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/constants/theme'
import { fieldBox, FieldFrame, type FieldProps } from './FieldFrame'
import { Glyph } from './Glyph'
import { Tappable } from './Tappable'
import { useFocusTarget, type Focusable } from './useFocusTarget'
import { Words } from './Words'

interface FaceProps {
  label: string
  /** The choice in words; empty until one is made. */
  text: string | undefined
  /** Sits before the chevron, such as a tag. */
  end?: ReactNode
}

export function ChooserFace({ label, text, end }: FaceProps): ReactElement {
  return (
    <View style={styles.face}>
      <View style={styles.wrapping}>
        <View style={styles.words}>
          <Words kind={text ? 'meta' : 'input'} muted>
            {label}
          </Words>
          {Boolean(text) && <Words kind="input">{text}</Words>}
        </View>
        {end}
      </View>
      <Glyph name="chevron-down" />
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
  const target = useFocusTarget(ref)
  return (
    <FieldFrame hint={hint} error={error} noteId={noteId}>
      <Tappable
        ref={target}
        id={faceId}
        aria-label={face.label}
        aria-describedby={`${faceId} ${noteId}`}
        accessibilityValue={{ text: face.text }}
        accessibilityHint={error ?? hint}
        onPress={onPress}
        style={fieldBox(error)}
      >
        <ChooserFace {...face} />
      </Tappable>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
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
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
})
