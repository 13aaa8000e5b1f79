import { RECORDS } from '../store/layout'
import type { Vault } from '../store/vault'
import { oneRunAtATime, succeeds } from '../turns'

/** Small facts that are good to keep and harmless to lose. */
export interface Notes {
  lastSentAt: number | null
  /** The highest order given, so that the counter goes on after the queue has emptied. */
  lastOrder: number
  recentConditionIds: string[]
  /** How many waiting cases the last "Sign in to send" told of. */
  remindedOf: number
}

export interface Notebook {
  read(): Notes
  update(changes: Partial<Notes>): Promise<unknown>
}

const NO_NOTES: Notes = { lastSentAt: null, lastOrder: 0, recentConditionIds: [], remindedOf: 0 }

export async function openNotebook(
  vault: Vault,
  onChange: (notes: Notes) => void,
): Promise<Notebook> {
  let notes = (await vault.read<Notes>(RECORDS.notes)) ?? NO_NOTES
  const save = oneRunAtATime(() => succeeds(vault.write(RECORDS.notes, notes)))
  onChange(notes)
  return {
    read: () => notes,
    update(changes) {
      notes = { ...notes, ...changes }
      onChange(notes)
      return save()
    },
  }
}
