import { isInOutbox } from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { device } from '@/lib/device'
import { messageOf } from '@/utils/messageOf'
import { useOpenCases } from './useOpenCases'
import { useWorkspace, useWorkspaceState } from './useWorkspace'

/** Queued, submitting and failed cases, in the order they go. */
export function useOutbox(): LocalCase[] {
  return useOpenCases().filter(item => isInOutbox(item.status))
}

interface Sending {
  submitAll: () => void
  retry: (id: string) => void
  canRetry: (item: LocalCase) => boolean
}

export function useSending(): Sending {
  const workspace = useWorkspace()
  const hasNetwork = useWorkspaceState(state => state.reach !== 'noNetwork')
  const send = (queued: Promise<void>): void => {
    queued.catch((error: unknown) => showSnackbar(messageOf(error)))
    const { needsSignIn, reach } = workspace.state.getState()
    if (reach === 'online' && needsSignIn) device.askToSignIn()
    // Nothing else on the screen changes until the server answers.
    if (reach !== 'online' && hasNetwork) showSnackbar('Trying to reach the server')
  }
  return {
    submitAll: () => send(workspace.submitAll()),
    retry: id => send(workspace.retry(id)),
    canRetry: ({ status }) => status === 'failed' || (status === 'queued' && hasNetwork),
  }
}
