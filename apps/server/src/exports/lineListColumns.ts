import {
  ageOn,
  dayOf,
  epidemiologicalWeek,
  FIELDS,
  REPORTED_PATHS,
  valueAt,
  type CaseContent,
  type Condition,
  type Day,
  type Facility,
  type ReportedPath,
} from '@mcr/domain'
import { dayCell, type Cell, type Columns } from './table'

export interface ListedCase {
  id: string
  reference: string
  status: string
  version: number
  submittedAt: Date
  classification: string
  onTime: boolean
  withdrawn: boolean
  countedDeath: boolean
  duplicateOf: string | null
  content: CaseContent
  condition: Condition
  facility: Facility
  notifier: { fullName: string; phone: string; practiceNumber: string }
}

interface Column {
  read: (row: ListedCase) => Cell
  identifies: boolean
}

const plain = (read: Column['read']): Column => ({ read, identifies: false })
const identifying = (read: Column['read']): Column => ({ read, identifies: true })

function fieldColumn(path: ReportedPath): Column {
  const { kind, identifies } = FIELDS[path]
  function read({ content }: ListedCase): Cell {
    const value = valueAt(content, path)
    if (!value || typeof value !== 'string') return value
    return kind === 'day' ? dayCell(value) : kind === 'instant' ? new Date(value) : value
  }
  return { read, identifies }
}

// Hundreds of cases share each day, and calendar arithmetic is slow.
const weeks = new Map<Day, ReturnType<typeof epidemiologicalWeek>>()

function weekOf(day: Day): ReturnType<typeof epidemiologicalWeek> {
  const week = weeks.get(day) ?? epidemiologicalWeek(day)
  weeks.set(day, week)
  return week
}

/** Programs read these by position as well as by name, so their order never changes. */
const NAMED_COLUMNS: Record<string, ReportedPath | Column> = {
  reference: plain(row => row.reference),
  status: plain(row => row.status),
  version: plain(row => row.version),
  condition: plain(row => row.condition.name),
  condition_code: plain(row => row.condition.code),
  category: plain(row => Number(row.condition.category.slice(-1))),
  epi_year: plain(row => weekOf(row.content.diagnosisDate).year),
  epi_week: plain(row => weekOf(row.content.diagnosisDate).week),
  onset_date: 'onsetDate',
  diagnosis_date: 'diagnosisDate',
  received_date: plain(row => dayCell(dayOf(row.submittedAt))),
  province: plain(row => row.facility.province),
  district: plain(row => row.facility.district),
  facility: plain(row => row.facility.name),
  facility_code: plain(row => row.facility.code),
  sex: 'patient.sex',
  age_years: plain(row => ageOn(row.content.diagnosisDate, row.content.patient)),
  patient_district: 'patient.district',
  diagnosis_method: 'diagnosisMethod',
  specimen_taken: 'specimenTaken',
  specimen_type: 'specimenType',
  specimen_date: 'specimenDate',
  outcome: 'outcome',
  date_of_death: 'dateOfDeath',
  pregnant: 'pregnant',
  vaccinated: 'vaccinated',
  admission: 'admission',
  case_id: plain(row => row.id),

  surname: 'patient.surname',
  first_name: 'patient.firstName',
  id_type: 'patient.idType',
  id_number: 'patient.idNumber',
  date_of_birth: 'patient.dateOfBirth',
  folder_number: 'patient.folderNumber',
  phone: 'patient.phone',
  address: 'patient.address',
  specimen_barcode: 'specimenBarcode',
  travel_history: 'travelHistory',
  notes: 'notes',
  notified_by: identifying(row => row.notifier.fullName),
  notifier_phone: identifying(row => row.notifier.phone),

  classification: plain(row => row.classification),
  received_at: plain(row => row.submittedAt),
  on_time: plain(row => row.onTime),
  counted_death: plain(row => row.countedDeath),
  withdrawn: plain(row => row.withdrawn),
  duplicate_of: plain(row => row.duplicateOf),
  sub_district: plain(row => row.facility.subDistrict),
  facility_registration_number: plain(row => row.facility.registrationNumber),
  facility_phone: plain(row => row.facility.phone),
  notifier_practice_number: identifying(row => row.notifier.practiceNumber),
}

const PLACED = new Set([...Object.values(NAMED_COLUMNS), 'facilityId', 'conditionId'])

/** `patient.hprsNumber` gives `hprs_number`. */
const headingOf = (path: string): string =>
  path.replace('patient.', '').replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`)

/** Every other field of the record follows by itself, with those of the newest format last. */
const OTHER_FIELDS = REPORTED_PATHS.filter(path => !PLACED.has(path))
  .sort((first, second) => FIELDS[first].since - FIELDS[second].since)
  .map(path => [headingOf(path), path] as const)

export const lineListColumns = (identifiers: boolean): Columns<ListedCase> =>
  Object.fromEntries(
    [...Object.entries(NAMED_COLUMNS), ...OTHER_FIELDS].flatMap(([heading, source]) => {
      const { read, identifies } = typeof source === 'string' ? fieldColumn(source) : source
      return identifies && !identifiers ? [] : [[heading, read]]
    }),
  )
