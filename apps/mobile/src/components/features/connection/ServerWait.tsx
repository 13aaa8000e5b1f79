import { NO_CONNECTION } from '@mcr/domain'
import { SERVER_NOT_ANSWERING } from '@mcr/offline'
import type { ReactElement } from 'react'
import { LoadingRows } from '@/components/ui/LoadingRows'
import { Notice } from '@/components/ui/Notice'
import { useServerAccess } from '@/hooks/useServerAccess'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { device } from '@/lib/device'

interface Props {
  /** Completes "Connect to …" and "Sign in to …", such as "see requests". */
  purpose: string
  /** True while something is still to come from the server. */
  waiting?: boolean
  error?: Error | null
  retry?: () => void
}

/** Stands where the server's answer is missing, and says what it takes to get it. */
export function ServerWait({ purpose, waiting, error, retry }: Props): ReactElement | null {
  const access = useServerAccess()
  const hasNetwork = useWorkspaceState(state => state.reach !== 'noNetwork')
  const connecting = useWorkspaceState(state => state.reach === 'connecting')
  if (connecting) return waiting ? <LoadingRows count={2} /> : null
  if (access === 'offline')
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title={hasNetwork ? SERVER_NOT_ANSWERING : NO_CONNECTION}
        message={hasNetwork ? `You can ${purpose} once it does.` : `Connect to ${purpose}.`}
      />
    )
  if (access === 'signInFirst')
    return (
      <Notice
        tone="warning"
        icon="key-outline"
        title="Your session has ended"
        message={`Sign in to ${purpose}.`}
        action={{ label: 'Sign in', onPress: () => device.askToSignIn() }}
      />
    )
  if (error)
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title="Could not load"
        message={error.message}
        action={retry && { label: 'Try again', onPress: retry }}
      />
    )
  return waiting ? <LoadingRows count={2} /> : null
}
