import type { Page } from '@playwright/test'
import { button, expect, field, shown, signIn, test } from './support/fixtures'
import {
  expectNotShown,
  expectShown,
  expectUsableByAll,
  goOffline,
  goOnline,
  REFERENCE,
  unlock,
} from './support/phone'
import { choose, goToStep, pickFromSheet, recordCase, submitCase } from './support/recordCase'

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true })

async function restart(page: Page) {
  await page.reload()
  await unlock(page)
}

/** Presses Print, and gives the printed words and the number of A4 pages that they fill. */
async function print(page: Page) {
  await button(page, 'Print').click()
  const markup = await page.locator('iframe').getAttribute('srcdoc')
  const paper = await page.context().newPage()
  await paper.setContent(markup!)
  const pdf = await paper.pdf({ preferCSSPageSize: true, path: test.info().outputPath('case.pdf') })
  const text = await paper.locator('body').innerText()
  await paper.close()
  return { text, pages: pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length }
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } })

  test('a mistaken case is taken back offline, mended, phoned in and seen', async ({
    page,
    api,
  }) => {
    await signIn(page, 'nurse')
    await goOffline(page)
    const id = await recordCase(page, { surname: 'Muḓau', condition: 'Plague' })
    await expect(heading(page, 'Queued')).toBeVisible()
    expect(await print(page)).toEqual({
      text: expect.stringMatching(/Not notified yet[^]*Muḓau[^]*Plague[^]*Thandi Dlamini/),
      pages: 1,
    })
    await expectUsableByAll(page)

    await button(page, 'Take back').click()
    await expect(heading(page, 'Draft')).toBeVisible()
    await button(page, 'Edit').click()
    await goToStep(page, 'Clinical')
    await pickFromSheet(page, 'Condition', 'Cholera')
    await goToStep(page, 'Review')
    await submitCase(page)
    await button(page, 'I phoned').click()
    await expectShown(page, 'Phoned in')
    await restart(page)
    await expectShown(page, 'Phoned in')
    await expectNotShown(page, 'Call now')

    await goOnline(page)
    await expectShown(page, REFERENCE)
    await expect(button(page, 'Delete').or(button(page, 'Take back'))).toBeHidden()
    const official = await api('official')
    expect(await official.get(`/cases/${id}`)).toMatchObject({
      version: 1,
      conditionId: official.conditionId('Cholera'),
      phonedAt: expect.any(String),
    })
    await official.post('/cases/acknowledge', {
      cases: [{ id, version: 1 }],
      note: 'We will visit.',
    })
    await restart(page)
    await expectShown(page, 'Seen by Sibusiso Khumalo')
    await expectShown(page, '“We will visit.”')
  })

  test('a result, a death and a withdrawal follow a case, offline and through a restart', async ({
    page,
    api,
  }) => {
    const nurse = await api('nurse')
    const { id, reference } = await nurse.notify()
    const onServer = () => nurse.get(`/cases/${id}`)
    await signIn(page, 'nurse')
    await goOffline(page)
    await page.goto(`/app/case/${id}`)
    await unlock(page)

    await button(page, 'Add result').click()
    await choose(page, 'Result', 'Positive')
    await goToStep(page, 'Review')
    await submitCase(page)
    await expectShown(page, 'Result: Positive')

    await button(page, 'Report a death').click()
    await field(page, 'Date of death').fill('1/1/1980')
    await button(page, 'Report').or(button(page, 'Report this date')).click()
    await expectShown(page, 'Date of death cannot be before the date of birth')
    await field(page, 'Date of death').fill('6/1/2025')
    await expectShown(page, /check the year/i)
    await expectUsableByAll(page)
    await button(page, 'Today').click()
    await button(page, 'Report').click()
    await expect(shown(page, 'Death recorded')).toBeInViewport()
    await expect(shown(page, 'Category 1 death: also notify by phone')).toBeInViewport()
    await expectUsableByAll(page)

    await restart(page)
    await expectShown(page, 'Outcome: Alive → Died')
    await goOnline(page)
    await expect.poll(onServer).toMatchObject({ reference, outcome: 'died', labResult: 'positive' })
    await expect(page.getByRole('listitem').first()).toHaveText(
      /^Death reported by Thandi Dlamini.*Result: Positive.*Outcome: Alive → Died/,
    )

    await button(page, 'Withdraw').click()
    await button(page, 'Withdraw case').click()
    await expectShown(page, 'Say why you withdraw it')
    await field(page, 'Reason').fill('Wrong patient')
    await button(page, 'Withdraw case').click()
    await expect(heading(page, 'Withdrawn')).toBeVisible()
    await expectNotShown(page, 'Call now')
    expect(await onServer()).toMatchObject({ withdrawalReason: 'Wrong patient', counted: false })
    await button(page, 'Undo withdrawal').click()
    await expect.poll(onServer).toMatchObject({ withdrawalReason: null, counted: true })
  })
})

test('a case with the longest values prints on one page, and its text stays text', async ({
  page,
  api,
}) => {
  const long = (length: number) =>
    'Watery diarrhoea since Monday. '.repeat(200).slice(0, length - 3) + 'END'
  const surname = 'Muḓau <img src=x> & "Sons"'
  const { id, reference } = await (
    await api('nurse')
  ).notify({
    patient: {
      surname,
      firstName: long(100),
      address: long(500),
      institution: long(500),
      locality: long(200),
    },
    ...Object.fromEntries(
      ['notes', 'symptoms', 'treatment', 'travelHistory'].map(name => [name, long(4000)]),
    ),
  })
  await signIn(page, 'official')
  await page.goto(`/app/case/${id}`)
  await unlock(page)
  const { text, pages } = await print(page)
  expect(pages).toBe(1)
  for (const words of [reference, surname, 'HPRS number', 'Thandi Dlamini'])
    expect(text).toContain(words)
  expect(text.match(/END/g)).toHaveLength(8)
})
