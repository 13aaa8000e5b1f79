import type { Permission } from '@mcr/domain'
import type { FastifyRequest } from 'fastify'
import { contactRecorder } from '../accounts/contact'
import type { Stamp } from '../audit/trail'
import { passwordMark, type Claims } from '../auth/tokens'
import type { Context } from '../context'
import { addressOf } from '../http/address'
import type { Api } from '../http/api'
import { problems } from '../http/problems'
import { currentEra } from '../restore/notice'
import { accountReader } from './accountReader'
import { actorOf, type Account, type Actor } from './actor'

/** `suspended` is for the one thing that such an account can do, with any token that it was given. */
export type Access = 'anyone' | 'signedIn' | 'suspended' | Permission

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access
  }
  interface FastifyInstance {
    /** The database's era, as the latest request found it. */
    era(): number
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
export function guardRoutes(app: Api, context: Context): void {
  const { db, now } = context
  const readAccount = accountReader(db)
  const noteContact = contactRecorder(db)
  let era = 0
  const checkForRestore = async (): Promise<number> => (era = await currentEra(context, app.log))

  /** Expiry comes last: a phone that was offline for days must still learn of the rest. */
  async function requireSession(claims: Claims, account: Account): Promise<void> {
    const wasRestored = (claims.era ?? 0) !== era
    requireActive(account)
    if (claims.mark !== passwordMark(account)) throw problems.passwordReset(wasRestored)
    if (wasRestored) throw problems.serverRestored()
    await noteContact(account.id, now())
    if (claims.exp * 1000 <= now().getTime()) throw problems.tokenExpired()
  }

  async function admit(claims: Claims | null, access: Access | undefined): Promise<Actor> {
    const found = claims && (await readAccount(claims.sub))
    if (!claims || !found) throw problems.notSignedIn()
    const { account } = found
    era = found.hasMoved ? await checkForRestore() : found.era
    const isHandingIn =
      access === 'suspended' && account.status === access && claims.mark === passwordMark(account)
    if (!isHandingIn) await requireSession(claims, account)

    const actor = actorOf(account, claims.roleId, await app.referenceDataAt(found.referenceTag))
    const granted: (Access | undefined)[] = ['signedIn', ...actor.permissions]
    if (!isHandingIn && !granted.includes(access)) throw problems.forbidden()
    return actor
  }

  app.decorate('era', () => era)
  app.decorateRequest('actor')
  app.decorateRequest('stamp', {
    getter(this: FastifyRequest): Stamp {
      return { at: now(), userId: this.actor?.id ?? null, address: addressOf(this) }
    },
  })
  app.addHook('onReady', async () => void (await checkForRestore()))
  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config
    if (request.is404) return
    if (access !== 'anyone') request.actor = await admit(request.claims, access)
    // These are the routes that give out tokens.
    else if (request.method === 'POST') await checkForRestore()
  })
}
