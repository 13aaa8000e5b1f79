import { countOf, isDeletable, longDay, type DuplicateNotice, type FieldErrors } from '@mcr/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { DeleteDraft } from '@/components/features/case-detail/DeleteDraft'
import { CaseSections } from '@/components/features/cases/CaseSections'
import { ActionRow } from '@/components/ui/ActionRow'
import { Notice } from '@/components/ui/Notice'
import { FIELD_LABELS, FIELD_NAMES, type FieldName } from '@/constants/caseFields'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { useLikelyDuplicates } from '@/hooks/useLikelyDuplicates'
import { useReference } from '@/hooks/useReference'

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

const earlier = ({ diagnosisDate, reference }: DuplicateNotice): string =>
  `${longDay(diagnosisDate)}, ${reference ?? 'not sent yet'}`

export function ReviewStep(): ReactElement {
  const { opening, autosave, goTo, goToField } = useEditor()
  const { values, review, refusals } = useDraft(state => state)
  const condition = useReference().conditionById(values.conditionId)
  const duplicates = useLikelyDuplicates(opening.id, review.fields)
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
          glyph="alert-circle-outline"
          title={place === 0 ? `${countOf(faults.length, 'thing')} to fix` : undefined}
          message={text}
          onPress={() => goToField(path)}
        />
      ))}
      {inPlainWords(review.hints).map(({ path, text }) => (
        <Notice
          key={path}
          tone="warning"
          glyph="bulb-outline"
          message={text}
          onPress={() => goToField(path)}
        />
      ))}
      {duplicates.length > 0 && (
        <Notice
          tone="warning"
          glyph="copy-outline"
          title="Notified already?"
          message={`${condition?.name} for this patient on ${duplicates.map(earlier).join('; and on ')}.`}
        />
      )}
      <CaseSections form={values} errors={errors} onEdit={step => goTo(step)} />
      {deletable && (
        <ActionRow>
          <DeleteDraft id={opening.id} look="raised" onDeleted={() => router.dismissTo('/')} />
        </ActionRow>
      )}
    </>
  )
}
