import type { CaseContent } from '../cases/content'

/** What an official can decide that a case is. */
export const DECISIONS = ['suspected', 'probable', 'confirmed', 'notACase', 'duplicate'] as const

/** A case is `unverified` from when a suspended account hands it in until an official decides. */
export const CLASSIFICATIONS = [...DECISIONS, 'unverified'] as const

export type Decision = (typeof DECISIONS)[number]
export type Classification = (typeof CLASSIFICATIONS)[number]

export const CLASSIFICATION_LABELS: Record<Classification, string> = {
  suspected: 'Suspected',
  probable: 'Probable',
  confirmed: 'Confirmed',
  notACase: 'Not a case',
  duplicate: 'Duplicate',
  unverified: 'Unverified',
}

/** The classification that holds until an official decides. */
export function classificationOf({ diagnosisMethod, labResult }: CaseContent): Classification {
  if (labResult === 'positive' || (diagnosisMethod === 'laboratory' && !labResult))
    return 'confirmed'
  return diagnosisMethod === 'epidemiological' ? 'probable' : 'suspected'
}
