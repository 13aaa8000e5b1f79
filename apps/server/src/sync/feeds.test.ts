import { addToDay, dayOf } from '@mcr/domain'
import { eq, sql } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { touchCase } from '../cases/touchCase'
import { cases, facilities } from '../db/schema'
import { onPostgres } from '../test/database'
import { useTestServer, type TestUser } from '../test/harness'

const server = useTestServer()
const newNurse = () => server.asNew('nurse', ['DEMO-CLINIC'])

async function notify(user: TestUser, overrides = {}) {
  const sent = server.newCase(overrides)
  expect((await user.post('/cases', sent)).status).toBe(201)
  return sent.id as string
}

async function readAll(user: TestUser, query: string, betweenPages = async () => {}) {
  const ids: string[] = []
  for (let cursor = ''; ; await betweenPages()) {
    const { body } = await user.get(`/cases?limit=2&${query}${cursor}`)
    ids.push(...body.items.map((item: any) => item.id))
    if (!body.nextCursor) return { ids, point: body.syncPoint as string }
    cursor = `&cursor=${body.nextCursor}`
  }
}
const changes = (user: TestUser, since: string, betweenPages?: () => Promise<void>) =>
  readAll(user, `mine=true&changedSince=${since}`, betweenPages)

describe('the list of cases', () => {
  it('is paged newest first, undisturbed by cases that arrive meanwhile', async () => {
    const nurse = await newNurse()
    const ids = []
    for (let n = 0; n < 5; n++) ids.unshift(await notify(nurse))
    expect((await readAll(nurse, '', async () => void (await notify(nurse)))).ids).toEqual(ids)
  })

  it('filters by facility, condition, author and diagnosis days, both ends included', async () => {
    const official = await server.asNew('district-official', ['DEMO-CLINIC', 'DEMO-HOSP'])
    const day = (n: number) => addToDay('2020-03-01', n)
    const [conditionId, facilityId] = [
      server.conditionId('CHOLERA'),
      server.facilityId('DEMO-HOSP'),
    ]
    const first = await notify(official, { diagnosisDate: day(0), conditionId })
    const second = await notify(official, { diagnosisDate: day(1), facilityId })
    const third = await notify(await newNurse(), { diagnosisDate: day(2), conditionId })
    const found = async (query: string) => (await readAll(official, query)).ids
    expect(await found(`from=${day(1)}&to=${day(2)}`)).toEqual([third, second])
    expect(await found(`to=${day(1)}`)).toEqual([second, first])
    expect(await found(`conditionId=${conditionId}`)).toEqual([third, first])
    expect(await found(`facilityId=${facilityId}`)).toEqual([second])
    expect(await found('mine=true')).toEqual([second, first])
    expect(await found(`from=${addToDay(dayOf(Date.now()), 1)}`)).toEqual([])
  })

  it.each([0, 450])('shows an official the same with %i more links in the area', async more => {
    const ids = Array.from({ length: more }, () => crypto.randomUUID())
    const place = { district: 'City of Tshwane', province: 'Gauteng', type: 'clinic' as const }
    if (more)
      await server.db
        .insert(facilities)
        .values(ids.map(id => ({ id, code: id, name: id, ...place })))
    const official = await server.asNew('district-official', ['DEMO-CLINIC', 'DEMO-FAR', ...ids])
    const colleague = await server.asNew('nurse', ['DEMO-CLINIC', 'DEMO-HOSP', 'DEMO-FAR'])
    const diagnosisDate = addToDay('2010-01-01', more)
    const at = (user: TestUser, code: string) =>
      notify(user, { facilityId: server.facilityId(code), diagnosisDate })
    const inArea = await at(colleague, 'DEMO-CLINIC')
    const ownFarAway = await at(official, 'DEMO-FAR')
    await at(colleague, 'DEMO-FAR')
    await at(colleague, 'DEMO-HOSP')
    const found = async () =>
      (await readAll(official, `from=${diagnosisDate}&to=${diagnosisDate}`)).ids
    expect(await found()).toEqual([ownFarAway, inArea])
    await server.unlink(official.id, 'DEMO-FAR')
    expect(await found()).toEqual([inArea])
  })

  it('keeps the order received for days whose cases came in far apart', async () => {
    const nurse = await newNurse()
    const ids = []
    // Serial numbers on both sides of the edges between the index's runs.
    for (const serial of [4095, 4096, 4097, 8191, 30_000, 30_001, 30_002, 90_000]) {
      await server.db.execute(sql`select setval('case_serials', ${serial}, false)`)
      ids.unshift(await notify(nurse, { diagnosisDate: addToDay('2018-05-01', serial % 3) }))
    }
    await notify(nurse, { diagnosisDate: '2018-05-04' })
    expect((await readAll(nurse, 'from=2018-05-01&to=2018-05-03')).ids).toEqual(ids)
  })
})

describe('the changes feed', () => {
  it('gives everything at the start, and afterwards only what changed', async () => {
    const nurse = await newNurse()
    const ids = [await notify(nurse), await notify(nurse), await notify(nurse)]
    const first = await changes(nurse, 'start')
    expect(first.ids).toEqual(ids)
    expect((await changes(nurse, first.point)).ids).toEqual([])

    await (
      await server.as('official')
    ).post(`/cases/${ids[1]}/return`, { reason: 'Why?', version: 1 })
    const { items } = (await nurse.get(`/cases?changedSince=${first.point}`)).body
    expect(items).toMatchObject([
      { id: ids[1], status: 'returned', events: [{}, { note: 'Why?' }] },
    ])
  })

  it('gives next time a case that changed after its page was read', async () => {
    const nurse = await newNurse()
    const ids = [await notify(nurse), await notify(nurse), await notify(nurse)]
    const { point } = await changes(nurse, 'start', () => touchCase(server.db, ids[0]!))
    expect((await changes(nurse, point)).ids).toEqual([ids[0]])
  })

  // PGlite runs one transaction at a time.
  it.runIf(onPostgres)('misses no change that commits after a later one', async () => {
    const nurse = await newNurse()
    const slow = await notify(nurse)
    const { point: before } = await changes(nurse, 'start')
    const during = await server.db.transaction(async tx => {
      await touchCase(tx, slow)
      const quick = await notify(nurse)
      const seen = await changes(nurse, before)
      expect(seen.ids).toEqual([quick])
      return seen.point
    })
    expect((await nurse.get(`/sync?cases=${during}`)).body.casesChanged).toBe(true)
    expect((await changes(nurse, during)).ids).toContain(slow)
  })

  it('gives once, not for ever, a restored case whose transaction id lies ahead', async () => {
    const nurse = await newNurse()
    const id = await notify(nurse)
    await server.db
      .update(cases)
      .set({ changedIn: sql`'900000000000'` })
      .where(eq(cases.id, id))
    const { ids, point } = await changes(nurse, '12345-900000000001')
    expect(ids).toEqual([id])
    expect((await changes(nurse, point)).ids).toEqual([])
  })

  it('starts over after a link was removed and restored', async () => {
    const nurse = await newNurse()
    const id = await notify(nurse)
    await server.unlink(nurse.id, 'DEMO-CLINIC')
    const { point } = await changes(nurse, 'start')
    await server.link(nurse.id, 'DEMO-CLINIC')
    expect((await changes(nurse, point)).ids).toEqual([id])
  })
})

describe('recent patients', () => {
  it("are the home facility's of the last 90 days, and then only the changed ones", async () => {
    const username = await server.addUser('nurse', ['DEMO-FAR', 'DEMO-HOSP'])
    const meet = async (surname: string, code = 'DEMO-FAR') =>
      notify(await server.as(username), {
        facilityId: server.facilityId(code),
        patient: { surname },
      })
    const recent = async (since: string) => {
      const { body } = await (
        await server.as(username)
      ).get(`/patients/recent?changedSince=${since}`)
      return { surnames: body.items.map((item: any) => item.surname), point: body.syncPoint }
    }
    await meet('Old')
    server.advance(91 * 24 * 60 * 60_000)
    await meet('New')
    await meet('Elsewhere', 'DEMO-HOSP')
    const { surnames, point } = await recent('start')
    expect(surnames).toEqual(['New'])
    await meet('Newer')
    expect((await recent(point)).surnames).toEqual(['Newer'])
  })
})

describe('the sync state', () => {
  it('says which downloads are out of date', async () => {
    const nurse = await newNurse()
    const points = `cases=${(await changes(nurse, 'start')).point}&patients=${(await nurse.get('/patients/recent')).body.syncPoint}`
    const state = async () => (await nurse.get(`/sync?${points}`)).body
    expect(await state()).toMatchObject({ casesChanged: false, patientsChanged: false })
    await notify(await newNurse())
    expect(await state()).toMatchObject({ casesChanged: false, patientsChanged: true })
    await notify(nurse)
    expect(await state()).toMatchObject({ casesChanged: true })
  })

  it('has a user tag that changes with the profile, the role and the links', async () => {
    const nurse = await newNurse()
    const tags = new Set()
    const look = async () => tags.add((await nurse.get('/sync')).body.userTag).size
    expect([await look(), await look()]).toEqual([1, 1])
    await nurse.patch('/me', { jobTitle: 'Matron' })
    expect(await look()).toBe(2)
    await server.link(nurse.id, 'DEMO-HOSP')
    expect(await look()).toBe(3)
    await server.setUser(nurse.user.username, { roleId: server.roleId('clinician') })
    expect(await look()).toBe(4)
  })

  it('has a reference tag that changes with the reference data, as its ETag does', async () => {
    const nurse = await newNurse()
    const { body, headers } = await nurse.get('/reference')
    const again = () => nurse.get('/reference', { 'if-none-match': headers.etag })
    const tag = async () => (await nurse.get('/sync')).body.referenceTag
    const before = await tag()
    expect(body.conditions).toHaveLength(57)
    expect((await again()).status).toBe(304)

    await server.db
      .update(facilities)
      .set({ name: 'Renamed' })
      .where(eq(facilities.code, 'DEMO-FAR'))
    expect(await tag()).not.toBe(before)
    expect((await again()).body.facilities).toContainEqual(
      expect.objectContaining({ name: 'Renamed' }),
    )
  })
})
