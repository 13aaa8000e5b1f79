import { dayOf } from '@mcr/domain'
import { beforeAll, describe, expect, it } from 'vitest'
import { facilities, forms, links, requests, roles, users } from '../db/schema'
import { PASSWORD, useTestServer, type Answer, type TestUser } from '../test/harness'
import { operationsOf } from '../test/operations'

const server = useTestServer()

/** Where each facility lies, seen from home, and whether the user under test is linked to it. */
const PLACES = {
  home: { linked: true, district: 'City of Tshwane', province: 'Gauteng' },
  linked: { linked: true, district: 'City of Tshwane', province: 'Gauteng' },
  unlinked: { linked: false, district: 'City of Tshwane', province: 'Gauteng' },
  otherDistrict: { linked: true, district: 'Sedibeng', province: 'Gauteng' },
  otherProvince: { linked: true, district: 'Vhembe', province: 'Limpopo' },
  farAndUnlinked: { linked: false, district: 'Vhembe', province: 'Limpopo' },
}
type Place = keyof typeof PLACES
const EVERYWHERE = Object.keys(PLACES) as Place[]
const LINKED = EVERYWHERE.filter(place => PLACES[place].linked)

/** Where a user reads colleagues' cases, decides on them, finds patients and manages people. */
type Reach = Record<'reads' | 'decides' | 'patients' | 'manages', Place[]>

// Written out, not derived, so that the test does not share a mistake with the rules.
const REPORTER: Reach = { reads: [], decides: [], patients: LINKED, manages: [] }
const official = (at: Place[]): Reach => ({ reads: at, decides: at, patients: at, manages: [] })
const DISTRICT = official(['home', 'linked'])
const PROVINCE = official(['home', 'linked', 'otherDistrict'])
const ROLES: Record<string, Reach> = {
  nurse: REPORTER,
  clinician: REPORTER,
  'infection-control': { ...REPORTER, reads: LINKED },
  'facility-approver': { ...REPORTER, manages: LINKED },
  'district-official': DISTRICT,
  'district-approver': { ...DISTRICT, manages: ['home', 'linked', 'unlinked'] },
  'province-official': PROVINCE,
  'province-approver': { ...PROVINCE, manages: ['home', 'linked', 'unlinked', 'otherDistrict'] },
  'national-official': official(LINKED),
  'national-approver': { ...official(LINKED), manages: EVERYWHERE },
}

const facilityIds = {} as Record<Place, string>
const colleagues = {} as Record<Place, TestUser>
/** An official who is linked to every place. */
let overseer: TestUser
const formId = crypto.randomUUID()

beforeAll(async () => {
  for (const place of EVERYWHERE) {
    facilityIds[place] = crypto.randomUUID()
    await server.db.insert(facilities).values({
      ...PLACES[place],
      id: facilityIds[place],
      code: place,
      name: place,
      type: 'clinic',
    })
    colleagues[place] = await server.asNew('nurse', [facilityIds[place]])
    // Enough for a signal at every place.
    for (let n = 0; n < 3; n++) await caseBy(colleagues[place], place)
  }
  overseer = await server.asNew('national-official', Object.values(facilityIds))
  await server.db.insert(forms).values({
    id: formId,
    title: 'Form',
    category: 'General',
    fileKey: 'k',
    version: '1',
    file: Buffer.from('%PDF'),
  })
})

const caseAt = (place: Place) =>
  server.newCase({
    facilityId: facilityIds[place],
    patient: { folderNumber: `F1${crypto.randomUUID().slice(0, 8)}` },
  })

async function caseBy(author: TestUser, place: Place) {
  const sent = caseAt(place)
  expect((await author.post('/cases', sent)).status).toBe(201)
  return sent
}

/** The colleague edits a case that is no longer hers, which leaves a change to decide on. */
async function proposalAt(place: Place) {
  const sent = await caseBy(colleagues[place], place)
  await overseer.post(`/cases/${sent.id}/reassign`, { userId: overseer.id })
  await colleagues[place].post('/cases', { ...sent, version: 1, notes: 'Worse' })
  const { proposals, version } = (await overseer.get(`/cases/${sent.id}`)).body
  return { path: `/cases/${sent.id}/proposals/${proposals[0].id}`, version }
}

async function requestFrom(place: Place) {
  const id = crypto.randomUUID()
  await server.db.update(requests).set({ status: 'rejected' })
  await server.db.insert(requests).values({
    id,
    type: 'role',
    requesterId: colleagues[place].id,
    targetRoleId: server.roleId('nurse'),
    justification: 'x',
  })
  return id
}

/** Whether the call went through. A refusal must be one of `statuses`, and show nothing else. */
function granted({ status, body }: Pick<Answer, 'status' | 'body'>, ...statuses: number[]) {
  if (status < 300) return true
  expect(statuses).toContain(status)
  expect(Object.keys(body)).toEqual(['code', 'message'])
  return false
}
const lists = ({ body }: Answer, id: string) => body.items.some((item: any) => item.id === id)

async function isOnAnyPage(
  user: TestUser,
  path: string,
  id: string,
  cursor = '',
): Promise<boolean> {
  const answer = await user.get(path + cursor)
  const next = answer.body.nextCursor
  return lists(answer, id) || (next !== null && isOnAnyPage(user, path, id, `&cursor=${next}`))
}

interface Row {
  /** Needs no token. */
  open?: true
  /** The places at which `attempt` must succeed. It must fail at the others. */
  at: (reach: Reach) => Place[]
  attempt: (user: TestUser, place: Place, theirs: any) => Promise<boolean>
}

const anywhere = (attempt: (user: TestUser) => Promise<Answer>): Row => ({
  at: () => EVERYWHERE,
  attempt: async (user, place) => place !== 'home' || granted(await attempt(user)),
})
/** For a call that would end the session: it is let in as far as the check of `field`. */
const asFarAs = (field: string, attempt: (user: TestUser) => Promise<Answer>): Row => ({
  at: () => EVERYWHERE,
  attempt: async (user, place) => place !== 'home' || field in (await attempt(user)).body.fields,
})
const onRequests = (attempt: (user: TestUser, id: string) => Promise<boolean>): Row => ({
  at: reach => reach.manages,
  attempt: async (user, place) => attempt(user, await requestFrom(place)),
})
const onStaff = (attempt: (user: TestUser, id: string, place: Place) => Promise<Answer>): Row => ({
  at: reach => reach.manages,
  attempt: async (user, place) => {
    const id = crypto.randomUUID()
    await server.db.insert(users).values({
      id,
      username: id,
      fullName: 'Staff',
      passwordHash: '',
      status: 'active',
      roleId: server.roleId('nurse'),
      activeFacilityId: facilityIds[place],
    })
    await server.db.insert(links).values({ userId: id, facilityId: facilityIds[place] })
    return granted(await attempt(user, id, place), 403, 404)
  },
})
const decision = (
  attempt: (user: TestUser, theirs: any, place: Place) => Promise<Answer>,
): Row => ({
  at: reach => reach.decides,
  attempt: async (user, place, theirs) => granted(await attempt(user, theirs, place), 403, 404),
})
const undecided: Partial<Record<Place, Awaited<ReturnType<typeof proposalAt>>>> = {}
const onProposal = (verb: string): Row =>
  decision(async (user, _, place) => {
    const { path, version } = (undecided[place] ??= await proposalAt(place))
    const answer = await user.post(`${path}/${verb}`, { version })
    if (answer.status === 200) undecided[place] = undefined
    return answer
  })
/** A figure that must count a colleague's case only where the user may read it. */
const figure = (
  ask: (user: TestUser, facilityId: string) => Promise<Answer>,
  counts: (answer: Answer, theirs: any) => boolean,
): Row => ({
  at: reach => reach.reads,
  attempt: async (user, place, theirs) => {
    const answer = await ask(user, facilityIds[place])
    return granted(answer, 403) && counts(answer, theirs)
  },
})

const TABLE: Record<string, Row> = {
  'GET /health': { open: true, ...anywhere(user => user.get('/health')) },
  'GET /openapi.json': { open: true, ...anywhere(user => user.get('/openapi.json')) },
  'POST /auth/login': {
    open: true,
    ...anywhere(user =>
      user.post('/auth/login', { username: user.user.username, password: PASSWORD }),
    ),
  },
  'POST /auth/reset': {
    open: true,
    ...asFarAs('code', user =>
      user.post('/auth/reset', { username: user.user.username, code: '00000000', next: PASSWORD }),
    ),
  },
  'POST /me/password': asFarAs('next', user =>
    user.post('/me/password', { current: PASSWORD, next: PASSWORD }),
  ),
  'GET /sync': anywhere(user => user.get('/sync')),
  'GET /me': anywhere(user => user.get('/me')),
  'PATCH /me': anywhere(user => user.patch('/me', { jobTitle: 'Sister' })),
  'GET /reference': anywhere(user => user.get('/reference')),
  'GET /forms': anywhere(user => user.get('/forms')),
  'GET /forms/{id}/file': anywhere(user => user.get(`/forms/${formId}/file`)),
  'POST /requests': anywhere(user =>
    user.post('/requests', {
      type: 'link',
      targetFacilityId: facilityIds.unlinked,
      justification: 'x',
    }),
  ),
  'GET /patients': {
    at: reach => reach.patients,
    attempt: async (user, _, { patient }) =>
      lists(await user.get(`/patients?q=${patient.folderNumber}`), patient.id),
  },
  'GET /patients/recent': {
    at: () => ['home'],
    attempt: async (user, _, { patient }) => lists(await user.get('/patients/recent'), patient.id),
  },
  'GET /cases': {
    at: reach => reach.reads,
    attempt: async (user, place, { id }) => {
      const queries = ['', `facilityId=${facilityIds[place]}`, 'changedSince=start']
      const seen = await Promise.all(
        queries.map(query => isOnAnyPage(user, `/cases?limit=200&${query}`, id)),
      )
      expect(new Set(seen).size).toBe(1)
      return seen[0]
    },
  },
  'GET /cases/counts': figure(
    (user, id) => user.get(`/cases/counts?facilityId=${id}`),
    ({ body }) => body.items.length > 0,
  ),
  'GET /summary': figure(
    (user, id) => user.get(`/summary?facilityId=${id}`),
    ({ body }) => body.total > 0,
  ),
  'GET /summary/facilities': figure(
    (user, id) => user.get(`/summary/facilities?facilityId=${id}`),
    ({ body }) => body.items.length > 0,
  ),
  'GET /summary/week': figure(
    (user, id) => user.get(`/summary/week?facilityId=${id}&week=${dayOf(server.context.now())}`),
    ({ body }) => body.all.total > 0,
  ),
  'GET /signals': figure(
    (user, id) => user.get(`/signals?facilityId=${id}`),
    ({ body }) => body.items.length > 0,
  ),
  'POST /cases/export': figure(
    (user, facilityId) => user.post('/cases/export', { type: 'csv', facilityId }),
    ({ raw }, { id }) => raw.includes(id),
  ),
  'GET /attention': {
    at: reach => reach.decides,
    attempt: async (user, place) => {
      const before = await user.get('/attention')
      if (!granted(before, 403)) return false
      await caseBy(colleagues[place], place)
      return (await user.get('/attention')).body.count > before.body.count
    },
  },
  'GET /cases/{id}': {
    at: reach => reach.reads,
    attempt: async (user, _, { id }) => granted(await user.get(`/cases/${id}`), 404),
  },
  'POST /cases/duplicates': {
    at: () => LINKED,
    attempt: async (user, _, theirs) => {
      const patient = { ...theirs.patient, dateOfBirth: null }
      return (
        (await user.post('/cases/duplicates', { ...theirs, patient, id: crypto.randomUUID() })).body
          .items.length > 0
      )
    },
  },
  'POST /cases': {
    at: () => LINKED,
    attempt: async (user, place, theirs) => {
      expect(granted(await user.post('/cases', { ...theirs, version: 1 }), 403)).toBe(false)
      const own = caseAt(place)
      const stored = granted(await user.post('/cases', own), 403)
      expect(granted(await user.get(`/cases/${own.id}`), 404)).toBe(stored)
      return stored
    },
  },
  'POST /cases/batch': {
    at: () => LINKED,
    attempt: async (user, place) =>
      granted((await user.post('/cases/batch', { cases: [caseAt(place)] })).body.results[0], 403),
  },
  'POST /cases/hand-in': {
    at: () => [],
    attempt: async (user, place) =>
      granted(await user.post('/cases/hand-in', { cases: [caseAt(place)] }), 403),
  },
  'GET /cases/{id}/duplicates': decision((user, { id }) => user.get(`/cases/${id}/duplicates`)),
  'GET /cases/{id}/assignees': decision((user, { id }) => user.get(`/cases/${id}/assignees`)),
  'POST /cases/acknowledge': decision((user, { id }) =>
    user.post('/cases/acknowledge', { cases: [{ id, version: 1 }] }),
  ),
  'POST /cases/{id}/classify': decision((user, { id }) =>
    user.post(`/cases/${id}/classify`, { version: 1, classification: 'confirmed' }),
  ),
  'POST /cases/{id}/proposals/{proposalId}/accept': onProposal('accept'),
  'POST /cases/{id}/proposals/{proposalId}/decline': onProposal('decline'),
  'POST /cases/{id}/return': decision((user, { id }) =>
    user.post(`/cases/${id}/return`, { reason: 'x', version: 1 }),
  ),
  'POST /cases/{id}/reassign': {
    at: reach => reach.reads,
    attempt: async (user, _, { id }) => {
      const giveTo = async (userId: string) =>
        granted(await user.post(`/cases/${id}/reassign`, { userId }), 403, 404)
      const [toAnother, toHerself] = [await giveTo(overseer.id), await giveTo(user.id)]
      expect(toAnother).toBe(toHerself && user.user.role.scope !== 'facility')
      return toHerself
    },
  },
  'GET /requests': onRequests(async (user, id) =>
    lists(await user.get('/requests?status=pending'), id),
  ),
  'GET /requests/{id}': onRequests(async (user, id) =>
    granted(await user.get(`/requests/${id}`), 404),
  ),
  'POST /requests/{id}/approve': onRequests(async (user, id) =>
    granted(await user.post(`/requests/${id}/approve`), 403, 404),
  ),
  'POST /requests/{id}/reject': onRequests(async (user, id) =>
    granted(await user.post(`/requests/${id}/reject`, { reason: 'x' }), 403, 404),
  ),
  'POST /requests/{id}/withdraw': {
    ...onRequests(async (user, id) =>
      granted(await user.post(`/requests/${id}/withdraw`), 403, 404),
    ),
    at: () => [],
  },
  'GET /users': {
    at: reach => reach.manages,
    attempt: async (user, place) => {
      const { id, username } = colleagues[place].user
      const answer = await user.get(`/users?q=${username}`)
      return granted(answer, 403) && lists(answer, id)
    },
  },
  'GET /users/{id}': onStaff((user, id) => user.get(`/users/${id}`)),
  'POST /users/{id}/reset-code': onStaff((user, id) => user.post(`/users/${id}/reset-code`)),
  'POST /users/{id}/unlink': onStaff((user, id, place) =>
    user.post(`/users/${id}/unlink`, { facilityId: facilityIds[place] }),
  ),
}

it('covers every route of the OpenAPI document and every role', async () => {
  expect((await operationsOf(server)).map(({ name }) => name).sort()).toEqual(
    Object.keys(TABLE).sort(),
  )
  expect((await server.db.select().from(roles)).map(({ code }) => code).sort()).toEqual(
    Object.keys(ROLES).sort(),
  )
})

it.each(Object.keys(ROLES))(
  'lets a %s do exactly what the table says, at each kind of facility',
  async role => {
    const user = await server.asNew(
      role,
      LINKED.map(place => facilityIds[place]),
    )
    const theirs = {} as Record<Place, unknown>
    for (const place of EVERYWHERE) theirs[place] = await caseBy(colleagues[place], place)

    for (const [name, { at, attempt }] of Object.entries(TABLE)) {
      const allowed: Place[] = []
      for (const place of EVERYWHERE)
        if (await attempt(user, place, theirs[place])) allowed.push(place)
      expect.soft(allowed, name).toEqual(at(ROLES[role]!))
    }
  },
)

it("takes a suspended phone's Outbox for its linked facilities alone, and shows it nothing", async () => {
  const nurse = await server.asNew(
    'nurse',
    LINKED.map(place => facilityIds[place]),
  )
  await server.setUser(nurse.user.username, { status: 'suspended' })
  const cases = EVERYWHERE.map(caseAt)
  expect((await nurse.post('/cases/hand-in', { cases })).body).toEqual({ taken: LINKED.length })
  const stored = await Promise.all(cases.map(({ id }) => overseer.get(`/cases/${id}`)))
  expect(EVERYWHERE.filter((_, n) => stored[n]!.body.classification === 'unverified')).toEqual(
    LINKED,
  )
})

describe('every route that needs a token', () => {
  const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url')
  const mighty = () => server.asNew('national-approver', [facilityIds.home])
  const expire = () => server.advance(12 * 60 * 60_000)
  const changed =
    (changes: object, then = () => {}) =>
    async () => {
      const { token, user } = await mighty()
      await server.setUser(user.username, changes)
      then()
      return token
    }

  it.each([
    ['no one', async () => '', 401, 'not_signed_in'],
    [
      'a token with borrowed claims',
      async () => {
        const [header, , signature] = colleagues.home.token.split('.')
        return [header, (await mighty()).token.split('.')[1], signature].join('.')
      },
      401,
      'not_signed_in',
    ],
    [
      'an unsigned token',
      async () => `${encode({ alg: 'none' })}.${(await mighty()).token.split('.')[1]}.`,
      401,
      'not_signed_in',
    ],
    ['an expired token', changed({ status: 'active' }, expire), 401, 'token_expired'],
    ['a pending user', changed({ status: 'pending' }), 403, 'account_pending'],
    ['a suspended user', changed({ status: 'suspended' }), 403, 'account_suspended'],
    [
      "a suspended user's expired token",
      changed({ status: 'suspended' }, expire),
      403,
      'account_suspended',
    ],
    [
      'a token from before both a reset and a suspension',
      changed({ status: 'suspended', passwordHash: 'another' }),
      403,
      'account_suspended',
    ],
    [
      'a token from before a password reset',
      changed({ passwordHash: 'another' }),
      401,
      'password_reset',
    ],
    [
      'such a token once expired',
      changed({ passwordHash: 'another' }, expire),
      401,
      'password_reset',
    ],
  ])('refuses %s', async (who, makeToken, status, code) => {
    const caller = server.withToken(await makeToken())
    for (const { name, method, path } of await operationsOf(server)) {
      if (TABLE[name]!.open) continue
      const answer = await caller.call(
        method,
        path.replace(/{\w+}/g, formId),
        method === 'GET' ? undefined : { cases: [] },
      )
      const handsIn = name === 'POST /cases/hand-in' && who.startsWith('a suspended user')
      expect([answer.status, answer.body.code], name).toEqual(
        handsIn ? [200, undefined] : [status, code],
      )
    }
  })
})
