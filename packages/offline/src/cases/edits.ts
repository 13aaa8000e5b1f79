import {
  dayOf,
  differingPaths,
  givenAt,
  isInOutbox,
  mapFields,
  sameContent,
  valuesOf,
  type CaseContent,
  type CaseForm,
} from '@mcr/domain'
import { ShownError } from '../errors'
import { instantOf } from '../time'
import { keepAsConflict } from './conflicts'
import { acknowledgedForm, saySame, uneditedForm, withForm } from './forms'
import { isPhonesOwn, move, withEvent, type EventStamp } from './history'
import {
  blankCase,
  canTakeBack,
  isOpen,
  isWaiting,
  NOT_WAITING,
  type EditorStep,
  type LocalCase,
} from './localCase'

/** What the user does to a case. Each gives the same object back when there is nothing to store. */

export interface EditorState {
  form: CaseForm
  step: EditorStep
  /** The case as the editor found it, unless it is a new one. */
  opened?: LocalCase
}

export function newDraft(
  id: string,
  order: number,
  { form, step }: EditorState,
  stamp: EventStamp,
): LocalCase {
  const draft = { ...blankCase(id, form, instantOf(stamp.now)), order, step, edited: true }
  return withEvent(draft, null, stamp)
}

/** Typing a field back to what it first said is a change too: the server may have its later value. */
function baseOfEdit(opened: LocalCase, form: CaseForm, now: number): CaseForm | null {
  const base = acknowledgedForm(opened) ?? uneditedForm(opened)
  if (!base) return null
  const changed = differingPaths(valuesOf(base, dayOf(now)), valuesOf(form, dayOf(now)))
  return mapFields(path => givenAt(changed.includes(path) ? base : opened.form, path))
}

export function applyEdit(item: LocalCase, editor: EditorState, now: number): LocalCase {
  const { form, step, opened } = editor
  const lineage = opened?.lineage ?? ''
  if (lineage === item.lineage) {
    if (step === item.step && JSON.stringify(form) === JSON.stringify(item.form)) return item
    const saved = { ...withForm(item, form, now), step }
    return isOpen(item) || isOpen(saved) ? saved : item
  }
  const isUntouched = opened && saySame(form, opened.form, now)
  if (isUntouched && item.conflict?.lineage !== lineage) return item
  const base = opened ? baseOfEdit(opened, form, now) : null
  return keepAsConflict(item, { base, form, format: (opened ?? item).format, lineage }, now)
}

export function discardEdit(item: LocalCase, now: number): LocalCase {
  if (!item.edited) return item
  const unedited = uneditedForm(item)
  if (!unedited)
    throw new ShownError('This phone has no earlier version of the case to go back to.')
  return { ...withForm(item, unedited, now), step: 'review' }
}

/** The send is recorded here, before it is made, so that sending itself needs no free space. */
export function enqueue(
  item: LocalCase,
  content: CaseContent,
  stamp: EventStamp,
  status: 'queued' | 'submitting' = 'queued',
): LocalCase {
  const twin = item.sends.find(send => !send.resend && sameContent(send.content, content))
  const unsettled = item.sends.filter(send => send !== twin && (send.mayHaveArrived || send.resend))
  return {
    ...(isWaiting(item) ? item : move(item, status, stamp)),
    ...NOT_WAITING,
    step: 'review',
    edited: false,
    base: acknowledgedForm(item),
    sends: [...unsettled, twin ?? { content, mayHaveArrived: false }],
  }
}

/** Her changes stay as an edit. A withdrawal does not, since no step of the editor would show it. */
export function takeBack(item: LocalCase, stamp: EventStamp): LocalCase {
  if (!isInOutbox(item.status) && isPhonesOwn(item.events.at(-1))) return item
  if (!canTakeBack(item))
    throw new ShownError('This may have reached the server. Update or withdraw the case instead.')
  const status = item.events.filter(({ version }) => version !== null).at(-1)?.toStatus
  const moved = move(item, item.version ? (status ?? 'submitted') : 'draft', stamp, {
    note: 'Taken back',
  })
  const form = { ...item.form, withdrawalReason: item.base?.withdrawalReason ?? '' }
  return withForm({ ...moved, ...NOT_WAITING, sends: [], edited: true }, form, stamp.now)
}
