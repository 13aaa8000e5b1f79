import {
  FIELD_PATHS,
  FIELDS,
  isShown,
  labelOf,
  TEXT_LIMITS,
  type CaseForm,
  type FieldPath,
  type FieldValue,
  type FormPath,
} from '@mcr/domain'
import { createContext, use, type ComponentProps, type ReactElement } from 'react'
import { Keyboard } from 'react-native'
import { BoundDay } from '@/components/react-hook-form/BoundDay'
import { BoundEntry, type OwnEntryProps } from '@/components/react-hook-form/BoundEntry'
import { BoundPills } from '@/components/react-hook-form/BoundPills'
import type { Binding } from '@/components/react-hook-form/useBoundField'
import type { Choice } from '@/components/ui/ChoicePills'
import type { FieldProps } from '@/components/ui/FieldFrame'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { formPathOf } from '@/lib/editor/caseEditor'

/** The fields of the folded group that a field is in, if it is in one. */
export const GroupContext = createContext<readonly FieldPath[] | null>(null)

/** The table calls these optional, but a rule between fields may ask for them. */
const SOMETIMES_NEEDED: FormPath[] = [
  'patient.idNumber',
  'patient.dateOfBirth',
  'patient.estimatedAgeYears',
  'specimenTaken',
  'dateOfDeath',
]

function isOptional(name: FormPath): boolean {
  const { required, empty } = FIELDS[name]
  return !required && !empty && !SOMETIMES_NEEDED.includes(name)
}

const YES_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
]

export function choicesOf(name: FormPath): Choice<FieldValue>[] {
  const { choices } = FIELDS[name]
  return choices ? Object.entries(choices).map(([value, label]) => ({ value, label })) : YES_NO
}

/** What every control of a case takes from its field's name. */
export function useCaseField(name: FormPath, ownHint?: string): Binding<CaseForm> & FieldProps {
  const { form, answer } = useEditor()
  // A group's heading says "optional" for all of its fields.
  const optional = use(GroupContext) === null && isOptional(name)
  const onAnswer = (value: unknown): void => answer(name, value as FieldValue)
  const label = useDraft(({ values }) => labelOf(name, values.patient.idType))
  const hint = useDraft(({ due }) => due.hints[name]) ?? ownHint
  const error = useDraft(({ due }) => due.errors[name])
  return { control: form.control, name, onAnswer, optional, label, hint, error }
}

/** False for what is hidden, and for an answer that was filled in or has a default. */
function isStop(path: FieldPath, form: CaseForm): boolean {
  const { dateOfBirth, sex } = form.patient
  if (path === 'patient.dateOfBirth') return !dateOfBirth
  if (path === 'patient.sex') return !sex
  return formPathOf(path) !== undefined && !FIELDS[path].empty && isShown(form, path)
}

/** Makes the keyboard's Next key lead to the next thing to answer, or close it after a group. */
function useNextKey(name: FormPath): Partial<OwnEntryProps> {
  const { form } = useEditor()
  const order = use(GroupContext) ?? FIELD_PATHS
  return {
    enterKeyHint: 'next',
    // The phone keeps its keyboard up; a browser, which knows only the older prop, adds no line.
    submitBehavior: 'submit',
    blurOnSubmit: true,
    onSubmitEditing: () => {
      const later = order.slice(order.indexOf(name) + 1)
      const next = formPathOf(later.find(path => isStop(path, form.getValues())))
      if (next) form.setFocus(next)
      else Keyboard.dismiss()
    },
  }
}

interface Props
  extends
    Partial<OwnEntryProps>,
    Pick<ComponentProps<typeof BoundEntry>, 'isWhole'>,
    Pick<ComponentProps<typeof BoundDay>, 'shortcuts' | 'kind'> {
  name: FormPath
}

/** One field of a case, with the control that its row in the table calls for, unless it is hidden. */
export function CaseField(props: Props): ReactElement | null {
  return useDraft(({ values }) => isShown(values, props.name)) ? <Control {...props} /> : null
}

function Control({ name, isWhole, ...own }: Props): ReactElement {
  const field = useCaseField(name, own.hint)
  const { kind, limit = Infinity } = FIELDS[name]
  const nextKey = useNextKey(name)
  if (kind === 'choice' || kind === 'yesNo')
    return <BoundPills {...field} options={choicesOf(name)} clearable={isOptional(name)} />
  if (kind === 'day') return <BoundDay {...nextKey} {...own} {...field} />
  return (
    <BoundEntry
      inputMode={kind === 'phone' ? 'tel' : kind === 'count' ? 'numeric' : undefined}
      multiline={kind === 'text' && limit >= TEXT_LIMITS.address}
      {...(limit < TEXT_LIMITS.longText && nextKey)}
      {...own}
      {...field}
      // Text over its limit is never cut short: it stays, with a message.
      isWhole={typed => typed.length > limit || Boolean(isWhole?.(typed))}
    />
  )
}
