import { isEditable, isInOutbox, sameContent, type CaseContent, type CaseForm } from '@mcr/domain'
import { ShownError } from '../errors'
import { instantOf } from '../time'
import type { EditorStep } from '../types'
import { saySame, typedAlike } from './forms'
import {
  blankCase,
  keepAsConflict,
  move,
  NOT_WAITING,
  withEvent,
  type EventStamp,
  type StoredCase,
} from './storedCase'

/** What the user does to a case. Each gives the same object back when there is nothing to store. */

export interface Edit {
  form: CaseForm
  step: EditorStep
  baseVersion: number
}

export const WAITING_TO_SEND = 'This case is waiting to be sent, so it cannot be changed now.'

export function firstEdit(id: string, order: number, edit: Edit, stamp: EventStamp): StoredCase {
  const { form, step, baseVersion: version } = edit
  const draft = { ...blankCase(id, form, instantOf(stamp.now)), order, step, edited: true }
  if (!version) return withEvent(draft, null, stamp)
  // A returned case that went with the caches while its editor was open.
  return withEvent({ ...draft, status: 'returned', version }, 'submitted', stamp, { version })
}

export function applyEdit(stored: StoredCase, edit: Edit, now: number): StoredCase {
  const { form, step, baseVersion } = edit
  if (isEditable(stored.status) && baseVersion === stored.version) {
    const changed = !typedAlike(form, stored.form)
    if (!changed && step === stored.step) return stored
    return { ...stored, form, step, edited: stored.edited || changed }
  }
  // An autosave that trails Submit has nothing new in it.
  if (saySame(form, stored.form, now)) return stored
  if (isInOutbox(stored.status) && baseVersion === stored.version)
    throw new ShownError(WAITING_TO_SEND)
  return keepAsConflict(stored, { baseVersion, form })
}

/** The send is recorded here, before it is made, so that sending itself needs no free space. */
export function enqueue(
  stored: StoredCase,
  content: CaseContent,
  status: 'queued' | 'submitting',
  stamp: EventStamp,
): StoredCase {
  const others = stored.sends.filter(send => !sameContent(send.content, content))
  return {
    ...move(stored, status, stamp),
    ...NOT_WAITING,
    step: 'review',
    edited: false,
    sends: [...others, { version: stored.version, content }],
  }
}
