import { readTypedDate, type CaseForm, type ContentValue, type Day } from '@mcr/domain'
import { get, set } from 'react-hook-form'
import { DATE_FIELDS, FIELD_NAMES, type FieldName } from '@/constants/caseFields'

export interface Difference {
  name: FieldName
  server: ContentValue
  edited: ContentValue
}

/** What a field says, so that 6/1/27 and 06/01/2027 are no difference. */
function meaning(form: CaseForm, name: FieldName, today: Day): ContentValue {
  const value: ContentValue = get(form, name)
  if (typeof value !== 'string') return value
  const kind = name === 'patient.dateOfBirth' ? 'birth' : 'event'
  return (DATE_FIELDS.includes(name) && readTypedDate(value, today, kind).day) || value.trim()
}

export const differences = (server: CaseForm, edited: CaseForm, today: Day): Difference[] =>
  FIELD_NAMES.map(name => ({
    name,
    server: meaning(server, name, today),
    edited: meaning(edited, name, today),
  })).filter(field => field.server !== field.edited)

/** The server's copy with the named fields taken from the edits. */
export function reapplied(server: CaseForm, edited: CaseForm, names: FieldName[]): CaseForm {
  const merged = { ...server, patient: { ...server.patient } }
  for (const name of names) set(merged, name, get(edited, name))
  // Edits that chose another patient must not be filed under the first one's record.
  if (names.includes('patient.surname') || names.includes('patient.idNumber'))
    merged.patient.id = edited.patient.id
  return merged
}
