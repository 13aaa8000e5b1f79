import type { Page } from '@mcr/domain'
import type { ResetCode, StaffDetail, StaffMember } from '@mcr/domain/staff'
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { cacheKeys } from '@/constants/cacheKeys'
import {
  fetchStaff,
  fetchStaffMember,
  giveResetCode,
  removeLink,
  type StaffFilter,
} from '@/services/api/staff'
import { useServerAccess } from './useServerAccess'
import { useServerPages, type ServerPages } from './useServerPages'
import { useWorkspace } from './useWorkspace'

/** An empty filter matches the key of every list and every person. */
export const ALL_STAFF = cacheKeys.staff({})

export function useStaffPages(filter: StaffFilter): ServerPages<Page<StaffMember>> {
  const workspace = useWorkspace()
  return useServerPages(cacheKeys.staff(filter), cursor =>
    fetchStaff(workspace, { ...filter, cursor }),
  )
}

export function useStaffMember(id: string): UseQueryResult<StaffDetail> {
  const workspace = useWorkspace()
  return useQuery({
    queryKey: cacheKeys.staff({ id }),
    queryFn: () => fetchStaffMember(workspace, id),
    enabled: useServerAccess() === 'open',
  })
}

/** Its variable is the facility's id. */
export function useRemoveLink(userId: string): UseMutationResult<unknown, Error, string> {
  const workspace = useWorkspace()
  const cache = useQueryClient()
  return useMutation({
    mutationFn: facilityId => removeLink(workspace, userId, facilityId),
    onSettled: () => void cache.invalidateQueries({ queryKey: ALL_STAFF }),
  })
}

export function useResetCode(userId: string): UseMutationResult<ResetCode, Error, void> {
  const workspace = useWorkspace()
  // The code is forgotten as soon as its screen closes.
  return useMutation({ mutationFn: () => giveResetCode(workspace, userId), gcTime: 0 })
}
