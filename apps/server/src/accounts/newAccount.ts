import { eq } from 'drizzle-orm'
import { auditedChange } from '../audit/auditedChange'
import type { Stamp } from '../audit/trail'
import { hashPassword } from '../auth/passwords'
import { inBatches } from '../collections'
import type { Db } from '../db/connection'
import { links, requests, users } from '../db/schema'
import { OperatorError } from '../OperatorError'
import { finderOf, openFacilityFinder, type Named } from '../reference/lookups'
import { readDetails, readFullName, readUsername, type Details, type TypedDetails } from './details'

export interface NewAccount extends Details {
  username: string
  fullName: string
  roleId: string
  activeFacilityId: string
  otherFacilityIds: string[]
  status: 'active' | 'pending'
}

/** The role and the home facility are each given by code or by name. */
export interface TypedAccount extends TypedDetails {
  name: string
  role: string
  facility: string
  pending?: boolean
}

/** Stores accounts with their links, and a `newUser` request for each that is pending. */
export async function insertAccounts(
  db: Db,
  accounts: (NewAccount & { passwordHash: string })[],
): Promise<void> {
  const rows = accounts.map(account => ({
    ...account,
    id: crypto.randomUUID(),
    passwordIssued: true,
  }))
  const linkRows = rows.flatMap(({ id: userId, activeFacilityId, otherFacilityIds }) =>
    [...new Set([activeFacilityId, ...otherFacilityIds])].map(facilityId => ({
      userId,
      facilityId,
    })),
  )
  const requestRows = rows
    .filter(({ status }) => status === 'pending')
    .map(({ id, roleId, activeFacilityId }) => ({
      type: 'newUser' as const,
      requesterId: id,
      targetRoleId: roleId,
      targetFacilityId: activeFacilityId,
      justification: 'An administrator added this account. It needs approval before first use.',
    }))
  for (const batch of inBatches(rows)) await db.insert(users).values(batch)
  for (const batch of inBatches(linkRows)) await db.insert(links).values(batch)
  for (const batch of inBatches(requestRows)) await db.insert(requests).values(batch)
}

export async function addAccount(
  db: Db,
  typed: TypedAccount & { username: string; password: string },
  stamp: Stamp,
): Promise<{ username: string; role: Named; home: Named }> {
  const username = readUsername(typed.username)
  if (await db.$count(users, eq(users.username, username)))
    throw new OperatorError(`The user ${username} exists already. Change it with \`mcr users set\``)
  const details = { ...readDetails(typed), fullName: readFullName(typed.name) }
  const role = (await finderOf(db, 'role'))(typed.role)
  const home = (await openFacilityFinder(db))(typed.facility)
  const status = typed.pending ? 'pending' : 'active'
  const passwordHash = await hashPassword(typed.password)

  const detail = { username, role: role.code, facility: home.code, status }
  const placed = { roleId: role.id, activeFacilityId: home.id, otherFacilityIds: [] }
  await auditedChange(db, { ...stamp, action: 'user.added', detail }, tx =>
    insertAccounts(tx, [{ ...details, ...placed, username, status, passwordHash }]),
  )
  return { username, role, home }
}
