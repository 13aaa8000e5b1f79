import { runCommandLine } from './program'

const { argv, env, stdin, stdout, stderr } = process

// A reader such as `head` may stop early, which is no fault.
stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error
})

process.exitCode = await runCommandLine(argv.slice(2), {
  env,
  stdin,
  stdout,
  stderr,
  openDatabase: async settings => (await import('../db/openDatabase')).openDatabase(settings),
})
