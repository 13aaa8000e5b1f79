import { addToDay, dayOf, isInOutbox, type Day } from '@mcr/domain'
import type { ReactElement } from 'react'
import { CaseSections } from '@/components/features/cases/CaseSections'
import { PhoneNotice } from '@/components/features/cases/PhoneNotice'
import { ReturnCase } from '@/components/features/cases/ReturnCase'
import { SessionNotice } from '@/components/features/session/SessionNotice'
import { useToday } from '@/hooks/useDevice'
import type { ShownCase } from '@/hooks/useShownCase'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { ConflictPanel } from './ConflictPanel'
import { HistoryPanel } from './HistoryPanel'
import { NotifierPanel } from './NotifierPanel'
import { ReportDeath } from './ReportDeath'
import { StatusPanel } from './StatusPanel'

/** "Call now" is for the reporter, until the day after the case was sent. */
const isTimeToPhone = ({ local, status, events }: ShownCase, today: Day): boolean =>
  local !== undefined &&
  (status === 'draft' ||
    isInOutbox(status) ||
    events.some(event => event.toStatus === 'submitted' && dayOf(event.at) >= addToDay(today, -1)))

export function CaseBody({ shown }: { shown: ShownCase }): ReactElement {
  const today = useToday()
  const reviews = useWorkspaceState(state => state.user.permissions.includes('review'))
  const { id, status, form, local, notifier } = shown
  const submitted = status === 'submitted'
  return (
    <>
      <StatusPanel shown={shown} />
      {isInOutbox(status) && <SessionNotice />}
      {local?.conflict && <ConflictPanel key={local.version} item={local} edits={local.conflict} />}
      {isTimeToPhone(shown, today) && <PhoneNotice {...form} />}
      {notifier && <NotifierPanel {...notifier} />}
      <CaseSections form={form} errors={local?.fieldErrors} />
      <HistoryPanel events={shown.events} />
      {submitted && local && !local.conflict && form.outcome !== 'died' && (
        <ReportDeath item={local} />
      )}
      {submitted && reviews && <ReturnCase caseId={id} version={shown.version} />}
    </>
  )
}
