import { caseFilterSchema, type CaseFilter } from '@mcr/domain'
import { useAddressState } from './useAddressState'

// Search text names patients, and an address stays in the browser's history.
const addressSchema = caseFilterSchema.omit({ q: true, attention: true })

/** This screen's filter, and a function that replaces it. */
export const useCaseFilter = (): [CaseFilter, (next: CaseFilter) => void] =>
  useAddressState(addressSchema)
