import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { mkdir, rm, symlink } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { setTimeout } from 'node:timers/promises'
import { build } from 'esbuild'
import manifest from '../../package.json' with { type: 'json' }

const ROOT = resolve(import.meta.dirname, '../..')

export interface McrProcess {
  child: ChildProcess
  output(): string
  /** Its exit code, or null if a signal ended it. */
  exited: Promise<number | null>
  /** Gives a server's address once it listens. */
  ready(): Promise<string>
  stop(signal?: NodeJS.Signals): Promise<number | null>
}

export interface Mcr {
  start(args: string[], settings: Record<string, string>): McrProcess
  /** Kills whatever still runs, and deletes the bundle. */
  remove(): Promise<void>
}

/** Bundles today's source of `mcr`, with no web app. It starts far sooner than through tsx. */
export async function bundleMcr(): Promise<Mcr> {
  const folder = join(ROOT, 'node_modules/.cache/mcr', crypto.randomUUID())
  await mkdir(folder, { recursive: true })
  for (const name of ['migrations', 'data'])
    await symlink(join(ROOT, 'apps/server', name), join(folder, name))
  await build({
    entryPoints: [join(ROOT, 'apps/server/src/cli/main.ts')],
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    external: Object.keys(manifest.dependencies),
    outdir: join(folder, 'server'),
    outExtension: { '.js': '.mjs' },
  })
  const started: McrProcess[] = []

  function start(args: string[], settings: Record<string, string>): McrProcess {
    const env = { PORT: '0', ...settings }
    const child = spawn(process.execPath, [join(folder, 'server/main.mjs'), ...args], { env })
    let output = ''
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', chunk => (output = (output + chunk).slice(-100_000)))
    const exited = once(child, 'close').then(([code]) => code as number | null)
    const address = (): string | undefined => /is at (http:[^ ]+)\/app/.exec(output)?.[1]

    async function ready(): Promise<string> {
      for (let url; ; await setTimeout(20)) {
        if ((url = address())) return url
        if (child.exitCode !== null) throw new Error(`mcr ${args.join(' ')} ended:\n${output}`)
      }
    }
    const stop = (signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> => {
      child.kill(signal)
      return exited
    }
    const running = { child, output: () => output, exited, ready, stop }
    started.push(running)
    return running
  }

  return {
    start,
    async remove() {
      await Promise.all(started.map(running => running.stop('SIGKILL')))
      await rm(folder, { recursive: true })
    },
  }
}
