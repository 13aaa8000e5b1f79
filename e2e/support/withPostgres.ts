import { spawnSync } from 'node:child_process'
import { startCluster } from './postgres'

// Runs a command with TEST_DATABASE_URL set to a throwaway cluster.
const [command = '', ...args] = process.argv.slice(2)
const cluster = await startCluster({ fsync: 'off' })
const env = { ...process.env, TEST_DATABASE_URL: cluster.url }
process.exitCode = spawnSync(command, args, { env, stdio: 'inherit' }).status ?? 1
await cluster.remove()
