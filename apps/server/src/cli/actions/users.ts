import { countOf, newPasswordField } from '@mcr/domain'
import { breadthOf } from '../../access/actor'
import {
  changeAccount,
  issuePassword,
  reinstateAccount,
  suspendAccount,
  type TypedChanges,
} from '../../accounts/changeAccount'
import { linkAccount, unlinkAccount, type TypedPlaces } from '../../accounts/changeLinks'
import { findAccount } from '../../accounts/findAccount'
import { listAccounts } from '../../accounts/listAccounts'
import { addAccount, type TypedAccount } from '../../accounts/newAccount'
import { newPassword } from '../../auth/passwords'
import { checked } from '../../checked'
import { roles } from '../../db/schema'
import type { Admin } from '../session'
import { confirm, print, printColumns, readPassword } from '../terminal'

interface PasswordOption {
  passwordStdin?: boolean
}

type AreaOptions = Omit<TypedPlaces, 'named'>

/** Gives the password, and the line that tells of it. One that was typed is never echoed. */
async function choosePassword(
  admin: Admin,
  { passwordStdin }: PasswordOption,
): Promise<{ password: string; notice: string }> {
  const password = passwordStdin
    ? checked('Password', newPasswordField(), await readPassword(admin))
    : newPassword()
  return {
    password,
    notice: passwordStdin ? 'The password is the one given.' : `Password: ${password}`,
  }
}

export async function addUser(
  admin: Admin,
  typed: string,
  options: TypedAccount & PasswordOption,
): Promise<void> {
  const { password, notice } = await choosePassword(admin, options)
  const account = { ...options, username: typed, password }
  const { username, role, home } = await addAccount(admin.db, account, admin.stamp)
  const waits = options.pending ? ' The account waits for approval.' : ''
  print(admin.stdout, `Added ${username}: ${role.name} at ${home.name}.${waits}`, notice)
}

export async function setUser(
  { db, stamp, stdout }: Admin,
  typed: string,
  options: TypedChanges,
): Promise<void> {
  const account = await findAccount(db, typed)
  const { role, home } = await changeAccount(db, account, options, stamp)
  const sentences = [
    `Changed ${account.username}.`,
    role && `Role: ${role.name}.`,
    home && `Home: ${home.name}.`,
    role && 'What the role adds comes with the next sign-in.',
  ]
  print(stdout, sentences.filter(Boolean).join(' '))
}

export async function linkUser(
  { db, stamp, stdout }: Admin,
  typed: string,
  named: string[],
  area: AreaOptions,
): Promise<void> {
  const account = await findAccount(db, typed)
  const added = await linkAccount(db, account, { named, ...area }, stamp)
  print(stdout, `Added ${countOf(added, 'link')} for ${account.username}.`)
  if (Object.values(area).some(Boolean))
    print(stdout, 'Facilities that are added or moved there later will be linked too.')
}

export async function unlinkUser(
  { db, stamp, stdout }: Admin,
  typed: string,
  named: string[],
  area: AreaOptions,
): Promise<void> {
  const account = await findAccount(db, typed)
  const { username, activeFacilityId } = account
  const removed = await unlinkAccount(db, account, { named, ...area }, stamp)
  print(stdout, `Removed ${countOf(removed.length, 'link')} for ${username}.`)
  if (removed.includes(activeFacilityId))
    print(
      stdout,
      `${username} can no longer report at their home facility.`,
      `To give them another: mcr users set ${username} --facility CODE`,
    )
}

export async function suspendUser(
  admin: Admin,
  typed: string,
  { yes }: { yes?: boolean },
): Promise<void> {
  const account = await findAccount(admin.db, typed)
  const { username } = account
  if (account.status === 'suspended')
    return print(admin.stdout, `${username} is already suspended.`)
  print(
    admin.stderr,
    `Suspending wipes ${username}'s data from each phone when it next connects.`,
    'The phone first tries once to hand in its Outbox, for an official to verify.',
    'Drafts are lost for good. So are unsent cases if that try fails, or if the phone is',
    'signed out, still runs 0.2.1, or last signed in before a change of password.',
    `To lock the account and lose nothing, reset its password: mcr users password ${username}`,
  )
  if (!yes) await confirm(admin, `Suspend ${username}?`)
  await suspendAccount(admin.db, account, admin.stamp)
  print(admin.stdout, `Suspended ${username}.`)
}

export async function reinstateUser({ db, stamp, stdout }: Admin, typed: string): Promise<void> {
  const account = await findAccount(db, typed)
  print(
    stdout,
    (await reinstateAccount(db, account, stamp)) === 'pending'
      ? `${account.username} still waits for approval. See \`mcr requests list\`.`
      : `${account.username} is active.`,
  )
}

export async function resetPassword(
  admin: Admin,
  typed: string,
  options: PasswordOption,
): Promise<void> {
  const account = await findAccount(admin.db, typed)
  const { password, notice } = await choosePassword(admin, options)
  await issuePassword(admin.db, account, password, admin.stamp)
  print(admin.stdout, `Reset the password of ${account.username}, and ended every session.`, notice)
}

export async function listUsers(
  { db, stdout }: Admin,
  { facility }: { facility?: string },
): Promise<void> {
  const rows = await listAccounts(db, facility)
  printColumns(
    stdout,
    ['USERNAME', 'NAME', 'ROLE', 'STATUS', 'HOME', 'LINKS', 'HOME NAME', 'WHOLE AREAS', 'REASON'],
    rows.map(({ account, role, home, linkCount, standingAreas, rejection }) => [
      account.username,
      account.fullName,
      role,
      rejection ? 'rejected' : account.status,
      home.code,
      String(linkCount),
      home.name,
      standingAreas.join(', '),
      rejection ?? '',
    ]),
  )
}

export async function listRoles({ db, stdout }: Admin): Promise<void> {
  const rows = await db.select().from(roles).orderBy(roles.canApprove, roles.code)
  printColumns(
    stdout,
    ['ROLE', 'NAME', 'SCOPE', 'APPROVES', 'SEES'],
    rows
      .sort((a, b) => breadthOf(a) - breadthOf(b))
      .map(({ code, name, scope, canApprove, canOversee }) => [
        code,
        name,
        scope,
        canApprove ? 'yes' : 'no',
        canOversee ? "everyone's cases" : 'own cases',
      ]),
  )
}
