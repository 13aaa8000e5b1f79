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

/** The last in line is answered well before a phone gives up. */
export const MOST_WAITING = 500
/** One flooding address leaves room for everyone else. */
export const MOST_WAITING_FROM_ONE = 200
const RETRY_SECONDS = 10

const waitingFrom = new Map<string, number>()

/** Runs a request's work on passwords when its turn comes. `work` must not queue again. */
export async function inPasswordQueue<Result>(
  request: FastifyRequest,
  work: () => Promise<Result>,
): Promise<Result> {
  const caller = request.claims?.sub ?? networkOf(request)
  const waiting = (): number => waitingFrom.get(caller) ?? 0
  if (queue.pendingCount >= MOST_WAITING || waiting() >= MOST_WAITING_FROM_ONE)
    throw problems.tryLater(
      `Many people are signing in. Try again in ${RETRY_SECONDS} s.`,
      RETRY_SECONDS,
    )
  waitingFrom.set(caller, waiting() + 1)
  try {
    return await queue(work)
  } finally {
    if (waiting() > 1) waitingFrom.set(caller, waiting() - 1)
    else waitingFrom.delete(caller)
  }
}
