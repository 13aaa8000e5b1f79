import { onceEach, type CheckContext, type Condition, type Facility, type Role } from '@mcr/domain'
import type { LocalReference } from '@mcr/offline'
import { useDeviceState, useToday } from './useDevice'
import { useWorkspaceState } from './useWorkspace'

export interface ReferenceLookUps extends LocalReference {
  conditionById: (id: string) => Condition | undefined
  facilityById: (id: string) => Facility | undefined
  roleById: (id: string) => Role | undefined
}

const NOT_HERE_YET: LocalReference = {
  conditions: [],
  facilities: [],
  roles: [],
  notifyPhone: null,
}

function byId<Item extends { id: string }>(items: Item[]): (id: string) => Item | undefined {
  const index = new Map(items.map(item => [item.id, item]))
  return id => index.get(id)
}

// Every row of a list asks, and there are thousands of facilities: index each download once.
const lookUpsOf = onceEach((reference: LocalReference): ReferenceLookUps => ({
  ...reference,
  conditionById: byId(reference.conditions),
  facilityById: byId(reference.facilities),
  roleById: byId(reference.roles),
}))

/** The lists are empty until the first download, which every screen but the tabs waits for. */
export function useReference(): ReferenceLookUps {
  return useWorkspaceState(state => lookUpsOf(state.reference ?? NOT_HERE_YET))
}

export function useCheckContext(): CheckContext {
  const today = useToday()
  const { conditionById } = useReference()
  const clockSuspect = useDeviceState(state => state.clockSuspect)
  return { today, conditionById, clockSuspect }
}
