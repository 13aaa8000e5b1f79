import { normalUsername, profileSchema, requiredTextField, TEXT_LIMITS } from '@mcr/domain'
import { z } from 'zod'
import { newPassword } from '../auth/passwords'
import { readPassword, type Terminal } from '../cli/terminal'
import type { Db } from '../db/connection'
import { links, requests, users } from '../db/schema'
import { checked } from './checked'
import { inBatches } from './collections'

const SHORTEST_PASSWORD = 8

const usernameRule = requiredTextField(TEXT_LIMITS.username, 'Must not be empty')
  .overwrite(normalUsername)
  .regex(
    /^[a-z0-9][a-z0-9._@+'-]*$/,
    "Start with a letter or digit, and use only a-z 0-9 . _ - @ + '",
  )
const fullNameRule = requiredTextField(TEXT_LIMITS.shortText, 'Must not be empty')
const passwordRule = z
  .string()
  .min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters`)
  .max(TEXT_LIMITS.password, `Use at most ${TEXT_LIMITS.password} characters`)
  .regex(/^\P{Cc}*$/u, 'Must be one line of text')

export interface TypedDetails {
  name?: string
  email?: string
  phone?: string
  jobTitle?: string
}

type Details = Partial<Record<'fullName' | 'email' | 'phone' | 'jobTitle', string>>

export interface NewAccount extends Details {
  username: string
  fullName: string
  roleId: string
  activeFacilityId: string
  otherFacilityIds: string[]
  status: 'active' | 'pending'
}

export const readUsername = (typed: string): string => checked('Username', usernameRule, typed)
export const readFullName = (typed: string): string => checked('Name', fullNameRule, typed)

/** A detail that was not given stays undefined. */
export function readDetails({ name, email, phone, jobTitle }: TypedDetails): Details {
  const rules = profileSchema.shape
  return {
    fullName: name === undefined ? name : readFullName(name),
    email: email && checked('E-mail', rules.email, email),
    phone: phone && checked('Phone', rules.phone, phone),
    jobTitle: jobTitle && checked('Job title', rules.jobTitle, jobTitle),
  }
}

/** Gives the password, and the line that tells of it. One that was typed is never echoed. */
export async function choosePassword(
  terminal: Terminal,
  typed: boolean | undefined,
): Promise<{ password: string; notice: string }> {
  const password = typed
    ? checked('Password', passwordRule, await readPassword(terminal))
    : newPassword()
  return { password, notice: typed ? 'The password is the one given.' : `Password: ${password}` }
}

/** Stores accounts with their links, and a `newUser` request for each that is pending. */
export async function insertAccounts(
  db: Db,
  accounts: (NewAccount & { passwordHash: string })[],
): Promise<void> {
  const rows = accounts.map(account => ({ ...account, id: crypto.randomUUID() }))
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
