import type { Command } from 'commander'
import type { Host } from '../host'
import { lazyActions } from '../lazyAction'

export function addHandoffCommands(program: Command, host: Host): void {
  const handoffActions = lazyActions(host, () => import('../actions/handoff'))

  const handoff = program.command('handoff').description('passing cases on to the national system')
  handoff
    .command('status')
    .description('show what waits to be passed on, and why')
    .action(handoffActions(m => m.showBacklog))
  handoff
    .command('retry')
    .description('have the server try every failed hand-off again now')
    .action(handoffActions(m => m.retryBacklog))
  handoff
    .command('resend')
    .description('send again the cases that release 0.2.1 marked as passed on')
    .option('--all', 'every case that was passed on, for a receiver that is new or has lost data')
    .action(handoffActions(m => m.resendCases))
}
