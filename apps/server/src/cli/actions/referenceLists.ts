import { basename } from 'node:path'
import { conditions, facilities } from '../../db/schema'
import { writeCsv } from '../../exports/csv'
import { CONDITION_LAYOUT, planConditions } from '../../imports/conditionRows'
import { FACILITY_LAYOUT, planFacilities } from '../../imports/facilityRows'
import { countsOf, runImport, type ImportOptions } from '../../imports/report'
import { readTable } from '../../imports/table'
import { applyPlan } from '../../imports/upsert'
import { auditedChange, type Admin } from '../../admin/session'

export async function importFacilities(
  { db, stdout }: Admin,
  file: string,
  options: ImportOptions,
): Promise<void> {
  const table = await readTable(file, FACILITY_LAYOUT, options.sheet)
  const plan = planFacilities(table, await db.select().from(facilities))
  const detail = { file: basename(file), ...countsOf(plan) }
  await runImport(stdout, plan, options, () =>
    auditedChange(db, 'facilities.imported', detail, tx => applyPlan(tx, facilities, plan)),
  )
}

export async function importConditions(
  { db, stdout }: Admin,
  file: string,
  options: ImportOptions & { replace?: boolean },
): Promise<void> {
  const table = await readTable(file, CONDITION_LAYOUT, options.sheet)
  const held = await db.select().from(conditions).orderBy(conditions.name)
  const plan = planConditions(table, held)
  // With a row refused, a condition might only seem to be missing.
  if (options.replace && !plan.refused.length) {
    const listed = new Set([...plan.changed, ...plan.unchanged].map(({ code }) => code))
    for (const condition of held.filter(({ code, active }) => active && !listed.has(code))) {
      plan.changed.push({ ...condition, active: false })
      plan.notes.push(`Not in the file, so retired: ${condition.name}`)
    }
  }
  const detail = { file: basename(file), ...countsOf(plan) }
  await runImport(stdout, plan, { ...options, strict: options.strict || options.replace }, () =>
    auditedChange(db, 'conditions.imported', detail, tx => applyPlan(tx, conditions, plan)),
  )
}

export async function listFacilities({ db, stdout }: Admin): Promise<void> {
  const { province, district, name, code } = facilities
  const rows = await db.select().from(facilities).orderBy(province, district, name, code)
  await writeCsv(
    stdout,
    {
      code: row => row.code,
      name: row => row.name,
      district: row => row.district,
      province: row => row.province,
      type: row => row.type,
      notifyPhone: row => row.notifyPhone,
      subDistrict: row => row.subDistrict,
      registrationNumber: row => row.registrationNumber,
      phone: row => row.phone,
      active: row => row.active,
    },
    [rows],
  )
}

export async function listConditions({ db, stdout }: Admin): Promise<void> {
  const rows = await db.select().from(conditions).orderBy(conditions.category, conditions.name)
  await writeCsv(
    stdout,
    {
      code: row => row.code,
      name: row => row.name,
      category: row => row.category.slice(-1),
      requiresSpecimen: row => row.requiresSpecimen,
      active: row => row.active,
      icd10: row => row.icd10,
      synonyms: row => row.synonyms.join('|'),
      symptoms: row => row.symptoms.join('|'),
    },
    [rows],
  )
}
