import { sql, type SQL } from 'drizzle-orm'
import { linkedTo, rowByRow } from '../access/rules'
import type { Db } from '../db/connection'
import { enqueueHandoffs } from '../handoff/queue'
import { DROP_FORMER_PATIENT, KEEP_PATIENTS } from '../patients/keep'
import { referenceOf } from '../restore/references'
import { columnsOf, rowOf, SENT, type CaseChange } from './changeRow'

/**
 * Every change to a case is written here, by one statement: the case's row, its content, history,
 * audit entry, attention, hand-off and patient. A new case therefore needs no transaction.
 */

export interface Written {
  reference: string
  counted: boolean
  /** False when no other case can be of the same patient. */
  mayBeDuplicate: boolean
  era: number
  signingSecret: string
}

/** Gives nothing for a new case whose id is taken, or whose facility is not linked. */
type Write = (changes: readonly CaseChange[]) => Promise<(Written | undefined)[]>

const RETURNING = sql`returning cases.id, cases.reference, cases.counted, cases.patient_id, cases.identity_keys`

// Row by row, since the planner takes any list that is sent for a hundred cases. Checking the id
// first keeps a repeat from using up a serial number.
const INSERT_CASES = sql`
  insert into cases (serial, reference, ${columnsOf()})
  select serial, coalesce(reference, ${referenceOf(sql`day`, sql`serial`)}), ${columnsOf()}
  from (
    select *, nextval('case_serials') as serial from sent
    where (needs_no_link or ${rowByRow(linkedTo(sql`sent.user_id`, sql`sent.facility_id`))})
      and ${rowByRow(sql`not exists (select from cases where id = sent.id)`)}
  ) as numbered
  on conflict (id) do nothing ${RETURNING}`

const UPDATE_CASES = sql`
  update cases set (${columnsOf()}) = (${columnsOf('sent.')}), changed_in = default
  from sent where cases.id = sent.id and cases.id = any(array(select id from sent)) ${RETURNING}`

const EFFECTS = [
  sql`insert into case_versions (case_id, version, content, received_at)
    select id, content_version, content, accepted_at from new_versions where has_content`,
  sql`insert into case_events
      (case_id, id, kind, from_status, to_status, at, by_user_id, note, version, detail)
    select changed.id, event.* from changed, jsonb_to_recordset(events) as event(id uuid, kind text,
      "fromStatus" text, "toStatus" text, at timestamptz, "byUserId" uuid, note text, version int, detail jsonb)
    on conflict do nothing`,
  sql`insert into audit_entries (at, action, user_id, address, case_ids, patient_ids, detail)
    select at, action, user_id, address, array[id], array[patient_id], detail from changed`,
  sql`insert into attention_items (case_id, facility_id, reason, since)
    select id, facility_id, unnest(raised), at from changed`,
  enqueueHandoffs(sql`(select id as case_id, version from changed where is_passed_on) as due`),
  ...KEEP_PATIENTS,
]

const UPDATE_ATTENTION = sql`
  update attention_items as item
  set facility_id = changed.facility_id, up_to = case when reason = any(ended) then 0 else up_to end
  from changed where item.case_id = changed.id and item.case_id = any(array(select id from changed))
    and (item.facility_id <> changed.facility_id or reason = any(ended) and up_to > 0)`

function prepare(
  db: Db,
  name: string,
  stored: SQL,
  effects: SQL[],
  mayBeDuplicate = sql`true`,
): Write {
  const parts = {
    sent: SENT,
    stored,
    changed: sql`select sent.* from stored join sent using (id)`,
    new_versions: sql`select * from changed where content is not null`,
    ...Object.fromEntries(effects.map((effect, n) => [`effect_${n}`, effect])),
  }
  const statement = db
    .with(...Object.entries(parts).map(([alias, part]) => db.$with(alias, {}).as(part)))
    .select({
      id: sql<string>`id`,
      reference: sql<string>`reference`,
      counted: sql<boolean>`counted`,
      mayBeDuplicate: sql<boolean>`${mayBeDuplicate}`,
      era: sql`(select era from installation)`.mapWith(Number),
      signingSecret: sql<string>`(select signing_secret from installation)`,
    })
    // Sorting stores every case before any of them waits for its patient, which could deadlock.
    .from(sql`(select * from stored order by identity_keys) as stored`)
    .prepare(name)
  return async changes => {
    const rows = await statement.execute({ rows: JSON.stringify(changes.map(rowOf)) })
    const byId = new Map(rows.map(row => [row.id, row]))
    return changes.map(({ after }) => byId.get(after.id))
  }
}

/**
 * Two cases with one id or one patient make the statement fail on a key, and must go apart.
 * `shares_patient` is in migration 0004.
 */
export const newCaseWriter = (db: Db): Write =>
  prepare(
    db,
    'create_cases',
    INSERT_CASES,
    EFFECTS,
    sql`shares_patient(id, patient_id, identity_keys)`,
  )

/** `shares_patient` locks each patient, and one transaction cannot lock thousands. */
export const seedWriter = (db: Db): Write => prepare(db, 'seed_cases', INSERT_CASES, EFFECTS)

/** For cases that `lockCases` gave. Call it through `saveChanges`. */
export const changeWriter = (tx: Db): Write =>
  prepare(tx, 'change_cases', UPDATE_CASES, [...EFFECTS, UPDATE_ATTENTION, DROP_FORMER_PATIENT])
