import { Redirect } from 'expo-router'
import type { ReactElement } from 'react'
import { useIsWide } from '@/hooks/useIsWide'
import { usePermission } from '@/hooks/usePermission'
import { AttentionCardsPage } from './AttentionCardsPage'
import { AttentionTablePage } from './AttentionTablePage'
import { AcknowledgedContext } from './useAcknowledge'
import { useAttentionList } from './useAttentionList'

export function AttentionScreen(): ReactElement {
  const reviews = usePermission('review')
  const wide = useIsWide()
  const attention = useAttentionList(reviews)
  if (!reviews) return <Redirect href="/" />
  return (
    <AcknowledgedContext value={attention.onAcknowledged}>
      {wide ? <AttentionTablePage {...attention} /> : <AttentionCardsPage {...attention} />}
    </AcknowledgedContext>
  )
}
