import { differingPaths, estimatedYears, type CaseContent } from '@mcr/domain'
import { sql, type SQL } from 'drizzle-orm'
import { indexEntriesOf, NUMBER_TERM } from './terms'

/**
 * What storing a version does to the patients that search finds. These are parts of the statement
 * that stores it, so `cases` still shows each row as it was before.
 */

/** Reaches the parts below as `patient_facts`. */
export function patientFactsOf(content: CaseContent, previous?: CaseContent): object {
  const { patient, diagnosisDate } = content
  const changed = previous && differingPaths(previous, content)
  // An update that leaves its patient alone must not undo what a later case said of them.
  if (changed?.every(path => path !== 'facilityId' && !path.startsWith('patient.'))) return {}
  return {
    ...indexEntriesOf(patient),
    more: estimatedYears(patient) === null ? {} : { estimatedOn: diagnosisDate },
    // A phone may not know this facility's folder number. Only a correction takes one away.
    keepsFolder:
      !patient.folderNumber &&
      (!changed?.includes('patient.folderNumber') || changed.includes('facilityId')),
  }
}

const listed = (fact: string): SQL =>
  sql`jsonb_array_elements_text(sent.patient_facts -> ${sql.raw(`'${fact}'`)})`

const KEEP_DETAILS = sql`
  insert into patients (facility_id, id, details, terms, updated_at)
  select sent.facility_id, sent.patient_id,
    (sent.content -> 'patient') || (sent.patient_facts -> 'more') || coalesce(former.folder, '{}'),
    array_to_tsvector(array(select ${listed('terms')}) || former.terms), sent.at
  from new_versions as sent
  left join lateral (
    select jsonb_build_object('folderNumber', details -> 'folderNumber') as folder,
      array(select term from unnest(tsvector_to_array(terms)) as term
        where term like ${sql.raw(`'${NUMBER_TERM}%'`)}) as terms
    from patients
    where (sent.patient_facts -> 'keepsFolder')::boolean and details ->> 'folderNumber' is not null
      and (facility_id, id) = (sent.facility_id, sent.patient_id)
    limit 1) as former on true
  where sent.patient_facts -> 'terms' is not null
  on conflict (facility_id, id) do update set details = excluded.details, terms = excluded.terms,
    removed = false, updated_at = excluded.updated_at, changed_in = default`

// In one order everywhere, so that two transactions cannot deadlock on them.
const KEEP_SURNAMES = sql`
  insert into surnames select ${listed('surnames')} from new_versions as sent
  order by 1 on conflict do nothing`

export const KEEP_PATIENTS = [KEEP_DETAILS, KEEP_SURNAMES]

/** A correction may take a patient's only case to another patient or facility. */
export const DROP_FORMER_PATIENT = sql`
  update patients
  set removed = true, details = '{}', terms = '', updated_at = sent.at, changed_in = default
  from new_versions as sent, cases as former
  where former.id = sent.id
    and (patients.facility_id, patients.id) = (former.facility_id, former.patient_id)
    and (patients.facility_id, patients.id) <> (sent.facility_id, sent.patient_id)
    and not exists (select from cases as other where other.id <> former.id
      and other.facility_id = former.facility_id and other.patient_id = former.patient_id)`
