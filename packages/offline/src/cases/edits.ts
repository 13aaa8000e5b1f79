import {
  caseFormOf,
  differingPaths,
  givenAt,
  isInOutbox,
  mapFields,
  sameContent,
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

/**
 * A field counts as changed when it differs from anything that she began from or sent. So typing
 * it back to its first value is a change too, since the server may have its later one.
 */
function baseOfEdit(origins: CaseForm[], form: CaseForm): CaseForm | null {
  if (!origins.length) return null
  const changed = origins.map(origin => differingPaths(origin, form))
  return mapFields(path =>
    givenAt(origins.find((_, at) => changed[at]?.includes(path)) ?? form, path),
  )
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
  const earlier = item.conflict?.lineage === lineage ? item.conflict : undefined
  if (isUntouched && !earlier) return item
  const sent = opened?.sends.map(({ content }) => caseFormOf(content)) ?? []
  const origins = [earlier?.base, opened?.base, ...sent, opened?.form].flatMap(from => from ?? [])
  const base = earlier?.base === null ? null : baseOfEdit(origins, form)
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
