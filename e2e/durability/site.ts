import { dayOf } from '@mcr/domain'
import { afterAll, beforeAll } from 'vitest'
import { hashPassword } from '../../apps/server/src/auth/passwords'
import { openPostgres } from '../../apps/server/src/db/postgres'
import { installation } from '../../apps/server/src/db/schema'
import { addDemoAccounts } from '../../apps/server/src/demo/accounts'
import { call, signIn } from '../support/http'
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

/** The nurse, signed in. The token works on every server of that database. */
export async function nurseAt(address: string, password = PASSWORD) {
  const { accessToken: token, user } = await signIn(address, 'nurse', password)
  const { conditions } = (await call(`${address}/reference`, token)).body
  const newCase = () => ({
    id: crypto.randomUUID(),
    facilityId: user.activeFacilityId,
    conditionId: conditions[0].id,
    patient: { id: crypto.randomUUID(), surname: 'Mokoena', sex: 'female', estimatedAgeYears: 30 },
    diagnosisDate: dayOf(Date.now()),
    specimenTaken: false,
  })
  return { token, newCase }
}
