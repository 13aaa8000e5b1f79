import { z } from 'zod'
import { orElse } from '../inputs'
import type { CaseContent, caseInputSchema } from './content'
import { FIELD_PATHS, FIELDS, type FieldPath } from './fields'
import { subjectOfStandingCall } from './urgency'
import {
  answerAt,
  givenAt,
  isShown,
  mapFields,
  revealersOf,
  valueAt,
  type CaseValues,
} from './values'

/** The newest record format: the highest that added a field. */
export const RECORD_FORMAT = Math.max(...FIELD_PATHS.map(path => FIELDS[path].since))

/** A newer format is refused, since its new fields would be dropped without a word. */
export function formatField() {
  const advice = `This server knows record formats 1 to ${RECORD_FORMAT}`
  return orElse(z.int(advice).min(1, advice).max(RECORD_FORMAT, advice), 1)
}

/**
 * The content of a case's next version. A sender cannot have meant to empty a field that its
 * format lacks, so such a field stays, unless its patient or the answer that revealed it is gone.
 * `body` is the request that `sent` was read from: only it tells "left out" from "emptied".
 */
export function nextContent(
  sent: CaseContent,
  format: number,
  previous: CaseContent,
  body: unknown,
): CaseContent {
  const samePatient = sent.patient.id === previous.patient.id
  const isCarried = (path: FieldPath): boolean =>
    FIELDS[path].since > format &&
    givenAt(body, path) === undefined &&
    (samePatient || !path.startsWith('patient.'))
  const carried = mapFields<CaseContent>(path => valueAt(isCarried(path) ? previous : sent, path))

  const lostItsAnswer = (path: FieldPath): boolean =>
    !isShown(carried, path) &&
    revealersOf(path).some(answer => valueAt(carried, answer) !== valueAt(previous, answer))
  const next = mapFields<CaseContent>(path => valueAt(lostItsAnswer(path) ? sent : carried, path))
  return { ...next, phonedAbout: next.phonedAbout ?? subjectOfStandingCall(previous, next) }
}

/**
 * The content as a phone sends it, without its empty fields. One that is newer than `format` and
 * that `base`, the copy which was edited, had an answer for goes as null, so that it is emptied.
 */
export const contentToSend = (
  content: CaseContent,
  format: number,
  base?: CaseValues | null,
): z.input<typeof caseInputSchema> =>
  mapFields(path => {
    if (answerAt(content, path) !== null) return valueAt(content, path)
    return FIELDS[path].since > format && base && answerAt(base, path) !== null ? null : undefined
  })
