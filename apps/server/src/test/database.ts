import { PGlite } from '@electric-sql/pglite'
import pg from 'pg'
import { connectEmbedded } from '../db/embedded'
import { openPostgres } from '../db/postgres'

const CLUSTER_URL = process.env.TEST_DATABASE_URL

export const onPostgres = Boolean(CLUSTER_URL)

async function runOn(url: string, statement: string) {
  const client = new pg.Client(url)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** An empty database in the cluster of `clusterUrl`. */
export async function createDatabase(clusterUrl = CLUSTER_URL!) {
  const name = `test_${crypto.randomUUID().replaceAll('-', '')}`
  await runOn(clusterUrl, `create database ${name}`)
  const url = Object.assign(new URL(clusterUrl), { pathname: name }).href
  return { url, drop: () => runOn(clusterUrl, `drop database ${name} with (force)`) }
}

// Loading an image is several times quicker than initialising a cluster.
let emptyImage: Promise<Blob> | undefined

async function makeEmptyImage() {
  const client = new PGlite()
  const connection = await connectEmbedded(client)
  return client.dumpDataDir('none').finally(connection.close)
}

/** Migrated and empty: in memory, or in the cluster of TEST_DATABASE_URL when that is set. */
export async function freshDatabase() {
  if (!onPostgres) {
    const loadDataDir = await (emptyImage ??= makeEmptyImage())
    return { ...(await connectEmbedded(new PGlite({ loadDataDir }))), url: undefined }
  }
  const { url, drop } = await createDatabase()
  const connection = await openPostgres(url, 10)
  return { ...connection, url, close: () => connection.close().then(drop) }
}
