import { and, eq, sql } from 'drizzle-orm'
import { breadthOf } from '../access/actor'
import { linkedTo } from '../access/rules'
import { hashPassword } from '../auth/passwords'
import { print, printColumns } from '../cli/terminal'
import { facilities, links, requests, roles, users } from '../db/schema'
import { OperatorError } from '../OperatorError'
import { AWAITS_FIRST_APPROVAL } from '../requests/queries'
import { findAccount, finderOf } from './lookups'
import {
  choosePassword,
  insertAccounts,
  readDetails,
  readFullName,
  readUsername,
  type TypedDetails,
} from './newAccount'
import { auditedChange, type Admin } from './session'

interface SetOptions extends TypedDetails {
  role?: string
  facility?: string
}

interface AddOptions extends SetOptions {
  name: string
  role: string
  facility: string
  pending?: boolean
  passwordStdin?: boolean
}

export async function addUser(admin: Admin, typed: string, options: AddOptions): Promise<void> {
  const { db } = admin
  const username = readUsername(typed)
  if (await db.$count(users, eq(users.username, username)))
    throw new OperatorError(`The user ${username} exists already. Change it with \`mcr users set\``)
  const details = { ...readDetails(options), fullName: readFullName(options.name) }
  const role = (await finderOf(db, 'role'))(options.role)
  const home = (await finderOf(db, 'facility'))(options.facility)
  const status = options.pending ? 'pending' : 'active'
  const { password, notice } = await choosePassword(admin, options.passwordStdin)
  const passwordHash = await hashPassword(password)

  const detail = { username, role: role.code, facility: home.code, status }
  const placed = { roleId: role.id, activeFacilityId: home.id, otherFacilityIds: [] }
  await auditedChange(db, 'user.added', detail, tx =>
    insertAccounts(tx, [{ ...details, ...placed, username, status, passwordHash }]),
  )
  const waits = options.pending ? ' The account waits for approval.' : ''
  print(admin.stdout, `Added ${username}: ${role.name} at ${home.name}.${waits}`, notice)
}

export async function setUser(admin: Admin, typed: string, options: SetOptions): Promise<void> {
  const { db } = admin
  if (!Object.keys(options).length)
    throw new OperatorError('Say what to change, such as --role or --phone')
  const { id, username } = await findAccount(db, typed)
  const find = async (kind: 'role' | 'facility') =>
    options[kind] === undefined ? undefined : (await finderOf(db, kind))(options[kind])
  const [role, home] = [await find('role'), await find('facility')]
  const changes = { ...readDetails(options), roleId: role?.id, activeFacilityId: home?.id }

  const detail = { username, fields: Object.keys(options), role: role?.code, facility: home?.code }
  await auditedChange(db, 'user.changed', detail, async tx => {
    await tx.update(users).set(changes).where(eq(users.id, id))
    if (home)
      await tx.insert(links).values({ userId: id, facilityId: home.id }).onConflictDoNothing()
    // An approver must be shown, and be entitled to grant, what the account really holds.
    if (role || home)
      await tx
        .update(requests)
        .set({ targetRoleId: role?.id, targetFacilityId: home?.id })
        .where(and(eq(requests.requesterId, id), AWAITS_FIRST_APPROVAL))
  })
  const when = role ? ' What the role adds comes with the next sign-in.' : ''
  const held = [role && ` Role: ${role.name}.`, home && ` Home: ${home.name}.`].join('')
  print(admin.stdout, `Changed ${username}.${held}${when}`)
}

export async function listUsers(
  { db, stdout }: Admin,
  { facility }: { facility?: string },
): Promise<void> {
  const linked = facility === undefined ? undefined : (await finderOf(db, 'facility'))(facility)
  const rows = await db
    .select({
      user: users,
      role: roles.code,
      home: { code: facilities.code, name: facilities.name },
      linkCount: db.$count(links, eq(links.userId, users.id)),
    })
    .from(users)
    .innerJoin(roles, eq(roles.id, users.roleId))
    .innerJoin(facilities, eq(facilities.id, users.activeFacilityId))
    .where(linked && linkedTo(users.id, sql`${linked.id}`))
    .orderBy(users.username)
  printColumns(
    stdout,
    ['USERNAME', 'NAME', 'ROLE', 'STATUS', 'HOME', 'LINKS', 'HOME NAME'],
    rows.map(({ user, role, home, linkCount }) => [
      user.username,
      user.fullName,
      role,
      user.status,
      home.code,
      String(linkCount),
      home.name,
    ]),
  )
}

export async function listRoles({ db, stdout }: Admin): Promise<void> {
  const rows = await db.select().from(roles).orderBy(roles.canApprove, roles.code)
  printColumns(
    stdout,
    ['ROLE', 'NAME', 'SCOPE', 'APPROVES'],
    rows
      .sort((a, b) => breadthOf(a) - breadthOf(b))
      .map(({ code, name, scope, canApprove }) => [code, name, scope, canApprove ? 'yes' : 'no']),
  )
}
