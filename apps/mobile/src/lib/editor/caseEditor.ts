import {
  dayOf,
  FIELD_PATHS,
  followEdit,
  givenAt,
  isBlankPatient,
  withPatient,
  type CaseForm,
  type CheckContext,
  type Day,
  type FieldValue,
  type FormPath,
  type PatientPick,
} from '@mcr/domain'
import type { EditorStep, LocalCase, Workspace } from '@mcr/offline'
import { randomUUID } from 'expo-crypto'
import { createFormControl, get, set, type ResolverResult } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { createStore, type StoreApi } from 'zustand'
import { EDITOR_STEPS, placeOfStep, stepOfField } from '@/constants/editorSteps'
import { createAutosave, type Autosave } from './autosave'
import { createDraftReviewer, type Draft } from './draft'

/** A case as the editor finds it. */
export interface Opening {
  id: string
  form: CaseForm
  step: EditorStep
  /** The field to begin at. */
  focus?: FormPath
  /** Missing for a case that is not stored yet. */
  stored?: LocalCase
  /** `picked`: a patient was chosen for it. `rescued`: its last screen closed before it was saved. */
  unsaved?: 'picked' | 'rescued'
}

export interface Place {
  step: EditorStep
  /** The Patient step shows search in place of the details. */
  searching: boolean
  /** The field to put the cursor in on arriving. */
  focus: FormPath | undefined
  /** Came straight from picking a patient, whose details have not been seen. */
  justPicked: boolean
}

export interface CaseEditor {
  opening: Opening
  /** The case as the server has it, where it does. */
  notified: CaseForm | null
  /** True for the reporter's own change to a case that was not returned or refused. */
  isUpdate: boolean
  form: ReturnType<typeof createFormControl<CaseForm>>
  draft: StoreApi<Draft>
  autosave: Autosave
  place: StoreApi<Place>
  setContext: (context: CheckContext) => void
  /** Answers one field, with all that follows from it. */
  answer: (path: FormPath, value: FieldValue) => void
  change: (changed: (form: CaseForm, today: Day) => CaseForm) => void
  choosePatient: (pick: PatientPick) => void
  goTo: (step: EditorStep, how?: Partial<Place>) => void
  goToField: (path: string) => void
  next: () => void
  /** False when there is nowhere further back, and the editor should close. */
  back: () => boolean
  /** Stores the case now, even if all that it holds came with it. */
  save: () => Promise<boolean>
  /** What opens another editor just as this one stands. */
  rescue: () => Opening
}

const FORM_PATHS = FIELD_PATHS.filter(path => path !== 'patient.estimatedAgeDays')

export const formPathOf = (path: string | undefined): FormPath | undefined =>
  FORM_PATHS.find(known => known === path)

export function firstFieldFor(pick: PatientPick): FormPath | undefined {
  if ('known' in pick) return undefined
  return pick.typed.idNumber ? 'patient.surname' : 'patient.idNumber'
}

function asResolved({ values, review }: Draft): ResolverResult<CaseForm> {
  const errors = {}
  for (const [path, message] of Object.entries(review.errors)) set(errors, path, { message })
  return { values, errors }
}

/** One case being edited: its form, its saving, and where in the four steps the user is. */
export function createCaseEditor(
  opening: Opening,
  workspace: Workspace,
  firstContext: CheckContext,
): CaseEditor {
  const { id, stored } = opening
  const notified = stored?.version ? (stored.base ?? (stored.edited ? null : stored.form)) : null
  const notifiedOn = stored?.submittedAt ? dayOf(stored.submittedAt) : undefined
  let context = { ...firstContext, notifiedOn }

  const reviewer = createDraftReviewer(
    { values: opening.form, context, reviewed: opening.step === 'review' },
    notified,
    stored?.fieldErrors ?? {},
  )
  const values = (): CaseForm => reviewer.state.getState().values
  const form = createFormControl<CaseForm>({
    defaultValues: opening.form,
    resolver: () => asResolved(reviewer.state.getState()),
  })

  const arriveAt = (step: EditorStep, focus?: FormPath): Place => ({
    step,
    searching: step === 'patient' && !focus && isBlankPatient(values().patient),
    focus,
    justPicked: false,
  })
  const place = createStore<Place>(() => arriveAt(opening.step, opening.focus))

  const autosave = createAutosave(
    () => workspace.saveEdit(id, values(), place.getState().step, stored),
    Boolean(stored?.edited),
  )
  const begun = (): boolean => autosave.state.getState().status !== 'untouched'

  const change: CaseEditor['change'] = changed => {
    const before = values()
    const after = changed(before, context.today)
    if (after === before) return
    const paths = FORM_PATHS.filter(path => givenAt(before, path) !== givenAt(after, path))
    for (const path of paths) form.setValue(path, get(after, path))
    reviewer.update({ values: after })
    // A new id for a blank patient is nothing that the user entered, and must not begin a draft.
    if (begun() || paths.some(path => path !== 'patient.id')) autosave.changed()
  }

  function goTo(step: EditorStep, how?: Partial<Place>): void {
    // The step stays mounted, so its field must be told that it has been left.
    Keyboard.dismiss()
    if (place.getState().step === 'review') reviewer.update({ reviewed: true })
    place.setState({ ...arriveAt(step, how?.focus), ...how })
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
    notified,
    isUpdate: stored !== undefined && !['draft', 'failed', 'returned'].includes(stored.status),
    form,
    draft: reviewer.state,
    autosave,
    place,
    change,
    goTo,
    setContext(next) {
      context = { ...next, notifiedOn }
      reviewer.update({ context })
    },
    answer: (path, value) =>
      change((before, day) => {
        const edited = { ...before, patient: { ...before.patient } }
        set(edited, path, value)
        return followEdit(before, edited, day)
      }),
    choosePatient(pick) {
      change((before, day) => withPatient(before, pick, randomUUID(), day))
      if ('known' in pick) goTo('clinical', { justPicked: true })
      else goTo('patient', { focus: firstFieldFor(pick) })
    },
    goToField: path => goTo(stepOfField(path), { searching: false, focus: formPathOf(path) }),
    next: () => void stepBy(1),
    back() {
      const { step, searching } = place.getState()
      // Back leads from an empty patient form to search, and from a second search to the form.
      if (step !== 'patient' || searching === isBlankPatient(values().patient)) return stepBy(-1)
      goTo('patient')
      return true
    },
    save() {
      const { conditionId, patient } = values()
      if (begun() || conditionId || !isBlankPatient(patient)) autosave.changed()
      return autosave.flush()
    },
    rescue: () => ({ id, stored, form: values(), step: place.getState().step, unsaved: 'rescued' }),
  }
}
