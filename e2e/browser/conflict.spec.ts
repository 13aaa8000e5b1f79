import { button, expect, field, signIn, test } from './support/fixtures'
import {
  expectCounts,
  expectNotShown,
  expectShown,
  expectUsableByAll,
  goOffline,
  goOnline,
  openTab,
} from './support/phone'
import { choose, goToStep, submitCase } from './support/recordCase'

test('unsent edits are marked everywhere, and a conflict offers only them', async ({
  page,
  api,
}) => {
  const [nurse, official] = [await api('nurse'), await api('official')]
  const sent = await nurse.notify({ patient: { idType: 'passport', idNumber: 'FN111111' } })
  await official.post(`/cases/${sent.id}/return`, { reason: 'Check the passport.', version: 1 })
  await signIn(page, 'nurse')
  const row = page.getByRole('button', { name: /Mokoena/ })
  await row.click()
  await goOffline(page)
  await button(page, 'Edit').click()
  await goToStep(page, 'Patient')
  await field(page, 'Passport number').fill('FN222222')
  await goToStep(page, 'Clinical')
  await choose(page, 'Outcome', 'Died')
  await field(page, 'Date of death').fill(sent.diagnosisDate)
  await field(page, 'Notes').fill('Mine')
  await button(page, 'Save draft').click()

  await expectCounts(page, { drafts: 1 })
  await expectShown(page, '1 urgent case is not sent yet')
  await expect(row).toContainText(/Returned.*Your changes are not sent/)
  await expectUsableByAll(page)

  await nurse.post('/cases', { ...sent, version: 2, notes: 'Theirs', travelHistory: 'Maputo' })
  await goOnline(page)
  await openTab(page, 'Profile')
  await button(page, 'Sign out').click()
  await expectShown(page, 'You have 1 unsent case')
  await expectShown(page, 'It is urgent.')
  await button(page, 'Cancel').click()
  await openTab(page, 'Outbox')
  await expect(row).toContainText(/Changes not sent.*the server has another version/)
  await row.click()

  await expect(page.getByRole('radiogroup')).toHaveText([
    /On the server.*•1111.*Your edit.*•2222/,
    /Alive.*Your edit.*Died.*Date of death/,
    /Theirs.*Your edit.*Mine/,
  ])
  await expect(page.getByRole('radio', { checked: true })).toHaveText([/2222/, /Died/, /Theirs/])
  await expectNotShown(page, /FN111111|FN222222/)
  await expectUsableByAll(page)
  await button(page, 'Re-apply').click()
  await expect(button(page, 'Submit')).toBeVisible()
  expect((await nurse.get(`/cases/${sent.id}`)).version).toBe(3)
  await submitCase(page)
  await expectShown(page, /^Submitted$/)
  expect(await nurse.get(`/cases/${sent.id}`)).toMatchObject({
    patient: { idNumber: 'FN222222' },
    outcome: 'died',
    dateOfDeath: sent.diagnosisDate,
    notes: 'Theirs',
    travelHistory: 'Maputo',
  })

  await test.step('her update to a case that was reassigned becomes a proposed change', async () => {
    await goOffline(page)
    await button(page, 'I phoned').click()
    await official.post(`/cases/${sent.id}/reassign`, { userId: (await api('doctor')).user.id })
    await goOnline(page)
    await expectShown(page, `A colleague now has case ${sent.reference}.`)
    await expectShown(page, 'Your update is kept as a proposed change')
    await expectNotShown(page, 'Mokoena')
    await expectUsableByAll(page)
  })
})
