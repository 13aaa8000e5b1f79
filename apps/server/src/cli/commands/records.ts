import { Option, type Command } from 'commander'
import type { Host } from '../host'
import { lazyActions } from '../lazyAction'

export function addRecordCommands(program: Command, host: Host): void {
  const action = lazyActions(host, () => import('../actions/records'))

  program
    .command('cases')
    .description('the notified cases')
    .command('export')
    .description('write a line list of the counted cases, in the order received')
    .option('--district <name>', "only cases notified at this district's facilities")
    .option('--condition <condition>', 'only this condition, by code or name')
    .option('--from <YYYY-MM-DD>', 'diagnosed on or after this day')
    .option('--to <YYYY-MM-DD>', 'diagnosed on or before this day')
    .option('--identifiers', 'add names, ID numbers, contact details and free text')
    .option(
      '--all',
      'also withdrawn, duplicate and unverified cases, and those that are not a case',
    )
    .addOption(
      new Option('--type <type>', 'the kind of file').choices(['csv', 'xlsx']).default('csv'),
    )
    .addHelpText(
      'after',
      '\nExample: mcr cases export --condition measles --type xlsx > measles.xlsx',
    )
    .action(action(m => m.exportCases))

  program
    .command('audit')
    .description('the trail of who saw and did what')
    .command('export')
    .description('write the audit trail as CSV, oldest first')
    .option('--case <reference>', 'only entries about this case or its patient')
    .option('--user <username>', 'only what this user did')
    .option('--from <YYYY-MM-DD>', 'on or after this day')
    .option('--to <YYYY-MM-DD>', 'on or before this day')
    .action(action(m => m.exportAudit))
}
