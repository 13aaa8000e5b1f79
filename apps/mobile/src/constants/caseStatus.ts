import type { CaseStatus } from '@mcr/domain'
import { isUnsent, type LocalCase } from '@mcr/offline'
import type { IconName } from '@/components/ui/Icon'
import type { Tone } from './theme'

interface CaseTag {
  label: string
  tone: Tone
  icon: IconName
}

export const CASE_STATUS: Record<CaseStatus, CaseTag> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'create' },
  queued: { label: 'Queued', tone: 'warning', icon: 'time' },
  submitting: { label: 'Submitting', tone: 'info', icon: 'arrow-up-circle' },
  submitted: { label: 'Submitted', tone: 'good', icon: 'checkmark-circle' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
  returned: { label: 'Returned', tone: 'attention', icon: 'arrow-undo-circle' },
}

const NOT_SENT: CaseTag = { label: 'Changes not sent', tone: 'warning', icon: 'create' }
export const WITHDRAWN: CaseTag = { label: 'Withdrawn', tone: 'neutral', icon: 'close-circle' }

/** The status, unless "Submitted" would hide unsent changes or a withdrawal. */
export function caseTag(item: LocalCase): CaseTag {
  if (item.status !== 'submitted') return CASE_STATUS[item.status]
  if (isUnsent(item)) return NOT_SENT
  return item.form.withdrawalReason ? WITHDRAWN : CASE_STATUS.submitted
}
