import { addToDay, CASE_SORTS, dayOf } from '@mcr/domain'
import { eq } from 'drizzle-orm'
import { beforeAll, describe, expect, test } from 'vitest'
import { auditEntries, facilities } from '../db/schema'
import { useTestServer, type TestUser } from '../test/harness'

const surnamesOf = (page: any) => page.items.map((item: any) => item.patient.surname)

/** Follows the cursor to the end. */
async function everyPage(
  user: TestUser,
  query: string,
  betweenPages?: (page: any) => Promise<void>,
) {
  const surnames: string[] = []
  for (let cursor: string | null = ''; cursor !== null;) {
    const { status, body }: any = await user.get(`/cases?${query}${cursor && `&cursor=${cursor}`}`)
    expect(status).toBe(200)
    expect('total' in body).toBe(cursor === '')
    surnames.push(...surnamesOf(body))
    await betweenPages?.(body)
    cursor = body.nextCursor
  }
  return surnames
}

describe('the list of cases', () => {
  const server = useTestServer()
  const daysAgo = (days: number) => addToDay(dayOf(Date.now()), -days)
  const sent: Record<string, any> = {}
  let official: TestUser

  beforeAll(async () => {
    const setSubDistrict = (code: string, subDistrict: string | null) =>
      server.db.update(facilities).set({ subDistrict }).where(eq(facilities.code, code))
    await setSubDistrict('DEMO-CLINIC', 'North')
    await setSubDistrict('DEMO-HOSP', null)
    const doctor = await server.as('doctor')
    official = await server.asNew('district-official', ['DEMO-HOSP', 'DEMO-CLINIC', 'DEMO-FAR'])
    async function notify(by: TestUser, surname: string, { patient, ...rest }: any) {
      sent[surname] = server.newCase({ patient: { surname, ...patient }, ...rest })
      expect((await by.post('/cases', sent[surname])).status).toBe(201)
    }
    const passport = { idType: 'passport', idNumber: 'FN123456' }
    const hospital = { facilityId: server.facilityId('DEMO-HOSP') }
    const { district } = official.user.facilities.find(({ code }: any) => code === 'DEMO-HOSP')

    await notify(doctor, 'Zulu', {
      patient: { dateOfBirth: daysAgo(200), locality: 'Kanana', district },
      onsetDate: daysAgo(12),
      diagnosisDate: daysAgo(10),
    })
    await notify(doctor, 'Ábrahams', {
      ...hospital,
      patient: { sex: 'male', dateOfBirth: '1950-01-01', locality: 'KANANA', district: 'Vhembe' },
      conditionId: server.conditionId('Cholera'),
      householdId: sent.Zulu.id,
      outcome: 'died',
      dateOfDeath: daysAgo(0),
    })
    await notify(doctor, 'de Wet', {
      ...hospital,
      patient: { district: 'Unknown', ...passport },
      conditionId: server.conditionId('Tetanus'),
      diagnosisDate: daysAgo(3),
    })
    await doctor.post('/cases', {
      ...sent['de Wet'],
      version: 1,
      format: 2,
      withdrawalReason: 'Error',
    })
    await notify(official, 'Far', { facilityId: server.facilityId('DEMO-FAR'), patient: passport })
    await notify(await server.as('farnurse'), 'Unseen', {
      facilityId: server.facilityId('DEMO-FAR'),
    })
    await official.post(`/cases/${sent.Zulu.id}/return`, { version: 1, reason: 'Address?' })
    await official.post(`/cases/${sent.Ábrahams.id}/classify`, {
      version: 1,
      classification: 'confirmed',
    })
  })

  test.each([
    ['', ['Far', 'de Wet', 'Ábrahams', 'Zulu']],
    [`from=${daysAgo(10)}&to=${daysAgo(3)}`, ['de Wet', 'Zulu']],
    [`onsetFrom=${daysAgo(12)}&onsetTo=${daysAgo(12)}`, ['Zulu']],
    ['hasOnset=false', ['Far', 'de Wet', 'Ábrahams']],
    ['province=Gauteng', ['de Wet', 'Ábrahams', 'Zulu']],
    ['district=City of Tshwane', ['de Wet', 'Ábrahams', 'Zulu']],
    ['subDistrict=North', ['Zulu']],
    ['district=City of Tshwane&subDistrict=-', ['de Wet', 'Ábrahams']],
    ['locality=kanana', ['Ábrahams', 'Zulu']],
    ['locality=-', ['Far', 'de Wet']],
    ['livesElsewhere=true', ['Ábrahams']],
    ['category=category2', ['de Wet']],
    ['outcome=died', ['Ábrahams']],
    ['death=true', ['Ábrahams']],
    ['sex=male', ['Ábrahams']],
    ['ageGroup=under1', ['Zulu']],
    ['ageGroup=65plus', ['Ábrahams']],
    ['status=returned', ['Zulu']],
    ['classification=confirmed', ['Ábrahams']],
    ['withdrawn=true', ['de Wet']],
    ['counted=true', ['Ábrahams', 'Zulu']],
    ['counted=false', ['de Wet']],
    ['onTime=false', ['Zulu']],
    ['mine=true', ['Far']],
    ['mine=false', ['Far', 'de Wet', 'Ábrahams', 'Zulu']],
  ])('"%s" gives the matching cases in view, with their total', async (query, expected) => {
    expect(await everyPage(official, `${query}&limit=1`)).toEqual(expected)
    for (const limit of [1, 50])
      expect((await official.get(`/cases?${query}&limit=${limit}`)).body.total).toBe(
        expected.length,
      )
  })

  test('a patient’s and a household’s cases can be listed', async () => {
    expect(await everyPage(official, `patientId=${sent.Zulu.patient.id}`)).toEqual(['Zulu'])
    expect(await everyPage(official, `patientId=${sent.Far.patient.id}`)).toEqual(['Far', 'de Wet'])
    expect(await everyPage(official, `patientId=${sent.Unseen.patient.id}`)).toEqual([])
    expect(await everyPage(official, `householdId=${sent.Zulu.id}`)).toEqual(['Ábrahams', 'Zulu'])
  })

  test.each(CASE_SORTS)('sorts by %s both ways, page by page', async sort => {
    const facilityName = (surname: string) =>
      official.user.facilities.find(({ id }: any) => id === sent[surname].facilityId).name
    const received = ['Zulu', 'Ábrahams', 'de Wet', 'Far']
    const ascending = {
      received,
      diagnosis: ['Zulu', 'de Wet', 'Ábrahams', 'Far'],
      patient: ['Ábrahams', 'de Wet', 'Far', 'Zulu'],
      condition: ['Ábrahams', 'Zulu', 'Far', 'de Wet'],
      facility: received.toSorted((a, b) => facilityName(a).localeCompare(facilityName(b))),
    }[sort]
    expect(await everyPage(official, `sort=${sort}&order=asc&limit=1`)).toEqual(ascending)
    expect(await everyPage(official, `sort=${sort}&order=desc&limit=1`)).toEqual(
      ascending.toReversed(),
    )
  })

  test('a reporter can list which of her own cases are counted', async () => {
    const doctor = await server.as('doctor')
    expect(await everyPage(doctor, 'counted=true')).toEqual(['Ábrahams', 'Zulu'])
    expect(await everyPage(doctor, 'counted=false')).toEqual(['de Wet'])
  })

  test('infection control lists everyone’s cases at its own facility', async () => {
    expect(await everyPage(await server.as('ipc'), '')).toEqual(['de Wet', 'Ábrahams'])
  })

  test('counts by condition agree with the list, and cannot be asked of one patient', async () => {
    const { body } = await official.get(`/cases/counts?counted=true&from=${daysAgo(6)}`)
    expect(body.items).toEqual([
      { conditionId: server.conditionId('Cholera'), cases: 1, deaths: 1 },
    ])
    expect((await (await server.as('nurse')).get('/cases/counts')).body.items).toEqual([])
    expect((await official.get('/cases/counts?q=Zulu')).status).toBe(422)
  })

  test('a filter that cannot be read is refused by name', async () => {
    const { status, body } = await official.get('/cases?counted=yes&ageGroup=old')
    expect([status, Object.keys(body.fields).sort()]).toEqual([422, ['ageGroup', 'counted']])
  })

  test('a cursor is refused in another order than its own', async () => {
    const { nextCursor } = (await official.get('/cases?limit=1')).body
    for (const order of ['sort=patient', 'attention=true']) {
      const { status, body } = await official.get(`/cases?${order}&cursor=${nextCursor}`)
      expect([status, Object.keys(body.fields)]).toEqual([422, ['cursor']])
    }
  })
})

describe('the list of cases that need attention', () => {
  const server = useTestServer()
  const death = () => ({ outcome: 'died', dateOfDeath: dayOf(server.context.now()) })
  const acknowledge = (user: TestUser, { items }: any) =>
    user.post('/cases/acknowledge', {
      cases: items.map(({ id, version }: any) => ({ id, version })),
    })
  let nurse: TestUser
  let official: TestUser
  beforeAll(async () => {
    nurse = await server.as('nurse')
    official = await server.as('official')
  })

  async function notify(surname: string, condition: string, rest = {}) {
    server.advance(1000)
    const sent = server.newCase({
      patient: { surname },
      conditionId: server.conditionId(condition),
      ...rest,
    })
    expect((await nurse.post('/cases', sent)).status).toBe(201)
    return sent
  }

  test('puts the rarest first, then deaths, then the longest waiting, and loses none as pages are cleared', async () => {
    for (const surname of ['Cholera A', 'Cholera B', 'Cholera C']) await notify(surname, 'Cholera')
    await notify('Cholera death', 'Cholera', death())
    for (const surname of ['Measles A', 'Measles B']) await notify(surname, 'Measles')
    await notify('Plague', 'Plague')
    await notify('Tetanus death', 'Tetanus', death())
    await notify('Tetanus alive', 'Tetanus')
    const inOrder = [
      ...['Tetanus death', 'Plague', 'Measles A', 'Measles B'],
      ...['Cholera death', 'Cholera A', 'Cholera B', 'Cholera C'],
    ]

    expect(await everyPage(official, 'attention=true')).toEqual(inOrder)
    expect(await everyPage(official, 'attention=true&limit=1')).toEqual(inOrder)
    expect((await official.get('/cases?attention=true&limit=1')).body.total).toBe(8)
    expect(await everyPage(official, 'attention=true&outcome=died')).toEqual([
      'Cholera death',
      'Tetanus death',
    ])
    expect(await everyPage(official, 'attention=true&sort=patient')).toEqual(
      inOrder.toSorted((a, b) => a.localeCompare(b)),
    )
    expect(await everyPage(nurse, 'attention=true')).toEqual([])

    const clear = async (page: any) => void (await acknowledge(official, page))
    expect(await everyPage(official, 'attention=true&limit=3', clear)).toEqual(inOrder)
    expect((await official.get('/attention')).body).toMatchObject({ count: 0, latest: null })
  })

  test('the poll changes only with the official’s own cases, and names none', async () => {
    const poll = async () => (await official.get('/attention')).body
    const quiet = await poll()
    const far = server.newCase({ facilityId: server.facilityId('DEMO-FAR') })
    await (await server.as('farnurse')).post('/cases', far)
    expect(await poll()).toEqual(quiet)
    for (const scope of ['district', 'province', 'national'])
      for (const [facility, count] of [
        ['DEMO-CLINIC', 0],
        ['DEMO-FAR', 1],
      ] as const) {
        const other = await server.asNew(`${scope}-official`, [facility])
        expect((await other.get('/attention')).body.count).toBe(count)
      }

    await notify('Routine', 'Tetanus')
    expect(await poll()).toEqual({ ...quiet, tag: expect.not.stringMatching(quiet.tag) })

    const sent = await notify('Urgent', 'Cholera')
    const waiting = await poll()
    expect(waiting).toEqual({
      count: 1,
      deaths: 0,
      latest: expect.any(String),
      tag: expect.any(String),
    })
    server.advance(1000)
    await nurse.post('/cases/batch', { cases: [sent] })
    expect(await poll()).toEqual(waiting)

    await nurse.post('/cases', { ...sent, version: 1, ...death() })
    const died = await poll()
    expect(died).toMatchObject({ count: 1, deaths: 1, tag: expect.not.stringMatching(waiting.tag) })
    expect(died.latest > waiting.latest).toBe(true)
    await acknowledge(official, (await official.get('/cases?attention=true')).body)
  })

  test('watching leaves no audit entry until a case is shown', async () => {
    const before = await server.db.$count(auditEntries)
    for (const path of ['/attention', '/cases?attention=true', '/cases/counts'])
      expect((await official.get(path)).status).toBe(200)
    expect(await server.db.$count(auditEntries)).toBe(before)
    await official.get('/cases')
    await official.get('/cases?q=nobody')
    expect(await server.db.$count(auditEntries)).toBe(before + 2)
  })
})
