import { createStore, type StoreApi } from 'zustand'
import { messageOf } from '@/utils/messageOf'

export interface SaveState {
  /** `untouched` until there is something to keep. A failure stays until a write succeeds. */
  status: 'untouched' | 'saving' | 'saved' | 'failed'
  error: string | null
}

export interface Autosave {
  state: StoreApi<SaveState>
  changed: () => void
  /** Writes now. True once every change made before the call is stored. Never rejects. */
  flush: () => Promise<boolean>
  /** Forgets what is unsaved, and waits for a write that is under way. */
  discard: () => Promise<void>
}

// Counted from the first change, not the last, so that steady typing is saved as it goes.
const SAVE_WITHIN_MS = 400

/** Calls `write` soon after each change, one call at a time. */
export function createAutosave(write: () => Promise<void>, stored: boolean): Autosave {
  const state = createStore<SaveState>(() => ({
    status: stored ? 'saved' : 'untouched',
    error: null,
  }))
  let unsaved = false
  let timer: ReturnType<typeof setTimeout> | undefined
  let lastWrite = Promise.resolve(true)

  async function writeUnsaved(): Promise<boolean> {
    if (!unsaved) return true
    unsaved = false
    try {
      await write()
      state.setState({ status: unsaved ? 'saving' : 'saved', error: null })
      return true
    } catch (failure) {
      unsaved = true
      state.setState({ status: 'failed', error: messageOf(failure) })
      return false
    }
  }

  function flush(): Promise<boolean> {
    clearTimeout(timer)
    timer = undefined
    return (lastWrite = lastWrite.then(writeUnsaved))
  }

  return {
    state,
    flush,
    changed() {
      unsaved = true
      timer ??= setTimeout(flush, SAVE_WITHIN_MS)
      if (state.getState().status !== 'failed') state.setState({ status: 'saving' })
    },
    async discard() {
      await lastWrite
      unsaved = false
    },
  }
}
