import { differingPaths, type CaseForm } from '@mcr/domain'
import type { FieldName } from '@/constants/caseFields'

/** A new id for a blank patient is nothing that the user entered, and must not begin a draft. */
export const changedFields = (before: CaseForm, after: CaseForm): FieldName[] =>
  differingPaths(before, after).filter(
    path => path !== 'patient.id' && path !== 'patient.estimatedAgeDays',
  )
