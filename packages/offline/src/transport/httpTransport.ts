import {
  batchAnswerSchema,
  caseChangesSchema,
  caseReceiptSchema,
  caseRecordSchema,
  healthSchema,
  MAX_PAGE_SIZE,
  patientChangesSchema,
  referenceSchema,
  sendAnswerSchema,
  signInAnswerSchema,
  syncStateSchema,
  userSchema,
  type BatchAnswer,
  type CaseReceipt,
} from '@mcr/domain'
import type { AxiosInstance } from 'axios'
import { ApiError, ConnectionError } from '../errors'
import type { Clock } from '../ports'
import { MINUTE, SECOND } from '../time'
import { createApi, gzipped, type ApiRequest } from './api'
import { deviceCalls } from './deviceCalls'
import { explainFailure, refusalOf } from './failures'
import { readAnswer } from './readAnswer'
import type { Transport } from './transport'

const HEALTH_TIMEOUT = 10 * SECOND
const ANSWER_TIMEOUT = 15 * SECOND
const DOWNLOAD_TIMEOUT = 3 * MINUTE

const download = (url: string, token: string, params?: object): ApiRequest => ({
  url,
  token,
  params,
  timeout: DOWNLOAD_TIMEOUT,
})

function answerFor(id: string, result?: BatchAnswer['results'][number]): CaseReceipt | ApiError {
  if (result?.id !== id) throw new ConnectionError('unanswered')
  if (result.status < 300) return readAnswer(caseReceiptSchema, result.body)
  const refusal = refusalOf(result.status, result.body)
  if (refusal instanceof ApiError) return refusal
  throw refusal
}

export function createHttpTransport(http: AxiosInstance, clock?: Clock): Transport {
  const call = createApi(http, clock)
  return {
    ...deviceCalls(call),
    health: () => call(healthSchema, { url: '/health', timeout: HEALTH_TIMEOUT }),
    signIn: (data, token) =>
      call(signInAnswerSchema, {
        method: 'POST',
        url: '/auth/login',
        data,
        token,
        timeout: MINUTE,
      }),
    syncState: (token, params) =>
      call(syncStateSchema, { url: '/sync', token, params, timeout: ANSWER_TIMEOUT }),
    me: token => call(userSchema, download('/me', token)),
    fetchReference: token => call(referenceSchema, download('/reference', token)),
    caseChanges: (token, changedSince, cursor) =>
      call(
        caseChangesSchema,
        download('/cases', token, { changedSince, mine: true, limit: MAX_PAGE_SIZE, cursor }),
      ),
    patientChanges: (token, changedSince) =>
      call(patientChangesSchema, download('/patients/recent', token, { changedSince })),
    fetchCase: (token, id) =>
      call(caseRecordSchema, { url: `/cases/${id}`, token, timeout: ANSWER_TIMEOUT }),
    sendCase: (token, submission, since) =>
      call(sendAnswerSchema, gzipped('/cases', token, { ...submission, since })),
    sendBatch: (token, cases) =>
      call(batchAnswerSchema, gzipped('/cases/batch', token, { cases }))
        .then(({ results }) => cases.map(({ id }, index) => answerFor(id, results[index])))
        .catch((error: unknown) => {
          throw explainFailure(error)
        }),
  }
}
