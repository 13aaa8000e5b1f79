import { basename, join } from 'node:path'
import { DATA_FILES_DIR } from '../assets'
import { auditedChange } from '../audit/auditedChange'
import type { Stamp } from '../audit/trail'
import type { Db } from '../db/connection'
import { conditions } from '../db/schema'
import { CONDITION_LAYOUT, planConditions } from './conditionRows'
import { carryOut, countsOf, type ImportOptions, type ImportResult } from './plan'
import { readTable } from './table'
import { applyPlan } from './upsert'

/** Gives a new database the shipped list. It leaves alone a database that has any condition. */
export async function seedConditions(db: Db): Promise<void> {
  if (await db.$count(conditions)) return
  const table = await readTable(join(DATA_FILES_DIR, 'conditions.csv'), CONDITION_LAYOUT)
  await db.insert(conditions).values(planConditions(table, []).added).onConflictDoNothing()
}

/** With `replace`, every condition that the file lacks is retired. */
export async function importConditions(
  db: Db,
  { file, replace, ...options }: ImportOptions & { file: string; replace?: boolean },
  stamp: Stamp,
): Promise<ImportResult> {
  const table = await readTable(file, CONDITION_LAYOUT, options)
  const stored = await db.select().from(conditions).orderBy(conditions.name)
  const plan = planConditions(table, stored)
  // With a row refused, a condition might only seem to be missing.
  if (replace && !plan.refused.length) {
    const listed = new Set([...plan.changed, ...plan.unchanged].map(({ code }) => code))
    for (const condition of stored.filter(({ code, active }) => active && !listed.has(code))) {
      plan.changed.push({ ...condition, active: false })
      plan.notes.push(`Not in the file, so retired: ${condition.name}`)
    }
  }
  const detail = { file: basename(file), ...countsOf(plan) }
  return carryOut(plan, { ...options, strict: options.strict || replace }, () =>
    auditedChange(db, { ...stamp, action: 'conditions.imported', detail }, tx =>
      applyPlan(tx, conditions, plan),
    ),
  )
}
