import { problemSchema, type Problem } from '@mcr/domain'
import { AxiosError, isAxiosError, isCancel } from 'axios'
import { strFromU8 } from 'fflate'
import { z } from 'zod'
import { ApiError, ConnectionError } from '../errors'

const TIMED_OUT: unknown[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT]
const TOO_LARGE = 413
const LOGIN_PAGE = 511

/** A download that is refused has its JSON in bytes. */
function decoded(body: unknown): unknown {
  if (!(body instanceof ArrayBuffer || body instanceof Uint8Array)) return body
  try {
    return JSON.parse(strFromU8(new Uint8Array(body)))
  } catch {
    return null
  }
}

/** Only a body of our API's shape is believed: a Wi-Fi login page may answer 401 or 403 too. */
export function refusalOf(
  status: number,
  body: unknown,
  retryAfter?: unknown,
): ApiError | ConnectionError {
  if (problemSchema.safeParse(body).success)
    return new ApiError(status, body as Problem, Number(retryAfter) || null)
  const fromGateway = (status >= 500 && status !== LOGIN_PAGE) || status === TOO_LARGE
  return new ConnectionError(fromGateway ? 'unanswered' : 'lost')
}

/** Turns what axios or a schema threw into one of this package's errors, and leaves the rest. */
export function explainFailure(error: unknown): unknown {
  if (error instanceof z.ZodError) return new ConnectionError('lost')
  if (!isAxiosError(error) || isCancel(error)) return error
  if (TIMED_OUT.includes(error.code)) return new ConnectionError('unanswered')
  if (!error.response) return new ConnectionError('lost')
  const { status, data, headers } = error.response
  return refusalOf(status, decoded(data), headers['retry-after'])
}
