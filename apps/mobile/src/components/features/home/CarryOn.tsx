import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { CaseRow } from '@/components/features/cases/CaseRow'
import { Action } from '@/components/ui/Action'
import { Words } from '@/components/ui/Words'
import { useOpenCases } from '@/hooks/useOpenCases'

const SHOWN = 8

/** Work that only the user can move on: conflicts and returned cases, then drafts, newest first. */
export function CarryOn(): ReactElement | null {
  const router = useRouter()
  const open = useOpenCases()
  const unfinished = [
    ...open.filter(item => item.status === 'draft'),
    ...open.filter(item => item.status === 'returned' || item.conflict),
  ].reverse()
  if (!unfinished.length) return null
  return (
    <>
      <Words kind="section" role="heading" aria-level={2}>
        Carry on
      </Words>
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
        <Action
          look="link"
          label={`See all ${unfinished.length}`}
          onPress={() => router.navigate('/cases?tab=captured')}
        />
      )}
    </>
  )
}
