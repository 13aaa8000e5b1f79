import { PROBLEM_CODES, type CaseRecord } from '@mcr/domain'
import { ApiError } from '@mcr/offline'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { cacheKeys } from '@/constants/cacheKeys'
import { useServerAccess } from '@/hooks/useServerAccess'
import { useWorkspace, useWorkspaceState } from '@/hooks/useWorkspace'
import { fetchCase } from '@/services/api/cases'
import { decideOnCase, type CaseSeen, type CaseDecision } from '@/services/api/decisions'

/** Case Detail has usually just fetched it. */
const FRESH_FOR_MS = 2000

/** The server's copy, which alone has the decisions, even of a case that is the official's own. */
export function useCaseRecord(id: string): CaseRecord | undefined {
  const workspace = useWorkspace()
  return useQuery({
    queryKey: cacheKeys.serverCase(id),
    queryFn: () => fetchCase(workspace, id),
    enabled: useServerAccess() === 'open',
    staleTime: FRESH_FOR_MS,
  }).data
}

interface Request {
  seen: CaseSeen
  decision: CaseDecision
  /** What to say once it is done, and how to begin saying that it was not. */
  words: [done: string, notDone: string]
}

/** Gives the case as decided. If it has changed since it was read, tells her so and gives null. */
export function useDecision(): (request: Request) => Promise<CaseRecord | null> {
  const workspace = useWorkspace()
  const cache = useQueryClient()
  return useMutation({
    async mutationFn({ seen, decision, words: [done, notDone] }: Request) {
      try {
        const record = await decideOnCase(workspace, seen, decision)
        cache.setQueryData(cacheKeys.serverCase(seen.id), record)
        showSnackbar(done)
        return record
      } catch (error) {
        if (!(error instanceof ApiError) || error.problem.code !== PROBLEM_CODES.staleVersion)
          throw error
        showSnackbar(`${notDone}: the case has changed. Read it again first.`)
        return null
      }
    },
    // After a refusal too, to show what has changed. Her own cases are in the store.
    onSettled() {
      void cache.invalidateQueries({ queryKey: cacheKeys.cases })
      void workspace.refresh()
    },
  }).mutateAsync
}

/** An official sees her own case in another district, but it is not hers to decide on. */
export function useMayDecide(record: CaseRecord | undefined): boolean {
  const { permissions, role, facilities, activeFacilityId } = useWorkspaceState(state => state.user)
  const { scope } = role
  if (!record || !permissions.includes('review')) return false
  if (scope !== 'district' && scope !== 'province') return true
  const areaOf = (id: string): string | undefined => facilities.find(own => own.id === id)?.[scope]
  return (areaOf(record.facilityId) ?? areaOf(activeFacilityId)) === areaOf(activeFacilityId)
}
