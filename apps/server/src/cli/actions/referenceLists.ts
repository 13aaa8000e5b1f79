import { conditions, facilities } from '../../db/schema'
import { writeCsv } from '../../exports/csv'
import { importConditions } from '../../imports/conditions'
import { importFacilities } from '../../imports/facilities'
import type { ImportOptions } from '../../imports/plan'
import type { Admin } from '../session'
import { printImport } from './printImport'

export async function importFacilityList(
  { db, stamp, stdout }: Admin,
  file: string,
  options: ImportOptions,
): Promise<void> {
  printImport(stdout, await importFacilities(db, { ...options, file }, stamp))
}

export async function importConditionList(
  { db, stamp, stdout }: Admin,
  file: string,
  options: ImportOptions & { replace?: boolean },
): Promise<void> {
  printImport(stdout, await importConditions(db, { ...options, file }, stamp))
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
