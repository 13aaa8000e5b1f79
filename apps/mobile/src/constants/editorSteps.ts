import type { EditorStep } from '@mcr/offline'

export const EDITOR_STEPS: readonly { step: EditorStep; title: string }[] = [
  { step: 'facility', title: 'Facility' },
  { step: 'patient', title: 'Patient' },
  { step: 'clinical', title: 'Clinical' },
  { step: 'review', title: 'Review' },
]

/** From 0. */
export const placeOfStep = (step: EditorStep): number =>
  EDITOR_STEPS.findIndex(entry => entry.step === step)

export function stepOfField(path: string): EditorStep {
  if (path === 'facilityId') return 'facility'
  return path.startsWith('patient') ? 'patient' : 'clinical'
}
