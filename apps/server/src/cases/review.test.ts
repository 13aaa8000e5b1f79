import {
  ADMISSIONS,
  caseContentSchema,
  dayOf,
  DIAGNOSIS_METHODS,
  ID_TYPES,
  LAB_RESULTS,
  OUTCOMES,
  PATIENT_DISTRICTS,
  reviewForm,
  SEXES,
  YES_NO_UNKNOWN,
  type CaseForm,
} from '@mcr/domain'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { useTestServer } from '../test/harness'

const server = useTestServer({ now: () => Date.parse('2027-01-05T22:30:00Z') })

const oneOf = fc.constantFrom
const typed = (maxLength: number) =>
  fc.oneof(
    oneOf('', ' ', ' O’Brien ', '=1+1', '"\\{,}'),
    fc.string({ unit: 'binary', maxLength }),
    fc.string({ unit: 'grapheme', maxLength }),
  )
const recentDay = oneOf(
  '',
  '6/1/2027',
  '06-01-27',
  '05012027',
  '4 Jan 2027',
  '2026-12-31',
  '7/1/2027',
)

it('accepts whatever Review accepts, and stores it unchanged', async () => {
  const nurse = await server.as('nurse')
  const { conditions } = (await nurse.get('/reference')).body
  const context = {
    today: dayOf(server.context.now()),
    conditionById: (id: string) => conditions.find((c: any) => c.id === id),
  }
  const forms = fc.record({
    facilityId: oneOf(nurse.user.activeFacilityId),
    conditionId: oneOf(...conditions.map(({ id }: any) => id)) as fc.Arbitrary<string>,
    patient: fc.record({
      id: fc.uuid(),
      firstName: typed(30),
      surname: typed(30),
      idType: oneOf(...ID_TYPES),
      idNumber: fc.oneof(oneOf('', '900314 0123 08 9', 'ab-123 ß'), typed(12)),
      dateOfBirth: oneOf('', '14/3/1990', '6/1/2027', '6 Jan 1907'),
      estimatedAgeYears: oneOf('', '0', ' 35 ', '120', '9 months'),
      sex: oneOf(...SEXES),
      phone: oneOf('', '082 555 0123 (sister)', '+263 77 123 4567'),
      address: typed(100),
      district: oneOf('', ...PATIENT_DISTRICTS),
      folderNumber: typed(12),
      locality: typed(30),
      institution: typed(30),
    }),
    onsetDate: recentDay,
    diagnosisDate: recentDay,
    diagnosisMethod: oneOf(...DIAGNOSIS_METHODS),
    specimenTaken: oneOf(true, false, null),
    specimenType: typed(30),
    specimenDate: recentDay,
    specimenBarcode: typed(12),
    outcome: oneOf(...OUTCOMES),
    dateOfDeath: recentDay,
    notes: typed(300),
    pregnant: oneOf(null, ...YES_NO_UNKNOWN),
    vaccinated: oneOf(null, ...YES_NO_UNKNOWN),
    admission: oneOf(null, ...ADMISSIONS),
    travelHistory: typed(100),
    labResult: oneOf(null, ...LAB_RESULTS),
    labResultDate: oneOf('', '6/1/2027'),
    symptoms: typed(100),
    transferredTo: typed(30),
    icd10: oneOf('', 'b05.9'),
  })

  await fc.assert(
    fc.asyncProperty(forms, async form => {
      const { content } = reviewForm(form as CaseForm, context)
      fc.pre(content !== null)
      const sent = { id: crypto.randomUUID(), ...content }
      expect(await nurse.post('/cases', sent)).toMatchObject({ status: 201 })
      expect(caseContentSchema.parse((await nurse.get(`/cases/${sent.id}`)).body)).toEqual(content)
    }),
    { numRuns: 100, seed: 1 },
  )
})
