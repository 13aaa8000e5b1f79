import { randomBytes } from 'node:crypto'
import type { Locator, Page } from '@playwright/test'
import {
  button,
  expect,
  field,
  FOR_ROUTES,
  PASSWORD,
  shown,
  signIn,
  test,
} from './support/fixtures'
import {
  fillCase,
  fillClinical,
  fillPatient,
  goToStep,
  startNewPatient,
  submitCase,
} from './support/recordCase'

const saved = (page: Page) => expect(shown(page, /^Saved$/)).toBeVisible()

const pressFiveTimes = (target: Locator) =>
  target.evaluate(element => [1, 2, 3, 4, 5].forEach(() => (element as HTMLElement).click()))

/** Takes every byte that the browser still offers. */
const fillStorage = (page: Page) =>
  page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2)
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size)
      } catch {
        // Too much: try half.
      }
  })

test('typing survives Back and a killed app, and an untouched form leaves no draft', async ({
  page,
}) => {
  await signIn(page, 'nurse')
  await startNewPatient(page)
  await goToStep(page, 'Review')
  await button(page, 'Save draft').click()
  await expect(button(page, 'Drafts 0')).toBeVisible()

  await startNewPatient(page)
  await field(page, 'Surname').fill('Mokoena')
  await page.goBack()
  await page.getByRole('button', { name: 'Mokoena' }).click()
  await expect(field(page, 'Surname')).toHaveValue('Mokoena')

  await button(page, 'Next').click()
  await field(page, 'Symptom onset date').fill('3/1/')
  await saved(page)
  await page.reload()
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Unlock').click()
  await expect(field(page, 'Symptom onset date')).toHaveValue('3/1/')

  await field(page, 'Notes').fill('Rash on the face')
  for (const step of ['Patient', 'Facility']) {
    await button(page, 'Back').click()
    await expect(page.getByRole('tab', { name: step, selected: true })).toBeVisible()
  }
  await button(page, 'Back').click()
  await expect(button(page, 'Drafts 1')).toBeVisible()

  await page.getByRole('button', { name: 'Mokoena' }).click()
  await goToStep(page, 'Review')
  await expect(shown(page, 'Rash on the face')).toBeVisible()
  await button(page, 'Delete this draft').click()
  await button(page, 'Cancel').click()
  await button(page, 'Delete this draft').click()
  await button(page, 'Delete draft').click()
  await expect(button(page, 'Drafts 0')).toBeVisible()
})

test('five presses of New case or Submit on slow storage make one case with one history', async ({
  page,
  api,
}) => {
  await signIn(page, 'nurse')
  await page.evaluate(() => {
    const encrypt = crypto.subtle.encrypt.bind(crypto.subtle)
    crypto.subtle.encrypt = (...given) =>
      new Promise(resolve => setTimeout(resolve, 250)).then(() => encrypt(...given))
  })
  await pressFiveTimes(button(page, 'New case'))
  await button(page, 'Next').click()
  await button(page, 'New patient').click()
  await fillPatient(page)
  await button(page, 'Next').click()
  await fillClinical(page, { notes: 'Typed at the last moment' })
  await button(page, 'Next').click()
  await pressFiveTimes(button(page, 'Submit'))
  await expect(shown(page, /^\d{6}-\d{6}$/)).toBeVisible()
  await button(page, 'Back').click()
  await expect(button(page, 'Drafts 0')).toBeVisible()

  const nurse = await api('nurse')
  const { items } = await nurse.get('/cases?mine=true')
  expect(items).toMatchObject([{ version: 1, notes: 'Typed at the last moment' }])
  const { events } = await nurse.get(`/cases/${items[0].id}`)
  expect(events.map((event: any) => event.toStatus)).toEqual(['draft', 'submitting', 'submitted'])
})

test('on a full phone caches give way first; then Not saved shows, the typing stays and leaving asks', async ({
  page,
  context,
}) => {
  await signIn(page, 'nurse')
  await context.setOffline(true)
  await fillStorage(page)
  await fillCase(page)
  await saved(page)

  await goToStep(page, 'Clinical')
  // Random text, since the store compresses.
  const notes = randomBytes(2900).toString('base64')
  await fillStorage(page)
  await field(page, 'Notes').fill(notes)
  await expect(shown(page, /^Not saved$/)).toBeVisible()
  await button(page, 'Next').click()
  await button(page, 'Submit').click()
  await expect(page.getByRole('alert')).toContainText('Not saved')

  for (const leave of [() => button(page, 'Save draft').click(), () => page.goBack()]) {
    await leave()
    await expect(page.getByRole('dialog')).toContainText('Leave without saving?')
    await button(page, 'Stay').click()
    await expect(shown(page, notes)).toBeVisible()
  }

  await page.evaluate(() => localStorage.removeItem('filler'))
  await submitCase(page)
  await expect(shown(page, /^Queued$/)).toBeVisible()
  await expect(shown(page, notes)).toBeVisible()
})

test.describe('with a refusal in place of the answer', () => {
  test.use(FOR_ROUTES)

  test('a refused case shows why beside the field, and goes once mended', async ({ page }) => {
    await signIn(page, 'nurse')
    await fillCase(page)
    const fields = { 'patient.surname': 'The registry spells this name otherwise' }
    const json = { code: 'invalid', message: 'Some details need correcting.', fields }
    await page.route('**/cases', route => route.fulfill({ status: 422, json }), { times: 1 })
    await submitCase(page)
    await button(page, 'Edit').click()
    await expect(shown(page, 'This case was not accepted.')).toBeVisible()

    await page.getByRole('button', { name: 'The registry spells' }).click()
    await expect(field(page, 'Surname')).toBeFocused()
    await expect(field(page, 'Surname')).toHaveAccessibleDescription(fields['patient.surname'])
    await field(page, 'Surname').fill('Mokwena')
    await goToStep(page, 'Review')
    await expect(shown(page, 'to fix')).toBeHidden()
    await submitCase(page)
    await expect(shown(page, /^\d{6}-\d{6}$/)).toBeVisible()
  })
})

test('a returned case shows its reason, and an edit outlives a change on the server', async ({
  page,
  context,
  api,
}) => {
  const [nurse, official] = [await api('nurse'), await api('official')]
  const sent = await nurse.notify()
  await official.post(`/cases/${sent.id}/return`, { reason: 'Add the travel history.', version: 1 })
  await signIn(page, 'nurse')
  await page.getByRole('button', { name: 'Mokoena' }).click()
  await button(page, 'Edit').click()
  await expect(shown(page, 'Returned for correction. Add the travel history.')).toBeVisible()
  await goToStep(page, 'Clinical')
  await field(page, 'Notes').fill('Typed before')
  await saved(page)

  await context.setOffline(true)
  await expect(shown(page, /^Offline$/)).toBeVisible()
  await nurse.post('/cases', { ...sent, version: 2, notes: 'From another phone' })
  await context.setOffline(false)
  await expect(shown(page, 'This case changed on the server.')).toBeVisible()
  await field(page, 'Notes').fill('Typed before and after')
  await button(page, 'Compare').click()

  await expect(page).toHaveURL(/\/case\//)
  await expect(shown(page, 'Typed before and after')).toBeVisible()
  await expect(shown(page, 'From another phone')).toBeVisible()
})
