import { FROM_THE_START, wholePatient, type KnownPatient, type User } from '@mcr/domain'
import { upgradeCase } from '../cases/upgradeCase'
import { CACHES, RECORDS } from './layout'

/** Takes one record from a format to the next. */
type Migration = (name: string, value: unknown) => unknown

/** In format 1, whoever could review cases could also read them. */
function upgradeUser(record: { head: { value: User } }): unknown {
  const { role, permissions } = record.head.value
  role.canOversee = permissions.includes('review')
  if (role.canOversee) permissions.push('oversee')
  return record
}

const toFormat2: Migration = (name, value) => {
  if (name === RECORDS.user) return upgradeUser(value as Parameters<typeof upgradeUser>[0])
  // Each case is fetched again, since format 1 has neither receipts nor the newer fields.
  if (name === RECORDS.casesSyncPoint) return FROM_THE_START
  if (name.startsWith(RECORDS.openCase)) return upgradeCase(value)
  if (name.startsWith(`${CACHES.history}.`)) return (value as unknown[]).map(upgradeCase)
  if (name.startsWith(`${CACHES.patients}.`))
    return (value as { patient: KnownPatient }[]).map(met => ({
      ...met,
      patient: wholePatient(met.patient),
    }))
  return value
}

/** Add steps at the end, and never change a released one. */
export const MIGRATIONS: readonly Migration[] = [toFormat2]
