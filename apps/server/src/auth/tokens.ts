import jwt from '@fastify/jwt'
import { SESSION_SECONDS, type TokenClaims } from '@mcr/domain'
import type { Account, Actor } from '../access/actor'
import { digest } from '../digest'
import type { Api } from '../http/api'

export interface Claims extends TokenClaims {
  roleId: string
  mark: string
  /** Missing from 0.2.1's tokens. */
  era?: number
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Of a token that we signed, even an expired one. */
    claims: Claims | null
  }
}

/** Ties a token to the password that it was issued for. */
export const passwordMark = ({ passwordHash }: Account): string => digest(passwordHash)

export function issueToken(app: Api, actor: Actor, now: Date): string {
  const iat = Math.floor(now.getTime() / 1000)
  return app.jwt.sign({
    sub: actor.id,
    iat,
    exp: iat + SESSION_SECONDS,
    permissions: actor.permissions,
    roleId: actor.role.id,
    mark: passwordMark(actor.account),
    era: app.era(),
  } satisfies Claims)
}

export async function readTokens(app: Api, secret: string): Promise<void> {
  await app.register(jwt, {
    secret,
    verify: {
      algorithms: ['HS256'],
      ignoreExpiration: true,
      // Only the signature's check is kept. The guard judges expiry and the account every time.
      cache: true,
    },
  })

  function claimsOf(authorization = ''): Claims | null {
    const [, token] = /^Bearer (.+)/i.exec(authorization) ?? []
    try {
      return token ? app.jwt.verify<Claims>(token) : null
    } catch {
      return null
    }
  }

  app.decorateRequest('claims', null)
  app.addHook('onRequest', async request => {
    request.claims = claimsOf(request.headers.authorization)
  })
}
