import { isShown, TEXT_LIMITS, type CaseForm } from '@mcr/domain'
import type { ComponentProps, ReactElement } from 'react'
import { Keyboard } from 'react-native'
import { BoundDay } from '@/components/react-hook-form/BoundDay'
import { BoundEntry, type OwnEntryProps } from '@/components/react-hook-form/BoundEntry'
import { BoundPills } from '@/components/react-hook-form/BoundPills'
import type { Binding } from '@/components/react-hook-form/useTypedField'
import type { FieldProps } from '@/components/ui/FieldFrame'
import { choicesOf, FIELD_LABELS, type FieldName } from '@/constants/caseFields'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { fieldAfter } from '@/lib/editor/fieldOrder'

type Own<Props> = Omit<Props, 'control' | 'name' | 'label'> & { name: FieldName; label?: string }

/** What every field of a case takes from its name: the form, its label and the review's hint. */
export function useCaseField(name: FieldName, ownHint?: string): Binding<CaseForm> & FieldProps {
  const { control } = useEditor().draft.form
  const hint = useDraft(({ review }) => review.hints[name])
  return { control, name, label: FIELD_LABELS[name], hint: hint ?? ownHint }
}

/** Makes the keyboard's Next key lead to the next thing to answer. */
function useNextKey(name: FieldName): Partial<OwnEntryProps> {
  const { form, state } = useEditor().draft
  return {
    enterKeyHint: 'next',
    // The phone keeps its keyboard up; a browser, which knows only the older prop, adds no line.
    submitBehavior: 'submit',
    blurOnSubmit: true,
    onSubmitEditing: () => {
      const next = fieldAfter(name, state.getState().values)
      if (next) form.setFocus(next)
      else Keyboard.dismiss()
    },
  }
}

type EntryProps = Own<ComponentProps<typeof BoundEntry>> & { limit: keyof typeof TEXT_LIMITS }

/** Text over its limit is never cut short: it stays, with a message. */
export function CaseEntry({ name, hint, limit, isWhole, ...entry }: EntryProps): ReactElement {
  const nextKey = useNextKey(name)
  return (
    <BoundEntry
      {...useCaseField(name, hint)}
      {...(limit !== 'longText' && nextKey)}
      {...entry}
      isWhole={typed => typed.length > TEXT_LIMITS[limit] || Boolean(isWhole?.(typed))}
    />
  )
}

export function CaseDay({
  name,
  hint,
  ...day
}: Own<ComponentProps<typeof BoundDay>>): ReactElement {
  return <BoundDay {...useCaseField(name, hint)} {...useNextKey(name)} {...day} />
}

export function CasePills({
  name,
  labelHidden,
}: {
  name: FieldName
  labelHidden?: boolean
}): ReactElement {
  return <BoundPills {...useCaseField(name)} options={choicesOf(name)} labelHidden={labelHidden} />
}

export const useShown = (name: FieldName): boolean =>
  useDraft(({ values }) => isShown(values, name))
