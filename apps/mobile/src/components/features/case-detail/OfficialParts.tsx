import type { ComponentType, ReactNode } from 'react'
import { onDemandPart } from '@/components/features/navigation/onDemand'
import { usePermission } from '@/hooks/usePermission'

type Part = ComponentType<{ id: string }>

const forOverseers = (Loaded: Part): Part =>
  function ForOverseers({ id }): ReactNode {
    return usePermission('oversee') && <Loaded key={id} id={id} />
  }

/** Why a case needs attention, for the top of Case Detail. */
export const OfficialNotice = forOverseers(
  onDemandPart(async () => (await import('@/components/features/desk')).AttentionNotice),
)

/** Proposed changes, the classification, and who has the case. */
export const OfficialPanels = forOverseers(
  onDemandPart(async () => (await import('@/components/features/desk')).DecisionPanels),
)

/** Return case and Acknowledge, for the foot of Case Detail. */
export const OfficialActions = forOverseers(
  onDemandPart(async () => (await import('@/components/features/desk')).DecisionActions),
)
