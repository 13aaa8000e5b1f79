import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { CaseRow } from '@/components/features/cases/CaseRow'
import { ActionButton } from '@/components/ui/ActionButton'
import { Typography } from '@/components/ui/Typography'
import { useOpenCases } from '@/hooks/useOpenCases'
import { hasUnsentChanges } from '@/utils/caseFacts'

const SHOWN = 8

/** Work that only the user can move on: returned cases and unsent changes, then drafts, newest first. */
export function UnfinishedCases(): ReactElement | null {
  const router = useRouter()
  const open = useOpenCases()
  const unfinished = [
    ...open.filter(item => item.status === 'draft'),
    ...open.filter(item => item.status === 'returned' || hasUnsentChanges(item)),
  ].reverse()
  if (!unfinished.length) return null
  return (
    <>
      <Typography kind="section" role="heading" aria-level={2}>
        Carry on
      </Typography>
      {unfinished.slice(0, SHOWN).map(item => (
        <CaseRow
          key={item.id}
          item={item}
          onPress={
            item.status === 'draft' ? () => router.navigate(`/record/${item.id}`) : undefined
          }
        />
      ))}
      {unfinished.length > SHOWN && (
        <ActionButton
          look="link"
          label={`See all ${unfinished.length}`}
          onPress={() => router.navigate('/cases?tab=captured')}
        />
      )}
    </>
  )
}
