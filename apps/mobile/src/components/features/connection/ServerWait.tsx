import { NO_CONNECTION } from '@mcr/domain'
import type { ReactElement } from 'react'
import { LoadingRows } from '@/components/ui/LoadingRows'
import { Notice } from '@/components/ui/Notice'
import { useServerAccess } from '@/hooks/useServerAccess'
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
  if (access === 'offline')
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title={NO_CONNECTION}
        message={`Connect to ${purpose}.`}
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
