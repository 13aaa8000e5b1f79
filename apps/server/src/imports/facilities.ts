import { basename } from 'node:path'
import { followDistrictLinks } from '../accounts/links'
import { auditedChange } from '../audit/auditedChange'
import type { Stamp } from '../audit/trail'
import type { Db } from '../db/connection'
import { facilities } from '../db/schema'
import { FACILITY_LAYOUT, planFacilities } from './facilityRows'
import { carryOut, countsOf, type ImportOptions, type ImportResult } from './plan'
import { readTable } from './table'
import { applyPlan } from './upsert'

export async function importFacilities(
  db: Db,
  { file, ...options }: ImportOptions & { file: string },
  stamp: Stamp,
): Promise<ImportResult> {
  const table = await readTable(file, FACILITY_LAYOUT, options)
  const stored = await db.select().from(facilities)
  const plan = planFacilities(table, stored)
  const wereOpen = new Set<string | undefined>(stored.filter(row => row.active).map(row => row.id))
  for (const { id, name, active } of plan.changed)
    if (active !== wereOpen.has(id)) plan.notes.push(`${active ? 'Reopens' : 'Closes'}: ${name}`)
  const detail = { file: basename(file), ...countsOf(plan) }
  return carryOut(plan, options, () =>
    auditedChange(db, { ...stamp, action: 'facilities.imported', detail }, async tx => {
      await applyPlan(tx, facilities, plan)
      await followDistrictLinks(tx)
    }),
  )
}
