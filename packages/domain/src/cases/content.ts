import { z } from 'zod'
import { loosePhoneField } from '../identity/phoneNumber'
import { choiceField, dayField, instantField, orElse, textField, uuidField } from '../inputs'
import { FIELDS, type Field, type FieldPath, type FieldTable } from './fields'
import { emptyValueOf, mapFields, type AnswerTo, type CaseOf } from './values'

/** What the user entered, as stored and answered. */
export type CaseContent = CaseOf<{
  [Path in FieldPath]: FieldTable[Path] extends { required: string } | { empty: string }
    ? AnswerTo<Path>
    : AnswerTo<Path> | null
}>
export type Patient = CaseContent['patient']

const valuesFor = <Path extends FieldPath>(path: Path) =>
  Object.keys(FIELDS[path].choices ?? {}) as [AnswerTo<Path>, ...AnswerTo<Path>[]]

export const ID_TYPES = valuesFor('patient.idType')
export const SEXES = valuesFor('patient.sex')
export const DIAGNOSIS_METHODS = valuesFor('diagnosisMethod')
export const LAB_RESULTS = valuesFor('labResult')
export const OUTCOMES = valuesFor('outcome')
export const ADMISSIONS = valuesFor('admission')
export const YES_NO_UNKNOWN = valuesFor('vaccinated')

function textInput({ limit = 0, required, tidy, accepts }: Field): z.ZodType {
  let text = textField(limit, required)
  if (required) text = text.min(1, required)
  if (tidy) text = text.overwrite(tidy)
  if (!accepts) return text
  const { only, otherwise } = accepts
  return only instanceof RegExp
    ? text.refine(value => !value || only.test(value), otherwise)
    : text.refine(value => !value || only.includes(value), otherwise).meta({ enum: ['', ...only] })
}

function countInput({ limit = 0, unit }: Field): z.ZodType {
  const advice = `Enter a whole number of ${unit}s, from 0 to ${limit}`
  return z.int(advice).min(0, advice).max(limit, advice)
}

const choicesOf = ({ choices = {} }: Field) => Object.keys(choices) as [string, ...string[]]

type SchemaMaker = (field: Field) => z.ZodType

/** What is stored is read loosely, so that a rule made stricter never hides an older case. */
const SCHEMAS: Record<Field['kind'], { input: SchemaMaker; stored: SchemaMaker }> = {
  id: { input: ({ required }) => uuidField(required), stored: () => z.guid() },
  text: { input: textInput, stored: () => z.string() },
  phone: { input: loosePhoneField, stored: () => z.string() },
  day: { input: ({ required }) => dayField(required), stored: () => z.string() },
  instant: { input: instantField, stored: () => z.string() },
  count: { input: countInput, stored: () => z.number() },
  yesNo: { input: () => z.boolean('Must be true, false or null'), stored: () => z.boolean() },
  choice: {
    input: field => choiceField(choicesOf(field), field.required),
    stored: field => z.enum(choicesOf(field)),
  },
}

type Shape = CaseOf<{
  [Path in FieldPath]: FieldTable[Path] extends { required: string }
    ? z.ZodType<AnswerTo<Path>, AnswerTo<Path>>
    : z.ZodDefault<
        z.ZodType<
          FieldTable[Path] extends { empty: string } ? AnswerTo<Path> : AnswerTo<Path> | null,
          AnswerTo<Path> | null
        >
      >
}>

const inputShape = mapFields<Shape>(path => {
  const field = FIELDS[path]
  const schema = SCHEMAS[field.kind].input(field)
  return field.required ? schema : orElse(schema, emptyValueOf(path))
})

const storedShape = mapFields<Shape>(path => {
  const field = FIELDS[path]
  const schema = SCHEMAS[field.kind].stored(field)
  if (field.required) return schema
  return field.empty === undefined ? schema.nullable().default(null) : schema.default(field.empty)
})

/** A patient as sent: what is left out is null or empty. */
export const patientInputSchema = z.object(inputShape.patient, "Enter the patient's details")

/** What the user entered, as sent: what is left out is null or empty. */
export const caseInputSchema = z.object(
  { ...inputShape, patient: patientInputSchema },
  'Must be a JSON object that holds a case',
)

export const patientSchema = z.object(storedShape.patient)

/** Parsing a whole case with it picks the content. */
export const caseContentSchema = z.object({ ...storedShape, patient: patientSchema })

const EMPTY = mapFields<CaseContent>(emptyValueOf)

/** Gives a patient who was stored in an older format the keys that have been added since. */
export const wholePatient = <Stored extends Partial<Patient>>(
  stored: Stored,
): Stored & Patient => ({
  ...EMPTY.patient,
  ...stored,
})

/** Gives a case that was stored in an older format the keys that have been added since. */
export const wholeContent = <Stored extends CaseContent>(stored: Stored): Stored => ({
  ...EMPTY,
  ...stored,
  patient: wholePatient(stored.patient),
})
