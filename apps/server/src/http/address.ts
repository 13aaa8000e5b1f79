import type { FastifyRequest } from 'fastify'
import { isIP } from 'node:net'

/** Behind a trusted proxy the caller's address is a header, which may hold anything. */
export const addressOf = ({ ip }: FastifyRequest): string => (isIP(ip) ? ip : 'unknown')
