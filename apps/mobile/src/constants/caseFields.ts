import { FIELD_PATHS, FIELDS, type FieldValue, type FormPath } from '@mcr/domain'
import type { Choice } from '@/components/ui/ChoicePills'

export { valueInWords } from '@mcr/domain'

export type FieldName = Exclude<FormPath, 'patient.id'>

/** In the order of the editor's steps. */
export const FIELD_NAMES = FIELD_PATHS.filter(
  (path): path is FieldName => FIELDS[path].since === 1 && path !== 'patient.id',
)

export const FIELD_LABELS = Object.fromEntries(
  FIELD_PATHS.map(path => [path, FIELDS[path].label]),
) as Record<FieldName, string>

const YES_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
]

export const choicesOf = (name: FieldName): Choice<FieldValue>[] =>
  FIELDS[name].kind === 'yesNo'
    ? YES_NO
    : Object.entries(FIELDS[name].choices ?? {}).map(([value, label]) => ({ value, label }))

export const DATE_FIELDS: readonly string[] = FIELD_PATHS.filter(
  path => FIELDS[path].kind === 'day',
)
