import type { Page } from '@playwright/test'
import { button, expect, expectAccessible, field, PASSWORD, shown } from './fixtures'
import { expectRoomForLargeText } from './roomy'

export const HOUR = 60 * 60 * 1000
export const DAY = 24 * HOUR
export const REFERENCE = /^\d{6}-\d{6}$/

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click()

export async function goOffline(page: Page) {
  // Once the worker has the app's files, it can be reloaded with no connection.
  await page.evaluate('navigator.serviceWorker.ready.then(() => true)')
  await page.context().setOffline(true)
  await expect(shown(page, /^Offline$/)).toBeVisible()
}

export const goOnline = (page: Page) => page.context().setOffline(false)

export async function unlock(page: Page, password = PASSWORD) {
  await expect(button(page, 'Unlock')).toBeVisible()
  await field(page, 'Password').fill(password)
  await button(page, 'Unlock').click()
}

export async function expectCounts(page: Page, { drafts = 0, queued = 0, failed = 0 }) {
  for (const name of [`Drafts ${drafts}`, `Queued ${queued}`, `Failed ${failed}`])
    await expect(button(page, name)).toBeVisible()
}

export const expectShown = (page: Page, text: string | RegExp) =>
  expect(shown(page, text)).toBeVisible()

export const expectNotShown = (page: Page, text: string | RegExp) =>
  expect(shown(page, text)).toBeHidden()

/** The screen suits a screen reader, and a small phone with large text. */
export async function expectUsableByAll(page: Page) {
  await expectAccessible(page)
  await expectRoomForLargeText(page)
}

/** Every key and value in the site's storage, as text, and whether any key could be exported. */
export const browserStorage = (page: Page) =>
  page.evaluate<{ text: string; keys: boolean[] }>(`(async () => {
    const done = request => new Promise(resolve => (request.onsuccess = () => resolve(request.result)))
    const found = [{ ...localStorage }, { ...sessionStorage }, document.cookie]
    for (const { name } of await indexedDB.databases()) {
      const db = await done(indexedDB.open(name))
      for (const store of db.objectStoreNames)
        for (const read of ['getAllKeys', 'getAll'])
          found.push(await done(db.transaction(store).objectStore(store)[read]()))
    }
    for (const name of await caches.keys())
      found.push((await (await caches.open(name)).keys()).map(request => request.url))
    const keys = []
    const text = JSON.stringify(found, (_, value) => {
      if (value instanceof CryptoKey) keys.push(value.extractable)
      const binary = value instanceof ArrayBuffer || ArrayBuffer.isView(value)
      return binary ? new TextDecoder().decode(value) : value
    })
    return { text, keys }
  })()`)
