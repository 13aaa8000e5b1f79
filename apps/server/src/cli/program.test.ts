import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { PassThrough } from 'node:stream'
import { text } from 'node:stream/consumers'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { startReceiver } from '../handoff/test/fhirReceiver'
import { createDatabase, onPostgres } from '../test/database'
import { readPassword } from './terminal'
import { commandLineOf, csvRows, scratchFolder } from './test/commandLine'

// None of these commands gets as far as a database.
const mcr = commandLineOf({} as any)

const commandsIn = (help: string) =>
  [...(help.split('Commands:')[1] ?? '').matchAll(/^ {2}(?!help)([a-z]+)/gm)].map(
    ([, name]) => name,
  )

it('has help for every command', async () => {
  const leaves = []
  for (const group of commandsIn((await mcr('--help')).out)) {
    const commands = commandsIn((await mcr(`${group} --help`)).out)
    leaves.push(...(commands.length ? commands.map(name => `${group} ${name}`) : [group]))
  }
  expect(leaves).toEqual(expect.arrayContaining(['serve', 'users suspend', 'handoff retry']))
  for (const leaf of leaves)
    expect(await mcr(`${leaf} --help`)).toMatchObject({
      code: 0,
      out: expect.stringContaining(`Usage: mcr ${leaf}`),
    })
})

it.each([
  ['user list', 'Did you mean users?'],
  ['users', 'Usage: mcr users'],
  ['users add sam', "required option '--name"],
  ['facilities import', "missing required argument 'file'"],
  ['cases export --names', "unknown option '--names'"],
])('exits with 2 on mcr %s', async (command, advice) => {
  expect(await mcr(command)).toEqual({ code: 2, out: '', err: expect.stringContaining(advice) })
})

it.each([
  ['serve', {}, 'Set DATABASE_URL'],
  ['demo', { PORT: 'http' }, 'PORT: must be a whole number'],
  ['users list', { DATABASE_URL: 'mysql://db' }, 'DATABASE_URL: must look like'],
])('exits with 1 and no stack on mcr %s with %j', async (command, env, advice) => {
  const { code, err } = await mcr(command, { env })
  expect([code, err.trimEnd().split('\n')]).toEqual([1, [expect.stringContaining(advice)]])
})

describe('a password typed at a terminal', () => {
  async function type(...answers: string[]) {
    const stdin = Object.assign(new PassThrough(), { isTTY: true })
    const screen = new PassThrough()
    let shown = ''
    screen.on('data', chunk => {
      shown += chunk
      if (String(chunk).endsWith(': ')) setImmediate(() => stdin.write(`${answers.shift()}\r`))
    })
    return { password: await readPassword({ stdin, stdout: screen, stderr: screen }), shown }
  }

  it('is asked for twice and never shown', async () => {
    expect(await type('long enough', 'long enough')).toEqual({
      password: 'long enough',
      shown: expect.not.stringContaining('long'),
    })
  })

  it('is refused when the two differ', async () => {
    await expect(type('long enough', 'long enuogh')).rejects.toThrow('differ')
  })
})

it('runs the demo as a process, hands its cases off, stops cleanly and exports them', async () => {
  const receiver = await startReceiver()
  const database = onPostgres ? await createDatabase() : undefined
  const env = {
    PORT: '0',
    DATA_DIR: await scratchFolder(),
    DATABASE_URL: database?.url,
    DEMO_HISTORY: 'off',
    SURVEILLANCE_URL: receiver.url,
  }
  function start(...args: string[]) {
    const entry = join(import.meta.dirname, 'main.ts')
    const child = spawn(process.execPath, ['--import', 'tsx', entry, ...args], { env })
    onTestFinished(() => void child.kill('SIGKILL'))
    const ended = Promise.all([once(child, 'exit'), text(child.stdout), text(child.stderr)])
    return { child, ended: ended.then(([[code], out, err]) => ({ code, out, err })) }
  }
  onTestFinished(() => database?.drop())

  const demo = start('demo')
  await vi.waitFor(() => expect(receiver.requests.length).toBeGreaterThan(0), { timeout: 50_000 })
  expect(await start('users', 'list').ended).toMatchObject(
    onPostgres ? { code: 0 } : { code: 1, err: expect.stringContaining('in use by another') },
  )
  demo.child.kill('SIGTERM')
  expect(await demo.ended).toMatchObject({ code: 0, out: expect.stringContaining('Password:') })

  const { code, out } = await start('cases', 'export').ended
  const handedOff = (await receiver.held('Condition')).map(({ identifier }) => identifier[0].value)
  expect([code, handedOff.length > 0]).toEqual([0, true])
  expect(csvRows(out).map(row => row.reference)).toEqual(expect.arrayContaining(handedOff))
}, 120_000)
