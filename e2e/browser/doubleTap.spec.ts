import type { Locator, Page } from '@playwright/test'
import { button, expect, field, FOR_ROUTES, signIn, test } from './support/fixtures'
import { expectShown, openTab, REFERENCE } from './support/phone'
import { fillCase, fillPatient, goToStep, recordCase, startNewPatient } from './support/recordCase'

/** Taps twice on one spot, and checks that the second tap reaches no control. */
async function doubleTap(page: Page, control: Locator, apartMs: number) {
  await control.hover()
  const { x, y, width, height } = (await control.boundingBox())!
  const spot = [x + width / 2, y + height / 2] as const
  // The page times the second tap itself, so that a busy machine cannot stretch the gap.
  await page.evaluate(`window.secondTap = new Promise(done => addEventListener('click', () =>
    setTimeout(() => {
      const target = document.elementFromPoint(${spot})
      done(target.closest('[role], input')?.outerHTML.slice(0, 200) ?? null)
      target.dispatchEvent(new MouseEvent('click', { bubbles: true, detail: 2 }))
    }, ${apartMs}), { capture: true, once: true })); null`)
  await page.mouse.click(...spot)
  expect(await page.evaluate('secondTap')).toBeNull()
}

test('a double tap on Submit leaves the reference and the banner in view', async ({
  page,
  api,
}) => {
  await signIn(page, 'nurse')
  await fillCase(page)
  await doubleTap(page, button(page, 'Submit'), 500)
  await expectShown(page, REFERENCE)
  await expect(button(page, 'I phoned')).toBeInViewport()
  expect((await (await api('nurse')).get('/cases')).items).toHaveLength(1)
})

test('a double tap on a patient, a condition or Delete draft does nothing on the next screen', async ({
  page,
}) => {
  await signIn(page, 'doctor')
  await startNewPatient(page)
  await fillPatient(page)
  await goToStep(page, 'Clinical')
  await doubleTap(page, field(page, 'Condition'), 80)
  await expect(field(page, 'Search')).toBeFocused()
  await doubleTap(page, page.getByRole('dialog').getByRole('button').nth(5), 250)
  await expect(field(page, 'Diagnosis date')).toHaveValue('')
  await button(page, 'Save draft').click()

  await openTab(page, 'cases')
  await doubleTap(page, page.getByRole('button', { name: /Mokoena, Lerato/ }), 150)
  await button(page, 'Delete').click()
  await doubleTap(page, button(page, 'Delete draft'), 400)
  await expect(page).toHaveURL(/\/cases/)

  await openTab(page, 'Home')
  await button(page, 'Search patients').click()
  await doubleTap(page, page.getByRole('button', { name: /male/i }).last(), 300)
  await expect(page).toHaveURL(/\/record\//)
})

test.describe('with two refused cases', () => {
  test.use(FOR_ROUTES)

  test('a double tap on Retry sends one and does not touch the other', async ({ page, api }) => {
    await signIn(page, 'nurse')
    await page.route('**/cases', route =>
      route.fulfill({ status: 422, json: { code: 'invalid', message: 'Refused' } }),
    )
    for (const surname of ['Mokoena', 'Sithebe']) {
      await recordCase(page, { surname })
      await expectShown(page, 'Refused.')
      await button(page, 'Back').click()
    }
    await page.unroute('**/cases')
    await openTab(page, 'Outbox')
    const retries = page.getByRole('button', { name: /^Retry/ })
    await doubleTap(page, retries.first(), 500)
    await expect(retries).toHaveCount(1)
    await expect(page).toHaveURL(/\/outbox/)
    const nurse = await api('nurse')
    await expect.poll(async () => (await nurse.get('/cases')).items).toHaveLength(1)
  })
})

test('a deliberate tap elsewhere acts at once', async ({ page }) => {
  await signIn(page, 'nurse')
  await button(page, 'New case').click()
  const step = (name: string) => page.getByRole('tab', { name })
  const boxes = [await button(page, 'Next').boundingBox(), await step('Review').boundingBox()]
  for (const box of boxes) await page.mouse.click(box!.x + 20, box!.y + 20)
  await expect(button(page, 'Submit')).toBeVisible()
})
