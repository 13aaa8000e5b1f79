import { whyNotSent, type LocalCase, type NotSent } from '@mcr/offline'
import { useTimeLeft } from './useDevice'
import { useWorkspaceState } from './useWorkspace'

const SECOND_MS = 1000

/** Kept current, with its countdown. Null when the server has all that the phone has of the case. */
export function useWhyNotSent(item: LocalCase): NotSent | null {
  const reach = useWorkspaceState(state => state.reach)
  const needsSignIn = useWorkspaceState(state => state.needsSignIn)
  const nextTryAt = item.nextTryAt ?? 0
  const now = nextTryAt - useTimeLeft(nextTryAt, SECOND_MS) * SECOND_MS
  return whyNotSent(item, { reach, needsSignIn, now })
}
