import { countOf } from '@mcr/domain'
import { and, eq, gt, gte, inArray, lte, type SQL } from 'drizzle-orm'
import { findDistrict, finderOf } from '../admin/lookups'
import { auditCommand, type Admin } from '../admin/session'
import { print } from '../cli/terminal'
import type { Db } from '../db/connection'
import { cases, caseVersions, conditions, facilities, users } from '../db/schema'
import { writeCsv } from './csv'
import { IDENTIFYING_COLUMNS, PLAIN_COLUMNS, type ListedCase } from './lineListColumns'
import { pagesOf } from './pages'
import { readPeriod, type Period } from './period'

/** Few enough that a page's case ids fit in one cell of a spreadsheet, in the audit export. */
const PAGE_ROWS = 800

interface LineListOptions extends Period {
  district?: string
  condition?: string
  identifiers?: boolean
}

async function filterOf(db: Db, options: LineListOptions): Promise<SQL | undefined> {
  const { district, condition } = options
  const { from, to } = readPeriod(options)
  const facilitiesIn = (name: string) =>
    db.select({ id: facilities.id }).from(facilities).where(eq(facilities.district, name))
  return and(
    district === undefined
      ? undefined
      : inArray(cases.facilityId, facilitiesIn(findDistrict(district).name)),
    condition === undefined
      ? undefined
      : eq(cases.conditionId, (await finderOf(db, 'condition'))(condition).id),
    from ? gte(cases.diagnosisDate, from) : undefined,
    to ? lte(cases.diagnosisDate, to) : undefined,
  )
}

function readPage(
  db: Db,
  where: SQL | undefined,
  limit: number,
): Promise<(ListedCase & { key: number })[]> {
  const { id, reference, status, version, submittedAt } = cases
  return db
    .select({
      ...{ key: cases.serial, id, reference, status, version, submittedAt },
      content: caseVersions.content,
      condition: { name: conditions.name, code: conditions.code, category: conditions.category },
      facility: {
        name: facilities.name,
        code: facilities.code,
        district: facilities.district,
        province: facilities.province,
      },
      notifier: { fullName: users.fullName, phone: users.phone },
    })
    .from(cases)
    .innerJoin(
      caseVersions,
      and(eq(caseVersions.caseId, cases.id), eq(caseVersions.version, cases.contentVersion)),
    )
    .innerJoin(conditions, eq(conditions.id, cases.conditionId))
    .innerJoin(facilities, eq(facilities.id, cases.facilityId))
    .innerJoin(users, eq(users.id, cases.createdBy))
    .where(where)
    .orderBy(cases.serial)
    .limit(limit)
}

export async function exportCases(
  { db, stdout, stderr }: Admin,
  options: LineListOptions,
): Promise<void> {
  const filter = await filterOf(db, options)
  const pages = pagesOf(PAGE_ROWS, (after, limit) =>
    readPage(db, and(filter, gt(cases.serial, after)), limit),
  )
  /** Page by page, so that the trail names each case that left, even if the export is cut short. */
  async function* auditedPages(): AsyncGenerator<ListedCase[]> {
    for await (const page of pages) {
      await auditCommand(
        db,
        'cases.exported',
        { ...options },
        page.map(row => row.id),
      )
      yield page
    }
  }
  const columns = { ...PLAIN_COLUMNS, ...(options.identifiers && IDENTIFYING_COLUMNS) }
  print(stderr, `Exported ${countOf(await writeCsv(stdout, columns, auditedPages()), 'case')}.`)
}
