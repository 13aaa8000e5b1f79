import {
  dayOf,
  isDeletable,
  reviewForm,
  type CaseContent,
  type CaseForm,
  type CaseRecord,
} from '@mcr/domain'
import { withConflicts } from '../cases/conflicts'
import { applyEdit, discardEdit, enqueue, newDraft, takeBack } from '../cases/edits'
import { saySame, uneditedForm, withForm } from '../cases/forms'
import { move } from '../cases/history'
import {
  canTakeBack,
  isWaiting,
  NOT_WAITING,
  type EditorStep,
  type LocalCase,
} from '../cases/localCase'
import { fromCopy, takeWaitingCopy } from '../cases/serverCopies'
import { ShownError } from '../errors'
import { requeue } from '../queue/outcomes'
import type { Sender } from '../queue/sender'
import type { CaseFeed } from './caseFeed'
import type { WorkspaceParts } from './host'

/** Values as typed. */
export type Amendment = Partial<Omit<CaseForm, 'patient'>>

/** What a user does to her cases. Each works offline, and does no harm when it is called twice. */
export interface CaseActions {
  /**
   * Creates a draft, or saves an edit without sending it. `opened` is the case as the editor found
   * it: if someone else has changed the case since, the edit becomes a conflict.
   */
  saveEdit(id: string, form: CaseForm, step: EditorStep, opened?: LocalCase): Promise<void>
  discardEdit(id: string): Promise<void>
  deleteDraft(id: string): Promise<void>
  /** Validates the saved form, then queues or sends it. */
  submit(id: string): Promise<void>
  /** Rejects when the send may have reached the server. */
  takeBack(id: string): Promise<void>
  /**
   * Queues the next version with these changes alone, leaving a half-made edit unsent. On a draft,
   * and on a returned case that they do not withdraw, they are saved and wait for Submit.
   */
  amend(id: string, changes: Amendment): Promise<void>
  /** Stores an own case that only the server keeps, so that it can be updated. */
  keepCase(copy: CaseRecord): Promise<void>
  /** `merged` is the form with the re-applied edits, which then wait for Submit. Null discards them. */
  resolveConflict(id: string, merged: CaseForm | null): Promise<void>
  retry(id: string): Promise<void>
  submitAll(): Promise<void>
}

const RECENT_CONDITIONS = 5

export function createCaseActions(
  parts: WorkspaceParts,
  sender: Sender,
  feed: CaseFeed,
): CaseActions {
  const { cases, state, host, server, metadata, stamp } = parts
  /** An autosave may trail a delete, and must not bring the draft back. */
  const deleted = new Set<string>()
  let lastOrder = Math.max(metadata.read().lastOrder, cases.open().at(-1)?.order ?? 0)

  function review(form: CaseForm): CaseContent | ShownError {
    const { content, errors } = reviewForm(form, {
      today: dayOf(host.now()),
      conditionById: id => state.getState().reference?.conditions.find(known => known.id === id),
      clockSuspect: host.clockSuspect(),
    })
    return content ?? new ShownError(Object.values(errors)[0] ?? '', errors)
  }

  function queue(item: LocalCase, form: CaseForm): LocalCase {
    const content = review(form)
    if (content instanceof ShownError) throw content
    const atOnce = item.status === 'draft' && server.canSend()
    return enqueue(item, content, stamp(), atOnce ? 'submitting' : 'queued')
  }

  const unqueue = (item: LocalCase): LocalCase =>
    takeWaitingCopy(takeBack(item, stamp()), item.serverCopy, stamp())

  /** A failed case goes again as it was sent, or as it was since edited if that is valid. */
  function queueAgain(item: LocalCase): LocalCase {
    if (!item.edited) return { ...move(item, 'queued', stamp()), ...NOT_WAITING }
    const content = review(item.form)
    return content instanceof ShownError
      ? { ...item, errorCode: 'refused', lastError: content.message, fieldErrors: content.fields }
      : enqueue(item, content, stamp())
  }

  function amend(item: LocalCase, changes: Amendment): LocalCase {
    const now = host.now()
    const last = uneditedForm(item) ?? item.form
    const [next, form] = [
      { ...last, ...changes },
      { ...item.form, ...changes },
    ]
    const onlyPhoned = saySame({ ...next, phonedAt: '' }, { ...last, phonedAt: '' }, now)
    // A return is answered only by Submit or by a withdrawal, and a call is no reason to retry.
    const waits =
      item.status === 'draft' ||
      (item.status === 'returned' && next.withdrawalReason === last.withdrawalReason) ||
      (item.status === 'failed' && onlyPhoned)
    if (waits || saySame(next, last, now)) return withForm(item, form, now)
    const undoesQueued = item.base && canTakeBack(item) && saySame(next, item.base, now)
    return undoesQueued ? unqueue({ ...item, form }) : withForm(queue(item, next), form, now)
  }

  async function commitAndSend(id: string, change: (item: LocalCase) => LocalCase): Promise<void> {
    await cases.commit(id, item => {
      if (!item) throw new ShownError('This case is no longer on this phone.')
      return change(item)
    })
    void sender.run()
  }

  /** Offline, a tap asks at once whether the server is back. */
  function sendNow(): void {
    if (server.connection.isOnline()) void sender.run()
    else void server.connection.check()
  }

  return {
    saveEdit: (id, form, step, opened) =>
      cases.commit(id, item => {
        const editor = { form, step, opened }
        if (item) return applyEdit(item, editor, host.now())
        if (deleted.has(id)) return undefined
        if (!opened) return newDraft(id, ++lastOrder, editor, stamp())
        // The case left the phone while its editor was open. Typing brings it back, and the next
        // refresh says again why it left.
        if (saySame(form, opened.form, host.now())) return undefined
        void feed.startOver()
        return applyEdit(requeue(opened, '', stamp()), editor, host.now())
      }),

    discardEdit: id => cases.commit(id, item => item && discardEdit(item, host.now())),

    deleteDraft: id =>
      cases.commit(id, item => {
        if (item && !isDeletable(item.status)) throw new ShownError('Only a draft can be deleted.')
        deleted.add(id)
        return undefined
      }),

    async submit(id) {
      await commitAndSend(id, item => {
        if (!item.edited && (isWaiting(item) || item.status === 'submitted')) return item
        if (!item.edited && item.conflict && item.status === 'returned')
          throw new ShownError('This case changed on the server. Open it to compare your changes.')
        return queue(item, item.form)
      })
      const conditionId = (await cases.find(id))?.form.conditionId ?? ''
      const recent = new Set([conditionId, ...metadata.read().recentConditionIds])
      void metadata.update({
        lastOrder,
        recentConditionIds: [...recent].slice(0, RECENT_CONDITIONS),
      })
    },

    takeBack: id => commitAndSend(id, unqueue),

    amend: (id, changes) => commitAndSend(id, item => amend(item, changes)),

    async keepCase(copy) {
      if (copy.assigneeId === state.getState().user.id)
        await cases.advance([copy.id], item => item ?? fromCopy(copy))
    },

    resolveConflict(id, merged) {
      // A second tap must not settle the next conflict unseen.
      const shown = cases.open().find(item => item.id === id)?.conflict
      return commitAndSend(id, item => {
        if (!item.conflict || item.conflict !== shown) return item
        const resolved = merged ? withForm({ ...item, step: 'review' }, merged, host.now()) : item
        return withConflicts(resolved, item.earlierConflicts, host.now())
      })
    },

    async retry(id) {
      await cases.advance([id], item => {
        if (item?.status === 'failed') return queueAgain(item)
        return item?.status === 'queued' ? { ...item, ...NOT_WAITING } : item
      })
      sendNow()
    },

    async submitAll() {
      await cases.advance(
        cases.open().map(({ id }) => id),
        item => (item?.status === 'failed' ? queueAgain(item) : item),
      )
      await sender.cancelWaits()
      sendNow()
    },
  }
}
