import { button, enterCredentials, expect, field, PASSWORD, signIn, test } from './support/fixtures'
import {
  browserStorage,
  DAY,
  expectCounts,
  expectNotShown,
  expectShown,
  expectUsableByAll,
  goOffline,
  goOnline,
  HOUR,
  openTab,
  unlock,
} from './support/phone'
import { fillPatient, recordCase, startNewPatient } from './support/recordCase'

test('Sign-in tells a wrong password from a dead server, and follows a link', async ({
  page,
  server,
}) => {
  await page.goto('/app/no/such/page')
  await expectShown(page, 'There is no such page')
  await expectUsableByAll(page)
  await button(page, 'Go to Home').click()
  await button(page, 'Sign in').click()
  await expectShown(page, 'Enter your username')

  await page.goto('/app/outbox')
  await expectShown(page, 'Nothing is really reported')
  await enterCredentials(page, 'nurse', 'guess')
  await expectShown(page, 'Username or password incorrect')
  await expect(field(page, 'Password')).toHaveAttribute('type', 'password')
  await expectUsableByAll(page)
  await button(page, 'Show password').click()
  await expect(field(page, 'Password')).not.toHaveAttribute('type', 'password')

  await server.stop()
  await enterCredentials(page, ' Nurse ')
  await expectShown(page, /^No connection$/)
  await server.start()
  await field(page, 'Password').press('Enter')
  await expectShown(page, 'Nothing is waiting')
})

test("colleagues share a phone, and neither sees nor sends the other's cases", async ({
  page,
  api,
}) => {
  await signIn(page, 'ipc')
  await openTab(page, 'Profile')
  await button(page, 'Switch user').click()
  await button(page, 'Use another account').click()
  await enterCredentials(page, 'nurse')
  await expectShown(page, 'Thandi Dlamini')
  await goOffline(page)
  await recordCase(page, { surname: 'Sithebe' })

  await page.reload()
  await page.getByRole('radio', { name: 'Naledi Molefe' }).click()
  await expectUsableByAll(page)
  await unlock(page)
  await expectCounts(page, {})
  await expect(page).toHaveURL(/\/app\/?$/)

  await openTab(page, 'Profile')
  await button(page, 'Switch user').click()
  await page.getByRole('radio', { name: 'Thandi Dlamini' }).click()
  await unlock(page)
  await expectCounts(page, { queued: 1 })
  await openTab(page, 'Profile')
  await button(page, 'Sign out').click()
  await expect(page.getByRole('dialog')).toContainText('You have 1 unsent case')
  await expect(page.getByRole('dialog')).toContainText('You will need a connection to sign in')
  await expectUsableByAll(page)
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()

  await goOnline(page)
  await enterCredentials(page, 'ipc')
  await expectCounts(page, {})
  await expectShown(page, /^Online$/)
  expect(await page.content()).not.toContain('Sithebe')
  const nurse = await api('nurse')
  expect((await nurse.get('/cases')).items).toEqual([])

  await openTab(page, 'Profile')
  await button(page, 'Sign out').click()
  await enterCredentials(page, 'nurse')
  await expectShown(page, /^Last sent today/)
  expect((await nurse.get('/cases')).items).toMatchObject([{ patient: { surname: 'Sithebe' } }])
})

test('a 401 in the middle of a case hides it, and signing in returns to the same step', async ({
  page,
  server,
}) => {
  await signIn(page, 'nurse')
  await startNewPatient(page)
  await fillPatient(page)
  await button(page, 'Next').click()
  await field(page, 'Notes').fill('Rash since Monday')
  await field(page, 'Condition').click()

  await page.context().setOffline(true)
  const printed = await server.mcr('users', 'password', 'nurse')
  await goOnline(page)
  await expectShown(page, 'Your password was changed')
  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(field(page, 'Notes')).toBeHidden()
  await expect(button(page, 'Not now')).toBeHidden()
  await expectUsableByAll(page)

  await field(page, 'Password').fill(/Password: (\S+)/.exec(printed)![1]!)
  await button(page, 'Sign in').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Anthrax' }).click()
  await expect(field(page, 'Notes')).toHaveValue('Rash since Monday')
})

test('someone else who signs in over a hidden case starts from their own Home', async ({
  page,
  server,
}) => {
  await signIn(page, 'nurse')
  await startNewPatient(page)
  await fillPatient(page, { surname: 'Sithebe' })
  await page.context().setOffline(true)
  await server.mcr('users', 'password', 'nurse')
  await goOnline(page)

  await enterCredentials(page, 'ipc')
  await expectShown(page, 'Naledi Molefe')
  await expectCounts(page, {})
  await expect(page.getByLabel('Surname')).toHaveCount(0)
})

test('days offline: the token expires, day 6 warns, day 8 locks, and the case waits', async ({
  page,
  server,
  api,
}) => {
  const reopenAfter = async (time: number) => {
    await page.clock.setSystemTime(Date.now() + time)
    await page.reload()
  }
  await signIn(page, 'nurse')
  await goOffline(page)

  await reopenAfter(13 * HOUR)
  await unlock(page)
  await recordCase(page, { condition: 'Bilharzia' })
  await button(page, 'Back').click()
  await expectNotShown(page, 'Offline unlock')
  await page.getByRole('button', { name: 'Sign in to send 1 case' }).click()
  await button(page, 'Not now').click()

  await reopenAfter(5 * DAY + HOUR)
  await unlock(page)
  await expectShown(page, /Offline unlock ends/)
  await expectUsableByAll(page)

  await reopenAfter(7 * DAY + HOUR)
  await expectShown(page, 'Offline unlock has ended')
  await reopenAfter(DAY)
  await expectShown(page, "This phone's clock looks wrong")
  await expect(button(page, 'Unlock')).toBeHidden()
  await expectUsableByAll(page)

  await server.stop()
  await server.start(7 * DAY + 2 * HOUR)
  await goOnline(page)
  await expectNotShown(page, "This phone's clock looks wrong")
  const nurse = await api('nurse')
  expect((await nurse.get('/cases')).items).toEqual([])
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Sign in').click()
  await expectShown(page, /^Last sent today/)
  expect((await nurse.get('/cases')).items).toHaveLength(1)
})

test('a case that waits on an expired token goes after the password alone', async ({
  page,
  server,
}) => {
  await signIn(page, 'nurse')
  await goOffline(page)
  await recordCase(page)
  await button(page, 'Back').click()
  await openTab(page, 'Outbox')
  await server.stop()
  await server.start(13 * HOUR)
  await goOnline(page)

  await expectShown(page, 'Waiting for you to sign in.')
  await expectUsableByAll(page)
  await page.getByRole('button', { name: 'Sign in to send 1 case' }).click()
  await expect(field(page, 'Password')).toBeFocused()
  await page.keyboard.type(`${PASSWORD}\n`)
  await expectShown(page, 'Nothing is waiting')
})

test('a suspended phone hands in its Outbox, wipes itself and says what went', async ({
  page,
  server,
  api,
}) => {
  await signIn(page, 'nurse')
  await goOffline(page)
  await recordCase(page)
  await server.mcr('users', 'suspend', 'nurse', '--yes')
  await goOnline(page)

  await expectShown(page, /suspended.*handed in 1 unsent case/)
  expect(await page.content()).not.toContain('Mokoena')
  expect((await browserStorage(page)).text).not.toMatch(/mcr\.[0-9a-f]{8,}\./)
  const { items } = await (await api('official')).get('/cases?classification=unverified')
  expect(items).toMatchObject([{ patient: { surname: 'Mokoena' } }])
  await expectUsableByAll(page)
})

test.describe('on a phone', () => {
  test.use({ isMobile: true, hasTouch: true, settings: { HELP_PHONE: '012 555 0199' } })

  test('a nurse sets a forgotten password by a code, and is offered the home screen once', async ({
    page,
    api,
  }) => {
    const { id } = await (await api('nurse')).get('/me')
    const { code } = await (await api('approver')).post(`/users/${id}/reset-code`, {})
    await page.goto('/app/')
    await field(page, 'Username').fill('nurse')
    await button(page, 'Forgot password?').click()
    await expectShown(page, '012 555 0199')
    await field(page, 'Reset code').fill('0000 0000')
    await field(page, 'New password').fill('marula season in Giyani')
    await button(page, 'Set password').click()
    await expect(field(page, 'Reset code')).toHaveAttribute('aria-invalid', 'true')
    await expectUsableByAll(page)
    await field(page, 'Reset code').fill(code)
    await button(page, 'Set password').click()

    await expectShown(page, 'Keep this app on your home screen')
    await expectUsableByAll(page)
    await button(page, 'Got it').click()
    await goOffline(page)
    await page.reload()
    await unlock(page, 'marula season in Giyani')
    await expectCounts(page, {})
    await expectNotShown(page, 'home screen')
  })
})

test('a queued case outlasts the loss of localStorage', async ({ page }) => {
  await signIn(page, 'nurse')
  await goOffline(page)
  await recordCase(page)
  await page.evaluate('localStorage.clear()')
  await page.goto('/app/')
  await unlock(page)
  await expectCounts(page, { queued: 1 })

  await goOnline(page)
  await expectShown(page, /^Last sent today/)
})

test('a running app offers a new release, and a draft outlasts the reload', async ({ page }) => {
  await signIn(page, 'nurse')
  await expect.poll(() => page.evaluate('navigator.serviceWorker.controller !== null')).toBe(true)
  await startNewPatient(page)
  await fillPatient(page)
  await button(page, 'Save draft').click()
  await expectCounts(page, { drafts: 1 })
  await expectNotShown(page, 'A new version is ready')

  // Playwright cannot change a worker's script, but one at another address counts as new.
  await page.evaluate(`ServiceWorkerRegistration.prototype.update = () =>
      navigator.serviceWorker.register('/app/sw.js?next-release')
    document.dispatchEvent(new Event('visibilitychange'))`)
  await expectShown(page, 'A new version is ready')
  await button(page, 'Reload').click()
  await unlock(page)
  await expectCounts(page, { drafts: 1 })
})

test('a second tab waits its turn, and taking over loses no typing', async ({ page, context }) => {
  await signIn(page, 'nurse')
  await startNewPatient(page)
  const second = await context.newPage()
  await second.goto('/app/')
  await expectShown(second, 'The app is open in another tab')
  await expectUsableByAll(second)

  // With its timers stopped, the first tab cannot have saved by itself.
  await page.clock.install()
  await page.clock.pauseAt(Date.now() + 60_000)
  await field(page, 'Surname').fill('Sithebe')
  await button(second, 'Use it here').click()
  await expectShown(page, 'The app is open in another tab')
  await page.clock.resume()
  await unlock(second)
  await second.getByRole('button', { name: /Sithebe/ }).click()
  await field(second, 'First name').fill('Nomsa')

  await button(page, 'Use it here').click()
  await unlock(page)
  await expectShown(page, 'Sithebe, Nomsa')
  await expectShown(second, 'The app is open in another tab')
})

test('an address that is not secure is refused with the reason', async ({ page }) => {
  // Loopback counts as secure, so take away what a browser withholds from other plain http.
  await page.addInitScript(`Object.defineProperty(window, 'isSecureContext', { value: false })
    for (const name of ['locks', 'serviceWorker', 'storage']) delete Navigator.prototype[name]
    for (const name of ['subtle', 'randomUUID']) delete Crypto.prototype[name]`)
  await page.goto('/app/')
  await expectShown(page, 'This address is not secure')
})
