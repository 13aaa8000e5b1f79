import { dayOf } from '@mcr/domain'
import { hash } from '@node-rs/argon2'
import { beforeAll, expect } from 'vitest'
import { users } from '../db/schema'
import { PASSWORD, useTestServer, type TestUser } from './harness'

export const DIED = { outcome: 'died', dateOfDeath: dayOf(Date.now()) }
export const ALIVE = { outcome: 'alive', dateOfDeath: null }
export const POSITIVE = { specimenTaken: true, labResult: 'positive' }

const CAST = ['nurse', 'doctor', 'farnurse', 'ipc', 'official'] as const

/** A server whose demo users are signed in, with short ways to work on a case as any of them. */
export function useCasework() {
  const server = useTestServer()
  const cast = {} as Record<(typeof CAST)[number] | 'national', TestUser>

  async function signInAll() {
    for (const name of [...CAST, 'national'] as const) cast[name] = await server.as(name)
  }
  beforeAll(async () => {
    await server.addUser('national-official', ['DEMO-HOSP', 'DEMO-CLINIC', 'DEMO-FAR'], {
      username: 'national',
    })
    // A restore makes all of them sign in again, which a cheap hash makes quick.
    await server.db
      .update(users)
      .set({ passwordHash: await hash(PASSWORD, { memoryCost: 8, timeCost: 1 }) })
    await signInAll()
  })

  /** A case at the user's home facility, of a patient whom no other case has. */
  const caseOf = (
    by: TestUser,
    { patient, condition = 'MEASLES', ...rest }: Record<string, any> = {},
  ) =>
    server.newCase({
      format: 2,
      facilityId: by.user.activeFacilityId,
      conditionId: server.conditionId(condition),
      patient: { firstName: crypto.randomUUID(), ...patient },
      ...rest,
    })

  async function notify(overrides: Record<string, any> = {}, reporter = cast.nurse) {
    const sent = caseOf(reporter, overrides)
    const { id } = sent
    const first = await reporter.post('/cases', sent)
    expect(first.status).toBe(201)

    const read = async (by = cast.official) => (await by.get(`/cases/${id}`)).body
    const version = async (): Promise<number> => (await read(cast.national)).version
    const decide = async (verb: string, body: object, by = cast.official) =>
      by.post(`/cases/${id}/${verb}`, { version: await version(), ...body })
    const notified = {
      id,
      /** The last body that the server accepted, and its answer. */
      sent,
      answer: first.body,
      read,
      decide,
      async update({ patient, ...changes }: Record<string, any>, by = reporter) {
        const next = { ...notified.sent, ...changes, version: await version() }
        next.patient = { ...next.patient, ...patient }
        const { status, body } = await by.post('/cases', next)
        expect([status, body.message]).toEqual([200, undefined])
        Object.assign(notified, { sent: next, answer: body })
      },
      sendBack: () => decide('return', { reason: 'Add the address' }),
      classify: (classification: string, more = {}, by?: TestUser) =>
        decide('classify', { classification, ...more }, by),
      acknowledge: async (by = cast.official, note?: string) =>
        by.post('/cases/acknowledge', { cases: [{ id, version: await version() }], note }),
      /** Why it is in this official's list, which must agree with what the case itself says. */
      async reasons(by = cast.official): Promise<string[]> {
        const { attention, patientId } = await read(by)
        const { items } = (await by.get(`/cases?attention=true&patientId=${patientId}`)).body
        expect(items.find((one: any) => one.id === id)?.attention ?? null).toEqual(attention)
        return attention?.reasons ?? []
      },
      history: async (by?: TestUser): Promise<string[]> =>
        (await read(by)).events.map(({ kind }: any) => kind),
    }
    return notified
  }

  return { server, cast, signInAll, caseOf, notify }
}
