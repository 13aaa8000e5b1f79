import { caseFormOf, type CaseRecord } from '@mcr/domain'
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
  'id' | 'status' | 'form' | 'version' | 'reference' | 'handoff' | 'events'
> {
  /** Set for the user's own case on this phone, the only kind that can be edited here. */
  local?: LocalCase
  /** Set for the user's own case that only the server keeps. */
  ownCopy?: CaseRecord
  /** Set for a colleague's case. */
  notifier?: CaseRecord['notifier']
}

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
    queryFn: () => fetchCase(workspace, id),
    enabled: local === null && access === 'open',
  })
  const missing = local === null && isRefusedId(error)
  const own = data?.createdBy === workspace.state.getState().user.id
  const held = data &&
    !missing && {
      ...data,
      form: caseFormOf(data),
      ownCopy: own ? data : undefined,
      notifier: own ? undefined : data.notifier,
    }
  return {
    shown: local ? { ...local, local } : held || undefined,
    reading: local === undefined,
    missing,
    error,
    retry: () => void refetch(),
  }
}
