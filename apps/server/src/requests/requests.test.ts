import { and, eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { commandLineOf } from '../cli/test/commandLine'
import { auditEntries, facilities } from '../db/schema'
import { PASSWORD, useTestServer } from '../test/harness'

const server = useTestServer()
const mcr = commandLineOf(server)

const newNurse = (home = 'DEMO-CLINIC') => server.asNew('nurse', [home])
const ask = (user, type, target, justification = 'I work there on Fridays') =>
  user.post('/requests', {
    type,
    justification,
    ...(type === 'role'
      ? { targetRoleId: server.roleId(target) }
      : { targetFacilityId: server.facilityId(target) }),
  })
const approve = (user, { body }) => user.post(`/requests/${body.id}/approve`)
const linkedCodes = async user => (await user.get('/me')).body.facilities.map(({ code }) => code)
const idsToDecide = async (user, query = '') =>
  (await user.get(`/requests?view=toDecide&status=pending${query}`)).body.items.map(({ id }) => id)
const signIn = username => server.anonymous.post('/auth/login', { username, password: PASSWORD })

async function addPending(username, role = 'nurse') {
  await mcr(
    `users add ${username} --name Lerato --role ${role} --facility DEMO-CLINIC --pending --password-stdin`,
    { input: PASSWORD },
  )
  const { out } = await mcr('requests list')
  return {
    body: {
      id: out
        .split('\n')
        .find(line => line.includes(username))!
        .slice(0, 36),
    },
  }
}

describe('asking', () => {
  it('makes a pending request that its owner can list and read', async () => {
    const nurse = await newNurse()
    const { status, body } = await ask(nurse, 'link', 'DEMO-HOSP')
    expect(status).toBe(201)
    expect(body).toMatchObject({ type: 'link', status: 'pending', requesterId: nurse.id })
    expect((await nurse.get('/requests')).body).toEqual({
      items: [body],
      nextCursor: null,
      total: 1,
    })
    expect((await nurse.get(`/requests/${body.id}`)).body).toEqual(body)
    expect(await linkedCodes(nurse)).toEqual(['DEMO-CLINIC'])
  })

  it('makes one request when the button is pressed several times', async () => {
    const nurse = await newNurse()
    const answers = await Promise.all([1, 2, 3].map(() => ask(nurse, 'link', 'DEMO-HOSP')))
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409])
  })

  it('names the field when the request is incomplete, unknown or needless', async () => {
    const nurse = await newNurse()
    const unknown = { targetFacilityId: crypto.randomUUID(), targetRoleId: crypto.randomUUID() }
    const refusals = [
      [await ask(nurse, 'link', 'DEMO-HOSP', ' '), 'justification'],
      [await ask(nurse, 'newUser', 'DEMO-HOSP'), 'type'],
      [await ask(nurse, 'link', 'DEMO-CLINIC'), 'targetFacilityId'],
      [await ask(nurse, 'facility', 'DEMO-CLINIC'), 'targetFacilityId'],
      [await ask(nurse, 'role', 'nurse'), 'targetRoleId'],
      [
        await nurse.post('/requests', { ...unknown, type: 'link', justification: 'x' }),
        'targetFacilityId',
      ],
      [
        await nurse.post('/requests', { ...unknown, type: 'role', justification: 'x' }),
        'targetRoleId',
      ],
    ]
    for (const [{ status, body }, field] of refusals)
      expect([status, Object.keys(body.fields)]).toEqual([422, [field]])
  })

  it.each([
    ['role', 'clinician', 'infection-control', 'roleId'],
    ['facility', 'DEMO-FAR', 'DEMO-HOSP', 'activeFacilityId'],
  ])('replaces an older request for a %s with a newer one', async (type, first, second, field) => {
    const [nurse, national] = [
      await newNurse(),
      await server.asNew('national-approver', ['DEMO-FAR']),
    ]
    const [older, newer] = [await ask(nurse, type, first), await ask(nurse, type, second)]
    expect((await nurse.get('/requests')).body.items).toEqual([newer.body])
    expect((await approve(national, newer)).status).toBe(200)
    expect((await approve(national, older)).body.message).toContain('replaced by a newer one')
    expect((await server.as(nurse.user.username)).user[field]).toBe(
      newer.body.targetRoleId ?? newer.body.targetFacilityId,
    )
  })

  it('can be withdrawn, by its requester alone, and her phones learn of both steps', async () => {
    const [nurse, approver] = [await newNurse(), await server.as('approver')]
    const state = async () => [
      (await nurse.get('/sync')).body.userTag,
      (await nurse.get('/me')).body.requestedRoleId,
    ]
    const [tagBefore] = await state()
    const request = await ask(nurse, 'role', 'clinician')
    const [tagAsked, asked] = await state()
    const path = `/requests/${request.body.id}/withdraw`
    expect((await approver.post(path)).status).toBe(403)
    expect((await nurse.post(path)).body.status).toBe('withdrawn')
    const [tagAfter, after] = await state()
    expect([asked, after]).toEqual([server.roleId('clinician'), null])
    expect(new Set([tagBefore, tagAsked, tagAfter]).size).toBe(3)
    expect(await idsToDecide(approver)).not.toContain(request.body.id)
    expect((await approve(approver, request)).status).toBe(409)
  })

  it('takes no role along with a link', async () => {
    const { body } = await (
      await newNurse()
    ).post('/requests', {
      type: 'link',
      targetFacilityId: server.facilityId('DEMO-HOSP'),
      targetRoleId: server.roleId('national-approver'),
      justification: 'Both, please',
    })
    expect(body.targetRoleId).toBeNull()
  })
})

describe('approving', () => {
  it('a link adds the facility, and is audited', async () => {
    const [nurse, approver] = [await newNurse(), await server.as('approver')]
    const { body } = await approve(approver, await ask(nurse, 'link', 'DEMO-HOSP'))
    expect(body).toMatchObject({ status: 'approved', decidedBy: approver.id })
    expect(await linkedCodes(nurse)).toEqual(['DEMO-CLINIC', 'DEMO-HOSP'])
    expect(
      await server.db
        .select()
        .from(auditEntries)
        .where(
          and(eq(auditEntries.action, 'request.approved'), eq(auditEntries.userId, approver.id)),
        ),
    ).toMatchObject([{ userId: approver.id, detail: { requestId: body.id } }])
  })

  it('a facility request moves the home and keeps the old link', async () => {
    const nurse = await newNurse()
    await approve(await server.as('approver'), await ask(nurse, 'facility', 'DEMO-HOSP'))
    expect((await nurse.get('/me')).body.activeFacilityId).toBe(server.facilityId('DEMO-HOSP'))
    expect(await linkedCodes(nurse)).toEqual(['DEMO-HOSP', 'DEMO-CLINIC'])
  })

  it('a role takes effect with the next sign-in', async () => {
    const nurse = await newNurse()
    await approve(await server.as('approver'), await ask(nurse, 'role', 'district-official'))
    expect((await nurse.get('/me')).body).toMatchObject({
      permissions: ['report'],
      nextRoleId: server.roleId('district-official'),
    })
    expect((await server.as(nurse.user.username)).user.permissions).toContain('review')
  })

  it('a new user lets them sign in', async () => {
    const request = await addPending('lerato')
    expect((await signIn('lerato')).body.code).toBe('account_pending')
    await approve(await server.as('approver'), request)
    expect((await signIn('lerato')).status).toBe(200)
  })

  it('shows everywhere that a new account or a role would act', async () => {
    const national = await server.asNew('national-approver', ['DEMO-FAR'])
    const placesOf = async ({ body }) => (await national.get(`/requests/${body.id}`)).body.appliesTo
    const idsOf = (...codes: string[]) => codes.map(server.facilityId)
    const account = await addPending('busy')
    await mcr('users link busy DEMO-HOSP --province NC')
    expect(await placesOf(account)).toEqual({
      facilityIds: idsOf('DEMO-CLINIC', 'DEMO-HOSP'),
      areas: ['Northern Cape'],
    })
    expect((await mcr('requests list')).out).toMatch(/busy .*Northern Cape, Umoya .*, Lesedi /)
    const role = await ask(
      await server.asNew('nurse', ['DEMO-HOSP', 'DEMO-FAR']),
      'role',
      'clinician',
    )
    expect(await placesOf(role)).toEqual({ facilityIds: idsOf('DEMO-HOSP', 'DEMO-FAR'), areas: [] })
  })

  it('is neither offered nor possible while the requester is suspended', async () => {
    const [request, approver] = [await addPending('barred'), await server.as('approver')]
    await mcr('users suspend barred --yes')
    expect(await idsToDecide(approver)).not.toContain(request.body.id)
    expect((await mcr('requests list')).out).not.toContain('barred')
    expect((await approve(approver, request)).status).toBe(409)
    expect((await signIn('barred')).body.code).toBe('account_suspended')
  })

  it('gives no link to a facility that has closed', async () => {
    const [early, late] = [await newNurse(), await newNurse()]
    const request = await ask(early, 'link', 'DEMO-HOSP')
    const setOpen = (active: boolean) =>
      server.db.update(facilities).set({ active }).where(eq(facilities.code, 'DEMO-HOSP'))
    await setOpen(false)
    const answers = [
      await approve(await server.as('approver'), request),
      await ask(late, 'facility', 'DEMO-HOSP'),
    ]
    const command = await mcr(`users link ${late.user.username} DEMO-HOSP`)
    await setOpen(true)
    expect(answers.map(({ status }) => status)).toEqual([409, 422])
    expect(command.err).toContain('Lesedi Hospital is closed')
  })

  it('is not skipped by suspending and reinstating a new user', async () => {
    await addPending('eager')
    await mcr('users suspend eager --yes')
    await mcr('users reinstate eager')
    expect((await signIn('eager')).body.code).toBe('account_pending')
  })
})

it('rejecting needs a reason, which the requester sees', async () => {
  const [nurse, approver] = [await newNurse(), await server.as('approver')]
  const path = `/requests/${(await ask(nurse, 'link', 'DEMO-HOSP')).body.id}`
  expect((await approver.post(`${path}/reject`, { reason: ' ' })).status).toBe(422)
  await approver.post(`${path}/reject`, { reason: 'Ask your manager' })
  expect((await nurse.get(path)).body).toMatchObject({
    status: 'rejected',
    reason: 'Ask your manager',
  })
  expect(await linkedCodes(nurse)).toEqual(['DEMO-CLINIC'])
  expect((await ask(nurse, 'link', 'DEMO-HOSP')).status).toBe(201)
})

it('a rejected new user is told so, with the reason, and so is the administrator', async () => {
  const { body } = await addPending('refused')
  await (
    await server.as('approver')
  ).post(`/requests/${body.id}/reject`, { reason: 'Not on our staff' })
  expect((await signIn('refused')).body).toEqual({
    code: 'account_rejected',
    message: expect.stringContaining('Not on our staff'),
  })
  expect((await mcr('users list')).out).toMatch(/^refused .* rejected .*Not on our staff$/m)
  await mcr('users reinstate refused')
  expect((await signIn('refused')).status).toBe(200)
})

it('two approvers acting at once make one decision', async () => {
  const first = await server.as('approver')
  const second = await server.asNew('district-approver', ['DEMO-HOSP'])
  for (let round = 0; round < 5; round++) {
    const nurse = await newNurse()
    const request = await ask(nurse, 'link', 'DEMO-HOSP')
    const [approval, rejection] = await Promise.all([
      approve(first, request),
      second.post(`/requests/${request.body.id}/reject`, { reason: 'No' }),
    ])
    expect([approval.status, rejection.status].sort()).toEqual([200, 409])
    expect((await linkedCodes(nurse)).includes('DEMO-HOSP')).toBe(approval.status === 200)
  }
})

describe('an approver cannot decide', () => {
  it.each([
    ['a link to a facility out of scope', 'DEMO-CLINIC', 'link', 'DEMO-FAR', 404],
    ['a move away from a facility out of scope', 'DEMO-FAR', 'facility', 'DEMO-HOSP', 404],
    ['the role of someone out of scope', 'DEMO-FAR', 'role', 'clinician', 404],
    ['a role of wider scope', 'DEMO-CLINIC', 'role', 'province-official', 403],
  ])('%s, though a national one can', async (_name, home, type, target, status) => {
    const approver = await server.as('approver')
    const request = await ask(await newNurse(home), type, target)
    expect((await approve(approver, request)).status).toBe(status)
    expect(await idsToDecide(approver)).not.toContain(request.body.id)
    const national = await server.asNew('national-approver', ['DEMO-FAR'])
    expect((await approve(national, request)).status).toBe(200)
  })

  it('their own request', async () => {
    const approver = await server.asNew('district-approver', ['DEMO-HOSP'])
    const request = await ask(approver, 'link', 'DEMO-CLINIC')
    expect((await approve(approver, request)).status).toBe(403)
    expect(await idsToDecide(approver)).not.toContain(request.body.id)
  })

  it('a new account that was since given a wider role or a link out of scope', async () => {
    const approver = await server.as('approver')
    const [promoted, linked] = [await addPending('promoted'), await addPending('roaming')]
    await mcr('users set promoted --role national-official')
    await mcr('users link roaming DEMO-FAR')
    expect((await approve(approver, promoted)).status).toBe(403)
    expect((await approve(approver, linked)).status).toBe(404)
  })

  it('a role that would also act at a facility out of scope', async () => {
    const manager = await server.asNew('facility-approver', ['DEMO-CLINIC'])
    const nurse = await server.asNew('nurse', ['DEMO-CLINIC', 'DEMO-HOSP'])
    const request = await ask(nurse, 'role', 'facility-approver')
    expect((await approve(manager, request)).status).toBe(404)
    expect((await approve(await server.as('approver'), request)).status).toBe(200)
  })

  it('infection control, or a link for it, without being an official', async () => {
    const manager = await server.asNew('facility-approver', ['DEMO-CLINIC', 'DEMO-HOSP'])
    const ipc = await server.asNew('infection-control', ['DEMO-CLINIC'])
    for (const request of [
      await ask(await newNurse(), 'role', 'infection-control'),
      await ask(ipc, 'link', 'DEMO-HOSP'),
    ]) {
      expect((await approve(manager, request)).status).toBe(403)
      expect((await approve(await server.as('approver'), request)).status).toBe(200)
    }
  })

  it('beyond their linked facilities when their scope is a facility', async () => {
    const manager = await server.asNew('facility-approver', ['DEMO-CLINIC'])
    const nurse = await newNurse()
    expect((await approve(manager, await ask(nurse, 'link', 'DEMO-HOSP'))).status).toBe(404)
    expect((await approve(manager, await ask(nurse, 'role', 'clinician'))).status).toBe(200)
  })
})

it("someone who cannot approve neither sees nor decides another's request", async () => {
  const official = await server.as('official')
  const request = await ask(await newNurse(), 'link', 'DEMO-HOSP')
  expect((await official.get('/requests')).body.items).toEqual([])
  expect((await official.get(`/requests/${request.body.id}`)).status).toBe(404)
  expect((await approve(official, request)).status).toBe(403)
})

it('the list filters by type and facility, and pages newest first', async () => {
  const national = await server.asNew('national-approver', ['DEMO-HOSP'])
  const nurse = await newNurse('DEMO-FAR')
  const made = []
  for (const role of ['infection-control', 'district-official', 'province-official']) {
    server.advance(1000)
    made.unshift((await ask(await newNurse('DEMO-FAR'), 'role', role)).body.id)
  }
  await ask(nurse, 'link', 'DEMO-HOSP')
  const filter = `&type=role&facilityId=${server.facilityId('DEMO-FAR')}&limit=2`
  const { body } = await national.get(`/requests?view=toDecide&status=pending${filter}`)
  const rest = await idsToDecide(national, `${filter}&cursor=${body.nextCursor}`)
  expect(body.total).toBe(3)
  expect([...body.items.map(({ id }) => id), ...rest]).toEqual(made)
})

describe('an administrator', () => {
  it('decides, once, what no approver can', async () => {
    const nurse = await newNurse()
    const { id } = (await ask(nurse, 'link', 'DEMO-FAR', 'Locum\u001b[2J\nin June')).body
    expect((await mcr('requests list')).out).toMatch(
      new RegExp(`${id}.*Sterrewag Clinic.*Locum \\[2J in June`),
    )
    expect((await mcr(`requests approve ${id}`)).code).toBe(0)
    expect(await linkedCodes(nurse)).toContain('DEMO-FAR')
    expect(await mcr(`requests reject ${id} --reason Late`)).toMatchObject({
      code: 1,
      err: expect.stringContaining('already been decided'),
    })
    expect((await mcr('requests list')).out).not.toContain(id)
    expect((await mcr('requests list --all')).out).toContain(id)
  })

  it('rejects with a reason', async () => {
    const nurse = await newNurse()
    const { id } = (await ask(nurse, 'link', 'DEMO-FAR')).body
    expect((await mcr(`requests reject ${id}`)).code).toBe(2)
    await mcr(['requests', 'reject', id, '--reason', 'Too far'])
    expect((await nurse.get(`/requests/${id}`)).body.reason).toBe('Too far')
  })
})
