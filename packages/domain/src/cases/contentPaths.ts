import { caseContentSchema, type CaseContent } from './content'
import { patientSchema, type Patient } from './patient'
import type { CaseForm } from './caseForm'

export type ContentPath = Exclude<keyof CaseContent, 'patient'> | `patient.${keyof Patient}`
export type ContentValue = string | number | boolean | null

type Case = CaseContent | CaseForm

interface Field {
  path: ContentPath
  read: (of: Case) => ContentValue
}

// Each path is built once, since every keystroke compares all the fields.
const FIELDS = caseContentSchema
  .keyof()
  .options.flatMap((key): Field[] =>
    key === 'patient'
      ? patientSchema
          .keyof()
          .options.map(field => ({ path: `patient.${field}`, read: of => of.patient[field] }))
      : [{ path: key, read: of => of[key] }],
  )

/** Compares two contents or two forms, in the order of the form's steps. */
export const differingPaths = <Kind extends Case>(first: Kind, second: Kind): ContentPath[] =>
  FIELDS.filter(({ read }) => read(first) !== read(second)).map(({ path }) => path)

export const sameContent = (first: CaseContent, second: CaseContent): boolean =>
  differingPaths(first, second).length === 0
