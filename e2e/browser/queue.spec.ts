import {
  button,
  enterCredentials,
  expect,
  FOR_ROUTES,
  shown,
  signIn,
  test,
} from './support/fixtures'
import {
  browserStorage,
  expectCounts,
  expectNotShown,
  expectShown,
  expectUsableByAll,
  goOffline,
  goOnline,
  openTab,
  REFERENCE,
  unlock,
} from './support/phone'
import { goToStep, pickFromSheet, recordCase, submitCase } from './support/recordCase'

test('a case captured offline survives a reload, unreadable, and is sent once', async ({
  page,
  context,
  server,
  api,
}) => {
  const origins = new Set<string>()
  context.on('request', request => origins.add(new URL(request.url()).origin))

  await page.addInitScript('navigator.storage.persist = async () => (window.askedToPersist = true)')

  await signIn(page, 'nurse')
  expect(await page.evaluate('window.askedToPersist')).toBe(true)
  await expectShown(page, 'Thandi Dlamini')
  await expectShown(page, 'Nurse · Umoya Clinic')
  await expectShown(page, 'Nothing is really reported')
  await expectCounts(page, {})

  await goOffline(page)
  const id = await recordCase(page, { idNumber: '9003140123089' })
  await expectShown(page, 'Waiting for a connection.')
  await expectShown(page, 'Category 1: also notify by phone.')
  await expectUsableByAll(page)

  const stored = await browserStorage(page)
  expect(stored.text).toContain(id)
  expect(stored.text).not.toMatch(/Mokoena|Lerato|9003140123089|Measles|Thandi|nurse|Umoya|eyJhbG/)
  expect(new Set(stored.keys)).toEqual(new Set([false]))

  await page.reload()
  await unlock(page, 'not the password')
  await expectShown(page, 'Username or password incorrect')
  await expectUsableByAll(page)
  await unlock(page)
  await expectShown(page, 'Mokoena, Lerato')
  await button(page, 'Back').click()
  await expectCounts(page, { queued: 1 })
  await expectShown(page, 'Nothing is really reported')
  await expectShown(page, '1 urgent case is not sent yet')
  await expectUsableByAll(page)

  await openTab(page, 'Outbox')
  const row = page.getByRole('button', { name: /Mokoena, Lerato/ })
  await expect(row).toContainText('Queued')
  await expect(row).toContainText('category 1, due tomorrow')
  await expect(button(page, 'Submit all')).toBeDisabled()
  await row.click()

  const sent = page.waitForRequest(request => request.url().endsWith('/cases'))
  await goOnline(page)
  await expectShown(page, REFERENCE)
  await expectShown(page, 'This server passes nothing on')
  await expect(page.getByRole('listitem')).toHaveText([/^Submitted/, /^Queued/, /^Draft/])
  await expect(button(page, 'Delete')).toBeHidden()
  await expectUsableByAll(page)

  const request = await sent
  const again = await page.request.post(request.url(), {
    headers: request.headers(),
    data: request.postDataBuffer(),
  })
  expect(again.status()).toBe(200)
  const { items } = await (await api('nurse')).get('/cases')
  expect(items).toMatchObject([{ id, reference: await shown(page, REFERENCE).innerText() }])

  await button(page, 'Back').click()
  await expectShown(page, /^Last sent today/)
  await expectShown(page, 'Nothing is waiting')
  await expectUsableByAll(page)
  expect([...origins]).toEqual([server.url])
})

test.describe('with answers that are not the usual ones', () => {
  test.use(FOR_ROUTES)
  const API = (url: URL) => !url.pathname.startsWith('/app')

  test('a Wi-Fi login page is being offline, a silent server is named, and a fault backs off', async ({
    page,
  }) => {
    await signIn(page, 'nurse')
    let portal = { status: 200, answers: 0 }
    await page.route(API, route => {
      portal.answers++
      return route.fulfill({
        status: portal.status,
        contentType: 'text/html',
        body: '<h1>Log in</h1>',
      })
    })
    await recordCase(page, { condition: 'Bilharzia' })
    await button(page, 'Back').click()
    await openTab(page, 'Outbox')
    const blocked = 'The server is not answering, or this network does not reach it.'
    const silent = 'The server is not answering. The app keeps trying.'
    for (const [status, reason] of [
      [401, blocked],
      [502, silent],
      [403, blocked],
    ] as const) {
      portal = { status, answers: 0 }
      await button(page, 'Retry').click()
      await expect.poll(() => portal.answers).toBeGreaterThan(0)
      await expectShown(page, reason)
      await expectShown(page, /^Offline$/)
    }

    const fault = { code: 'server_fault', message: 'The server had a fault.' }
    await page.route('**/cases', route => route.fulfill({ status: 500, json: fault }))
    await page.unroute(API)
    await expectShown(page, /The server had a fault\. Try 2 of 5 in 0:\d\d\./)
    await expectUsableByAll(page)

    await page.unroute('**/cases')
    await button(page, 'Submit all').click()
    await expectShown(page, 'Nothing is waiting')
  })

  test('half a download of the conditions leads to a retry, not to half a list', async ({
    page,
  }) => {
    await page.route('**/reference*', async route => {
      const whole = await (await route.fetch()).text()
      await route.fulfill({
        contentType: 'application/json',
        body: whole.slice(0, whole.length / 2),
      })
    })
    await page.goto('/app/')
    await enterCredentials(page, 'nurse')
    await button(page, 'New case').click()
    await expectShown(page, 'The conditions and facilities are not here yet')
    await expectUsableByAll(page)

    await button(page, 'Retry').click()
    await expect(button(page, 'Retry')).toBeEnabled()
    await expect(button(page, 'Next')).toBeHidden()
    await page.context().setOffline(true)
    await page.unrouteAll({ behavior: 'ignoreErrors' })
    await goOnline(page)
    await expect(button(page, 'Next')).toBeVisible()
  })
})

test('a case for a facility whose link is gone fails with the cause, and is an urgent draft until it is moved', async ({
  page,
  server,
  api,
}) => {
  await signIn(page, 'doctor')
  await goOffline(page)
  const id = await recordCase(page, { surname: 'Sithebe' })
  await server.mcr('users', 'unlink', 'doctor', 'DEMO-HOSP')
  await goOnline(page)
  await expectShown(page, /Your role does not allow this.*Lesedi Hospital/)

  await button(page, 'Back').click()
  await expectCounts(page, { failed: 1 })
  await expectNotShown(page, 'Naidoo')
  await openTab(page, 'Outbox')
  await expect(button(page, 'Edit')).toBeVisible()
  await expectUsableByAll(page)
  await page.getByRole('button', { name: /Sithebe/ }).click()
  await button(page, 'Take back').click()
  await button(page, 'Back').click()
  await openTab(page, 'Profile')
  await button(page, 'Sign out').click()
  await expectShown(page, 'It is urgent. It is still waiting for you to press Submit.')
  await button(page, 'Cancel').click()

  await openTab(page, 'Home')
  await page.getByRole('button', { name: /Sithebe/ }).click()
  await goToStep(page, 'Facility')
  await pickFromSheet(page, 'Facility', 'Umoya Clinic')
  await goToStep(page, 'Review')
  await submitCase(page)
  await expectShown(page, REFERENCE)
  const doctor = await api('doctor')
  expect((await doctor.get(`/cases/${id}`)).facilityId).toBe(doctor.facilityId('DEMO-CLINIC'))
})
