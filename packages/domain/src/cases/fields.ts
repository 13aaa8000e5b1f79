import { compactId } from '../identity/idNumber'
import { MAX_AGE_DAYS, MAX_AGE_YEARS, TEXT_LIMITS } from '../limits'
import { PATIENT_DISTRICTS } from '../reference/districts'

export type FieldValue = string | number | boolean | null
export type SectionKey = 'facility' | 'patient' | 'clinical' | 'notifier'

/** The answer without which a field is hidden, and so not sent. */
interface Reveal<Path> {
  field: Path
  when: (answer: FieldValue) => boolean
  /** Refuses a case that has the value without the answer. */
  otherwise?: string
  /** The two make one fact, so a merge never takes one without the other. */
  inseparable?: boolean
}

export interface Field<Path = string> {
  kind: 'id' | 'text' | 'phone' | 'day' | 'instant' | 'count' | 'choice' | 'yesNo'
  label: string
  /** Null for a field that no one reads. */
  section: SectionKey | null
  /** The record format that added it. */
  since: number
  /** It names a person or leads to one. Free text counts, because it often does. */
  identifies: boolean
  /** The longest text, or the highest count. */
  limit?: number
  /** Each value, with its words. */
  choices?: Record<string, string>
  /** What a count counts. */
  unit?: string
  /** What to say when it is missing. Without this the field is optional. */
  required?: string
  /** What it holds while unanswered, if not null. */
  empty?: string
  tidy?: (text: string) => string
  accepts?: { only: RegExp | readonly string[]; otherwise: string }
  revealedBy?: Reveal<Path>
}

type Traits = Omit<Field, 'label' | 'section' | 'since'>

const text = (limit: keyof typeof TEXT_LIMITS) =>
  ({ kind: 'text', limit: TEXT_LIMITS[limit], identifies: true }) as const
const count = (unit: string, limit: number) =>
  ({ kind: 'count', unit, limit, identifies: false }) as const
const choice = <const Choices>(choices: Choices) =>
  ({ kind: 'choice', choices, identifies: false }) as const
const id = { kind: 'id', identifies: false } as const
const day = { kind: 'day', identifies: false } as const
const instant = { kind: 'instant', identifies: false } as const
const phone = { kind: 'phone', limit: TEXT_LIMITS.phone, identifies: true } as const
const yesNo = { kind: 'yesNo', identifies: false } as const
const yesNoUnknown = choice({ yes: 'Yes', no: 'No', unknown: 'Unknown' })

const rowIn =
  (section: SectionKey | null) =>
  <const Kind extends Traits, const More extends Partial<Traits> = object>(
    since: number,
    label: string,
    kind: Kind,
    more?: More,
  ) => ({ section, since, label, ...(kind as Omit<Kind, keyof More>), ...(more as More) })

const facility = rowIn('facility')
const patient = rowIn('patient')
const clinical = rowIn('clinical')
const notifier = rowIn('notifier')
const internal = rowIn(null)

const WITH_SPECIMEN = {
  field: 'specimenTaken',
  when: (taken: FieldValue) => taken === true,
  otherwise: 'Specimen details need the answer Yes',
} as const

/** Each row reads: section(format that added it, label, kind, anything more). */
const TABLE = {
  facilityId: facility(1, 'Facility', id, { required: 'Choose the facility' }),

  'patient.id': internal(1, 'Patient', id, { required: 'Must be a UUID', identifies: true }),
  'patient.idType': patient(
    1,
    'ID type',
    choice({ nationalId: 'SA ID', passport: 'Passport', other: 'Other ID', none: 'No ID' }),
    { empty: 'none', identifies: true },
  ),
  'patient.idNumber': patient(1, 'ID number', text('identifier'), {
    tidy: compactId,
    revealedBy: {
      field: 'patient.idType',
      when: (type: FieldValue) => type !== 'none',
      otherwise: 'Say whether the number is an SA ID, a passport or another kind of ID',
      inseparable: true,
    },
  }),
  'patient.surname': patient(1, 'Surname', text('name'), { required: 'Enter the surname' }),
  'patient.firstName': patient(1, 'First name', text('name'), { empty: '' }),
  'patient.dateOfBirth': patient(1, 'Date of birth', day, { identifies: true }),
  'patient.estimatedAgeYears': patient(1, 'Estimated age', count('year', MAX_AGE_YEARS), {
    revealedBy: { field: 'patient.dateOfBirth', when: (born: FieldValue) => !born },
  }),
  'patient.estimatedAgeDays': patient(2, 'Estimated age', count('day', MAX_AGE_DAYS), {
    revealedBy: {
      field: 'patient.estimatedAgeYears',
      when: (years: FieldValue) => !years,
      inseparable: true,
    },
  }),
  'patient.sex': patient(1, 'Sex', choice({ female: 'Female', male: 'Male', unknown: 'Unknown' }), {
    required: 'Choose the sex',
  }),
  'patient.address': patient(1, 'Address or landmark', text('address'), { empty: '' }),
  'patient.locality': patient(2, 'Suburb or village', text('shortText')),
  'patient.folderNumber': patient(1, 'Folder number', text('identifier')),
  'patient.phone': patient(1, 'Phone number', phone),
  'patient.district': patient(1, 'District', text('shortText'), {
    empty: '',
    identifies: false,
    accepts: { only: PATIENT_DISTRICTS, otherwise: 'Choose a district from the list' },
  }),
  'patient.citizenship': patient(2, 'Citizenship', text('shortText')),
  'patient.hprsNumber': patient(2, 'HPRS number', text('identifier')),
  'patient.hospitalNumber': patient(2, 'Hospital number', text('identifier')),
  'patient.institution': patient(2, 'Employer or school', text('address')),
  'patient.institutionPhone': patient(2, 'Work or school phone', phone),

  conditionId: clinical(1, 'Condition', id, { required: 'Choose the condition' }),
  onsetDate: clinical(1, 'Symptom onset date', day),
  diagnosisDate: clinical(1, 'Diagnosis date', day, { required: 'Enter the diagnosis date' }),
  diagnosisMethod: clinical(
    1,
    'Diagnosis method',
    choice({
      clinical: 'Clinical',
      laboratory: 'Laboratory',
      epidemiological: 'Epidemiological',
      xray: 'X-ray',
      other: 'Other',
    }),
    { empty: 'clinical' },
  ),
  specimenTaken: clinical(1, 'Specimen taken', yesNo),
  specimenType: clinical(1, 'Specimen type', text('shortText'), {
    identifies: false,
    revealedBy: WITH_SPECIMEN,
  }),
  specimenDate: clinical(1, 'Specimen date', day, { revealedBy: WITH_SPECIMEN }),
  specimenBarcode: clinical(1, 'Specimen barcode', text('identifier'), {
    revealedBy: WITH_SPECIMEN,
  }),
  labResult: clinical(
    2,
    'Result',
    choice({
      pending: 'Pending',
      positive: 'Positive',
      negative: 'Negative',
      inconclusive: 'Inconclusive',
    }),
    { revealedBy: WITH_SPECIMEN },
  ),
  labResultDate: clinical(2, 'Result date', day, {
    revealedBy: {
      field: 'labResult',
      when: (result: FieldValue) => result !== null && result !== 'pending',
    },
  }),
  outcome: clinical(1, 'Outcome', choice({ alive: 'Alive', died: 'Died', unknown: 'Unknown' }), {
    empty: 'unknown',
  }),
  dateOfDeath: clinical(1, 'Date of death', day, {
    revealedBy: {
      field: 'outcome',
      when: (outcome: FieldValue) => outcome === 'died',
      otherwise: 'A date of death needs the outcome Died',
    },
  }),
  notes: clinical(1, 'Notes', text('longText'), { empty: '' }),
  symptoms: clinical(2, 'Symptoms', text('longText')),
  treatment: clinical(2, 'Treatment given', text('longText')),
  pregnant: clinical(1, 'Pregnant', yesNoUnknown, {
    revealedBy: { field: 'patient.sex', when: (sex: FieldValue) => sex !== 'male' },
  }),
  admission: clinical(
    1,
    'Admission',
    choice({
      inpatient: 'Inpatient',
      outpatient: 'Outpatient',
      discharged: 'Discharged',
      transferred: 'Transferred',
      unknown: 'Unknown',
    }),
  ),
  transferredTo: clinical(2, 'Transferred to', text('shortText'), {
    revealedBy: {
      field: 'admission',
      when: (admission: FieldValue) => admission === 'transferred',
    },
  }),
  ward: clinical(2, 'Ward', text('shortText')),
  vaccinated: clinical(1, 'Vaccinated', yesNoUnknown),
  exposure: clinical(2, 'Possible exposure in the last 60 days', yesNoUnknown),
  travelHistory: clinical(1, 'Travel history', text('longText'), { empty: '' }),
  travelFrom: clinical(2, 'First day of travel', day),
  travelTo: clinical(2, 'Last day of travel', day),
  icd10: clinical(2, 'ICD-10 code', text('identifier'), {
    identifies: false,
    tidy: (code: string) => code.toUpperCase(),
    accepts: {
      only: /^([A-Z]\d\d(\.?\d{1,3})?([\s,;/]+|$))+$/,
      otherwise: 'Type the ICD-10 code like A00.9',
    },
  }),

  householdId: internal(2, 'Household', id),
  phonedAt: notifier(2, 'Phoned in', instant),
  phonedAbout: internal(2, 'Subject of the call', text('shortText'), {
    revealedBy: { field: 'phonedAt', when: Boolean, inseparable: true },
  }),
  withdrawalReason: notifier(2, 'Reason for withdrawal', text('longText')),
}

export type FieldTable = typeof TABLE
export type FieldPath = keyof FieldTable

/** Every field of a case. Schemas, the form, sections, comparison and exports follow from it. */
export const FIELDS: Record<FieldPath, Field<FieldPath>> = TABLE

/** In the order of the editor's steps. */
export const FIELD_PATHS = Object.keys(FIELDS) as FieldPath[]

/** The fields that mean something outside this system. */
export const REPORTED_PATHS = FIELD_PATHS.filter(
  path => path !== 'patient.id' && path !== 'phonedAbout',
)
export type ReportedPath = (typeof REPORTED_PATHS)[number]
