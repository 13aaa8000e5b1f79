import { randomUUID } from 'node:crypto'
import { caseInputSchema, facilitySchema, NAME_NOT_KNOWN } from '@mcr/domain'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { bundleFor } from './bundle'
import { postBundle } from './receiver'
import { conditionIn, extensionOf, startReceiver, validationFaults } from './test/fhirReceiver'

const BASE = 'https://surveillance.example/fhir/'
const caseId = randomUUID()
const facility = facilitySchema.parse({
  id: randomUUID(),
  code: 'DEMO-CLINIC',
  name: 'Thohoyandou Clinic',
  district: 'Vhembe',
  province: 'Limpopo',
  type: 'clinic',
  notifyPhone: null,
})
const notifier = { id: randomUUID(), fullName: 'Naledi Sithole', phone: '', email: '' }

const FULL = {
  patient: {
    firstName: 'Zoë',
    surname: 'Muḓau',
    idType: 'nationalId',
    idNumber: '9003140123089',
    dateOfBirth: '1990-03-14',
    phone: '082 555 0123 (sister)',
    address: 'Behind the blue spaza\nSibasa',
    district: 'Vhembe',
    folderNumber: 'F 12/3',
  },
  onsetDate: '2026-01-02',
  diagnosisMethod: 'laboratory',
  specimenTaken: true,
  specimenType: 'Blood',
  specimenDate: '2026-01-05',
  specimenBarcode: 'AB123',
  outcome: 'died',
  dateOfDeath: '2026-01-06',
  notes: 'Rash & fever <39°>',
  pregnant: 'no',
  vaccinated: 'unknown',
  admission: 'inpatient',
  travelHistory: 'Musina',
}

function bundleOf({ patient = {}, ...clinical } = {}, version = 1, replacesVersion = null) {
  const content = caseInputSchema.parse({
    facilityId: facility.id,
    conditionId: randomUUID(),
    diagnosisDate: '2026-01-05',
    patient: { id: randomUUID(), surname: 'Mokoena', sex: 'female', ...patient },
    ...clinical,
  })
  const notification = {
    caseId,
    reference: '260106-000347',
    version,
    changeId: `change-${version}`,
    replacesChangeId: replacesVersion && `change-${replacesVersion}`,
    submittedAt: new Date('2026-01-06T06:05Z'),
    changedAt: new Date('2026-01-06T06:05Z'),
    content,
    condition: { code: 'MEASLES', name: 'Measles', category: 'category1' as const },
    facility,
    notifier,
  }
  return JSON.parse(JSON.stringify(bundleFor(notification, BASE)))
}

describe('a Bundle', () => {
  it.each([
    ['the fewest answers', {}],
    ['every answer', FULL],
    ['an unidentified newborn', { patient: { surname: NAME_NOT_KNOWN, estimatedAgeYears: 0 } }],
    ['a passport', { patient: { idType: 'passport', idNumber: 'ZW123456' }, outcome: 'alive' }],
  ])('passes both validators with %s', (_name, answers) => {
    expect(validationFaults(bundleOf(answers))).toEqual([])
  })

  it('is checked by validators that do find faults', () => {
    const bundle = bundleOf()
    delete conditionIn(bundle).subject
    expect(validationFaults(bundle).length).toBeGreaterThanOrEqual(2)
  })

  it('stays valid whatever is typed', () => {
    const odd = fc.constantFrom('\u0001', '\u00a0', '\u2028', '\f', '\n', ' ', '😀', '<', 'a')
    const typed = fc.string({ unit: odd, maxLength: 4 })
    fc.assert(
      fc.property(typed, typed, (first, second) => {
        const bundle = bundleOf({
          patient: {
            surname: `${first}\u0002`,
            firstName: second,
            address: first,
            folderNumber: second,
          },
          notes: first,
          specimenType: second,
          travelHistory: second,
        })
        expect(validationFaults(bundle)).toEqual([])
      }),
      { seed: 7, numRuns: 40 },
    )
  })

  it('carries everything that was entered', () => {
    const sent = JSON.stringify(bundleOf(FULL))
    const { patient, specimenTaken, ...clinical } = FULL
    const { idType, ...details } = patient
    for (const value of Object.values({ ...details, ...clinical }))
      expect(sent).toContain(JSON.stringify(value))
  })

  it('keeps an age of 0 and a specimen answer of no', () => {
    const bundle = bundleOf({ patient: { estimatedAgeYears: 0 }, specimenTaken: false })
    const patient = bundle.entry.find(({ resource }) => resource.resourceType === 'Patient')
    expect(extensionOf(patient.resource, 'estimated-age-years').valueInteger).toBe(0)
    expect(extensionOf(conditionIn(bundle), 'specimen-taken').valueBoolean).toBe(false)
  })
})

describe('an independent FHIR server', () => {
  it('holds one copy after a repeat', async () => {
    const receiver = await startReceiver()
    await postBundle(receiver, bundleOf(FULL))
    await postBundle(receiver, bundleOf(FULL))
    for (const type of ['Condition', 'Patient', 'Organization', 'Practitioner', 'Provenance'])
      expect(await receiver.held(type)).toHaveLength(1)
  })

  it('refuses an older version that arrives after a newer one', async () => {
    const receiver = await startReceiver()
    const versions = [
      bundleOf({ notes: 'first' }),
      bundleOf({ notes: 'second' }, 3, 1),
      bundleOf({ notes: 'third' }, 4, 3),
    ]
    for (const bundle of versions) await postBundle(receiver, bundle)

    expect((await receiver.store(versions[0])).status).toBe(412)
    expect((await receiver.store(versions[1])).status).toBe(412)
    await postBundle(receiver, versions[0])
    expect(await receiver.held('Condition')).toMatchObject([{ note: [{ text: 'third' }] }])
  })

  it.each([
    ['a sign-in page', 200, '<html>Sign in</html>', /no FHIR transaction-response/],
    ['a redirect', 307, '', /answered 307/],
    [
      'a refused entry',
      200,
      '{"resourceType":"Bundle","type":"transaction-response","entry":[{"response":{"status":"400"}}]}',
      /refused a part/,
    ],
  ])('has not taken a Bundle when it answers with %s', async (_name, status, body, cause) => {
    const receiver = await startReceiver()
    receiver.intercept = (_bundle, response) =>
      response.writeHead(status, { location: receiver.url }).end(body)
    await expect(postBundle(receiver, bundleOf())).rejects.toThrow(cause)
    expect(receiver.requests).toHaveLength(1)
  })
})
