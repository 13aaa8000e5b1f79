import { randomUUID } from 'node:crypto'
import {
  caseInputSchema,
  facilitySchema,
  FIELDS,
  NAME_NOT_KNOWN,
  REPORTED_PATHS,
} from '@mcr/domain'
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
  subDistrict: 'Thulamela',
  registrationNumber: '0570001',
  phone: '015 555 0100',
})
const notifier = {
  id: randomUUID(),
  fullName: 'Naledi Sithole',
  phone: '',
  email: '',
  practiceNumber: 'MP0123456',
}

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
    locality: 'Sibasa',
    citizenship: 'South African',
    hprsNumber: 'HP-77',
    hospitalNumber: 'H-88',
    institution: 'Mbilwi School',
    institutionPhone: '015 555 0199',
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
  admission: 'transferred',
  transferredTo: 'Polokwane',
  ward: '4B',
  symptoms: 'fever, rash',
  treatment: 'Vitamin A',
  exposure: 'yes',
  icd10: 'B059, J12',
  labResult: 'positive',
  labResultDate: '2026-01-07',
  travelFrom: '2025-12-20',
  travelTo: '2025-12-27',
  travelHistory: 'Musina',
}

function bundleOf({ patient = {}, ...clinical } = {}, version = 1, replacesVersion = null) {
  const content = caseInputSchema.parse({
    facilityId: facility.id,
    conditionId: caseId,
    diagnosisDate: '2026-01-05',
    patient: { id: caseId, surname: 'Mokoena', sex: 'female', ...patient },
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
    formerReference: null,
    classification: 'suspected' as const,
    decisionReason: null,
    keptReference: null,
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
    [
      'a withdrawal',
      {
        withdrawalReason: 'Wrong patient',
        phonedAt: '2026-01-06T06:05:00Z',
        householdId: randomUUID(),
      },
    ],
    [
      'half of each pair',
      {
        patient: { institutionPhone: '015 555 0199', estimatedAgeDays: 3 },
        admission: 'inpatient',
        travelTo: '2025-12-27',
        specimenTaken: true,
        labResult: 'pending',
      },
    ],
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
            surname: `${first}\u0002a`,
            firstName: second,
            address: first,
            folderNumber: second,
            locality: second,
            citizenship: first,
            institution: second,
          },
          notes: first,
          specimenTaken: true,
          specimenType: second,
          symptoms: first,
          treatment: second,
          ward: first,
          travelHistory: second,
        })
        expect(validationFaults(bundle)).toEqual([])
      }),
      { seed: 7, numRuns: 40 },
    )
  })

  it('names extensions by URL, and has every reference resolve as R4 says', () => {
    const { entry } = bundleOf(FULL)
    for (const { fullUrl, resource } of entry) {
      for (const { url } of resource.extension ?? []) expect(url).toMatch(/^https?:\/\//)
      expect(fullUrl).toBe(`${BASE}${resource.resourceType}/${resource.id}`)
      const within = (resource.contained ?? []).map(({ id }) => `#${id}`)
      const beside = entry.map(other => other.fullUrl.replace(BASE, ''))
      for (const [, reference] of JSON.stringify(resource).matchAll(/"reference":"(.*?)"/g))
        expect([...within, ...beside]).toContain(reference)
    }
  })

  it('tells apart any two answers to any field of the record', () => {
    const samples = {
      id: [randomUUID(), randomUUID()],
      text: ['A00', 'B11'],
      phone: ['082 555 0123', '083 555 0199'],
      day: ['2025-12-21', '2025-12-22'],
      instant: ['2026-01-06T06:05:00Z', '2026-01-06T07:05:00Z'],
      count: [0, 1],
      yesNo: [true, false],
    }
    for (const path of REPORTED_PATHS.filter(path => path !== 'conditionId')) {
      const { kind, choices, accepts } = FIELDS[path]
      const listed = Array.isArray(accepts?.only) ? accepts.only : choices && Object.keys(choices)
      const answers = (listed ?? samples[kind]).filter(answer => answer !== 'none')
      const bundles = answers.map(answer => {
        const changed = structuredClone(FULL)
        const holder = path.startsWith('patient.') ? changed.patient : changed
        holder[path.replace('patient.', '')] = answer
        return JSON.stringify(bundleOf(changed))
      })
      expect(new Set(bundles).size, path).toBe(answers.length)
    }
  })

  it('uses R4’s own elements where it has them', () => {
    const [, organization, practitioner, patient, condition] = bundleOf(FULL).entry.map(
      ({ resource }) => resource,
    )
    expect(organization).toMatchObject({
      identifier: [{ value: 'DEMO-CLINIC' }, { value: '0570001' }],
      telecom: [{ value: '015 555 0100' }],
      address: [{ city: 'Thulamela', district: 'Vhembe', state: 'Limpopo' }],
    })
    expect(practitioner.identifier).toMatchObject([{ value: 'MP0123456' }])
    expect(patient).toMatchObject({
      identifier: [caseId, '9003140123089', 'F 12/3', 'H-88', 'HP-77'].map(value => ({ value })),
      address: [{ city: 'Sibasa' }],
      contact: [
        { organization: { display: 'Mbilwi School' }, telecom: [{ value: '015 555 0199' }] },
      ],
    })
    expect(condition.code.coding.map(({ code }) => code)).toEqual(['MEASLES', 'B05.9', 'J12'])
    expect(condition.evidence[0]).toEqual({ code: [{ text: 'fever, rash' }] })
    expect(Object.fromEntries(condition.contained.map(part => [part.id, part]))).toMatchObject({
      encounter: {
        location: [{ location: { display: '4B' } }],
        hospitalization: { destination: { display: 'Polokwane' } },
      },
      treatment: { code: { text: 'Vitamin A' } },
      specimen: {
        identifier: [{ value: 'AB123' }],
        type: { text: 'Blood' },
        collection: { collectedDateTime: '2026-01-05' },
      },
      'lab-result': { valueCodeableConcept: { coding: [{ code: 'positive' }] } },
      travel: {
        valueString: 'Musina',
        effectivePeriod: { start: '2025-12-20', end: '2025-12-27' },
      },
    })
  })

  it('keeps every extension that 0.2.1 sent', () => {
    const names =
      `case-version facility diagnosis-date diagnosis-method outcome specimen-taken specimen-type
      specimen-date specimen-barcode pregnant vaccinated admission travel-history`.split(/\s+/)
    expect(names.filter(name => !extensionOf(conditionIn(bundleOf(FULL)), name))).toEqual([])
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
