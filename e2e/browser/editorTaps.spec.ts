import type { Page } from '@playwright/test'
import { button, expect, field, shown, signIn, test } from './support/fixtures'
import { choose, submitCase } from './support/recordCase'

/** Counts the page's own pointer events. Typing goes to the focus, so it can hide no tap. */
async function countTaps(page: Page) {
  await page.evaluate("taps = 0; addEventListener('pointerdown', () => taps++, true)")
  return () => page.evaluate<number>('taps')
}

async function typeInto(page: Page, label: string, text: string) {
  await expect(field(page, label)).toBeFocused()
  await page.keyboard.type(text)
}

async function answerClinicalAndSubmit(page: Page) {
  await field(page, 'Condition').click()
  await expect(page.getByRole('dialog').getByLabel('Search')).toBeFocused()
  await page.keyboard.type('meas')
  await page.getByRole('button', { name: /^Measles/ }).click()
  await button(page, 'Today').click()
  await choose(page, 'Specimen taken', 'No')
  await choose(page, 'Outcome', 'Alive')
  await button(page, 'Next').click()
  const id = await submitCase(page)
  await expect(shown(page, /^\d{6}-\d{6}$/)).toBeVisible()
  return id
}

test('a known patient takes 10 taps from Home to Submit, a new one 11, and her child 7', async ({
  page,
  api,
}) => {
  const nurse = await api('nurse')
  await signIn(page, 'nurse')

  const taps = await countTaps(page)
  await button(page, 'New case').click()
  await button(page, 'Next').click()
  await typeInto(page, 'Search', 'zulu')
  await page.getByRole('button', { name: 'Zulu, Sipho' }).click()
  const known = await nurse.get(`/cases/${await answerClinicalAndSubmit(page)}`)
  expect(await taps()).toBe(10)
  expect(known).toMatchObject({
    facilityId: nurse.facilityId('DEMO-CLINIC'),
    conditionId: nurse.conditionId('Measles'),
    patient: { idNumber: '8507205123280', address: '14 Marula Street, Mamelodi' },
    specimenTaken: false,
    outcome: 'alive',
  })
  expect((await nurse.get('/patients?q=zulu')).items).toHaveLength(1)

  await button(page, 'Back').click()
  const before = await taps()
  await button(page, 'New case').click()
  await button(page, 'Next').click()
  await button(page, 'New patient').click()
  await typeInto(page, 'ID number', '900314 0123 08 9\n')
  await typeInto(page, 'Surname', 'Mokoena\n')
  await typeInto(page, 'First name', 'Lerato\n')
  await typeInto(page, 'Address or landmark', 'Behind the blue spaza\n')
  await expect(field(page, 'Suburb or village')).toBeFocused()
  await button(page, 'Next').click()
  const added = await nurse.get(`/cases/${await answerClinicalAndSubmit(page)}`)
  expect((await taps()) - before).toBe(11)
  expect(added.patient).toMatchObject({
    idNumber: '9003140123089',
    surname: 'Mokoena',
    firstName: 'Lerato',
    dateOfBirth: '1990-03-14',
    sex: 'female',
    address: 'Behind the blue spaza',
  })
  await expect(shown(page, 'Behind the blue spaza')).toBeVisible()

  const beforeChild = await taps()
  await button(page, 'Same household').click()
  await typeInto(page, 'First name', 'Neo\n')
  await typeInto(page, 'Date of birth', '02032019')
  await choose(page, 'Sex', 'Male')
  await button(page, 'Next').click()
  await button(page, 'Today').click()
  await choose(page, 'Specimen taken', 'No')
  await button(page, 'Next').click()
  const childId = await submitCase(page)
  await expect(shown(page, /^\d{6}-\d{6}$/)).toBeVisible()
  expect((await taps()) - beforeChild).toBe(7)
  expect(await nurse.get(`/cases/${childId}`)).toMatchObject({
    householdId: added.id,
    conditionId: added.conditionId,
    patient: {
      surname: 'Mokoena',
      firstName: 'Neo',
      address: 'Behind the blue spaza',
      idNumber: null,
    },
  })
})
