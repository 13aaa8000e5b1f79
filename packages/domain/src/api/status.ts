export const CASE_STATUSES = [
  'draft',
  'queued',
  'submitting',
  'submitted',
  'failed',
  'returned',
] as const
/** The statuses that a case can have on the server. */
export const SERVER_STATUSES = ['submitted', 'returned'] as const

export type CaseStatus = (typeof CASE_STATUSES)[number]

// A case leaves the queue when it is taken back, or when a refresh finds that it had arrived.
const OUT_OF_THE_QUEUE = ['draft', 'submitted', 'returned'] as const

const NEXT_STATUSES: Record<CaseStatus, readonly CaseStatus[]> = {
  draft: ['queued', 'submitting'],
  queued: ['submitting', ...OUT_OF_THE_QUEUE],
  // Back to queued when the send got no verdict; returned when an official acted meanwhile.
  submitting: ['submitted', 'failed', 'queued', 'returned'],
  failed: ['queued', ...OUT_OF_THE_QUEUE],
  // Queued again for its next version.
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
