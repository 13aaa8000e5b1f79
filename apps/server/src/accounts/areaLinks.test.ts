import { expect, it } from 'vitest'
import { commandLineOf, fileOf } from '../cli/test/commandLine'
import { useTestServer, type TestUser } from '../test/harness'

const server = useTestServer()
const mcr = commandLineOf(server)

const me = async (user: TestUser) => (await user.get('/me')).body
const linkedCodes = async (user: TestUser) => (await me(user)).facilities.map(({ code }) => code)
const users = (verb: string, { user }: TestUser, rest: string) =>
  mcr(`users ${verb} ${user.username} ${rest}`)

async function place(code: string, district: string) {
  const list = await fileOf(`code,name,district\n${code},${code} Clinic,${district}`)
  expect((await mcr(['facilities', 'import', list])).code).toBe(0)
}

it('tells an official how much of her area she sees, and lets her ask for the whole', async () => {
  const official = await server.asNew('district-official', ['DEMO-HOSP'])
  expect(official.user.area).toEqual({
    name: 'City of Tshwane',
    linked: 1,
    total: 2,
    standing: false,
  })
  const asking = { type: 'link', wholeArea: true, justification: 'I coordinate the district' }
  expect((await (await server.as('ipc')).post('/requests', asking)).status).toBe(422)
  const { body } = await official.post('/requests', asking)
  expect(body.appliesTo).toEqual({ facilityIds: [], areas: ['City of Tshwane'] })
  expect((await official.post('/requests', asking)).status).toBe(409)

  const approveAs = async (role: string, id: string) =>
    (await (await server.asNew(role, ['DEMO-HOSP'])).post(`/requests/${id}/approve`)).status
  expect(await approveAs('facility-approver', body.id)).toBe(404)
  expect(await approveAs('district-approver', body.id)).toBe(200)
  await place('FIELD', 'Tshwane')
  expect((await me(official)).area).toMatchObject({ linked: 3, total: 3, standing: true })

  const wider = await (
    await server.asNew('province-official', ['DEMO-HOSP'])
  ).post('/requests', asking)
  expect(await approveAs('district-approver', wider.body.id)).toBe(404)
  expect(await approveAs('national-approver', wider.body.id)).toBe(200)
})

it("shows a new facility's cases to those who are linked to its whole area", async () => {
  const official = await server.asNew('national-official', ['DEMO-HOSP'])
  await users('link', official, '--all')
  await place('TENT', 'Vhembe')
  const { id } = (await me(official)).facilities.find(({ code }) => code === 'TENT')
  const sent = server.newCase({ facilityId: id })
  await (await server.asNew('nurse', [id])).post('/cases', sent)
  expect((await official.get(`/cases/${sent.id}`)).status).toBe(200)
  expect((await mcr('users list')).out).toMatch(
    new RegExp(`${official.user.username} .* South Africa`),
  )
})

it('takes in a facility that moves into the area and lets it go again, unless it was named', async () => {
  const [byArea, byName] = [
    await server.asNew('nurse', ['DEMO-HOSP']),
    await server.asNew('nurse', ['DEMO-HOSP']),
  ]
  await place('BORDER', 'Waterberg')
  for (const user of [byArea, byName]) await users('link', user, '--province Gauteng')
  expect(await linkedCodes(byArea)).not.toContain('BORDER')
  await place('BORDER', 'Sedibeng')
  expect(await linkedCodes(byArea)).toContain('BORDER')
  await users('link', byName, 'BORDER')
  await place('BORDER', 'Waterberg')
  expect(await linkedCodes(byArea)).not.toContain('BORDER')
  expect(await linkedCodes(byName)).toContain('BORDER')
})

it('brings back no facility or province that was unlinked, and stands for the rest', async () => {
  const official = await server.asNew('national-official', ['DEMO-HOSP'])
  await users('link', official, '--all')
  await users('unlink', official, 'DEMO-CLINIC --province NC')
  await place('NORTH', 'Namakwa')
  await place('NEAR', 'Tshwane')
  const asked = ['DEMO-CLINIC', 'DEMO-FAR', 'NORTH', 'NEAR']
  const linked = async () => (await linkedCodes(official)).filter(code => asked.includes(code))
  expect(await linked()).toEqual(['NEAR'])
  await users('link', official, '--district Tshwane')
  expect(await linked()).toEqual(['NEAR', 'DEMO-CLINIC'])
})
