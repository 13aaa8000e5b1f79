import type { Credentials } from '@mcr/domain'
import type { FastifyRequest } from 'fastify'
import type { Account } from '../access/actor'
import { recordAudit } from '../audit/trail'
import type { Context } from '../context'
import { digest } from '../digest'
import { problems } from '../http/problems'
import { networkOf } from '../http/rateLimit'
import { inPasswordQueue } from './passwordQueue'
import { passwordMatches } from './passwords'
import { throttledGuess } from './throttle'
import { passwordMark } from './tokens'

/** Counts as a guess. `account` is undefined when no one has the username. */
export function isRightPassword(
  context: Context,
  request: FastifyRequest,
  { username, password }: Credentials,
  account: Account | undefined,
): Promise<boolean> {
  const { claims } = request
  // A phone that shows this user's earlier token is counted apart from its shared address.
  const ownPhone = account && claims?.sub === account.id && claims.mark === passwordMark(account)
  const source = ownPhone ? digest(claims) : networkOf(request)
  return throttledGuess(context, { usernameDigest: digest(username), source }, () =>
    passwordMatches(account?.passwordHash, password),
  )
}

/** Asks a signed-in user for her password again. A wrong one is a 422, since a 401 signs her out. */
export async function confirmPassword(
  context: Context,
  request: FastifyRequest,
  password: string,
  field: string,
): Promise<void> {
  const { account } = request.actor
  const right = await inPasswordQueue(request, () =>
    isRightPassword(context, request, { username: account.username, password }, account),
  )
  if (right) return
  await recordAudit(context.db, { ...request.stamp, action: 'password.refused' })
  throw problems.invalid({ [field]: 'Password incorrect' })
}
