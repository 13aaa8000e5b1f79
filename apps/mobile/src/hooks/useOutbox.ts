import { isInOutbox } from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { device } from '@/lib/device'
import { messageOf } from '@/utils/messageOf'
import { useOpenCases } from './useOpenCases'
import { useWorkspace } from './useWorkspace'

/** Queued, submitting and failed cases, in the order they go. */
export function useOutbox(): LocalCase[] {
  return useOpenCases().filter(item => isInOutbox(item.status))
}

export function useSending(): { submitAll: () => void; retry: (id: string) => void } {
  const workspace = useWorkspace()
  const send = (queued: Promise<void>): void => {
    queued.catch((error: unknown) => showSnackbar(messageOf(error)))
    if (workspace.state.getState().needsSignIn && device.state.getState().online)
      device.askToSignIn()
  }
  return { submitAll: () => send(workspace.submitAll()), retry: id => send(workspace.retry(id)) }
}
