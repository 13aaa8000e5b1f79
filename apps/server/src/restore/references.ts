import { sql, type SQL } from 'drizzle-orm'
import { installation } from '../db/schema'

export const isReference = (text: string | null): boolean => /^\d{6}-\d{6,}$/.test(text ?? '')

/**
 * A reference is the day and a serial number, such as 270106-000347. A restored database counts on
 * from its backup, so on the day of the restore it would repeat references that it has forgotten.
 * For the rest of that day, six digits for the restore's time of day go before the serial number.
 */
export const referenceOf = (day: SQL, serial: SQL): SQL => sql`concat(
  to_char(${day}, 'YYMMDD-'),
  (select to_char(era % 86400000 / 100, 'FM000000') from ${installation}
    where (to_timestamp(era / 1000) at time zone interval '+02:00')::date >= ${day}),
  to_char(${serial}, 'FM999999000000'))`
