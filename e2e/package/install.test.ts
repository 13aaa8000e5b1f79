import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import { expect, it, onTestFinished } from 'vitest'
import { apiUser } from '../browser/support/apiUser'
import { demoServer } from '../browser/support/demoServer'

const ROOT = resolve(import.meta.dirname, '../..')
// Installing from git builds everything again, which takes minutes.
const FROM_GIT = process.env.INSTALL_FROM === 'git'

// npm's variables would point the inner npm back at this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|config_local)/.test(name),
  ),
)
const npm = async (cwd: string, ...args: string[]) =>
  (await promisify(execFile)('npm', args, { cwd, env })).stdout.trim()

it(
  'serves the app and accepts a case once installed outside the checkout',
  { timeout: 900_000 },
  async () => {
    const folder = await mkdtemp(join(tmpdir(), 'mcr-install-'))
    onTestFinished(() => rm(folder, { recursive: true }))
    await writeFile(join(folder, 'package.json'), '{}')
    const source = FROM_GIT
      ? `git+${pathToFileURL(ROOT)}`
      : join(
          folder,
          await npm(ROOT, 'pack', '--silent', '--ignore-scripts', '--pack-destination', folder),
        )
    await npm(folder, 'install', '--prefer-offline', source)
    for (const tool of ['esbuild', 'typescript', 'expo'])
      expect(existsSync(join(folder, 'node_modules', tool)), tool).toBe(false)

    const server = await demoServer(
      { DATA_DIR: join(folder, 'data') },
      join(folder, 'node_modules/.bin/mcr'),
    )
    onTestFinished(() => server.stop())

    const page = await (await fetch(server.url)).text()
    const script = await fetch(server.url + /src="(\/app\/[^"]+\.js)"/.exec(page)![1])
    expect(script.headers.get('content-type')).toContain('javascript')

    const nurse = await apiUser(server.url, 'nurse')
    const { id, reference } = await nurse.notify()
    expect(reference).toMatch(/^\d{6}-\d{6}$/)
    await server.stop()
    await server.start()
    expect(await nurse.get(`/cases/${id}`)).toMatchObject({ reference })
    expect((await nurse.get('/forms')).items).not.toEqual([])
  },
)
