import {
  facilitySchema,
  referenceSchema,
  userSchema,
  type Facility,
  type Reference,
  type User,
} from '@mcr/domain'
import { createMutex, ignore, succeeds } from '../mutex'
import { CACHES, RECORDS } from '../store/layout'
import { ITEMS_PER_PART, readLongList, writeLongList } from '../store/longList'
import type { Vault } from '../store/vault'
import { readAnswer } from '../transport/readAnswer'
import type { WorkspaceParts } from './host'

/**
 * How the user and the reference data are stored. Either may list every facility in the country, and
 * such a list is a cache. Both are read through their schemas, which fill in keys added since.
 */

/** A download, with the server's tag for it. A null tag has it fetched at the next refresh. */
export interface Tagged<Value> {
  value: Value
  tag: string | null
}

export interface LocalReference extends Reference {
  /** Set while `facilities` has only the user's own, because the national list is not in yet. */
  ownFacilitiesOnly?: true
}

interface UserHead extends Tagged<Omit<User, 'facilities'>> {
  /** Set when only her nearest facilities are stored with her. It names the list of them all. */
  linksId?: string
}

/** Changes when a link is added or removed, and is quick to work out for thousands. */
const idOfLinks = (facilities: Facility[]): string =>
  String(facilities.reduce((sum, { id }) => sum + parseInt(id.slice(-8), 16), 0))

function nearestFacilities({ facilities, activeFacilityId }: User): Facility[] {
  const home = facilities.find(({ id }) => id === activeFacilityId)
  const near = facilities.filter(other => other !== home && other.district === home?.district)
  return [...(home ? [home] : []), ...near].slice(0, ITEMS_PER_PART)
}

/** If her long list of links was evicted, she has her own district until the next refresh. */
export async function readUser(vault: Vault): Promise<Tagged<User> | undefined> {
  const stored = await readLongList<UserHead, Facility>(vault, RECORDS.user, facilitySchema)
  if (!stored) return undefined
  const { tag, value, linksId } = stored.head
  const links = linksId ? await readLongList(vault, CACHES.links, facilitySchema) : undefined
  const whole = links?.head === linksId
  const facilities = ((whole && links) || stored).items
  return {
    tag: whole ? tag : null,
    value: { ...readAnswer(userSchema, { ...value, facilities: [] }), facilities },
  }
}

export async function writeUser(vault: Vault, { tag, value: user }: Tagged<User>): Promise<void> {
  const { facilities, ...value } = user
  const linksId = facilities.length > ITEMS_PER_PART ? idOfLinks(facilities) : undefined
  await writeLongList<UserHead, Facility>(vault, RECORDS.user, {
    head: { tag, value, linksId },
    items: linksId ? nearestFacilities(user) : facilities,
  })
  // Sign-in does not wait for it.
  if (linksId)
    void succeeds(writeLongList(vault, CACHES.links, { head: linksId, items: facilities }))
}

const accessOf = ({ role, activeFacilityId, facilities }: User): string =>
  [role.scope, role.canOversee, activeFacilityId, ...facilities.map(({ id }) => id).sort()].join()

/** True when both may see the same cases and patients. */
export const sameAccess = (first: User, second: User): boolean =>
  accessOf(first) === accessOf(second)

/** Capture needs only the conditions and her own facilities, so the national list follows them. */
export interface ReferenceStore {
  /** Resolves once the stored conditions are in the state. */
  load(): Promise<void>
  isStale(tag: string): boolean
  pull(tag: string): Promise<void>
}

export function openReferenceStore({ vault, state, server }: WorkspaceParts): ReferenceStore {
  const mutex = createMutex()
  let currentTag: string | null = null

  function showWithOwnFacilities(value: Reference): LocalReference {
    const { facilities } = state.getState().user
    const reference: LocalReference = { ...value, facilities, ownFacilitiesOnly: true }
    state.setState({ reference })
    return reference
  }

  const writeConditions = (tag: string | null, { facilities, ...value }: Reference) =>
    succeeds(vault.write(RECORDS.conditions, { tag, value }))

  async function load(): Promise<void> {
    if (state.getState().reference) return
    const stored = await vault.read<Tagged<object>>(RECORDS.conditions)
    if (!stored) return
    const value = readAnswer(referenceSchema, { ...stored.value, facilities: [] })
    const shown = showWithOwnFacilities(value)
    currentTag = stored.tag
    const reading = readLongList(vault, CACHES.facilities, facilitySchema).catch(ignore)
    void reading.then(list => {
      if (state.getState().reference !== shown) return
      if (list?.head !== stored.tag) currentTag = null
      if (list) state.setState({ reference: { ...value, facilities: list.items } })
    })
  }

  return {
    load: () => mutex.take('loading', load),
    isStale: tag => tag !== currentTag,

    async pull(tag) {
      if (!state.getState().reference) {
        const first = await server.call((transport, token) => transport.fetchConditions(token))
        await writeConditions(null, first)
        showWithOwnFacilities(first)
      }
      const reference = await server.call((transport, token) => transport.fetchReference(token))
      currentTag = tag
      state.setState({ reference })
      await writeConditions(tag, reference)
      const list = { head: tag, items: reference.facilities }
      await succeeds(writeLongList(vault, CACHES.facilities, list))
    },
  }
}
