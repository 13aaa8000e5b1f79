import { countOf } from '@mcr/domain'
import { and, eq, gt, gte, inArray, lte, type SQL } from 'drizzle-orm'
import { findDistrict, finderOf } from '../admin/lookups'
import { auditCommand, type Admin } from '../admin/session'
import { print } from '../cli/terminal'
import type { Db } from '../db/connection'
import { readInstallation } from '../db/installation'
import { cases, caseVersions, facilities, users } from '../db/schema'
import { referenceDataCache, entryOf } from '../reference/referenceData'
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

/** Conditions and facilities come from the reference data, so that each is read once, not for each case. */
function pageReader(
  db: Db,
  filter: SQL | undefined,
): (after: number, limit: number) => Promise<(ListedCase & { key: number })[]> {
  const referenceDataAt = referenceDataCache(db)
  const { id, reference, status, version, submittedAt } = cases
  return async (after, limit) => {
    const rows = await db
      .select({
        ...{ key: cases.serial, id, reference, status, version, submittedAt },
        content: caseVersions.content,
        notifier: { fullName: users.fullName, phone: users.phone },
      })
      .from(cases)
      .innerJoin(
        caseVersions,
        and(eq(caseVersions.caseId, cases.id), eq(caseVersions.version, cases.contentVersion)),
      )
      .innerJoin(users, eq(users.id, cases.createdBy))
      .where(and(filter, gt(cases.serial, after)))
      .orderBy(cases.serial)
      .limit(limit)
    const referenceData = await referenceDataAt((await readInstallation(db)).referenceTag)
    return rows.map(row =>
      Object.assign(row, {
        condition: entryOf(referenceData.conditions, row.content.conditionId),
        facility: entryOf(referenceData.facilities, row.content.facilityId),
      }),
    )
  }
}

export async function exportCases(
  { db, stdout, stderr }: Admin,
  options: LineListOptions,
): Promise<void> {
  const pages = pagesOf(PAGE_ROWS, pageReader(db, await filterOf(db, options)))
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
