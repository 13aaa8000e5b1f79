import { permissionsOf, SCOPES, type Facility, type Permission, type Role } from '@mcr/domain'
import type { users } from '../db/schema'
import { entryOf, type ReferenceData } from '../reference/referenceData'

export type Account = typeof users.$inferSelect

/** The signed-in caller, as the database has them at this request. */
export interface Actor {
  id: string
  account: Account
  /** The role in force for this token. */
  role: Role
  /** An approved role that waits for the next sign-in. */
  nextRoleId: string | null
  permissions: Permission[]
  home: Facility
  referenceData: ReferenceData
}

export const breadthOf = ({ scope }: Pick<Role, 'scope'>): number => SCOPES.indexOf(scope)

/** Whether `role` shows cases that `other` would not, given the same links. */
export const seesMore = (role: Role, other: Role): boolean =>
  breadthOf(role) > breadthOf(other) || (role.canOversee && !other.canOversee)

const grantsMore = (role: Role, other: Role): boolean =>
  seesMore(role, other) || (role.canApprove && !other.canApprove)

/** A new role waits for a fresh token, but whatever it takes away goes at once. */
function roleInForce(inToken: Role, current: Role): Role {
  if (!grantsMore(inToken, current)) return inToken
  if (!grantsMore(current, inToken)) return current
  const narrower = breadthOf(current) < breadthOf(inToken) ? current : inToken
  return {
    ...inToken,
    scope: narrower.scope,
    canApprove: inToken.canApprove && current.canApprove,
    canOversee: inToken.canOversee && current.canOversee,
  }
}

export function actorOf(
  account: Account,
  tokenRoleId: string,
  referenceData: ReferenceData,
): Actor {
  const roleOf = (id: string): Role => entryOf(referenceData.roles, id)
  const role = roleInForce(roleOf(tokenRoleId), roleOf(account.roleId))
  return {
    id: account.id,
    account,
    role,
    nextRoleId: role.id === account.roleId ? null : account.roleId,
    permissions: permissionsOf(role),
    home: entryOf(referenceData.facilities, account.activeFacilityId),
    referenceData,
  }
}
