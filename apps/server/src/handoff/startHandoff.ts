import { setTimeout as pause } from 'node:timers/promises'
import type { FastifyBaseLogger } from 'fastify'
import PgBoss from 'pg-boss'
import type { Connection } from '../db/connection'
import { deliver } from './deliver'
import { installQueue } from './installQueue'
import { enqueueBacklog, HANDOFF_QUEUE, WAKE_RETRIES, type HandoffJob } from './queue'
import { HandoffFailure, type Receiver } from './receiver'

const JOBS_AT_ONCE = 8
const IDLE_PAUSE_MS = 1000
/** pg-boss doubles the wait after each failure without limit, so this sets the limit. */
const LONGEST_WAIT_MS = 60_000
const BACKLOG_CHECK_MS = 5 * 60_000
/** The backlog is queued in portions, so that a new case never waits behind all of it. */
const BACKLOG_PORTION = 500

/**
 * Passes accepted versions on until the function that it gives is called. Await it before taking
 * cases, since it makes the table that their jobs go in.
 */
export async function startHandoff(
  { db, executeSql }: Connection,
  { url, token }: Pick<Receiver, 'url' | 'token'>,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  const logFault = (err: unknown): void => log.error({ err }, 'The hand-off met a fault')
  const boss = new PgBoss({ db: { executeSql }, schedule: false, maintenanceIntervalSeconds: 15 })
  await installQueue(db, boss.on('error', logFault))

  const stop = new AbortController()
  const receiver = { url, token, stopping: stop.signal }
  let nextWake = 0
  let nextBacklogCheck = 0
  let backlogRemains = false

  async function runJob({ id, data }: PgBoss.Job<HandoffJob>): Promise<boolean> {
    try {
      await deliver(db, receiver, data)
      await boss.deleteJob(HANDOFF_QUEUE, id)
      return true
    } catch (error) {
      // The message of any other error may quote the case.
      const known = error instanceof HandoffFailure
      const cause = known ? error.message : 'A fault on this server. See its log'
      log.warn({ ...data, cause, err: known ? undefined : error }, 'A case was not passed on')
      await boss.fail(HANDOFF_QUEUE, id, { cause })
      return false
    }
  }

  /** True when there may be more to do at once. */
  async function work(): Promise<boolean> {
    if (Date.now() >= nextWake) {
      nextWake = Date.now() + LONGEST_WAIT_MS
      await db.execute(WAKE_RETRIES)
    }
    const jobs = await boss.fetch<HandoffJob>(HANDOFF_QUEUE, { batchSize: JOBS_AT_ONCE })
    if (jobs.length) {
      const passedOn = (await Promise.all(jobs.map(runJob))).includes(true)
      if (passedOn && backlogRemains) nextBacklogCheck = 0
      return passedOn
    }
    if (Date.now() < nextBacklogCheck) return false
    const { rows } = await db.execute(enqueueBacklog(BACKLOG_PORTION))
    nextBacklogCheck = Date.now() + BACKLOG_CHECK_MS
    backlogRemains = rows.length > 0
    return backlogRemains
  }

  // pg-boss's own workers leave a failed database call unhandled, which would end the process.
  const working = (async () => {
    while (!stop.signal.aborted)
      if (!(await work().catch(logFault)))
        await pause(IDLE_PAUSE_MS, null, { signal: stop.signal }).catch(() => null)
  })()

  return async () => {
    stop.abort()
    await working
    await boss.stop({ graceful: false })
  }
}
