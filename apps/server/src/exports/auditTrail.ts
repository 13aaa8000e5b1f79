import { addToDay, type Day } from '@mcr/domain'
import { and, arrayOverlaps, eq, gt, gte, lt, or, type SQL } from 'drizzle-orm'
import type { Writable } from 'node:stream'
import { findAccount } from '../accounts/findAccount'
import { recordAudit, type Stamp } from '../audit/trail'
import type { Db } from '../db/connection'
import { auditEntries, cases, users } from '../db/schema'
import { OperatorError } from '../OperatorError'
import { SOUTH_AFRICAN_OFFSET, writeCsv } from './csv'
import { pagesOf } from './pages'
import type { Columns } from './table'

export interface AuditOptions {
  from?: Day
  to?: Day
  case?: string
  user?: string
}

interface Subject {
  id: string
  patientId: string
}

type ListedEntry = { key: number; entry: typeof auditEntries.$inferSelect; username: string | null }

/** Few, since one entry can name a thousand records. */
const PAGE_ROWS = 100
const startOf = (day: Day): Date => new Date(`${day}T00:00${SOUTH_AFRICAN_OFFSET}`)

/** An answer to one patient must not list the others who were in the same search or export. */
function columnsAbout(subject: Subject | undefined): Columns<ListedEntry> {
  const shown = (ids: string[], only?: string): string =>
    ids.filter(id => !only || id === only).join(' ')
  return {
    at: ({ entry }) => entry.at,
    action: ({ entry }) => entry.action,
    username: ({ username }) => username,
    address: ({ entry }) => entry.address,
    case_ids: ({ entry }) => shown(entry.caseIds, subject?.id),
    patient_ids: ({ entry }) => shown(entry.patientIds, subject?.patientId),
    detail: ({ entry }) => (Object.keys(entry.detail).length ? JSON.stringify(entry.detail) : ''),
  }
}

async function findSubject(db: Db, reference: string): Promise<Subject> {
  const [found] = await db
    .select({ id: cases.id, patientId: cases.patientId })
    .from(cases)
    .where(eq(cases.reference, reference.trim()))
  if (!found) throw new OperatorError(`No case has the reference "${reference}"`)
  return found
}

async function filterOf(
  db: Db,
  options: AuditOptions,
  subject?: Subject,
): Promise<SQL | undefined> {
  const { from, to } = options
  return and(
    subject &&
      or(
        arrayOverlaps(auditEntries.caseIds, [subject.id]),
        arrayOverlaps(auditEntries.patientIds, [subject.patientId]),
      ),
    options.user === undefined
      ? undefined
      : eq(auditEntries.userId, (await findAccount(db, options.user)).id),
    from ? gte(auditEntries.at, startOf(from)) : undefined,
    to ? lt(auditEntries.at, startOf(addToDay(to, 1))) : undefined,
  )
}

/** Oldest first, as CSV. Gives the number of entries. */
export async function writeAuditTrail(
  db: Db,
  options: AuditOptions,
  stamp: Stamp,
  output: Writable,
): Promise<number> {
  const subject = options.case === undefined ? undefined : await findSubject(db, options.case)
  const filter = await filterOf(db, options, subject)
  await recordAudit(db, { ...stamp, action: 'audit.exported', detail: { ...options } })
  const pages = pagesOf(PAGE_ROWS, (after, limit) =>
    db
      .select({ key: auditEntries.id, entry: auditEntries, username: users.username })
      .from(auditEntries)
      .leftJoin(users, eq(users.id, auditEntries.userId))
      .where(and(filter, gt(auditEntries.id, after)))
      .orderBy(auditEntries.id)
      .limit(limit),
  )
  return writeCsv(output, columnsAbout(subject), pages)
}
