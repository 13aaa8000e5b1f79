import rateLimit, { normalizeIP } from '@fastify/rate-limit'
import type { FastifyRequest } from 'fastify'
import { isIP } from 'node:net'
import type { Api } from './api'
import { problems } from './problems'

/** Counting these by address could shut out a whole hospital. Sign-in has its own throttle. */
const UNCOUNTED = ['/health', '/auth/login']

/** The caller's address. One IPv6 subscriber has a whole /64, which counts as one. */
export const networkOf = ({ ip }: FastifyRequest): string =>
  isIP(ip) ? normalizeIP(ip) : 'unknown'

/** Each user has their own allowance, so colleagues behind one address never share one. */
export async function limitRate(app: Api, perMinute: number): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: perMinute,
    timeWindow: 60_000,
    keyGenerator: request => request.claims?.sub ?? networkOf(request),
    allowList: request => UNCOUNTED.includes(request.routeOptions.url ?? ''),
  })
  const count = app.createRateLimit()
  app.addHook('onRequest', async request => {
    const usage = await count(request)
    if (!usage.isAllowed && usage.isExceeded) throw problems.tooManyRequests(usage.ttlInSeconds)
  })
}
