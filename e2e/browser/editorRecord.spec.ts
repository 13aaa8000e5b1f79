import { writeFile } from 'node:fs/promises'
import { addToDay, dayOf, typedDateOf } from '@mcr/domain'
import { button, expect, field, shown, signIn, test } from './support/fixtures'
import { expectShown, REFERENCE } from './support/phone'
import {
  choose,
  fillClinical,
  fillIn,
  goToStep,
  radio,
  startNewPatient,
  submitCase,
  toggleGroup,
} from './support/recordCase'

const daysAgo = (days: number) => addToDay(dayOf(Date.now()), -days)

test('every element of the notification can be entered, shows on Review and reaches the server', async ({
  page,
  api,
}) => {
  const nurse = await api('nurse')
  await nurse.notify({ patient: { locality: 'Mamelodi East' } })
  await signIn(page, 'nurse')
  await startNewPatient(page)
  await fillIn(page, { Surname: 'Moyo', 'Estimated age': '9' })
  await button(page, 'Months').click()
  await choose(page, 'Sex', 'Female')
  await button(page, 'Mamelodi East').click()
  await toggleGroup(page, 'Citizenship')
  await page.getByRole('button', { name: 'Other ID' }).click()
  await expect(field(page, 'Other ID number')).toBeFocused()
  await toggleGroup(page, 'Employer or school')
  const typedOfPatient = {
    Citizenship: 'Zimbabwe',
    'HPRS number': 'H-100',
    'Hospital number': 'LH-200',
    'Employer or school': 'Little Stars, 4 Tsamaya Road',
  }
  await fillIn(page, {
    ...typedOfPatient,
    'Other ID number': 'PTAZWE0012',
    'Work or school phone': '012 555',
  })

  await button(page, 'Next').click()
  await fillClinical(page, { condition: 'Cholera' })
  await choose(page, 'Diagnosis method', 'X-ray')
  await choose(page, 'Specimen taken', 'Yes')
  await choose(page, 'Result', 'Positive')
  await button(page, 'Result today').click()
  for (const group of ['ICD-10', 'Travel', 'Vaccination', 'Admission', 'Pregnancy', 'Symptoms'])
    await toggleGroup(page, group)
  await field(page, 'Symptoms').fill('vomiting; sunken eyes')
  await expect(page.getByRole('checkbox', { name: 'Vomiting' })).toBeChecked()
  for (const name of ['Dehydration', 'Vomiting']) await page.getByRole('checkbox', { name }).click()
  await radio(page, 'Pregnant', 'Yes').press('Space')
  await expect(radio(page, 'Pregnant', 'Yes')).toBeChecked()
  await radio(page, 'Pregnant', 'Yes').press('Space')
  await field(page, 'Admission').selectOption({ label: 'Transferred' })
  await choose(page, 'Possible exposure', 'Yes')
  const typedOfCase = {
    'Treatment given': 'Oral rehydration',
    Ward: 'Ward 4B',
    'Transferred to': 'Steve Biko',
  }
  await fillIn(page, {
    ...typedOfCase,
    'First day of travel': typedDateOf(daysAgo(9)),
    'Last day of travel': typedDateOf(daysAgo(2)),
  })
  await expect(field(page, 'ICD-10 code')).toHaveValue('')
  await button(page, 'Use A00.9').click()
  await toggleGroup(page, 'Admission')
  await expectShown(page, 'Transferred to: Steve Biko · Ward: Ward 4B')

  // An error under a folded group is named on Review, and unfolds it.
  await button(page, 'Next').click()
  await page.getByRole('button', { name: 'Check the phone number' }).click()
  await expect(field(page, 'Work or school phone')).toBeFocused()
  await expect(page.getByRole('alert')).toContainText('Check the phone number')
  await field(page, 'Work or school phone').fill('012 555 0100')
  await goToStep(page, 'Review')
  const words = [
    ...Object.values({ ...typedOfPatient, ...typedOfCase }),
    '9 months',
    'Other ID number',
  ]
  for (const text of [...words, 'Gauteng', nurse.user.fullName]) await expectShown(page, text)

  const id = await submitCase(page)
  await expectShown(page, REFERENCE)
  expect(await nurse.get(`/cases/${id}`)).toMatchObject({
    patient: {
      idType: 'other',
      idNumber: 'PTAZWE0012',
      estimatedAgeDays: 274,
      locality: 'Mamelodi East',
      citizenship: 'Zimbabwe',
      hprsNumber: 'H-100',
      hospitalNumber: 'LH-200',
      institution: 'Little Stars, 4 Tsamaya Road',
      institutionPhone: '012 555 0100',
    },
    diagnosisMethod: 'xray',
    labResult: 'positive',
    labResultDate: daysAgo(0),
    symptoms: 'sunken eyes, dehydration',
    treatment: 'Oral rehydration',
    pregnant: null,
    ward: 'Ward 4B',
    transferredTo: 'Steve Biko',
    exposure: 'yes',
    travelFrom: daysAgo(9),
    travelTo: daysAgo(2),
    icd10: 'A00.9',
  })
})

test('an update lists what changed, and can be discarded or sent under the same reference', async ({
  page,
  api,
}) => {
  const nurse = await api('nurse')
  const sent = await nurse.notify({ patient: { phone: '073 111 222' } })
  await signIn(page, 'nurse')
  await button(page, 'Search patients').click()
  await button(page, 'Cases').first().click()
  await page.getByRole('button', { name: sent.reference }).click()

  await button(page, 'Add result').click()
  await expect(radio(page, 'Result', 'Positive')).toBeInViewport()
  await choose(page, 'Result', 'Positive')
  await button(page, 'Discard changes').click()
  await button(page, 'Discard').click()
  await button(page, 'Update').click()
  await goToStep(page, 'Review')
  await expectShown(page, 'Nothing is changed yet.')
  await expect(button(page, 'Submit')).toBeDisabled()

  await goToStep(page, 'Patient')
  await field(page, 'Surname').fill('Mokwena')
  await goToStep(page, 'Review')
  await expectShown(page, /1 change, not sent yet\s*Surname: Mokoena → Mokwena/)
  await submitCase(page)
  await expect
    .poll(() => nurse.get(`/cases/${sent.id}`))
    .toMatchObject({
      reference: sent.reference,
      version: 2,
      patient: { id: sent.patient.id, surname: 'Mokwena' },
    })
})

test('a closed facility is offered for no new case', async ({ page, server, api }, testInfo) => {
  const { reference } = await api('doctor')
  const home = reference.facilities.find((facility: any) => facility.code === 'DEMO-HOSP')
  const list = testInfo.outputPath('facilities.csv')
  await writeFile(
    list,
    `code,name,district,active\n${home.code},${home.name},${home.district},no\n`,
  )
  await server.mcr('facilities', 'import', list)
  await signIn(page, 'doctor')
  await button(page, 'New case').click()
  await expect(field(page, 'Facility')).toHaveAccessibleDescription(/Umoya/)
  await field(page, 'Facility').click()
  await expect(shown(page, 'DEMO-CLINIC')).toBeVisible()
  await expect(page.getByRole('dialog')).not.toContainText(home.name)
})
