import type { AttentionState, Scope } from '@mcr/domain'
import { count, sql, type SQL } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { facilityInView, rowByRow } from '../access/rules'
import type { Db } from '../db/connection'
import { cases } from '../db/schema'
import { attentionOf } from './attention'
import type { CaseQuery, Listed } from './query'

/** A poll looks for a new case among this many of the country's latest. */
const LATEST_CASES = sql.raw('200')

const inMilliseconds = (time: SQL): SQL => sql`floor(extract(epoch from ${time}) * 1000)::float8`

type Waiting = {
  id: string
  serial: number
  conditionId: string
  alive: boolean
  since: number
  total: number
}

/**
 * Conditions with the fewest waiting come first, so that one plague case is never under 400 of
 * cholera. Within each come the deaths, and then the longest waiting.
 *
 * The counts change as cases are acknowledged, so a cursor names the conditions that it has passed.
 */
export async function inOrderOfNeed(
  db: Db,
  actor: Actor,
  matching: SQL,
  { cursor, limit }: CaseQuery,
): Promise<Listed[]> {
  const last = cursor?.waiting
  const conditionIds = new Set(last?.conditionIds)
  const isLastCondition = sql`condition_id = ${last?.conditionIds.at(-1) ?? null}`
  const pastCursor =
    last &&
    sql`where condition_id not in ${last.conditionIds} or (${isLastCondition}
      and (alive, since, serial) > (${last.alive}, ${last.since}, ${cursor.serial}))`
  const { rows } = await db.execute<Waiting>(sql`
    select id, serial::float8, condition_id as "conditionId", alive, since,
      count(*) over ()::int as total
    from (
      select ${cases.id}, serial, condition_id, outcome <> 'died' as alive,
        ${inMilliseconds(sql`attention.since`)} as since
      from (${attentionOf(actor)}) as attention join ${cases} on ${cases.id} = attention.case_id
      where ${matching}
    ) as waiting ${pastCursor}
    window alike as (partition by condition_id)
    order by ${isLastCondition} desc,
      count(*) over alike, bool_and(alive) over alike, min(since) over alike, condition_id,
      alive, since, serial
    limit ${limit + 1}`)
  return rows.map(({ id, total, serial, conditionId, alive, since }) => ({
    id,
    total,
    place: { serial, waiting: { conditionIds: [...conditionIds.add(conditionId)], alive, since } },
  }))
}

/** The poll's statement for any official of this actor's scope. It takes her `id` and `area`. */
function prepareState(db: Db, { role, permissions }: Actor) {
  // With the id in a subquery, PostgreSQL plans this once and not for each official.
  const [id, area] = [sql`(select ${sql.placeholder('id')}::uuid)`, sql.placeholder('area')]
  const viewer = {
    id,
    role,
    permissions,
    home: { district: area, province: area },
  } as unknown as Actor
  const newestCase = sql`select id
    from (select * from ${cases} order by serial desc limit ${LATEST_CASES}) as cases
    where ${rowByRow(facilityInView(viewer, cases.facilityId))} limit 1`
  return db
    .select({
      count: count(),
      deaths: sql<number>`count(*) filter (where outcome = 'died')::int`,
      latest: inMilliseconds(sql`max(latest)`).mapWith(time => new Date(time).toISOString()),
      tag: sql<string>`left(md5(concat((${newestCase}), sum(hashtext(concat(id, changed_in, cardinality(reasons)))))), 12)`,
    })
    .from(
      sql`(${attentionOf(viewer)}) as attention join ${cases} on ${cases.id} = attention.case_id`,
    )
    .prepare(`attention_of_${role.scope}`)
}

/** Every watching official polls this, and building the query would cost more than running it. */
export function attentionStateReader(db: Db): (actor: Actor) => Promise<AttentionState> {
  const statements: Partial<Record<Scope, ReturnType<typeof prepareState>>> = {}
  return async actor => {
    const { id, role, home } = actor
    const statement = (statements[role.scope] ??= prepareState(db, actor))
    const area = role.scope === 'province' ? home.province : home.district
    const [state] = await statement.execute({ id, area })
    return state as AttentionState
  }
}
