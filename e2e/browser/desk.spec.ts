import { dayOf } from '@mcr/domain'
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
import { expectShown, expectUsableByAll, goOffline, unlock } from './support/phone'

const death = { outcome: 'died', dateOfDeath: dayOf(Date.now()) }
const named = (page: Page, name: string | RegExp) => page.getByRole('button', { name })
const link = (page: Page, name: string) => page.getByRole('link', { name })
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name: `Select ${name}` })
const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true })
const nextPoll = (page: Page) => page.clock.fastForward(8500)

async function clearSampleCases(official: any) {
  const { items } = await official.get('/cases?attention=true&limit=200')
  if (items.length)
    await official.post('/cases/acknowledge', {
      cases: items.map(({ id, version }: any) => ({ id, version })),
    })
}

/** Forty cases: an outbreak of cholera with a death, two of measles and one of plague. */
async function notifyMorning(api: any) {
  const [nurse, official] = await Promise.all([api('nurse'), api('official')])
  await clearSampleCases(official)
  const notify = (surname: string, condition: string, rest = {}) =>
    nurse.notify({ patient: { surname }, conditionId: nurse.conditionId(condition), ...rest })
  for (let number = 10; number < 46; number++) await notify(`Villager ${number}`, 'Cholera')
  await notify('Sithole', 'Cholera', death)
  const nel = await notify('Nel', 'Measles')
  const botha = await notify('Botha', 'Measles')
  const baloyi = await notify('Baloyi', 'Plague')
  return { nurse, official, notify, nel, botha, baloyi }
}

test.describe('on a laptop', () => {
  test.use({ ...FOR_ROUTES, viewport: { width: 1366, height: 768 } })
  const rows = (page: Page) => page.getByRole('rowgroup').getByRole('row').filter({ hasText: /\w/ })
  const pane = (page: Page) => page.getByRole('region', { name: 'Open case' })
  async function expectTopRows(page: Page, ...surnames: string[]) {
    for (const [place, surname] of surnames.entries())
      await expect(rows(page).nth(place)).toContainText(surname)
  }

  test('an official clears a morning’s cases, and no new one moves a row or is cleared unread', async ({
    page,
    api,
  }) => {
    const { nurse, official, notify, nel, botha, baloyi } = await notifyMorning(api)
    await page.clock.install()
    await signIn(page, 'official')
    await link(page, 'Needs attention 40').click()
    await expectTopRows(page, 'Baloyi', 'Nel', 'Botha', 'Sithole', 'Villager 10')

    await named(page, 'Baloyi').press('Enter')
    await expect(pane(page)).toContainText(baloyi.reference)
    await expect(rows(page).nth(11)).toBeInViewport({ ratio: 1 })
    await page.keyboard.press('ArrowDown')
    await expect(pane(page)).toContainText(nel.reference)
    await expectAccessible(page)
    await button(page, 'Acknowledge').press('Enter')
    await expect(pane(page)).toContainText(botha.reference)
    await named(page, 'Botha').press('Escape')
    await expect(pane(page)).toBeHidden()

    await tick(page, 'all').click()
    await nurse.notify({ ...baloyi, ...death })
    await notify('Chauke', 'Anthrax', death)
    await nextPoll(page)
    await expect(rows(page).last()).toContainText('Chauke')
    await expectTopRows(page, 'Botha', 'Baloyi', 'Sithole')
    await expect(rows(page).nth(1)).toContainText('Death')
    await expect(tick(page, 'Baloyi')).not.toBeChecked()
    await button(page, 'Show 1 new').click()
    await expectTopRows(page, 'Baloyi', 'Chauke', 'Botha')

    await button(page, 'Acknowledge 38').click()
    await expectShown(page, 'This includes 1 death.')
    await field(page, 'Note').fill('A team is on its way.')
    await inDialog(page, 'Acknowledge').click()
    await expect(rows(page)).toHaveCount(2)
    expect((await nurse.get(`/cases/${botha.id}`)).seen.note).toBe('A team is on its way.')

    await tick(page, 'Baloyi').press('Space')
    await page.keyboard.press('ArrowDown')
    await page.keyboard.press('Space')
    await button(page, 'Acknowledge 2').press('Enter')
    await inDialog(page, 'Acknowledge').press('Enter')
    await expectShown(page, 'Nothing needs attention')
    expect(await official.get('/attention')).toMatchObject({ count: 0 })
  })

  test('the table keeps its place through Back and a reload, and says when it cannot refresh', async ({
    page,
    api,
  }) => {
    const { baloyi } = await notifyMorning(api)
    await signIn(page, 'official')
    await link(page, 'Cases').click()
    await field(page, 'Search').fill(baloyi.reference.slice(-4))
    await expect(rows(page)).toHaveText([/Baloyi/])
    await field(page, 'Search').fill('sithole')
    await expect(rows(page)).toHaveText([/Sithole/])
    expect(page.url()).not.toContain('sithole')
    await button(page, 'Clear').click()

    await button(page, 'Condition: any').click()
    await page.getByRole('dialog').getByLabel('Search').fill('Cholera')
    await inDialog(page, 'Cholera').click()
    await button(page, 'Sort by patient').click()
    await named(page, 'Villager 11').click()
    async function expectHerPlace() {
      await expectShown(page, '37 cases')
      await expectTopRows(page, 'Sithole', 'Villager 10')
      await expect(pane(page)).toContainText('Villager 11')
    }
    await expectHerPlace()
    await expect(rows(page).nth(11)).toBeInViewport({ ratio: 1 })
    await expectAccessible(page)

    for (const elsewhere of ['Outbox', 'Forms']) {
      await link(page, elsewhere).click()
      await expect(page.getByRole('heading', { name: elsewhere, exact: true })).toBeVisible()
      await page.goBack()
      await expectHerPlace()
    }
    await page.reload()
    await unlock(page)
    await expectHerPlace()

    await page.route(/\/cases\?/, route =>
      route.fulfill({ status: 500, json: { code: 'internal', message: 'Try later' } }),
    )
    await button(page, 'Refresh').click()
    await expect(shown(page, 'Try later')).toBeInViewport()
  })
})

test('an official clears a morning’s cases on a phone', async ({ page, api }) => {
  const { nurse, baloyi } = await notifyMorning(api)
  await page.clock.install()
  await signIn(page, 'official')
  await expectShown(page, '40 need attention')
  await expectUsableByAll(page)

  await named(page, 'Baloyi').click()
  await expect(button(page, 'Acknowledge')).toBeVisible()
  await nurse.notify({ ...baloyi, ...death })
  await button(page, 'Acknowledge').click()
  await expectShown(page, 'Not acknowledged: the case has changed')
  await expectShown(page, 'Alive → Died')
  await nextPoll(page)
  await button(page, 'Add a note for the reporter').click()
  await field(page, 'Note').fill('Contacts are being traced.')
  await inDialog(page, 'Acknowledge').click()
  await expectShown(page, 'Case acknowledged')
  expect((await nurse.get(`/cases/${baloyi.id}`)).seen).toMatchObject({
    version: 2,
    note: 'Contacts are being traced.',
  })

  await button(page, 'Back').click()
  await button(page, 'See all').click()
  await named(page, 'Sithole').waitFor()
  await tick(page, 'all').click()
  await expectUsableByAll(page)
  await button(page, 'Acknowledge 39').click()
  await inDialog(page, 'Acknowledge').click()
  await expectShown(page, 'Nothing needs attention')

  await button(page, 'Back').click()
  await button(page, 'Cholera 1 death 37 cases').click()
  await expectShown(page, '37 cases')
})

test('an official settles a duplicate, a case whose reporter has left, and a proposed change', async ({
  page,
  api,
  server,
}) => {
  const [nurse, doctor, official] = (await Promise.all(
    ['nurse', 'doctor', 'official'].map(api),
  )) as any[]
  await clearSampleCases(official)
  const patient = { surname: 'Mokoena', idType: 'nationalId', idNumber: '9003140123089' }
  const first = await nurse.notify({ patient })
  const second = await doctor.notify({ patient: { ...patient, surname: 'Mokwena' }, ...death })
  await server.mcr('users', 'suspend', 'nurse', '--yes')
  await page.clock.install()
  await signIn(page, 'official')

  await named(page, 'Mokwena').click()
  await named(page, 'Compare with its likely duplicate').click()
  await expect(page.getByRole('row', { name: 'Name differs' })).toContainText('MokwenaMokoena')
  await expect(page.getByRole('dialog')).not.toContainText(patient.idNumber)
  await expectUsableByAll(page)
  await button(page, 'Keep the other').click()
  await named(page, `Duplicate of ${first.reference}`).click()
  expect(await official.get(`/cases/${second.id}`)).toMatchObject({
    classification: 'duplicate',
    duplicateOf: first.id,
  })

  await button(page, 'Not a case').click()
  await button(page, 'Classify').click()
  await expectShown(page, 'Say why this is not a case')
  await button(page, 'Cancel').click()
  await button(page, 'Confirmed').click()
  await button(page, 'Classify').click()
  await expectShown(page, `Decided by ${official.user.fullName}`)

  await button(page, 'Return case').click()
  await expectShown(page, 'can no longer receive this case. Choose who should correct it.')
  await named(page, doctor.user.fullName).click()
  await inDialog(page, 'Reassign').click()
  await field(page, 'Reason').fill('Add the address')
  await button(page, 'Return').click()
  await expectShown(page, 'Case returned')
  const returned = await doctor.get(`/cases/${first.id}`)
  expect(returned).toMatchObject({ status: 'returned', assigneeId: doctor.user.id })

  await official.post(`/cases/${first.id}/reassign`, { userId: (await api('approver')).user.id })
  await expect(
    doctor.notify({ ...first, version: returned.version, notes: 'Lives by the dam' }),
  ).rejects.toThrow('change_proposed')
  await nextPoll(page)
  await expectShown(page, 'Notes: Lives by the dam')
  await expectUsableByAll(page)
  await button(page, 'Accept').click()
  await button(page, 'Accept change').click()
  await expectShown(page, 'Change accepted')
  expect(await official.get(`/cases/${first.id}`)).toMatchObject({
    notes: 'Lives by the dam',
    classification: 'confirmed',
  })
})

test('the desk is downloaded only for those who use it, and their app still opens offline', async ({
  page,
  api,
}) => {
  await (await api('doctor')).notify({ patient: { surname: 'Khoza' } })
  const scripts: string[] = []
  page.on('request', request => void (request.url().endsWith('.js') && scripts.push(request.url())))
  await signIn(page, 'nurse')
  const holdsDesk = async () =>
    (await Promise.all(scripts.map(async url => (await fetch(url)).text())))
      .join()
      .includes('Take over this case?')
  expect(await holdsDesk()).toBe(false)

  await page.getByRole('tab', { name: 'Profile' }).click()
  await button(page, 'Sign out').click()
  await button(page, 'Sign in').waitFor()
  await signIn(page, 'ipc')
  await button(page, 'My cases').click()
  await named(page, 'Khoza').click()
  await button(page, 'Take over').click()
  await inDialog(page, 'Take over').click()
  await expect(button(page, 'Update')).toBeVisible()
  await expect(button(page, 'Acknowledge')).toBeHidden()
  expect(await holdsDesk()).toBe(true)

  await goOffline(page)
  // As after an update, when only the first load has been kept.
  await page.evaluate(`caches.delete('on-demand')`)
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache')
  await page.setViewportSize({ width: 1366, height: 768 })
  await page.goto('/app/cases')
  await unlock(page)
  await field(page, 'Search').fill('khoza')
  await expectShown(page, 'Offline results')
  await expect(named(page, 'Khoza')).toBeVisible()
  await button(page, 'New case').click()
  await expect(button(page, 'Next')).toBeVisible()
})
