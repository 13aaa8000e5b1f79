import {
  caseSections,
  valuesOf,
  type CaseForm,
  type FieldErrors,
  type NotificationFacts,
  type SectionRow,
} from '@mcr/domain'
import type { EditorStep } from '@mcr/offline'
import type { ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { Fact } from '@/components/ui/Fact'
import { Panel } from '@/components/ui/Panel'
import { useToday } from '@/hooks/useDevice'
import { useReference } from '@/hooks/useReference'
import { MaskedNumber } from './MaskedNumber'

interface Props {
  /** For a case from the server, pass `caseFormOf(content)`. */
  form: CaseForm
  /** Adds a card for who notified the case, and when. */
  notification?: NotificationFacts
  /** These fields show in red. */
  errors?: FieldErrors
  onEdit?: (step: EditorStep) => void
}

const isName = ({ key }: SectionRow): boolean =>
  key === 'patient.surname' || key === 'patient.firstName'

/** On a screen, the patient's two names make one row, which leads. */
function withWholeName(rows: SectionRow[]): SectionRow[] {
  const [surname, firstName] = rows.filter(isName)
  if (!surname) return rows
  const value = `${firstName?.value ?? ''} ${surname.value}`.trim()
  return [{ ...surname, label: 'Name', value }, ...rows.filter(row => !isName(row))]
}

/** Every element of a case that has an answer, read-only, with a card for each section. */
export function CaseSections({ form, notification, errors = {}, onEdit }: Props): ReactElement[] {
  const sections = caseSections(valuesOf(form, useToday()), useReference(), notification)
  return sections.map(({ key: section, title, rows }) => (
    <Panel
      key={section}
      title={title}
      aside={
        onEdit &&
        section !== 'notifier' && (
          <ActionButton
            look="link"
            label="Edit"
            aria-label={`Edit ${section} details`}
            onPress={() => onEdit(section)}
          />
        )
      }
    >
      {withWholeName(rows).map(({ key, label, value }) => {
        if (key in errors) return <Fact key={key} wrong label={label} value={value || 'Missing'} />
        if (!value) return null
        if (key === 'patient.idNumber')
          return <MaskedNumber key={value} label={label} value={value} />
        return <Fact key={key} label={label} value={value} />
      })}
    </Panel>
  ))
}
