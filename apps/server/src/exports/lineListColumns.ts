import {
  ageOn,
  dayOf,
  epidemiologicalWeek,
  type CaseContent,
  type Condition,
  type Day,
  type Facility,
} from '@mcr/domain'
import type { Columns } from './csv'

export interface ListedCase {
  id: string
  reference: string
  status: string
  version: number
  submittedAt: Date
  content: CaseContent
  condition: Condition
  facility: Facility
  notifier: { fullName: string; phone: string }
}

// Hundreds of cases share each day, and calendar arithmetic is slow.
const weeks = new Map<Day, ReturnType<typeof epidemiologicalWeek>>()

function weekOf(day: Day): ReturnType<typeof epidemiologicalWeek> {
  const week = weeks.get(day) ?? epidemiologicalWeek(day)
  weeks.set(day, week)
  return week
}

export const PLAIN_COLUMNS: Columns<ListedCase> = {
  reference: row => row.reference,
  status: row => row.status,
  version: row => row.version,
  condition: row => row.condition.name,
  condition_code: row => row.condition.code,
  category: row => row.condition.category.slice(-1),
  epi_year: row => weekOf(row.content.diagnosisDate).year,
  epi_week: row => weekOf(row.content.diagnosisDate).week,
  onset_date: row => row.content.onsetDate,
  diagnosis_date: row => row.content.diagnosisDate,
  received_date: row => dayOf(row.submittedAt),
  province: row => row.facility.province,
  district: row => row.facility.district,
  facility: row => row.facility.name,
  facility_code: row => row.facility.code,
  sex: row => row.content.patient.sex,
  age_years: row => ageOn(row.content.diagnosisDate, row.content.patient),
  patient_district: row => row.content.patient.district,
  diagnosis_method: row => row.content.diagnosisMethod,
  specimen_taken: row => row.content.specimenTaken,
  specimen_type: row => row.content.specimenType,
  specimen_date: row => row.content.specimenDate,
  outcome: row => row.content.outcome,
  date_of_death: row => row.content.dateOfDeath,
  pregnant: row => row.content.pregnant,
  vaccinated: row => row.content.vaccinated,
  admission: row => row.content.admission,
  case_id: row => row.id,
}

/** Whatever names a person or leads to one. Free text is here because it often does. */
export const IDENTIFYING_COLUMNS: Columns<ListedCase> = {
  surname: row => row.content.patient.surname,
  first_name: row => row.content.patient.firstName,
  id_type: row => row.content.patient.idType,
  id_number: row => row.content.patient.idNumber,
  date_of_birth: row => row.content.patient.dateOfBirth,
  folder_number: row => row.content.patient.folderNumber,
  phone: row => row.content.patient.phone,
  address: row => row.content.patient.address,
  specimen_barcode: row => row.content.specimenBarcode,
  travel_history: row => row.content.travelHistory,
  notes: row => row.content.notes,
  notified_by: row => row.notifier.fullName,
  notifier_phone: row => row.notifier.phone,
}
