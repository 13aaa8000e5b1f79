import { caseSections, valuesOf, type FieldPath } from '@mcr/domain'
import { useRouter } from 'expo-router'
import { use, type ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { Fact } from '@/components/ui/Fact'
import { PaneContext } from '@/components/ui/Page'
import { Panel } from '@/components/ui/Panel'
import { TitleLine } from '@/components/ui/TitleLine'
import { CASE_STATUS, WITHDRAWN } from '@/constants/caseStatus'
import { useToday } from '@/hooks/useDevice'
import { usePrintCase } from '@/hooks/usePrintCase'
import { useReference } from '@/hooks/useReference'
import { isWithdrawn, type ShownCase } from '@/hooks/useShownCase'
import { casesHref } from '@/utils/caseFilter'
import { dial } from '@/utils/dial'
import { HandoffLine, statusReasonOf } from './StatusPanel'

/** A colleague's case, in the few lines that an official acts on. The whole record is beneath. */
export function CaseBrief({ shown }: { shown: ShownCase }): ReactElement {
  const router = useRouter()
  const print = usePrintCase(shown)
  const nameIsTitle = use(PaneContext)
  const { form, reference, facts } = shown
  const { householdId } = form
  const phone = facts?.notifier.phone
  const rows = caseSections(valuesOf(form, useToday()), useReference()).flatMap(part => part.rows)
  const words = (separator: string, ...paths: FieldPath[]): string =>
    paths.flatMap(path => rows.find(({ key }) => key === path)?.value || []).join(separator)
  return (
    <Panel>
      <TitleLine
        title={words('', 'conditionId')}
        tag={isWithdrawn(shown) ? WITHDRAWN : CASE_STATUS[shown.status]}
      />
      <Fact label="Reason" value={statusReasonOf(shown)} />
      <Fact label="Reference" value={reference} />
      {!nameIsTitle && (
        <Fact label="Patient" value={words(', ', 'patient.surname', 'patient.firstName')} />
      )}
      <Fact
        label="Sex and age"
        value={words(
          ' · ',
          'patient.sex',
          'patient.dateOfBirth',
          'patient.estimatedAgeYears',
          'patient.estimatedAgeDays',
        )}
      />
      <Fact label="Address" value={words(', ', 'patient.address', 'patient.locality')} />
      <Fact label="Diagnosed" value={words(' at ', 'diagnosisDate', 'facilityId')} />
      <Fact label="Specimen" value={words(' · ', 'specimenType', 'labResult', 'labResultDate')} />
      <Fact label="Outcome" value={words(', ', 'outcome', 'dateOfDeath')} />
      <Fact
        label="Notified by"
        value={[facts?.notifier.fullName, phone].filter(Boolean).join(' · ')}
      />
      <HandoffLine shown={shown} />
      <ActionRow tight>
        {phone ? (
          <ActionButton
            look="link"
            icon="call-outline"
            label="Call"
            aria-label={`Call ${facts.notifier.fullName}`}
            onPress={() => dial(phone)}
          />
        ) : null}
        <ActionButton look="link" icon="print-outline" label="Print" onPress={print} />
        {Boolean(householdId) && (
          <ActionButton
            look="link"
            icon="home-outline"
            label="Household"
            onPress={() => router.push(casesHref({ householdId }))}
          />
        )}
      </ActionRow>
    </Panel>
  )
}
