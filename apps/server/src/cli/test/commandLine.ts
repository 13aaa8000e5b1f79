import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { PassThrough, Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { parse } from 'csv-parse/sync'
import { onTestFinished } from 'vitest'
import type { TestServer } from '../../test/harness'
import { runCommandLine } from '../program'

/** Runs `mcr` in this process, on the database of a test server. */
export const commandLineOf =
  (server: TestServer) =>
  async (command: string | string[], { input = '', env = {}, streams = {} } = {}) => {
    const [stdout, stderr] = [new PassThrough(), new PassThrough()]
    const printed = Promise.all([text(stdout), text(stderr)])
    const code = await runCommandLine(Array.isArray(command) ? command : command.split(' '), {
      env: { DATA_DIR: 'unused', ...env },
      stdin: Readable.from([input]),
      stdout,
      stderr,
      ...streams,
      openDatabase: async () => ({ ...server.connection, close: async () => {} }),
    })
    stdout.end()
    stderr.end()
    const [out, err] = await printed
    return { code, out, err }
  }

export const csvRows = (csv: string) => parse<Record<string, string>>(csv, { columns: true })

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'mcr-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  return folder
}

export async function fileOf(content: string | Buffer, name = 'list.csv') {
  const path = join(await scratchFolder(), name)
  await writeFile(path, content)
  return path
}
