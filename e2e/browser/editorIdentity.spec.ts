import { dayOf } from '@mcr/domain'
import type { Page } from '@playwright/test'
import { button, expect, field, signIn, test } from './support/fixtures'
import { expectShown, REFERENCE, unlock } from './support/phone'
import { choose, fillClinical, fillIn, goToStep, submitCase } from './support/recordCase'

const rows = (page: Page) => page.getByRole('button', { name: /(Female|Male) ·/ })

test('a picked patient who is retyped as someone else stays as she was, in search and on the server', async ({
  page,
  api,
}) => {
  const nurse = await api('nurse')
  const grace = {
    surname: 'Chirwa',
    firstName: 'Grace',
    idNumber: 'MW123456',
    folderNumber: 'UC-9',
  }
  const first = await nurse.notify({
    patient: { ...grace, idType: 'passport' },
    outcome: 'died',
    dateOfDeath: dayOf(Date.now()),
  })
  await signIn(page, 'nurse')
  await button(page, 'Search patients').click()
  await page.getByRole('button', { name: 'Chirwa, Grace' }).click()
  await expectShown(page, /^Saved$/)
  await page.reload()
  await unlock(page)
  await expect(field(page, 'Passport number')).toHaveValue('MW123456')

  await button(page, 'Next').click()
  await fillClinical(page, { condition: 'Cholera' })
  await button(page, 'Next').click()
  await expectShown(page, new RegExp(`this patient died on .*${first.reference}`))

  await goToStep(page, 'Patient')
  await fillIn(page, { Surname: 'Banda', 'First name': 'Peter', 'Date of birth': '01/02/2025' })
  await choose(page, 'Sex', 'Male')
  await goToStep(page, 'Review')
  await button(page, 'Save draft').click()
  await button(page, 'Search patients').click()
  await field(page, 'Search').fill('mw123456')
  await expect(rows(page)).toHaveText([/Chirwa, Grace/])
  await button(page, 'Back').click()

  await page.getByRole('button', { name: 'Banda, Peter' }).click()
  await expectShown(page, 'Is this still Grace Chirwa?')
  await expect(button(page, 'Submit')).toBeDisabled()
  await button(page, 'Another person').click()
  const id = await submitCase(page)
  await expectShown(page, REFERENCE)
  const { patient } = await nurse.get(`/cases/${id}`)
  expect(patient).toMatchObject({ surname: 'Banda', idNumber: null, folderNumber: null })
  expect((await nurse.get('/patients?q=MW123456')).items).toMatchObject([grace])
})
