import { MAX_HAND_IN_CASES } from '@mcr/domain'
import { and, eq } from 'drizzle-orm'
import { describe, expect, it, onTestFinished } from 'vitest'
import { auditEntries } from '../db/schema'
import { DIED, useCasework } from '../test/casework'

const { server, cast, caseOf, notify } = useCasework()
const newLocum = () => server.asNew('nurse', ['DEMO-CLINIC'])

describe('reassigning a case', () => {
  it('moves it from one phone to another, and keeps its first notifier', async () => {
    const locum = await newLocum()
    const measles = await notify({}, locum)
    const changes = async (since: string, by = locum) =>
      (await by.get(`/cases?mine=true&changedSince=${since}`)).body
    const { syncPoint } = await changes('start')

    await measles.decide('reassign', { userId: cast.doctor.id })
    expect((await locum.get(`/sync?cases=${syncPoint}`)).body.casesChanged).toBe(true)
    for (const since of [syncPoint, 'start'])
      expect(await changes(since)).toMatchObject({
        items: [],
        gone: [measles.id],
        whole: since === 'start',
      })
    expect((await measles.read(locum)).code).toBe('not_found')

    await measles.update({ notes: 'Seen again' }, cast.doctor)
    expect((await changes('start', cast.doctor)).items).toMatchObject([
      {
        createdBy: locum.id,
        notifier: { fullName: 'Test User' },
        assignee: { fullName: 'Ayesha Patel', reachable: true },
        events: [
          {},
          { kind: 'reassigned', assigneeName: 'Ayesha Patel' },
          { byName: 'Ayesha Patel' },
        ],
      },
    ])

    await measles.decide('reassign', { userId: locum.id })
    expect(await changes('start')).toMatchObject({ items: [{ id: measles.id }], gone: [] })
  })

  it('is to an active user who is linked to its facility, as those offered are', async () => {
    const suspended = await newLocum()
    await server.setUser(suspended.user.username, { status: 'suspended' })
    const measles = await notify()
    const offered = async (q = '') =>
      (await cast.official.get(`/cases/${measles.id}/assignees?q=${q}`)).body.items.map(
        ({ id }: any) => id,
      )

    for (const userId of [suspended.id, cast.farnurse.id, crypto.randomUUID()]) {
      expect((await measles.decide('reassign', { userId })).body.fields).toHaveProperty('userId')
      expect(await offered()).not.toContain(userId)
    }
    expect(await offered('patel')).toEqual([cast.doctor.id])
  })

  it('by infection control is only to itself, at its own facility', async () => {
    const [atHospital, atClinic] = [await notify({}, cast.doctor), await notify()]
    const statusOf = async (one: typeof atClinic, userId: string) =>
      (await one.decide('reassign', { userId }, cast.ipc)).status
    expect(await statusOf(atClinic, cast.ipc.id)).toBe(404)
    expect(await statusOf(atHospital, cast.official.id)).toBe(403)
    expect(await statusOf(atHospital, cast.ipc.id)).toBe(200)
  })
})

describe('a reporter who has left', () => {
  it('cannot be returned a case until it is reassigned', async () => {
    const locum = await newLocum()
    const measles = await notify({}, locum)
    await server.unlink(locum.id, 'DEMO-CLINIC')
    expect((await measles.read()).assignee.reachable).toBe(false)
    expect((await measles.sendBack()).body.code).toBe('reassign_first')
    await measles.decide('reassign', { userId: cast.nurse.id })
    expect((await measles.sendBack()).body.status).toBe('returned')
  })

  it('leaves a returned case in the list until someone else has it', async () => {
    const locum = await newLocum()
    const cough = await notify({ condition: 'TB-PULMONARY' }, locum)
    await cough.sendBack()
    await server.setUser(locum.user.username, { status: 'suspended' })
    await cough.acknowledge()
    expect(await cough.reasons()).toEqual(['stranded'])
    await cough.decide('reassign', { userId: cast.nurse.id })
    expect(await cough.reasons()).toEqual([])
  })
})

describe("a former reporter's queued update", () => {
  async function reassigned() {
    const locum = await newLocum()
    const cough = await notify({ condition: 'TB-PULMONARY' }, locum)
    await server.unlink(locum.id, 'DEMO-CLINIC')
    await cough.decide('reassign', { userId: cast.nurse.id })
    const send = (changes = {}) => locum.post('/cases', { ...cough.sent, version: 1, ...changes })
    const settle = async (verb: string, body = {}) =>
      cough.decide(`proposals/${(await cough.read()).proposals[0].id}/${verb}`, body)
    return { cough, send, settle }
  }

  it('waits beside the case, once, and she is told only that', async () => {
    const { cough, send } = await reassigned()
    for (const { status, body } of [await send(DIED), await send(DIED)])
      expect([status, body]).toEqual([
        403,
        { code: 'change_proposed', message: expect.any(String) },
      ])
    await cough.acknowledge()
    expect(await cough.reasons()).toEqual(['proposedChange'])
    expect(await cough.read()).toMatchObject({
      outcome: 'alive',
      proposals: [
        {
          byName: 'Test User',
          changes: [{ path: 'outcome', to: 'died' }, { path: 'dateOfDeath' }],
        },
      ],
    })
    expect((await cough.read(cast.nurse)).proposals).toEqual([])
  })

  it('is no proposal when it holds nothing new, or breaks a rule', async () => {
    const { cough, send } = await reassigned()
    expect((await send({ version: 0 })).body.code).toBe('case_reassigned')
    expect((await send({ outcome: 'died' })).status).toBe(422)
    expect(await cough.reasons()).toEqual([])
  })

  it('tells her nothing of the case once she has reached her limit', async () => {
    const { cough, send } = await reassigned()
    await cough.update(DIED, cast.nurse)
    for (let n = 0; n < 10; n++) await send({ notes: `Note ${n}` })
    const [untrue, already] = [await send({ outcome: 'unknown' }), await send(DIED)]
    expect(untrue.body.code).toBe('forbidden')
    expect(already.body).toEqual(untrue.body)
  })

  it("is accepted without undoing the new reporter's changes", async () => {
    const { cough, send, settle } = await reassigned()
    await send(DIED)
    await cough.update({ notes: 'Traced' }, cast.nurse)
    expect((await settle('accept', { version: 1 })).body).toMatchObject({
      code: 'stale_version',
      case: { notes: 'Traced' },
    })
    expect((await settle('accept')).body).toMatchObject({
      ...DIED,
      notes: 'Traced',
      version: 3,
      assigneeId: cast.nurse.id,
      proposals: [],
    })
    expect(await cough.reasons()).toEqual(['death', 'outcomeChanged'])
  })

  it('can undo her own earlier update, whose answer she never got', async () => {
    const cough = await notify()
    const original = cough.sent
    await cough.update({ withdrawalReason: 'Wrong patient' })
    await cough.decide('reassign', { userId: cast.doctor.id })
    await cast.nurse.post('/cases', { ...original, version: 1, maybeArrived: true })
    expect((await cough.read()).proposals).toMatchObject([
      { changes: [{ path: 'withdrawalReason', to: null }] },
    ])
  })

  it('once declined does not come back with a repeat', async () => {
    const { cough, send, settle } = await reassigned()
    await send(DIED)
    expect((await settle('decline', { reason: 'Seen alive' })).body).toMatchObject({
      outcome: 'alive',
      version: 1,
    })
    await send(DIED)
    expect(await cough.reasons()).toEqual([])
    expect(await cough.history()).toEqual([
      'notified',
      'reassigned',
      'changeProposed',
      'changeDeclined',
    ])
  })
})

describe("a suspended account's hand-in", () => {
  async function suspended() {
    const locum = await newLocum()
    const earlier = await notify({ condition: 'TB-PULMONARY' }, locum)
    await server.setUser(locum.user.username, { status: 'suspended' })
    const handIn = (cases: unknown[], leftBehind?: number) =>
      locum.post('/cases/hand-in', { cases, leftBehind })
    return { locum, earlier, handIn }
  }

  it('keeps new cases unverified and updates as proposals, on an expired token, and answers with no data', async () => {
    const { locum, earlier, handIn } = await suspended()
    const fresh = caseOf(locum)
    const cases = [
      fresh,
      { ...earlier.sent, ...DIED, version: 1 },
      caseOf(cast.farnurse),
      'nonsense',
    ]
    const THREE_DAYS = 3 * 24 * 60 * 60_000
    server.advance(THREE_DAYS)
    const answers = [await handIn(cases, 1), await handIn(cases, 1)]
    server.advance(-THREE_DAYS)
    expect(answers.map(({ body }) => body)).toEqual([{ taken: 2 }, { taken: 2 }])

    expect(await earlier.read()).toMatchObject({ outcome: 'alive', proposals: [{}] })
    expect((await cast.official.get(`/cases/${fresh.id}`)).body).toMatchObject({
      classification: 'unverified',
      counted: false,
      attention: { reasons: ['category1', 'unverified'] },
      events: [{ kind: 'handedIn' }],
    })
    const verified = await cast.official.post(`/cases/${fresh.id}/classify`, {
      version: 1,
      classification: 'suspected',
    })
    expect(verified.body).toMatchObject({ counted: true, attention: { reasons: ['category1'] } })

    const [entry] = await server.db
      .select()
      .from(auditEntries)
      .where(and(eq(auditEntries.userId, locum.id), eq(auditEntries.action, 'outbox.handIn')))
    expect(entry!.detail).toEqual({ taken: 2, lost: 3 })
  })

  it('changes no patient record until an official has verified the case', async () => {
    const { locum, earlier, handIn } = await suspended()
    const { patient } = earlier.sent
    const fresh = caseOf(locum, { patient: { ...patient, address: 'Moved away' } })
    const address = async () =>
      (await cast.nurse.get('/patients/recent?changedSince=start')).body.items.find(
        ({ id }: any) => id === patient.id,
      ).address
    await handIn([fresh])
    expect(await address()).toBe('')
    await cast.official.post(`/cases/${fresh.id}/classify`, {
      version: 1,
      classification: 'suspected',
    })
    expect(await address()).toBe('Moved away')
  })

  it('stays unverified when its reporter is reinstated and updates it', async () => {
    const { locum, handIn } = await suspended()
    const fresh = caseOf(locum)
    await handIn([fresh])
    await server.setUser(locum.user.username, { status: 'active' })
    await locum.post('/cases', { ...fresh, version: 1, diagnosisMethod: 'laboratory' })
    expect((await locum.get(`/cases/${fresh.id}`)).body).toMatchObject({
      version: 2,
      classification: 'unverified',
    })
  })

  it('is refused after a password change, and from an account that is not suspended', async () => {
    const { locum, handIn } = await suspended()
    await server.setUser(locum.user.username, { passwordHash: 'another' })
    expect((await handIn([caseOf(locum)])).body.code).toBe('account_suspended')
    expect((await cast.nurse.post('/cases/hand-in', { cases: [] })).body.code).toBe('forbidden')
  })

  it('has a limit for each month, over any number of calls', async () => {
    const { locum, handIn } = await suspended()
    const filler = Array.from({ length: MAX_HAND_IN_CASES - 1 }, (_, n) => n)
    const two = () => [caseOf(locum), caseOf(locum)]
    expect((await handIn([...filler, ...two()])).status).toBe(422)
    await handIn(filler)
    expect((await handIn(two())).body.taken).toBe(1)
    expect((await handIn(two())).body.taken).toBe(0)

    const MONTH = 31 * 24 * 60 * 60_000
    server.advance(MONTH)
    onTestFinished(() => server.advance(-MONTH))
    expect((await handIn(two())).body.taken).toBe(2)
  })
})
