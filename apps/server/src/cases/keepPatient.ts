import type { CaseContent } from '@mcr/domain'
import { sql } from 'drizzle-orm'
import { indexEntriesOf } from '../patients/terms'

export const patientFactsOf = (content: CaseContent, previous?: CaseContent): object => ({
  ...indexEntriesOf(content.patient),
  unchanged:
    previous?.facilityId === content.facilityId &&
    Object.entries(previous.patient).every(
      ([key, value]) => Reflect.get(content.patient, key) === value,
    ),
})

export const KEEP_PATIENTS = [
  // Resending an old case with its patient unchanged must not undo what a later case said of them.
  sql`insert into patients (facility_id, id, details, terms, updated_at)
    select facility_id, patient_id, content -> 'patient', array_to_tsvector(terms), at
    from new_versions, jsonb_to_record(patient_facts) as facts(terms text[], unchanged boolean)
    where not unchanged
    on conflict (facility_id, id) do update set details = excluded.details, terms = excluded.terms,
      updated_at = excluded.updated_at, changed_in = default`,
  // In one order everywhere, so that two transactions cannot deadlock on them.
  sql`insert into surnames select jsonb_array_elements_text(patient_facts -> 'surnames')
    from new_versions order by 1 on conflict do nothing`,
]

// A correction may take a patient's only case to another patient or facility.
export const DROP_FORMER_PATIENT = sql`
  delete from patients using new_versions as sent, cases as former
  where former.id = sent.id
    and (patients.facility_id, patients.id) = (former.facility_id, former.patient_id)
    and (patients.facility_id, patients.id) <> (sent.facility_id, sent.patient_id)
    and not exists (select from cases as other where other.id <> former.id
      and other.facility_id = former.facility_id and other.patient_id = former.patient_id)`
