import type { FieldErrors } from '@mcr/domain'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod'
import { isDatabaseAway } from '../db/outage'
import { ApiProblem, problems } from './problems'

/** What the caller is told of an error. Anything unforeseen is a 500 that says nothing of it. */
function problemOf(error: unknown, { routeOptions }: FastifyRequest): ApiProblem {
  if (error instanceof ApiProblem) return error
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: FieldErrors = {}
    for (const { instancePath, message = 'Not valid' } of error.validation)
      fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message
    return problems.invalid(fields)
  }
  if (isDatabaseAway(error)) return problems.unavailable()
  const { statusCode = 500 } = error as FastifyError
  if (statusCode === 404) return problems.notFound('address')
  if (statusCode === 413)
    return problems.tooLarge(`This request may hold at most ${routeOptions.bodyLimit / 1024} KB.`)
  if (statusCode === 415) return problems.unsupportedType()
  if (statusCode < 500) return problems.malformed('The address or the JSON body is malformed.')
  return problems.internal()
}

/** Logs the error if it is ours and not the caller's. */
export function reportProblem(error: unknown, request: FastifyRequest): ApiProblem {
  const problem = problemOf(error, request)
  if (problem.status >= 500) request.log.error({ err: error }, problem.body.code)
  return problem
}

export function answerWithProblem(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body, retryAfterSeconds } = reportProblem(error, request)
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds)
  reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(JSON.stringify(body))
}
