import type { Db } from './connection'
import { installation } from './schema'

export async function readInstallation(db: Db): Promise<typeof installation.$inferSelect> {
  const [row] = await db.select().from(installation)
  if (!row) throw new Error('The installation table is empty')
  return row
}
