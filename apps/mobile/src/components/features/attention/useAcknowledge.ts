import { countOf } from '@mcr/domain'
import { ApiError } from '@mcr/offline'
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query'
import { createContext, use } from 'react'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { cacheKeys } from '@/constants/cacheKeys'
import { useWorkspace } from '@/hooks/useWorkspace'
import { acknowledgeCases, type CaseSeen } from '@/services/api/decisions'

/** Tells the list around an Acknowledge button which cases it has cleared. */
export const AcknowledgedContext = createContext<((ids: string[]) => void) | null>(null)

interface Acknowledgement {
  cases: CaseSeen[]
  note?: string
}

function outcomeInWords(taken: number, asked: number): string {
  if (taken === asked) return asked === 1 ? 'Case acknowledged' : `${asked} cases acknowledged`
  if (asked === 1) return 'Not acknowledged: the case has changed. Read it again first.'
  return `${countOf(taken, 'case')} acknowledged. ${asked - taken} changed meanwhile, and must be read again.`
}

/** Gives the ids that the server took. It takes no case that has changed since it was read. */
export function useAcknowledge(): UseMutationResult<string[], Error, Acknowledgement> {
  const workspace = useWorkspace()
  const cache = useQueryClient()
  const onAcknowledged = use(AcknowledgedContext)
  return useMutation({
    mutationFn: ({ cases, note }: Acknowledgement) =>
      acknowledgeCases(workspace, cases, note).then(
        answer => answer.acknowledged,
        (error: unknown) => {
          if (error instanceof ApiError && error.status === 409) return []
          throw error
        },
      ),
    async onSuccess(ids, { cases }) {
      showSnackbar(outcomeInWords(ids.length, cases.length))
      await cache.invalidateQueries({ queryKey: cacheKeys.cases })
      onAcknowledged?.(ids)
    },
  })
}
