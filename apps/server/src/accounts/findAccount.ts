import { normalUsername } from '@mcr/domain'
import { eq } from 'drizzle-orm'
import type { Account } from '../access/actor'
import type { Db } from '../db/connection'
import { users } from '../db/schema'
import { OperatorError } from '../OperatorError'

export async function findAccount(db: Db, typed: string): Promise<Account> {
  const [account] = await db
    .select()
    .from(users)
    .where(eq(users.username, normalUsername(typed)))
  if (!account) throw new OperatorError(`There is no user "${typed}". See \`mcr users list\``)
  return account
}
