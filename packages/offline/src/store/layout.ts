/**
 * Where things are in storage. Each account has a random slot, and its records are under
 * `mcr.<slot>.<name>`, so that no key says anything of a user or a patient.
 */

/** Holds the store's format. It goes with an uninstall, so it also marks an installation. */
export const FORMAT_KEY = 'mcr.format'

export const RECORDS = {
  user: 'user',
  conditions: 'conditions',
  metadata: 'notes',
  casesSyncPoint: 'sync',
  openCase: 'case.',
  damaged: 'damaged.',
  /** Present while every try at sending is known to have been stored. */
  triesStored: 'tries',
  /** Overrules a session that the keychain could not remove. */
  signedOut: 'signedOut',
} as const

/** What the server can give again, in the order in which it gives way when storage is full. */
export const CACHES = {
  patients: 'cache.patients',
  facilities: 'cache.facilities',
  links: 'cache.links',
  history: 'cache.history',
} as const

const RECORD_KEY = /^mcr\.([0-9a-f]+)\.(.+)$/

export const keyOf = (slot: string, name: string): string => `mcr.${slot}.${name}`

export const slotIn = (key: string): string | undefined => RECORD_KEY.exec(key)?.[1]

export const nameIn = (key: string): string => RECORD_KEY.exec(key)?.[2] ?? ''

export const isCache = (name: string): boolean => name.startsWith('cache.')
