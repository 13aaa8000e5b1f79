import { countOf, isDeletable, type FieldErrors } from '@mcr/domain'
import { useRouter } from 'expo-router'
import { useDeferredValue, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { DeleteDraft } from '@/components/features/case-detail/DeleteDraft'
import { CaseSections } from '@/components/features/cases/CaseSections'
import { ActionRow } from '@/components/ui/ActionRow'
import { Notice } from '@/components/ui/Notice'
import { FIELD_LABELS, FIELD_NAMES, type FieldName } from '@/constants/caseFields'
import { useDraft, useEditor, usePlace } from '@/hooks/useEditor'
import { DuplicateWarning } from './DuplicateWarning'

/** In the form's order, each naming its field where the message does not. */
function inPlainWords(messages: FieldErrors): { path: string; text: string }[] {
  const place = (path: string): number => FIELD_NAMES.indexOf(path as FieldName)
  return Object.entries(messages)
    .sort(([first], [second]) => place(first) - place(second))
    .map(([path, message]) => {
      const label: string | undefined = FIELD_LABELS[path as FieldName]
      const said = message.toLowerCase()
      const namesField =
        !label ||
        label
          .toLowerCase()
          .split(' ')
          .some(word => word.length > 2 && said.includes(word))
      const sentence = message.replace(/\.?$/, '.')
      return { path, text: namesField ? sentence : `${label}: ${sentence}` }
    })
}

export function ReviewStep(): ReactElement {
  const { opening, autosave, goTo, goToField } = useEditor()
  const shown = usePlace(place => place.step === 'review')
  // Out of sight it catches up in the pauses, so that arriving here has little left to draw.
  const { values, review, refusals } = useDraft(
    useShallow(state => {
      const { values, review, refusals } = shown ? state : state.atPause
      return { values, review, refusals }
    }),
  )
  const arrived = useDeferredValue(shown) && shown
  const router = useRouter()
  const untouched = useStore(autosave.state, state => state.status === 'untouched')
  const deletable = !untouched && isDeletable(opening.status ?? 'draft')
  const errors = { ...refusals, ...review.errors }
  const faults = inPlainWords(errors)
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
      {inPlainWords(review.hints).map(({ path, text }) => (
        <Notice
          key={path}
          tone="warning"
          icon="bulb-outline"
          message={text}
          onPress={() => goToField(path)}
        />
      ))}
      {arrived && <DuplicateWarning />}
      <CaseSections form={values} errors={errors} onEdit={step => goTo(step)} />
      {deletable && (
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
