import { blankCaseForm, reviewForm, type CaseForm, type Condition } from '../src'

export const TODAY = '2027-01-06'
export const SEEDED = { seed: 20270106, numRuns: 500 }

export const idOf = (number: number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`

const condition = (number: number, name: string, more: Partial<Condition>): Condition => ({
  id: idOf(number),
  code: name,
  name,
  category: 'category2',
  requiresSpecimen: false,
  active: true,
  icd10: null,
  synonyms: [],
  symptoms: [],
  ...more,
})

export const conditions = {
  measles: condition(1, 'Measles', { category: 'category1', icd10: 'B05.9' }),
  rubella: condition(2, 'Rubella', { category: 'category1', synonyms: ['German measles'] }),
  syphilis: condition(3, 'Congenital syphilis', { code: 'CONGENITAL-SYPHILIS' }),
  maternal: condition(4, 'Maternal death (pregnancy, childbirth and puerperium)', {
    code: 'MATERNAL-DEATH',
  }),
  shigella: condition(5, 'Shigellosis', { category: 'category3', requiresSpecimen: true }),
  mdr: condition(6, 'Tuberculosis: multidrug-resistant (MDR-TB)', { synonyms: ['TB', 'MDR'] }),
  poison: condition(7, 'Agricultural or stock remedy poisoning', { synonyms: ['rat poison'] }),
}

export const context = {
  today: TODAY,
  conditionById: (id: string) => Object.values(conditions).find(known => known.id === id),
}

export type FormChanges = Partial<Omit<CaseForm, 'patient'>> & {
  patient?: Partial<CaseForm['patient']>
}

export function formWith({ patient, ...changes }: FormChanges = {}): CaseForm {
  const blank = blankCaseForm(idOf(100), idOf(200))
  return {
    ...blank,
    conditionId: conditions.measles.id,
    diagnosisDate: '6/1/2027',
    ...changes,
    patient: {
      ...blank.patient,
      surname: 'Mokoena',
      sex: 'female',
      address: '12 Mahlangu Street',
      dateOfBirth: '14/03/1990',
      ...patient,
    },
  }
}

export const review = (changes?: FormChanges) => reviewForm(formWith(changes), context)
export const contentWith = (changes?: FormChanges) => review(changes).content!
