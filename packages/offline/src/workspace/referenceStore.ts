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
import { ITEMS_PER_PART, readHead, readLongList, writeLongList } from '../store/longList'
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

/** For each list of a user's nearest facilities, the id of the whole list that it stands in for. */
const standsInFor = new WeakMap<Facility[], string>()

/** Changes when a link is added or removed, and is quick to work out for thousands. */
const idOfLinks = (facilities: Facility[]): string =>
  standsInFor.get(facilities) ??
  String(facilities.reduce((sum, { id }) => sum + parseInt(id.slice(-9), 16), 0))

function nearestFacilities({ facilities, activeFacilityId }: User): Facility[] {
  const home = facilities.find(({ id }) => id === activeFacilityId)
  const near = facilities.filter(other => other !== home && other.district === home?.district)
  return [...(home ? [home] : []), ...near].slice(0, ITEMS_PER_PART)
}

/** Of a long list of links this gives those in her district. The `ReferenceStore` reads the rest. */
export async function readUser(vault: Vault): Promise<Tagged<User> | undefined> {
  const stored = await readLongList<UserHead, Facility>(vault, RECORDS.user, facilitySchema)
  if (!stored) return undefined
  const { tag, value, linksId } = stored.head
  if (linksId) standsInFor.set(stored.items, linksId)
  const evicted = linksId && (await readHead(vault, CACHES.links)) !== linksId
  return {
    tag: evicted ? null : tag,
    value: { ...readAnswer(userSchema, { ...value, facilities: [] }), facilities: stored.items },
  }
}

export async function writeUser(vault: Vault, { tag, value: user }: Tagged<User>): Promise<void> {
  const { facilities, ...value } = user
  const isLong = facilities.length > ITEMS_PER_PART
  const linksId = isLong ? idOfLinks(facilities) : standsInFor.get(facilities)
  await writeLongList<UserHead, Facility>(vault, RECORDS.user, {
    head: { tag, value, linksId },
    items: isLong ? nearestFacilities(user) : facilities,
  })
  // Nothing waits for it. A user without a tag is about to be fetched again.
  if (isLong && tag)
    void succeeds(writeLongList(vault, CACHES.links, { head: linksId, items: facilities }))
}

const accessOf = ({ role, activeFacilityId, facilities }: User): string =>
  [role.scope, role.canOversee, activeFacilityId, idOfLinks(facilities)].join()

/** True when both may see the same cases and patients. */
export const sameAccess = (first: User, second: User): boolean =>
  accessOf(first) === accessOf(second)

/** Capture needs only the conditions and her own facilities, so the national list follows them. */
export interface ReferenceStore {
  /** Resolves once the stored conditions are in the state. With none, it starts to fetch them. */
  load(): Promise<void>
  isStale(tag: string): boolean
  pull(tag: string): Promise<void>
}

export function openReferenceStore({ vault, state, server }: WorkspaceParts): ReferenceStore {
  const mutex = createMutex()
  let currentTag: string | null = null

  function showWithOwnFacilities(value: Reference): void {
    const { facilities } = state.getState().user
    state.setState({ reference: { ...value, facilities, ownFacilitiesOnly: true } })
  }

  const writeConditions = (tag: string | null, { facilities, ...value }: Reference) =>
    succeeds(vault.write(RECORDS.conditions, { tag, value }))

  async function readLinks(): Promise<void> {
    const linksId = standsInFor.get(state.getState().user.facilities)
    const links = linksId && (await readLongList(vault, CACHES.links, facilitySchema))
    const { user } = state.getState()
    if (links && links.head === standsInFor.get(user.facilities))
      state.setState({ user: { ...user, facilities: links.items } })
  }

  async function readNationalList({ tag, value }: Tagged<Reference>): Promise<void> {
    const list = await readLongList(vault, CACHES.facilities, facilitySchema).catch(ignore)
    if (!state.getState().reference?.ownFacilitiesOnly) return
    if (list?.head !== tag) currentTag = null
    if (list) state.setState({ reference: { ...value, facilities: list.items } })
  }

  const pullConditions = (): Promise<void> =>
    mutex.take('pulling', async () => {
      if (state.getState().reference) return
      const value = await server.call((transport, token) => transport.fetchConditions(token))
      await writeConditions(null, value)
      showWithOwnFacilities(value)
    })

  async function load(): Promise<void> {
    if (state.getState().reference) return
    const stored = await vault.read<Tagged<object>>(RECORDS.conditions)
    void succeeds(readLinks())
    if (stored) {
      const value = readAnswer(referenceSchema, { ...stored.value, facilities: [] })
      currentTag = stored.tag
      showWithOwnFacilities(value)
      void readNationalList({ tag: stored.tag, value })
    } else if (server.canSend()) void succeeds(pullConditions())
  }

  return {
    load: () => mutex.take('loading', load),
    isStale: tag => tag !== currentTag,

    async pull(tag) {
      await pullConditions()
      const reference = await server.call((transport, token) => transport.fetchReference(token))
      currentTag = tag
      state.setState({ reference })
      await writeConditions(tag, reference)
      const list = { head: tag, items: reference.facilities }
      await succeeds(writeLongList(vault, CACHES.facilities, list))
    },
  }
}
