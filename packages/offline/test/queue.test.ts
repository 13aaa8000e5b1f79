import { MAX_BATCH_CASES } from '@mcr/domain'
import { describe, expect, it, vi } from 'vitest'
import { ApiError, ConnectionError, MAX_TRIES } from '../src'
import { HOUR, MINUTE, SECOND } from '../src/time'
import { holdAnswers, ward } from './ward'

const moves = ({ events }) => events.map(({ toStatus }) => toStatus)

describe('submitting', () => {
  it('queues a case offline, and sends it when the connection returns', async () => {
    const { phone, server, now } = await ward()
    const [id] = await phone.queue(1)
    expect(phone.statuses()).toEqual(['queued'])
    expect(server.cases.size).toBe(0)

    await phone.connect()
    const sent = await phone.find(id)
    expect(sent).toMatchObject({ status: 'submitted', version: 1, handoff: 'off' })
    expect(sent.reference).toBe(server.cases.get(id).reference)
    expect(moves(sent)).toEqual(['draft', 'queued', 'submitting', 'submitted'])
    expect(phone.holds()).toMatchObject({ open: [], progress: null, lastSentAt: now() })
  })

  it('sends a case at once when online, without queueing it', async () => {
    const { phone } = await ward()
    expect(moves(await phone.find(await phone.notify()))).toEqual([
      'draft',
      'submitting',
      'submitted',
    ])
  })

  it('refuses an invalid form by field, and keeps the draft', async () => {
    const { phone } = await ward()
    const id = await phone.draft('Mokoena', { diagnosisDate: '' })
    await expect(phone.submit(id)).rejects.toMatchObject({
      fields: { diagnosisDate: 'Enter the diagnosis date' },
    })
    expect(phone.statuses()).toEqual(['draft'])
  })

  it('sends a case submitted while another is in flight, with no further trigger', async () => {
    const { phone, server } = await ward()
    const release = holdAnswers(server, 'sendCase')
    const ids = [await phone.notify(), await phone.notify()]
    expect(server.cases.size).toBe(1)
    await release()
    expect([...server.cases.keys()]).toEqual(ids)
  })

  it('makes one case and one chain of events from five presses at once on slow storage', async () => {
    const { phone, server } = await ward()
    const { setItem } = phone.storage
    phone.storage.setItem = (key, value) =>
      new Promise(resolve => setTimeout(resolve, 3)).then(() => setItem(key, value))
    const [id, form] = [crypto.randomUUID(), phone.form()]
    const fiveTimes = press => Promise.all(Array.from({ length: 5 }, press))
    await Promise.all([
      fiveTimes(() => phone.workspace().saveEdit(id, form, 'review')),
      fiveTimes(() => phone.workspace().submit(id)),
    ])
    await vi.waitFor(() => expect(phone.holds().open).toEqual([]))
    expect([...server.cases.values()]).toMatchObject([{ id, version: 1 }])
    expect(moves(await phone.find(id))).toEqual(['draft', 'submitting', 'submitted'])
  })

  it('sends in the order of creation, not of submitting', async () => {
    const { phone, server } = await ward()
    await phone.disconnect()
    const ids = [await phone.draft(), await phone.draft(), await phone.draft()]
    for (const id of ids.toReversed()) await phone.submit(id)
    await phone.restart()
    await phone.connect()
    expect([...server.cases.keys()]).toEqual(ids)
  })

  it('queues again a case that was in flight when the app was killed, and stores it once', async () => {
    const { phone, server } = await ward()
    const release = holdAnswers(server, 'sendCase')
    const id = await phone.notify()
    phone.kill()
    await release()
    await phone.disconnect()
    await phone.restart()
    expect(await phone.find(id)).toMatchObject({ status: 'queued', tries: 0 })
    await phone.connect()
    expect(await phone.find(id)).toMatchObject({ status: 'submitted', version: 1 })
    expect(server.cases.size).toBe(1)
  })
})

describe('an answer', () => {
  it('leaves the case on the phone, whichever write the app dies at', async () => {
    for (let writes = 0, died = true; died; writes++) {
      const { phone } = await ward()
      const [id] = await phone.queue(1)
      phone.killAfterWrites(writes)
      await phone.connect()
      died = !phone.isAlive()
      await phone.disconnect()
      await phone.restart()
      expect(await phone.find(id)).toMatchObject({ id })
    }
  })

  it('of 422 fails that case alone, and the others go in order', async () => {
    const { phone, server } = await ward()
    const ids = await phone.queue(5)
    server.answerNext('ok', 422)
    await phone.connect()
    expect([...server.cases.keys()]).toEqual(ids.toSpliced(1, 1))
    expect(phone.holds().open).toMatchObject([
      {
        id: ids[1],
        status: 'failed',
        lastError: 'Check the case. Diagnosis date cannot be in the future',
        fieldErrors: { diagnosisDate: 'Diagnosis date cannot be in the future' },
      },
    ])
    expect(phone.announcements).toEqual([{ kind: 'failed', count: 1 }])
  })

  it('of 403 fails the case and wipes nothing', async () => {
    const { phone, server } = await ward()
    server.answerNext(403)
    const id = await phone.notify()
    expect(await phone.find(id)).toMatchObject({
      status: 'failed',
      lastError: 'Your role does not allow this',
    })
    expect(phone.wiped).toEqual([])
  })

  it('of 409 with no copy in it counts as submitted once the case is fetched', async () => {
    const { phone, server } = await ward()
    server.answerNext(409)
    const id = await phone.notify()
    expect(await phone.find(id)).toMatchObject({
      status: 'submitted',
      reference: server.cases.get(id).reference,
      conflict: null,
    })
  })

  it('of 401 on the third of five shows Sign-in, uses no try, and the rest go afterwards', async () => {
    const { phone, server } = await ward()
    const ids = await phone.queue(5)
    const workspace = phone.workspace()
    server.answerNext('ok', 'ok', 401)
    await phone.connect()
    expect(phone.shows()).toMatchObject({ gate: 'signIn' })
    expect(phone.holds().needsSignIn).toBe(true)
    expect(phone.holds().open.map(({ status, tries }) => [status, tries])).toEqual(
      ids.map(() => ['queued', 0]),
    )

    await phone.signIn()
    expect(phone.workspace()).toBe(workspace)
    expect([...server.cases.values()]).toMatchObject(ids.map(id => ({ id, version: 1 })))
    expect(phone.holds().open).toEqual([])
  })

  it('of 429 holds the whole queue until Retry-After, and uses no try', async () => {
    const { phone, server, pass, now } = await ward()
    await phone.queue(MAX_BATCH_CASES + 1)
    server.answerNext(429)
    await phone.connect()
    for (const waiting of phone.holds().open)
      expect(waiting).toMatchObject({ status: 'queued', tries: 0, nextTryAt: now() + 2 * MINUTE })
    await pass(2 * MINUTE - SECOND)
    expect(server.cases.size).toBe(0)
    await pass(SECOND)
    expect(server.cases.size).toBe(MAX_BATCH_CASES + 1)
  })
})

describe('backing off', () => {
  it.each([500, 'timeout'] as const)(
    'after %s waits 30 s, 2 min, 10 min and 10 min, then fails',
    async answer => {
      const { phone, server, pass, now } = await ward()
      server.answerNext(...Array(MAX_TRIES).fill(answer))
      const id = await phone.notify()
      for (const [at, wait] of [30 * SECOND, 2 * MINUTE, 10 * MINUTE, 10 * MINUTE].entries()) {
        const waiting = { status: 'queued', tries: at + 1, nextTryAt: now() + wait }
        await pass(wait - 1)
        expect(await phone.find(id)).toMatchObject({ ...waiting, lastError: expect.any(String) })
        await pass(1)
      }
      await pass(HOUR)
      expect(await phone.find(id)).toMatchObject({ status: 'failed', tries: MAX_TRIES })

      server.answerNext(answer)
      await phone.retry(id)
      expect(await phone.find(id)).toMatchObject({ status: 'queued', tries: 1 })
    },
  )

  it('keeps cases queued, with the error, when Submit all meets a server that hangs', async () => {
    const { phone, server, now } = await ward()
    server.answerNext(422, 422, 422)
    for (let count = 0; count < 3; count++) await phone.notify()
    server.answerNext(...Array(10).fill('timeout'))
    await phone.does(phone.workspace().submitAll())
    const lastError = 'The server did not answer'
    const waiting = { status: 'queued', tries: 1, lastError, nextTryAt: now() + 30 * SECOND }
    expect(phone.holds().open).toMatchObject([waiting, waiting, waiting])
  })

  it('spends no try on taps or on a flapping signal, and then goes by itself', async () => {
    const { phone, server, pass, now } = await ward()
    server.answerNext(...Array(13).fill(500))
    const id = await phone.notify()
    for (let count = 0; count < 6; count++) {
      await phone.does(phone.workspace().submitAll())
      await phone.disconnect()
      await phone.connect()
    }
    const waiting = { status: 'queued', tries: 1, nextTryAt: now() + 30 * SECOND }
    expect(await phone.find(id)).toMatchObject(waiting)
    await pass(30 * SECOND)
    expect(server.cases.size).toBe(1)
  })

  it('does not hold up the cases behind a waiting one', async () => {
    const { phone, server } = await ward()
    server.answerNext(500)
    await phone.notify()
    const later = await phone.notify()
    expect([...server.cases.keys()]).toEqual([later])
  })

  it.each([
    ['reconnecting', phone => phone.disconnect().then(() => phone.connect())],
    ['Submit all', phone => phone.does(phone.workspace().submitAll())],
    ['Retry', phone => phone.retry(phone.holds().open[0].id)],
  ])('is cut short by %s', async (_, act) => {
    const { phone, server } = await ward()
    server.answerNext(500)
    await phone.notify()
    await act(phone)
    expect(server.cases.size).toBe(1)
  })

  it('leaves a failed case failed when its edit is not valid yet', async () => {
    const { phone, server } = await ward()
    server.answerNext(422)
    const id = await phone.notify()
    await phone.edit(id, { diagnosisDate: '31/02' })
    await phone.does(phone.workspace().submitAll())
    const failed = await phone.find(id)
    expect(failed).toMatchObject({ status: 'failed', form: { diagnosisDate: '31/02' } })
    expect(failed.lastError).toBe(failed.fieldErrors.diagnosisDate)
    expect(server.cases.size).toBe(0)
  })
})

describe('batches', () => {
  it('carry 50 cases at most, and report progress', async () => {
    const { phone, server } = await ward()
    await phone.queue(120)
    const sendBatch = vi.spyOn(server, 'sendBatch')
    const progress = new Set()
    phone.workspace().state.subscribe(state => progress.add(state.progress))
    await phone.connect()
    expect(sendBatch.mock.calls.map(([, cases]) => cases.length)).toEqual([50, 50, 20])
    expect([...progress].filter(Boolean)).toEqual([0, 50, 100].map(done => ({ done, total: 120 })))
  })

  it('count each case once, however long the sends hang', async () => {
    const { phone, server, pass } = await ward()
    await phone.queue(5)
    const hang = () =>
      new Promise<never>((_, reject) =>
        phone.clock.after(16 * SECOND, () => reject(new ConnectionError('unanswered'))),
      )
    Object.assign(server, { sendCase: hang, sendBatch: hang })
    const totals = new Set<number>()
    phone.workspace().state.subscribe(({ progress }) => totals.add(progress?.total ?? 0))
    await phone.connect()
    for (let count = 0; count < 8; count++) await pass(16 * SECOND)
    expect(Math.max(...totals)).toBe(5)
    expect(phone.holds().open.map(({ tries }) => tries)).toEqual([1, 1, 1, 1, 1])
  })

  it('shrink on a link too slow for them, and cost no case a try', async () => {
    const { phone, server } = await ward()
    const ids = await phone.queue(30)
    const { sendBatch } = server
    server.sendBatch = (token, cases) =>
      cases.length > 4 ? Promise.reject(new ConnectionError('unanswered')) : sendBatch(token, cases)
    const tries = new Set()
    phone.workspace().state.subscribe(({ open }) => open.forEach(({ tries: n }) => tries.add(n)))
    await phone.connect()
    expect([...server.cases.keys()]).toEqual(ids)
    expect([...tries]).toEqual([0])
  })

  it('single out a case that breaks any request it is in', async () => {
    const { phone, server } = await ward()
    const ids = await phone.queue(12)
    const fault = new ApiError(500, { code: 'fault', message: 'Fault' })
    for (const method of ['sendCase', 'sendBatch']) {
      const send = server[method]
      server[method] = (token, sent) =>
        [sent].flat().some(({ id }) => id === ids[4]) ? Promise.reject(fault) : send(token, sent)
    }
    await phone.connect()
    expect([...server.cases.keys()]).toEqual(ids.toSpliced(4, 1))
    expect(phone.holds().open).toMatchObject([{ id: ids[4], status: 'queued', tries: 1 }])
  })
})

describe('the connection', () => {
  it('costs no try when it is lost, and is found again within 2 s with no word from the system', async () => {
    const { phone, server, pass } = await ward()
    server.reachable = false
    const id = await phone.notify()
    expect(await phone.find(id)).toMatchObject({ status: 'queued', tries: 0, lastError: null })
    expect(phone.shows().online).toBe(false)
    await pass(HOUR)
    server.reachable = true
    await pass(2 * SECOND)
    expect(server.cases.size).toBe(1)
  })

  it('is found again while an earlier probe still hangs', async () => {
    const { phone, server, pass } = await ward()
    await phone.queue(1)
    const { health } = server
    server.health = () => new Promise(() => undefined)
    await phone.connect()
    server.health = health
    await pass(2 * SECOND)
    expect(server.cases.size).toBe(1)
  })

  it('is found even when the system wrongly reports no network', async () => {
    const { phone, server, pass } = await ward()
    await phone.queue(1)
    server.reachable = true
    await pass(30 * SECOND)
    expect(server.cases.size).toBe(1)
  })

  it('does not wait out a send that the network dropped', async () => {
    const { phone, server } = await ward()
    vi.spyOn(server, 'sendCase').mockReturnValueOnce(new Promise(() => undefined))
    await phone.notify()
    await phone.notify()
    await phone.disconnect()
    expect(phone.statuses()).toEqual(['queued', 'queued'])
    await phone.connect()
    expect(server.cases.size).toBe(2)
  })

  it('costs no try when a timeout comes with the server out of reach', async () => {
    const { phone, server } = await ward()
    server.health = () => Promise.reject(new ConnectionError('unanswered'))
    server.answerNext('timeout')
    expect(await phone.find(await phone.notify())).toMatchObject({ status: 'queued', tries: 0 })
    expect(phone.shows().online).toBe(false)
  })

  it('is tried less and less often where /health passes and sends do not', async () => {
    const { phone, server, pass } = await ward()
    const sendCase = vi.spyOn(server, 'sendCase').mockRejectedValue(new ConnectionError('lost'))
    await phone.notify()
    for (let second = 0; second < 600; second++) await pass(SECOND)
    expect(sendCase.mock.calls.length).toBeLessThan(20)
  })

  it('that breaks on one case alone still carries the others', async () => {
    const { phone, server, pass } = await ward()
    const ids = await phone.queue(3)
    for (const method of ['sendCase', 'sendBatch']) {
      const send = server[method]
      server[method] = (token, sent) =>
        [sent].flat().some(({ id }) => id === ids[0])
          ? Promise.reject(new ConnectionError('lost'))
          : send(token, sent)
    }
    await phone.connect()
    for (let second = 0; second < 120; second++) await pass(SECOND)
    expect([...server.cases.keys()]).toEqual(ids.slice(1))
  })

  it('keeps a case small however often it breaks', async () => {
    const { phone, server } = await ward()
    const sendCase = vi.spyOn(server, 'sendCase').mockRejectedValue(new ConnectionError('lost'))
    const id = await phone.notify()
    for (let count = 0; count < 300; count++) await phone.connect()
    const { events } = await phone.find(id)
    expect(events.length).toBeLessThanOrEqual(200)
    expect(events.slice(1).map(event => event.fromStatus)).toEqual(moves({ events }).slice(0, -1))
    sendCase.mockRestore()
    await phone.connect()
    expect(server.cases.size).toBe(1)
  })
})

describe('the reason why a case is not sent', () => {
  const databaseDown = new ApiError(503, { code: 'unavailable', message: 'Try later.' })

  it.each([
    ['is frozen, or its gateway says 502', new ConnectionError('unanswered')],
    ['has lost its database', databaseDown],
  ])('is that the server is not answering when it %s, and Retry works', async (_, error) => {
    const { phone, server } = await ward()
    const broken = ['health', 'sendCase'].map(call =>
      vi.spyOn(server, call).mockRejectedValue(error),
    )
    const id = await phone.notify()
    await phone.restart()
    expect(await phone.whyNotSent(id)).toEqual({
      code: 'notAnswering',
      message: 'The server is not answering. The app keeps trying.',
    })
    expect((await phone.find(id)).tries).toBe(0)
    for (const spy of broken) spy.mockRestore()
    await phone.retry(id)
    expect(await phone.whyNotSent(id)).toBeNull()
  })

  it('is the present cause, not an earlier one', async () => {
    const { phone, server, pass } = await ward()
    server.answerNext(429)
    const id = await phone.notify()
    const reason = async () => (await phone.whyNotSent(id)).message
    expect(await reason()).toBe('The server is busy. Next try in 2:00.')

    vi.spyOn(server, 'sendCase').mockRejectedValueOnce(new ConnectionError('lost'))
    await pass(2 * MINUTE)
    expect(await reason()).toMatch(
      /^The server is not answering, or this network does not reach it/,
    )

    server.answerNext(500)
    await pass(2 * SECOND)
    expect(await reason()).toBe('The server had a fault. Try 2 of 5 in 0:30.')
    await phone.disconnect()
    expect(await reason()).toBe('Waiting for a connection.')
    await pass(13 * HOUR)
    await phone.connect()
    expect(await reason()).toBe('Waiting for you to sign in.')
  })

  it('tells a refusal from tries that ran out, also after a restart', async () => {
    const { phone, server, pass } = await ward()
    server.answerNext(403, ...Array(MAX_TRIES).fill('timeout'))
    const ids = [await phone.notify(), await phone.notify()]
    for (let wait = 1; wait < MAX_TRIES; wait++) await pass(10 * MINUTE)
    await phone.restart()
    expect(await Promise.all(ids.map(phone.whyNotSent))).toEqual([
      { code: 'refused', message: 'Your role does not allow this.' },
      { code: 'gaveUp', message: 'The server did not answer. After 5 tries, it waits for Retry.' },
    ])
  })
})

describe('the background task', () => {
  it('sends what is due without unlocking', async () => {
    const { phone, server } = await ward()
    await phone.queue(2)
    server.reachable = true
    const device = phone.launch()
    await device.sendInBackground()
    expect(server.cases.size).toBe(2)
    expect(device.state.getState()).toMatchObject({ gate: 'unlock', workspace: null })
  })

  it('shares the run of an app that is open', async () => {
    const { phone, server } = await ward()
    await phone.queue(1)
    const sendCase = vi.spyOn(server, 'sendCase')
    await Promise.all([phone.connect(), phone.device.sendInBackground()])
    expect(sendCase).toHaveBeenCalledOnce()
  })
})
