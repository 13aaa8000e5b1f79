import { create } from 'zustand'

/**
 * Whether this copy of the app may use the store: `elsewhere` when another browser tab has it, and
 * `insecure` on an address where the browser offers neither locks nor encryption.
 */
export type TabClaim = 'asking' | 'here' | 'elsewhere' | 'insecure'

// A phone runs one copy of the app, so it always has the store.
export const useTabClaim = create<TabClaim>(() => 'here')
export function takeOverTab(): void {}
export const keepTab = (): (() => void) => () => {}
