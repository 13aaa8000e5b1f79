import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { button, expect, signIn, test as base } from './support/fixtures'
import { expectShown, openTab, REFERENCE } from './support/phone'
import { recordCase } from './support/recordCase'

/** Only the screen is tested here, so the receiver gives one answer to everything. */
const test = base.extend<{ receiver: { url: string; status: number } }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  receiver: async ({}, use) => {
    const server = createServer((_request, response) => {
      response.writeHead(receiver.status, { 'content-type': 'application/fhir+json' })
      response.end(JSON.stringify({ resourceType: 'Bundle', type: 'transaction-response' }))
    }).listen(0, '127.0.0.1')
    await once(server, 'listening')
    const receiver = {
      url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      status: 503,
    }
    await use(receiver)
    server.close().closeAllConnections()
  },
  settings: ({ receiver }, use) => use({ SURVEILLANCE_URL: receiver.url }),
})

test('a case gets its reference while the national system is down, and says when it is refused or passed on', async ({
  page,
  api,
  receiver,
  server,
}) => {
  await signIn(page, 'nurse')
  const id = await recordCase(page)
  await expectShown(page, REFERENCE)
  await expectShown(page, 'Waiting to be passed on to the national system.')

  const nurse = await api('nurse')
  async function reopenAfter(status: number, handoff: string) {
    receiver.status = status
    await server.mcr('handoff', 'retry')
    await expect
      .poll(() => nurse.get(`/cases/${id}`), { timeout: 60_000 })
      .toMatchObject({ handoff })
    await button(page, 'Back').click()
    await openTab(page, 'My cases')
    await page.getByRole('radio', { name: 'Notified' }).click()
    await page.getByRole('button', { name: 'Mokoena' }).click()
  }
  await reopenAfter(412, 'refused')
  await expectShown(page, /^The national system refused this case/)
  await reopenAfter(200, 'passedOn')
  await expectShown(page, /^Passed on to the national system/)
})
