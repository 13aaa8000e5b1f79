import { button, expect, field, signIn, test } from './support/fixtures'
import {
  expectCounts,
  expectNotShown,
  expectShown,
  expectUsableByAll,
  goOffline,
  goOnline,
  openTab,
  unlock,
} from './support/phone'
import { fillPatient, goToStep, startNewPatient, submitCase } from './support/recordCase'

test('a draft is deleted after a question, and leaves the list', async ({ page }) => {
  await signIn(page, 'nurse')
  await startNewPatient(page)
  await fillPatient(page)
  await button(page, 'Save draft').click()
  await expectCounts(page, { drafts: 1 })
  await openTab(page, 'My cases')
  await page.getByRole('button', { name: /Mokoena, Lerato/ }).click()
  await expectUsableByAll(page)

  await button(page, 'Delete').click()
  await button(page, 'Cancel').click()
  await button(page, 'Delete').click()
  await button(page, 'Delete draft').click()
  await expectShown(page, 'No cases yet')
  await expectNotShown(page, 'Mokoena')
})

test('a new phone has the notified case, to begin another like it', async ({ page, api }) => {
  const doctor = await api('doctor')
  const { id, reference } = await doctor.notify({
    facilityId: doctor.facilityId('DEMO-CLINIC'),
    patient: { surname: 'Sithebe' },
  })
  await signIn(page, 'doctor')
  await goOffline(page)
  await page.goto(`/app/case/${id}`)
  await unlock(page)
  await expectShown(page, reference)

  await button(page, 'Same condition').click()
  await goToStep(page, 'Review')
  await expectShown(page, 'Umoya Clinic')
  await expectShown(page, /^Measles$/)
  await expectNotShown(page, /Sithebe|Died|1990/)
})

test('a returned case is corrected and goes back under the same reference', async ({
  page,
  api,
}) => {
  const [nurse, official] = [await api('nurse'), await api('official')]
  const { id, reference } = await nurse.notify()
  await signIn(page, 'nurse')
  await goOffline(page)
  await official.post(`/cases/${id}/return`, {
    reason: 'Please add the travel history.',
    version: 1,
  })
  await goOnline(page)

  await expectShown(page, '“Please add the travel history.”')
  await expectUsableByAll(page)
  await page.getByRole('button', { name: /Mokoena/ }).click()
  await expectUsableByAll(page)
  await expect(button(page, 'Delete')).toBeHidden()
  await button(page, 'Edit').click()
  await goToStep(page, 'Clinical')
  await field(page, 'Notes').fill('Back from Maputo')
  await goToStep(page, 'Review')
  await submitCase(page)

  await expect(page.getByRole('listitem')).toHaveText([
    /^Submitted again by Thandi Dlamini.*Notes: Back from Maputo/,
    /^Queued/,
    /^Returned by Sibusiso Khumalo.*travel history/,
    /^Submitted by Thandi Dlamini/,
  ])
  await button(page, 'Show tries at sending').click()
  await expect(page.getByRole('listitem').nth(1)).toHaveText(/^Submitting/)
  expect(await nurse.get(`/cases/${id}`)).toMatchObject({ reference, notes: 'Back from Maputo' })
})

test("an official reads a colleague's case and who notified it, but no case out of view", async ({
  page,
  api,
}) => {
  const near = await (await api('nurse')).notify()
  const far = await (await api('farnurse')).notify()
  await signIn(page, 'official')
  await page.goto(`/app/case/${near.id}`)
  await unlock(page)
  await expectShown(page, 'Thandi Dlamini')
  await expectShown(page, '082 555 0101')
  await expect(button(page, 'Return case')).toBeVisible()
  await expect(button(page, 'Report a death')).toBeHidden()
  await expectUsableByAll(page)

  await page.goto(`/app/case/${far.id}`)
  await unlock(page)
  await expectShown(page, 'Case not found')
})
