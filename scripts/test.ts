import { exec } from 'node:child_process'
import { promisify } from 'node:util'
import { EXPO_SETTINGS, run, say } from './run.js'
import { ensureBrowser, ensurePostgres } from './testTools'

function check(title: string, command: string): void {
  say(title)
  run(command, { env: EXPO_SETTINGS, stdio: 'inherit' })
}

ensureBrowser()
const hasPostgres = await ensurePostgres()
if (!hasPostgres && process.env.CI) throw new Error('CI needs PostgreSQL 15 or later')

// Lint, types and Jest leave a core free, so the export runs beside them.
const bundling = promisify(exec)('npm run bundles -w apps/mobile', { env: EXPO_SETTINGS })

check('Lint', 'npx eslint --max-warnings 0 .')
check('Types', 'npx tsc && npm run types -w apps/mobile')
check('Phone app under Jest, for iOS and Android', 'npm test -w apps/mobile')
say('Bundles for iOS and Android')
console.log((await bundling).stdout)
check(
  'Rules, offline store, server on the embedded database, and the tarball',
  'npx vitest run --exclude "e2e/{durability,simulation}/**"',
)
if (hasPostgres)
  check(
    'Server on PostgreSQL, its durability, and the simulation',
    'npx tsx e2e/support/withPostgres.ts npx vitest run apps/server e2e/durability e2e/simulation',
  )
else check('Simulation', 'npx vitest run e2e/simulation')
check('Web app in Chromium', 'npx playwright test')

say(
  hasPostgres
    ? 'Every check passed'
    : 'Passed, but the PostgreSQL checks did not run. Install PostgreSQL 15 or later for those',
)
