import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { button, expect, signIn, test as base } from './support/fixtures'
import { expectShown, openTab, REFERENCE } from './support/phone'
import { recordCase } from './support/recordCase'

/** Only the screen is tested here, so the receiver is either down or takes anything. */
const test = base.extend<{ receiver: { url: string; down: boolean } }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  receiver: async ({}, use) => {
    const server = createServer((_request, response) => {
      response.writeHead(receiver.down ? 503 : 200, { 'content-type': 'application/fhir+json' })
      response.end(JSON.stringify({ resourceType: 'Bundle', type: 'transaction-response' }))
    }).listen(0, '127.0.0.1')
    await once(server, 'listening')
    const receiver = {
      url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      down: true,
    }
    await use(receiver)
    server.close().closeAllConnections()
  },
  settings: ({ receiver }, use) => use({ SURVEILLANCE_URL: receiver.url }),
})

test('a case gets its reference while the national system is down, and says when it is passed on', async ({
  page,
  api,
  receiver,
}) => {
  await signIn(page, 'nurse')
  const id = await recordCase(page)
  await expectShown(page, REFERENCE)
  await expectShown(page, 'Waiting to be passed on to the national system.')

  receiver.down = false
  const nurse = await api('nurse')
  await expect
    .poll(() => nurse.get(`/cases/${id}`), { timeout: 60_000 })
    .toMatchObject({ handoff: 'passedOn' })
  await button(page, 'Back').click()
  await openTab(page, 'My cases')
  await page.getByRole('radio', { name: 'Notified' }).click()
  await page.getByRole('button', { name: 'Mokoena' }).click()
  await expectShown(page, /^Passed on to the national system/)
})
