import { eq, inArray, sql } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { freshActor } from '../auth/session'
import { cases, handoffs, users } from '../db/schema'
import { ALIVE, DIED, POSITIVE, useCasework } from '../test/casework'
import { onPostgres } from '../test/database'
import type { TestUser } from '../test/harness'
import { classifyCase } from './classify'

const { server, cast, notify } = useCasework()

async function tally(...some: { id: string }[]) {
  const rows = await server.db
    .select()
    .from(cases)
    .where(
      inArray(
        cases.id,
        some.map(({ id }) => id),
      ),
    )
  return {
    cases: rows.filter(row => row.counted).length,
    deaths: rows.filter(row => row.countedDeath).length,
  }
}

async function linkedPair(overrides = {}, reporter = cast.doctor) {
  const [kept, duplicate] = [await notify(), await notify(overrides, reporter)]
  expect(
    (await duplicate.classify('duplicate', { duplicateOf: kept.id }, cast.national)).status,
  ).toBe(200)
  return { kept, duplicate }
}

describe('the classification', () => {
  it.each([
    [{}, 'suspected'],
    [{ diagnosisMethod: 'epidemiological' }, 'probable'],
    [{ diagnosisMethod: 'laboratory' }, 'confirmed'],
    [{ diagnosisMethod: 'laboratory', ...POSITIVE, labResult: 'pending' }, 'suspected'],
    [POSITIVE, 'confirmed'],
  ])('follows the content %j until an official decides', async (content, expected) => {
    const [atOnce, later] = [await notify(content), await notify({ diagnosisMethod: 'laboratory' })]
    await later.update({ diagnosisMethod: 'clinical', ...content })
    for (const one of [atOnce, later])
      expect(await one.read()).toMatchObject({ classification: expected, decision: null })
  })

  it('that an official chose raises no version, is passed on, and survives an update', async () => {
    const measles = await notify()
    await Promise.all(
      [1, 2].map(() => measles.classify('probable', { reason: 'Contact of a case' })),
    )
    expect(await server.db.$count(handoffs, eq(handoffs.caseId, measles.id))).toBe(2)
    await measles.update(POSITIVE)
    expect(await measles.read(cast.nurse)).toMatchObject({
      version: 2,
      classification: 'probable',
      decision: { byName: cast.official.user.fullName, reason: 'Contact of a case' },
      events: [{}, { kind: 'classified', classification: 'probable' }, { kind: 'updated' }],
    })
    expect((await measles.classify('confirmed')).body.classification).toBe('confirmed')
  })

  it('is refused when it is stale, with the new version in view', async () => {
    const measles = await notify()
    await measles.update(POSITIVE)
    expect(await measles.classify('notACase', { reason: 'Allergy', version: 1 })).toMatchObject({
      status: 409,
      body: { code: 'stale_version', case: { labResult: 'positive', classification: 'confirmed' } },
    })
  })

  it.each([
    ['notACase', 'reason'],
    ['duplicate', 'duplicateOf'],
    ['unverified', 'classification'],
  ])('%s is refused without a good %s', async (classification, field) => {
    expect(Object.keys((await (await notify()).classify(classification)).body.fields)).toEqual([
      field,
    ])
  })
})

describe('Not a case', () => {
  it.each([
    ['a positive result', () => POSITIVE, 'confirmed'],
    ['a new condition', () => ({ conditionId: server.conditionId('TB-MDR') }), 'suspected'],
  ])('is not counted until it lapses at %s', async (_, change, classification) => {
    const cough = await notify({ condition: 'TB-PULMONARY' })
    await cough.classify('notACase', { reason: 'Asthma' })
    await cough.update({ ...POSITIVE, labResult: 'negative' })
    expect(await cough.read()).toMatchObject({ classification: 'notACase', counted: false })
    await cough.update(change())
    expect(await cough.read()).toMatchObject({ classification, counted: true, decision: null })
    expect(await cough.reasons()).toEqual(['decisionLapsed'])
  })
})

describe('a death', () => {
  it('stops counting when Died is corrected to Alive, or the case is withdrawn', async () => {
    const [corrected, withdrawn] = [await notify(DIED), await notify(DIED)]
    expect(await tally(corrected, withdrawn)).toEqual({ cases: 2, deaths: 2 })
    await corrected.update(ALIVE)
    await withdrawn.update({ withdrawalReason: 'Wrong patient' })
    expect(await tally(corrected, withdrawn)).toEqual({ cases: 1, deaths: 0 })
  })

  it('on a duplicate counts once, at the kept case, for as long as it is true', async () => {
    const { kept, duplicate } = await linkedPair(DIED)
    expect([await tally(kept), await tally(duplicate)]).toEqual([
      { cases: 1, deaths: 1 },
      { cases: 0, deaths: 0 },
    ])
    expect([await kept.read(), await duplicate.read()]).toMatchObject([{ outcome: 'alive' }, DIED])
    for (const [one, change, deaths] of [
      [kept, DIED, 1],
      [kept, ALIVE, 1],
      [duplicate, ALIVE, 0],
      [duplicate, DIED, 1],
      [duplicate, { withdrawalReason: 'Wrong patient' }, 0],
      [duplicate, { withdrawalReason: null }, 1],
    ] as const) {
      await one.update(change)
      expect(await tally(kept, duplicate)).toEqual({ cases: 1, deaths })
    }
    await duplicate.classify('confirmed')
    expect(await tally(kept, duplicate)).toEqual({ cases: 2, deaths: 1 })
  })
})

describe('a duplicate', () => {
  it('shows its link only to those who see both cases', async () => {
    const { kept, duplicate } = await linkedPair({}, cast.farnurse)
    expect(await duplicate.read(cast.national)).toMatchObject({ duplicateOf: kept.id })
    expect((await kept.read(cast.national)).linkedCases).toEqual([
      { id: duplicate.id, reference: duplicate.answer.reference },
    ])
    for (const [one, by, other] of [
      [kept, cast.official, duplicate],
      [duplicate, cast.farnurse, kept],
    ] as const)
      expect(JSON.stringify(await one.read(by))).not.toMatch(
        new RegExp(`${other.id}|${other.answer.reference}`),
      )
  })

  it('shows its reason, which may name the other case, only to those who see both', async () => {
    const [kept, duplicate] = [await notify(), await notify({}, cast.farnurse)]
    const reason = `Same child as ${kept.answer.reference}`
    await duplicate.classify('duplicate', { duplicateOf: kept.id, reason }, cast.national)
    expect((await duplicate.read(cast.national)).decision.reason).toBe(reason)
    expect((await duplicate.read(cast.farnurse)).decision.reason).toBe('')

    await duplicate.classify('probable', { reason: 'Her twin' }, cast.national)
    const notesFor = async (by: TestUser) =>
      (await duplicate.read(by)).events.map(({ note }: any) => note)
    expect(await notesFor(cast.national)).toEqual(['', reason, 'Her twin'])
    expect(await notesFor(cast.farnurse)).toEqual(['', '', 'Her twin'])
    const feed = await cast.farnurse.get('/cases?changedSince=start')
    expect(String(feed.raw)).not.toMatch(new RegExp(`${kept.id}|${kept.answer.reference}`))
  })

  it.runIf(onPostgres)('takes updates to both cases that waited for the decision', async () => {
    const [kept, duplicate] = [await notify(), await notify({}, cast.doctor)]
    const [account] = await server.db.select().from(users).where(eq(users.id, cast.official.id))
    const actor = await freshActor(server.app, server.context, account!)
    const by = { actor, stamp: { at: new Date(), userId: actor.id, address: null } }
    const waitingForLocks = sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`

    const updates = await server.db.transaction(async db => {
      await classifyCase({ ...server.context, db }, by, duplicate.id, {
        version: 1,
        classification: 'duplicate',
        duplicateOf: kept.id,
        reason: '',
      })
      const sent = [kept.update({ withdrawalReason: 'Mistake' }), duplicate.update(DIED)]
      await expect.poll(async () => (await server.db.execute(waitingForLocks)).rows.length).toBe(2)
      return sent
    })
    await Promise.all(updates)
    expect(await tally(kept, duplicate)).toEqual({ cases: 1, deaths: 1 })
  })

  it('makes no chain or circle, and keeps no case that is uncounted or out of view', async () => {
    const { kept, duplicate } = await linkedPair()
    const third = await notify()
    for (const [one, other] of [
      [third, third],
      [third, duplicate],
      [kept, duplicate],
      [kept, third],
      [third, await notify({ withdrawalReason: 'Mistake' })],
      [third, await notify({}, cast.farnurse)],
    ] as const)
      expect(
        (await one.classify('duplicate', { duplicateOf: other.id })).body.fields,
      ).toHaveProperty('duplicateOf')
  })

  it('makes no circle when two officials each keep the other case at once', async () => {
    const [first, second] = [await notify(), await notify()]
    const answers = await Promise.all([
      first.classify('duplicate', { duplicateOf: second.id }),
      second.classify('duplicate', { duplicateOf: first.id }, cast.national),
    ])
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422])
  })

  type Pair = Awaited<ReturnType<typeof linkedPair>>
  it.each<[string, (pair: Pair) => Promise<unknown>]>([
    ['the kept case is withdrawn', ({ kept }) => kept.update({ withdrawalReason: 'Mistake' })],
    ['the kept case is not a case', ({ kept }) => kept.classify('notACase', { reason: 'Allergy' })],
    [
      'an official who cannot see it finds the kept case a duplicate too',
      async ({ kept }) => kept.classify('duplicate', { duplicateOf: (await notify()).id }),
    ],
    [
      "the kept case's patient changes",
      ({ kept }) => kept.update({ patient: { id: crypto.randomUUID() } }),
    ],
    [
      'its own condition changes',
      ({ duplicate }) => duplicate.update({ conditionId: server.conditionId('MPOX') }),
    ],
  ])('counts again, with its death, when %s', async (_, change) => {
    const { kept, duplicate } = await linkedPair(DIED, cast.farnurse)
    await change({ kept, duplicate })
    expect(await tally(duplicate)).toEqual({ cases: 1, deaths: 1 })
    expect((await tally(kept)).deaths).toBe(0)
    expect(await duplicate.reasons(cast.national)).toContain('decisionLapsed')
    expect((await duplicate.read(cast.farnurse)).events.at(-1)).toMatchObject({
      kind: 'lapsed',
      classification: 'duplicate',
      byUserId: cast.national.id,
    })
  })
})

it('loses nothing when two officials and a reporter act on one case at once', async () => {
  for (let round = 0; round < 12; round++) {
    const measles = await notify()
    const { id, sent } = measles
    const acts = Object.entries({
      updated: () => cast.nurse.post('/cases', { ...sent, ...DIED, version: 1 }),
      acknowledged: () => cast.official.post('/cases/acknowledge', { cases: [{ id, version: 1 }] }),
      classified: () =>
        cast.national.post(`/cases/${id}/classify`, { version: 1, classification: 'probable' }),
      returned: () => cast.national.post(`/cases/${id}/return`, { version: 1, reason: 'Address?' }),
    })
    // Each is given a different start in each round.
    const answers = await Promise.all(
      acts.map(async ([, act], n) => {
        await new Promise(go => setTimeout(go, ((n + round) % 4) * round))
        return act()
      }),
    )
    const done = acts.filter((_, n) => answers[n]!.status === 200).map(([kind]) => kind)
    for (const { status, body } of answers.filter(answer => answer.status !== 200))
      expect([status, body.case.version]).toEqual([409, 2])

    expect((await measles.history()).sort()).toEqual(['notified', ...done].sort())
    expect(await measles.read()).toMatchObject({
      version: 2,
      outcome: done.includes('updated') ? 'died' : 'alive',
      status: done.includes('updated') ? 'submitted' : 'returned',
      classification: done.includes('classified') ? 'probable' : 'suspected',
    })
    expect((await measles.reasons()).includes('death')).toBe(done.includes('updated'))
  }
})
