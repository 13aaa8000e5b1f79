import {
  changeLine,
  changesBetween,
  changesInWords,
  countOf,
  valuesOf,
  type ChangeInWords,
} from '@mcr/domain'
import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { DiscardModal } from '@/components/features/cases/DiscardModal'
import { ActionButton } from '@/components/ui/ActionButton'
import { Notice } from '@/components/ui/Notice'
import { useToday } from '@/hooks/useDevice'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { useReference } from '@/hooks/useReference'
import { useWorkspace } from '@/hooks/useWorkspace'

/** How the form differs from the case on the server. Null where the phone does not have that. */
export function useChanges(): ChangeInWords[] | null {
  const { notified } = useEditor()
  const values = useDraft(draft => notified && draft.values)
  const [today, reference] = [useToday(), useReference()]
  if (!notified || !values) return null
  return changesInWords(
    changesBetween(valuesOf(notified, today), valuesOf(values, today)),
    reference,
  )
}

/** Counts the changes to a notified case. On Review it is `listed`, and names each. */
export function ChangesNotice({ listed }: { listed?: boolean }): ReactElement | null {
  const changes = useChanges()
  if (!changes) return null
  if (!changes.length)
    return listed ? (
      <Notice tone="neutral" icon="swap-horizontal-outline" message="Nothing is changed yet." />
    ) : null
  return (
    <Notice
      tone="attention"
      icon="swap-horizontal-outline"
      title={`${countOf(changes.length, 'change')}, not sent yet`}
      message={[...(listed ? changes.map(changeLine) : []), 'The case keeps its reference.'].join(
        '\n',
      )}
    />
  )
}

/** Leaves an update without sending it. It asks first if anything would be lost. */
export function DiscardChanges({ disabled }: { disabled: boolean }): ReactElement {
  const { opening, autosave } = useEditor()
  const [workspace, router] = [useWorkspace(), useRouter()]
  const untouched = useStore(autosave.state, state => state.status === 'untouched')
  const [asking, setAsking] = useState(false)
  const leave = (): void => router.dismissTo(`/case/${opening.id}`)
  return (
    <>
      <ActionButton
        grow
        look="quiet"
        label={untouched ? 'Cancel' : 'Discard changes'}
        disabled={disabled}
        onPress={untouched ? leave : () => setAsking(true)}
      />
      {asking && (
        <DiscardModal
          discard={() =>
            autosave
              .discard()
              .then(() => workspace.discardEdit(opening.id))
              .then(leave)
          }
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  )
}
