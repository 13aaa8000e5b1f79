import { foldCompact, listSearcher, PROVINCES, type District } from '@mcr/domain'
import { not } from 'drizzle-orm'
import { groupBy } from '../collections'
import type { Db } from '../db/connection'
import { conditions, facilities, roles } from '../db/schema'
import { matchDistrict, matchProvince } from '../imports/places'
import { OperatorError } from '../OperatorError'

export interface Named {
  id: string
  code: string
  name: string
}

/** Finds by code, or by a name that only one has. It throws an OperatorError otherwise. */
export type Finder = (typed: string) => Named

const LISTS = {
  facility: { table: facilities, command: 'facilities' },
  role: { table: roles, command: 'roles' },
  condition: { table: conditions, command: 'conditions' },
}

const MOST_SUGGESTIONS = 3
/** Each takes a search of the whole list, and an import may miss on every row. */
const MOST_MISSES_HELPED = 20

export async function finderOf(db: Db, kind: keyof typeof LISTS): Promise<Finder> {
  const { table, command } = LISTS[kind]
  const rows = await db.select({ id: table.id, code: table.code, name: table.name }).from(table)
  const byCode = groupBy(rows, row => row.code.toLowerCase())
  const byName = groupBy(rows, row => foldCompact(row.name))
  let search: ((typed: string) => Named[]) | undefined
  let misses = 0

  function adviceOn(typed: string): string {
    search ??= listSearcher(rows, ({ name, code }) => [name, code])
    const near = typed.trim() && ++misses <= MOST_MISSES_HELPED ? search(typed) : []
    const named = near.slice(0, MOST_SUGGESTIONS).map(({ name, code }) => `${name} (${code})`)
    return named.length ? `Did you mean ${named.join(' or ')}?` : `See \`mcr ${command} list\``
  }

  return typed => {
    const matches = byCode.get(typed.trim().toLowerCase()) ?? byName.get(foldCompact(typed)) ?? []
    const [match, another] = matches
    if (!match)
      throw new OperatorError(`No ${kind} has the code or name "${typed}". ${adviceOn(typed)}`)
    if (another)
      throw new OperatorError(
        `"${typed}" could be ${matches.map(row => row.code).join(' or ')}. Give the code`,
      )
    return match
  }
}

/** Finds a facility for a new link, which a closed one does not take. */
export async function openFacilityFinder(db: Db): Promise<Finder> {
  const find = await finderOf(db, 'facility')
  const closed = await db
    .select({ id: facilities.id })
    .from(facilities)
    .where(not(facilities.active))
  const closedIds = new Set(closed.map(({ id }) => id))
  return typed => {
    const facility = find(typed)
    if (closedIds.has(facility.id)) throw new OperatorError(`${facility.name} is closed`)
    return facility
  }
}

export function findDistrict(typed: string): District {
  const district = matchDistrict(typed)
  if (!district) throw new OperatorError(`"${typed}" is not one of the 52 districts`)
  return district
}

export function findProvince(typed: string): string {
  const province = matchProvince(typed)
  if (!province) throw new OperatorError(`"${typed}" is not one of ${PROVINCES.join(', ')}`)
  return province
}
