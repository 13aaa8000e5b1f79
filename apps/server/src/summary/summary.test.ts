import { addToDay } from '@mcr/domain'
import { desc, eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { recordContact } from '../accounts/contact'
import { auditEntries, facilities } from '../db/schema'
import { useTestServer } from '../test/harness'
import { districtOn, NOW, TODAY } from './test/district'

const server = useTestServer({ now: () => NOW })
const newDistrict = () => districtOn(server)
const daysAgo = (days: number) => addToDay(TODAY, -days)
const sum = (rows, key: string) => rows.reduce((all, row) => all + row[key], 0)
const DIED = { outcome: 'died', dateOfDeath: TODAY }

describe('the summary', () => {
  it('gives one count on the tile, curve, tables, list and export, with both end days', async () => {
    const { notify, official } = await newDistrict()
    for (const days of [9, 8, 8, 5, 2, 1]) await notify({ diagnosisDate: daysAgo(days) })
    const filter = { from: daysAgo(8), to: daysAgo(2) }
    const { total, curve, byCondition, byPlace } = await official.ask('/summary', filter)
    expect(curve.map(bar => bar.total)).toEqual([2, 0, 0, 1, 0, 0, 1])
    expect([total, sum(byCondition, 'total'), sum(byPlace, 'total')]).toEqual([4, 4, 4])
    expect(await official.listed(filter)).toBe(4)
    expect(await official.download(filter)).toHaveLength(4)
    expect((await official.ask('/summary', { ...filter, per: 'week' })).curve).toMatchObject([
      { start: '2026-12-28', total: 3, arriving: false },
      { start: '2027-01-04', total: 1, arriving: true },
    ])
  })

  it('does not add an official’s own case in another district to hers', async () => {
    const { notify, official } = await newDistrict()
    await notify()
    await server.link(official.id, 'DEMO-FAR')
    for (let sent = 0; sent < 3; sent++)
      await official.post('/cases', server.newCase({ facilityId: server.facilityId('DEMO-FAR') }))
    expect((await official.ask('/cases')).total).toBe(4)
    expect(await official.ask('/summary')).toMatchObject({
      total: 1,
      leftOut: 0,
      facilities: { total: 3 },
    })
    expect(await official.listed()).toBe(1)
    expect(await official.download()).toHaveLength(1)
    expect((await official.ask('/signals')).items).toEqual([])
  })

  it('loses a death everywhere when Died is corrected to Alive', async () => {
    const { notify, official } = await newDistrict()
    const update = (await notify(DIED)).update
    async function deaths() {
      const { deaths, byCondition, byPlace, byAge } = await official.ask('/summary')
      return [
        ...[deaths, ...[byCondition, byPlace, byAge].map(table => sum(table, 'deaths'))],
        (await official.ask('/summary/week', { week: TODAY })).all.deaths,
        await official.listed({ death: true }),
        (await official.download()).filter(row => row.counted_death === 'yes').length,
      ]
    }
    expect(await deaths()).toEqual([1, 1, 1, 1, 1, 1, 1])
    await update({ outcome: 'alive', dateOfDeath: null })
    expect(await deaths()).toEqual([0, 0, 0, 0, 0, 0, 0])
  })

  it('says how many cases a curve by onset cannot place', async () => {
    const { notify, official } = await newDistrict()
    for (const onsetDate of [null, null, daysAgo(30), daysAgo(2), TODAY])
      await notify({ onsetDate })
    const summary = await official.ask('/summary', { from: daysAgo(3), dateOf: 'onset' })
    expect(summary).toMatchObject({ total: 5, offCurve: 3, undated: 2 })
    expect(summary.curve.map(bar => [bar.total, bar.arriving])).toEqual([
      [0, false],
      [1, true],
      [0, true],
      [1, true],
    ])
  })

  it('adds up by classification, age and sex, with the unknowns shown', async () => {
    const { notify, official } = await newDistrict()
    const noBirthDate = { dateOfBirth: null }
    await notify({
      diagnosisMethod: 'laboratory',
      patient: { ...noBirthDate, estimatedAgeDays: 270 },
    })
    await notify({
      diagnosisMethod: 'epidemiological',
      patient: { ...noBirthDate, sex: 'male', idType: 'nationalId', idNumber: '2006155123081' },
    })
    await notify({
      patient: { ...noBirthDate, sex: 'unknown', idType: 'passport', idNumber: 'MW123456' },
    })
    await notify({ patient: { dateOfBirth: '1962-01-07' } })
    await notify({ patient: { dateOfBirth: '1962-01-08' } })
    const { curve, byAge } = await official.ask('/summary')
    expect(curve).toMatchObject([{ total: 5, confirmed: 1, probable: 1, suspected: 3 }])
    expect(byAge.map(row => [row.ageGroup, row.female, row.male, row.unknown].join(' '))).toEqual([
      'under1 1 0 0',
      '1to4 0 0 0',
      '5to14 0 1 0',
      '15to44 0 0 0',
      '45to64 1 0 0',
      '65plus 1 0 0',
      'unknown 0 0 1',
    ])
  })

  it('keeps a duplicate’s death, at the case that is kept', async () => {
    const { notify, official, sites } = await newDistrict()
    const [kept, duplicate] = [await notify(), await notify(DIED, 1)]
    await official.post(`/cases/${duplicate.id}/classify`, {
      version: 1,
      classification: 'duplicate',
      duplicateOf: kept.id,
    })
    expect(await official.ask('/summary')).toMatchObject({
      ...{ total: 1, deaths: 1, leftOut: 1, leftOutAs: [{ reason: 'duplicate', total: 1 }] },
      byPlace: [{ name: sites[0].name, deaths: 1 }],
    })
    expect(await official.download()).toMatchObject([{ case_id: kept.id, counted_death: 'yes' }])
    expect((await official.ask(`/cases/${kept.id}`)).outcome).toBe('alive')
    expect((await official.ask(`/cases/${duplicate.id}`)).outcome).toBe('died')
  })

  it('judges timeliness by the first receipt, against the category’s deadline', async () => {
    const { notify, official } = await newDistrict()
    const conditionId = server.conditionId('TB-PULMONARY')
    for (const days of [0, 1, 2]) await notify({ diagnosisDate: daysAgo(days) })
    for (const days of [7, 8]) await notify({ diagnosisDate: daysAgo(days), conditionId })
    expect(await official.ask('/summary')).toMatchObject({
      onTime: 3,
      medianDaysToNotify: 2,
      recent: 3,
    })
  })

  it('tells a facility with no cases from one that is out of contact, or closed', async () => {
    const { notify, official, sites } = await newDistrict()
    await notify()
    const quiet = await server.asNew('nurse', [sites[1].id])
    const counts = async () => (await official.ask('/summary')).facilities
    expect(await counts()).toEqual({ total: 3, notifying: 1, outOfContact: 1 })
    await recordContact(server.db, quiet.id, new Date(NOW - 7.01 * 24 * 3_600_000))
    await server.db.update(facilities).set({ active: false }).where(eq(facilities.id, sites[2].id))
    expect(await counts()).toEqual({ total: 2, notifying: 1, outOfContact: 1 })
    expect((await official.ask('/summary/facilities')).items).toMatchObject([
      { name: sites[1].name, total: 0, outOfContact: true },
      { name: sites[0].name, total: 1, outOfContact: false },
    ])
  })

  it('drills from province to suburb, however the suburb was typed', async () => {
    const { notify, sites, viewer } = await newDistrict()
    for (const locality of ['Kanana', 'Kanana', 'KANANA', null])
      await notify({ patient: { locality } })
    const national = await viewer('national-official')
    let filter = {}
    const seen = []
    while (seen.length < 4) {
      const { by, byPlace } = await national.ask('/summary', filter)
      seen.push([by, ...byPlace.map(row => `${row.name} ${row.total}`)])
      filter = { ...filter, ...byPlace[0].filter }
    }
    expect(seen).toEqual([
      ['province', `${sites[0].province} 4`],
      ['district', `${sites[0].district} 4`],
      ['facility', `${sites[0].name} 4`],
      ['locality', 'Kanana 3', 'Not recorded 1'],
    ])
    expect(await national.listed(filter)).toBe(3)
  })

  it('refuses what it cannot count, and audits what it does without the search text', async () => {
    const { official } = await newDistrict()
    for (const [query, cause] of [
      ['from=2020-01-01&per=day', 'at most 1100 bars'],
      ['from=1900-01-01&to=2999-12-31', 'at most 1100 bars'],
      ['from=2026-02-02&to=2026-02-01', 'must not be after'],
      ['counted=false', 'only counted cases'],
    ])
      expect(await official.get(`/summary?${query}`)).toMatchObject({
        status: 422,
        body: { message: expect.stringContaining(cause!) },
      })
    await official.ask('/summary', { q: 'Mokoena', sex: 'female' })
    const [entry] = await server.db.select().from(auditEntries).orderBy(desc(auditEntries.id))
    expect([entry!.action, entry!.userId, entry!.detail]).toEqual([
      'summary.read',
      official.id,
      { sex: 'female' },
    ])
  })
})

it('reports the last full week against the four before it', async () => {
  const { notify, official, sites } = await newDistrict()
  const days = [
    '2026-11-29',
    '2026-11-30',
    '2026-12-27',
    '2026-12-28',
    '2027-01-03',
    '2027-01-03',
    '2027-01-04',
  ]
  for (const diagnosisDate of days) await notify({ diagnosisDate })
  await notify({ diagnosisDate: '2027-01-01', conditionId: server.conditionId('TETANUS'), ...DIED })
  const report = await official.ask('/summary/week')
  expect(report).toMatchObject({
    ...{ from: '2026-12-28', to: '2027-01-03', outOfContact: [sites[1].name, sites[2].name] },
    all: { earlier: [1, 0, 0, 1], total: 4, deaths: 1, onTime: 1 },
    byCondition: [
      { name: 'Measles', earlier: [1, 0, 0, 1], total: 3 },
      { name: 'Tetanus', earlier: [0, 0, 0, 0], total: 1, deaths: 1 },
    ],
    signals: { items: [{ condition: 'Measles', cases: 3 }] },
  })
  expect(JSON.stringify(report)).not.toContain('Mokoena')
})

describe('signals', () => {
  it('see three cases on a Sunday and two on the Monday as five in 7 days', async () => {
    const { notify, official, sites } = await newDistrict()
    for (const day of ['03', '03', '03', '04', '04'])
      await notify({ diagnosisDate: `2027-01-${day}` })
    const found = { conditionId: server.conditionId('MEASLES'), place: sites[0].name, cases: 5 }
    expect(await official.ask('/signals')).toMatchObject({
      items: [{ ...found, usual: null }],
      shortHistory: [sites[0].district],
    })

    // One earlier case of any condition makes the weeks since then evidence.
    const conditionId = server.conditionId('TETANUS')
    await notify({ diagnosisDate: daysAgo(55), conditionId }, 2)
    expect((await official.ask('/signals')).items).toMatchObject([{ usual: null }])
    await notify({ diagnosisDate: daysAgo(56), conditionId }, 2)
    const { items, shortHistory } = await official.ask('/signals')
    expect([items, shortHistory]).toMatchObject([[{ ...found, usualFrom: 0, usual: 1 }], []])
    expect(await official.listed(items[0].filter)).toBe(5)
    expect((await official.ask('/signals', { on: '2027-01-02' })).items).toEqual([])
    expect((await official.ask('/signals', { conditionId })).items).toEqual([])
  })

  it('name an outbreak once, pass over a steady condition, and count no withdrawn case', async () => {
    const { notify, official } = await newDistrict()
    const conditionId = server.conditionId('TB-PULMONARY')
    for (let days = 0; days < 70; days += 2)
      await notify({ diagnosisDate: daysAgo(days), conditionId })
    const outbreak = []
    for (const site of [0, 0, 0, 1, 1]) outbreak.push(await notify({}, site))
    const places = async () =>
      (await official.ask('/signals')).items.map(item => `${item.place} ${item.cases}`)
    expect(await places()).toEqual(['North 5'])
    await outbreak[4]!.update({ withdrawalReason: 'A mistake' })
    expect(await places()).toEqual(['Clinic A 3'])
  })
})
