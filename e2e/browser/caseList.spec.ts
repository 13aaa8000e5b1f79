import { addToDay, dayOf } from '@mcr/domain'
import type { Page } from '@playwright/test'
import {
  button,
  expect,
  expectAccessible,
  field,
  FOR_ROUTES,
  shown,
  signIn,
  test,
} from './support/fixtures'
import { openTab } from './support/phone'
import { fillCase } from './support/recordCase'
import { expectRoomForLargeText } from './support/roomy'

const TAGS = 'Submitted|Returned|Draft|Suspected|Probable|Confirmed'
const SERVER_FAULT = { status: 500, json: { code: 'internal', message: 'Try later' } }
const daysAgo = (days: number) => addToDay(dayOf(Date.now()), -days)
const row = (page: Page, name: string | RegExp) => page.getByRole('button', { name })

async function openCases(page: Page, tab: 'Captured' | 'Notified') {
  await openTab(page, 'My cases')
  await page.getByRole('radio', { name: tab }).click()
}

/** Surnames from the top down. A list that recycles its rows keeps them in no order in the page. */
async function listed(page: Page) {
  const rows = await row(page, new RegExp(`(${TAGS}) `)).evaluateAll(all =>
    all.map(one => [one.getBoundingClientRect().top, one.textContent] as [number, string]),
  )
  return rows.sort(([a], [b]) => a - b).map(([, text]) => text.split(new RegExp(`,|${TAGS}`))[0])
}

const expectListed = (page: Page, ...surnames: string[]) =>
  expect.poll(() => listed(page)).toEqual(surnames)

async function filterBy(page: Page, filter: string, typed: string) {
  await button(page, `${filter}: any`).click()
  await page.getByRole('dialog').getByLabel('Search').fill(typed)
  await page.getByRole('dialog').getByRole('button', { name: typed }).first().click()
}

async function filterByDates(page: Page, from: string, to: string) {
  await row(page, /^Dates: /).click()
  await field(page, 'From').fill(from)
  await field(page, 'To').fill(to)
  await button(page, 'Apply').click()
}

async function scrollTo(page: Page, surname: string) {
  await page.mouse.move(200, 500)
  await expect(async () => {
    await page.mouse.wheel(0, 4000)
    await expect(row(page, surname)).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [50], timeout: 40_000 })
}

async function giveReason(page: Page, reason: string) {
  await button(page, 'Return case').click()
  await field(page, 'Reason').fill(reason)
}

test.use(FOR_ROUTES)

test('a reporter’s cases are listed newest first, and filtered and found with no connection', async ({
  page,
  context,
}) => {
  await signIn(page, 'doctor')
  await context.setOffline(true)
  await openCases(page, 'Captured')
  await expectListed(page, 'Naidoo')
  await expect(row(page, 'Naidoo')).toContainText('Please add the travel history.')

  await openCases(page, 'Notified')
  await expectListed(page, 'O’Brien', 'Muḓau', 'van Wyk', 'Zulu')
  await expect(page.getByRole('checkbox')).toHaveCount(0)
  await expectAccessible(page)

  await filterBy(page, 'Facility', 'Umoya')
  await expectListed(page, 'O’Brien', 'Muḓau', 'Zulu')
  await filterByDates(page, daysAgo(6), daysAgo(12))
  await expect(shown(page, 'Must be on or after the first date')).toBeVisible()
  await button(page, 'Cancel').click()
  await filterByDates(page, daysAgo(12), daysAgo(6))
  await expectListed(page, 'O’Brien', 'Muḓau')
  await filterBy(page, 'Condition', 'Pertussis')
  await expectListed(page, 'O’Brien')
  await expectRoomForLargeText(page)

  await filterByDates(page, '', daysAgo(7))
  await expect(shown(page, 'No cases match these filters')).toBeVisible()
  await button(page, 'Clear condition').click()
  await expectListed(page, 'Muḓau', 'Zulu')
  await openCases(page, 'Captured')
  await expectListed(page, 'Naidoo')

  await field(page, 'Search').fill('mudau')
  await expectListed(page, 'Muḓau')
  await expect(shown(page, 'Offline results')).toBeVisible()
  const reference = /\d{6}-\d{6}/.exec(await row(page, 'Muḓau').innerText())![0]
  await field(page, 'Search').fill('nobody')
  await expectListed(page)
  await field(page, 'Search').fill(reference.slice(-3))
  await expectListed(page, 'Muḓau')
})

test('an empty list gains a case from another phone on Refresh, and no filter hides the draft that Home counts', async ({
  page,
  api,
}) => {
  const nurse = await api('nurse')
  await signIn(page, 'nurse')
  await openCases(page, 'Notified')
  await expect(shown(page, 'No cases yet')).toBeVisible()
  await expect(button(page, 'New case')).toBeVisible()
  await expect(shown(page, /^Online$/)).toBeVisible()
  await expectAccessible(page)

  await nurse.notify()
  await page.route(/changedSince/, route => route.fulfill(SERVER_FAULT))
  await button(page, 'Refresh').click()
  await expect(shown(page, 'Could not load')).toBeInViewport()
  await page.unrouteAll()
  await button(page, 'Try again').click()
  await expectListed(page, 'Mokoena')
  await filterBy(page, 'Condition', 'Cholera')
  await field(page, 'Search').fill('Mokoena')
  await expect(shown(page, 'No case found')).toBeVisible()

  await openTab(page, 'Home')
  await fillCase(page, { surname: 'Sithole' })
  await button(page, 'Save draft').click()
  await button(page, 'Drafts 1').click()
  await expectListed(page, 'Sithole')
})

test('cases that the phone does not keep come from the server, page by page', async ({
  page,
  context,
  api,
}) => {
  const official = await api('official')
  const oldest = await official.notify({ patient: { surname: 'Oldest' } })
  for (let made = 0; made < 60; made++) await official.notify()
  await context.route(/changedSince/, route => route.fulfill(SERVER_FAULT))
  await signIn(page, 'official')
  await openCases(page, 'Notified')
  await scrollTo(page, 'Zulu')
  await row(page, 'Zulu').click()
  await button(page, 'Back').click()
  await expect(row(page, 'van Wyk')).toBeInViewport()

  await page.getByRole('checkbox', { name: 'Only my own cases' }).click()
  await scrollTo(page, 'Oldest')
  await expect(row(page, 'Zulu')).toHaveCount(0)

  await row(page, 'Oldest').click()
  await button(page, 'Report a death').click()
  await button(page, 'Today').click()
  await button(page, 'Report').click()
  await expect
    .poll(() => official.get(`/cases/${oldest.id}`))
    .toMatchObject({ reference: oldest.reference, version: 2, outcome: 'died' })
  await button(page, 'Back').click()
  await expect(row(page, 'Oldest')).toContainText('category 1, died')
})

test('an official sees the facilities’ cases and returns one, but never an unread version', async ({
  page,
  context,
  api,
}) => {
  const nurse = await api('nurse')
  const sent = await nurse.notify()
  await signIn(page, 'official')
  await openTab(page, 'My cases')
  await expectListed(page, 'Mokoena', 'Naidoo', 'O’Brien', 'Muḓau', 'van Wyk', 'Nkosi', 'Zulu')
  await expect(row(page, 'Naidoo')).toContainText('Returned')
  await expect(row(page, 'Mokoena')).toContainText('Measles · category 1')
  await expectRoomForLargeText(page)
  await filterBy(page, 'Place', 'Umoya')
  await filterByDates(page, daysAgo(6), '')
  await expectListed(page, 'Mokoena', 'O’Brien')

  await row(page, 'Mokoena').click()
  await expect(shown(page, 'Thandi Dlamini')).toBeVisible()
  await expect(shown(page, nurse.user.phone)).toBeVisible()
  await giveReason(page, ' ')
  await button(page, 'Return').click()
  await expect(shown(page, 'Say what must be corrected')).toBeVisible()
  await expectAccessible(page)

  await field(page, 'Reason').fill('Add the address')
  await nurse.notify({ ...sent, notes: 'Seen again today' })
  await button(page, 'Return').click()
  await expect(shown(page, 'Not returned: the case has changed')).toBeVisible()
  await expect(shown(page, 'Seen again today')).toBeVisible()
  expect(await nurse.get(`/cases/${sent.id}`)).toMatchObject({ status: 'submitted', version: 2 })

  await button(page, 'Return case').click()
  await expect(field(page, 'Reason')).toHaveValue('Add the address')
  await button(page, 'Return').click()
  await expect(shown(page, 'Case returned')).toBeVisible()
  const { events } = await nurse.get(`/cases/${sent.id}`)
  expect(events.at(-1)).toMatchObject({ toStatus: 'returned', note: 'Add the address' })
  await button(page, 'Back').click()
  await expect(row(page, 'Mokoena')).toContainText('Returned')

  await row(page, 'O’Brien').click()
  await expect(button(page, 'Return case')).toBeEnabled()
  await expect(button(page, 'Return case')).toBeInViewport()
  await context.setOffline(true)
  await expect(button(page, 'Return case')).toBeDisabled()
  await button(page, 'Back').click()
  await expect(shown(page, 'Connect to bring this list up to date')).toBeVisible()
  await filterBy(page, 'Condition', 'Measles')
  await expect(shown(page, "Connect to see your facilities' cases")).toBeVisible()
  await context.setOffline(false)
  await expectListed(page, 'Mokoena')
})
