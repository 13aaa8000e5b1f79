import {
  caseExistsSchema,
  NO_CONNECTION,
  PROBLEM_CODES,
  TEXT_LIMITS,
  type CaseReceipt,
  type CaseRecord,
  type CaseSubmission,
} from '@mcr/domain'
import { ApiError, ConnectionError, SERVER_NOT_ANSWERING } from '../errors'
import { SECOND } from '../time'
import { readAnswer } from '../transport/readAnswer'
import type { SyncPoints } from '../transport/transport'
import type { ServerLink } from '../workspace/host'
import { LONGEST_WAIT, type Outcome } from './outcomes'

const NO_ANSWER = 'The server did not answer'
const USUAL_RETRY_AFTER_SECONDS = 30

/** Names the fields at fault too. It becomes an event's note, so it must fit one. */
const reasonOf = ({ message, fields }: ApiError): string =>
  [message, ...Object.values(fields).filter(advice => !message.includes(advice))]
    .map((sentence, at, all) => (at < all.length - 1 ? sentence.replace(/\.$/, '') : sentence))
    .join('. ')
    .slice(0, TEXT_LIMITS.longText)

function outcomeOfRefusal(error: ApiError): Outcome {
  const [{ status, problem }, reason] = [error, reasonOf(error)]
  const proposed = problem.code === PROBLEM_CODES.changeProposed
  if (proposed || problem.code === PROBLEM_CODES.caseReassigned)
    return { kind: 'reassigned', proposed }
  if (status === 401) return { kind: 'signedOut', reason: 'Sign-in needed' }
  if (status >= 500) return { kind: 'faulted', reason }
  if (status !== 429) return { kind: 'refused', reason, fields: error.fields }
  const seconds = Math.max(error.retryAfterSeconds ?? USUAL_RETRY_AFTER_SECONDS, 1)
  return { kind: 'throttled', reason, wait: Math.min(seconds * SECOND, LONGEST_WAIT) }
}

/** A fault counts against the case only while the server is otherwise well. */
async function outcomeOfFault(error: unknown, { connection }: ServerLink): Promise<Outcome> {
  if (error instanceof ConnectionError && error.fault === 'lost') connection.reportLost()
  else if (await connection.check())
    return { kind: 'faulted', reason: error instanceof ApiError ? reasonOf(error) : NO_ANSWER }
  const reason = connection.reach() === 'notAnswering' ? SERVER_NOT_ANSWERING : NO_CONNECTION
  return { kind: 'interrupted', reason }
}

const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status < 500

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
    return outcomeOfFault(error, server)
  }
}

async function deliverOne(
  submission: CaseSubmission,
  server: ServerLink,
  since?: SyncPoints,
): Promise<Outcome> {
  try {
    const receipt = await server.call((transport, token) =>
      transport.sendCase(token, submission, since),
    )
    return { kind: 'accepted', receipt }
  } catch (error) {
    return isRefusal(error)
      ? outcomeOf(error, submission.id, server)
      : outcomeOfFault(error, server)
  }
}

/** Sends the cases in one request, and says what became of each. Never rejects. */
export async function deliver(
  cases: CaseSubmission[],
  server: ServerLink,
  since?: SyncPoints,
): Promise<Outcome[]> {
  if (cases.length < 2) return Promise.all(cases.map(only => deliverOne(only, server, since)))
  try {
    const answers = await server.call((transport, token) => transport.sendBatch(token, cases))
    return await Promise.all(
      answers.map((answer, at) => outcomeOf(answer, cases[at]?.id ?? '', server)),
    )
  } catch (error) {
    const outcome = isRefusal(error) ? outcomeOfRefusal(error) : await outcomeOfFault(error, server)
    const blamesCase = outcome.kind === 'faulted' || outcome.kind === 'refused'
    return cases.map(() => (blamesCase ? { kind: 'batchFailed', reason: outcome.reason } : outcome))
  }
}
