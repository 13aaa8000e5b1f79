import type { Page } from '@playwright/test'
import { button, expect, expectAccessible, field, shown, signIn, test } from './support/fixtures'
import { choose, fillClinical, fillPatient, goToStep, toggleGroup } from './support/recordCase'

const LONG_NAME = 'Van der Westhuizen-Ramaphakela-Nkosinathi'.repeat(2)

/** Takes a case through every step, sheet and error, and has each inspected. */
async function tour(page: Page, inspect: () => Promise<void>) {
  async function inspectSheet(label: string) {
    await field(page, label).click()
    await expect(page.getByRole('dialog').getByRole('button').nth(1)).toBeVisible()
    await inspect()
    await button(page, 'Close').click()
  }
  await button(page, 'New case').click()
  await inspectSheet('Facility')
  await inspect()
  await button(page, 'Next').click()
  await expect(shown(page, 'van Wyk, Anri')).toBeVisible()
  await inspect()

  await button(page, 'New patient').click()
  await fillPatient(page, {
    idNumber: '8507205123280',
    surname: LONG_NAME,
    firstName: 'N'.repeat(101),
  })
  await expect(shown(page, 'Known patient')).toBeVisible()
  await inspectSheet('District')
  await toggleGroup(page, 'Citizenship')
  await inspect()

  await goToStep(page, 'Clinical')
  await inspectSheet('Condition')
  await fillClinical(page, { condition: 'Agricultural', notes: LONG_NAME })
  await choose(page, 'Specimen taken', 'Yes')
  await choose(page, 'Outcome', 'Died')
  for (const group of ['ICD-10', 'Travel', 'Vaccination', 'Admission', 'Symptoms'])
    await toggleGroup(page, group)
  await inspect()
  await button(page, 'Next').click()
  await expect(shown(page, '2 things to fix')).toBeVisible()
  await inspect()
}

/** The names of what sticks out of the column, is cut short, or is too small for a thumb. */
const misfits = (page: Page) =>
  page.evaluate(() => {
    const column = Math.min(innerWidth, 640)
    const [left, right] = [(innerWidth - column) / 2 - 1, (innerWidth + column) / 2 + 1]
    const controls =
      'input:not([aria-hidden]), textarea, select, [role=button], [role=radio], [role=tab]'
    return [...document.querySelectorAll<HTMLElement>(`${controls}, [dir=auto]`)]
      .filter(element => {
        const box = element.getBoundingClientRect()
        if (!box.width) return false
        if (box.left < left || box.right > right) return true
        return element.matches(controls)
          ? Math.min(box.width, box.height) < 48
          : element.scrollWidth > element.clientWidth + 1
      })
      .map(element => element.ariaLabel ?? element.textContent)
  })

/** Doubles the text on the page, as a phone's largest setting does. Gives a way to undo it. */
const doubleText = (page: Page) =>
  page.evaluateHandle(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto]')].map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element)
      return { element, fontSize, lineHeight, before: element.style.cssText }
    })
    for (const { element, fontSize, lineHeight } of texts)
      element.style.cssText += `font-size: calc(2 * ${fontSize}); line-height: calc(2 * ${lineHeight})`
    return () => texts.forEach(({ element, before }) => (element.style.cssText = before))
  })

test('every step and sheet passes axe, and keeps to its column on a desktop', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 })
  await signIn(page, 'doctor')
  await tour(page, async () => {
    await expectAccessible(page)
    expect(await misfits(page)).toEqual([])
  })
})

test('every step and sheet fits 320 points with long names, at 100% and at 200% text', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 })
  await signIn(page, 'doctor')
  await tour(page, async () => {
    expect(await misfits(page)).toEqual([])
    const restore = await doubleText(page)
    expect(await misfits(page)).toEqual([])
    await expect(button(page, 'Save draft')).toBeInViewport({ ratio: 1 })
    await restore.evaluate(undo => undo())
  })
})
