import type { Command } from 'commander'
import type { Host } from '../host'
import { lazyActions } from '../lazyAction'

const ID = ['<id>', 'from `mcr requests list`'] as const

export function addRequestCommands(program: Command, host: Host): void {
  const action = lazyActions(host, () => import('../actions/requests'))
  const requests = program.command('requests').description('decide requests that no approver can')
  requests
    .command('list')
    .description('list pending requests, newest first')
    .option('--all', 'decided and withdrawn ones too, and those of suspended users')
    .action(action(m => m.listRequests))
  requests
    .command('approve')
    .description('approve a request')
    .argument(...ID)
    .action(action(m => m.approveRequest))
  requests
    .command('reject')
    .description('reject a request')
    .argument(...ID)
    .requiredOption('--reason <text>', 'shown to the requester')
    .action(action(m => m.rejectRequest))
}
