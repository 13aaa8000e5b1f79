import { countOf, dayField, type Day } from '@mcr/domain'
import type { FileType } from '@mcr/domain/summary'
import { casesMatching } from '../../cases/filter'
import { checked } from '../../checked'
import { writeAuditTrail, type AuditOptions } from '../../exports/auditTrail'
import { prepareLineList } from '../../exports/lineList'
import { OperatorError } from '../../OperatorError'
import { findDistrict, finderOf } from '../../reference/lookups'
import type { Admin } from '../session'
import { print } from '../terminal'

interface Period {
  from?: Day
  to?: Day
}

interface LineListOptions extends Period {
  district?: string
  condition?: string
  identifiers?: boolean
  all?: boolean
  type: FileType
}

/** Beneath its headings. */
const ROWS_IN_A_SHEET = 1_048_575

function readPeriod(typed: Period): Period {
  const from = checked('--from', dayField().optional(), typed.from)
  const to = checked('--to', dayField().optional(), typed.to)
  if (from && to && from > to) throw new OperatorError(`--from ${from} is after --to ${to}`)
  return { from, to }
}

export async function exportCases(
  { db, stamp, stdout, stderr }: Admin,
  options: LineListOptions,
): Promise<void> {
  const { district, condition, identifiers = false, all, type } = options
  if (type === 'xlsx' && stdout.isTTY)
    throw new OperatorError('A terminal cannot show a workbook. Add > cases.xlsx to the command')
  const where = casesMatching({
    ...readPeriod(options),
    ...(district !== undefined && { district: findDistrict(district).name }),
    ...(condition !== undefined && {
      conditionId: (await finderOf(db, 'condition'))(condition).id,
    }),
    ...(!all && { counted: true }),
  })
  const limit = type === 'xlsx' ? ROWS_IN_A_SHEET : undefined
  const order = { where, type, identifiers, limit, detail: { ...options } }
  const write = await prepareLineList(db, order, stamp)
  print(stderr, `Exported ${countOf(await write(stdout), 'case')}.`)
}

export async function exportAudit(
  { db, stamp, stdout, stderr }: Admin,
  options: AuditOptions,
): Promise<void> {
  const count = await writeAuditTrail(db, { ...options, ...readPeriod(options) }, stamp, stdout)
  print(stderr, `Exported ${countOf(count, 'row')} of the audit trail.`)
}
