import type { CaseForm, FieldErrors } from '@mcr/domain'
import { get } from 'react-hook-form'

/** The server's complaints about the fields that are still as it saw them. */
export const standingRefusals = (
  refusals: FieldErrors,
  refused: CaseForm,
  form: CaseForm,
): FieldErrors =>
  Object.fromEntries(
    Object.entries(refusals).filter(([path]) => get(form, path) === get(refused, path)),
  )

/** A wrong value is pointed out at once, but a missing one only after Review has asked for it. */
export const dueErrors = (errors: FieldErrors, form: CaseForm, reviewed: boolean): FieldErrors =>
  Object.fromEntries(Object.entries(errors).filter(([path]) => reviewed || get(form, path)))
