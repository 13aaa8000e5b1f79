import type { Page } from '@playwright/test'
import { readSheet } from 'read-excel-file/node'
import { demoServer } from './support/demoServer'
import { emptyDatabase } from './support/demoTemplate'
import {
  button,
  expect,
  expectAccessible,
  field,
  FOR_ROUTES,
  PASSWORD,
  signIn,
  test as base,
} from './support/fixtures'
import { expectNotShown, expectShown, expectUsableByAll } from './support/phone'

// The demo's year is added only to an empty database.
const test = base.extend({
  server: async ({ settings }, use) => {
    const database = await emptyDatabase()
    const server = await demoServer({ ...database.settings, ...settings, DEMO_HISTORY: 'on' })
    await use(server)
    await server.stop()
    await database.remove()
  },
})
test.use(FOR_ROUTES)

const RISE = /Unusual rise: Cholera in Tshwane 2/
const named = (page: Page, name: RegExp) => page.getByRole('button', { name }).first()

/** Opens the list behind a figure, checks that it has as many cases, and comes back. */
async function expectListBehind(page: Page, name: RegExp) {
  const count = Number((await named(page, name).getAttribute('aria-label'))!.match(/: (\d+)/)![1])
  await named(page, name).click()
  await expect(page).toHaveURL(/\/list\?/)
  await expectShown(page, new RegExp(`^${count} cases?`))
  await page.goBack()
  return count
}

/** Measures the chart's coloured bars against its own scale. */
const casesDrawn = (page: Page) =>
  page.getByRole('img', { name: /^Bar chart/ }).evaluate((chart: any) => {
    const all = (name: string) => [...chart.querySelectorAll(name)]
    const [none, step] = all('line').map(line => line.getBBox().y)
    const casesInStep = Number(all('line + text')[1].textContent)
    const bars = all('rect:not([fill=none])')
      .map(bar => bar.getBBox())
      .filter(box => box.y > 0)
    return (bars.reduce((sum, box) => sum + box.height, 0) / (none - step)) * casesInStep
  })

test('on a laptop, an official follows a rise to its cases and downloads them', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1366, height: 768 })
  await signIn(page, 'official')
  await named(page, RISE).click()
  await expect(named(page, /^Facilities notifying: 3 of 3/)).toBeVisible()
  await expectAccessible(page)
  const total = await expectListBehind(page, /^Cases: /)
  await expectListBehind(page, /^15 to 44, Female: /)
  expect(await casesDrawn(page)).toBeCloseTo(total)

  await button(page, 'Download').click()
  const dialog = page.getByRole('dialog')
  await dialog.getByRole('radio', { name: 'Include' }).click()
  await field(page, 'Password').fill('a wrong guess')
  await dialog.getByRole('button', { name: 'Download' }).click()
  await expectShown(page, 'Password incorrect')
  await field(page, 'Password').fill(PASSWORD)
  const downloading = page.waitForEvent('download')
  await field(page, 'Password').press('Enter')
  const [headings, ...rows] = await readSheet(await (await downloading).path())
  expect([headings!.includes('surname'), rows.length]).toEqual([true, total])

  await button(page, 'Date: Diagnosis').click()
  await button(page, 'Onset').click()
  await button(page, 'Umoya Clinic').click()
  await expectShown(page, 'By suburb or village')
  await expect(page).toHaveURL(/dateOf=onset/)
  await expectListBehind(page, /^Kanana, Cases: /)
  await button(page, 'Show as a table').click()
  await expectListBehind(page, /\d{4}, Confirmed: /)
})

test('on a phone, the report prints in two taps, and a failed count says so', async ({ page }) => {
  await signIn(page, 'official')
  await button(page, 'Weekly report').first().click()
  await button(page, 'Print').click()
  const paper = await page.context().newPage()
  await paper.setContent((await page.locator('iframe[srcdoc]').getAttribute('srcdoc'))!)
  await expect(paper.locator('body')).toContainText(RISE)
  await expect(paper.locator('body')).toContainText('Doringbos Clinic')
  const pdf = await paper.pdf({ preferCSSPageSize: true })
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1)
  await paper.close()
  await expectUsableByAll(page)

  await button(page, 'Back').click()
  await button(page, 'Summary').first().click()
  await named(page, /^Facilities notifying/).click()
  await expect(named(page, /Doringbos Clinic/)).toContainText('Out of contact')
  await button(page, 'Close').click()
  await expectUsableByAll(page)

  await page.route(/:\d+\/(summary|signals)\?/, route =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Something went wrong.' } }),
  )
  await button(page, 'Cholera').click()
  await expectShown(page, 'Could not load')
  await expectNotShown(page, 'Age and sex')
  await page.unrouteAll()
  await button(page, 'Try again').click()
  await expectShown(page, 'Age and sex')
  await expectShown(page, 'Could not check for unusual rises')
})
