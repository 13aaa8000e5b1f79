import type { FastifyRequest } from 'fastify'
import { availableParallelism } from 'node:os'
import pLimit from 'p-limit'
import { problems } from '../http/problems'
import { networkOf } from '../http/rateLimit'

/**
 * Argon2 runs on the four threads that also inflate gzipped cases. It gets at most two of them, and
 * at most half of the cores. The threads belong to the process, so this queue does too.
 */
const queue = pLimit(availableParallelism() < 4 ? 1 : 2)

export const MOST_WAITING = 500
/** One flooding address leaves room for everyone else. */
export const MOST_WAITING_FROM_ONE = 200
/** On a slow machine, the last in line is told to come back before her phone gives up. */
const LONGEST_WAIT_MS = 10_000

const tooBusy = (): Error => problems.tryLater('Many people are signing in. Try again in 10 s.', 10)

const waitingFrom = new Map<string, number>()

/** Runs a request's work on passwords when its turn comes. `work` must not queue again. */
export async function inPasswordQueue<Result>(
  request: FastifyRequest,
  work: () => Promise<Result>,
): Promise<Result> {
  const caller = request.claims?.sub ?? networkOf(request)
  const waiting = (): number => waitingFrom.get(caller) ?? 0
  if (queue.pendingCount >= MOST_WAITING || waiting() >= MOST_WAITING_FROM_ONE) throw tooBusy()
  const deadline = performance.now() + LONGEST_WAIT_MS
  waitingFrom.set(caller, waiting() + 1)
  try {
    return await queue(() => (performance.now() < deadline ? work() : Promise.reject(tooBusy())))
  } finally {
    if (waiting() > 1) waitingFrom.set(caller, waiting() - 1)
    else waitingFrom.delete(caller)
  }
}
