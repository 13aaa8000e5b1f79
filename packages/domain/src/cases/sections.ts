import { dayOf, isDay, wallClock } from '../dates/calendar'
import { ageInWords, countOf, shortDay } from '../dates/dateWords'
import { daysInWords } from '../identity/age'
import { maskId } from '../identity/idNumber'
import { FIELD_PATHS, FIELDS, type FieldPath, type FieldValue, type SectionKey } from './fields'
import { isShown, valueAt, type CaseValues } from './values'

type Words<Key extends string> = Partial<Record<Key, string | null>>

const FACILITY_LABELS = {
  registrationNumber: 'Registration number',
  subDistrict: 'Sub-district',
  district: 'District',
  province: 'Province',
  phone: 'Contact number',
}

const NOTIFIER_LABELS = {
  fullName: 'Name',
  practiceNumber: 'Practice number',
  phone: 'Mobile number',
}

export interface LookUps {
  conditionById: (id: string) => { name: string } | undefined
  facilityById: (id: string) => Words<'name' | keyof typeof FACILITY_LABELS> | undefined
}

export interface NotificationFacts {
  notifier: Words<keyof typeof NOTIFIER_LABELS>
  /** Null until the server has the case. */
  submittedAt: string | null
}

export interface SectionRow {
  /** The field's path, for a row that shows a field. */
  key: string
  label: string
  /** Empty when unanswered. */
  value: string
}

export interface Section {
  key: SectionKey
  title: string
  rows: SectionRow[]
}

const instantInWords = (instant: string): string =>
  `${shortDay(dayOf(instant))} ${wallClock(instant).format('HH:mm')}`

/** An unanswered value is empty, and one that could not be read shows as it was typed. */
export function valueInWords(
  path: FieldPath,
  value: FieldValue | undefined,
  lookUps: LookUps,
): string {
  if (value == null || value === '') return ''
  const { kind, choices, unit = '' } = FIELDS[path]
  if (typeof value === 'boolean') return value ? 'Yes' : 'No'
  if (typeof value === 'number')
    return path === 'patient.estimatedAgeDays' ? daysInWords(value) : countOf(value, unit)
  if (path === 'facilityId') return lookUps.facilityById(value)?.name ?? 'Unlisted facility'
  if (path === 'conditionId') return lookUps.conditionById(value)?.name ?? 'Unlisted condition'
  if (kind === 'day' && isDay(value)) return shortDay(value)
  return kind === 'instant' ? instantInWords(value) : (choices?.[value] ?? value)
}

/** A field's label, which for the ID number depends on the kind of ID. */
export function labelOf(path: FieldPath, idType?: FieldValue): string {
  if (path === 'patient.idNumber' && idType === 'passport') return 'Passport number'
  if (path === 'patient.idNumber' && idType === 'other') return 'Other ID number'
  return FIELDS[path].label
}

export interface ChangeInWords {
  path: FieldPath
  label: string
  from: string
  to: string
}

/** ID numbers are masked. A field that no one reads, or that this app does not know, is left out. */
export function changesInWords(
  changes: readonly { path: string; from: FieldValue; to: FieldValue }[],
  lookUps: LookUps,
): ChangeInWords[] {
  return changes.flatMap(({ path: named, from, to }) => {
    const path = FIELD_PATHS.find(known => known === named)
    if (!path || !FIELDS[path].section) return []
    const isId = path === 'patient.idNumber'
    const words = (value: FieldValue): string =>
      isId ? maskId(String(value ?? '')) : valueInWords(path, value, lookUps)
    // A change does not say which kind of ID it is about.
    const label = isId ? 'ID or passport number' : FIELDS[path].label
    return [{ path, label, from: words(from), to: words(to) }]
  })
}

/** Surname: Mokoena → Mokwena */
export const changeLine = ({ label, from, to }: ChangeInWords): string =>
  `${label}: ${from && `${from} → `}${to || 'empty'}`

function ageAtDiagnosis({ patient, diagnosisDate }: CaseValues): string {
  const [born, diagnosed] = [String(patient.dateOfBirth), String(diagnosisDate)]
  return isDay(born) && isDay(diagnosed) && born <= diagnosed
    ? ` · ${ageInWords(born, diagnosed)}`
    : ''
}

function fieldRows(section: SectionKey, values: CaseValues, lookUps: LookUps): SectionRow[] {
  // The kind of ID shows in the number's label, and an age is in days or in years.
  const inDays = values.patient.estimatedAgeDays != null
  const unlisted = ['patient.idType', `patient.estimatedAge${inDays ? 'Years' : 'Days'}`]
  return FIELD_PATHS.filter(path => FIELDS[path].section === section && !unlisted.includes(path))
    .map(path => ({
      key: path,
      label: path === 'facilityId' ? 'Name' : labelOf(path, values.patient.idType),
      value:
        valueInWords(path, valueAt(values, path), lookUps) +
        (path === 'patient.dateOfBirth' ? ageAtDiagnosis(values) : ''),
    }))
    .filter(({ key, value }) => value || key === 'patient.idNumber' || isShown(values, key))
}

const factRows = (labels: Record<string, string>, facts: Words<string> = {}): SectionRow[] =>
  Object.entries(labels).map(([key, label]) => ({ key, label, value: facts[key] ?? '' }))

/** Every element of a notification in words, for Review, Case Detail and print. */
export function caseSections(
  values: CaseValues,
  lookUps: LookUps,
  notification?: NotificationFacts,
): Section[] {
  const rowsOf = (section: SectionKey): SectionRow[] => fieldRows(section, values, lookUps)
  const facility = lookUps.facilityById(String(values.facilityId))
  const entered: Section[] = [
    {
      key: 'facility',
      title: 'Facility',
      rows: [...rowsOf('facility'), ...factRows(FACILITY_LABELS, facility)],
    },
    { key: 'patient', title: 'Patient', rows: rowsOf('patient') },
    { key: 'clinical', title: 'Clinical', rows: rowsOf('clinical') },
  ]
  if (!notification) return entered

  const { notifier, submittedAt } = notification
  const notified = submittedAt ? instantInWords(submittedAt) : ''
  const rows = [
    ...factRows(NOTIFIER_LABELS, notifier),
    { key: 'submittedAt', label: 'Date of notification', value: notified },
    ...rowsOf('notifier').filter(({ value }) => value),
  ]
  return [...entered, { key: 'notifier', title: 'Notifier', rows }]
}
