import { PGlite } from '@electric-sql/pglite'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { existsSync } from 'node:fs'
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { createDatabase as createInCluster } from '../../../../e2e/support/postgres'
import manifest from '../../../../package.json'
import { MIGRATIONS_DIR } from '../assets'
import { connectEmbedded } from '../db/embedded'
import { openPostgres } from '../db/postgres'
import { digest } from '../digest'

const CACHE_DIR = join(import.meta.dirname, '../../../../node_modules/.cache/mcr')
const CLUSTER_URL = process.env.TEST_DATABASE_URL

export const onPostgres = Boolean(CLUSTER_URL)

export const createDatabase = (clusterUrl = CLUSTER_URL!) => createInCluster(clusterUrl)

/** Loading an image is several times quicker than initialising a cluster, so test files share one. */
async function emptyImage() {
  const inputs = [readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }), manifest.dependencies]
  const file = join(CACHE_DIR, `empty-${digest(inputs)}.tar`)
  if (!existsSync(file)) {
    const client = new PGlite()
    const { close } = await connectEmbedded(client)
    const image = await client.dumpDataDir('none').finally(close)
    await mkdir(CACHE_DIR, { recursive: true })
    await writeFile(`${file}.${process.pid}`, Buffer.from(await image.arrayBuffer()))
    await rename(`${file}.${process.pid}`, file)
  }
  return new Blob([await readFile(file)])
}

/** Migrated and empty: in memory, or in the cluster of TEST_DATABASE_URL when that is set. */
export async function freshDatabase() {
  if (!onPostgres) {
    const loadDataDir = await emptyImage()
    return { ...(await connectEmbedded(new PGlite({ loadDataDir }))), url: undefined }
  }
  const { url, drop } = await createDatabase()
  const connection = await openPostgres(url, 10)
  return { ...connection, url, close: () => connection.close().then(drop) }
}
