import { writeFile } from 'node:fs/promises'
import { addToDay, dayOf, longDay, typedDateOf } from '@mcr/domain'
import { button, expect, field, shown, signIn, test } from './support/fixtures'
import {
  choose,
  fillCase,
  fillClinical,
  fillPatient,
  goToStep,
  pickFromSheet,
  radio,
  recordCase,
  startNewPatient,
  submitCase,
  toggleGroup,
} from './support/recordCase'

const daysAgo = (days: number) => addToDay(dayOf(Date.now()), -days)

test('the clinical step asks only what applies, and sends nothing that a later answer hid', async ({
  page,
  api,
}) => {
  await signIn(page, 'nurse')
  await startNewPatient(page)
  await fillPatient(page)
  await button(page, 'Next').click()
  await expect(radio(page, 'Diagnosis method', 'Clinical')).toBeChecked()
  await expect(radio(page, 'Outcome', 'Unknown')).toBeChecked()
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(2)

  await field(page, 'Condition').click()
  const sheet = page.getByRole('dialog')
  for (const typed of ['tb', 'Tuberculosis']) {
    await sheet.getByLabel('Search').fill(typed)
    await expect(sheet.getByRole('button', { name: 'Category' }).first()).toContainText(
      'Tuberculosis: pulmonary',
    )
  }
  for (const [typed, found] of Object.entries({
    mdr: /multidrug/i,
    afp: /Acute flaccid paralysis.*Category 1/,
    'b05.9': /Measles/,
    'rat poison': /Agricultural.*rat poison/,
  })) {
    await sheet.getByLabel('Search').fill(typed)
    await expect(sheet.getByRole('button', { name: found }).first()).toBeVisible()
    await expect(sheet.getByRole('button', { name: 'Anthrax' })).toBeHidden()
  }
  await page.keyboard.press('Enter')
  await expect(
    shown(page, 'Category 1: also notify by phone. Call now, and within 24 hours at the latest.'),
  ).toBeVisible()
  await button(page, 'Yesterday').click()
  await expect(shown(page, 'yesterday · report due today')).toBeVisible()

  await pickFromSheet(page, 'Condition', 'Brucellosis')
  await expect(shown(page, 'also notify by phone')).toBeHidden()
  await expect(shown(page, 'report due in 6 days')).toBeVisible()
  await choose(page, 'Specimen taken', 'Yes')
  await field(page, 'Specimen type').fill('Blood')
  await button(page, 'Taken today').click()
  await choose(page, 'Outcome', 'Died')
  await button(page, 'Died today').click()
  await expect(shown(page, 'Category 2 death: also notify by phone.')).toBeVisible()
  await choose(page, 'Specimen taken', 'No')
  await choose(page, 'Outcome', 'Alive')
  await expect(field(page, 'Specimen type').or(field(page, 'Date of death'))).toHaveCount(0)

  for (const group of ['Travel', 'Vaccination', 'Admission']) await toggleGroup(page, group)
  await choose(page, 'Vaccinated', 'No')
  await field(page, 'Admission').selectOption({ label: 'Inpatient' })
  await field(page, 'Travel history').fill('Mozambique\nin December')
  await button(page, 'Next').click()
  // A step starts at its top, and the steps that were left are out of sight.
  await expect(page.getByRole('heading', { name: 'Facility' })).toBeInViewport()
  await expect(page.getByText('Brucellosis').filter({ visible: true })).toHaveCount(1)
  await expect(field(page, 'Travel history')).toHaveCount(0)
  await page.getByRole('tab', { name: 'Clinical' }).press('Enter')
  await expect(field(page, 'Travel history')).toHaveValue('Mozambique\nin December')
  await page.getByRole('tab', { name: 'Review' }).press('Space')
  const id = await submitCase(page)
  await expect(shown(page, /^\d{6}-\d{6}$/)).toBeVisible()
  expect(await (await api('nurse')).get(`/cases/${id}`)).toMatchObject({
    diagnosisDate: daysAgo(1),
    specimenType: null,
    specimenDate: null,
    dateOfDeath: null,
    pregnant: null,
    vaccinated: 'no',
    admission: 'inpatient',
    travelHistory: 'Mozambique\nin December',
  })

  await button(page, 'Back').click()
  await button(page, 'New case').click()
  await goToStep(page, 'Clinical')
  await field(page, 'Condition').click()
  await expect(sheet.getByRole('button', { name: 'Category' }).first()).toContainText(
    'BrucellosisRecent',
  )
})

test('Review names each error, leads to its field, and holds Submit back until all are mended', async ({
  page,
}) => {
  await signIn(page, 'nurse')
  await button(page, 'New case').click()
  await goToStep(page, 'Review')
  await expect(shown(page, '5 things to fix')).toBeVisible()
  await expect(button(page, 'Submit')).toBeDisabled()

  await page.getByRole('button', { name: 'Choose the sex' }).click()
  await expect(radio(page, 'Sex', 'Female')).toBeFocused()
  await expect(shown(page, 'Enter the surname')).toBeVisible()
  await fillPatient(page)
  await expect(page.getByRole('alert')).toHaveCount(0)

  await goToStep(page, 'Clinical')
  await fillClinical(page, { condition: 'Congenital syphilis' })
  await field(page, 'Symptom onset date').fill(typedDateOf(daysAgo(1)))
  await field(page, 'Diagnosis date').fill(typedDateOf(daysAgo(2)))
  await button(page, 'Next').click()
  await expect(button(page, 'Submit')).toBeDisabled()
  await page
    .getByRole('button', {
      name: '1 thing to fix Onset date must be on or before the diagnosis date',
    })
    .click()
  await expect(field(page, 'Symptom onset date')).toBeFocused()
  await expect(page.getByRole('alert')).toHaveText(
    'Onset date must be on or before the diagnosis date',
  )

  await button(page, 'Today').click()
  await expect(page.getByRole('alert')).toHaveCount(0)
  await button(page, 'Next').dblclick()
  await expect(shown(page, "Enter the baby's details, not the mother's")).toBeVisible()
  await button(page, 'Submit').click({ trial: true })
  await expect(page).toHaveURL(/record/)
})

test("Review warns of a colleague's case and of an unsent one, and never blocks", async ({
  page,
  context,
  api,
}) => {
  const doctor = await api('doctor')
  const { reference } = await doctor.notify({
    facilityId: doctor.facilityId('DEMO-CLINIC'),
    diagnosisDate: daysAgo(8),
    patient: { firstName: 'Lerato' },
  })
  await signIn(page, 'nurse')
  await fillCase(page)
  await expect(
    shown(
      page,
      `Notified already? Measles for this patient on ${longDay(daysAgo(8))}, ${reference}.`,
    ),
  ).toBeVisible()
  await expect(shown(page, 'were not checked')).toBeHidden()
  await context.setOffline(true)
  await submitCase(page)

  await button(page, 'Same condition').click()
  await button(page, 'New patient').click()
  await expect(field(page, 'Surname')).toHaveValue('')
  await fillPatient(page, { surname: 'MOKOENA' })
  await button(page, 'Next').click()
  await expect(field(page, 'Condition')).toHaveAccessibleDescription(/Measles/)
  await expect(field(page, 'Diagnosis date')).toHaveValue('')
  await fillClinical(page)
  await button(page, 'Next').click()
  await expect(shown(page, `on ${longDay(daysAgo(0))}, not sent yet.`)).toBeVisible()
  await expect(shown(page, "colleagues' cases of this patient were not checked")).toBeVisible()
  await expect(button(page, 'Submit')).toBeEnabled()
})

test('a withdrawn condition keeps its name on a draft and a queued case, but is not offered', async ({
  page,
  context,
  server,
  api,
}, testInfo) => {
  await signIn(page, 'nurse')
  await context.setOffline(true)
  await fillCase(page, { surname: 'Drafted', condition: 'Cholera' })
  await button(page, 'Save draft').click()
  await recordCase(page, { surname: 'Waiting', condition: 'Cholera' })

  const list = testInfo.outputPath('conditions.csv')
  await writeFile(list, 'code,name,category,active\nCHOLERA,Cholera,1,no\n')
  await server.mcr('conditions', 'import', list)
  const refreshed = page.waitForResponse('**/reference')
  await context.setOffline(false)
  await refreshed
  await expect(shown(page, /^\d{6}-\d{6}$/)).toBeVisible()
  await expect(shown(page, /^Cholera$/)).toBeVisible()

  await button(page, 'Back').click()
  await page.getByRole('button', { name: 'Drafted' }).click()
  await button(page, 'Edit clinical details').click()
  await expect(field(page, 'Condition')).toHaveAccessibleDescription(/Cholera/)
  await field(page, 'Condition').click()
  await page.getByRole('dialog').getByLabel('Search').fill('cholera')
  await expect(shown(page, 'Nothing found')).toBeVisible()
  await button(page, 'Close').click()
  await button(page, 'Next').click()
  await submitCase(page)
  await expect(shown(page, /^\d{6}-\d{6}$/)).toBeVisible()
  expect((await (await api('nurse')).get('/cases?mine=true')).items).toHaveLength(2)
})
