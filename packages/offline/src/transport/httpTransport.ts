import {
  batchAnswerSchema,
  caseChangesSchema,
  caseReceiptSchema,
  caseRecordSchema,
  healthSchema,
  MAX_PAGE_SIZE,
  patientChangesSchema,
  referenceSchema,
  signInAnswerSchema,
  syncStateSchema,
  userSchema,
  type BatchAnswer,
  type CaseReceipt,
} from '@mcr/domain'
import type { AxiosInstance, AxiosRequestConfig } from 'axios'
import { gzipSync, strToU8 } from 'fflate'
import type { z } from 'zod'
import { ApiError, ConnectionError } from '../errors'
import { MINUTE, SECOND } from '../time'
import { explainFailure, refusalOf } from './failures'
import { readAnswer } from './readAnswer'
import type { Transport } from './transport'

const HEALTH_TIMEOUT = 10 * SECOND
const ANSWER_TIMEOUT = 15 * SECOND
const DOWNLOAD_TIMEOUT = 3 * MINUTE
/** Allows for a link as slow as 8 kbit/s. */
const TIMEOUT_PER_BYTE = 1

const bearing = (token: string): Record<string, string> => ({
  Authorization: `Bearer ${token}`,
  Accept: '*/*',
})

const download = (url: string, token: string, params?: object): AxiosRequestConfig => ({
  url,
  params,
  headers: bearing(token),
  timeout: DOWNLOAD_TIMEOUT,
})

/** The server reads what is left out as null or empty. */
const withoutBlanks = (_field: string, value: unknown): unknown =>
  value === null || value === '' ? undefined : value

function upload(url: string, token: string, body: unknown): AxiosRequestConfig {
  const bytes = gzipSync(strToU8(JSON.stringify(body, withoutBlanks)), { mtime: 0 })
  return {
    method: 'POST',
    url,
    data: bytes.buffer,
    // React Native on Android drops Content-Encoding from a binary body, so the type must say it.
    headers: { ...bearing(token), 'Content-Type': 'application/gzip' },
    timeout: ANSWER_TIMEOUT + bytes.length * TIMEOUT_PER_BYTE,
  }
}

function answerFor(id: string, result?: BatchAnswer['results'][number]): CaseReceipt | ApiError {
  if (result?.id !== id) throw new ConnectionError('unanswered')
  if (result.status < 300) return readAnswer(caseReceiptSchema, result.body)
  const refusal = refusalOf(result.status, result.body)
  if (refusal instanceof ApiError) return refusal
  throw refusal
}

export function createHttpTransport(http: AxiosInstance): Transport {
  async function exchange<Answer>(
    request: AxiosRequestConfig,
    read: (body: unknown) => Answer,
  ): Promise<Answer> {
    try {
      return read((await http.request({ ...request, maxRedirects: 0 })).data)
    } catch (error) {
      throw explainFailure(error)
    }
  }

  const call = <Answer>(schema: z.ZodType<Answer>, request: AxiosRequestConfig): Promise<Answer> =>
    exchange(request, body => readAnswer(schema, body))

  return {
    health: () => exchange({ url: '/health', timeout: HEALTH_TIMEOUT }, healthSchema.parse),
    signIn: (data, lastToken) =>
      call(signInAnswerSchema, {
        method: 'POST',
        url: '/auth/login',
        data,
        headers: lastToken ? bearing(lastToken) : {},
        timeout: MINUTE,
      }),
    syncState: (token, points) =>
      call(syncStateSchema, { ...download('/sync', token, points), timeout: ANSWER_TIMEOUT }),
    me: token => call(userSchema, download('/me', token)),
    fetchReference: token => call(referenceSchema, download('/reference', token)),
    caseChanges: (token, changedSince, cursor) =>
      call(
        caseChangesSchema,
        download('/cases', token, { changedSince, mine: true, limit: MAX_PAGE_SIZE, cursor }),
      ),
    patientChanges: (token, changedSince, cursor) =>
      call(patientChangesSchema, download('/patients/recent', token, { changedSince, cursor })),
    fetchCase: (token, id) =>
      call(caseRecordSchema, { ...download(`/cases/${id}`, token), timeout: ANSWER_TIMEOUT }),
    sendCase: (token, submission) => call(caseReceiptSchema, upload('/cases', token, submission)),
    sendBatch: (token, cases) =>
      exchange(upload('/cases/batch', token, { cases }), body => {
        const { results } = batchAnswerSchema.parse(body)
        return cases.map(({ id }, index) => answerFor(id, results[index]))
      }),
  }
}
