import type { CaseFilter } from '@mcr/domain'
import type { Tone } from './theme'

type Classification = Required<CaseFilter>['classification']
type Look = { label: string; tone: Tone }

const LOOKS: Record<Classification, Look> = {
  suspected: { label: 'Suspected', tone: 'neutral' },
  probable: { label: 'Probable', tone: 'info' },
  confirmed: { label: 'Confirmed', tone: 'good' },
  notACase: { label: 'Not a case', tone: 'neutral' },
  duplicate: { label: 'Duplicate', tone: 'neutral' },
  unverified: { label: 'Unverified', tone: 'warning' },
}

/** One that a newer server added shows under its own name. */
export const classificationLook = (classification: string): Look =>
  LOOKS[classification as Classification] ?? { label: classification, tone: 'neutral' }
