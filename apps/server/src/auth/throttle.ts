import { and, eq, lt, or, sql, sum } from 'drizzle-orm'
import type { Context } from '../context'
import type { Db } from '../db/connection'
import { signInFailures } from '../db/schema'
import { digest } from '../digest'
import { problems } from '../http/problems'

/** Guesses are counted for each pair, so nobody's failures make anybody else wait. */
interface Guesser {
  usernameDigest: string
  source: string
}

const FREE_GUESSES = 5
/** Past this many for a username or a source in all, each of its pairs gets one free guess. */
const CAMPAIGN_GUESSES = 50
const FIRST_WAIT_SECONDS = 2
const LONGEST_WAIT_SECONDS = 15 * 60
const MEMORY_MS = 60 * 60_000

const { usernameDigest, source, failures, lastAt } = signInFailures

const isPair = (guesser: Guesser) =>
  and(eq(usernameDigest, guesser.usernameDigest), eq(source, guesser.source))

async function secondsToWait(db: Db, guesser: Guesser, now: Date): Promise<number> {
  const [pair] = await db.select().from(signInFailures).where(isPair(guesser))
  if (!pair) return 0
  const [related] = await db
    .select({ failures: sum(failures).mapWith(Number) })
    .from(signInFailures)
    .where(or(eq(usernameDigest, guesser.usernameDigest), eq(source, guesser.source)))
  const free = (related?.failures ?? 0) > CAMPAIGN_GUESSES ? 1 : FREE_GUESSES
  if (pair.failures < free) return 0
  const wait = Math.min(FIRST_WAIT_SECONDS * 2 ** (pair.failures - free), LONGEST_WAIT_SECONDS)
  return Math.ceil(wait - (now.getTime() - pair.lastAt.getTime()) / 1000)
}

async function refuseIfWaiting(db: Db, guesser: Guesser, now: Date): Promise<void> {
  const seconds = await secondsToWait(db, guesser, now)
  if (seconds > 0) throw problems.tooManyAttempts(seconds)
}

/** Takes one pair's guesses in turn, so that a burst learns no more than a slow run would. */
async function settleGuess(db: Db, guesser: Guesser, right: boolean, now: Date): Promise<void> {
  await db.delete(signInFailures).where(lt(lastAt, new Date(now.getTime() - MEMORY_MS)))
  await db.transaction(async tx => {
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext(${guesser.usernameDigest}), hashtext(${guesser.source}))`,
    )
    await refuseIfWaiting(tx, guesser, now)
    if (right) await tx.delete(signInFailures).where(isPair(guesser))
    else
      await tx
        .insert(signInFailures)
        .values({ ...guesser, failures: 1, lastAt: now })
        .onConflictDoUpdate({
          target: [usernameDigest, source],
          set: { failures: sql`${failures} + 1`, lastAt: now },
        })
  })
}

/** Gives what `check` finds, which is nothing for a wrong guess. Too many of those get a 429. */
export async function throttledGuess<Found>(
  { db, now }: Context,
  guesser: Guesser,
  check: () => Promise<Found>,
): Promise<Found> {
  await refuseIfWaiting(db, guesser, now())
  const found = await check()
  await settleGuess(db, guesser, Boolean(found), now())
  return found
}

/** Whoever forgot her password has guessed at it, and must not wait to use the new one. */
export async function forgetGuesses(db: Db, username: string): Promise<void> {
  await db.delete(signInFailures).where(eq(usernameDigest, digest(username)))
}
