import { hash } from 'node:crypto'

/** A short, opaque stand-in for a value, which changes when the value does. */
export const digest = (value: unknown): string =>
  hash('sha256', JSON.stringify(value), 'base64url').slice(0, 16)
