import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import { build } from 'esbuild'
import { glob } from 'tinyglobby'
import manifest from '../package.json' with { type: 'json' }
import { exportWeb } from './exportWeb'
import { say } from './run.js'

const STAMPS = 'node_modules/.cache/mcr'
const NOT_SOURCE = ['**/node_modules', '**/test', '**/*.test.*', '**/assets/subsets', '**/dist']

async function fingerprint(patterns: string[]): Promise<string> {
  const hash = createHash('sha256')
  for (const file of (await glob(patterns, { ignore: NOT_SOURCE })).sort())
    hash.update(file).update(await readFile(file))
  return hash.digest('hex')
}

async function buildIfChanged(
  part: 'server' | 'web',
  sources: string[],
  make: () => Promise<void>,
): Promise<void> {
  const stamp = `${STAMPS}/${part}`
  const current = await fingerprint([...sources, 'package-lock.json', 'scripts/buildDist.ts'])
  const built = existsSync(`dist/${part}`) && existsSync(stamp)
  if (built && (await readFile(stamp, 'utf8')) === current) return
  await rm(stamp, { force: true })
  await make()
  await mkdir(STAMPS, { recursive: true })
  await writeFile(stamp, current)
}

async function bundleServer(): Promise<void> {
  say('Building the server')
  for (const folder of ['server', 'migrations', 'data'])
    await rm(`dist/${folder}`, { recursive: true, force: true })
  await build({
    entryPoints: ['apps/server/src/cli/main.ts'],
    outdir: 'dist/server',
    bundle: true,
    // Each command then loads only the libraries that it needs.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  })
  for (const folder of ['migrations', 'data'])
    await cp(`apps/server/${folder}`, `dist/${folder}`, { recursive: true })
}

await buildIfChanged('server', ['apps/server', 'packages/domain'], bundleServer)
await buildIfChanged(
  'web',
  [
    'apps/mobile/{app,src,assets,public,plugins}',
    'apps/mobile/{index.ts,*.config.*}',
    'packages',
    'scripts/*Web*.ts',
  ],
  () => exportWeb('dist/web'),
)
