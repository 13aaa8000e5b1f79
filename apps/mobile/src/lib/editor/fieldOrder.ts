import { isShown, type CaseForm } from '@mcr/domain'
import { FIELD_NAMES, type FieldName } from '@/constants/caseFields'
import { stepOfField } from '@/constants/editorSteps'

/** False for what is hidden, and for an answer that was filled in or has a default. */
function isStop(name: FieldName, form: CaseForm): boolean {
  const needsAge = isShown(form, 'patient.estimatedAgeYears')
  const stops: Partial<Record<FieldName, boolean>> = {
    'patient.dateOfBirth': needsAge,
    'patient.estimatedAgeYears': needsAge,
    'patient.sex': form.patient.sex === null,
    diagnosisMethod: false,
  }
  return stops[name] ?? true
}

/** Where the keyboard's Next key leads from this field, within its step. */
export const fieldAfter = (name: FieldName, form: CaseForm): FieldName | undefined =>
  FIELD_NAMES.slice(FIELD_NAMES.indexOf(name) + 1).find(
    next => stepOfField(next) === stepOfField(name) && isStop(next, form),
  )
