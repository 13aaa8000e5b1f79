import { answerAt, FIELDS, isShown, valueInWords, type FormPath } from '@mcr/domain'
import { Fragment, useState, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Panel } from '@/components/ui/Panel'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { palette, space } from '@/constants/theme'
import { useDraft, usePlace } from '@/hooks/useEditor'
import { useReference } from '@/hooks/useReference'
import { CaseField, GroupContext } from './CaseField'

/** A card of `FoldedGroup`s: what can wait until after the case is notified. */
export function MoreDetails({ children }: PropsWithChildren): ReactElement {
  return (
    <Panel style={styles.panel}>
      <Typography kind="section" role="heading" aria-level={2} style={styles.title}>
        More details{' '}
        <Typography kind="meta" muted>
          (optional)
        </Typography>
      </Typography>
      {children}
    </Panel>
  )
}

interface Props {
  title: string
  fields: FormPath[]
  /** For a field that needs more than a plain `CaseField`. */
  controls?: Partial<Record<FormPath, ReactElement>>
}

/** Shows its answers while folded. It unfolds by itself for an error, or when Review leads to it. */
export function FoldedGroup(props: Props): ReactElement | null {
  const { values, due } = useDraft()
  const reference = useReference()
  const { fields } = props
  const shown = fields.filter(name => isShown(values, name))
  const answers = shown.flatMap(name => {
    const words = valueInWords(name, answerAt(values, name), reference)
    const { label } = FIELDS[name]
    if (!words) return []
    return fields.length === 1 || label === props.title ? words : `${label}: ${words}`
  })
  const sought = usePlace(({ focus }) => fields.some(name => name === focus))
  if (!shown.length) return null
  return (
    <Fold
      {...props}
      summary={answers.join(' · ') || 'Not answered'}
      needed={sought || shown.some(name => name in due.errors)}
      error={shown.map(name => due.errors[name]).find(Boolean)}
    />
  )
}

function Fold(props: Props & { summary: string; needed: boolean; error?: string }): ReactElement {
  const { title, fields, controls, summary, needed, error } = props
  const [open, setOpen] = useState(needed)
  const [wasNeeded, setWasNeeded] = useState(needed)
  if (needed !== wasNeeded) {
    setWasNeeded(needed)
    if (needed) setOpen(true)
  }
  return (
    <View style={styles.group}>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        <View style={styles.words}>
          <Typography kind="control">{title}</Typography>
          {!open && (
            <Typography
              kind="meta"
              muted
              color={error ? palette.error : undefined}
              numberOfLines={3}
            >
              {error ?? summary}
            </Typography>
          )}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {open && (
        <View style={styles.fields}>
          <GroupContext value={fields}>
            {fields.map(name => (
              <Fragment key={name}>{controls?.[name] ?? <CaseField name={name} />}</Fragment>
            ))}
          </GroupContext>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingBottom: space.xs },
  title: { marginBottom: space.sm },
  group: { borderTopWidth: 1, borderTopColor: palette.line },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 10 },
  words: { flex: 1 },
  fields: { gap: 10, paddingBottom: space.md },
})
