import type { CaseChanges } from '@mcr/domain'
import { and, asc, sql, type SQL } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { caseInView } from '../access/rules'
import type { Context } from '../context'
import { cases } from '../db/schema'
import { pageOf } from '../http/paging'
import { changedBetween, syncPointNow } from '../sync/syncPoint'
import { matching, type CaseQuery } from './query'
import { readCaseRecords } from './records'

/** The cases that were the actor's, and are now someone else's. The first part names the index. */
export const reassignedFrom = ({ id }: Actor): SQL =>
  sql`(${cases.formerAssigneeIds} <> '{}' and ${cases.formerAssigneeIds} @> array[${id}::uuid])`

/** Every page gives the first one's sync point, so what changes meanwhile comes the next time. */
export async function listChanges(
  context: Context,
  actor: Actor,
  query: CaseQuery,
  since: string,
): Promise<CaseChanges> {
  const { cursor, limit } = query
  const until = cursor?.feed?.until ?? (await syncPointNow(context.db, actor))
  const changed = changedBetween(cases.changedIn, since, until)
  const rows = await readCaseRecords(context, actor, {
    where: and(
      caseInView(actor),
      matching(actor, query),
      changed,
      cursor?.feed &&
        sql`(${cases.changedIn}, ${cases.serial}) > (${cursor.feed.changedIn}::xid8, ${cursor.serial})`,
    ),
    orderBy: [asc(cases.changedIn), asc(cases.serial)],
    limit: limit + 1,
  })
  const page = pageOf(rows, limit, ({ serial, changedIn }) => ({
    serial,
    feed: { changedIn, until },
  }))
  const gone = page.nextCursor
    ? []
    : await context.db
        .select({ id: cases.id })
        .from(cases)
        .where(and(reassignedFrom(actor), changed))
  return { ...page, syncPoint: until, whole: !changed, gone: gone.map(({ id }) => id) }
}
