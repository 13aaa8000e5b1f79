import {
  PROBLEM_CODES,
  ROLE_DOES_NOT_ALLOW,
  WRONG_CREDENTIALS,
  type CaseRecord,
  type FieldErrors,
  type Problem,
} from '@mcr/domain'

/** Thrown anywhere under a route, it becomes the answer. */
export class ApiProblem extends Error {
  constructor(
    readonly status: number,
    readonly body: Problem & Record<string, unknown>,
    readonly retryAfterSeconds?: number,
  ) {
    super(body.message)
  }
}

const problem = (status: number, code: string, message: string, retryAfter?: number): ApiProblem =>
  new ApiProblem(status, { code, message }, retryAfter)

/** Every error that the API gives. docs/api.md lists them. */
export const problems = {
  malformed: (message: string) => problem(400, 'malformed', message),
  wrongCredentials: () => problem(401, 'wrong_credentials', WRONG_CREDENTIALS),
  notSignedIn: () => problem(401, 'not_signed_in', 'Sign in to continue'),
  tokenExpired: () => problem(401, 'token_expired', 'Your session has ended. Sign in again.'),
  passwordReset: (wasRestored = false) =>
    problem(
      401,
      PROBLEM_CODES.passwordReset,
      wasRestored
        ? 'Your password has changed. The server was restored from a backup, so try your earlier one too.'
        : 'Your password was changed. Sign in with the new one.',
    ),
  serverRestored: () =>
    problem(
      401,
      PROBLEM_CODES.serverRestored,
      'The server was restored from a backup. Sign in again.',
    ),
  accountSuspended: () =>
    problem(403, PROBLEM_CODES.accountSuspended, 'This account is suspended.'),
  accountPending: () =>
    problem(403, PROBLEM_CODES.accountPending, 'This account is still waiting for approval.'),
  accountRejected: (reason: string) =>
    problem(403, PROBLEM_CODES.accountRejected, `This account was rejected: ${reason}`),
  forbidden: (message = ROLE_DOES_NOT_ALLOW) => problem(403, 'forbidden', message),
  notLinked: (facilityName: string) =>
    problem(
      403,
      PROBLEM_CODES.notLinked,
      `You are not linked to ${facilityName}. Request a link, then retry.`,
    ),
  caseReassigned: () =>
    problem(403, PROBLEM_CODES.caseReassigned, 'Someone else has this case now.'),
  changeProposed: () =>
    problem(
      403,
      PROBLEM_CODES.changeProposed,
      'Someone else has this case now. Your change was kept for an official to accept or decline.',
    ),
  /** For what does not exist and for what is outside the caller's view alike. */
  notFound: (what: string) => problem(404, 'not_found', `No such ${what}`),
  caseExists: (current: CaseRecord) =>
    new ApiProblem(409, {
      code: PROBLEM_CODES.caseExists,
      message: 'The server holds a different version of this case.',
      reference: current.reference,
      case: current,
    }),
  staleVersion: (current: CaseRecord) =>
    new ApiProblem(409, {
      code: PROBLEM_CODES.staleVersion,
      message: 'This case has changed since you opened it. Look at it again.',
      case: current,
    }),
  reassignFirst: (reporterName: string) =>
    problem(
      409,
      PROBLEM_CODES.reassignFirst,
      `${reporterName} can no longer receive this case. Reassign it first.`,
    ),
  /** For something already done, such as deciding a request twice. */
  conflict: (message: string) => problem(409, 'conflict', message),
  tooLarge: (message: string) => problem(413, 'too_large', message),
  unsupportedType: () =>
    problem(415, 'unsupported_type', 'Send application/json, or gzipped JSON as application/gzip.'),
  invalid: (fields: FieldErrors) =>
    new ApiProblem(422, {
      code: 'invalid',
      message: [...new Set(Object.values(fields))].slice(0, 5).join('. '),
      fields,
    }),
  tooManyAttempts: (seconds: number) =>
    problem(
      429,
      'too_many_attempts',
      `Too many wrong passwords. Try again in ${seconds} s.`,
      seconds,
    ),
  tooManyRequests: (seconds: number) =>
    problem(429, 'too_many_requests', `Too many requests. Try again in ${seconds} s.`, seconds),
  /** `message` says what is at its limit, and when to try again. */
  tryLater: (message: string, seconds: number) =>
    problem(429, 'too_many_requests', message, seconds),
  internal: () => problem(500, 'internal', 'Something went wrong on the server.'),
  unavailable: () =>
    problem(503, 'unavailable', 'The server cannot reach its database. Try again shortly.', 5),
} satisfies Record<string, (...details: never[]) => ApiProblem>
