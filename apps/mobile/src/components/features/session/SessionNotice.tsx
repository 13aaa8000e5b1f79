import { momentInWords } from '@mcr/domain'
import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { useDeviceState, useTimeLeft, useToday } from '@/hooks/useDevice'
import { useOutbox } from '@/hooks/useOutbox'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { signInToSend } from '@/lib/announce'
import { device } from '@/lib/device'

const DAY_MS = 24 * 60 * 60 * 1000
/** The sixth and seventh of the seven offline days. */
const WARNING_DAYS = 2

/** Says what signing in would bring, and leads there. It shows nothing while the session is good. */
export function SessionNotice(): ReactElement | null {
  const today = useToday()
  const online = useDeviceState(state => state.online)
  const waiting = useOutbox().length
  const needsSignIn = useWorkspaceState(state => state.needsSignIn)
  const endsAt = useWorkspaceState(state => state.unlockEndsAt)
  const daysLeft = useTimeLeft(endsAt, DAY_MS)

  const casesWait = needsSignIn && waiting > 0
  const ending = daysLeft <= WARNING_DAYS
  if (!casesWait && !ending && !(needsSignIn && online)) return null

  const ends = daysLeft ? `ends ${momentInWords(endsAt, today)}` : 'has ended'
  const message = ending
    ? `Offline unlock ${ends}. Sign in with a connection to get 7 more days.`
    : online
      ? 'Your session has ended. Your work is safe on this phone.'
      : 'Your session has ended. Keep capturing, and sign in when you have a connection.'
  const title = casesWait
    ? signInToSend(waiting)
    : ending
      ? 'Sign in soon'
      : 'Sign in to get updates'
  return (
    <Notice
      tone="warning"
      icon="key-outline"
      title={title}
      message={message}
      onPress={() => device.askToSignIn()}
    />
  )
}
