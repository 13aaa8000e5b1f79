import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { resolve } from 'node:path'
import { promisify } from 'node:util'
import getPort from 'get-port'

export const PASSWORD = 'demo-password-for-tests'
const MCR = resolve(import.meta.dirname, '../../../bin/mcr.js')

/** The built `mcr demo` on a port of its own. It can be stopped and started again on that port. */
export async function demoServer(settings: Record<string, string>, bin = MCR) {
  const port = await getPort({ host: '127.0.0.1' })
  const env = {
    ...process.env,
    DATABASE_URL: undefined,
    HOST: '127.0.0.1',
    PORT: String(port),
    DEMO_HISTORY: 'off',
    DEMO_PASSWORD: PASSWORD,
    ...settings,
  }
  const url = `http://127.0.0.1:${port}`
  let child: ReturnType<typeof spawn> | undefined

  /** `aheadMs` runs the server's clock that far in the future. */
  async function start(aheadMs = 0) {
    const clock = aheadMs ? ['--import', new URL('clockAhead.js', import.meta.url).href] : []
    const started = (child = spawn(process.execPath, [...clock, bin, 'demo'], {
      env: { ...env, CLOCK_AHEAD_MS: String(aheadMs) },
    }))
    let output = ''
    await new Promise((ready, failed) => {
      const read = (chunk: Buffer) => (output += chunk).includes(url) && ready(null)
      started.stdout.on('data', read)
      started.stderr.on('data', chunk => (output += chunk))
      started.on('exit', () => failed(new Error(`mcr demo stopped:\n${output}`)))
    })
  }

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    const running = child
    child = undefined
    if (running?.kill(signal)) await once(running, 'exit')
  }

  /** Runs an admin command. The embedded database allows one process, so the server pauses. */
  async function mcr(...args: string[]) {
    if (!settings.DATABASE_URL) await stop()
    const { stdout } = await promisify(execFile)(process.execPath, [bin, ...args], { env })
    if (!settings.DATABASE_URL) await start()
    return stdout
  }

  await start()
  return { url, databaseUrl: settings.DATABASE_URL, start, stop, mcr }
}

export type DemoServer = Awaited<ReturnType<typeof demoServer>>
