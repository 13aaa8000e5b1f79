import { beforeAll, describe, expect, it } from 'vitest'
import { facilities, forms, requests, roles } from '../db/schema'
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

/** Written out, not derived, so that the test does not share a mistake with the rules. */
const BY_SCOPE: Record<string, Record<'colleagues' | 'patients' | 'requests', Place[]>> = {
  facility: { colleagues: [], patients: LINKED, requests: LINKED },
  district: {
    colleagues: ['home', 'linked'],
    patients: ['home', 'linked'],
    requests: ['home', 'linked', 'unlinked'],
  },
  province: {
    colleagues: ['home', 'linked', 'otherDistrict'],
    patients: ['home', 'linked', 'otherDistrict'],
    requests: ['home', 'linked', 'unlinked', 'otherDistrict'],
  },
  national: { colleagues: LINKED, patients: LINKED, requests: EVERYWHERE },
}
const ROLES = [
  'nurse',
  'clinician',
  'infection-control',
  'facility-approver',
  ...['district', 'province', 'national'].flatMap(scope => [
    `${scope}-official`,
    `${scope}-approver`,
  ]),
]

const facilityIds = {} as Record<Place, string>
const colleagues = {} as Record<Place, TestUser>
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
  }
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

interface Row {
  open?: true
  /** The places at which `attempt` must succeed. It must fail at the others. */
  at: (scope: (typeof BY_SCOPE)[string], canApprove: boolean) => Place[]
  attempt: (user: TestUser, place: Place, theirs: any) => Promise<boolean>
}

const anywhere = (attempt: (user: TestUser) => Promise<Answer>): Row => ({
  at: () => EVERYWHERE,
  attempt: async (user, place) => place !== 'home' || granted(await attempt(user)),
})
const onRequests = (attempt: (user: TestUser, id: string) => Promise<boolean>): Row => ({
  at: (scope, canApprove) => (canApprove ? scope.requests : []),
  attempt: async (user, place) => attempt(user, await requestFrom(place)),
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
    at: scope => scope.patients,
    attempt: async (user, _, { patient }) =>
      lists(await user.get(`/patients?q=${patient.folderNumber}`), patient.id),
  },
  'GET /patients/recent': {
    at: () => ['home'],
    attempt: async (user, _, { patient }) => lists(await user.get('/patients/recent'), patient.id),
  },
  'GET /cases': {
    at: scope => scope.colleagues,
    attempt: async (user, place, { id }) => {
      const queries = ['', `facilityId=${facilityIds[place]}`, 'changedSince=start']
      const seen = await Promise.all(
        queries.map(async query => lists(await user.get(`/cases?limit=200&${query}`), id)),
      )
      expect(new Set(seen).size).toBe(1)
      return seen[0]
    },
  },
  'GET /cases/{id}': {
    at: scope => scope.colleagues,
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
  'POST /cases/{id}/return': {
    at: scope => scope.colleagues,
    attempt: async (user, _, { id }) =>
      granted(await user.post(`/cases/${id}/return`, { reason: 'x', version: 1 }), 403, 404),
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
}

it('covers every route of the OpenAPI document and every role', async () => {
  expect((await operationsOf(server)).map(({ name }) => name).sort()).toEqual(
    Object.keys(TABLE).sort(),
  )
  expect((await server.db.select().from(roles)).map(({ code }) => code).sort()).toEqual(
    [...ROLES].sort(),
  )
})

it.each(ROLES)('lets a %s do exactly what the table says, at each kind of facility', async role => {
  const user = await server.asNew(
    role,
    LINKED.map(place => facilityIds[place]),
  )
  const { scope, canApprove } = user.user.role
  const theirs = {} as Record<Place, unknown>
  for (const place of EVERYWHERE) theirs[place] = await caseBy(colleagues[place], place)

  for (const [name, { at, attempt }] of Object.entries(TABLE)) {
    const allowed: Place[] = []
    for (const place of EVERYWHERE)
      if (await attempt(user, place, theirs[place])) allowed.push(place)
    expect(allowed, name).toEqual(at(BY_SCOPE[scope]!, canApprove))
  }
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
  ])('refuses %s', async (_, makeToken, status, code) => {
    const caller = server.withToken(await makeToken())
    for (const { name, method, path } of await operationsOf(server)) {
      if (TABLE[name]!.open) continue
      const answer = await caller.call(
        method,
        path.replace('{id}', formId),
        method === 'GET' ? undefined : {},
      )
      expect([answer.status, answer.body.code], name).toEqual([status, code])
    }
  })
})
