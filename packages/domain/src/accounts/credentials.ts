import { z } from 'zod'
import { requiredTextField, textField } from '../inputs'
import { TEXT_LIMITS } from '../limits'

export const SHORTEST_PASSWORD = 8
export const RESET_CODE_DIGITS = 8
export const RESET_CODE_MINUTES = 30

export const normalUsername = (typed: string): string => typed.trim().toLowerCase()

const usernameField = () => requiredTextField(TEXT_LIMITS.username, 'Enter your username')

const passwordField = (whenTooShort: string, shortest = 1) =>
  z
    .string(whenTooShort)
    .min(shortest, whenTooShort)
    .max(TEXT_LIMITS.password, `Use at most ${TEXT_LIMITS.password} characters`)

/** The server also refuses one that is easy to guess. */
export const newPasswordField = () =>
  passwordField(`Use at least ${SHORTEST_PASSWORD} characters`, SHORTEST_PASSWORD).refine(
    password => !/[\p{Cc}\p{Cs}]/u.test(password),
    'Must be one line of text',
  )

export const credentialsSchema = z.object({
  username: usernameField(),
  password: passwordField('Enter your password'),
})

export const passwordChangeSchema = z.object({
  current: passwordField('Enter your current password'),
  next: newPasswordField(),
})

const CODE_ADVICE = `Enter the ${RESET_CODE_DIGITS} digits of the code`

export const passwordResetSchema = z.object({
  username: usernameField(),
  code: textField(TEXT_LIMITS.identifier, CODE_ADVICE)
    .overwrite(typed => typed.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`), CODE_ADVICE),
  next: newPasswordField(),
})

export type Credentials = z.infer<typeof credentialsSchema>
export type PasswordChange = z.infer<typeof passwordChangeSchema>
export type PasswordReset = z.infer<typeof passwordResetSchema>
