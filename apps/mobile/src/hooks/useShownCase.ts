import { caseFormOf } from '@mcr/domain'
import { ApiError, type LocalCase } from '@mcr/offline'
import { useQuery } from '@tanstack/react-query'
import { cacheKeys } from '@/constants/cacheKeys'
import { fetchCase } from '@/services/api/cases'
import { useLocalCase } from './useLocalCase'
import { useServerAccess } from './useServerAccess'
import { useWorkspace } from './useWorkspace'

/** What Case Detail shows, whichever store it came from. */
export interface ShownCase extends Pick<
  LocalCase,
  | 'id'
  | 'status'
  | 'form'
  | 'version'
  | 'reference'
  | 'submittedAt'
  | 'handoff'
  | 'events'
  | 'facts'
> {
  /** Set for the user's own case, the only kind that she can change. */
  local?: LocalCase
}

/** True once the server has the withdrawal, and until it has the undoing of it. */
export const isWithdrawn = ({ reference, form, local }: ShownCase): boolean =>
  Boolean(reference && (local?.base ?? form).withdrawalReason)

interface Search {
  shown?: ShownCase
  /** True while the phone's own store is being read. */
  reading: boolean
  missing: boolean
  error: Error | null
  retry: () => void
}

const isRefusedId = (error: unknown): boolean =>
  error instanceof ApiError && [400, 404, 422].includes(error.status)

/** Looks on the phone first, and then asks the server. */
export function useShownCase(id: string): Search {
  const workspace = useWorkspace()
  const local = useLocalCase(id)
  const access = useServerAccess()
  const { data, error, refetch } = useQuery({
    queryKey: cacheKeys.serverCase(id),
    queryFn: async () => {
      const copy = await fetchCase(workspace, id)
      // An old case of her own comes back onto the phone, so that she can follow it up.
      if (copy.assigneeId === workspace.state.getState().user.id) await workspace.keepCase(copy)
      return copy
    },
    enabled: local === null && access === 'open',
  })
  const missing = local === null && isRefusedId(error)
  const fetched = data && !missing ? { ...data, form: caseFormOf(data), facts: data } : undefined
  return {
    shown: local ? { ...local, local } : fetched,
    reading: local === undefined,
    missing,
    error,
    retry: () => void refetch(),
  }
}
