import {
  isLikelyDuplicate,
  reviewForm,
  type Day,
  type DuplicateNotice,
  type DuplicateProbe,
} from '@mcr/domain'
import type { LocalCase } from '../types'

export const duplicatesAmong = (
  cases: LocalCase[],
  probe: DuplicateProbe,
  today: Day,
): DuplicateNotice[] =>
  cases.flatMap(({ form, reference }) => {
    if (form.conditionId !== probe.conditionId || form.withdrawalReason) return []
    const { patient, diagnosisDate } = reviewForm(form, {
      today,
      conditionById: () => undefined,
    }).fields
    return diagnosisDate && isLikelyDuplicate(probe, { ...form, patient, diagnosisDate })
      ? [{ diagnosisDate, reference }]
      : []
  })
