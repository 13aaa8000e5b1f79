import {
  ageInWords,
  countOf,
  reviewForm,
  type CaseForm,
  type ContentValue,
  type FieldErrors,
  type PartialContent,
} from '@mcr/domain'
import type { EditorStep } from '@mcr/offline'
import type { ReactElement } from 'react'
import { get } from 'react-hook-form'
import { ActionButton } from '@/components/ui/ActionButton'
import { Fact } from '@/components/ui/Fact'
import { Panel } from '@/components/ui/Panel'
import { FIELD_LABELS, FIELD_NAMES, valueInWords, type FieldName } from '@/constants/caseFields'
import { EDITOR_STEPS, stepOfField } from '@/constants/editorSteps'
import { useCheckContext, useReference } from '@/hooks/useReference'
import { MaskedNumber } from './MaskedNumber'

interface Props {
  /** For a case that the server holds, pass `caseFormOf(held)`. */
  form: CaseForm
  /** These fields show in red, and as typed. */
  errors?: FieldErrors
  onEdit?: (step: EditorStep) => void
}

// The name leads. The first name and the kind of ID show as part of other rows.
const ROWS = [...new Set<FieldName>(['patient.surname', ...FIELD_NAMES])].filter(
  name => name !== 'patient.idType' && name !== 'patient.firstName',
)

function ageAtDiagnosis({ patient, diagnosisDate }: PartialContent, faults: FieldErrors): string {
  const { dateOfBirth } = patient
  const known = dateOfBirth && diagnosisDate && !faults.diagnosisDate
  return known ? ` · ${ageInWords(dateOfBirth, diagnosisDate)}` : ''
}

/** Everything entered for a case, read-only: a card each for facility, patient and clinical. */
export function CaseSections({ form, errors = {}, onEdit }: Props): ReactElement {
  const reference = useReference()
  const { fields, errors: faults } = reviewForm(form, useCheckContext())

  function factOf(name: FieldName): { label: string; value: string } {
    const label = FIELD_LABELS[name]
    // What could not be read shows as it was typed.
    const held = (get(fields, name) ?? (faults[name] && get(form, name))) as
      ContentValue | undefined
    const value = valueInWords(name, held, reference)
    if (name === 'facilityId') return { label: 'Name', value }
    if (name === 'patient.surname')
      return { label: 'Name', value: `${form.patient.firstName.trim()} ${value}`.trim() }
    if (name === 'patient.idNumber')
      return { label: form.patient.idType === 'passport' ? 'Passport' : label, value }
    if (name === 'patient.dateOfBirth')
      return { label, value: value + ageAtDiagnosis(fields, faults) }
    return { label, value: typeof held === 'number' ? countOf(held, 'year') : value }
  }

  return (
    <>
      {EDITOR_STEPS.slice(0, -1).map(({ step, title }) => (
        <Panel
          key={step}
          title={title}
          aside={
            onEdit && (
              <ActionButton
                look="link"
                label="Edit"
                aria-label={`Edit ${step} details`}
                onPress={() => onEdit(step)}
              />
            )
          }
        >
          {ROWS.filter(name => stepOfField(name) === step).map(name => {
            const { label, value } = factOf(name)
            const wrong = name in errors
            if (name === 'patient.idNumber' && value && !wrong)
              return <MaskedNumber key={value} label={label} value={value} />
            return (
              <Fact
                key={name}
                label={label}
                value={value || (wrong ? 'Missing' : '')}
                wrong={wrong}
              />
            )
          })}
        </Panel>
      ))}
    </>
  )
}
