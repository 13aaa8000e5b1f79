import type { CaseFilter } from '@mcr/domain'

/** What was asked, less whatever could lead to a patient: the trail keeps none of that. */
export function auditDetailOf(query: CaseFilter): Record<string, unknown> {
  const { q, locality, patientId, householdId, ...detail } = query
  return detail
}
