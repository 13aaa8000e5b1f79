import type { CaseForm } from '@mcr/domain'
import { FIELD_NAMES, type FieldName } from '@/constants/caseFields'

// Each path is split once, since every keystroke compares all the fields.
const READERS = FIELD_NAMES.map(name => {
  const ofPatient = name.split('.')[1] as keyof CaseForm['patient'] | undefined
  const read = (form: CaseForm): unknown =>
    ofPatient ? form.patient[ofPatient] : form[name as keyof CaseForm]
  return { name, read }
})

export const changedFields = (before: CaseForm, after: CaseForm): FieldName[] =>
  READERS.filter(({ read }) => read(before) !== read(after)).map(({ name }) => name)
