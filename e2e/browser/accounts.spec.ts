import { writeFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { button, enterCredentials, expect, field, shown, signIn, test } from './support/fixtures'
import {
  expectNotShown,
  expectShown,
  expectUsableByAll,
  goOffline,
  openTab,
  unlock,
} from './support/phone'

const NEXT = 'kettle marula Tuesday'
const row = (page: Page, name: string | RegExp) => page.getByRole('button', { name })

test('a nurse replaces her issued password, and her changes outlast a restart offline', async ({
  page,
  server,
}) => {
  const issued = /Password: (\S+)/.exec(await server.mcr('users', 'password', 'nurse'))![1]!
  await page.goto('/app/')
  await enterCredentials(page, 'nurse', issued)
  await row(page, 'Change your password').click()
  await field(page, 'Current password').fill(issued)
  await field(page, 'New password').fill('password1')
  await button(page, 'Change').click()
  await expectShown(page, 'This is too easy to guess')
  await expectUsableByAll(page)
  await field(page, 'New password').fill(NEXT)
  await button(page, 'Change').click()
  await expectShown(page, 'Password changed')
  await expectNotShown(page, 'Change your password')

  await openTab(page, 'Profile')
  await field(page, 'Practice number').fill('SANC 01234567')
  await server.mcr('users', 'set', 'nurse', '--phone', '083 555 0177')
  await button(page, 'Save').click()
  await expect(field(page, 'Phone')).toHaveValue('083 555 0177')
  await button(page, 'Request role change').click()
  await field(page, 'Role').selectOption({ label: 'Clinician' })
  await field(page, 'Justification').fill('I have qualified')
  await button(page, 'Send').click()
  await expectShown(page, 'Request sent')

  await goOffline(page)
  await page.reload()
  await unlock(page, NEXT)
  await expect(field(page, 'Practice number')).toHaveValue('SANC 01234567')
  await expectShown(page, 'Pending approval')
})

test('an approver gets a nurse back in with a code, and later removes her link', async ({
  page,
  browser,
  baseURL,
}) => {
  const desk = await browser.newPage({ baseURL })
  await signIn(desk, 'approver')
  await row(desk, 'Staff').click()
  await expect(row(desk, 'Ayesha Patel')).toContainText(/Clinician · Lesedi Hospital, Umoya Clinic/)
  await expectUsableByAll(desk)
  await field(desk, 'Search').fill('thandi')
  await expect(row(desk, /Last contact/)).toHaveCount(1)
  await row(desk, 'Thandi Dlamini').click()
  await button(desk, 'Give reset code').click()
  await button(desk, 'Show code').click()
  const code = await shown(desk, /^\d{4} \d{4}$/).innerText()
  await expectUsableByAll(desk)

  await page.goto('/app/')
  await button(page, 'Forgot password?').click()
  await field(page, 'Username').fill('nurse')
  await field(page, 'Reset code').fill(code)
  await field(page, 'New password').fill(NEXT)
  await button(page, 'Set password').click()
  await expectShown(page, /By Marike Botha/)

  await button(desk, 'Remove a link').click()
  await button(desk, 'Remove link').click()
  await expect(row(desk, 'Thandi Dlamini')).toContainText('No facility')
  await desk.close()
  await openTab(page, 'Profile')
  await openTab(page, 'Home')
  await expectShown(page, 'You are not linked to your home facility')
})

test('an official learns that she misses a new facility, and asks for her whole district', async ({
  page,
  server,
  api,
}) => {
  async function openFacility(name: string) {
    const list = test.info().outputPath('facilities.csv')
    await writeFile(list, `name,district\n${name},City of Tshwane`)
    await server.mcr('facilities', 'import', list)
  }
  await openFacility('Field Hospital')
  await signIn(page, 'official')
  await expectShown(page, 'You see 2 of 3 facilities in City of Tshwane')
  await button(page, 'Ask for all').click()
  await field(page, 'Justification').fill('I coordinate the district')
  await button(page, 'Send').click()
  await expectShown(page, 'waits for an approver')

  const approver = await api('approver')
  const { items } = await approver.get('/requests?view=toDecide')
  await approver.post(`/requests/${items[0].id}/approve`)
  await openFacility('Second Field Hospital')
  await openTab(page, 'Profile')
  await expectShown(page, '4 of 4 facilities')
  await openTab(page, 'Home')
  await expectNotShown(page, /You see \d/)
})
