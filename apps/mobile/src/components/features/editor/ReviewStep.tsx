import { countOf, FIELD_PATHS, labelOf, type FieldErrors, type IdType } from '@mcr/domain'
import { useRouter } from 'expo-router'
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { DeleteDraft } from '@/components/features/case-detail/DeleteDraft'
import { CaseSections } from '@/components/features/cases/CaseSections'
import { ActionRow } from '@/components/ui/ActionRow'
import { Notice } from '@/components/ui/Notice'
import { useDraft, useEditor, usePlace } from '@/hooks/useEditor'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { formPathOf } from '@/lib/editor/caseEditor'
import type { Draft } from '@/lib/editor/draft'
import { ChangesNotice } from './Changes'
import { EarlierCases } from './EarlierCases'

const placeOf = (path: string): number => FIELD_PATHS.findIndex(known => known === path)

const mentions = (message: string, label: string): boolean =>
  label
    .toLowerCase()
    .split(' ')
    .some(word => word.length > 2 && message.toLowerCase().includes(word))

/** In the form's order, each naming its field where the message does not. */
function inPlainWords(messages: FieldErrors, idType: IdType): { path: string; text: string }[] {
  return Object.entries(messages)
    .sort(([first], [second]) => placeOf(first) - placeOf(second))
    .map(([path, message]) => {
      const field = formPathOf(path)
      const label = field && labelOf(field, idType)
      const sentence = message.replace(/\.?$/, '.')
      return { path, text: !label || mentions(message, label) ? sentence : `${label}: ${sentence}` }
    })
}

const PAUSE_MS = 600

/** Out of sight, Review catches up only when typing pauses, so that it slows no keystroke. */
function useDraftOnReview(shown: boolean): Draft {
  const { draft } = useEditor()
  const [atPause, setAtPause] = useState(draft.getState)
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    return draft.subscribe(now => {
      clearTimeout(timer)
      timer = setTimeout(() => setAtPause(now), PAUSE_MS)
    })
  }, [draft])
  return useDraft(now => (shown ? now : atPause))
}

export function ReviewStep(): ReactElement {
  const { opening, autosave, goTo } = useEditor()
  const shown = usePlace(place => place.step === 'review')
  const { values, review, refusals } = useDraftOnReview(shown)
  const user = useWorkspaceState(state => state.user)
  const router = useRouter()
  const untouched = useStore(autosave.state, state => state.status === 'untouched')
  const { status = 'draft', facts, submittedAt = null } = opening.stored ?? {}
  return (
    <>
      {shown && <Findings />}
      <CaseSections
        form={values}
        notification={{ notifier: facts?.notifier ?? user, submittedAt }}
        errors={{ ...refusals, ...review.errors }}
        onEdit={step => goTo(step)}
      />
      {status === 'draft' && !untouched && (
        <ActionRow>
          <DeleteDraft
            id={opening.id}
            look="link"
            label="Delete this draft"
            onDeleted={() => router.dismissTo('/')}
          />
        </ActionRow>
      )}
    </>
  )
}

/** What to fix, what changed, and what is worth a second look. */
function Findings(): ReactElement {
  const { goToField } = useEditor()
  const { values, review, refusals } = useDraft(draft => draft)
  // The step shows before the look-up of other cases begins.
  const painted = useDeferredValue(true, false)
  const faults = inPlainWords({ ...refusals, ...review.errors }, values.patient.idType)
  return (
    <>
      {faults.map(({ path, text }, place) => (
        <Notice
          key={path}
          tone="danger"
          icon="alert-circle-outline"
          title={place === 0 ? `${countOf(faults.length, 'thing')} to fix` : undefined}
          message={text}
          onPress={() => goToField(path)}
        />
      ))}
      <ChangesNotice listed />
      {inPlainWords(review.hints, values.patient.idType).map(({ path, text }) => (
        <Notice
          key={path}
          tone="warning"
          icon="bulb-outline"
          message={text}
          onPress={() => goToField(path)}
        />
      ))}
      {painted && <EarlierCases />}
    </>
  )
}
