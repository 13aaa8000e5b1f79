import { writeFile } from 'node:fs/promises'
import type { Locator, Page } from '@playwright/test'
import {
  button,
  enterCredentials,
  expect,
  expectAccessible,
  field,
  FOR_ROUTES,
  shown,
  signIn,
  test,
} from './support/fixtures'
import { openTab, unlock } from './support/phone'
import { expectRoomForLargeText } from './support/roomy'

const row = (within: Page | Locator, name: string | RegExp) => within.getByRole('button', { name })
const card = (page: Page, title: string) =>
  page.getByRole('heading', { name: title, exact: true }).locator('../..')

async function openAddress(page: Page, path: string) {
  await page.goto(path)
  await unlock(page)
}

async function approve(page: Page) {
  await button(page, 'Approve').click()
  await button(page, 'Approve request').click()
}

async function pickFacility(page: Page, name: string) {
  await field(page, 'Search').fill(name)
  await row(page, name).last().click()
}

test.use(FOR_ROUTES)

test('details are checked and saved, and typing outlasts a refresh and a failed save', async ({
  page,
  context,
  api,
}) => {
  const nurse = await api('nurse')
  await signIn(page, 'nurse')
  await openTab(page, 'Profile')
  await expect(card(page, 'Role')).toContainText('Nurse')
  await expectAccessible(page)
  await field(page, 'Phone').fill('082 555 0199')
  await field(page, 'E-mail').fill('thandi at clinic')
  await field(page, 'Job title').fill('Operational manager')
  await button(page, 'Save').click()
  await expect(shown(page, 'Check the e-mail address')).toBeVisible()
  await expectRoomForLargeText(page)

  for (const way of ['Switch user', 'Sign out']) {
    await button(page, way).click()
    await expect(shown(page, 'Leave without saving?')).toBeVisible()
    await button(page, 'Cancel').click()
  }

  await field(page, 'E-mail').fill('thandi@example.org')
  await context.route('**/me', route => route.abort(), { times: 1 })
  await button(page, 'Save').click()
  await expect(shown(page, 'Not saved: No connection')).toBeVisible()
  await context.setOffline(true)
  await expect(button(page, 'Save')).toBeDisabled()
  await expect(button(page, 'Request facility link')).toBeDisabled()
  await openTab(page, 'Home')
  await context.setOffline(false)
  await openTab(page, 'Profile')
  await button(page, 'Save').click()
  await expect(shown(page, 'Profile saved')).toBeVisible()
  await expect(page.getByText('Unsaved changes')).toHaveCount(0)
  expect(await nurse.get('/me')).toMatchObject({
    phone: '082 555 0199',
    email: 'thandi@example.org',
    jobTitle: 'Operational manager',
  })
})

test('a link that an approver grants shows on the requester’s Profile after a refresh', async ({
  page,
  browser,
  baseURL,
}) => {
  await signIn(page, 'nurse')
  await expect(row(page, 'Approvals')).toHaveCount(0)
  await openTab(page, 'Profile')
  await button(page, 'Request facility link').click()
  await field(page, 'Facility').click()
  await expect(row(page, /Hospital|Clinic/)).toHaveText([/Lesedi/, /Sterrewag/])
  await pickFacility(page, 'Lesedi')
  await button(page, 'Send').click()
  await expect(shown(page, 'Say why you need this')).toBeVisible()
  await expectAccessible(page)
  await field(page, 'Justification').fill('I cover night shifts there')
  await button(page, 'Send').click()
  await expect(card(page, 'Your requests')).toContainText('Lesedi HospitalPending')
  await expect(card(page, 'Linked facilities')).not.toContainText('Lesedi')

  const desk = await browser.newPage({ baseURL })
  await signIn(desk, 'approver')
  await row(desk, /Approvals.*1 pending/).click()
  await row(desk, 'Thandi Dlamini').click()
  await expect(card(desk, 'Justification')).toContainText('I cover night shifts there')
  await expect(card(desk, 'Requester')).toContainText('nurse@example.org')
  await expectAccessible(desk)
  await expectRoomForLargeText(desk)
  const { x, y } = (await button(desk, 'Approve').boundingBox())!
  await desk.mouse.dblclick(x + 20, y + 20)
  await expect(shown(desk, 'Thandi Dlamini will be linked to Lesedi Hospital')).toBeVisible()
  await button(desk, 'Approve request').click()
  await expect(shown(desk, 'Request approved')).toBeVisible()
  await button(desk, 'Back').click()
  await expect(shown(desk, 'No requests are waiting')).toBeVisible()
  await button(desk, 'Back').click()
  await expect(row(desk, 'Approvals')).toContainText('0 pending')
  await desk.close()

  await button(page, 'Refresh').click()
  await expect(card(page, 'Linked facilities')).toContainText('Lesedi Hospital')
  await expect(card(page, 'Your requests')).toContainText('Approved')
})

test('a new role is pending until it is approved and the user signs in again', async ({
  page,
  api,
}) => {
  const approver = await api('approver')
  const latest = async () => (await approver.get('/requests?view=toDecide')).items[0].id
  const askForRole = async (label: string) => {
    await button(page, 'Request role change').click()
    await field(page, 'Role').selectOption({ label })
    await field(page, 'Justification').fill('I have a new post')
    await button(page, 'Send').click()
    await expect(card(page, 'Role')).toContainText(`Pending approval ${label}`)
  }
  await signIn(page, 'nurse')
  await openTab(page, 'Profile')

  await askForRole('Clinician')
  await approver.post(`/requests/${await latest()}/reject`, { reason: 'Not on the register' })
  await openTab(page, 'Home')
  await openTab(page, 'Profile')
  await expect(card(page, 'Your requests')).toContainText('Rejected')
  await expect(card(page, 'Your requests')).toContainText('Not on the register')
  await expect(card(page, 'Role')).not.toContainText('Pending approval')

  await askForRole('Infection control')
  await button(page, 'Withdraw').click()
  await button(page, 'Withdraw request').click()
  await expect(card(page, 'Role')).not.toContainText('Pending approval')

  await askForRole('District approver')
  await approver.post(`/requests/${await latest()}/approve`)
  await button(page, 'Refresh').click()
  await expect(button(page, 'Sign in again')).toBeVisible()
  await expect(card(page, 'Role')).toContainText(/Current roleNurse.*Pending approval/)
  await button(page, 'Sign in again').scrollIntoViewIfNeeded()
  await expectRoomForLargeText(page)
  await card(page, 'Your requests').scrollIntoViewIfNeeded()
  await expectAccessible(page)
  await button(page, 'Sign in again').click()
  await enterCredentials(page, 'nurse')
  await expect(card(page, 'Role')).toContainText('Current roleDistrict approver')
  await expect(card(page, 'Role')).not.toContainText('Pending approval')
  await openTab(page, 'Home')
  await expect(row(page, 'Approvals')).toBeVisible()
})

test('an approver filters the four types, rejects with a reason, and decides once', async ({
  page,
  context,
  server,
  api,
}) => {
  const newUser = ['--name', 'Lwazi Sithole', '--role', 'nurse', '--facility', 'DEMO-HOSP']
  await server.mcr('users', 'add', 'lwazi', ...newUser, '--pending')
  await server.mcr('users', 'link', 'lwazi', 'DEMO-CLINIC')
  await server.mcr('users', 'set', 'official', '--role', 'district-approver')
  const [nurse, doctor, ipc, colleague] = [
    await api('nurse'),
    await api('doctor'),
    await api('ipc'),
    await api('official'),
  ]
  const justification = 'My post has changed'
  const targetFacilityId = nurse.facilityId('DEMO-CLINIC')
  await nurse.post('/requests', { type: 'role', targetRoleId: ipc.user.roleId, justification })
  await doctor.post('/requests', { type: 'facility', targetFacilityId, justification })
  const link = await ipc.post('/requests', { type: 'link', targetFacilityId, justification })

  await signIn(page, 'approver')
  await row(page, /Approvals.*4 pending/).click()
  const rows = row(page, /(New user|Home facility|Role change|Facility link).+ · /)
  await expect(rows).toHaveCount(4)
  await expectAccessible(page)
  await expectRoomForLargeText(page)
  await button(page, 'Facility: any').click()
  await expect(row(page.getByRole('dialog'), /Hospital|Clinic/)).toHaveText([/Lesedi/, /Umoya/])
  await pickFacility(page, 'Lesedi')
  await expect(rows).toHaveText([/Lwazi Sithole/])
  await rows.click()
  await expect(card(page, 'Applies at')).toContainText(/Lesedi Hospital.*Umoya Clinic/)
  await button(page, 'Approve').click()
  await expect(shown(page, /will have the role Nurse at Lesedi Hospital and 1 other/)).toBeVisible()
  await button(page, 'Cancel').click()
  await button(page, 'Back').click()
  await button(page, 'Type: any').click()
  await button(page, 'Role change').click()
  await button(page, 'Clear facility').click()
  await expect(rows).toHaveText([/Thandi Dlamini/])

  await rows.click()
  await button(page, 'Reject').click()
  await button(page, 'Reject request').click()
  await expect(shown(page, 'Give a reason')).toBeVisible()
  await field(page, 'Reason').fill('Ask your manager first')
  await button(page, 'Reject request').click()
  await expect(shown(page, 'Request rejected')).toBeVisible()
  expect((await nurse.get('/requests')).items).toMatchObject([{ reason: 'Ask your manager first' }])
  await button(page, 'Back').click()
  await button(page, 'Clear filters').click()
  await expect(rows).toHaveCount(3)

  await context.setOffline(true)
  await row(page, 'Naledi Molefe').click()
  await expect(shown(page, 'Connect to decide this request')).toBeVisible()
  await expect(button(page, 'Approve')).toBeDisabled()
  await expect(button(page, 'Reject')).toBeDisabled()
  await expectAccessible(page)
  const fetched = page.waitForResponse(`**/requests/${link.id}`)
  await context.setOffline(false)
  await fetched

  await colleague.post(`/requests/${link.id}/reject`, { reason: 'Not needed' })
  await approve(page)
  await expect(shown(page, 'This request has already been decided')).toBeVisible()
  await expect(shown(page, 'Not needed')).toBeVisible()
  expect((await ipc.get('/me')).facilities).toHaveLength(1)
})

test('no one decides their own request, and a reporter cannot open Approvals', async ({
  page,
  api,
}) => {
  const approver = await api('approver')
  const own = await approver.post('/requests', {
    type: 'facility',
    targetFacilityId: approver.facilityId('DEMO-CLINIC'),
    justification: 'My office has moved',
  })
  await signIn(page, 'approver')
  await expect(row(page, 'Approvals')).toContainText('0 pending')
  await openAddress(page, `/app/requests/${own.id}`)
  await expect(shown(page, 'This is your own request')).toBeVisible()
  await expect(button(page, 'Approve')).toHaveCount(0)

  await button(page, 'Back').click()
  await openTab(page, 'Profile')
  await button(page, 'Sign out').click()
  await enterCredentials(page, 'nurse')
  await expect(shown(page, /^Online$/)).toBeVisible()
  await openAddress(page, '/app/requests')
  await expect(button(page, 'New case')).toBeVisible()
  await expect(page).not.toHaveURL(/requests/)
})

test('thousands of linked facilities are searched, not all drawn', async ({ page, server }) => {
  const list = test.info().outputPath('facilities.csv')
  const rows = Array.from({ length: 3000 }, (_, number) => `Clinic ${number},City of Tshwane`)
  await writeFile(list, ['name,district', ...rows].join('\n'))
  await server.mcr('facilities', 'import', list)
  await server.mcr('users', 'link', 'official', '--district', 'City of Tshwane')
  await signIn(page, 'official')
  await openTab(page, 'Profile')
  await expect(card(page, 'Linked facilities')).toContainText('Lesedi HospitalHome facility')
  await button(page, 'Show all 3002').click()
  await field(page, 'Search').fill('Clinic 2999')
  await expect(row(page, /^Clinic \d/)).toHaveText([/^Clinic 2999/])
})
