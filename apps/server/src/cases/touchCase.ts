import { eq } from 'drizzle-orm'
import type { Db } from '../db/connection'
import { cases } from '../db/schema'
import { THIS_TRANSACTION } from '../db/schema/columns'

/** Puts a case in the changes feed, for a change that lies outside its own row. */
export async function touchCase(db: Db, caseId: string): Promise<void> {
  await db.update(cases).set({ changedIn: THIS_TRANSACTION }).where(eq(cases.id, caseId))
}
