import { gunzipSync } from 'node:zlib'
import { errorCodes, type FastifyRequest } from 'fastify'
import type { Api } from './api'
import { problems } from './problems'

const KB = 1024

/** A route that takes more than this says so, with Fastify's `bodyLimit` option. */
export const USUAL_BODY_LIMIT = 64 * KB
export const CASE_BODY_LIMIT = 512 * KB
export const BATCH_BODY_LIMIT = 2048 * KB
/** For a route that needs no token. */
const OPEN_BODY_LIMIT = 4 * KB

const MAX_NESTING = 8
/** More than real cases can fit in the largest body. */
const MAX_VALUES = 100_000
const MAX_LIST_LENGTH = 5000

/** Checked on the text, since building 690,000 empty objects stops every other request. */
function requireModestShape(json: string): void {
  const lengths: number[] = []
  let values = 0
  let inString = false
  for (let at = 0; at < json.length; at++) {
    const character = json[at]
    if (character === '"') inString = !inString
    else if (inString) at += character === '\\' ? 1 : 0
    else if (character === '}' || character === ']') lengths.pop()
    else if (character === '{' || character === '[' || character === ',') {
      const length = character === ',' ? (lengths.pop() ?? 0) + 1 : 1
      if (lengths.push(length) > MAX_NESTING)
        throw problems.malformed(`JSON may be nested at most ${MAX_NESTING} levels deep.`)
      if (++values > MAX_VALUES || length > MAX_LIST_LENGTH)
        throw problems.tooLarge(
          `JSON may hold at most ${MAX_VALUES} values, and ${MAX_LIST_LENGTH} in one list.`,
        )
    }
  }
}

/**
 * Only a whole body is inflated, so an unfinished upload costs no more than was sent. It is done
 * here and now, since zlib's threads are also the ones that hash passwords.
 */
function inflated({ headers, routeOptions }: FastifyRequest, body: Buffer): Buffer {
  // React Native on Android drops Content-Encoding, so phones say it with the type.
  const encoding = headers['content-type']?.includes('gzip') ? 'gzip' : headers['content-encoding']
  if (!encoding || encoding === 'identity') return body
  if (encoding !== 'gzip') throw problems.unsupportedType()
  try {
    return gunzipSync(body, { maxOutputLength: routeOptions.bodyLimit })
  } catch (error) {
    if (error instanceof RangeError) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE()
    throw problems.malformed('The body is not valid gzip.')
  }
}

/** A body is JSON, plain or gzipped. A route's limit holds both before and after inflating. */
export function limitBodies(app: Api): void {
  app.addHook('onRoute', route => {
    if (route.config?.access === 'anyone') route.bodyLimit ??= OPEN_BODY_LIMIT
  })
  app.addHook('preParsing', async ({ headers }) => {
    // Some clients name a type even when they send nothing.
    if (!Number(headers['content-length']) && !headers['transfer-encoding'])
      delete headers['content-type']
  })

  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<Buffer>(
    ['application/json', 'application/gzip'],
    { parseAs: 'buffer' },
    (request, body, done) => {
      let json: string
      try {
        json = inflated(request, body).toString()
        requireModestShape(json)
      } catch (error) {
        return done(error as Error)
      }
      parseJson(request, json, done)
    },
  )
}
