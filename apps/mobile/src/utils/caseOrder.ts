import {
  orderInFull,
  readTypedDate,
  sortNameOf,
  type CaseForm,
  type CaseOrder,
  type CaseSort,
  type Day,
  type LookUps,
  type ServerCase,
} from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'

/** A list mixes the phone's own cases with the server's. */
export type ListedCase = LocalCase | ServerCase

export const fieldsOf = (item: ListedCase): CaseForm | ServerCase =>
  'form' in item ? item.form : item

export const diagnosisDayOf = (item: ListedCase, today: Day): Day | null =>
  readTypedDate(fieldsOf(item).diagnosisDate, today, 'event').day

/** Sorts as the server does, for a list that holds some of the phone's own cases. */
export function inOrder(
  items: ListedCase[],
  asked: CaseOrder,
  lookUps: LookUps,
  today: Day,
): ListedCase[] {
  const { sort, order } = orderInFull(asked)
  const keys: Record<CaseSort, (item: ListedCase) => string | null | undefined> = {
    received: item => item.submittedAt ?? item.createdAt,
    diagnosis: item => diagnosisDayOf(item, today),
    patient: item => sortNameOf(fieldsOf(item).patient),
    condition: item => lookUps.conditionById(fieldsOf(item).conditionId)?.name,
    facility: item => lookUps.facilityById(fieldsOf(item).facilityId)?.name,
  }
  const direction = order === 'asc' ? 1 : -1
  return items
    .map(item => ({ item, key: keys[sort](item) ?? '' }))
    .sort(
      (first, second) =>
        direction * (Number(first.key > second.key) - Number(first.key < second.key)),
    )
    .map(({ item }) => item)
}
