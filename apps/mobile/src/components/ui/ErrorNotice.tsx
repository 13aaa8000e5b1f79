import type { ReactElement } from 'react'
import { Notice } from './Notice'

/** Why what the user asked for did not happen. It shows nothing without a message. */
export function ErrorNotice({
  message,
}: {
  message: string | null | undefined
}): ReactElement | null {
  return message ? <Notice tone="danger" icon="alert-circle-outline" message={message} /> : null
}
