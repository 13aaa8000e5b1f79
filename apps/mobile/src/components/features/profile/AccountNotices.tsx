import { addToDay, dayOf, momentInWords } from '@mcr/domain'
import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { useRequestPages } from '@/hooks/useApprovals'
import { useToday } from '@/hooks/useDevice'
import { useServerAccess } from '@/hooks/useServerAccess'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { RequestModal } from './AskForAccess'
import { PasswordModal } from './OwnPassword'

/** Profile lists reset codes for longer. */
const RESET_CODE_NOTICE_DAYS = 3

/** What Home says about the account. Most days that is nothing. */
export function AccountNotices(): ReactElement {
  return (
    <>
      <HomeFacilityNotice />
      <AreaNotice />
      <ResetCodeNotice />
      <IssuedPasswordNotice />
    </>
  )
}

/** She should learn of this while she has time to ask, and not with an urgent case in hand. */
function HomeFacilityNotice(): ReactElement | null {
  const router = useRouter()
  const { facilities, activeFacilityId } = useWorkspaceState(state => state.user)
  const home = facilities.find(({ id }) => id === activeFacilityId)
  if (home?.active) return null
  return (
    <Notice
      tone="warning"
      icon="business-outline"
      title={home ? `${home.name} has closed` : 'You are not linked to your home facility'}
      message="Request a link or a new home facility in Profile."
      onPress={() => router.navigate('/profile')}
    />
  )
}

/** Tells an official that her lists and figures leave out part of her area. */
export function AreaNotice(): ReactElement | null {
  const area = useWorkspaceState(state => state.user.area)
  const partial = area !== null && area.linked < area.total
  const { pages } = useRequestPages({ view: 'mine', status: 'pending' }, partial)
  const canAsk = useServerAccess() === 'open'
  const [asking, setAsking] = useState(false)
  if (!partial) return null
  const asked = pages[0]?.items.some(request => request.targetArea === area.name)
  return (
    <>
      <Notice
        tone="warning"
        icon="eye-off-outline"
        title={`You see ${area.linked} of ${area.total} facilities in ${area.name}`}
        message={
          asked
            ? 'Your request for all of them waits for an approver.'
            : 'Your figures leave out the rest.'
        }
        action={
          canAsk && !asked ? { label: 'Ask for all', onPress: () => setAsking(true) } : undefined
        }
      />
      <RequestModal wanted="area" open={asking} onClose={() => setAsking(false)} />
    </>
  )
}

function ResetCodeNotice(): ReactElement | null {
  const resetCodes = useWorkspaceState(state => state.user.resetCodes)
  const today = useToday()
  const since = addToDay(today, -RESET_CODE_NOTICE_DAYS)
  const recent = resetCodes.filter(({ issuedAt }) => dayOf(issuedAt) > since)
  if (recent.length === 0) return null
  const issuers = recent.map(
    ({ issuedBy, issuedAt }) => `${issuedBy} (${momentInWords(issuedAt, today)})`,
  )
  return (
    <Notice
      tone="info"
      icon="shield-checkmark-outline"
      title="A reset code was given for your account"
      message={`By ${issuers.join(', ')}. If you did not ask for it, tell your administrator.`}
    />
  )
}

/** Shown only while it can be acted on, so that it never stands in the way of offline work. */
function IssuedPasswordNotice(): ReactElement {
  const issued = useWorkspaceState(state => state.user.passwordIssued)
  const access = useServerAccess()
  const [changing, setChanging] = useState(false)
  return (
    <>
      {issued && access === 'open' && (
        <Notice
          tone="info"
          icon="key-outline"
          title="Change your password"
          message="You still use the one that you were issued."
          onPress={() => setChanging(true)}
        />
      )}
      {changing && <PasswordModal onClose={() => setChanging(false)} />}
    </>
  )
}
