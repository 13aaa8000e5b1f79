import { dayOf } from '@mcr/domain'
import { and, eq } from 'drizzle-orm'
import { afterAll, beforeAll } from 'vitest'
import { buildApp } from '../app'
import { hashPassword } from '../auth/passwords'
import type { Context } from '../context'
import type { Connection } from '../db/connection'
import { conditions, facilities, links, roles, users } from '../db/schema'
import { addDemoAccounts } from '../demo/accounts'
import { seedConditions } from '../imports/conditions'
import { readSettings, type Environment } from '../settings'
import { backUp } from './backup'
import { freshDatabase } from './database'

export const PASSWORD = 'correct horse battery'

export interface ServerOptions {
  /** An empty database, in place of a fresh one. */
  connection?: Connection
  /** The database has accounts and facilities of its own. */
  filled?: boolean
  env?: Environment
  webRoot?: string
  /** Milliseconds, as `Date.now` gives them. `server.advance` adds to it. */
  now?: () => number
}

export interface Answer {
  status: number
  body: any
  headers: Record<string, any>
  raw: Buffer
}

/** A server with a database of its own, holding the demo's accounts and facilities and no cases. */
export async function startTestServer(options: ServerOptions = {}) {
  const { connection = await freshDatabase(), env, now = Date.now, webRoot } = options
  const { db } = connection
  const passwordHash = await hashPassword(PASSWORD)
  await seedConditions(db)
  if (!options.filled) await addDemoAccounts(db, passwordHash)

  let advancedBy = 0
  const logs: string[] = []
  const context: Context = {
    db,
    settings: readSettings({ RATE_LIMIT: '1000000000', ...env }),
    now: () => new Date(now() + advancedBy),
  }
  const app = await buildApp(
    context,
    { level: 'info', stream: { write: line => logs.push(line) } },
    webRoot,
  )

  const finder = async (table: typeof facilities | typeof roles | typeof conditions) => {
    const rows = await db.select({ id: table.id, code: table.code, name: table.name }).from(table)
    return (key: string) => rows.find(row => row.code === key || row.name === key)!.id
  }
  const [facilityId, roleId, conditionId] = await Promise.all(
    [facilities, roles, conditions].map(finder),
  )

  function client(headers: Record<string, string> = {}) {
    const call = async (method: any, url: string, payload?: any, extra = {}): Promise<Answer> => {
      const answer = await app.inject({ method, url, payload, headers: { ...headers, ...extra } })
      const isJson =
        /json/.test(String(answer.headers['content-type'])) && !answer.headers['content-encoding']
      const body = isJson && answer.body ? answer.json() : undefined
      return { status: answer.statusCode, body, headers: answer.headers, raw: answer.rawPayload }
    }
    return {
      call,
      get: (url: string, extra = {}) => call('GET', url, undefined, extra),
      post: (url: string, payload?: unknown, extra = {}) => call('POST', url, payload, extra),
      patch: (url: string, payload: unknown) => call('PATCH', url, payload),
    }
  }
  const withToken = (token: string) => client({ authorization: `Bearer ${token}` })

  /** Signs in afresh. */
  async function as(username: string, password = PASSWORD) {
    const { status, body } = await client().post('/auth/login', { username, password })
    if (status !== 200) throw new Error(`${username} cannot sign in: ${body.message}`)
    const { accessToken: token, user } = body
    return { ...withToken(token), token: token as string, id: user.id as string, user }
  }

  /** Takes a role's code and facilities' codes or ids, home first. Gives the new username. */
  async function addUser(
    role: string,
    linkedTo: string[],
    overrides: Partial<typeof users.$inferInsert> = {},
  ) {
    const id = crypto.randomUUID()
    const facilityIds = linkedTo.map(key => (key.startsWith('DEMO-') ? facilityId!(key) : key))
    const account = {
      id,
      username: `${role}-${id.slice(0, 8)}`,
      fullName: 'Test User',
      passwordHash,
      status: 'active' as const,
      roleId: roleId!(role),
      activeFacilityId: facilityIds[0]!,
      ...overrides,
    }
    await db.insert(users).values(account)
    await db.insert(links).values(facilityIds.map(facilityId => ({ userId: id, facilityId })))
    return account.username
  }

  /** A valid body for `POST /cases`: measles at the clinic, diagnosed today. */
  const newCase = ({ patient, ...overrides }: Record<string, any> = {}): any => ({
    id: crypto.randomUUID(),
    version: 0,
    facilityId: facilityId!('DEMO-CLINIC'),
    conditionId: conditionId!('Measles'),
    patient: {
      id: crypto.randomUUID(),
      surname: 'Mokoena',
      sex: 'female',
      idType: 'none',
      dateOfBirth: '1990-03-14',
      ...patient,
    },
    diagnosisDate: dayOf(context.now()),
    diagnosisMethod: 'clinical',
    specimenTaken: false,
    outcome: 'alive',
    ...overrides,
  })

  return {
    app,
    db,
    connection,
    context,
    logs,
    facilityId: facilityId!,
    roleId: roleId!,
    conditionId: conditionId!,
    anonymous: client(),
    withToken,
    as,
    addUser,
    /** A signed-in user whom no other test shares. */
    asNew: async (role: string, linkedTo: string[]) => as(await addUser(role, linkedTo)),
    newCase,
    setUser: (username: string, changes: Partial<typeof users.$inferInsert>) =>
      db.update(users).set(changes).where(eq(users.username, username)),
    link: (userId: string, code: string) =>
      db.insert(links).values({ userId, facilityId: facilityId!(code) }),
    unlink: (userId: string, code: string) =>
      db
        .delete(links)
        .where(and(eq(links.userId, userId), eq(links.facilityId, facilityId!(code)))),
    backUp: () => app.ready().then(() => backUp(db)),
    advance: (milliseconds: number) => void (advancedBy += milliseconds),
    /** Gives the address, on a free loopback port. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    close: async () => {
      await app.close()
      await connection.close()
    },
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>
export type TestUser = Awaited<ReturnType<TestServer['as']>>

/** One server for the tests of a file or a `describe`. Its members are there once they run. */
export function useTestServer(options?: ServerOptions) {
  const server = {} as TestServer
  beforeAll(async () => void Object.assign(server, await startTestServer(options)))
  afterAll(() => server.close())
  return server
}
