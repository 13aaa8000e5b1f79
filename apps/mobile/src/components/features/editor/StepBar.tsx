import type { EditorStep } from '@mcr/offline'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { EDITOR_STEPS, placeOfStep, stepOfField } from '@/constants/editorSteps'
import { palette, radius, space } from '@/constants/theme'
import { useDraft, useEditor, usePlace } from '@/hooks/useEditor'

/** Shows progress, and leads to any step in any order. */
export function StepBar(): ReactElement {
  return (
    <View role="tablist" aria-label="Steps" style={styles.bar}>
      {EDITOR_STEPS.map(entry => (
        <StepTab key={entry.step} {...entry} />
      ))}
    </View>
  )
}

function StepTab({ step, title }: { step: EditorStep; title: string }): ReactElement {
  const { goTo } = useEditor()
  const place = placeOfStep(step)
  const distance = usePlace(now => Math.sign(place - placeOfStep(now.step)))
  const [current, passed] = [distance === 0, distance < 0]
  const unfinished = useDraft(
    ({ review }) => passed && Object.keys(review.errors).some(path => stepOfField(path) === step),
  )
  const label = `${place + 1} ${title}`
  return (
    <Tappable
      role="tab"
      aria-selected={current}
      aria-label={unfinished ? `${label}, unfinished` : label}
      onPress={() => goTo(step)}
      style={styles.tab}
    >
      <View style={[styles.track, distance <= 0 && styles.reached]} />
      <View style={styles.caption}>
        <Typography
          kind={current ? 'tag' : 'meta'}
          color={current ? palette.accent : unfinished ? palette.error : palette.secondary}
          // Four words share one line, and the step's fields say the same at full size.
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </Typography>
        {unfinished && <Icon name="alert-circle" size={13} color={palette.error} />}
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -space.sm,
    paddingHorizontal: space.lg,
  },
  tab: { flexGrow: 1, minWidth: '22%', gap: space.xs },
  track: { height: 4, borderRadius: radius.round, backgroundColor: palette.line },
  reached: { backgroundColor: palette.accent },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { fontSize: 12, lineHeight: 18 },
})
