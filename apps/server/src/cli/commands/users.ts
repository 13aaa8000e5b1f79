import type { Command } from 'commander'
import type { Host } from '../host'
import { lazyActions } from '../lazyAction'
import { importCommand } from './importCommand'

const NAME = ['--name <full name>', 'first name and surname'] as const
const ROLE = ['--role <role>', 'a role from `mcr roles list`, such as nurse'] as const
const HOME = ['--facility <facility>', "the home facility's code or name"] as const
const PENDING = ['--pending', 'no sign-in until an approver approves the account'] as const
const PASSWORD = [
  '--password-stdin',
  'read the password from standard input or a prompt, instead of generating one',
] as const

const IMPORT_HELP = `Columns: username, full name (or first name and surname), role, facility.
Optional: other facilities (parted by | or ;), email, phone, job title, practice number,
status (active or pending). An account that exists is left as it is.

Example: mcr users import staff.xlsx --passwords passwords.csv`

const withContactOptions = (command: Command): Command =>
  command
    .option('--email <address>', 'e-mail address')
    .option('--phone <number>', 'where an official can reach them about a case')
    .option('--job-title <title>', 'job title')
    .option('--practice-number <number>', 'HPCSA or SANC number, shown on each notification')

export function addUserCommands(program: Command, host: Host): void {
  const users = program.command('users').description('issue and manage accounts')
  const accounts = lazyActions(host, () => import('../actions/users'))
  const imports = lazyActions(host, () => import('../actions/importUsers'))
  const forUser = (name: string, description: string): Command =>
    users.command(name).description(description).argument('<username>')
  const linkCommand = (name: string, description: string): Command =>
    forUser(name, description)
      .argument('[facilities...]', 'codes or names')
      .option('--district <name>', 'every facility in this district, now and later')
      .option('--province <name>', 'every facility in this province, now and later')
      .option('--all', 'every facility, now and later')

  withContactOptions(
    forUser('add', 'issue an account and print its password')
      .requiredOption(...NAME)
      .requiredOption(...ROLE)
      .requiredOption(...HOME),
  )
    .option(...PENDING)
    .option(...PASSWORD)
    .action(accounts(m => m.addUser))
  importCommand(users, 'issue an account for each row of a list', IMPORT_HELP)
    .option('--passwords <file>', 'add the new passwords to this CSV, not to standard output')
    .option('--reissue', 'also give a new password to each listed account that never signed in')
    .option(...PENDING)
    .action(imports(m => m.importUserList))
  users
    .command('list')
    .description('list accounts')
    .option('--facility <facility>', 'only those linked to this facility')
    .action(accounts(m => m.listUsers))
  withContactOptions(
    forUser('set', "change an account's details, role or home facility")
      .option(...NAME)
      .option(...ROLE)
      .option(...HOME),
  ).action(accounts(m => m.setUser))
  linkCommand('link', 'link an account to facilities').action(accounts(m => m.linkUser))
  linkCommand('unlink', 'remove links, with effect at once').action(accounts(m => m.unlinkUser))
  forUser('suspend', 'shut an account and wipe its data from its phones')
    .option('-y, --yes', 'do not ask first')
    .action(accounts(m => m.suspendUser))
  forUser('reinstate', 'end a suspension').action(accounts(m => m.reinstateUser))
  forUser('password', 'reset a password. This ends every session and keeps unsent cases')
    .option(...PASSWORD)
    .action(accounts(m => m.resetPassword))

  program
    .command('roles')
    .description('the roles that an account can have')
    .command('list')
    .description('list roles')
    .action(accounts(m => m.listRoles))
}
