import { inArray } from 'drizzle-orm'
import type { Account } from '../access/actor'
import { auditedChange } from '../audit/auditedChange'
import type { Stamp } from '../audit/trail'
import type { Db } from '../db/connection'
import { facilities } from '../db/schema'
import { OperatorError } from '../OperatorError'
import {
  findDistrict,
  finderOf,
  findProvince,
  openFacilityFinder,
  type Finder,
} from '../reference/lookups'
import { districtsIn, WHOLE_COUNTRY } from './areas'
import { addLinks, removeLinks, type Places } from './links'

export interface TypedPlaces {
  /** Facilities, by code or name. */
  named: string[]
  district?: string
  province?: string
  all?: boolean
}

type Person = Pick<Account, 'id' | 'username'>

function readPlaces(typed: TypedPlaces, findFacility: Finder): Required<Places> {
  const areas = [
    typed.district && findDistrict(typed.district).name,
    typed.province && findProvince(typed.province),
    typed.all && WHOLE_COUNTRY,
  ]
  const districts = areas.flatMap(area => (area ? districtsIn(area) : []))
  if (!typed.named.length && !districts.length)
    throw new OperatorError('Name a facility, or give --district, --province or --all')
  return { facilityIds: typed.named.map(key => findFacility(key).id), districts }
}

/** Gives the number of facilities newly linked. */
export async function linkAccount(
  db: Db,
  { id, username }: Person,
  typed: TypedPlaces,
  stamp: Stamp,
): Promise<number> {
  const places = readPlaces(typed, await openFacilityFinder(db))
  const inArea = await db.$count(facilities, inArray(facilities.district, places.districts))
  if (!inArea && !places.facilityIds.length)
    throw new OperatorError('There is no facility in that area. See `mcr facilities import --help`')
  const detail = { username, ...typed }
  return auditedChange(db, { ...stamp, action: 'user.linked', detail }, tx =>
    addLinks(tx, id, places),
  )
}

/** Gives the ids of the facilities that were linked. */
export async function unlinkAccount(
  db: Db,
  { id, username }: Person,
  typed: TypedPlaces,
  stamp: Stamp,
): Promise<string[]> {
  const places = readPlaces(typed, await finderOf(db, 'facility'))
  const detail = { username, ...typed }
  return auditedChange(db, { ...stamp, action: 'user.unlinked', detail }, tx =>
    removeLinks(tx, id, places),
  )
}
