import { foldCompact, type Condition } from '@mcr/domain'
import type { ReactElement } from 'react'
import { BoundPicker } from '@/components/react-hook-form/BoundPicker'
import { Pill, PillRow } from '@/components/ui/Pill'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { useReference } from '@/hooks/useReference'
import { CaseField, choicesOf, useCaseField } from './CaseField'
import { Suggestions } from './Suggestions'

const ADMISSIONS = [{ value: null, label: 'Not answered' }, ...choicesOf('admission')]

function useCondition(): Condition | undefined {
  return useReference().conditionById(useDraft(({ values }) => values.conditionId))
}

export function AdmissionPicker(): ReactElement {
  return <BoundPicker {...useCaseField('admission')} options={ADMISSIONS} />
}

/** The list's code is unofficial, so it is offered and never filled in. */
export function Icd10Entry(): ReactElement {
  const code = useCondition()?.icd10
  const typed = useDraft(({ values }) => values.icd10)
  return (
    <>
      <CaseField name="icd10" autoCapitalize="characters" />
      <Suggestions
        name="icd10"
        offers={code && !typed ? [{ value: code, label: `Use ${code}` }] : []}
      />
    </>
  )
}

/** Each item with the separator after it, so that what was typed can be joined again unchanged. */
const itemsIn = (text: string): string[] => text.match(/[^,;\n]+[,;\n]*|[,;\n]+/g) ?? []

const TRAILING_SEPARATOR = /[,;\s]+$/

/** Symptoms are text. A pill adds or removes its own words, and leaves the rest as typed. */
export function SymptomsEntry(): ReactElement {
  const { answer } = useEditor()
  const usual = useCondition()?.symptoms ?? []
  const typed = useDraft(({ values }) => values.symptoms)
  return (
    <>
      {usual.length > 0 && (
        <PillRow>
          {usual.map(symptom => {
            const others = itemsIn(typed).filter(item => foldCompact(item) !== foldCompact(symptom))
            const chosen = others.length < itemsIn(typed).length
            const rest = others.join('').replace(TRAILING_SEPARATOR, '').trim()
            const toggled = chosen ? rest : [rest, symptom].filter(Boolean).join(', ')
            return (
              <Pill
                key={symptom}
                role="checkbox"
                aria-checked={chosen}
                label={symptom.charAt(0).toUpperCase() + symptom.slice(1)}
                chosen={chosen}
                onPress={() => answer('symptoms', toggled)}
              />
            )
          })}
        </PillRow>
      )}
      <CaseField name="symptoms" />
    </>
  )
}
