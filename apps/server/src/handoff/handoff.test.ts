import { sql } from 'drizzle-orm'
import { afterEach, expect, it, onTestFinished, vi } from 'vitest'
import { commandLineOf } from '../cli/test/commandLine'
import { handoffs } from '../db/schema'
import { startTestServer, useTestServer } from '../test/harness'
import { claimHandoffs } from './queue'
import { startHandoff } from './startHandoff'
import {
  conditionIn,
  extensionOf,
  startReceiver,
  validationFaults,
  versionIn,
} from './test/fhirReceiver'

// The server only needs to know that there is a receiver. Each test starts workers for its own.
const server = useTestServer({ env: { SURVEILLANCE_URL: 'http://127.0.0.1/set-by-each-test' } })
const mcr = commandLineOf(server)
const running = new Set<() => Promise<void>>()

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 15_000, interval: 25 })
const queue = () => server.db.select().from(handoffs).orderBy(handoffs.position)
const answerWith = status => (_bundle, response) => response.writeHead(status).end()
const statusSays = (words, run = mcr) =>
  eventually(async () => expect((await run('handoff status')).out).toContain(words))

async function startWorker({ url }, { connection, app } = server) {
  const stop = await startHandoff(connection, { url, token: 'secret-token' }, app.log)
  running.add(stop)
  return stop
}

/** Runs a worker until `mcr handoff status` has these words. */
async function workUntil(receiver, words = 'Waiting: 0') {
  const stop = await startWorker(receiver)
  await statusSays(words)
  await stop()
}

async function notify(overrides = {}, nurse?) {
  nurse ??= await server.as('nurse')
  const sent = server.newCase(overrides)
  const { status, body } = await nurse.post('/cases', sent)
  expect(status).toBe(201)
  const read = async () => (await nurse.get(`/cases/${sent.id}`)).body
  const amend = async changes => {
    const answer = await nurse.post('/cases', {
      ...sent,
      ...changes,
      version: (await read()).version,
    })
    expect(answer.status).toBe(200)
  }
  return { ...sent, ...body, sent, nurse, read, amend }
}

async function notifyMany(count, overrides = {}) {
  const nurse = await server.as('nurse')
  return Promise.all(Array.from({ length: count }, () => notify(overrides, nurse)))
}

afterEach(async () => {
  await Promise.all([...running].map(stop => stop()))
  running.clear()
  await server.db.delete(handoffs)
})

it('passes a case on once, with the token, and tells the phone', async () => {
  const receiver = await startReceiver()
  const { id, reference, sent, nurse, read } = await notify()
  await nurse.post('/cases', sent)
  expect((await read()).handoff).toBe('waiting')
  const { syncPoint } = (await nurse.get('/cases?changedSince=start')).body

  await workUntil(receiver)
  expect((await nurse.get(`/cases?changedSince=${syncPoint}`)).body.items).toMatchObject([
    { id, version: 1, handoff: 'passedOn' },
  ])
  expect(receiver.requests).toMatchObject([{ headers: { authorization: 'Bearer secret-token' } }])
  expect(validationFaults(receiver.requests[0]!.bundle)).toEqual([])
  expect(await receiver.held('Condition')).toMatchObject([
    { id, identifier: [{ value: reference }], code: { text: 'Measles' } },
  ])
})

it('retries unaided after an outage, and after an answer that was lost', async () => {
  const receiver = await startReceiver()
  const [unlucky, unanswered] = await notifyMany(2)
  receiver.intercept = async (bundle, response) => {
    if (receiver.requests.length > 2) return
    if (conditionIn(bundle).id === unlucky.id) return response.writeHead(503).end()
    await receiver.store(bundle)
    response.destroy()
  }
  await workUntil(receiver)
  expect(receiver.requests).toHaveLength(4)
  for (const type of ['Condition', 'Patient', 'Provenance'])
    expect(await receiver.held(type)).toHaveLength(2)
  expect((await unanswered.read()).handoff).toBe('passedOn')
})

it('sends each version once and in order, with several workers', async () => {
  const receiver = await startReceiver()
  const official = await server.as('official')
  const sent = await notifyMany(6, { notes: 'first' })
  for (const one of sent) {
    await official.post(`/cases/${one.id}/return`, { reason: 'Check it', version: 1 })
    await one.amend({ notes: 'second' })
    await one.amend({ notes: 'third' })
  }
  await Promise.all([1, 2, 3].map(() => workUntil(receiver)))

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

it('leaves alone what another process is sending, and takes it over if that one died', async () => {
  const receiver = await startReceiver()
  const claimed = await notify()
  await claimHandoffs(server.db, 1)
  await notify()
  await mcr('handoff retry')
  await workUntil(receiver, 'Passed on: 1')
  expect((await claimed.read()).handoff).toBe('waiting')

  await server.db.execute(sql`update handoffs set claimed_until = claimed_until - interval '61 s'`)
  await workUntil(receiver)
  expect(receiver.requests).toHaveLength(2)
})

it('sends the cases that were accepted before there was a receiver', async () => {
  const [receiver, early] = [await startReceiver(), await startTestServer()]
  onTestFinished(early.close)
  const earlyMcr = commandLineOf(early)
  const nurse = await early.as('nurse')
  const sent = early.newCase()
  await nurse.post('/cases', sent)
  await nurse.post('/cases', { ...sent, version: 1, notes: 'amended' })
  expect((await nurse.get(`/cases/${sent.id}`)).body.handoff).toBe('off')
  expect((await earlyMcr('handoff status')).out).toMatch(/passes nothing on[^]*Waiting: 2/)

  await startWorker(receiver, early)
  await statusSays('Waiting: 0', earlyMcr)
  expect(receiver.requests.map(({ bundle }) => versionIn(bundle))).toEqual([1, 2])
})

it.each([400, 412, 422])(
  'shows a case as refused after a %i, with no word of the patient',
  async code => {
    const receiver = await startReceiver()
    receiver.intercept = (bundle, response) => response.writeHead(code).end(JSON.stringify(bundle))
    const { id, reference, nurse, read } = await notify({ patient: { surname: 'Tshabalala' } })
    const { syncPoint } = (await nurse.get('/cases?changedSince=start')).body
    await workUntil(receiver, `Refused 1: The receiver answered ${code}. See ${reference}`)

    expect((await nurse.get(`/cases?changedSince=${syncPoint}`)).body.items).toMatchObject([
      { id, handoff: 'refused' },
    ])
    const { out } = await mcr('handoff status')
    expect(out).toMatch(/Passed on: 0 versions\nWaiting: 1 version, the oldest since/)
    expect(server.logs.join()).toContain(id)
    expect(out + server.logs + JSON.stringify(await queue())).not.toMatch(/Tshabalala|secret-token/)

    receiver.intercept = undefined
    expect((await mcr('handoff retry')).out).toContain('1 version will be tried again')
    await workUntil(receiver)
    expect((await read()).handoff).toBe('passedOn')
  },
)

it.each([
  [401, 'waiting', 60],
  [503, 'waiting', 60],
  [422, 'refused', 900],
])('after many a %i shows %s, and tries every %i s', async (code, handoff, seconds) => {
  const receiver = await startReceiver()
  receiver.intercept = answerWith(code)
  const { read } = await notify()
  await server.db.update(handoffs).set({ tries: 5000 })
  await workUntil(receiver, `answered ${code}`)
  expect((await read()).handoff).toBe(handoff)
  expect((+(await queue())[0]!.dueAt - Date.now()) / 1000).toBeCloseTo(seconds, -1.5)
})

it('sends the correction of a refused version, and then never that version', async () => {
  const receiver = await startReceiver()
  receiver.intercept = (bundle, response) =>
    versionIn(bundle) === 1 && response.writeHead(422).end()
  const { amend, read } = await notify()
  await workUntil(receiver, 'Refused 1')
  await amend({ notes: 'corrected' })
  expect((await read()).handoff).toBe('waiting')
  await mcr('handoff retry')
  await workUntil(receiver)
  expect(receiver.requests.map(({ bundle }) => versionIn(bundle))).toEqual([1, 2])
})

it('sends good cases past many that are refused or hang, and goes on after a restart', async () => {
  const receiver = await startReceiver()
  await notifyMany(75)
  receiver.intercept = (_bundle, response) => {
    if (receiver.requests.length % 3 === 1) return response.writeHead(422).end()
    if (receiver.requests.length % 3 === 2) return new Promise(() => {})
  }
  await workUntil(receiver, 'Passed on: 25')
  expect((await mcr('handoff status')).out).not.toContain('did not answer in time')

  receiver.intercept = undefined
  await mcr('handoff retry')
  await workUntil(receiver)
  expect(await receiver.held('Condition')).toHaveLength(75)
})

it('sends a new case ahead of a backlog', async () => {
  await notifyMany(10)
  const { id } = await notify()
  expect(await claimHandoffs(server.db, 1)).toMatchObject([{ caseId: id }])
})

it('delivers a death whose version number the receiver had before a restore', async () => {
  const receiver = await startReceiver()
  const { id, diagnosisDate, amend } = await notify()
  await amend({ notes: 'second' })
  await amend({ notes: 'third' })
  await workUntil(receiver)
  await server.db.execute(sql`update cases set version = 1, content_version = 1 where id = ${id}`)
  for (const table of [sql`handoffs`, sql`case_events`, sql`case_versions`])
    await server.db.execute(sql`delete from ${table} where case_id = ${id} and version > 1`)

  await amend({ outcome: 'died', dateOfDeath: diagnosisDate })
  await workUntil(receiver)
  expect(receiver.requests.map(({ bundle }) => versionIn(bundle))).toEqual([1, 2, 3, 2])
  expect(await receiver.held('Patient')).toMatchObject([{ deceasedDateTime: diagnosisDate }])
})

it('does not undo a later version with one that a restored database still had queued', async () => {
  const receiver = await startReceiver()
  await (await notify({ notes: 'first' })).amend({ notes: 'second' })
  await workUntil(receiver)
  await server.db.execute(sql`delete from handoffs where version = 2`)
  await server.db.update(handoffs).set({ passedOnAt: null })

  await workUntil(receiver)
  expect(receiver.requests).toHaveLength(3)
  expect(await receiver.held('Condition')).toMatchObject([{ note: [{ text: 'second' }] }])
})

it('resends the latest version of what 0.2.1 marked, or of every case', async () => {
  const [marked] = await notifyMany(2)
  await marked.amend({ notes: 'second' })
  await workUntil(await startReceiver())
  await server.db.execute(sql`update handoffs set unconfirmed = true where case_id = ${marked.id}`)
  await statusSays('not known to have arrived: 1 case')

  const receiver = await startReceiver()
  expect((await mcr('handoff resend')).out).toContain('1 case will be sent again')
  await workUntil(receiver)
  expect(receiver.requests.map(({ bundle }) => versionIn(bundle))).toEqual([2])
  expect((await mcr('handoff status')).out).not.toContain('0.2.1')

  await mcr('handoff resend --all')
  await workUntil(receiver)
  expect(await receiver.held('Condition')).toHaveLength(2)
})

async function verdictAt(receiver, id) {
  await workUntil(receiver)
  expect(receiver.requests.flatMap(({ bundle }) => validationFaults(bundle))).toEqual([])
  const condition = (await receiver.held('Condition')).find(resource => resource.id === id)
  return {
    version: extensionOf(condition, 'case-version').valueInteger,
    status: condition.verificationStatus.coding[0].code,
    classification: extensionOf(condition, 'classification').valueCode,
    reason: extensionOf(condition, 'classification-reason')?.valueString,
    duplicateOf: extensionOf(condition, 'duplicate-of')?.valueIdentifier.value,
  }
}

it('passes on each decision and its lapse, though a decision raises no version', async () => {
  const [receiver, official] = [await startReceiver(), await server.as('official')]
  const [{ id, amend }, kept] = await notifyMany(2)
  const after = async decision => {
    await official.post(`/cases/${id}/classify`, { version: 1, ...decision })
    return verdictAt(receiver, id)
  }
  expect(await verdictAt(receiver, id)).toEqual({
    version: 1,
    status: 'provisional',
    classification: 'suspected',
  })
  expect(await after({ classification: 'confirmed' })).toMatchObject({
    version: 1,
    status: 'confirmed',
  })
  expect(await after({ classification: 'duplicate', duplicateOf: kept.id })).toMatchObject({
    status: 'entered-in-error',
    duplicateOf: kept.reference,
  })
  expect(await after({ classification: 'notACase', reason: 'Heat rash' })).toEqual({
    version: 1,
    status: 'refuted',
    classification: 'notACase',
    reason: 'Heat rash',
  })
  await amend({ specimenTaken: true, labResult: 'positive' })
  expect(await verdictAt(receiver, id)).toEqual({
    version: 2,
    status: 'confirmed',
    classification: 'confirmed',
  })
})

it('tells the receiver of a withdrawal, and of its undoing', async () => {
  const receiver = await startReceiver()
  const { id, amend } = await notify({ format: 2 })
  await workUntil(receiver)
  await amend({ withdrawalReason: 'Wrong patient' })
  expect(await verdictAt(receiver, id)).toMatchObject({ status: 'entered-in-error' })
  await amend({ withdrawalReason: null })
  expect(await verdictAt(receiver, id)).toMatchObject({ status: 'provisional' })
})

it('passes on a case that was handed in only once an official has classified it', async () => {
  const receiver = await startReceiver()
  const leaver = await server.asNew('nurse', ['DEMO-CLINIC'])
  await mcr(['users', 'suspend', leaver.user.username, '--yes'])
  const handedIn = server.newCase()
  await leaver.post('/cases/hand-in', { cases: [handedIn], leftBehind: 0 })
  const other = await notify()
  await workUntil(receiver, 'Passed on: 1')
  expect(receiver.requests.map(({ bundle }) => conditionIn(bundle).id)).toEqual([other.id])
  await statusSays('Unverified, and waiting for an official: 1')

  const official = await server.as('official')
  await official.post(`/cases/${handedIn.id}/classify`, { version: 1, classification: 'probable' })
  expect(await verdictAt(receiver, handedIn.id)).toMatchObject({ classification: 'probable' })
})
