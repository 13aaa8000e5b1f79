import { addToDay, dayOf } from '@mcr/domain'
import { eq } from 'drizzle-orm'
import { setTimeout } from 'node:timers/promises'
import { describe, expect, it } from 'vitest'
import { freshActor } from '../auth/session'
import { users } from '../db/schema'
import { ALIVE, DIED, POSITIVE, useCasework } from '../test/casework'
import { onPostgres } from '../test/database'
import { caseAcceptor } from './accept'

const { server, cast, caseOf, notify } = useCasework()
const ROUTINE = { condition: 'TB-PULMONARY' }

describe("a case enters an official's list", () => {
  it('when it is category 1 or a death, and a routine one does not', async () => {
    expect(await (await notify()).reasons()).toEqual(['category1'])
    expect(await (await notify({ ...ROUTINE, ...DIED })).reasons()).toEqual(['death'])
    const routine = await notify(ROUTINE)
    await routine.update(POSITIVE)
    expect(await routine.reasons()).toEqual([])
    await routine.update(DIED)
    expect(await routine.reasons()).toEqual(['death'])
  })

  it('when it is a maternal death whose outcome was left unknown', async () => {
    const maternal = await notify({ condition: 'MATERNAL-DEATH', outcome: 'unknown' })
    expect(await maternal.reasons()).toEqual(['death'])
  })

  it('when it is resubmitted after a return', async () => {
    const routine = await notify(ROUTINE)
    await routine.sendBack()
    expect(await routine.reasons()).toEqual([])
    await routine.update({})
    expect(await routine.reasons()).toEqual(['resubmitted'])
  })

  it('again at each change that matters, and at no other', async () => {
    const urgent = await notify()
    for (const [change, reasons] of [
      [{ notes: 'Rash', patient: { address: 'Behind the school' } }, []],
      [POSITIVE, ['resultChanged']],
      [DIED, ['death', 'outcomeChanged']],
      [ALIVE, ['outcomeChanged']],
      [{ patient: { surname: 'Banda' } }, ['patientChanged']],
      [{ conditionId: server.conditionId('TETANUS') }, ['conditionChanged']],
      [{ withdrawalReason: 'Wrong folder' }, ['withdrawn']],
      [{ withdrawalReason: '' }, ['reinstated']],
    ] as const) {
      await urgent.acknowledge()
      await urgent.update(change)
      expect(await urgent.reasons()).toEqual(reasons)
    }
  })

  it('of the district to which it moves, with what no one has seen yet', async () => {
    const locum = await server.asNew('clinician', ['DEMO-CLINIC', 'DEMO-FAR'])
    const farOfficial = await server.asNew('district-official', ['DEMO-FAR'])
    const moved = await notify({}, locum)
    await moved.update({ facilityId: server.facilityId('DEMO-FAR') })
    expect(await moved.reasons(farOfficial)).toEqual(['category1', 'facilityChanged'])
    expect((await moved.acknowledge()).status).toBe(404)
  })

  it('without a reason that is no longer true', async () => {
    const mistaken = await notify(DIED)
    await mistaken.update(ALIVE)
    expect(await mistaken.reasons()).toEqual(['category1', 'outcomeChanged'])
  })

  it('once, when a late batch arrives twice', async () => {
    const first = caseOf(cast.nurse, DIED)
    const cases = [first, caseOf(cast.nurse), caseOf(cast.nurse, { patient: first.patient })]
    const waiting = async () => (await cast.official.get('/attention')).body
    const before = await waiting()

    await cast.nurse.post('/cases/batch', { cases })
    const after = await waiting()
    expect(after.count).toBe(before.count + 3)
    await cast.nurse.post('/cases/batch', { cases })
    expect(await waiting()).toEqual(after)

    await cast.official.post('/cases/acknowledge', {
      cases: cases.map(({ id }) => ({ id, version: 1 })),
    })
    await cast.nurse.post('/cases/batch', { cases })
    expect((await waiting()).count).toBe(before.count)
  })
})

describe('a likely duplicate', () => {
  const withId = (idNumber: string) => ({ idType: 'nationalId', idNumber, dateOfBirth: null })
  const inFolder = () => ({ ...ROUTINE, patient: { folderNumber: crypto.randomUUID() } })

  it('from a clinic and a hospital is told to the official who sees both, and to no other', async () => {
    const patient = withId('9003140123089')
    const hospitalOnly = await server.asNew('district-official', ['DEMO-HOSP'])
    const atClinic = await notify({ patient })
    const atHospital = await notify({ patient }, cast.doctor)
    const beside = async (by = cast.official) =>
      (await by.get(`/cases/${atHospital.id}/duplicates`)).body.items

    expect(await atHospital.reasons()).toEqual(['category1', 'likelyDuplicate'])
    expect(await beside()).toMatchObject([
      { id: atClinic.id, patient: { idNumber: patient.idNumber } },
    ])
    expect(await atHospital.reasons(hospitalOnly)).toEqual(['category1'])
    expect(await beside(hospitalOnly)).toEqual([])

    await atHospital.acknowledge(hospitalOnly)
    expect(await atHospital.reasons()).toEqual(['likelyDuplicate'])
  })

  it('is found when both arrive at the same moment', async () => {
    const same = { ...ROUTINE, patient: withId('2006155123081') }
    const both = await Promise.all([notify(same), notify(same, cast.doctor)])
    expect((await Promise.all(both.map(one => one.reasons()))).flat()).toEqual(['likelyDuplicate'])
  })

  it.runIf(onPostgres)(
    'is found when the first has yet to commit as the second is stored',
    async () => {
      const same = inFolder()
      const [account] = await server.db.select().from(users).where(eq(users.id, cast.nurse.id))
      const actor = await freshActor(server.app, server.context, account!)
      const stamp = { at: new Date(), userId: actor.id, address: null }
      const { second } = await server.db.transaction(async db => {
        await caseAcceptor({ ...server.context, db })(caseOf(cast.nurse, same), actor, stamp)
        const arriving = notify(same)
        await Promise.race([arriving, setTimeout(200)])
        return { second: arriving }
      })
      expect(await (await second).reasons()).toEqual(['likelyDuplicate'])
    },
  )

  it('is not raised again by a repeat, however many cases share a folder number', async () => {
    const { patient, ...routine } = inFolder()
    const cases = Array.from({ length: 13 }, () => caseOf(cast.nurse, { ...routine, patient }))
    const waiting = async () =>
      (await cast.official.get(`/cases?attention=true&q=${patient.folderNumber}`)).body.total
    await cast.nurse.post('/cases/batch', { cases })
    expect(await waiting()).toBe(12)
    await cast.official.post('/cases/acknowledge', {
      cases: cases.map(({ id }) => ({ id, version: 1 })),
    })
    await cast.nurse.post('/cases/batch', { cases })
    expect(await waiting()).toBe(0)
  })

  it('is not a twin, another condition or a case of over 30 days ago', async () => {
    const patient = { firstName: 'Twin', sex: 'female' }
    await notify({ ...ROUTINE, patient })
    for (const other of [
      { patient: { ...patient, sex: 'male' } },
      { patient, condition: 'TETANUS' },
      { patient, diagnosisDate: addToDay(dayOf(Date.now()), -31) },
    ])
      expect(await (await notify({ ...ROUTINE, ...other })).reasons()).toEqual([])
  })

  it.each([
    ['withdrawn', { withdrawalReason: 'Entered twice' }],
    ['corrected to someone else', { patient: { folderNumber: 'F-2' } }],
  ])('leaves the list when the other case is %s', async (_, change) => {
    const same = inFolder()
    const [earlier, later] = [await notify(same), await notify(same)]
    expect(await later.reasons()).toEqual(['likelyDuplicate'])
    await earlier.update(change)
    expect(await later.reasons()).toEqual([])
  })

  it('leaves the list when it is classified as one', async () => {
    const same = inFolder()
    const [earlier, later] = [await notify(same), await notify(same)]
    await later.classify('duplicate', { duplicateOf: earlier.id })
    expect(await later.reasons()).toEqual([])
  })
})

describe('acknowledging', () => {
  it('tells the reporter who saw her case, once, and leaves its version alone', async () => {
    const urgent = await notify()
    const { syncPoint } = (await cast.nurse.get('/cases?changedSince=start&limit=200')).body
    await Promise.all([1, 2].map(() => urgent.acknowledge(cast.official, 'A team will visit')))
    expect((await cast.nurse.get(`/cases?changedSince=${syncPoint}`)).body.items).toMatchObject([
      {
        version: 1,
        attention: null,
        seen: { byName: cast.official.user.fullName, note: 'A team will visit', version: 1 },
        events: [{ kind: 'notified' }, { kind: 'acknowledged', version: null }],
      },
    ])
  })

  it('clears the case for that scope and wider, never for a narrower one', async () => {
    const provincial = await server.asNew('province-official', ['DEMO-CLINIC'])
    const everyone = [cast.official, await server.as('approver'), provincial, cast.national]
    const urgent = await notify()
    const waitingFor = () =>
      Promise.all(everyone.map(async by => (await urgent.reasons(by)).length))
    await urgent.acknowledge(cast.national)
    expect(await waitingFor()).toEqual([1, 1, 1, 0])
    await urgent.acknowledge(cast.official)
    await urgent.acknowledge(cast.national)
    expect(await waitingFor()).toEqual([0, 0, 0, 0])
  })

  it('cannot hide a later death, which holds up no other case', async () => {
    const [dying, other, faraway] = [
      await notify(),
      await notify(),
      await notify({}, cast.farnurse),
    ]
    await dying.update(DIED)
    const acknowledge = (...some: { id: string }[]) =>
      cast.official.post('/cases/acknowledge', {
        cases: some.map(({ id }) => ({ id, version: 1 })),
      })
    const asItIs = { id: dying.id, version: 2, outcome: 'died' }

    expect(await acknowledge(dying)).toMatchObject({
      status: 409,
      body: { code: 'stale_version', case: asItIs },
    })
    expect((await acknowledge(dying, other, other, faraway)).body).toMatchObject({
      acknowledged: [other.id],
      stale: [asItIs],
    })
    expect(await dying.reasons()).toContain('death')
    expect(await faraway.reasons(cast.national)).toEqual(['category1'])
  })
})
