import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { breadthOf, type Actor } from '../access/actor'
import { caseOverseen, facilityInView, rowByRow } from '../access/rules'
import { attentionItems as items, cases } from '../db/schema'
import { ASSIGNEE_IS_REACHABLE } from './assignee'
import { MAY_COUNT } from './likelyDuplicates'

const holdsFor = (caseId: SQLWrapper, condition: SQL): SQL =>
  sql`(select ${condition} from ${cases} where ${cases.id} = ${caseId})`

/** The items in an official's list. */
export function isOpenFor(actor: Actor): SQL {
  if (!actor.permissions.includes('review')) return sql`false`
  // Written into the query, so that PostgreSQL knows that it can use the index of open items.
  const breadth = sql.raw(String(breadthOf(actor.role)))
  const inView = facilityInView(actor, items.facilityId)
  // The country has far fewer open items than facilities.
  return sql`(${items.upTo} >= ${breadth}
    and ${actor.role.scope === 'national' ? rowByRow(inView) : inView}
    and case ${items.reason}
      when 'likelyDuplicate' then ${holdsFor(items.caseId, MAY_COUNT)}
        and ${holdsFor(items.otherCaseId, sql`${MAY_COUNT} and ${caseOverseen(actor)}`)}
      when 'stranded' then ${holdsFor(items.caseId, sql`${MAY_COUNT} and not ${ASSIGNEE_IS_REACHABLE}`)}
      else true end)`
}

/** A query with a row for each case in an official's list. */
export const attentionOf = (actor: Actor): SQL => sql`
  select case_id, min(since) as since, max(since) as latest, array_agg(reason) as reasons
  from ${items} where ${isOpenFor(actor)} group by case_id`

/** A condition on `cases`. */
export const needsAttention = (actor: Actor): SQL =>
  sql`${cases.id} in (select case_id from ${items} where ${isOpenFor(actor)})`
