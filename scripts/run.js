import { spawnSync } from 'node:child_process'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

/** Expo's commands then call no outside service. */
export const EXPO_SETTINGS = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

/**
 * Progress goes to standard error, because `npm pack` prints the tarball's name on standard output.
 * @param {string} message
 * @returns {void}
 */
export const say = message => console.error(`\n› ${message}`)

/**
 * Runs a command line from the project's root, and exits if it fails.
 * @param {string} command
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 * @returns {void}
 */
export function run(command, options = {}) {
  const { status } = spawnSync(command, {
    cwd: ROOT,
    shell: true,
    stdio: ['inherit', 2, 2],
    ...options,
  })
  if (status === 0) return
  console.error(`\nFailed: ${command}`)
  process.exit(status ?? 1)
}
