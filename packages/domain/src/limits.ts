/** The longest text each field takes, in UTF-16 units. Phone and server share them. */
export const TEXT_LIMITS = {
  name: 100,
  identifier: 40,
  phone: 100,
  email: 254,
  shortText: 200,
  address: 500,
  longText: 4000,
  search: 100,
  username: 100,
  password: 256,
} as const

export const MAX_AGE_YEARS = 120
export const MAX_AGE_DAYS = 730
export const MAX_BATCH_CASES = 50
export const MAX_EVENTS_PER_SEND = 100
export const MAX_PAGE_SIZE = 200
export const DEFAULT_PAGE_SIZE = 50
export const PATIENT_RESULTS = 20
export const SESSION_SECONDS = 12 * 60 * 60
