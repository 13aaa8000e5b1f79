import type { Facility, User } from '@mcr/domain'

const homeOf = (user: User, facilities: Facility[]): Facility | undefined =>
  facilities.find(({ id }) => id === user.activeFacilityId)

/** What a link or a new home could be, with the home district first: the list is the country's. */
export function facilitiesToAskFor(
  type: 'link' | 'facility',
  user: User,
  all: Facility[],
): Facility[] {
  const home = homeOf(user, all)
  const own = new Set(type === 'link' ? user.facilities.map(({ id }) => id) : [home?.id])
  const others = all.filter(({ id, active }) => active && !own.has(id))
  return [
    ...others.filter(({ district }) => district === home?.district),
    ...others.filter(({ district }) => district !== home?.district),
  ]
}

/** The facilities in an approver's scope. */
export function facilitiesInArea(user: User, all: Facility[]): Facility[] {
  const { scope } = user.role
  if (scope === 'facility') return user.facilities
  const home = homeOf(user, all)
  return scope === 'national' ? all : all.filter(facility => facility[scope] === home?.[scope])
}
