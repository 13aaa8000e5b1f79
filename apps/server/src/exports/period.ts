import { dayField, type Day } from '@mcr/domain'
import { checked } from '../admin/checked'
import { OperatorError } from '../OperatorError'

/** Both days are included, and either may be open. */
export interface Period {
  from?: Day
  to?: Day
}

export function readPeriod(typed: Period): Period {
  const from = checked('--from', dayField().optional(), typed.from)
  const to = checked('--to', dayField().optional(), typed.to)
  if (from && to && from > to) throw new OperatorError(`--from ${from} is after --to ${to}`)
  return { from, to }
}
