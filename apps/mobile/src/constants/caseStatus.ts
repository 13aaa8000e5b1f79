import type { CaseStatus } from '@mcr/domain'
import type { IconName } from '@/components/ui/Icon'
import type { Tone } from './theme'

export const CASE_STATUS: Record<CaseStatus, { label: string; tone: Tone; icon: IconName }> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'create' },
  queued: { label: 'Queued', tone: 'warning', icon: 'time' },
  submitting: { label: 'Submitting', tone: 'info', icon: 'arrow-up-circle' },
  submitted: { label: 'Submitted', tone: 'good', icon: 'checkmark-circle' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
  returned: { label: 'Returned', tone: 'attention', icon: 'arrow-undo-circle' },
}
