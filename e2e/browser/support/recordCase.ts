import type { Page } from '@playwright/test'
import { button, expect, field } from './fixtures'

export interface TypedCase {
  surname?: string
  firstName?: string
  /** With an ID number, the date of birth and sex come from it. */
  idNumber?: string
  /** The condition's name, or enough of its start to tell it from the others. */
  condition?: string
  notes?: string
}

export const choose = (page: Page, group: string, option: string) =>
  radio(page, group, option).click()

export const radio = (page: Page, group: string, option: string) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name: option, exact: true })

export const goToStep = (page: Page, step: 'Facility' | 'Patient' | 'Clinical' | 'Review') =>
  page.getByRole('tab', { name: step }).click()

/** Folds or unfolds the group under More details whose title starts so. */
export const toggleGroup = (page: Page, title: string) =>
  page
    .locator('[aria-expanded]')
    .filter({ hasText: new RegExp(`^${title}`), visible: true })
    .click()

/** Types each text into the field with that label. */
export async function fillIn(page: Page, texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) await field(page, label).fill(text)
}

/** Opens a field's sheet, searches it, and taps the first row that holds `name`. */
export async function pickFromSheet(page: Page, label: string, name: string) {
  await field(page, label).click()
  const sheet = page.getByRole('dialog')
  await sheet.getByLabel('Search', { exact: true }).fill(name)
  await sheet.getByRole('button', { name }).first().click()
  await expect(sheet).toBeHidden()
}

/** From Home to the empty patient form of a new case. */
export async function startNewPatient(page: Page) {
  await button(page, 'New case').click()
  await button(page, 'Next').click()
  await button(page, 'New patient').click()
  await expect(field(page, 'ID number')).toBeFocused()
}

export async function fillPatient(page: Page, typed: TypedCase = {}) {
  const { surname = 'Mokoena', firstName = 'Lerato', idNumber } = typed
  if (idNumber) await field(page, 'ID number').fill(idNumber)
  await field(page, 'Surname').fill(surname)
  await field(page, 'First name').fill(firstName)
  if (idNumber) return
  await field(page, 'Date of birth').fill('14/03/1990')
  await choose(page, 'Sex', 'Female')
}

export async function fillClinical(page: Page, { condition = 'Measles', notes }: TypedCase = {}) {
  await pickFromSheet(page, 'Condition', condition)
  await button(page, 'Today').click()
  await choose(page, 'Specimen taken', 'No')
  await choose(page, 'Outcome', 'Alive')
  if (notes) await field(page, 'Notes').fill(notes)
}

/** From Home to the Review step of a valid case. */
export async function fillCase(page: Page, typed: TypedCase = {}) {
  await startNewPatient(page)
  await fillPatient(page, typed)
  await button(page, 'Next').click()
  await fillClinical(page, typed)
  await button(page, 'Next').click()
}

/** Presses Submit on Review, waits for Case Detail, and gives the case's id. */
export async function submitCase(page: Page) {
  const id = new URL(page.url()).pathname.split('/').at(-1)!
  await button(page, 'Submit').click()
  await page.waitForURL(`**/case/${id}`)
  return id
}

/** From Home, through the four steps, to Case Detail. Gives the case's id. */
export async function recordCase(page: Page, typed: TypedCase = {}) {
  await fillCase(page, typed)
  return submitCase(page)
}
