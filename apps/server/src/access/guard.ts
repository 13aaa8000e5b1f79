import type { Permission } from '@mcr/domain'
import type { FastifyRequest } from 'fastify'
import type { Stamp } from '../audit/trail'
import { passwordMark, type Claims } from '../auth/tokens'
import type { Context } from '../context'
import type { Api } from '../http/api'
import { problems } from '../http/problems'
import { accountReader } from './accountReader'
import { actorOf, type Account, type Actor } from './actor'

export type Access = 'anyone' | 'signedIn' | Permission

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access
  }
  interface FastifyRequest {
    /** Set on every route whose access is not `anyone`. */
    actor: Actor
    /** Spread it into an audit entry. */
    stamp: Stamp
  }
}

export function requireActive({ status }: Account): void {
  if (status === 'suspended') throw problems.accountSuspended()
  if (status !== 'active') throw problems.accountPending()
}

/** Lets a request through only as its route's `access` says. A route that says nothing is shut. */
export function guardRoutes(app: Api, { db, now }: Context): void {
  const readAccount = accountReader(db)

  async function identify(claims: Claims | null): Promise<Actor> {
    const found = claims && (await readAccount(claims.sub))
    if (!claims || !found) throw problems.notSignedIn()
    // Expiry comes last: a phone that was offline for days must still learn of the other two.
    requireActive(found.account)
    if (claims.mark !== passwordMark(found.account)) throw problems.passwordReset()
    if (claims.exp * 1000 <= now().getTime()) throw problems.tokenExpired()
    return actorOf(found.account, claims.roleId, await app.referenceDataAt(found.referenceTag))
  }

  app.decorateRequest('actor')
  app.decorateRequest('stamp', {
    getter(this: FastifyRequest): Stamp {
      return { at: now(), userId: this.actor?.id ?? null, address: this.ip }
    },
  })
  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config
    if (access === 'anyone' || request.is404) return
    request.actor = await identify(request.claims)
    const granted: (Access | undefined)[] = ['signedIn', ...request.actor.permissions]
    if (!granted.includes(access)) throw problems.forbidden()
  })
}
