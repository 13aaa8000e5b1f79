import type { CaseRecord, CaseStatus } from '@mcr/domain'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { cacheKeys } from '@/constants/cacheKeys'
import { returnCase } from '@/services/api/cases'
import { usePermission } from './usePermission'
import { useWorkspace } from './useWorkspace'

type CaseReturn = Parameters<typeof returnCase>[2]

export const useCanReturn = (status: CaseStatus): boolean =>
  usePermission('review') && status === 'submitted'

export function useReturnCase(id: string): (caseReturn: CaseReturn) => Promise<CaseRecord> {
  const workspace = useWorkspace()
  const cache = useQueryClient()
  return useMutation({
    mutationFn: (caseReturn: CaseReturn) => returnCase(workspace, id, caseReturn),
    onSuccess: returned => cache.setQueryData(cacheKeys.serverCase(id), returned),
    // After a refusal too, since the case may have changed. An official's own case is in the store.
    onSettled() {
      void cache.invalidateQueries({ queryKey: cacheKeys.cases })
      void workspace.refresh()
    },
  }).mutateAsync
}
