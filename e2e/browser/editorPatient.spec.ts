import { dayOf, DISTRICTS } from '@mcr/domain'
import { button, expect, field, shown, signIn, test } from './support/fixtures'
import {
  choose,
  fillClinical,
  fillPatient,
  goToStep,
  pickFromSheet,
  radio,
  startNewPatient,
  submitCase,
} from './support/recordCase'

test('an ID is checked as it is typed, and what it fills in follows it but spares what was typed', async ({
  page,
}) => {
  await signIn(page, 'nurse')
  await startNewPatient(page)
  const [id, born] = [field(page, 'ID number'), field(page, 'Date of birth')]

  await id.pressSequentially('900314012308')
  await expect(shown(page, /^Saved$/)).toBeVisible()
  await expect(shown(page, 'Invalid ID number')).toBeHidden()
  await id.press('8')
  await expect(page.getByRole('alert')).toHaveText('Invalid ID number')
  await expect(id).toBeFocused()

  await id.fill('900314 0123 08 9')
  await expect(shown(page, 'Date of birth and sex filled in from the ID.')).toBeVisible()
  await expect(shown(page, '14 March 1990')).toBeVisible()
  await expect(radio(page, 'Sex', 'Female')).toBeChecked()

  await id.fill('2006155123081')
  await expect(born).toHaveValue('15/06/2020')
  await expect(radio(page, 'Sex', 'Male')).toBeChecked()

  await born.fill('15/06/1920')
  await choose(page, 'Sex', 'Female')
  await expect(shown(page, 'The ID number suggests male')).toBeVisible()
  await expect(page.getByRole('alert')).toHaveCount(0)

  await id.fill('8507205123280')
  await expect(born).toHaveValue('15/06/1920')
  await expect(radio(page, 'Sex', 'Female')).toBeChecked()
  await expect(shown(page, 'Date of birth does not agree with the ID number')).toBeVisible()

  await field(page, 'Folder number').fill('UC-77')
  await field(page, 'Address or landmark').fill('A new address')
  await expect(shown(page, 'Known patient: Zulu, Sipho')).toBeVisible()
  await button(page, 'Use').click()
  await expect(field(page, 'Surname')).toHaveValue('Zulu')
  await expect(born).toHaveValue('20/07/1985')
  await expect(field(page, 'Folder number')).toHaveValue('UC-77')
  await expect(field(page, 'Address or landmark')).toHaveValue('A new address')
  await expect(shown(page, 'Known patient')).toBeHidden()
})

test('an unidentified newborn is notified, and bad input stays with a message beside it', async ({
  page,
  api,
}) => {
  await signIn(page, 'nurse')
  await startNewPatient(page)
  await choose(page, 'ID type', 'No ID')
  await expect(field(page, 'ID number')).toBeHidden()

  await field(page, 'First name').fill('a'.repeat(101))
  await expect(page.getByRole('alert')).toHaveText('Use at most 100 characters')
  await expect(field(page, 'First name')).toHaveValue('a'.repeat(101))
  await field(page, 'First name').clear()

  for (const [label, typed, message, mended] of [
    ['Date of birth', '31/2/2020', 'There is no such day', ''],
    ['Estimated age', '121', 'up to 120 years', '0'],
    ['Phone number', '073 111 222', 'Check the phone number', '(082) 555-0123 mother'],
  ] as const) {
    await field(page, label).fill(typed)
    await field(page, label).blur()
    await expect(page.getByRole('alert')).toContainText(message)
    await expect(field(page, label)).toHaveValue(typed)
    await field(page, label).fill(mended)
  }
  await button(page, 'Name not known').click()
  await radio(page, 'Sex', 'Female').press('ArrowLeft')
  await pickFromSheet(page, 'District', 'Outside South Africa')
  await button(page, 'Next').click()
  await fillClinical(page)
  await button(page, 'Next').click()
  await expect(shown(page, '0 years')).toBeVisible()

  const id = await submitCase(page)
  await expect(shown(page, /^\d{6}-\d{6}$/)).toBeVisible()
  expect((await (await api('nurse')).get(`/cases/${id}`)).patient).toMatchObject({
    surname: 'Name not known',
    idType: 'none',
    estimatedAgeYears: 0,
    sex: 'unknown',
    phone: '(082) 555-0123 mother',
    district: 'Outside South Africa',
  })
})

test('a folder number stays with its facility, and a patient changed into another is a new record', async ({
  page,
  api,
}) => {
  const doctor = await api('doctor')
  await signIn(page, 'doctor')
  await button(page, 'Search patients').click()
  await page.getByRole('button', { name: 'van Wyk, Anri' }).click()
  await expect(field(page, 'Folder number')).toHaveValue('LH-20688')

  await goToStep(page, 'Facility')
  await pickFromSheet(page, 'Facility', 'Umoya')
  await button(page, 'Next').click()
  await expect(field(page, 'Surname')).toHaveValue('van Wyk')
  await expect(field(page, 'Folder number')).toHaveValue('')

  await button(page, 'Find another patient').click()
  await button(page, 'New patient').click()
  await expect(page.getByRole('dialog')).toContainText('Replace the patient?')
  await button(page, 'Cancel').click()
  await button(page, 'Back').click()

  await field(page, 'First name').fill('Elmarie')
  await button(page, 'Next').click()
  await button(page, 'Another person').click()
  await fillClinical(page)
  await button(page, 'Next').click()
  const id = await submitCase(page)
  await expect(shown(page, /^\d{6}-\d{6}$/)).toBeVisible()

  expect((await doctor.get(`/cases/${id}`)).facilityId).toBe(doctor.facilityId('DEMO-CLINIC'))
  expect((await doctor.get('/me')).activeFacilityId).toBe(doctor.facilityId('DEMO-HOSP'))
  const { items } = await doctor.get('/patients?q=van+wyk')
  expect(items.map((patient: any) => patient.firstName).sort()).toEqual(['Anri', 'Elmarie'])
})

test('a birth date is the same day in every time zone, typed or picked', async ({
  browser,
  server,
  api,
}) => {
  const nurse = await api('nurse')
  for (const timezoneId of ['America/Los_Angeles', 'Africa/Johannesburg', 'Pacific/Kiritimati']) {
    const context = await browser.newContext({ timezoneId, baseURL: server.url })
    const page = await context.newPage()
    await signIn(page, 'nurse')
    await startNewPatient(page)
    await fillPatient(page)
    await page.locator('input[type=date]').first().fill('2017-11-01')
    await expect(field(page, 'Date of birth')).toHaveValue('01/11/2017')
    await field(page, 'Date of birth').fill('2017-11-01')
    await expect(shown(page, '1 November 2017')).toBeVisible()
    await button(page, 'Next').click()
    await fillClinical(page)
    await button(page, 'Next').click()
    const id = await submitCase(page)
    await expect(shown(page, /^\d{6}-\d{6}$/)).toBeVisible()
    await expect(shown(page, '1 Nov 2017')).toBeVisible()
    expect(await nurse.get(`/cases/${id}`)).toMatchObject({
      patient: { dateOfBirth: '2017-11-01' },
      diagnosisDate: dayOf(Date.now()),
    })
    await context.close()
  }
})

test('a long list scrolls to its last row, and a search begins again at its best', async ({
  page,
}) => {
  await signIn(page, 'nurse')
  await startNewPatient(page)
  await field(page, 'District').click()
  const sheet = page.getByRole('dialog')
  const row = (name: string) => sheet.getByRole('button', { name })
  const last = DISTRICTS.at(-1)!.name
  const scrollToLast = async () => {
    await page.mouse.move(100, 400)
    await expect(async () => {
      await page.mouse.wheel(0, 2000)
      await expect(row(last)).toBeInViewport({ timeout: 100 })
    }).toPass({ intervals: [0] })
  }

  await scrollToLast()
  await sheet.getByLabel('Search').fill('u')
  await expect(row('Unknown')).toBeInViewport()
  await button(page, 'Clear').click()
  await expect(row('Outside South Africa')).toBeInViewport()
  await scrollToLast()
  await row(last).click()
  await expect(field(page, 'District')).toHaveAccessibleDescription(new RegExp(last))
})
