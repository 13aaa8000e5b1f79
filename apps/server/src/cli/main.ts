import { runCommandLine } from './program'

const { argv, env, stdin, stdout, stderr } = process

stdout.on('error', (error: NodeJS.ErrnoException) => {
  process.exitCode = 1
  // A reader such as `head` may stop early, which needs no message.
  if (error.code !== 'EPIPE') stderr.write(`error: Cannot write the output. ${error.message}\n`)
})

const exitCode = await runCommandLine(argv.slice(2), {
  env,
  stdin,
  stdout,
  stderr,
  openDatabase: async settings => (await import('../db/openDatabase')).openDatabase(settings),
})
process.exitCode ||= exitCode
