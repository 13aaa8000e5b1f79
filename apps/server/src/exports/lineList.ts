import type { FileType } from '@mcr/domain/summary'
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm'
import type { Writable } from 'node:stream'
import { recordAudit, type AuditEntry, type Stamp } from '../audit/trail'
import type { Db } from '../db/connection'
import { readInstallation } from '../db/installation'
import { cases, caseVersions, users } from '../db/schema'
import { OperatorError } from '../OperatorError'
import { entryOf, referenceDataCache } from '../reference/referenceData'
import { writeCsv } from './csv'
import { lineListColumns, type ListedCase } from './lineListColumns'
import { pagesOf } from './pages'

/** Few enough that a page's case ids fit in one cell of a spreadsheet, in the audit export. */
const PAGE_ROWS = 800

export interface LineListOrder {
  where: SQL | undefined
  type: FileType
  identifiers: boolean
  /** More cases than this are refused before any is read. */
  limit?: number
  /** What was asked for, as the audit trail should give it. */
  detail: AuditEntry['detail']
}

/** Conditions and facilities come from the reference data, so that each is read only once. */
function pageReader(
  db: Db,
  where: SQL | undefined,
): (after: number, limit: number) => Promise<(ListedCase & { key: number })[]> {
  const referenceDataAt = referenceDataCache(db)
  const { id, reference, status, version, submittedAt, classification } = cases
  const { onTime, withdrawn, countedDeath, duplicateOf } = cases
  const { fullName, phone, practiceNumber } = users
  return async (after, limit) => {
    const rows = await db
      .select({
        ...{ key: cases.serial, id, reference, status, version, submittedAt, classification },
        ...{ onTime, withdrawn, countedDeath, duplicateOf, content: caseVersions.content },
        notifier: { fullName, phone, practiceNumber },
      })
      .from(cases)
      .innerJoin(
        caseVersions,
        and(eq(caseVersions.caseId, cases.id), eq(caseVersions.version, cases.contentVersion)),
      )
      .innerJoin(users, eq(users.id, cases.createdBy))
      .where(and(where, gt(cases.serial, after)))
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

/**
 * Settles which cases a line list has: those that arrive later are not in it. Gives the function
 * that writes it, in the order received, and that resolves with the number of cases.
 */
export async function prepareLineList(
  db: Db,
  { where, type, identifiers, limit, detail }: LineListOrder,
  stamp: Stamp,
): Promise<(output: Writable) => Promise<number>> {
  const { rows } = await db.execute<{ count: number; last: number }>(sql`
    select count(*)::int, coalesce(max(serial), 0)::float8 as last from (
      select serial from ${cases} where ${where ?? sql`true`} limit ${limit ? limit + 1 : null}
    ) as chosen`)
  const [{ count, last } = { count: 0, last: 0 }] = rows
  if (limit && count > limit)
    throw new OperatorError(
      `One file can hold at most ${limit.toLocaleString('en')} cases. Choose a shorter period`,
    )
  // ExcelJS is large, and most servers seldom need it.
  const writeTable = type === 'xlsx' ? (await import('./xlsx')).writeXlsx : writeCsv

  /** Page by page, so that the trail names each case that left, even if the export is cut short. */
  async function* auditedPages(): AsyncGenerator<ListedCase[]> {
    const readPage = pageReader(db, and(where, lte(cases.serial, last)))
    for await (const page of pagesOf(PAGE_ROWS, readPage)) {
      const caseIds = page.map(row => row.id)
      await recordAudit(db, { ...stamp, action: 'cases.exported', detail, caseIds })
      yield page
    }
  }
  return output => writeTable(output, lineListColumns(identifiers), auditedPages())
}
