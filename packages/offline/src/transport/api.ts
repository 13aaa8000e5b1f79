import type { AxiosError, AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios'
import { gzipSync, strToU8 } from 'fflate'
import type { z } from 'zod'
import { ConnectionError } from '../errors'
import { ignore } from '../mutex'
import type { Clock } from '../ports'
import { SECOND, systemClock } from '../time'
import { explainFailure } from './failures'
import { readAnswer } from './readAnswer'

export interface ApiRequest extends AxiosRequestConfig {
  token?: string
  /** The deadline for the whole answer. For a file it is the longest silence instead. */
  timeout?: number
}

/**
 * Calls our API, and rejects with an `ApiError` or a `ConnectionError`. The schema is given bytes for
 * a file, and `undefined` for a 204 or a 304.
 */
export type CallApi = <Answer>(schema: z.ZodType<Answer>, request: ApiRequest) => Promise<Answer>

const USUAL_TIMEOUT = 30 * SECOND
const UPLOAD_TIMEOUT = 15 * SECOND
/** Allows for a link as slow as 8 kbit/s. */
const TIMEOUT_PER_BYTE = 1
const NO_CONTENT = 204
const NOT_MODIFIED = 304

/** A POST of cases, made as small as it can be. */
export function gzipped(url: string, token: string, body: unknown): ApiRequest {
  const bytes = gzipSync(strToU8(JSON.stringify(body)), { mtime: 0 })
  return {
    method: 'POST',
    url,
    token,
    data: bytes.buffer,
    // React Native on Android drops Content-Encoding from a binary body, so the type must say it.
    headers: { 'Content-Type': 'application/gzip' },
    timeout: UPLOAD_TIMEOUT + bytes.length * TIMEOUT_PER_BYTE,
  }
}

function bodyOf({ status, headers, data }: AxiosResponse, isFile: boolean): unknown {
  if (status === NO_CONTENT || status === NOT_MODIFIED) return undefined
  if (!isFile) return data
  if (String(headers['content-type']).includes('text/html')) throw new ConnectionError('lost')
  return new Uint8Array(data)
}

/** The one client of our API, for the queue, the refresh and the screens. */
export function createApi(http: AxiosInstance, clock: Clock = systemClock): CallApi {
  /** The deadline is ours, since Android reports its own timeout as a broken link. */
  function send(request: ApiRequest, isFile: boolean): Promise<AxiosResponse> {
    const { token, timeout = USUAL_TIMEOUT, signal, onDownloadProgress, ...config } = request
    const exchange = new AbortController()
    const abort = (): void => exchange.abort()
    let deadline = 0
    let cancelDeadline: () => void = ignore
    if (signal?.aborted) abort()
    signal?.addEventListener?.('abort', abort)

    return new Promise<AxiosResponse>((resolve, reject) => {
      function startDeadline(): void {
        cancelDeadline()
        deadline = clock.uptime() + timeout
        cancelDeadline = clock.after(timeout, () => {
          reject(new ConnectionError('unanswered'))
          abort()
        })
      }
      startDeadline()
      const limits: AxiosRequestConfig = isFile
        ? {
            onDownloadProgress(progress) {
              startDeadline()
              onDownloadProgress?.(progress)
            },
          }
        : // Android stops an app's timers in the background, so the system must end it too.
          { timeout: timeout + SECOND }
      http
        .request({
          ...config,
          ...limits,
          headers: { Accept: '*/*', ...config.headers, Authorization: token && `Bearer ${token}` },
          signal: exchange.signal,
          maxRedirects: 0,
          validateStatus: status => status < 300 || status === NOT_MODIFIED,
        })
        .then(resolve, (error: unknown) =>
          reject(
            clock.uptime() >= deadline && !(error as AxiosError).response
              ? new ConnectionError('unanswered')
              : error,
          ),
        )
    }).finally(() => {
      cancelDeadline()
      signal?.removeEventListener?.('abort', abort)
    })
  }

  return async (schema, request) => {
    const isFile = request.responseType === 'arraybuffer'
    try {
      return readAnswer(schema, bodyOf(await send(request, isFile), isFile))
    } catch (error) {
      throw explainFailure(error)
    }
  }
}
