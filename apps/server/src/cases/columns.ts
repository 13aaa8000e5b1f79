import {
  ageOn,
  caseSearchTerms,
  dayOf,
  deadlineOf,
  identityKeys,
  sortNameOf,
  type CaseContent,
  type Category,
} from '@mcr/domain'
import type { cases } from '../db/schema'

/** The columns of `cases` that follow from the content, so that lists and counts read no JSON. */
export function caseColumnsOf(content: CaseContent, category: Category, submittedAt: Date) {
  const { facilityId, conditionId, diagnosisDate, onsetDate, outcome, patient } = content
  return {
    facilityId,
    conditionId,
    patientId: patient.id,
    diagnosisDate,
    onsetDate,
    outcome,
    sex: patient.sex,
    ageYears: ageOn(diagnosisDate, patient),
    locality: patient.locality ?? '',
    patientDistrict: patient.district,
    householdId: content.householdId,
    withdrawn: Boolean(content.withdrawalReason),
    onTime: dayOf(submittedAt) <= deadlineOf(category, diagnosisDate),
    identityKeys: identityKeys(content),
    // Folded terms hold only letters and digits, so this is a tsvector as PostgreSQL reads one.
    searchTerms: caseSearchTerms(content).join(' '),
    sortName: sortNameOf(patient),
  } satisfies Partial<typeof cases.$inferInsert>
}
