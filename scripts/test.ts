import { EXPO_SETTINGS, run, say } from './run.js'
import { ensureBrowser, ensurePostgres } from './testTools'

function check(title: string, command: string): void {
  say(title)
  run(command, { env: EXPO_SETTINGS, stdio: 'inherit' })
}

ensureBrowser()
const hasPostgres = await ensurePostgres()
if (!hasPostgres && process.env.CI) throw new Error('CI needs PostgreSQL 15 or later')

check('Lint', 'npx eslint --max-warnings 0 .')
check('Types', 'npx tsc && npm run types -w apps/mobile')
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
check('Phone app under Jest, for iOS and Android', 'npm test -w apps/mobile')
check('Bundles for iOS and Android', 'npm run bundles -w apps/mobile')
check('Web app in Chromium', 'npx playwright test')

say(
  hasPostgres
    ? 'Every check passed'
    : 'Passed, but the PostgreSQL checks did not run. Install PostgreSQL 15 or later for those',
)
