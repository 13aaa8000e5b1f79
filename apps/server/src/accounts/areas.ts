import { DISTRICTS, PROVINCES } from '@mcr/domain'
import type { Actor } from '../access/actor'

/** An area is named by its district, by its province, or by this. */
export const WHOLE_COUNTRY = 'South Africa'

export const districtsIn = (area: string): string[] =>
  DISTRICTS.filter(({ name, province }) => [name, province, WHOLE_COUNTRY].includes(area)).map(
    ({ name }) => name,
  )

/** An official's area is her home facility's. Other roles have none. */
export function areaOf({ role, home }: Actor): string | null {
  if (role.scope === 'facility') return null
  return role.scope === 'national' ? WHOLE_COUNTRY : home[role.scope]
}

/** The area itself, and every province and district inside it. */
export const areasWithin = (area: string): string[] => [
  area,
  ...(area === WHOLE_COUNTRY ? PROVINCES : []),
  ...districtsIn(area),
]

/** The fewest names for these districts: a province stands for all of its own. */
export function areasCovering(districts: string[]): string[] {
  const left = new Set(districts)
  return areasWithin(WHOLE_COUNTRY).filter(area => {
    const inside = districtsIn(area)
    const whole = inside.every(district => left.has(district))
    if (whole) for (const district of inside) left.delete(district)
    return whole
  })
}
