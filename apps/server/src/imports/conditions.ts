import { join } from 'node:path'
import { DATA_FILES_DIR } from '../assets'
import type { Db } from '../db/connection'
import { conditions } from '../db/schema'
import { CONDITION_LAYOUT, planConditions } from './conditionRows'
import { readTable } from './table'

/** Gives a new database the shipped list. It leaves alone a database that has any condition. */
export async function seedConditions(db: Db): Promise<void> {
  if (await db.$count(conditions)) return
  const table = await readTable(join(DATA_FILES_DIR, 'conditions.csv'), CONDITION_LAYOUT)
  await db.insert(conditions).values(planConditions(table, []).added).onConflictDoNothing()
}
