import { z } from 'zod'
import { NOT_GIVEN } from '../lists'
import type { Facility } from '../reference'

/** Largest first. All but `locality`, the patient's suburb, are the notifying facility's. */
export const PLACE_LEVELS = ['province', 'district', 'subDistrict', 'facility', 'locality'] as const

/** What a row or a signal is about. */
export const subjectSchema = z.object({
  name: z.string(),
  filter: z
    .object({
      conditionId: z.string(),
      province: z.string(),
      district: z.string(),
      subDistrict: z.string(),
      facilityId: z.string(),
      locality: z.string(),
    })
    .partial()
    .describe("Add it to the question's filters to list these cases"),
})

export type PlaceLevel = (typeof PLACE_LEVELS)[number]
export type Subject = z.infer<typeof subjectSchema>

export function placeOf(facility: Facility, level: Exclude<PlaceLevel, 'locality'>): Subject {
  const { id, name, subDistrict, district } = facility
  if (level === 'facility') return { name, filter: { facilityId: id } }
  if (level !== 'subDistrict')
    return { name: facility[level], filter: { [level]: facility[level] } }
  // Two districts may each have a sub-district of the same name.
  return {
    name: subDistrict ?? 'Not recorded',
    filter: { district, subDistrict: subDistrict ?? NOT_GIVEN },
  }
}
