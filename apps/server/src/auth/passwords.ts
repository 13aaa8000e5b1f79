import { hash, verify } from '@node-rs/argon2'
import { randomBytes } from 'node:crypto'

// 32 characters, none easily taken for another when read out or copied by hand.
const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789'
const GROUPS = 3
const GROUP_LENGTH = 4

/** Argon2id with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password)

/** With no hash it does the same work, so timing does not tell whether an account exists. */
export const passwordMatches = (
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> =>
  passwordHash ? verify(passwordHash, password) : hash(password).then(() => false)

/** Sixty bits, written like `k7mq-2xfd-9hwa`. */
export function newPassword(source: Buffer = randomBytes(GROUPS * GROUP_LENGTH)): string {
  const letters = [...source].map(byte => ALPHABET[byte % ALPHABET.length]).join('')
  return Array.from({ length: GROUPS }, (_, group) =>
    letters.slice(group * GROUP_LENGTH, (group + 1) * GROUP_LENGTH),
  ).join('-')
}
