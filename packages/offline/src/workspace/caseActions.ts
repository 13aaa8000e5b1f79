import {
  dayOf,
  isDeletable,
  isEditable,
  isInOutbox,
  reviewForm,
  typedDateOf,
  type CaseContent,
  type CaseForm,
  type CaseRecord,
} from '@mcr/domain'
import { applyEdit, enqueue, firstEdit, WAITING_TO_SEND } from '../cases/edits'
import { saySame } from '../cases/forms'
import { takeCopy } from '../cases/serverCopies'
import { withConflictingEdits, type StoredCase } from '../cases/storedCase'
import { ShownError } from '../errors'
import type { Sender } from '../queue/sender'
import type { Workspace } from '../types'
import type { WorkspaceParts } from './host'

export type CaseActions = Pick<
  Workspace,
  'saveEdit' | 'submit' | 'deleteDraft' | 'reportDeath' | 'resolveConflict' | 'retry' | 'submitAll'
>

const RECENT_CONDITIONS = 5

export function createCaseActions(parts: WorkspaceParts, sender: Sender): CaseActions {
  const { cases, state, host, server, metadata, stamp } = parts
  /** An autosave may trail a delete, and must not bring the draft back. */
  const deleted = new Set<string>()
  let lastOrder = Math.max(metadata.read().lastOrder, cases.open().at(-1)?.order ?? 0)

  function review(form: CaseForm): { content: CaseContent } | { error: ShownError } {
    const { content, errors } = reviewForm(form, {
      today: dayOf(host.now()),
      conditionById: id => state.getState().reference?.conditions.find(known => known.id === id),
      clockSuspect: host.clockSuspect(),
    })
    return content ? { content } : { error: new ShownError(Object.values(errors)[0] ?? '', errors) }
  }

  function queueForm(stored: StoredCase): StoredCase {
    const reviewed = review(stored.form)
    if ('error' in reviewed) throw reviewed.error
    const atOnce = stored.status === 'draft' && server.canSend()
    return enqueue(stored, reviewed.content, atOnce ? 'submitting' : 'queued', stamp())
  }

  /** A failed case goes again as it was sent, or as it was since edited if that is valid. */
  function queueAgain(stored: StoredCase): StoredCase {
    const reviewed = (!stored.edited && stored.sends.at(-1)) || review(stored.form)
    if ('content' in reviewed) return enqueue(stored, reviewed.content, 'queued', stamp())
    return { ...stored, lastError: reviewed.error.message, fieldErrors: reviewed.error.fields }
  }

  async function commitAndSend(
    id: string,
    change: (stored: StoredCase) => StoredCase,
    copy?: CaseRecord,
  ): Promise<void> {
    const isOwn = copy?.id === id && copy.createdBy === state.getState().user.id
    await cases.commit(id, kept => {
      const stored = kept ?? (isOwn ? takeCopy(undefined, copy, host.now()) : undefined)
      if (!stored) throw new ShownError('This case is no longer on this phone.')
      return change(stored)
    })
    void sender.run()
  }

  return {
    saveEdit: (id, form, step, baseVersion) =>
      cases.commit(id, stored => {
        const edit = { form, step, baseVersion }
        if (stored) return applyEdit(stored, edit, host.now())
        return deleted.has(id) ? undefined : firstEdit(id, ++lastOrder, edit, stamp())
      }),

    async submit(id) {
      await commitAndSend(id, stored => {
        if (!isEditable(stored.status)) return stored
        if (stored.conflict && !stored.edited && stored.status === 'returned')
          throw new ShownError('This case changed on the server. Open it to compare your changes.')
        return queueForm(stored)
      })
      const conditionId = (await cases.find(id))?.form.conditionId ?? ''
      const recent = new Set([conditionId, ...metadata.read().recentConditionIds])
      void metadata.update({
        lastOrder,
        recentConditionIds: [...recent].slice(0, RECENT_CONDITIONS),
      })
    },

    deleteDraft: id =>
      cases.commit(id, stored => {
        if (stored && !isDeletable(stored.status))
          throw new ShownError('Only a draft can be deleted.')
        deleted.add(id)
        return undefined
      }),

    reportDeath(id, day, copy) {
      const withDeath = (stored: StoredCase): StoredCase => {
        const form: CaseForm = { ...stored.form, outcome: 'died', dateOfDeath: typedDateOf(day) }
        if (saySame(form, stored.form, host.now())) return stored
        if (stored.status !== 'submitted')
          throw new ShownError('A later death can be added only to a submitted case.')
        return queueForm({ ...stored, form })
      }
      return commitAndSend(id, withDeath, copy)
    },

    resolveConflict: (id, merged) =>
      commitAndSend(id, stored => {
        if (!stored.conflict) return stored
        const resolved = withConflictingEdits(stored, stored.heldEdits.slice(0, -1))
        if (!merged || saySame(merged, stored.form, host.now())) return resolved
        const edited = { ...resolved, form: merged, edited: true }
        if (isEditable(stored.status)) return edited
        if (isInOutbox(stored.status)) throw new ShownError(WAITING_TO_SEND)
        return queueForm(edited)
      }),

    async retry(id) {
      await cases.advance([id], stored => {
        if (stored?.status === 'failed') return queueAgain(stored)
        return stored?.status === 'queued' ? { ...stored, tries: 0, nextTryAt: null } : stored
      })
      void sender.run()
    },

    async submitAll() {
      await cases.advance(
        cases.open().map(({ id }) => id),
        stored => (stored?.status === 'failed' ? queueAgain(stored) : stored),
      )
      await sender.cancelWaits()
      void sender.run()
    },
  }
}
