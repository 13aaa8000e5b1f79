import { expect, it } from 'vitest'
import { useTestServer } from '../test/harness'
import { commandLineOf, csvRows } from './test/commandLine'

const server = useTestServer()
const mcr = commandLineOf(server)

it('lets nothing that a user typed steer the terminal, and keeps the words', async () => {
  const nurse = await server.as('nurse')
  const typed = 'Muḓau\u001b[2J\u009b31m\u202eevil\rover\nsecond line'
  await nurse.post('/cases', server.newCase({ notes: typed }), { 'x-forwarded-for': '\u009b2J' })
  await nurse.post('/requests', {
    type: 'role',
    targetRoleId: server.roleId('clinician'),
    justification: typed,
  })
  await server.setUser('nurse', { fullName: typed })

  for (const command of [
    'cases export --identifiers',
    'requests list',
    'users list',
    'audit export',
  ]) {
    const { code, out, err } = await mcr(command)
    expect([command, code, (out + err).match(/(?!\r?\n)[\p{Cc}\u202e]/gu)]).toEqual([
      command,
      0,
      null,
    ])
    if (!command.startsWith('audit')) expect(out).toMatch(/Muḓau.*evil.over\ssecond line/)
  }
  expect(csvRows((await mcr('cases export --identifiers')).out)).toMatchObject([
    { notes: expect.stringContaining('\nsecond line') },
  ])
})
