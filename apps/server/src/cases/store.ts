import {
  dayOf,
  SERVER_STATUSES,
  identityKeys,
  type CaseContent,
  type caseEnvelopeSchema,
  type CaseReceipt,
} from '@mcr/domain'
import { sql, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import { linkedTo, rowByRow } from '../access/rules'
import type { Stamp } from '../audit/trail'
import type { Context } from '../context'
import { shareQueries } from '../db/shareQueries'
import { enqueueHandoffs } from '../handoff/queue'
import { indexEntriesOf } from '../patients/terms'

/**
 * Storing a version is one prepared statement: one round trip, and atomic with no transaction to
 * hold open. Its parts read the rows `sent`, and write only for those that the part `stored` gives.
 * New cases that arrive together share it. Two with one id or one patient make it fail on a key,
 * and are then stored apart.
 */

export interface Submission extends z.output<typeof caseEnvelopeSchema> {
  content: CaseContent
  stamp: Stamp
}

/** Gives nothing when the case is not as expected or the facility is not linked. */
type Write = (submission: Submission) => Promise<CaseReceipt | undefined>
type WriteAll = (submissions: readonly Submission[]) => Promise<(CaseReceipt | undefined)[]>

// Times travel as milliseconds, since writing a Date as text is slow in V8.
const timeOf = (milliseconds: string): SQL => sql.raw(`to_timestamp(${milliseconds} / 1000.0)`)

const SENT = sql`
  select *, ${timeOf('at_ms')} as at, ${timeOf('created_ms')} as created_at,
    (content ->> 'facilityId')::uuid as facility_id, (content ->> 'conditionId')::uuid as condition_id,
    (content #>> '{patient,id}')::uuid as patient_id, (content ->> 'diagnosisDate')::date as diagnosis_date
  from jsonb_to_recordset(${sql.placeholder('sent')}::text::jsonb) as sent(
    id uuid, version int, content jsonb, identity_keys text[], terms text[], surnames text[],
    events jsonb, created_ms bigint, at_ms bigint, day date, user_id uuid, address text)`

function sentRow({ id, version, createdAt, events, content, stamp }: Submission): object {
  const at = stamp.at.getTime()
  const { terms, surnames } = indexEntriesOf(content.patient)
  // A phone cannot vouch for the server's own moves.
  const phoneEvents = events.filter(
    ({ toStatus }) => !SERVER_STATUSES.some(held => held === toStatus),
  )
  return {
    id,
    version,
    content,
    identity_keys: identityKeys(content),
    terms,
    surnames,
    events: [
      ...phoneEvents.map(event => ({ ...event, at: Date.parse(event.at) })),
      { id: crypto.randomUUID(), fromStatus: 'submitting', toStatus: 'submitted', at, note: '' },
    ],
    created_ms: createdAt ? Date.parse(createdAt) : at,
    at_ms: at,
    day: dayOf(at),
    user_id: stamp.userId,
    address: stamp.address,
  }
}

// Row by row, since the planner takes any list that is sent for a hundred cases.
const isLinked = (facilityId: SQL): SQL => rowByRow(linkedTo(sql`sent.user_id`, facilityId))
const IS_NEW = rowByRow(sql`not exists (select from cases where id = sent.id)`)
const STORED = sql`returning cases.id as case_id, cases.version, cases.reference, cases.status`

/** The rows sent that were stored. */
const KEPT = sql`stored join sent on sent.id = stored.case_id`

const FIRST_VERSION = sql`
  insert into cases (id, serial, reference, status, version, content_version, facility_id,
    condition_id, patient_id, diagnosis_date, identity_keys, created_by, created_at, submitted_at)
  select id, serial, to_char(day, 'YYMMDD-') || to_char(serial, 'FM999999000000'), 'submitted', 1, 1,
    facility_id, condition_id, patient_id, diagnosis_date, identity_keys, user_id, created_at, at
  from (
    select *, nextval('case_serials') as serial from sent
    where ${isLinked(sql`sent.facility_id`)} and ${IS_NEW}
  ) as numbered
  on conflict (id) do nothing ${STORED}`

const NEXT_VERSION = sql`
  update cases set status = 'submitted', version = sent.version + 1,
    content_version = sent.version + 1, facility_id = sent.facility_id,
    condition_id = sent.condition_id, patient_id = sent.patient_id,
    diagnosis_date = sent.diagnosis_date, identity_keys = sent.identity_keys, changed_in = default
  from sent
  where cases.id = sent.id and cases.version = sent.version and cases.created_by = sent.user_id
    and ${isLinked(sql`sent.facility_id`)} and ${isLinked(sql`cases.facility_id`)}
  ${STORED}`

const KEEP_CONTENT = sql`
  insert into case_versions (case_id, version, content, received_at)
  select case_id, stored.version, content, at from ${KEPT}`

const KEEP_EVENTS = sql`
  insert into case_events (case_id, id, from_status, to_status, at, by_user_id, note, version)
  select case_id, event.id, "fromStatus", "toStatus", ${timeOf('event.at')}, user_id, note,
    case when "toStatus" = 'submitted' then stored.version end
  from ${KEPT}, jsonb_to_recordset(events)
    as event(id uuid, "fromStatus" text, "toStatus" text, at bigint, note text)
  on conflict do nothing`

// Resending an old case with its patient unchanged must not undo what a later case said of them.
const KEEP_PATIENT = sql`
  insert into patients (facility_id, id, details, terms, updated_at)
  select facility_id, patient_id, content -> 'patient', array_to_tsvector(terms), at
  from ${KEPT}
  where not exists (
    select from case_versions as earlier
    where earlier.case_id = sent.id
      and earlier.version = (select content_version from cases where id = sent.id)
      and earlier.content -> 'patient' = sent.content -> 'patient'
      and earlier.content -> 'facilityId' = sent.content -> 'facilityId')
  on conflict (facility_id, id) do update set details = excluded.details, terms = excluded.terms,
    updated_at = excluded.updated_at, changed_in = default`

// In one order everywhere, so that two transactions cannot deadlock on them.
const KEEP_SURNAMES = sql`
  insert into surnames select unnest(sent.surnames) from ${KEPT} order by 1 on conflict do nothing`

// A correction may take a patient's only case to another patient or facility.
const DROP_FORMER_PATIENT = sql`
  delete from patients using ${KEPT}, cases as former
  where former.id = sent.id
    and (patients.facility_id, patients.id) = (former.facility_id, former.patient_id)
    and (patients.facility_id, patients.id) <> (sent.facility_id, sent.patient_id)
    and not exists (select from cases as other where other.id <> former.id
      and other.facility_id = former.facility_id and other.patient_id = former.patient_id)`

const AUDIT = sql`
  insert into audit_entries (at, action, user_id, address, case_ids, patient_ids, detail)
  select at, 'case.submit', user_id, address, array[case_id], array[patient_id],
    jsonb_build_object('version', stored.version)
  from ${KEPT}`

export function caseStore({ db, settings }: Context): { create: Write; update: Write } {
  const always = [KEEP_CONTENT, KEEP_EVENTS, KEEP_PATIENT, KEEP_SURNAMES, AUDIT]
  if (settings.SURVEILLANCE_URL) always.push(enqueueHandoffs(sql`stored`))

  function prepare(name: string, stored: SQL, effects: SQL[]): WriteAll {
    const parts = {
      sent: SENT,
      stored,
      ...Object.fromEntries(effects.map((effect, n) => [`effect_${n}`, effect])),
    }
    const statement = db
      .with(...Object.entries(parts).map(([alias, part]) => db.$with(alias, {}).as(part)))
      .select({
        id: sql<string>`case_id`,
        receipt: {
          reference: sql<string>`reference`,
          version: sql<number>`version`,
          status: sql<'submitted'>`status`,
        },
      })
      .from(sql`stored`)
      .prepare(name)
    return async submissions => {
      const rows = await statement.execute({ sent: JSON.stringify(submissions.map(sentRow)) })
      return submissions.map(({ id }) => rows.find(row => row.id === id)?.receipt)
    }
  }

  const update = prepare('update_case', NEXT_VERSION, [...always, DROP_FORMER_PATIENT])
  return {
    create: shareQueries(prepare('create_cases', FIRST_VERSION, always)),
    // Alone, since one correction may drop the patient whom another keeps.
    update: async submission => (await update([submission]))[0],
  }
}
