import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { useDraft, useEditor, usePlace } from '@/hooks/useEditor'
import { useSubmitCase } from '@/hooks/useSubmitCase'
import { DiscardChanges, useChanges } from './Changes'

/** The two buttons. A failure to save shows here, where it cannot be scrolled out of sight. */
export function EditorFoot({ onSaveDraft }: { onSaveDraft: () => void }): ReactElement {
  const { autosave, isUpdate, next } = useEditor()
  const reviewing = usePlace(place => place.step === 'review')
  const saveError = useStore(autosave.state, state => state.error)
  const { submit, busy, error } = useSubmitCase()
  return (
    <>
      <ErrorNotice message={saveError ?? (reviewing ? error : null)} />
      <ActionRow>
        {isUpdate ? (
          <DiscardChanges disabled={busy} />
        ) : (
          <ActionButton
            grow
            look="quiet"
            label="Save draft"
            disabled={busy}
            onPress={onSaveDraft}
          />
        )}
        {reviewing ? (
          <SubmitAction busy={busy} onPress={submit} />
        ) : (
          <ActionButton grow label="Next" onPress={next} />
        )}
      </ActionRow>
    </>
  )
}

function SubmitAction(props: { busy: boolean; onPress: () => void }): ReactElement {
  const { isUpdate, opening } = useEditor()
  const valid = useDraft(({ review }) => review.content !== null)
  // While an earlier update is on its way, going back to the notified values is a change too.
  const unchanged = useChanges()?.length === 0 && !opening.stored?.sends.length
  return (
    <ActionButton grow label="Submit" disabled={!valid || (isUpdate && unchanged)} {...props} />
  )
}
