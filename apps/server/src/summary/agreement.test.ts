import { addToDay, daysBetween, weekStartOf } from '@mcr/domain'
import { filterOfBar, filterOfLeftOut, PLACE_LEVELS } from '@mcr/domain/summary'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { useTestServer } from '../test/harness'
import { districtOn, NOW, TODAY } from './test/district'

const server = useTestServer({ now: () => NOW })

const AGE_GROUPS = { 0: 'under1', 4: '1to4', 5: '5to14', 44: '15to44', 45: '45to64', 65: '65plus' }
const DAYS_ALLOWED = { CHOLERA: 1, TETANUS: 7 }
const oneOf = fc.constantFrom
const day = (longestAgo: number) => fc.nat(longestAgo).map(days => addToDay(TODAY, -days))

const FACTS = {
  site: oneOf(0, 0, 1, 2),
  condition: oneOf('CHOLERA', 'CHOLERA', 'TETANUS'),
  diagnosed: fc.oneof(day(6), day(40)),
  daysIll: fc.option(fc.nat(12), { freq: 3 }),
  died: fc.boolean(),
  sex: oneOf('female', 'male', 'unknown'),
  age: oneOf(0, 4, 5, 44, 45, 65, null),
  locality: oneOf('Temba', 'temba', 'Kanana', null),
  method: oneOf('clinical', 'laboratory', 'epidemiological'),
}
const which = fc.nat(100)
const step = fc.oneof(
  fc.record({ which, change: fc.record(FACTS, { requiredKeys: [] }) }),
  fc.record({ which, change: fc.record({ died: fc.boolean() }) }),
  fc.record({ which, change: fc.record({ withdrawn: oneOf(true, true, false) }) }),
  fc.record({ which, decision: oneOf('suspected', 'probable', 'confirmed', 'notACase') }),
  fc.record({ which, decision: oneOf('duplicate'), other: which }),
  fc.record({ which, returned: oneOf(true) }),
)
const history = fc.record({
  notified: fc.array(fc.record(FACTS), { minLength: 10, maxLength: 16 }),
  steps: fc.array(step, { minLength: 10, maxLength: 20 }),
  asked: fc.record(
    { from: day(20).map(from => addToDay(from, -3)), to: day(3), condition: FACTS.condition },
    { requiredKeys: [] },
  ),
  view: fc.record({
    per: oneOf('day', 'week'),
    dateOf: oneOf('diagnosis', 'onset'),
    by: oneOf(...PLACE_LEVELS),
  }),
  role: oneOf('district-official', 'national-official', 'infection-control'),
  linked: oneOf([0, 1, 2], [0, 2], [0]),
})

const onsetOf = facts => (facts.daysIll === null ? null : addToDay(facts.diagnosed, -facts.daysIll))

/** Plays a history through the API. Gives each case's facts, with the decision that stands on it. */
async function play({ notify, official, sites }, { notified, steps }) {
  const contentOf = (facts, patientId: string) => ({
    facilityId: sites[facts.site].id,
    conditionId: server.conditionId(facts.condition),
    ...{ diagnosisDate: facts.diagnosed, onsetDate: onsetOf(facts), diagnosisMethod: facts.method },
    ...{ outcome: facts.died ? 'died' : 'alive', dateOfDeath: facts.died ? TODAY : null },
    withdrawalReason: facts.withdrawn ? 'A mistake' : null,
    patient: {
      ...{
        id: patientId,
        surname: 'Mokoena',
        idType: 'passport',
        idNumber: `P${patientId.slice(0, 8)}`,
      },
      ...{
        sex: facts.sex,
        dateOfBirth: null,
        estimatedAgeYears: facts.age,
        locality: facts.locality,
      },
    },
  })
  const cases = []
  for (const facts of notified)
    cases.push({ ...facts, ...(await notify(contentOf(facts, crypto.randomUUID()))) })
  for (const { which, change, decision, other, returned } of steps) {
    const chosen = cases[which % cases.length]
    const { version, patient } = chosen.sent
    const alike = cases.filter(one => one !== chosen && one.condition === chosen.condition)
    // A decision or a return that is refused changes nothing, which is as good a step as any.
    if (change) await chosen.update(contentOf(Object.assign(chosen, change), patient.id))
    else if (returned)
      await official.post(`/cases/${chosen.id}/return`, { version, reason: 'Check' })
    else {
      const duplicateOf = alike[other % alike.length]?.id
      await official.post(`/cases/${chosen.id}/classify`, {
        version,
        classification: decision,
        duplicateOf,
        reason: 'Seen',
      })
    }
    chosen.sent.version = (await official.ask(`/cases/${chosen.id}`)).version
  }
  for (const one of cases) {
    const { classification, duplicateOf } = await official.ask(`/cases/${one.id}`)
    Object.assign(one, { classification, duplicateOf })
  }
  return cases.map(one => ({
    ...one,
    counted: !one.withdrawn && !['notACase', 'duplicate'].includes(one.classification),
    death:
      one.died ||
      cases.some(other => other.duplicateOf === one.id && other.died && !other.withdrawn),
  }))
}

const countsOf = cases => ({
  total: cases.length,
  deaths: cases.filter(one => one.death).length,
  onTime: cases.filter(one => daysBetween(one.diagnosed, TODAY) <= DAYS_ALLOWED[one.condition])
    .length,
})

/** What the histories held, so that the test cannot pass for want of hard cases. */
const met = new Set<string>()

async function expectPlainCounts({ viewer, linked, sites, cases, view }, asked) {
  const { condition, ...period } = asked
  const undated = condition ? { conditionId: server.conditionId(condition) } : {}
  const filter = { ...period, ...undated }

  const inView = cases.filter(
    one => linked.includes(one.site) && (!condition || one.condition === condition),
  )
  const between = (from = '', to = TODAY) =>
    inView.filter(one => one.diagnosed >= from && one.diagnosed <= to)
  const countedBetween = (from?: string, to?: string) =>
    between(from, to).filter(one => one.counted)
  const counted = countedBetween(period.from, period.to)
  const summary = await viewer.ask('/summary', { ...filter, ...view })

  expect(summary).toMatchObject({
    ...countsOf(counted),
    leftOut: between(period.from, period.to).length - counted.length,
    facilities: { total: linked.length, notifying: new Set(counted.map(one => one.site)).size },
  })
  expect(await viewer.listed(filter)).toBe(summary.total)
  expect(await viewer.listed({ ...filter, death: true })).toBe(summary.deaths)
  expect(await viewer.listed({ ...filter, onTime: true })).toBe(summary.onTime)
  expect(await viewer.listed({ ...filter, from: summary.recentFrom })).toBe(summary.recent)
  for (const { reason, total } of summary.leftOutAs) {
    expect(await viewer.listed({ ...filter, ...filterOfLeftOut(reason) })).toBe(total)
    met.add(reason)
  }

  const barOf = one => {
    const day = view.dateOf === 'onset' ? onsetOf(one) : one.diagnosed
    return day && view.per === 'week' ? weekStartOf(day) : day
  }
  for (const bar of summary.curve) {
    const on = counted.filter(one => barOf(one) === bar.start)
    for (const kind of ['confirmed', 'probable', 'suspected'])
      expect(bar[kind]).toBe(on.filter(one => one.classification === kind).length)
    expect(bar.total).toBe(on.length)
    if (bar.total) expect(await viewer.listed(filterOfBar(filter, view, bar.start))).toBe(bar.total)
  }
  expect(summary.curve.reduce((sum, bar) => sum + bar.total, summary.offCurve)).toBe(counted.length)

  const isIn = (row, one) => {
    const { id: facilityId, province, district, subDistrict } = sites[one.site]
    const own = {
      facilityId,
      province,
      district,
      subDistrict,
      locality: one.locality,
      conditionId: one.sent.conditionId,
    }
    return Object.entries<string>(row.filter).every(
      ([key, value]) => (own[key] ?? '-').toLowerCase() === value.toLowerCase(),
    )
  }
  for (const table of [summary.byCondition, summary.byPlace]) {
    for (const one of counted) expect(table.filter(row => isIn(row, one))).toHaveLength(1)
    for (const row of table) {
      expect(row).toMatchObject(countsOf(counted.filter(one => isIn(row, one))))
      expect(await viewer.listed({ ...filter, ...row.filter })).toBe(row.total)
    }
  }
  for (const { ageGroup, deaths, ...bySex } of summary.byAge) {
    const ofAge = counted.filter(one => (AGE_GROUPS[one.age] ?? 'unknown') === ageGroup)
    expect(deaths).toBe(countsOf(ofAge).deaths)
    for (const [sex, total] of Object.entries(bySex)) {
      expect(total).toBe(ofAge.filter(one => one.sex === sex).length)
      if (total) expect(await viewer.listed({ ...filter, ageGroup, sex })).toBe(total)
    }
  }

  const rows = await viewer.download(filter)
  expect(rows.map(row => [row.case_id, row.classification, row.counted_death === 'yes'])).toEqual(
    counted.map(one => [one.id, one.classification, one.death]),
  )

  const weekFrom = (monday: string) => countedBetween(monday, addToDay(monday, 6))
  expect((await viewer.ask('/summary/week', undated)).all).toMatchObject({
    ...countsOf(weekFrom('2026-12-28')),
    earlier: ['11-30', '12-07', '12-14', '12-21'].map(monday => weekFrom(`2026-${monday}`).length),
  })

  const cholera = countedBetween(addToDay(TODAY, -6)).filter(one => one.condition === 'CHOLERA')
  const clusters = linked
    .map(site => [sites[site].name, cholera.filter(one => one.site === site).length])
    .filter(([, cases]) => cases >= 3)
  const { items } = await viewer.ask('/signals', undated)
  expect(items.map(signal => [signal.place, signal.cases]).sort()).toEqual(clusters)

  if (clusters.length) met.add('cluster')
  if (counted.some(one => one.death && !one.died)) met.add('death on a duplicate')
}

it('every view equals a plain count of the cases in view, whatever has been done to them', async () => {
  const check = fc.asyncProperty(history, async ({ asked, view, role, linked, ...events }) => {
    const district = await districtOn(server)
    const { sites } = district
    const viewer = await district.viewer(
      role,
      linked.map(site => sites[site].id),
    )
    const scene = { viewer, linked, sites, view, cases: await play(district, events) }
    await expectPlainCounts(scene, {})
    await expectPlainCounts(scene, asked)
  })
  await fc.assert(check, {
    seed: 16,
    numRuns: Number(process.env.HISTORIES ?? 6),
    endOnFailure: true,
  })
  expect([...met].sort()).toEqual([
    'cluster',
    'death on a duplicate',
    'duplicate',
    'notACase',
    'withdrawn',
  ])
}, 600_000)
