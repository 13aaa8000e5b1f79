import { EventEmitter, once, setMaxListeners } from 'node:events'
import type { FastifyBaseLogger } from 'fastify'
import type { Connection } from '../db/connection'
import type { Handoff } from '../db/schema'
import { bundleFor } from './bundle'
import { readNotification } from './notification'
import { claimHandoffs, markFailed, markPassedOn } from './queue'
import { HandoffFailure, postBundle, type Receiver } from './receiver'

/** How many sends may follow the latest one that was answered. */
const SENDS_AHEAD = 8
/** A send that hangs keeps its socket until its deadline. */
const MOST_OPEN_SENDS = 2000
const PAUSE_MS = 1000

/**
 * Passes changes on until the function that it gives is called.
 *
 * The receiver's answers set the pace. A send stops taking up room once a later one is answered, so
 * one that hangs delays no other. While nothing is answered, a few more are tried after each pause.
 */
export async function startHandoff(
  { db }: Pick<Connection, 'db'>,
  { url, token }: Pick<Receiver, 'url' | 'token'>,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  const logFault = (err: unknown): void => log.error({ err }, 'The hand-off met a fault')
  const stop = new AbortController()
  setMaxListeners(MOST_OPEN_SENDS, stop.signal)
  const receiver = { url, token, stopping: stop.signal }
  const events = new EventEmitter()
  const openSends = new Set<Promise<unknown>>()
  let sendsStarted = 0
  let latestAnswered = 0

  /** True for an answer that settles something. Being refused again does not speed the rest up. */
  async function send(handoff: Handoff): Promise<boolean> {
    try {
      await postBundle(receiver, bundleFor(await readNotification(db, handoff), url))
      await markPassedOn(db, handoff)
      return true
    } catch (error) {
      // The message of any other error may quote the case.
      const known = error instanceof HandoffFailure
      const failure = known ? error : new HandoffFailure('A fault on this server. See its log')
      const { caseId, version } = handoff
      log.warn(
        { caseId, version, cause: failure.message, err: known ? undefined : error },
        'A case was not passed on',
      )
      await markFailed(db, handoff, failure)
      return failure.refused && !handoff.refused
    }
  }

  function start(handoff: Handoff): void {
    const number = ++sendsStarted
    const sending = send(handoff)
      .then(answered => {
        if (!answered) return
        latestAnswered = Math.max(latestAnswered, number)
        events.emit('wake')
      }, logFault)
      .finally(() => openSends.delete(sending))
    openSends.add(sending)
  }

  const pause = setInterval(() => {
    latestAnswered = sendsStarted
    events.emit('wake')
  }, PAUSE_MS)

  async function work(): Promise<void> {
    while (!stop.signal.aborted) {
      pause.refresh()
      const woken = once(events, 'wake')
      const room = Math.min(
        latestAnswered + SENDS_AHEAD - sendsStarted,
        MOST_OPEN_SENDS - openSends.size,
      )
      if (room > 0) await claimHandoffs(db, room).then(claimed => claimed.forEach(start), logFault)
      await woken
    }
  }

  const working = work()
  return async () => {
    stop.abort()
    events.emit('wake')
    await working
    clearInterval(pause)
    await Promise.all(openSends)
  }
}
