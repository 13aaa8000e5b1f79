import { sql } from 'drizzle-orm'
import { afterEach, beforeAll, expect, it, onTestFinished, vi } from 'vitest'
import { commandLineOf } from '../cli/test/commandLine'
import { onPostgres } from '../test/database'
import { startTestServer, useTestServer } from '../test/harness'
import { startHandoff } from './startHandoff'
import { conditionIn, startReceiver, validationFaults, versionIn } from './test/fhirReceiver'

// The server only needs to know that there is a receiver. Each test starts workers for its own.
const server = useTestServer({ env: { SURVEILLANCE_URL: 'http://127.0.0.1/set-by-each-test' } })
const mcr = commandLineOf(server)
const running = new Set<() => Promise<void>>()

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000, interval: 100 })
const jobs = async () => (await server.db.execute(sql`select * from pgboss.job`)).rows
const answerWith = status => (_bundle, response) => response.writeHead(status).end()
const allPassedOn = (run = mcr) =>
  eventually(async () => expect((await run('handoff status')).out).toContain('Waiting: 0'))

async function startWorker({ url }, { connection, app } = server) {
  const stop = await startHandoff(connection, { url, token: 'secret-token' }, app.log)
  running.add(stop)
  return () => stop().then(() => running.delete(stop))
}

async function notify(overrides = {}) {
  const nurse = await server.as('nurse')
  const sent = server.newCase(overrides)
  const { status, body } = await nurse.post('/cases', sent)
  expect(status).toBe(201)
  const read = async () => (await nurse.get(`/cases/${sent.id}`)).body
  const amend = async changes =>
    nurse.post('/cases', { ...sent, ...changes, version: (await read()).version })
  return { ...sent, ...body, nurse, read, amend }
}

// Makes the queue, as a server does before it takes cases.
beforeAll(async () => void (await (await startWorker({ url: 'http://127.0.0.1/no-cases-yet' }))()))

afterEach(async () => {
  await Promise.all([...running].map(stop => stop()))
  running.clear()
})

it('passes a case on once, with the token, and tells the phone', async () => {
  const receiver = await startReceiver()
  const sent = await notify()
  await sent.nurse.post('/cases', { ...sent, nurse: undefined, version: 0 })
  expect(await jobs()).toMatchObject([{ data: { caseId: sent.id, version: 1 } }])
  expect((await sent.read()).handoff).toBe('waiting')
  const { syncPoint } = (await sent.nurse.get('/cases?changedSince=start')).body

  await startWorker(receiver)
  await eventually(async () => expect(await jobs()).toEqual([]))
  expect((await sent.nurse.get(`/cases?changedSince=${syncPoint}`)).body.items).toMatchObject([
    { id: sent.id, version: 1, handoff: 'passedOn' },
  ])
  expect(receiver.requests).toMatchObject([{ headers: { authorization: 'Bearer secret-token' } }])
  expect(validationFaults(receiver.requests[0]!.bundle)).toEqual([])
  expect(await receiver.held('Condition')).toMatchObject([
    { id: sent.id, identifier: [{ value: sent.reference }], code: { text: 'Measles' } },
  ])
})

it('retries unaided after an outage, and after an answer that was lost', async () => {
  const receiver = await startReceiver()
  const [refused, unanswered] = [await notify(), await notify()]
  receiver.intercept = async (bundle, response) => {
    if (receiver.requests.length > 2) return
    if (conditionIn(bundle).id === refused.id) return response.writeHead(503).end()
    await receiver.store(bundle)
    response.destroy()
  }
  await startWorker(receiver)
  await allPassedOn()
  expect(receiver.requests).toHaveLength(4)
  for (const type of ['Condition', 'Patient', 'Provenance'])
    expect(await receiver.held(type)).toHaveLength(2)
  expect((await unanswered.read()).handoff).toBe('passedOn')
})

it('gives references while the receiver hangs, and goes on after a restart', async () => {
  const receiver = await startReceiver()
  receiver.intercept = () => new Promise(() => {})
  await notify()
  const stop = await startWorker(receiver)
  await eventually(() => expect(receiver.requests).toHaveLength(1))
  expect((await (await notify()).read()).handoff).toBe('waiting')
  await stop()

  receiver.intercept = undefined
  await startWorker(receiver)
  await allPassedOn()
  expect(await receiver.held('Condition')).toHaveLength(2)
})

it('sends each version once and in order, with several workers', async () => {
  const receiver = await startReceiver()
  const official = await server.as('official')
  const sent = []
  for (let count = 0; count < 6; count++) {
    const one = await notify({ notes: 'first' })
    await official.post(`/cases/${one.id}/return`, { reason: 'Check it', version: 1 })
    await one.amend({ notes: 'second' })
    await one.amend({ notes: 'third' })
    sent.push(one)
  }
  await Promise.all([1, 2, 3].map(() => startWorker(receiver)))
  await allPassedOn()

  for (const { id } of sent) {
    const bundles = receiver.requests.map(({ bundle }) => bundle)
    const ofCase = bundles.filter(bundle => conditionIn(bundle).id === id)
    expect(ofCase.map(versionIn)).toEqual([1, 3, 4])
    expect((await receiver.store(ofCase[0])).status).toBe(412)
  }
  expect((await receiver.held('Condition')).map(({ note }) => note[0].text)).toEqual(
    sent.map(() => 'third'),
  )
})

it('sends the cases that were accepted before there was a receiver', async () => {
  const [receiver, early] = [await startReceiver(), await startTestServer()]
  onTestFinished(early.close)
  const earlyMcr = commandLineOf(early)
  const nurse = await early.as('nurse')
  const sent = early.newCase()
  await nurse.post('/cases', sent)
  await nurse.post('/cases', { ...sent, version: 1, notes: 'amended' })
  expect((await earlyMcr('handoff status')).out).toMatch(/passes nothing on[^]*Waiting: 2/)
  expect((await earlyMcr('handoff retry')).code).toBe(0)

  // Only PostgreSQL can have several servers start on it at once.
  await Promise.all((onPostgres ? [1, 2, 3, 4] : [1]).map(() => startWorker(receiver, early)))
  await allPassedOn(earlyMcr)
  expect(receiver.requests.map(({ bundle }) => versionIn(bundle))).toEqual([1, 2])
})

it('sends past a refused case, says why it waits, and keeps no word of the patient', async () => {
  const receiver = await startReceiver()
  const refused = await notify({ patient: { surname: 'Tshabalala' } })
  const other = await notify()
  receiver.intercept = (bundle, response) =>
    conditionIn(bundle).id === refused.id && response.writeHead(422).end(JSON.stringify(bundle))
  const stop = await startWorker(receiver)
  await eventually(async () => expect(await jobs()).toMatchObject([{ state: 'retry' }]))
  await stop()

  const { out } = await mcr('handoff status')
  expect(out).toContain('Waiting: 1 version, the oldest since')
  expect(out).toContain(`The receiver answered 422. See ${refused.reference}`)
  expect((await other.read()).handoff).toBe('passedOn')
  expect(server.logs.join()).toContain(refused.id)
  expect(out + server.logs + JSON.stringify(await jobs())).not.toMatch(/Tshabalala|secret-token/)

  receiver.intercept = undefined
  await startWorker(receiver)
  await allPassedOn()
})

it('tries again at once on handoff retry', async () => {
  const receiver = await startReceiver()
  receiver.intercept = answerWith(401)
  await notify()
  await startWorker(receiver)
  await eventually(async () => expect(await jobs()).toMatchObject([{ state: 'retry' }]))
  await server.db.execute(sql`update pgboss.job set start_after = now() + interval '1 hour'`)
  receiver.intercept = undefined
  expect((await mcr('handoff retry')).out).toContain('1 version will be tried again')
  await allPassedOn()
})
