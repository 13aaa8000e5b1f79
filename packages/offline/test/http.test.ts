import { once } from 'node:events'
import { createServer, type RequestListener, type ServerResponse } from 'node:http'
import { userSchema } from '@mcr/domain'
import axios, { AxiosError, isCancel } from 'axios'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { z } from 'zod'
import { ApiError, ConnectionError, createApi, createHttpTransport } from '../src'
import { fakeClock, STAND_IN_PASSWORD } from '../src/testing'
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

  it('gives a hang as unanswered, ends it, and waits longer for a larger upload', async () => {
    let open = 0
    const http = await clientOf((_, response) => void (open++, response.on('close', () => open--)))
    const clock = fakeClock()
    const transport = createHttpTransport(http, clock)
    const large = times(50, () => ({
      ...submission,
      notes: times(20, () => crypto.randomUUID()).join(),
    }))
    const waits = []
    for (const cases of [[submission], large]) {
      const sending = transport.sendBatch('', cases)
      await vi.waitFor(() => expect(open).toBe(1))
      waits.push(clock.untilNextCall())
      clock.advance(clock.untilNextCall())
      await expect(sending).rejects.toThrow('The server is not answering')
      await vi.waitFor(() => expect(open).toBe(0))
    }
    expect(waits[1]).toBeGreaterThan(2 * waits[0])
  })

  it("tells Android's timeout from a broken link, though both are ERR_NETWORK", async () => {
    // In the background Android runs no timer of the app's.
    const clock = { ...fakeClock(), after: () => () => {} }
    const failingAfter = (share: number) =>
      axios.create({
        async adapter(request) {
          clock.advance(request.timeout * share)
          throw new AxiosError('Network Error', AxiosError.ERR_NETWORK)
        },
      })
    for (const [share, fault] of [
      [1, 'unanswered'],
      [0.1, 'lost'],
    ] as const) {
      const sending = createHttpTransport(failingAfter(share), clock).sendCase('', submission)
      await expect(sending).rejects.toMatchObject({ fault })
    }
  })

  it('gives a hand-in a minute at most', async () => {
    const clock = fakeClock()
    const transport = createHttpTransport(await clientOf(() => undefined), clock)
    const handingIn = transport.handIn('', { cases: [submission], leftBehind: 0 })
    clock.advance(60_000)
    await expect(handingIn).rejects.toThrow(ConnectionError)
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
    const copy = server.cases.get(id)
    const events = [...copy.events, { ...copy.events.at(-1), id, toStatus: 'closed', version: 3 }]
    const future = { ...copy, events, version: 3, status: 'closed', outcome: 'recovering', bed: 4 }
    const http = await answering(200, {
      items: [future],
      nextCursor: null,
      syncPoint: '9',
      whole: false,
      gone: [],
    })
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

describe("a screen's call", () => {
  const file = { url: '/file', responseType: 'arraybuffer' } as const
  const bytes = z.instanceof(Uint8Array)

  it('keeps choices that it does not know, drops such keys, and still fills in defaults', async () => {
    const choice = z.enum(['a', 'b'])
    const schema = z.object({
      one: choice,
      many: z.array(choice),
      counts: z.record(choice, z.number()),
      added: z.boolean().default(true),
    })
    const body = { one: 'c', many: ['a', 'c'], counts: { a: 1, b: 2, c: 3 }, extra: 1 }
    expect(await createApi(await answering(200, body))(schema, {})).toEqual({
      one: 'c',
      many: ['a', 'c'],
      counts: { a: 1, b: 2 },
      added: true,
    })
  })

  it('gives nothing for a 304', async () => {
    const call = createApi(await answering(304, ''))
    expect(await call(userSchema.optional(), {})).toBeUndefined()
  })

  it('learns of a suspension even when it asked for a file', async () => {
    const { phone } = await ward()
    const call = createApi(
      await answering(403, { code: 'account_suspended', message: 'Suspended' }),
    )
    await expect(phone.workspace().withToken(() => call(bytes, file))).rejects.toThrow(ApiError)
    expect(phone.wiped).toHaveLength(1)
  })

  it('does not take a login page for the file', async () => {
    const call = createApi(await answering(200, '<html>', { 'content-type': 'text/html' }))
    await expect(call(bytes, file)).rejects.toThrow('No connection')
  })

  it('waits for a file as long as it keeps arriving, and tells how far it is', async () => {
    let arriving: ServerResponse
    const http = await clientOf((_, response) => {
      arriving = response.writeHead(200, { 'content-length': 3 })
      arriving.write('a')
    })
    const clock = fakeClock()
    const progress = []
    const downloading = createApi(http, clock)(bytes, {
      ...file,
      onDownloadProgress({ loaded, total }) {
        progress.push(loaded / total)
        clock.advance(20_000)
        if (loaded < total) arriving.write('a')
      },
    })
    expect(await downloading).toHaveLength(3)
    expect(progress.slice(0, 2)).toEqual([1 / 3, 2 / 3])
  })

  it('can be cancelled, which is no fault of the connection', async () => {
    const leaving = new AbortController()
    const call = createApi(await clientOf(() => leaving.abort()))
    await expect(call(bytes, { ...file, signal: leaving.signal })).rejects.toSatisfy(isCancel)
  })
})

it("shows the user's last token at sign-in", async () => {
  const { phone, server } = await ward()
  const token = await phone.workspace().withToken(async current => current)
  const signIn = vi.spyOn(server, 'signIn')
  await phone.signIn()
  expect(signIn).toHaveBeenCalledWith({ username: 'nurse', password: STAND_IN_PASSWORD }, token)
})
