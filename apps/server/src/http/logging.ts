import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify'
import { addressOf } from './address'

/** A message may quote a query's values, so only the kind of error and its place are kept. */
export function describeError(error: unknown): { type: string; message: string; stack: string } {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' }
  if (error.cause instanceof Error) return describeError(error.cause)
  const { code = '', message, stack = '' } = error as NodeJS.ErrnoException
  const frames = stack.slice(stack.indexOf(message) + message.length).split('\n')
  return {
    type: error.constructor.name,
    message: code,
    stack: frames.filter(line => line.startsWith('    at ')).join('\n'),
  }
}

class OneLineEach extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const { method, routeOptions, claims } = request
    request.log.info(
      {
        method,
        // The route's pattern stands in for the address, which may hold search text.
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        address: addressOf(request),
        userId: claims?.sub,
        ...(err && { err }),
      },
      'answered',
    )
  }
}

export interface LogOptions {
  level: string
  stream?: { write(line: string): void }
}

export const logging = (
  options: LogOptions,
): Pick<FastifyServerOptions, 'logger' | 'logController'> => ({
  logger: {
    ...options,
    serializers: { err: describeError },
    hooks: {
      // A plugin may log an error alone, and pino would then write out its whole message.
      logMethod(args, log) {
        const isBare = args.length === 1 && typeof args[0] === 'object'
        log.apply(this, isBare ? [args[0], ''] : args)
      },
    },
  },
  logController: new OneLineEach(),
})
