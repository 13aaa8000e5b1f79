import {
  reviewForm,
  type CaseForm,
  type CheckContext,
  type FieldErrors,
  type PatientForm,
  type ReviewedForm,
} from '@mcr/domain'
import { randomUUID } from 'expo-crypto'
import { createFormControl, get, set, type Resolver } from 'react-hook-form'
import { createStore, type StoreApi } from 'zustand'
import { DATE_FIELDS, FIELD_NAMES } from '@/constants/caseFields'
import { isWholeDate } from '@/utils/isWholeDate'
import { changedFields } from './changedFields'
import { dueErrors, standingRefusals } from './dueErrors'
import {
  followChange,
  pickedPatient,
  provenanceOf,
  type PatientPick,
  type PatientState,
  type Provenance,
} from './patientRules'

export interface DraftSource {
  form: CaseForm
  fieldErrors: FieldErrors
  /** Takes the place of the form's patient. */
  pick?: PatientPick
}

export interface JudgedForm {
  values: CaseForm
  review: ReviewedForm
  /** What the server refused at the last send. These never block: it may think again. */
  refusals: FieldErrors
}

export interface DraftState extends JudgedForm {
  provenance: Provenance
  /** As it stood when typing last paused, for whatever need not follow each key. */
  atPause: JudgedForm
}

/** The form of one case, with everything that follows from what is typed into it. */
export interface CaseDraft {
  form: ReturnType<typeof createFormControl<CaseForm>>
  state: StoreApi<DraftState>
  /** Follows the form until the function that it gives is called. */
  watch: (onChange: () => void) => () => void
  setContext: (context: CheckContext) => void
  pickPatient: (pick: PatientPick, keep?: Partial<PatientForm>) => void
  /** From now on a missing value is an error beside its field. */
  demandAll: () => void
}

// "06/01/20" is a date too, and on its way to 2027 it must not put the other dates in the wrong.
const HALF_TYPED_DATE_MS = 1200
const PAUSE_MS = 600

export function createCaseDraft(source: DraftSource, firstContext: CheckContext): CaseDraft {
  const { form: opened, fieldErrors: refusals, pick } = source
  let context = firstContext
  let demanding = false
  let settling = false
  let dateTimer: ReturnType<typeof setTimeout> | undefined
  let pauseTimer: typeof dateTimer

  const judge = (values: CaseForm): JudgedForm => ({
    values,
    review: reviewForm(values, context),
    refusals: standingRefusals(refusals, opened, values),
  })
  const { patient, provenance } = pick
    ? pickedPatient(pick, opened.facilityId, randomUUID(), context.today)
    : { patient: opened.patient, provenance: provenanceOf(opened.patient, randomUUID()) }
  const first = judge({ ...opened, patient })
  const state = createStore<DraftState>(() => ({ ...first, provenance, atPause: first }))

  // The form is reviewed once for each change, and the resolver reads that verdict.
  function errorsToShow(): FieldErrors {
    const { values, review, refusals } = state.getState()
    return { ...refusals, ...dueErrors(review.errors, values, demanding) }
  }
  const resolver: Resolver<CaseForm> = () => {
    const errors = {}
    for (const [path, message] of Object.entries(errorsToShow()))
      set(errors, path, { type: 'review', message })
    return { values: {}, errors }
  }
  const form = createFormControl({ defaultValues: state.getState().values, resolver })

  /** Wakes only the fields whose error has changed, so that a keystroke redraws its own alone. */
  function showErrors(names = FIELD_NAMES): void {
    const errors = errorsToShow()
    const stale = names.filter(name => form.getFieldState(name).error?.message !== errors[name])
    if (stale.length) void form.trigger(stale.length === 1 ? stale[0] : stale)
  }

  function settle(values: CaseForm, { patient, provenance }: PatientState): void {
    settling = true
    for (const field of Object.keys(patient) as (keyof PatientForm)[])
      if (patient[field] !== values.patient[field])
        form.setValue(`patient.${field}`, patient[field])
    settling = false
    const judged = judge({ ...values, patient })
    state.setState({ ...judged, provenance })
    clearTimeout(pauseTimer)
    pauseTimer = setTimeout(() => state.setState({ atPause: judged }), PAUSE_MS)
  }

  function follow(values: CaseForm): void {
    const { values: before, provenance } = state.getState()
    const changed = settling ? [] : changedFields(before, values)
    if (!changed.length) return
    settle(values, followChange(before, values, provenance, context.today))
    const halfTyped = changed.filter(
      name => DATE_FIELDS.includes(name) && !isWholeDate(get(values, name)),
    )
    clearTimeout(dateTimer)
    if (halfTyped.length) dateTimer = setTimeout(() => showErrors(), HALF_TYPED_DATE_MS)
    showErrors(halfTyped.length ? halfTyped : FIELD_NAMES)
  }

  return {
    form,
    state,
    watch(onChange) {
      const stopFollowing = form.subscribe({
        formState: { values: true },
        // The form changes its values in place, so they are copied to be compared later.
        callback: ({ values }) => follow({ ...values, patient: { ...values.patient } }),
      })
      const stopTelling = state.subscribe((now, before) => {
        if (changedFields(before.values, now.values).length) onChange()
      })
      return () => {
        clearTimeout(dateTimer)
        clearTimeout(pauseTimer)
        stopFollowing()
        stopTelling()
      }
    },
    setContext(next) {
      context = next
      state.setState(judge(state.getState().values))
      showErrors()
    },
    pickPatient(pick, keep) {
      const { values } = state.getState()
      const picked = pickedPatient(pick, values.facilityId, randomUUID(), context.today)
      settle(values, { ...picked, patient: { ...picked.patient, ...keep } })
      showErrors()
    },
    demandAll() {
      demanding = true
      showErrors()
    },
  }
}
