import { addToDay, checkCase, dayOf } from '@mcr/domain'
import { gt } from 'drizzle-orm'
import { expect, it, onTestFinished } from 'vitest'
import { buildApp } from '../app'
import { caseEvents, cases, caseVersions, conditions, facilities } from '../db/schema'
import { seedConditions } from '../imports/conditions'
import { readSettings } from '../settings'
import { freshDatabase } from '../test/database'
import { prepareDemo } from './prepareDemo'

/** Just after midnight, when "a few hours ago" is yesterday. */
const NOW = new Date('2027-03-01T00:10:00+02:00')
const TODAY = dayOf(NOW)

async function startDemo(env = {}) {
  const { db, close } = await freshDatabase()
  const settings = readSettings({ DEMO_PASSWORD: 'demo password', ...env })
  const context = { db, settings, now: () => NOW }
  await seedConditions(db)
  await prepareDemo(context)
  const app = await buildApp(context, { level: 'silent' })
  onTestFinished(() => app.close().then(close))
  async function as(username: string) {
    const payload = { username, password: 'demo password' }
    const { accessToken } = (
      await app.inject({ method: 'POST', url: '/auth/login', payload })
    ).json()
    const headers = { authorization: `Bearer ${accessToken}` }
    return async (url: string) => (await app.inject({ url, headers })).json()
  }
  return { db, context, as }
}

it('shows the official an outbreak and a morning’s work, and the nurse no cases', async () => {
  const { db, context, as } = await startDemo()
  const official = await as('official')
  expect(await official('/signals')).toMatchObject({
    items: [{ condition: 'Cholera', place: 'Tshwane 2', usual: 1 }],
    shortHistory: [],
  })
  expect(await official(`/summary?from=${addToDay(TODAY, -27)}`)).toMatchObject({
    leftOut: 3,
    facilities: { total: 14, outOfContact: 2 },
  })
  const year = await official(`/summary?from=${addToDay(TODAY, -364)}&to=${addToDay(TODAY, -1)}`)
  expect(year.curve.filter(week => week.total > 0)).toHaveLength(52)
  const waiting = (await official('/cases?attention=true')).total
  expect(waiting).toBeGreaterThanOrEqual(7)
  expect(waiting).toBeLessThanOrEqual(10)
  expect((await (await as('approver'))('/me')).area).toMatchObject({ linked: 14, total: 14 })
  expect((await (await as('nurse'))('/cases')).items).toEqual([])

  const listed = await db.select().from(conditions)
  const conditionById = (id: string) => listed.find(condition => condition.id === id)
  const faults = (await db.select().from(caseVersions)).flatMap(({ content, receivedAt }) =>
    Object.values(checkCase(content, { today: dayOf(receivedAt), conditionById }).errors),
  )
  expect(faults).toEqual([])
  expect(await db.$count(caseEvents, gt(caseEvents.at, NOW))).toBe(0)

  const before = await db.$count(cases)
  await prepareDemo(context)
  expect(await db.$count(cases)).toBe(before)
}, 120_000)

it('leaves the district and its year out with DEMO_HISTORY=off', async () => {
  const { db, as } = await startDemo({ DEMO_HISTORY: 'off' })
  expect([await db.$count(facilities), await db.$count(cases)]).toEqual([3, 7])
  expect((await (await as('doctor'))('/cases')).items).toHaveLength(5)
})
