import { sql } from 'drizzle-orm'
import { expect, it } from 'vitest'
import { facilitiesInContactSince } from '../accounts/contact'
import { useTestServer, type TestUser } from '../test/harness'

const FROZEN = Date.now()
const server = useTestServer({ now: () => FROZEN })

const HOUR = 60 * 60_000
const staffOf = async (user: TestUser, query = '') => (await user.get(`/users?${query}`)).body.items
const usernames = async (user: TestUser, query = '') =>
  (await staffOf(user, query)).map(({ username }) => username)
const unlink = (approver: TestUser, { id }: TestUser, code: string) =>
  approver.post(`/users/${id}/unlink`, { facilityId: server.facilityId(code) })

it('lists the people in scope by name, page by page, and finds them by name or facility', async () => {
  const approver = await server.as('approver')
  await server.addUser('nurse', ['DEMO-FAR', 'DEMO-CLINIC'], {
    username: 'locum',
    fullName: 'Zoë O’Brien',
  })
  const { nextCursor } = (await approver.get('/users?limit=4')).body
  expect(await usernames(approver, 'limit=4')).toEqual(['doctor', 'approver', 'ipc', 'official'])
  expect(await usernames(approver, `cursor=${nextCursor}`)).toEqual(['nurse', 'locum'])
  expect(await usernames(approver, `facilityId=${server.facilityId('DEMO-CLINIC')}`)).not.toContain(
    'ipc',
  )
  expect(await staffOf(approver, 'q=obrien+ZOE')).toMatchObject([
    {
      username: 'locum',
      roleId: server.roleId('nurse'),
      facilityIds: [server.facilityId('DEMO-CLINIC')],
      linkCount: 2,
      lastContactAt: null,
    },
  ])
})

it("shows when someone's app last reached the server, even with an expired token", async () => {
  const nurse = await server.as('nurse')
  const lastContact = async () =>
    (await (await server.as('approver')).get(`/users/${nurse.id}`)).body.lastContactAt
  const signedInAt = server.context.now().toISOString()
  server.advance(13 * HOUR)
  expect(await lastContact()).toBe(signedInAt)
  expect((await nurse.get('/sync')).body.code).toBe('token_expired')
  expect(await lastContact()).toBe(server.context.now().toISOString())
})

it('counts a facility as in contact through its own staff alone', async () => {
  server.advance(HOUR)
  const inContact = async () =>
    (
      await server.db.execute(
        sql`select code from facilities where id in (${facilitiesInContactSince(server.context.now())})`,
      )
    ).rows
  await server.as('official')
  expect(await inContact()).toEqual([])
  await server.as('doctor')
  expect(await inContact()).toEqual([{ code: 'DEMO-HOSP' }])
})

it('removes a link in scope with effect on the next request, and no other', async () => {
  const manager = await server.asNew('facility-approver', ['DEMO-CLINIC'])
  const nurse = await server.asNew('nurse', ['DEMO-HOSP', 'DEMO-CLINIC'])
  expect((await unlink(manager, nurse, 'DEMO-HOSP')).status).toBe(404)
  expect((await unlink(manager, nurse, 'DEMO-CLINIC')).status).toBe(200)
  expect((await nurse.get('/me')).body.facilities).toMatchObject([{ code: 'DEMO-HOSP' }])
  expect((await nurse.post('/cases', server.newCase())).body.code).toBe('not_linked')
})

it('lets no one remove her own link, or hide her facility from an official', async () => {
  const manager = await server.asNew('facility-approver', ['DEMO-HOSP'])
  expect((await unlink(manager, manager, 'DEMO-HOSP')).status).toBe(403)
  expect((await unlink(manager, await server.as('official'), 'DEMO-HOSP')).status).toBe(403)
})
