import { cleanText } from '../inputs'
import { FIELD_PATHS, FIELDS, type FieldPath, type FieldTable, type FieldValue } from './fields'

type PatientPath = Extract<FieldPath, `patient.${string}`>

/** Lays out a type for each path as a case is laid out, with the patient nested. */
export type CaseOf<Types extends Record<FieldPath, unknown>> = {
  [Path in Exclude<FieldPath, PatientPath>]: Types[Path]
} & {
  patient: {
    [Path in PatientPath as Path extends `patient.${infer Key}` ? Key : never]: Types[Path]
  }
}

/** The type of a field's value once it is answered. */
export type AnswerTo<Path extends FieldPath> = FieldTable[Path] extends { choices: infer Choices }
  ? keyof Choices & string
  : FieldTable[Path] extends { kind: 'yesNo' }
    ? boolean
    : FieldTable[Path] extends { kind: 'count' }
      ? number
      : string

export type PartOf<Case extends { patient: unknown }> = Partial<Omit<Case, 'patient'>> & {
  patient: Partial<Case['patient']>
}

/** Anything laid out as a case, whole or not, valid or not. */
export type CaseValues = PartOf<CaseOf<Record<FieldPath, FieldValue>>>

const PATIENT_KEYS = new Map(FIELD_PATHS.map(path => [path, path.split('.')[1]]))

/** Undefined when the key is not there. */
export function givenAt(values: unknown, path: FieldPath): FieldValue | undefined {
  const key = PATIENT_KEYS.get(path)
  const holder = key ? (values as CaseValues | null)?.patient : values
  return (holder as Record<string, FieldValue> | null | undefined)?.[key ?? path]
}

export const emptyValueOf = (path: FieldPath): FieldValue => FIELDS[path].empty ?? null

/** A key that an older record lacks reads as empty. */
export const valueAt = (values: CaseValues, path: FieldPath): FieldValue =>
  givenAt(values, path) ?? emptyValueOf(path)

/** What a field says: null for nothing, however that is written. */
export function answerAt(values: CaseValues, path: FieldPath): FieldValue {
  const value = valueAt(values, path)
  return typeof value === 'string' ? cleanText(value) || null : value
}

/** Builds something laid out as a case. A path that is given undefined is left out. */
export function mapFields<Case>(valueOf: (path: FieldPath) => unknown): Case {
  const patient: Record<string, unknown> = {}
  const built: Record<string, unknown> = { patient }
  for (const path of FIELD_PATHS) {
    const [key, value] = [PATIENT_KEYS.get(path), valueOf(path)]
    if (value !== undefined) (key ? patient : built)[key ?? path] = value
  }
  return built as Case
}

/** The fields whose answers reveal this one, the nearest first. */
export function revealersOf(path: FieldPath): FieldPath[] {
  const revealer = FIELDS[path].revealedBy?.field
  return revealer ? [revealer, ...revealersOf(revealer)] : []
}

export function isShown(values: CaseValues, path: FieldPath): boolean {
  const reveal = FIELDS[path].revealedBy
  return !reveal || (reveal.when(answerAt(values, reveal.field)) && isShown(values, reveal.field))
}
