import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import { userSchema } from '@mcr/domain'
import axios from 'axios'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { ApiError, ConnectionError, createHttpTransport } from '../src'
import { STAND_IN_PASSWORD } from '../src/testing'
import { times } from './samples'
import { ward } from './ward'

/** An axios instance for a loopback server that answers as told. */
async function clientOf(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => void server.close().closeAllConnections())
  return axios.create({
    baseURL: `http://127.0.0.1:${(server.address() as any).port}`,
    proxy: false,
  })
}

const answering = (status: number, body: unknown, headers = {}) =>
  clientOf((_, response) =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body)),
  )

const submission: any = { id: crypto.randomUUID() }

describe('a Wi-Fi login page', () => {
  it.each([
    [200, '<html>Log in</html>'],
    [200, { ok: true }],
    [302, ''],
    [401, '<html>Log in</html>'],
    [403, '<html>account_suspended</html>'],
    [511, '<html>Log in</html>'],
  ])('that answers %i with %j means offline, and nothing else', async (status, body) => {
    const portal = createHttpTransport(await answering(status, body, { location: '/log-in' }))
    const { phone, server } = await ward()
    const real = { ...server }
    Object.assign(server, portal)
    const id = await phone.notify()
    await vi.waitFor(() => expect(phone.statuses()).toEqual(['queued']))
    await phone.workspace().refresh()
    await expect(phone.signIn()).rejects.toThrow('No connection')
    expect(phone.shows()).toMatchObject({ online: false, gate: null })
    expect(phone.holds()).toMatchObject({ needsSignIn: false, open: [{ tries: 0 }] })

    Object.assign(server, real)
    await phone.connect()
    expect(server.cases.has(id)).toBe(true)
  })
})

describe('the transport', () => {
  it('gives a body that is cut off as a lost connection', async () => {
    const http = await clientOf((_, response) => {
      response.writeHead(200, { 'content-length': 999 })
      response.write('{"conditions":[', () => response.destroy())
    })
    await expect(createHttpTransport(http).fetchReference('')).rejects.toMatchObject({
      fault: 'lost',
    })
  })

  it('gives a hang as unanswered, and waits longer for a larger upload', async () => {
    const http = await clientOf(() => undefined)
    const timeouts = []
    http.interceptors.request.use(request => {
      timeouts.push(request.timeout)
      return { ...request, timeout: 20 }
    })
    const transport = createHttpTransport(http)
    const large = times(50, () => ({
      ...submission,
      notes: times(20, () => crypto.randomUUID()).join(),
    }))
    for (const send of [
      () => transport.sendCase('', submission),
      () => transport.sendBatch('', large),
    ])
      await expect(send()).rejects.toMatchObject({ fault: 'unanswered' })
    expect(timeouts[1]).toBeGreaterThan(2 * timeouts[0])
  })

  it.each([413, 502])(
    "gives a gateway's %i as unanswered, so that batches shrink",
    async status => {
      const transport = createHttpTransport(await answering(status, '<html></html>'))
      await expect(transport.sendBatch('', [submission])).rejects.toMatchObject({
        fault: 'unanswered',
      })
    },
  )

  it('reads Retry-After', async () => {
    const http = await answering(429, { code: 'busy', message: 'Busy' }, { 'retry-after': '7' })
    await expect(createHttpTransport(http).me('')).rejects.toMatchObject({ retryAfterSeconds: 7 })
  })

  it("never takes one case's receipt for another's", async () => {
    const body = { reference: '270106-000001', version: 1, status: 'submitted' }
    const http = await answering(200, { results: [{ id: crypto.randomUUID(), status: 201, body }] })
    await expect(createHttpTransport(http).sendBatch('', [submission])).rejects.toThrow(
      ConnectionError,
    )
  })
})

describe('a newer server', () => {
  it('may add fields and choices without breaking a refresh', async () => {
    const { phone, server } = await ward()
    const id = await phone.notify()
    server.returnCase(id, 'Check the date')
    const held = server.cases.get(id)
    const events = [...held.events, { ...held.events.at(-1), id, toStatus: 'closed', version: 3 }]
    const future = { ...held, events, version: 3, status: 'closed', outcome: 'recovering', ward: 4 }
    const http = await answering(200, { items: [future], nextCursor: null, syncPoint: '9' })
    server.caseChanges = createHttpTransport(http).caseChanges
    await phone.refresh()
    const taken = await phone.find(id)
    expect(taken).toMatchObject({
      status: 'submitted',
      version: 3,
      form: { outcome: 'recovering' },
    })
    expect(taken.events.at(-1).toStatus).toBe('submitted')
  })

  it('has an unknown category treated as the most urgent', async () => {
    const { reference } = (await ward()).server
    const conditions = [{ ...reference.conditions[1], category: 'category5' }]
    const transport = createHttpTransport(await answering(200, { ...reference, conditions }))
    expect((await transport.fetchReference('')).conditions[0].category).toBe('category1')
  })
})

describe("the app's own calls", () => {
  it('learn of a suspension even when they asked for a file', async () => {
    const { phone } = await ward()
    const http = await answering(403, { code: 'account_suspended', message: 'Suspended' })
    const file = () => http.get('/forms/1/file', { adapter: 'fetch', responseType: 'arraybuffer' })
    await expect(phone.workspace().withToken(file)).rejects.toThrow(ApiError)
    expect(phone.wiped).toHaveLength(1)
  })

  it('take a body of the wrong shape as no connection', async () => {
    const { phone } = await ward()
    const call = phone.workspace().withToken(async () => userSchema.parse('<html>'))
    await expect(call).rejects.toThrow('No connection')
  })
})

it("shows the user's last token at sign-in", async () => {
  const { phone, server } = await ward()
  const token = await phone.workspace().withToken(async current => current)
  const signIn = vi.spyOn(server, 'signIn')
  await phone.signIn()
  expect(signIn).toHaveBeenCalledWith({ username: 'nurse', password: STAND_IN_PASSWORD }, token)
})
