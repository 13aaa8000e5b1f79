import { isWholePhone, PHONE_ADVICE } from '../identity/phoneNumber'
import { identityDoubt, type IdentityDoubt } from '../identity/provenance'
import { reviewForm, type CaseForm, type ReviewedForm } from './caseForm'
import type { CheckContext } from './checkCase'
import { FIELD_PATHS, FIELDS } from './fields'
import { answerAt } from './values'

export interface ReviewedEdit extends ReviewedForm {
  identityDoubt: IdentityDoubt | null
}

const PHONE_PATHS = FIELD_PATHS.filter(path => FIELDS[path].kind === 'phone')

/**
 * Adds the checks that only someone who is typing can answer, and that must therefore never hold
 * up a queued case. `notified` is the case as the server has it, if it does.
 */
export function reviewEdit(
  form: CaseForm,
  context: CheckContext,
  notified?: CaseForm | null,
): ReviewedEdit {
  const { content, errors, ...review } = reviewForm(form, context)
  for (const path of PHONE_PATHS) {
    const phone = answerAt(form, path)
    const isNew = phone !== null && phone !== (notified && answerAt(notified, path))
    if (isNew && !errors[path] && !isWholePhone(String(phone))) errors[path] = PHONE_ADVICE
  }
  const doubt = identityDoubt(form, context.today)
  const blocked = Object.keys(errors).length > 0 || doubt?.mustAnswer
  return { ...review, errors, content: blocked ? null : content, identityDoubt: doubt }
}
