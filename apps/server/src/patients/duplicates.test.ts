import { dayOf } from '@mcr/domain'
import { beforeAll, describe, expect, it } from 'vitest'
import { useTestServer, type TestUser } from '../test/harness'

const server = useTestServer()
let nurse: TestUser, doctor: TestUser
beforeAll(async () => {
  nurse = await server.as('nurse')
  doctor = await server.as('doctor')
})

async function notify(patient: object, overrides = {}) {
  const sent = server.newCase({ patient, ...overrides })
  const { status, body } = await doctor.post('/cases', sent)
  expect(status).toBe(201)
  return { ...sent, reference: body.reference }
}

const check = (user: TestUser, patient: object, condition = 'MEASLES') =>
  user.post(
    '/cases/duplicates',
    server.newCase({ patient, conditionId: server.conditionId(condition) }),
  )
const found = async (patient: object) => (await check(nurse, patient)).body.items.length

it('knows a patient with only a name and an age by their record', async () => {
  const { patient } = await notify({ surname: 'Gogo', dateOfBirth: null, estimatedAgeYears: 80 })
  expect(await found(patient)).toBe(1)
  expect(await found({ ...patient, id: crypto.randomUUID() })).toBe(0)
})

it('tells twins and namesakes apart by sex, folder or ID number', async () => {
  const twin = { surname: 'Twin', dateOfBirth: '2025-02-01' }
  await notify({ ...twin, folderNumber: 'F101', idType: 'passport', idNumber: 'FN101' })
  expect(await found({ ...twin, id: undefined, sex: undefined })).toBe(1)
  for (const differs of [{ sex: 'male' }, { folderNumber: 'F102' }, { idNumber: 'FN102' }])
    expect(await found({ ...twin, ...differs })).toBe(0)
})

it('leaves out a withdrawn case', async () => {
  const sent = await notify({ surname: 'Withdrawn' })
  await doctor.post('/cases', { ...sent, version: 1, format: 2, withdrawalReason: 'A mistake' })
  expect(await found(sent.patient)).toBe(0)
})

it("tells of the patient's death only to those who may see that case", async () => {
  const dateOfDeath = dayOf(server.context.now())
  const { patient, reference } = await notify({ surname: 'Late' }, { outcome: 'died', dateOfDeath })
  expect((await check(doctor, patient, 'MALARIA')).body.death).toEqual({ dateOfDeath, reference })
  expect((await check(nurse, patient, 'MALARIA')).body).toEqual({ items: [], nextCursor: null })
})

describe("asking about each condition for a colleague's patient", () => {
  const CONDITIONS = ['CHOLERA', 'MALARIA', 'PLAGUE', 'RABIES', 'MPOX', 'ANTHRAX']

  it('gets three answers, even when all are asked at once', async () => {
    const { patient } = await notify({ surname: 'Rushed' })
    const answers = await Promise.all(CONDITIONS.map(code => check(nurse, patient, code)))
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429, 429, 429])
  })

  it('is refused for a day, however the patient is named, and for that user and patient alone', async () => {
    const { patient } = await notify({
      surname: 'Private',
      folderNumber: 'P-1',
      idType: 'passport',
      idNumber: 'FN777777',
    })
    const nobody = { surname: 'X', dateOfBirth: null }
    const ways = [
      { surname: 'Private' },
      { ...nobody, folderNumber: 'p1' },
      { ...nobody, id: patient.id },
    ]
    for (const [place, way] of ways.entries())
      expect((await check(nurse, way, CONDITIONS[place])).status).toBe(200)

    const refused = await check(nurse, { ...nobody, idNumber: 'FN777777' })
    expect(refused.status).toBe(429)
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(86_000)
    expect((await check(nurse, patient, 'CHOLERA')).status).toBe(200)
    expect((await check(nurse, { surname: 'Another' })).status).toBe(200)
    expect((await check(doctor, patient)).status).toBe(200)

    server.advance(24 * 60 * 60_000)
    expect((await check(await server.as('nurse'), patient)).body.items).toHaveLength(1)
  })
})
