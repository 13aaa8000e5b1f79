import {
  normalUsername,
  profileSchema,
  requiredTextField,
  TEXT_LIMITS,
  type Profile,
} from '@mcr/domain'
import { checked } from '../checked'

const usernameRule = requiredTextField(TEXT_LIMITS.username, 'Must not be empty')
  .overwrite(normalUsername)
  .regex(
    /^[a-z0-9][a-z0-9._@+'-]*$/,
    "Start with a letter or digit, and use only a-z 0-9 . _ - @ + '",
  )
const fullNameRule = requiredTextField(TEXT_LIMITS.shortText, 'Must not be empty')

/** As an administrator typed them, or a list has them. */
export type TypedDetails = Partial<Profile & { name: string }>
export type Details = Partial<Profile & { fullName: string }>

export const readUsername = (typed: string): string => checked('Username', usernameRule, typed)
export const readFullName = (typed: string): string => checked('Name', fullNameRule, typed)

/** A detail that was not given stays undefined. */
export function readDetails(typed: TypedDetails): Details {
  const read = (field: keyof Profile, label: string): string | undefined =>
    typed[field] && checked(label, profileSchema.shape[field], typed[field])
  return {
    fullName: typed.name === undefined ? undefined : readFullName(typed.name),
    email: read('email', 'E-mail'),
    phone: read('phone', 'Phone'),
    jobTitle: read('jobTitle', 'Job title'),
    practiceNumber: read('practiceNumber', 'Practice number'),
  }
}
