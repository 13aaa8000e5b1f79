import type { Condition, Facility, Role } from '@mcr/domain'
import type { Db } from '../db/connection'
import { conditions, facilities, roles } from '../db/schema'

/** The reference data by id, each in order of name. */
export interface ReferenceData {
  tag: string
  conditions: Map<string, Condition>
  facilities: Map<string, Facility>
  roles: Map<string, Role>
}

const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map(row => [row.id, row]))

const loadReferenceData = async (db: Db, tag: string): Promise<ReferenceData> => ({
  tag,
  conditions: byId(await db.select().from(conditions).orderBy(conditions.name)),
  facilities: byId(await db.select().from(facilities).orderBy(facilities.name, facilities.code)),
  roles: byId(await db.select().from(roles).orderBy(roles.name)),
})

/** Every request reads the database's current tag with its user, so the copy is never stale. */
export function referenceDataCache(db: Db): (tag: string) => Promise<ReferenceData> {
  let cached: { tag: string; loading: Promise<ReferenceData> } | undefined
  return tag => {
    if (cached?.tag !== tag) {
      cached = { tag, loading: loadReferenceData(db, tag) }
      cached.loading.catch(() => (cached = undefined))
    }
    return cached.loading
  }
}

/** For an id that a foreign key vouches for. */
export function entryOf<Entry>(entries: Map<string, Entry>, id: string): Entry {
  const entry = entries.get(id)
  if (!entry) throw new Error('The reference data lacks an entry that the database refers to')
  return entry
}
