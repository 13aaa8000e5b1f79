import {
  NO_CONNECTION,
  PROBLEM_CODES,
  ROLE_DOES_NOT_ALLOW,
  type FieldErrors,
  type Problem,
} from '@mcr/domain'

/** An error whose message is written for the user. */
export class ShownError extends Error {
  readonly fields: FieldErrors

  constructor(message: string, fields: FieldErrors = {}) {
    super(message)
    this.fields = fields
  }
}

/** These refuse the account as a whole, so the role is not to blame. */
const ACCOUNT_CODES: string[] = [PROBLEM_CODES.accountSuspended, PROBLEM_CODES.accountPending]

function messageFor(status: number, { code, message }: Problem): string {
  const blamesRole = status === 403 && !ACCOUNT_CODES.includes(code)
  return blamesRole && !message.startsWith(ROLE_DOES_NOT_ALLOW)
    ? `${ROLE_DOES_NOT_ALLOW}. ${message}`
    : message
}

/** Our own API refused. */
export class ApiError extends ShownError {
  readonly status: number
  /** The whole body: some problems carry more than a code and a message. */
  readonly problem: Problem
  readonly retryAfterSeconds: number | null

  constructor(status: number, problem: Problem, retryAfterSeconds: number | null = null) {
    super(messageFor(status, problem), problem.fields)
    this.status = status
    this.problem = problem
    this.retryAfterSeconds = retryAfterSeconds
  }
}

/**
 * - `lost`: the link broke, or something else answered, such as a Wi-Fi login page.
 * - `unanswered`: time ran out, or a gateway gave up. The server may still be reachable.
 */
export type ConnectionFault = 'lost' | 'unanswered'

export const SERVER_NOT_ANSWERING = 'The server is not answering'

/** No answer came from our API. */
export class ConnectionError extends ShownError {
  readonly fault: ConnectionFault

  constructor(fault: ConnectionFault) {
    super(fault === 'lost' ? NO_CONNECTION : SERVER_NOT_ANSWERING)
    this.fault = fault
  }
}

export class StorageError extends ShownError {
  constructor(advice = 'This phone could not store it. Free some space, then try again.') {
    super(`Not saved: ${advice}`)
  }
}
