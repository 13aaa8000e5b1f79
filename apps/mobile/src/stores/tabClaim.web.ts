import { create } from 'zustand'
import type { TabClaim } from './tabClaim'

// Two tabs writing one store would undo each other's work, so a Web Lock lets in one at a time.
const NAME = 'mcr-active-tab'
const otherTabs = new BroadcastChannel(NAME)
let placeInLine: AbortController | undefined
let release: (() => void) | undefined
let lastWrite = Promise.resolve()

export const useTabClaim = create<TabClaim>(() => (isSecureContext ? 'asking' : 'insecure'))

function hold(): Promise<void> {
  useTabClaim.setState('here')
  return new Promise(resolve => (release = resolve))
}

function waitInLine(): void {
  useTabClaim.setState('elsewhere')
  placeInLine?.abort()
  placeInLine = new AbortController()
  const { signal } = placeInLine
  navigator.locks.request(NAME, { signal }, hold).catch((error: unknown) => {
    if (!signal.aborted) throw error
  })
}

export function takeOverTab(): void {
  otherTabs.postMessage('step aside')
  waitInLine()
}

/** No other tab gets the store until the result is called. */
export function keepTab(): () => void {
  let finish = (): void => {}
  lastWrite = new Promise(resolve => (finish = resolve))
  return finish
}

if (isSecureContext) {
  otherTabs.onmessage = () => {
    placeInLine?.abort()
    useTabClaim.setState('elsewhere')
    void lastWrite.then(release)
  }
  void navigator.locks.request(NAME, { ifAvailable: true }, lock => (lock ? hold() : waitInLine()))
}
