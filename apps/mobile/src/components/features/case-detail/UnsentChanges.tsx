import { changeLine, changesBetween, changesInWords, countOf, valuesOf } from '@mcr/domain'
import { canDiscardEdit, type LocalCase } from '@mcr/offline'
import { useState, type ReactElement } from 'react'
import { DiscardModal } from '@/components/features/cases/DiscardModal'
import { Notice } from '@/components/ui/Notice'
import { useToday } from '@/hooks/useDevice'
import { useReference } from '@/hooks/useReference'
import { useWorkspace } from '@/hooks/useWorkspace'

/** Where the case on this phone differs from the one that the server has. */
export function UnsentChanges({ item }: { item: LocalCase }): ReactElement | null {
  const workspace = useWorkspace()
  const lookUps = useReference()
  const today = useToday()
  const [asking, setAsking] = useState(false)
  const changes = changesInWords(
    item.base ? changesBetween(valuesOf(item.base, today), valuesOf(item.form, today)) : [],
    lookUps,
  )
  if (!changes.length) return null
  return (
    <>
      <Notice
        tone="attention"
        icon="swap-horizontal-outline"
        title={`${countOf(changes.length, 'change')}, not sent yet`}
        message={changes.map(changeLine).join('\n')}
        action={
          canDiscardEdit(item) ? { label: 'Discard changes', onPress: () => setAsking(true) } : []
        }
      />
      {asking && (
        <DiscardModal
          discard={() => workspace.discardEdit(item.id).then(() => setAsking(false))}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  )
}
