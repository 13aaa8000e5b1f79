import { addToDay, dayOf, isInOutbox, type Day } from '@mcr/domain'
import type { ReactElement } from 'react'
import { CaseSections } from '@/components/features/cases/CaseSections'
import { PhoneNotice } from '@/components/features/cases/PhoneNotice'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { SessionNotice } from '@/components/features/session/SessionNotice'
import { useToday } from '@/hooks/useDevice'
import { useCanReturn } from '@/hooks/useReturnCase'
import type { ShownCase } from '@/hooks/useShownCase'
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
  const { status, form, local, ownCopy, notifier } = shown
  const returnable = useCanReturn(status)
  const ownAndSettled = status === 'submitted' && (local ? !local.conflict : ownCopy !== undefined)
  return (
    <>
      {local?.conflict && <ConflictPanel key={local.version} item={local} edits={local.conflict} />}
      <StatusPanel shown={shown} />
      {returnable && <ServerWait purpose="return this case" />}
      {isInOutbox(status) && <SessionNotice />}
      {isTimeToPhone(shown, today) && <PhoneNotice {...form} />}
      {notifier && <NotifierPanel {...notifier} />}
      <CaseSections form={form} errors={local?.fieldErrors} />
      <HistoryPanel events={shown.events} />
      {ownAndSettled && form.outcome !== 'died' && <ReportDeath item={shown} />}
    </>
  )
}
