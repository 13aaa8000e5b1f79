import type { Api } from './api'
import { problems } from './problems'

export const MAX_BODY_BYTES = 2 * 1024 * 1024
export const CASE_BODY_LIMIT = 512 * 1024
export const BATCH_BODY_LIMIT = 2 * 1024 * 1024
const MAX_NESTING = 8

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
