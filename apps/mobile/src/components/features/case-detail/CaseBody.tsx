import { addToDay, callAbout, dayOf, isInOutbox, type Day } from '@mcr/domain'
import { isUnsent, type LocalCase } from '@mcr/offline'
import type { ReactElement } from 'react'
import { CaseSections } from '@/components/features/cases/CaseSections'
import { PhoneNotice } from '@/components/features/cases/PhoneNotice'
import { SessionNotice } from '@/components/features/session/SessionNotice'
import { showFailure } from '@/components/ui/showSnackbar'
import { useToday } from '@/hooks/useDevice'
import type { ShownCase } from '@/hooks/useShownCase'
import { useWorkspace, useWorkspaceState } from '@/hooks/useWorkspace'
import { device } from '@/lib/device'
import { CaseBrief } from './CaseBrief'
import { ConflictPanel } from './ConflictPanel'
import { FollowUp } from './FollowUp'
import { HistoryPanel } from './HistoryPanel'
import { OfficialNotice, OfficialPanels } from './OfficialParts'
import { StatusPanel } from './StatusPanel'
import { UnsentChanges } from './UnsentChanges'

/** With no call recorded, "Call now" lasts until the day after the case was last sent. */
const isTimeToPhone = (item: LocalCase, today: Day): boolean =>
  isUnsent(item) ||
  item.events.some(
    ({ fromStatus, toStatus, version, at }) =>
      toStatus === 'submitted' &&
      (fromStatus !== toStatus || version !== null) &&
      dayOf(at) >= addToDay(today, -1),
  )

export function CaseBody({ shown }: { shown: ShownCase }): ReactElement {
  const user = useWorkspaceState(state => state.user)
  const { id, form, reference, submittedAt, facts, local } = shown
  return (
    <>
      {reference && <OfficialNotice id={id} />}
      {local ? <OwnCase shown={shown} item={local} /> : <CaseBrief shown={shown} />}
      {reference && <OfficialPanels id={id} />}
      <CaseSections
        form={form}
        errors={local?.fieldErrors}
        notification={{ notifier: facts?.notifier ?? user, submittedAt }}
      />
      <HistoryPanel events={shown.events} />
    </>
  )
}

function OwnCase({ shown, item }: { shown: ShownCase; item: LocalCase }): ReactElement {
  const workspace = useWorkspace()
  const today = useToday()
  const recordCall = (): void => {
    const now = new Date(device.now()).toISOString()
    workspace.amend(item.id, callAbout(item.form, now)).catch(showFailure)
  }
  return (
    <>
      <ConflictPanel key={item.version} item={item} />
      <StatusPanel shown={shown} item={item} />
      {isTimeToPhone(item, today) && (
        <PhoneNotice
          form={item.form}
          base={item.base}
          onPhoned={item.conflict ? undefined : recordCall}
        />
      )}
      {isInOutbox(item.status) && <SessionNotice />}
      <UnsentChanges item={item} />
      <FollowUp shown={shown} item={item} />
    </>
  )
}
