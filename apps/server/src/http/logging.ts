import type { FastifyRequest, FastifyServerOptions } from 'fastify'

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

/** The route's pattern stands in for the address, which may hold search text. */
const describeRequest = ({ method, routeOptions, ip }: FastifyRequest) => ({
  method,
  url: routeOptions.url,
  remoteAddress: ip,
})

export interface LogOptions {
  level: string
  stream?: { write(line: string): void }
}

export const loggerOptions = (options: LogOptions): FastifyServerOptions['logger'] => ({
  ...options,
  serializers: { req: describeRequest, err: describeError },
})
