import { expect, type Page } from '@playwright/test'

/** On a 320-point phone with text at 200%, no words stand outside the screen or their own box. */
export async function expectRoomForLargeText(page: Page) {
  const usual = page.viewportSize()!
  await page.setViewportSize({ width: 320, height: 568 })
  const eachText = (work: string) =>
    page.evaluate(`[...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
      .filter(text => text.checkVisibility() && !text.closest('[role=tablist]'))
      .filter(text => !getComputedStyle(text).fontFamily.includes('ionicons'))
      .flatMap(text => { ${work} })`)
  await eachText(`text.style.zoom = 2; return []`)
  await expect
    .poll(() =>
      eachText(`const { left, right } = text.getBoundingClientRect()
        const cut = left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1
        return cut ? text.textContent : []`),
    )
    .toEqual([])
  await eachText(`text.style.zoom = ''; return []`)
  await page.setViewportSize(usual)
}
