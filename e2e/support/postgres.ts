import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'
import getPort from 'get-port'
import pg from 'pg'
import { glob } from 'tinyglobby'

const run = promisify(execFile)
const asRoot = process.getuid?.() === 0

export interface Cluster {
  /** The superuser's address for the `postgres` database. */
  url: string
  start(): Promise<void>
  /** `immediate` is a crash: the next start has to recover from the log. */
  stop(mode?: 'fast' | 'immediate'): Promise<void>
  remove(): Promise<void>
}

/** Debian keeps PostgreSQL's programs off the PATH. Elsewhere they are expected on it. */
export async function postgresProgram(name: string): Promise<string> {
  const found = await glob('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true })
  const newest = found.sort().at(-1)
  return newest ? join(dirname(newest), name) : name
}

/** Starts a throwaway cluster on a free loopback port. `settings` are postgresql.conf's. */
export async function startCluster(settings: Record<string, string> = {}): Promise<Cluster> {
  const folder = await mkdtemp(join(tmpdir(), 'mcr-postgres-'))
  const data = join(folder, 'data')
  const port = await getPort({ host: '127.0.0.1' })
  if (asRoot) await run('chown', ['postgres', folder])

  // PostgreSQL refuses to run as root.
  async function postgres(name: string, ...args: string[]): Promise<void> {
    const program = await postgresProgram(name)
    const command = [...(asRoot ? ['runuser', '-u', 'postgres', '--'] : []), program, '-D', data]
    await run(command[0] as string, [...command.slice(1), ...args], { cwd: folder })
  }

  const options = Object.entries({
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: "''",
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ')
  const start = () => postgres('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options)
  const stop = (mode = 'fast') => postgres('pg_ctl', 'stop', '-w', '-m', mode)

  await postgres('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync')
  await start()
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop('immediate').finally(() => rm(folder, { recursive: true })),
  }
}

export async function runOn(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** A database in the cluster of `clusterUrl`: empty, or a copy of `template`. */
export async function createDatabase(clusterUrl: string, template = 'template0') {
  const name = `test_${crypto.randomUUID().replaceAll('-', '')}`
  await runOn(clusterUrl, `create database ${name} template ${template}`)
  const url = Object.assign(new URL(clusterUrl), { pathname: name }).href
  return { name, url, drop: () => runOn(clusterUrl, `drop database ${name} with (force)`) }
}
