import { exec } from 'node:child_process'
import { availableParallelism } from 'node:os'
import pLimit from 'p-limit'
import { EXPO_SETTINGS, say } from './run.js'
import { ensureBrowser, ensurePostgres } from './testTools'

ensureBrowser()
const hasPostgres = await ensurePostgres()
if (!hasPostgres && process.env.CI) throw new Error('CI needs PostgreSQL 15 or later')

const onPostgres = hasPostgres ? 'tsx e2e/support/withPostgres.ts ' : ''
// Between them these reach every kind of query, which is where the two databases could differ.
const EMBEDDED_PASS = 'http/fuzz summary/agreement cases/attention db/migrations handoff/upgrade'

/** The longest first, so that no core is idle at the end. */
const CHECKS: Record<string, string> = {
  'Web app in Chromium': `${onPostgres}playwright test`,
  'Bundles for iOS and Android': 'npm run bundles -w apps/mobile',
  'Rules, store, server, simulation and package': hasPostgres
    ? `${onPostgres}vitest run`
    : 'vitest run --exclude "e2e/durability/**"',
  'Phone app under Jest, for iOS and Android': 'npm test -w apps/mobile',
  ...(hasPostgres && { 'Server on the embedded database': `vitest run ${EMBEDDED_PASS}` }),
  Lint: 'eslint --max-warnings 0 .',
  Types: 'tsc && npm run types -w apps/mobile',
}

/** Prints a check's output in one piece when it ends. */
function passes(title: string, command: string): Promise<boolean> {
  const started = Date.now()
  const env = { ...EXPO_SETTINGS, TEST_DATABASE_URL: undefined }
  say(`${title}: started`)
  return new Promise(resolve =>
    exec(command, { env, maxBuffer: Infinity }, (error, stdout, stderr) => {
      console.log(stdout + stderr)
      const seconds = Math.round((Date.now() - started) / 1000)
      say(`${title}: ${error ? 'failed' : 'passed'} in ${seconds} s`)
      resolve(!error)
    }),
  )
}

// Two at a time, since each check leaves a core idle for part of its run.
const failed: string[] = []
await pLimit(Math.min(2, availableParallelism())).map(Object.entries(CHECKS), async check => {
  if (!(await passes(...check))) failed.push(check[0])
})

if (failed.length) say(`Failed: ${failed.join('; ')}`)
else if (hasPostgres) say('Every check passed')
else say('Passed, but the PostgreSQL checks did not run. Install PostgreSQL 15 or later for those')
process.exitCode = failed.length ? 1 : 0
