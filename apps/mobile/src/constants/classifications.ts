import { CLASSIFICATION_LABELS, type Classification } from '@mcr/domain'
import type { Tone } from './theme'

const TONES: Record<string, Tone> = { probable: 'info', confirmed: 'good', unverified: 'warning' }

/** One that a newer server added shows under its own name. */
export const classificationLook = (classification: string): { label: string; tone: Tone } => ({
  label: CLASSIFICATION_LABELS[classification as Classification] ?? classification,
  tone: TONES[classification] ?? 'neutral',
})
