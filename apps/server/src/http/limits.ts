import rateLimit, { normalizeIP } from '@fastify/rate-limit'
import type { FastifyRequest } from 'fastify'
import { isIP } from 'node:net'
import type { Api } from './api'
import { problems } from './problems'

export const MAX_BODY_BYTES = 2 * 1024 * 1024
const MAX_NESTING = 8
/** Counting these by address could shut out a whole hospital. Sign-in has its own throttle. */
const UNCOUNTED = ['/health', '/auth/login']

/** The caller's address. One IPv6 subscriber has a whole /64, which counts as one. */
export const networkOf = ({ ip }: FastifyRequest): string =>
  isIP(ip) ? normalizeIP(ip) : 'unknown'

const nestsDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some(child => nestsDeeperThan(levels - 1, child)))

/** A body is JSON, plain or gzipped. Its size is counted after inflating. */
export function limitBodies(app: Api): void {
  app.removeContentTypeParser('text/plain')
  app.addHook('preParsing', async ({ headers }) => {
    // Some clients name a type even when they send nothing.
    if (!Number(headers['content-length']) && !headers['transfer-encoding'])
      delete headers['content-type']
    // React Native on Android drops Content-Encoding, so phones say it with the type.
    if (headers['content-type'] === 'application/gzip')
      Object.assign(headers, { 'content-type': 'application/json', 'content-encoding': 'gzip' })
  })
  app.addHook('preValidation', async ({ body }) => {
    if (nestsDeeperThan(MAX_NESTING, body))
      throw problems.malformed(`JSON may be nested at most ${MAX_NESTING} levels deep.`)
  })
}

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
