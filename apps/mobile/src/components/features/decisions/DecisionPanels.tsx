import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useRef, type ReactElement } from 'react'
import { cacheKeys } from '@/constants/cacheKeys'
import { useAttentionState } from '@/hooks/useAttentionState'
import { AssigneePanel } from './AssigneePanel'
import { ClassificationPanel } from './ClassificationPanel'
import { ProposalPanel } from './ProposalPanel'
import { useCaseRecord, useMayDecide } from './useDecision'

/** The open case follows its list, so that the two never disagree. */
function useRefetchOnChange(id: string): void {
  const cache = useQueryClient()
  const tag = useAttentionState().data?.tag
  const lastTag = useRef(tag)
  useEffect(() => {
    if (lastTag.current && lastTag.current !== tag)
      void cache.invalidateQueries(
        { queryKey: cacheKeys.serverCase(id), exact: true },
        { cancelRefetch: false },
      )
    lastTag.current = tag
  }, [cache, id, tag])
}

export function DecisionPanels({ id }: { id: string }): ReactElement | null {
  const record = useCaseRecord(id)
  const decides = useMayDecide(record)
  useRefetchOnChange(id)
  if (!record) return null
  return (
    <>
      {record.proposals.map(proposal => (
        <ProposalPanel key={proposal.id} record={record} proposal={proposal} />
      ))}
      <ClassificationPanel record={record} decides={decides} />
      <AssigneePanel record={record} decides={decides} />
    </>
  )
}
