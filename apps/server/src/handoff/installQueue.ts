import { sql, type SQL } from 'drizzle-orm'
import type PgBoss from 'pg-boss'
import type { Db } from '../db/connection'
import { installation } from '../db/schema'
import { HANDOFF_QUEUE } from './queue'

/** This lock blocks no read or write. Unlike an advisory one, it refreshes cached catalogues. */
const inTurn = (db: Db, statement: SQL): Promise<void> =>
  db.transaction(async tx => {
    await tx.execute(sql`lock table ${installation} in share update exclusive mode`)
    await tx.execute(statement)
  })

/** Starts pg-boss. Left to itself, it fails at two of these steps when servers start at once. */
export async function installQueue(db: Db, boss: PgBoss): Promise<void> {
  await inTurn(db, sql`create schema if not exists pgboss`)
  await boss.start()
  await inTurn(db, sql`select pgboss.create_queue(${HANDOFF_QUEUE}, '{"policy": "standard"}')`)
}
