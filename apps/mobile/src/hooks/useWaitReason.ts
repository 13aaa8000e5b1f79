import { MAX_TRIES, type LocalCase } from '@mcr/offline'
import { useDeviceState, useTimeLeft } from './useDevice'
import { useWorkspaceState } from './useWorkspace'

const sentence = (text: string): string => (/[.!?]$/.test(text) ? text : `${text}.`)

const minutesAndSeconds = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`

/** Why a queued or failed case has not gone, and when it is tried next. */
export function useWaitReason(item: LocalCase): string | undefined {
  const online = useDeviceState(state => state.online)
  const needsSignIn = useWorkspaceState(state => state.needsSignIn)
  const seconds = useTimeLeft(item.nextTryAt ?? 0, 1000)

  const next = (): string => {
    if (!online) return 'Waiting for a connection.'
    if (needsSignIn) return 'Waiting for you to sign in.'
    if (!seconds) return 'Waiting its turn.'
    return `Try ${item.tries + 1} of ${MAX_TRIES} in ${minutesAndSeconds(seconds)}.`
  }
  const cause = item.lastError ? sentence(item.lastError) : undefined
  if (item.status === 'failed') return cause
  return item.status === 'queued' ? [cause, next()].filter(Boolean).join(' ') : undefined
}
