import { Command, CommanderError } from 'commander'
import manifest from '../../../../package.json' with { type: 'json' }
import { isDatabaseAway } from '../db/outage'
import { OperatorError } from '../OperatorError'
import { addHandoffCommands } from './commands/handoff'
import { addRecordCommands } from './commands/records'
import { addReferenceCommands } from './commands/reference'
import { addRequestCommands } from './commands/requests'
import { addServerCommands } from './commands/server'
import { addUserCommands } from './commands/users'
import type { Host } from './host'
import { print } from './terminal'

const EXIT = { done: 0, failed: 1, misused: 2 }

const GENERAL_HELP = `
Settings are environment variables. Every command uses the PostgreSQL database at DATABASE_URL,
or else the embedded one in DATA_DIR (.data), which only one process can have open.

Exit codes: 0 done, 1 refused or failed, 2 wrong use of a command.`

/** Each command loads its code only when it runs, so that the others start quickly. */
function buildProgram(host: Host): Command {
  const program = new Command('mcr')
    .description('Medical Case Reporting: the server and its administration')
    .version(manifest.version)
    .enablePositionalOptions()
    .exitOverride()
    .showHelpAfterError('Add --help to see how to use it.')
    .configureOutput({
      writeOut: text => host.stdout.write(text),
      writeErr: text => host.stderr.write(text),
    })
    .addHelpText('after', GENERAL_HELP)
  addServerCommands(program, host)
  addUserCommands(program, host)
  addRequestCommands(program, host)
  addReferenceCommands(program, host)
  addRecordCommands(program, host)
  addHandoffCommands(program, host)
  return program
}

async function explain(error: unknown): Promise<string> {
  if (error instanceof OperatorError) return error.message
  if (!(error instanceof Error)) return String(error)
  if ('path' in error) return error.message
  if (isDatabaseAway(error)) return 'The connection to the database was lost. Run it again.'
  // The message of a failed query lists its values, which may be a patient's.
  const { describeError } = await import('../http/logging')
  const { type, message, stack } = describeError(error)
  return `Unexpected ${type} ${message}\n${stack}`
}

/** Runs one command and gives its exit code. */
export async function runCommandLine(args: string[], host: Host): Promise<number> {
  try {
    await buildProgram(host).parseAsync(args, { from: 'user' })
    return EXIT.done
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode ? EXIT.misused : EXIT.done
    // The output stream has reported its own failure.
    if ((error as NodeJS.ErrnoException).syscall === 'write') return EXIT.failed
    print(host.stderr, ...`error: ${await explain(error)}`.split('\n'))
    return EXIT.failed
  }
}
