import type { Command } from 'commander'
import type { Mode } from '../../start'
import type { Host } from '../host'

const SETTINGS_HELP = `
Settings:
  PORT, HOST          where to listen (3000, 127.0.0.1)
  NOTIFY_PHONE        who to phone about an urgent case, where a facility has no number
  HELP_PHONE          who to phone about a forgotten password
  SURVEILLANCE_URL    the FHIR R4 server that accepted cases are passed on to
  SURVEILLANCE_TOKEN  its Bearer token`

const DEMO_HELP = `${SETTINGS_HELP}
  DATA_DIR            the embedded database's folder (.data)
  DATABASE_URL        an empty PostgreSQL database, to use instead
  DEMO_PASSWORD       the password of every demo account (random)
  DEMO_HISTORY        off leaves out the year of invented cases (on)`

const SERVE_HELP = `${SETTINGS_HELP}
  DATABASE_URL        a PostgreSQL database, version 15 or later (required)

docs/deployment.md lists the rest.`

export function addServerCommands(program: Command, host: Host): void {
  const start = (mode: Mode) => async (): Promise<void> => {
    // It compiles the schemas that are made after it, so it must come before any is loaded.
    await import('zod/compile')
    const { readSettings } = await import('../../settings')
    const settings = readSettings(host.env)
    const { startServer } = await import('../../start')
    await startServer(mode, settings)
  }
  program
    .command('demo')
    .description('run the API and the web app with invented accounts and cases')
    .addHelpText('after', DEMO_HELP)
    .action(start('demo'))
  program
    .command('serve')
    .description('run the API and the web app for real cases')
    .addHelpText('after', SERVE_HELP)
    .action(start('serve'))
}
