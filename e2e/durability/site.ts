import { dayOf } from '@mcr/domain'
import { afterAll, beforeAll } from 'vitest'
import { hashPassword } from '../../apps/server/src/auth/passwords'
import { openPostgres } from '../../apps/server/src/db/postgres'
import { installation } from '../../apps/server/src/db/schema'
import { addDemoAccounts } from '../../apps/server/src/demo/accounts'
import { bundleMcr, type Mcr } from '../support/serverProcess'

const PASSWORD = 'durable password'

/** `mcr` as real processes. Whichever still run at the end of the file are killed. */
export function useMcr() {
  const mcr = {} as Mcr
  beforeAll(async () => void Object.assign(mcr, await bundleMcr()))
  afterAll(() => mcr.remove())
  return mcr
}

/** The demo's people, in a database that `mcr serve` accepts. */
export async function addStaff(databaseUrl: string) {
  const { db, close } = await openPostgres(databaseUrl, 2)
  await addDemoAccounts(db, await hashPassword(PASSWORD))
  await db.update(installation).set({ demoPasswordHash: null })
  await close()
}

export async function call(url: string, token = '', payload?: object) {
  const answer = await fetch(url, {
    method: payload ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(payload),
  })
  return { status: answer.status, body: (await answer.json()) as any }
}

/** The token works on every server of that database. */
export async function signIn(address: string, username: string, password = PASSWORD) {
  const { body } = await call(`${address}/auth/login`, '', { username, password })
  const token: string = body.accessToken
  const { conditions } = (await call(`${address}/reference`, token)).body
  const newCase = () => ({
    id: crypto.randomUUID(),
    facilityId: body.user.activeFacilityId,
    conditionId: conditions[0].id,
    patient: { id: crypto.randomUUID(), surname: 'Mokoena', sex: 'female', estimatedAgeYears: 30 },
    diagnosisDate: dayOf(Date.now()),
    specimenTaken: false,
  })
  return { token, newCase }
}
