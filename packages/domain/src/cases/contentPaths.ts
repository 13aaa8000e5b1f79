import { caseContentSchema, type CaseContent } from '../model/case'
import { patientSchema, type Patient } from '../model/patient'

export type ContentPath = Exclude<keyof CaseContent, 'patient'> | `patient.${keyof Patient}`
export type ContentValue = string | number | boolean | null

/** Every field of a case, in the order of the form's steps. */
export const CONTENT_PATHS = Object.keys(caseContentSchema.shape).flatMap(key =>
  key === 'patient' ? Object.keys(patientSchema.shape).map(field => `patient.${field}`) : [key],
) as ContentPath[]

const PATIENT_PREFIX = 'patient.'

export const valueAt = (content: CaseContent, path: ContentPath): ContentValue =>
  path.startsWith(PATIENT_PREFIX)
    ? content.patient[path.slice(PATIENT_PREFIX.length) as keyof Patient]
    : content[path as Exclude<keyof CaseContent, 'patient'>]

export const differingPaths = (first: CaseContent, second: CaseContent): ContentPath[] =>
  CONTENT_PATHS.filter(path => valueAt(first, path) !== valueAt(second, path))

export const sameContent = (first: CaseContent, second: CaseContent): boolean =>
  differingPaths(first, second).length === 0
