import type { CaseForm, CaseStatus, CheckContext } from '@mcr/domain'
import type { EditorStep, Workspace } from '@mcr/offline'
import { Keyboard } from 'react-native'
import { createStore, type StoreApi } from 'zustand'
import { FIELD_NAMES, type FieldName } from '@/constants/caseFields'
import { EDITOR_STEPS, placeOfStep, stepOfField } from '@/constants/editorSteps'
import { createAutosave, type Autosave } from './autosave'
import { createCaseDraft, type CaseDraft, type DraftSource } from './caseDraft'
import { changedFields } from './changedFields'
import { isBlankPatient, type PatientPick } from './patientRules'

/** A case as the editor finds it. */
export interface Opening extends DraftSource {
  id: string
  step: EditorStep
  /** Null for a case that is not stored yet. */
  status: CaseStatus | null
  version: number
  /** The form holds typing that could not be stored when its screen was taken away. */
  rescued?: boolean
}

export interface Place {
  step: EditorStep
  /** The Patient step shows search in place of the details. */
  searching: boolean
  /** The field to put the cursor in on arriving. */
  focus: FieldName | null
  /** Came straight from picking a patient, whose details have not been seen. */
  justPicked: boolean
}

export interface CaseEditor {
  opening: Opening
  draft: CaseDraft
  autosave: Autosave
  place: StoreApi<Place>
  goTo: (step: EditorStep, how?: Partial<Place>) => void
  goToField: (path: string) => void
  next: () => void
  /** False when there is nowhere further back, and the editor should close. */
  back: () => boolean
  choosePatient: (pick: PatientPick) => void
  /** Stores the case now, even if all that it holds came with it. */
  save: () => Promise<boolean>
  /** What opens another editor just as this one stands. */
  rescue: () => Opening
}

const firstFieldFor = (pick: PatientPick | undefined): FieldName | null => {
  if (!pick || 'known' in pick) return null
  return pick.typed.idNumber ? 'patient.surname' : 'patient.idNumber'
}

/** One case being edited: its form, its saving, and where in the four steps the user is. */
export function createCaseEditor(
  opening: Opening,
  workspace: Workspace,
  context: CheckContext,
): CaseEditor {
  const { id, version } = opening
  const draft = createCaseDraft(opening, context)
  const values = (): CaseForm => draft.state.getState().values

  const arriveAt = (step: EditorStep): Place => {
    if (step === 'review') draft.demandAll()
    const searching = step === 'patient' && isBlankPatient(values().patient)
    return { step, searching, focus: null, justPicked: false }
  }
  const place = createStore<Place>(() => ({
    ...arriveAt(opening.step),
    ...(opening.pick && { searching: false, focus: firstFieldFor(opening.pick) }),
  }))

  let edited = Boolean(opening.rescued)
  const autosave = createAutosave(async () => {
    edited ||= changedFields(opening.form, values()).length > 0
    // Merely turning the pages of a copy that the server has replaced must not make a conflict.
    if (!edited && opening.status && (await workspace.findCase(id))?.version !== version) return
    await workspace.saveEdit(id, values(), place.getState().step, version)
  }, opening.status !== null)

  const begun = (): boolean =>
    edited || autosave.state.getState().status !== 'untouched' || !isBlankPatient(values().patient)

  function goTo(step: EditorStep, how?: Partial<Place>): void {
    // The step stays mounted, so its field must be told that it has been left.
    Keyboard.dismiss()
    place.setState({ ...arriveAt(step), ...how })
    if (!begun()) return
    autosave.changed()
    // Encrypting waits until the step has been painted.
    requestAnimationFrame(() => setTimeout(autosave.flush))
  }

  function stepBy(distance: 1 | -1): boolean {
    const entry = EDITOR_STEPS[placeOfStep(place.getState().step) + distance]
    if (entry) goTo(entry.step)
    return entry !== undefined
  }

  return {
    opening,
    draft,
    autosave,
    place,
    goTo,
    save() {
      if (begun() || values().conditionId !== '') autosave.changed()
      return autosave.flush()
    },
    rescue: () => ({
      ...opening,
      form: values(),
      step: place.getState().step,
      pick: undefined,
      rescued: true,
    }),
    goToField: path =>
      goTo(stepOfField(path), {
        searching: false,
        focus: FIELD_NAMES.find(name => name === path) ?? null,
      }),
    next: () => void stepBy(1),
    back() {
      const { step, searching } = place.getState()
      // Search lies behind empty details, and filled details lie behind a second search.
      if (step !== 'patient' || searching === isBlankPatient(values().patient)) return stepBy(-1)
      goTo('patient')
      return true
    },
    choosePatient(pick) {
      draft.pickPatient(pick)
      if ('known' in pick) goTo('clinical', { justPicked: true })
      else goTo('patient', { searching: false, focus: firstFieldFor(pick) })
    },
  }
}
