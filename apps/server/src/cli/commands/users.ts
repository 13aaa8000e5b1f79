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
Optional: other facilities (parted by | or ;), email, phone, job title, status (active or pending).
An account that exists is left as it is. The new passwords go to standard output as CSV, once.

Example: mcr users import staff.xlsx > passwords.csv`

const withContactOptions = (command: Command): Command =>
  command
    .option('--email <address>', 'e-mail address')
    .option('--phone <number>', 'where an official can reach them about a case')
    .option('--job-title <title>', 'job title')

export function addUserCommands(program: Command, host: Host): void {
  const users = program.command('users').description('issue and manage accounts')
  const accounts = lazyActions(host, () => import('../../admin/accounts'))
  const access = lazyActions(host, () => import('../../admin/accountAccess'))
  const links = lazyActions(host, () => import('../../admin/links'))
  const imports = lazyActions(host, () => import('../../admin/importUsers'))
  const forUser = (name: string, description: string): Command =>
    users.command(name).description(description).argument('<username>')
  const linkCommand = (name: string, description: string): Command =>
    forUser(name, description)
      .argument('[facilities...]', 'codes or names')
      .option('--district <name>', 'every facility now in this district')
      .option('--province <name>', 'every facility now in this province')
      .option('--all', 'every facility')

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
    .option(...PENDING)
    .action(imports(m => m.importUsers))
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
  linkCommand('link', 'link an account to facilities').action(links(m => m.linkUser))
  linkCommand('unlink', 'remove links, with effect at once').action(links(m => m.unlinkUser))
  forUser('suspend', 'shut an account and wipe its data, unsent cases too, from its phones')
    .option('-y, --yes', 'do not ask first')
    .action(access(m => m.suspendUser))
  forUser('reinstate', 'end a suspension').action(access(m => m.reinstateUser))
  forUser('password', 'reset a password. This ends every session and keeps unsent cases')
    .option(...PASSWORD)
    .action(access(m => m.resetPassword))

  program
    .command('roles')
    .description('the roles that an account can have')
    .command('list')
    .description('list roles')
    .action(accounts(m => m.listRoles))
}
