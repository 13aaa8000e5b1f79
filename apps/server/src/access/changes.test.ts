import { expect, it } from 'vitest'
import { startTestServer, useTestServer, type TestUser } from '../test/harness'

const server = useTestServer()

async function someonesCase() {
  const sent = server.newCase()
  await (await server.as('nurse')).post('/cases', sent)
  return `/cases/${sent.id}`
}
const giveRole = ({ user }: TestUser, role: string) =>
  server.setUser(user.username, { roleId: server.roleId(role) })
const me = async (user: TestUser) => (await user.get('/me')).body

it('keeps a wider role waiting for the next sign-in', async () => {
  const [path, user] = [await someonesCase(), await server.asNew('nurse', ['DEMO-CLINIC'])]
  await giveRole(user, 'district-approver')
  expect(await me(user)).toMatchObject({
    roleId: server.roleId('nurse'),
    nextRoleId: server.roleId('district-approver'),
    permissions: ['report'],
  })
  expect((await user.get(path)).status).toBe(404)

  const afresh = await server.as(user.user.username)
  expect(await me(afresh)).toMatchObject({
    nextRoleId: null,
    permissions: ['report', 'oversee', 'review', 'approve'],
  })
  expect((await afresh.get(path)).status).toBe(200)
})

it('applies a narrower role on the next request', async () => {
  const [path, user] = [
    await someonesCase(),
    await server.asNew('district-approver', ['DEMO-CLINIC']),
  ]
  expect((await user.get(path)).status).toBe(200)
  await giveRole(user, 'nurse')
  expect((await user.get(path)).status).toBe(404)
  expect(await me(user)).toMatchObject({
    role: { name: 'Nurse' },
    nextRoleId: null,
    permissions: ['report'],
  })
})

it.each([
  ['district-approver', 'national-official', 'district'],
  ['national-official', 'district-approver', 'district'],
])('gives a %s who became a %s only what both roles allow', async (from, to, scope) => {
  const user = await server.asNew(from, ['DEMO-CLINIC'])
  await giveRole(user, to)
  expect(await me(user)).toMatchObject({
    role: { scope, canApprove: false },
    nextRoleId: server.roleId(to),
    permissions: ['report', 'oversee', 'review'],
  })
})

it("takes colleagues' cases from infection control at once, and gives them at the next sign-in", async () => {
  const path = await someonesCase()
  const [former, coming] = [
    await server.asNew('infection-control', ['DEMO-CLINIC']),
    await server.asNew('facility-approver', ['DEMO-CLINIC']),
  ]
  expect((await former.get(path)).status).toBe(200)
  await giveRole(former, 'facility-approver')
  await giveRole(coming, 'infection-control')
  for (const user of [former, coming]) {
    expect((await user.get(path)).status).toBe(404)
    expect((await me(user)).permissions).toEqual(['report'])
  }
  expect((await (await server.as(coming.user.username)).get(path)).status).toBe(200)
})

it("hides even one's own cases and patients once the link is removed", async () => {
  const user = await server.asNew('nurse', ['DEMO-CLINIC'])
  const sent = server.newCase()
  await user.post('/cases', sent)
  await server.unlink(user.id, 'DEMO-CLINIC')
  expect((await user.get(`/cases/${sent.id}`)).status).toBe(404)
  for (const path of [
    '/cases',
    '/cases?changedSince=start',
    '/patients?q=Mokoena',
    '/patients/recent',
  ])
    expect((await user.get(path)).body.items).toEqual([])
})

it('lets a user change their contact details and nothing else', async () => {
  const user = await server.asNew('nurse', ['DEMO-CLINIC'])
  const grab = {
    roleId: server.roleId('national-approver'),
    activeFacilityId: server.facilityId('DEMO-FAR'),
    fullName: 'X',
    passwordHash: 'x',
  }
  expect((await user.patch('/me', grab)).body).toEqual(user.user)
  const changed = await user.patch('/me', { ...grab, phone: '082 555 0199' })
  expect(changed.body).toEqual({ ...user.user, phone: '082 555 0199' })
  expect(await me(user)).toEqual(changed.body)
  expect((await user.patch('/me', { email: 'nowhere' })).body.fields).toEqual({
    email: 'Check the e-mail address',
  })
})

it('shuts a route that does not say who may call it', async () => {
  const own = await startTestServer()
  own.app.get('/forgotten', () => 'secret')
  expect((await own.anonymous.get('/forgotten')).status).toBe(401)
  expect((await (await own.as('approver')).get('/forgotten')).status).toBe(403)
  await own.close()
})

it('answers callers who arrive together each by their own account', async () => {
  const [active, suspended] = [
    await server.asNew('nurse', ['DEMO-CLINIC']),
    await server.asNew('nurse', ['DEMO-CLINIC']),
  ]
  await server.setUser(suspended.user.username, { status: 'suspended' })
  const answers = await Promise.all([suspended, active, suspended].map(user => user.get('/me')))
  const refusal = 'account_suspended'
  expect(answers.map(({ body }) => body.id ?? body.code)).toEqual([refusal, active.id, refusal])
})
