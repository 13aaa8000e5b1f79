import { useEffect, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { useDraft, useEditor, usePlace } from '@/hooks/useEditor'
import { useSubmitCase } from '@/hooks/useSubmitCase'

// Submit takes the place of Next, and the second half of a double tap must not notify a case.
const DOUBLE_TAP_MS = 350

/** The two buttons. A failure to save shows here, where it cannot be scrolled out of sight. */
export function EditorFoot({ onSaveDraft }: { onSaveDraft: () => void }): ReactElement {
  const { autosave, next } = useEditor()
  const reviewing = usePlace(place => place.step === 'review')
  const saveError = useStore(autosave.state, state => state.error)
  const { submit, busy, error } = useSubmitCase()
  return (
    <>
      <ErrorNotice message={saveError ?? (reviewing ? error : null)} />
      <ActionRow>
        <ActionButton grow look="quiet" label="Save draft" disabled={busy} onPress={onSaveDraft} />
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
  const valid = useDraft(({ review }) => review.content !== null)
  const [armed, setArmed] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [])
  return (
    <ActionButton
      grow
      label="Submit"
      disabled={!valid}
      style={!armed && { pointerEvents: 'none' }}
      {...props}
    />
  )
}
