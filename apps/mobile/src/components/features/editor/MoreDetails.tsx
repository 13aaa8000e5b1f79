import {
  answerAt,
  FIELDS,
  isShown,
  valueInWords,
  type CaseForm,
  type FormPath,
  type LookUps,
} from '@mcr/domain'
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

function answersIn(form: CaseForm, { title, fields }: Props, lookUps: LookUps): string {
  const answers = fields.flatMap(name => {
    const words = isShown(form, name) && valueInWords(name, answerAt(form, name), lookUps)
    const { label } = FIELDS[name]
    if (!words) return []
    return fields.length === 1 || label === title ? words : `${label}: ${words}`
  })
  return answers.join(' · ') || 'Not answered'
}

/** Shows its answers while folded. It unfolds by itself for an error, or when Review leads to it. */
export function FoldedGroup(props: Props): ReactElement | null {
  const { title, fields, controls } = props
  const reference = useReference()
  const applies = useDraft(({ values }) => fields.some(name => isShown(values, name)))
  const summary = useDraft(({ values }) => answersIn(values, props, reference))
  const error = useDraft(({ due }) => fields.map(name => due.errors[name]).find(Boolean))
  const needed = usePlace(({ focus }) => fields.some(name => name === focus)) || error !== undefined
  const [open, setOpen] = useState(needed)
  const [wasNeeded, setWasNeeded] = useState(needed)
  if (needed !== wasNeeded) {
    setWasNeeded(needed)
    if (needed) setOpen(true)
  }
  if (!applies) return null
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
