import { test as base, expect, type Page } from '@playwright/test'
import axe from 'axe-core'
import { apiUser } from './apiUser'
import { demoServer, PASSWORD, type DemoServer } from './demoServer'
import { demoTemplate, type DemoTemplate } from './demoTemplate'

export { expect, PASSWORD }

interface EachTest {
  /** Extra settings for the server: `test.use({ settings: { NOTIFY_PHONE: '…' } })`. */
  settings: Record<string, string>
  server: DemoServer
  api: (username: string) => ReturnType<typeof apiUser>
  noPageErrors: undefined
}

export const test = base.extend<EachTest, { template: DemoTemplate }>({
  template: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, use) => {
      const template = await demoTemplate()
      await use(template)
      await template.remove()
    },
    { scope: 'worker' },
  ],
  settings: [{}, { option: true }],
  server: async ({ template, settings }, use) => {
    const database = await template.copy()
    const server = await demoServer({ ...database.settings, ...settings })
    await use(server)
    await server.stop()
    await database.remove()
  },
  baseURL: ({ server }, use) => use(server.url),
  api: ({ server }, use) => use(username => apiUser(server.url, username)),
  noPageErrors: [
    async ({ context }, use) => {
      const errors: string[] = []
      context.on('weberror', event => errors.push(event.error().message))
      await use(undefined)
      expect(errors).toEqual([])
    },
    { auto: true },
  ],
})

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true })

/** Screens beneath the top one stay in the page, hidden, so only what shows counts. */
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true })

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first()

/** Fills in the Sign-in screen that is showing. */
export async function enterCredentials(page: Page, username: string, password = PASSWORD) {
  await field(page, 'Username').fill(username)
  await field(page, 'Password').fill(password)
  await button(page, 'Sign in').click()
}

/** Opens the app, signs in, and waits on Home until the first downloads are done. */
export async function signIn(page: Page, username: string) {
  await page.goto('/app/')
  await enterCredentials(page, username)
  await button(page, 'New case').waitFor()
  await shown(page, /^Online$/).waitFor()
}

export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()')
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html.slice(0, 200)).join('\n')}`)
  expect(serious).toEqual([])
}

/** For `test.use`. A request from a page with a service worker sometimes passes a route by. */
export const FOR_ROUTES = { serviceWorkers: 'block' } as const
