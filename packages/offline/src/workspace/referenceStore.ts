import type { Facility, Reference, User } from '@mcr/domain'
import { CACHES, RECORDS } from '../store/layout'
import { readLongList, writeLongList } from '../store/longList'
import type { Vault } from '../store/vault'

/** How the user and the reference data are stored. Either may list every facility in the country. */

/** A download, with the server's tag for it. A null tag has it fetched at the next refresh. */
export interface Tagged<Value> {
  value: Value
  tag: string | null
}

type WithoutFacilities<Value> = Tagged<Omit<Value, 'facilities'>>

export async function readUser(vault: Vault): Promise<Tagged<User> | undefined> {
  const list = await readLongList<WithoutFacilities<User>, Facility>(vault, RECORDS.user)
  return list && { tag: list.head.tag, value: { ...list.head.value, facilities: list.items } }
}

export function writeUser(vault: Vault, { tag, value }: Tagged<User>): Promise<void> {
  const { facilities, ...rest } = value
  return writeLongList(vault, RECORDS.user, { head: { tag, value: rest }, items: facilities })
}

/** The national list of facilities may have been evicted. Capture needs only the user's own. */
export async function readReference(
  vault: Vault,
  user: User,
): Promise<Tagged<Reference> | undefined> {
  const [essentials, list] = await Promise.all([
    vault.read<WithoutFacilities<Reference>>(RECORDS.conditions),
    readLongList<string | null, Facility>(vault, CACHES.facilities),
  ])
  if (!essentials) return undefined
  return {
    tag: list?.head === essentials.tag ? essentials.tag : null,
    value: { ...essentials.value, facilities: list?.items ?? user.facilities },
  }
}

export async function writeReference(
  vault: Vault,
  { tag, value }: Tagged<Reference>,
): Promise<void> {
  const { facilities, ...rest } = value
  await vault.write(RECORDS.conditions, { tag, value: rest })
  await writeLongList(vault, CACHES.facilities, { head: tag, items: facilities })
}

const accessOf = ({ role, activeFacilityId, facilities }: User): string =>
  [role.scope, activeFacilityId, ...facilities.map(({ id }) => id).sort()].join()

/** True when both may see the same cases and patients. */
export const sameAccess = (first: User, second: User): boolean =>
  accessOf(first) === accessOf(second)
