import { desc, isNotNull, lt, sql } from 'drizzle-orm'
import type { FastifyBaseLogger } from 'fastify'
import { recordAudit } from '../audit/trail'
import type { Context } from '../context'
import type { Db } from '../db/connection'
import { auditEntries, installation } from '../db/schema'
import { problems } from '../http/problems'

/**
 * What a backup cannot carry with it: the cluster's identity, its timeline, which point-in-time
 * recovery and the promotion of a standby both end, the database's id, which a copy from a template
 * renews, and the table's own id, which pg_restore renews.
 */
const FINGERPRINT = sql<string>`concat_ws('/', (pg_control_system()).system_identifier,
  left(pg_walfile_name(pg_current_wal_lsn()), 8),
  (select oid from pg_database where datname = current_database()), installation.tableoid)`

/** A condition on `installation`. While it holds, `currentEra` has work to do. */
export const HAS_MOVED = sql<boolean>`${installation.fingerprint} is distinct from ${FINGERPRINT}`

// pg_restore makes triggers after the rows, sequences and keys. Writing before that could break it.
const IS_WHOLE = sql<boolean>`exists (
  select from pg_trigger where tgrelid = 'audit_entries'::regclass and tgname = 'append_only')`

/** An administrator's commands are passed over, since they may have come after the restore. */
async function lastActivity(db: Db): Promise<string> {
  const [last] = await db
    .select({ at: auditEntries.at })
    .from(auditEntries)
    .where(isNotNull(auditEntries.userId))
    .orderBy(desc(auditEntries.id))
    .limit(1)
  return last?.at.toISOString() ?? 'before the first sign-in'
}

async function noticeMove({ db, now }: Context, log: FastifyBaseLogger): Promise<number> {
  const [found] = await db
    .select({
      era: installation.era,
      known: installation.fingerprint,
      moved: HAS_MOVED,
      whole: IS_WHOLE,
    })
    .from(installation)
    .for('update')
  if (!found?.whole) throw problems.unavailable()
  if (!found.moved) return found.era

  const at = now()
  const era = found.known === null ? found.era : Math.max(at.getTime(), found.era + 100)
  await db.update(installation).set({ fingerprint: FINGERPRINT, era })
  if (era === found.era) return era

  const backupAt = await lastActivity(db)
  await recordAudit(db, { at, action: 'database.restored', detail: { backupAt } })
  log.error(
    { backupAt },
    `The database was restored from a backup. Its last activity was ${backupAt}. ` +
      'Repeat every suspension, password reset and change of links or roles made after that. ' +
      'Everyone must sign in again, and their phones then send back the cases that were lost.',
  )
  return era
}

/** The database's era, which begins afresh here if it has been restored. */
export async function currentEra(context: Context, log: FastifyBaseLogger): Promise<number> {
  const [found] = await context.db
    .select({ era: installation.era, moved: HAS_MOVED })
    .from(installation)
  if (found && !found.moved) return found.era
  return context.db.transaction(db => noticeMove({ ...context, db }, log))
}

/**
 * Call it when a receipt shows that what was accepted at this time has been lost. If no restore was
 * noticed since then, there was one that keeps the fingerprint, such as from a disk's snapshot.
 */
export async function reportLoss(db: Db, acceptedAt: number): Promise<void> {
  await db
    .update(installation)
    .set({ fingerprint: 'restored' })
    .where(lt(installation.era, acceptedAt))
}
