import {
  dayOf,
  NAME_NOT_KNOWN,
  patientInputSchema,
  patientKeysOf,
  patientScore,
  readPatientQuery,
} from '@mcr/domain'
import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { beforeAll, describe, expect, it } from 'vitest'
import { facilities, patients, surnames as surnameTable } from '../db/schema'
import { useTestServer, type TestUser } from '../test/harness'
import { indexEntriesOf } from './terms'

const server = useTestServer()
let nurse: TestUser, farnurse: TestUser
beforeAll(async () => {
  nurse = await server.as('nurse')
  farnurse = await server.as('farnurse')
})

const search = async (user: TestUser, typed: string) =>
  (await user.get(`/patients?q=${encodeURIComponent(typed)}`)).body.items as any[]
const surnames = async (user: TestUser, typed: string) =>
  (await search(user, typed)).map(({ surname }) => surname)

async function meet(user: TestUser, patient: object, overrides = {}) {
  const sent = server.newCase({ facilityId: user.user.activeFacilityId, patient, ...overrides })
  expect((await user.post('/cases', sent)).status).toBe(201)
  return sent
}

describe('search', () => {
  beforeAll(async () => {
    await meet(nurse, {
      surname: 'O’Brien',
      firstName: 'Zoë',
      folderNumber: 'UC-4471',
      dateOfBirth: '2011-02-03',
    })
    await meet(nurse, { surname: 'van der Merwe', idType: 'nationalId', idNumber: '9003140123089' })
    await meet(nurse, { surname: NAME_NOT_KNOWN, dateOfBirth: '1970-01-01' })
  })

  it.each([
    'obrien',
    "O'BRIEN",
    'zoe brien',
    'obrein',
    'brien 3/2/2011',
    'brien 2011',
    'o\u200bbrien',
    'uc 4471',
    'ob',
  ])('finds O’Brien by %s', async typed => {
    expect(await surnames(nurse, typed)).toEqual(['O’Brien'])
  })

  it.each(['merwe', 'vandermerwe', '900314 0123 08 9', '900314'])(
    'finds van der Merwe by %s',
    async typed => {
      expect(await surnames(nurse, typed)).toEqual(['van der Merwe'])
    },
  )

  it.each(['', '%', '_', "':* | !x", '\\', 'not known', 'obrxxn', 'brien 2012', 'brien 20'])(
    'finds no one by "%s"',
    async typed => {
      expect(await surnames(nurse, typed)).toEqual([])
    },
  )

  it('says when there are more than it gives', async () => {
    const more = async () => (await nurse.get('/patients?q=dlamini')).body.more
    for (let count = 0; count < 20; count++) await meet(nurse, { surname: 'Dlamini' })
    expect(await more()).toBe(false)
    await meet(nurse, { surname: 'Dlamini' })
    expect([await more(), (await search(nurse, 'dlamini')).length]).toEqual([true, 20])
  })

  it('gives no clinical data', async () => {
    expect(JSON.stringify(await search(nurse, 'obrien'))).not.toMatch(/condition|diagnosis|outcome/)
  })

  it('takes a name that folding makes many times longer', async () => {
    await meet(nurse, { surname: 'ﷺ'.repeat(100) })
    expect(await search(nurse, 'ﷺ'.repeat(100))).toHaveLength(1)
  })
})

describe("a patient's record", () => {
  it('follows the latest case, which never rewrites an earlier one', async () => {
    const first = await meet(nurse, { surname: 'Maidenname' })
    await meet(nurse, { id: first.patient.id, surname: 'Marriedname' })
    await nurse.post('/cases', { ...first, version: 1, notes: 'A later note' })
    expect(await surnames(nurse, 'maidenname')).toEqual([])
    expect(await surnames(nurse, 'marriedname')).toEqual(['Marriedname'])
    expect((await nurse.get(`/cases/${first.id}`)).body.patient.surname).toBe('Maidenname')
  })

  it("is beyond the reach of another facility's phone that sends its id", async () => {
    const { patient } = await meet(nurse, { surname: 'Untouched', address: 'Secret Street' })
    const before = await search(nurse, 'untouched')
    const theirs = await meet(farnurse, { id: patient.id, surname: 'Intruder' })
    expect(await search(nurse, 'untouched')).toEqual(before)
    expect(String((await farnurse.get(`/cases/${theirs.id}`)).raw)).not.toMatch(/Untouched|Secret/)
    await farnurse.post('/cases', {
      ...theirs,
      version: 1,
      patient: { ...theirs.patient, id: crypto.randomUUID() },
    })
    expect(await search(nurse, 'untouched')).toEqual(before)
  })

  it('is listed once for someone notified at two facilities', async () => {
    const doctor = await server.as('doctor')
    const { patient } = await meet(nurse, { surname: 'Traveller' })
    server.advance(1000)
    await meet(doctor, patient)
    expect(await search(doctor, 'traveller')).toMatchObject([
      { facilityId: server.facilityId('DEMO-HOSP') },
    ])
  })

  it('is listed once for one SA ID, with the newest details', async () => {
    const sipho = {
      surname: 'Once',
      idType: 'nationalId',
      idNumber: '8507205123280',
      dateOfBirth: null,
    }
    await meet(nurse, { ...sipho, address: 'Old Street' })
    server.advance(1000)
    await meet(nurse, { ...sipho, address: 'New Street' })
    expect(await search(nurse, sipho.idNumber)).toMatchObject([{ address: 'New Street' }])
  })

  it("keeps each facility's folder number, until a correction takes it away", async () => {
    const doctor = await server.as('doctor')
    const [clinic, hospital] = ['DEMO-CLINIC', 'DEMO-HOSP'].map(server.facilityId)
    const first = await meet(nurse, { surname: 'Twofolders', folderNumber: 'UC-901' })
    server.advance(1000)
    await meet(doctor, { ...first.patient, folderNumber: 'LH-902' })
    expect(await search(doctor, 'lh902')).toMatchObject([
      { facilityId: hospital, folderNumber: 'LH-902', folders: { [clinic!]: 'UC-901' } },
    ])

    await meet(nurse, { ...first.patient, folderNumber: null })
    const [seenByNurse] = await search(nurse, 'uc901')
    expect([seenByNurse.folderNumber, seenByNurse.folders]).toEqual(['UC-901', undefined])

    await nurse.post('/cases', {
      ...first,
      version: 1,
      patient: { ...first.patient, folderNumber: null },
    })
    expect(await search(nurse, 'twofolders')).toMatchObject([{ folderNumber: null }])
  })

  it('says on which day an estimated age held', async () => {
    const patient = { surname: 'Guessed', dateOfBirth: null, estimatedAgeYears: 30 }
    await meet(nurse, patient, { diagnosisDate: '2021-05-04' })
    expect(await search(nurse, 'guessed')).toMatchObject([{ estimatedOn: '2021-05-04' }])
  })

  it('is taken off phones when a correction gives its only case to another record', async () => {
    const sent = await meet(nurse, { surname: 'Replaced' })
    const { syncPoint } = (await nurse.get('/patients/recent')).body
    const patient = { ...sent.patient, id: crypto.randomUUID() }
    await nurse.post('/cases', { ...sent, version: 1, patient })
    expect((await nurse.get(`/patients/recent?changedSince=${syncPoint}`)).body).toMatchObject({
      items: [{ id: patient.id }],
      removed: [sent.patient.id],
    })
    await nurse.post('/cases', { ...sent, version: 2 })
    expect(await search(nurse, 'replaced')).toMatchObject([{ id: sent.patient.id }])
  })

  it('leaves a facility with its only case', async () => {
    const doctor = await server.as('doctor')
    const sent = await meet(
      doctor,
      { surname: 'Misfiled' },
      { facilityId: server.facilityId('DEMO-CLINIC') },
    )
    await doctor.post('/cases', { ...sent, version: 1, facilityId: server.facilityId('DEMO-HOSP') })
    expect(await surnames(nurse, 'misfiled')).toEqual([])
    expect(await surnames(doctor, 'misfiled')).toEqual(['Misfiled'])
  })
})

it("gives the best 20 of the phone's own scan, newest first among equals", async () => {
  // Few letters and digits, so that most queries match many patients in many ways.
  const text = (units: string, minLength: number, maxLength: number) =>
    fc.string({ unit: fc.constantFrom(...units), minLength, maxLength })
  const name = fc
    .array(text('aaabbé', 2, 5), { minLength: 1, maxLength: 2 })
    .map(words => words.join(' '))
  const birth = fc.constantFrom('2001-01-01', '2011-01-11', '2010-10-10')
  const people = fc.record({
    surname: name,
    firstName: name,
    dateOfBirth: birth,
    folderNumber: text('01', 3, 7),
  })
  const facilityIds = Array.from({ length: 450 }, () => crypto.randomUUID())
  const everyone = fc.sample(people, { numRuns: 4000, seed: 1 }).map((person, age) => {
    const details = patientInputSchema.parse({ ...person, id: crypto.randomUUID(), sex: 'male' })
    const terms = sql`array_to_tsvector(${`{${indexEntriesOf(details).terms}}`})`
    // Most are at one facility, so that both views below hold thousands.
    const facilityId = facilityIds[age % 8 ? 0 : age % 450]!
    return {
      id: details.id,
      facilityId,
      details,
      terms,
      // Over years, since the index keeps each period apart.
      updatedAt: new Date(1e12 - age * 4 * 60 * 60_000),
      keys: patientKeysOf(details),
    }
  })
  const tokens = new Set(everyone.flatMap(({ keys }) => keys.surnames))
  await server.db.insert(facilities).values(
    facilityIds.map(id => ({
      id,
      code: id,
      name: id,
      district: 'Ugu',
      province: 'KwaZulu-Natal',
      type: 'clinic' as const,
    })),
  )
  await server.db.insert(patients).values(everyone)
  await server.db.insert(surnameTable).values([...tokens].map(token => ({ token })))
  const viewers = await Promise.all(
    [facilityIds.slice(0, 2), facilityIds.slice(0, 420)].map(async linked => ({
      linked,
      user: await server.asNew('district-official', linked),
    })),
  )

  const part = fc.oneof({ arbitrary: text('aaabbe', 1, 5), weight: 5 }, birth, text('01', 3, 6))
  await fc.assert(
    fc.asyncProperty(
      fc.array(part, { minLength: 1, maxLength: 3 }),
      fc.nat(1),
      async (parts, viewer) => {
        const { user, linked } = viewers[viewer]!
        const readings = readPatientQuery(parts.join(' '), dayOf(Date.now()))
        const scan = everyone
          .filter(({ facilityId }) => linked.includes(facilityId))
          .map(({ id, keys }) => ({ id, score: patientScore(readings, keys) }))
          .filter(({ score }) => score > 0)
          .sort((first, second) => second.score - first.score)
        const found = await search(user, parts.join(' '))
        expect(found.map(({ id }) => id)).toEqual(scan.slice(0, 20).map(({ id }) => id))
      },
    ),
    { numRuns: 100, seed: 1 },
  )
})
