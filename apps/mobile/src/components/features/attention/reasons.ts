import { countOf, type AttentionReason, type ServerCase } from '@mcr/domain'
import type { Tone } from '@/constants/theme'

type Look = { label: string; tone: Tone }

/** The most telling first. The condition already says that a case is category 1. */
const LOOKS: Record<AttentionReason, Look> = {
  withdrawn: { label: 'Withdrawn', tone: 'attention' },
  death: { label: 'Death', tone: 'danger' },
  unverified: { label: 'Unverified', tone: 'warning' },
  proposedChange: { label: 'Proposed change', tone: 'attention' },
  stranded: { label: 'No reporter', tone: 'warning' },
  likelyDuplicate: { label: 'Likely duplicate', tone: 'warning' },
  decisionLapsed: { label: 'Classify again', tone: 'warning' },
  reinstated: { label: 'Reinstated', tone: 'attention' },
  resubmitted: { label: 'Resubmitted', tone: 'attention' },
  conditionChanged: { label: 'New condition', tone: 'attention' },
  outcomeChanged: { label: 'New outcome', tone: 'attention' },
  resultChanged: { label: 'New result', tone: 'attention' },
  patientChanged: { label: 'Patient changed', tone: 'attention' },
  facilityChanged: { label: 'Facility changed', tone: 'attention' },
  category1: { label: 'Category 1', tone: 'danger' },
}

export const CLEARED: Look = { label: 'Cleared', tone: 'neutral' }

const ORDER = Object.keys(LOOKS)

/** Why the case waits. A reason that a newer server added comes first, under its own name. */
export const reasonsOf = ({ attention }: ServerCase): Look[] =>
  [...(attention?.reasons ?? [])]
    .sort((first, second) => ORDER.indexOf(first) - ORDER.indexOf(second))
    .map(reason => LOOKS[reason] ?? { label: reason, tone: 'neutral' })

/** A proposed change, or a case with no reporter, waits until it is dealt with. */
export const clearsOnAcknowledging = ({ attention }: ServerCase): boolean =>
  Boolean(attention?.reasons.some(reason => reason !== 'proposedChange' && reason !== 'stranded'))

/** Once cleared from the list, an unverified case would never be classified, and so never counted. */
export const mustBeClassified = ({ classification }: ServerCase): boolean =>
  classification === 'unverified'

/** 4 min, 2 h, 1 day */
export function waitInWords({ attention }: ServerCase, now: number | undefined): string {
  if (!attention || now === undefined) return ''
  const minutes = Math.max(0, Math.floor((now - Date.parse(attention.since)) / 60_000))
  const hours = Math.floor(minutes / 60)
  const underADay = hours ? `${hours} h` : minutes ? `${minutes} min` : 'Just now'
  return (hours < 24 ? underADay : countOf(Math.floor(hours / 24), 'day')).replace(' ', '\u00a0')
}
