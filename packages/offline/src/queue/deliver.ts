import {
  caseExistsSchema,
  NO_CONNECTION,
  TEXT_LIMITS,
  type CaseReceipt,
  type CaseRecord,
  type CaseSubmission,
} from '@mcr/domain'
import { ApiError, ConnectionError } from '../errors'
import { SECOND } from '../time'
import { readAnswer } from '../transport/readAnswer'
import type { ServerLink } from '../workspace/host'
import { LONGEST_WAIT, type Outcome } from './outcomes'

const NO_ANSWER = 'The server did not answer in time'
const SIGN_IN_NEEDED = 'Sign-in needed'
const USUAL_RETRY_AFTER_SECONDS = 30

/** Names the fields at fault too. It becomes an event's note, so it must fit one. */
const reasonOf = ({ message, fields }: ApiError): string =>
  [message, ...Object.values(fields).filter(advice => !message.includes(advice))]
    .map((sentence, at, all) => (at < all.length - 1 ? sentence.replace(/\.$/, '') : sentence))
    .join('. ')
    .slice(0, TEXT_LIMITS.longText)

function outcomeOfRefusal(error: ApiError): Outcome {
  const reason = reasonOf(error)
  if (error.status === 401) return { kind: 'interrupted', reason: SIGN_IN_NEEDED }
  if (error.status >= 500) return { kind: 'faulted', reason }
  if (error.status !== 429) return { kind: 'refused', reason, fields: error.fields }
  const seconds = Math.max(error.retryAfterSeconds ?? USUAL_RETRY_AFTER_SECONDS, 1)
  return { kind: 'throttled', reason, wait: Math.min(seconds * SECOND, LONGEST_WAIT) }
}

async function outcomeOfFailure(error: unknown, server: ServerLink): Promise<Outcome> {
  if (error instanceof ApiError) return outcomeOfRefusal(error)
  if (error instanceof ConnectionError && error.fault === 'lost') server.connection.reportLost()
  else if (await server.connection.check()) return { kind: 'faulted', reason: NO_ANSWER }
  return { kind: 'interrupted', reason: NO_CONNECTION }
}

async function copyBehind(conflict: ApiError, id: string, server: ServerLink): Promise<CaseRecord> {
  try {
    return readAnswer(caseExistsSchema, conflict.problem).case
  } catch {
    return server.call((transport, token) => transport.fetchCase(token, id))
  }
}

async function outcomeOf(
  answer: CaseReceipt | ApiError,
  id: string,
  server: ServerLink,
): Promise<Outcome> {
  if (!(answer instanceof ApiError)) return { kind: 'accepted', receipt: answer }
  if (answer.status !== 409) return outcomeOfRefusal(answer)
  try {
    return { kind: 'conflict', copy: await copyBehind(answer, id, server) }
  } catch (error) {
    return outcomeOfFailure(error, server)
  }
}

async function deliverOne(submission: CaseSubmission, server: ServerLink): Promise<Outcome> {
  try {
    const receipt = await server.call((transport, token) => transport.sendCase(token, submission))
    return { kind: 'accepted', receipt }
  } catch (error) {
    return error instanceof ApiError
      ? outcomeOf(error, submission.id, server)
      : outcomeOfFailure(error, server)
  }
}

/** Sends the cases in one request, and says what became of each. Never rejects. */
export async function deliver(cases: CaseSubmission[], server: ServerLink): Promise<Outcome[]> {
  if (cases.length < 2) return Promise.all(cases.map(only => deliverOne(only, server)))
  try {
    const answers = await server.call((transport, token) => transport.sendBatch(token, cases))
    return await Promise.all(
      answers.map((answer, at) => outcomeOf(answer, cases[at]?.id ?? '', server)),
    )
  } catch (error) {
    const outcome = await outcomeOfFailure(error, server)
    const blamesCase = outcome.kind === 'faulted' || outcome.kind === 'refused'
    return cases.map(() => (blamesCase ? { kind: 'batchFailed', reason: outcome.reason } : outcome))
  }
}
