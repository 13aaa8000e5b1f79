import { countOf, FIELD_PATHS, labelOf, type FieldErrors, type IdType } from '@mcr/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { DeleteDraft } from '@/components/features/case-detail/DeleteDraft'
import { CaseSections } from '@/components/features/cases/CaseSections'
import { ActionRow } from '@/components/ui/ActionRow'
import { Notice } from '@/components/ui/Notice'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { formPathOf } from '@/lib/editor/caseEditor'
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

export function ReviewStep(): ReactElement {
  const { opening, autosave, goTo, goToField } = useEditor()
  const { values, review, refusals } = useDraft()
  const user = useWorkspaceState(state => state.user)
  const router = useRouter()
  const untouched = useStore(autosave.state, state => state.status === 'untouched')
  const { status = 'draft', facts, submittedAt = null } = opening.stored ?? {}
  const errors = { ...refusals, ...review.errors }
  const faults = inPlainWords(errors, values.patient.idType)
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
      <EarlierCases />
      <CaseSections
        form={values}
        notification={{ notifier: facts?.notifier ?? user, submittedAt }}
        errors={errors}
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
