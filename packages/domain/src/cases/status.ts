import type { CaseStatus } from '../model/case'

const NEXT_STATUSES: Record<CaseStatus, readonly CaseStatus[]> = {
  draft: ['queued', 'submitting'],
  queued: ['submitting'],
  // Back to queued when the send got no verdict; returned when an official acted meanwhile.
  submitting: ['submitted', 'failed', 'queued', 'returned'],
  failed: ['queued'],
  // Queued again when the reporter reports a later death.
  submitted: ['returned', 'queued'],
  // Submitted when the reporter resubmitted from another phone.
  returned: ['queued', 'submitted'],
}

export const canMove = (from: CaseStatus, to: CaseStatus): boolean =>
  NEXT_STATUSES[from].includes(to)

export const isEditable = (status: CaseStatus): boolean =>
  status === 'draft' || status === 'failed' || status === 'returned'

export const isDeletable = (status: CaseStatus): boolean => status === 'draft'

export const isInOutbox = (status: CaseStatus): boolean =>
  status === 'queued' || status === 'submitting' || status === 'failed'
