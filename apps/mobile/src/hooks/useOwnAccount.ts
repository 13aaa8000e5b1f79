import type { AccessRequest, NewRequest, Profile, User } from '@mcr/domain'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { cacheKeys } from '@/constants/cacheKeys'
import { saveOwnDetails } from '@/services/api/ownDetails'
import { sendRequest } from '@/services/api/requests'
import { useWorkspace } from './useWorkspace'

export function useSaveOwnDetails(): (changes: Partial<Profile>) => Promise<User> {
  const workspace = useWorkspace()
  return useMutation({
    mutationFn: (changes: Partial<Profile>) => saveOwnDetails(workspace, changes),
    onSuccess: user => workspace.keepUser(user),
  }).mutateAsync
}

export function useSendRequest(): (request: NewRequest) => Promise<AccessRequest> {
  const workspace = useWorkspace()
  const cache = useQueryClient()
  return useMutation({
    mutationFn: (request: NewRequest) => sendRequest(workspace, request),
    // The stored user carries "Pending approval" through a restart with no connection.
    onSuccess: ({ targetRoleId }) =>
      targetRoleId &&
      workspace.keepUser({ ...workspace.state.getState().user, requestedRoleId: targetRoleId }),
    // After a failure too: the request may have arrived and only its answer been lost.
    onSettled: () => void cache.invalidateQueries({ queryKey: cacheKeys.requests }),
  }).mutateAsync
}
