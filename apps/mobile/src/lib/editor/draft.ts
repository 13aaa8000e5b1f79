import {
  answerAt,
  differingPaths,
  FIELD_PATHS,
  FIELDS,
  reviewEdit,
  type CaseForm,
  type CheckContext,
  type FieldErrors,
  type FieldPath,
  type ReviewedEdit,
} from '@mcr/domain'
import { createStore, type StoreApi } from 'zustand'
import { shallow } from 'zustand/shallow'
import { isWholeDate } from '@/utils/isWholeDate'

/** The form as it was last reviewed, and the verdict on it. */
export interface Draft {
  values: CaseForm
  review: ReviewedEdit
  /** What the server refused, for fields that are still as it saw them. These never block. */
  refusals: FieldErrors
  /** The errors and hints that it is time to show beside their fields. */
  due: Pick<ReviewedEdit, 'errors' | 'hints'>
}

export interface Circumstances {
  values: CaseForm
  context: CheckContext
  /** A wrong value is pointed out at once, but a missing one only after Review has asked for it. */
  reviewed: boolean
}

export interface DraftReviewer {
  state: StoreApi<Draft>
  update: (changed: Partial<Circumstances>) => void
}

// "06/01/20" is a date too, and on its way to 2027 it must not put any date in the wrong.
const HALF_TYPED_DATE_MS = 1200

function only(messages: FieldErrors, keeps: (path: FieldPath) => boolean): FieldErrors {
  const isKept = (named: string): boolean =>
    FIELD_PATHS.every(path => path !== named || keeps(path))
  return Object.fromEntries(Object.entries(messages).filter(([path]) => isKept(path)))
}

/** Reviews a form once for each change. Each control selects its own part of the verdict. */
export function createDraftReviewer(
  first: Circumstances,
  notified: CaseForm | null,
  refused: FieldErrors,
): DraftReviewer {
  let now = first
  let dateTimer: ReturnType<typeof setTimeout> | undefined

  function judge(): Draft {
    const { values, context, reviewed } = now
    const review = reviewEdit(values, context, notified)
    const refusals = only(refused, path => answerAt(values, path) === answerAt(first.values, path))
    const errors = only(review.errors, path => reviewed || answerAt(values, path) !== null)
    return {
      values,
      review,
      refusals,
      due: { errors: { ...refusals, ...errors }, hints: review.hints },
    }
  }
  const state = createStore(judge)

  return {
    state,
    update(changed) {
      if (shallow(now, { ...now, ...changed })) return
      const { values: before, due } = state.getState()
      now = { ...now, ...changed }
      const typingDate = differingPaths(before, now.values).some(path => {
        const typed = FIELDS[path].kind === 'day' && answerAt(now.values, path)
        return typeof typed === 'string' && !isWholeDate(typed)
      })
      clearTimeout(dateTimer)
      if (typingDate) dateTimer = setTimeout(() => state.setState(judge()), HALF_TYPED_DATE_MS)
      state.setState({ ...judge(), ...(typingDate && { due }) })
    },
  }
}
