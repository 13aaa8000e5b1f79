import {
  answerAt,
  dayOf,
  FIELDS,
  reviewEdit,
  type CaseForm,
  type FieldErrors,
  type FormPath,
} from '@mcr/domain'
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react'
import { set, useForm, useWatch, type ResolverResult } from 'react-hook-form'
import { DraftContext, EditorContext } from '@/hooks/useEditor'
import { useCheckContext } from '@/hooks/useReference'
import { useWorkspace } from '@/hooks/useWorkspace'
import { device } from '@/lib/device'
import { createCaseEditor, formPathOf, type Opening } from '@/lib/editor/caseEditor'
import { isWholeDate } from '@/utils/isWholeDate'

const DAY_PATHS = Object.keys(FIELDS).filter(
  (path): path is FormPath => FIELDS[path as FormPath].kind === 'day',
)
const HALF_TYPED_DATE_MS = 1200

/** "06/01/20" is a date too, and on its way to 2027 it must not put any date in the wrong. */
function useIsTypingDate(values: CaseForm): boolean {
  const unfinished = DAY_PATHS.map(path => String(answerAt(values, path) ?? ''))
    .filter(typed => typed && !isWholeDate(typed))
    .join()
  const [settled, setSettled] = useState(unfinished)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(unfinished), HALF_TYPED_DATE_MS)
    return () => clearTimeout(timer)
  }, [unfinished])
  return unfinished !== '' && unfinished !== settled
}

function only(messages: FieldErrors, keeps: (path: FormPath) => boolean): FieldErrors {
  const isKept = (path: FormPath | undefined): boolean => !path || keeps(path)
  return Object.fromEntries(Object.entries(messages).filter(([path]) => isKept(formPathOf(path))))
}

function asResolved(values: CaseForm, messages: FieldErrors): ResolverResult<CaseForm> {
  const errors = {}
  for (const [path, message] of Object.entries(messages))
    set(errors, path, { type: 'review', message })
  return { values, errors }
}

/** Makes the editor of one case, and reviews its form once for each change. */
export function EditorProvider({
  opening,
  children,
}: PropsWithChildren<{ opening: Opening }>): ReactElement {
  const workspace = useWorkspace()
  const [editor] = useState(() => createCaseEditor(opening, workspace, () => dayOf(device.now())))
  const { stored, unsaved } = opening
  useEffect(() => {
    if (unsaved) void editor.save()
  }, [editor, unsaved])

  const notifiedOn = stored?.submittedAt ? dayOf(stored.submittedAt) : undefined
  const context = { ...useCheckContext(), notifiedOn }
  const { control } = useForm<CaseForm>({
    formControl: editor.form.formControl,
    resolver: form => asResolved(form, reviewEdit(form, context, editor.notified).errors),
  })
  const values = useWatch({ control }) as CaseForm
  const review = reviewEdit(values, context, editor.notified)
  const refusals = only(
    stored?.fieldErrors ?? {},
    path => answerAt(values, path) === answerAt(opening.form, path),
  )

  // A wrong value is pointed out at once, but a missing one only after Review has asked for it.
  const [reviewed, setReviewed] = useState(opening.step === 'review')
  useEffect(
    () => editor.place.subscribe((_, left) => left.step === 'review' && setReviewed(true)),
    [editor],
  )
  const typingDate = useIsTypingDate(values)
  const isSettled = (path: FormPath): boolean => !typingDate || !DAY_PATHS.includes(path)
  const errors = only(
    review.errors,
    path => isSettled(path) && (reviewed || answerAt(values, path) !== null),
  )
  const due = { errors: { ...refusals, ...errors }, hints: only(review.hints, isSettled) }

  return (
    <EditorContext value={editor}>
      <DraftContext value={{ values, review, refusals, due }}>{children}</DraftContext>
    </EditorContext>
  )
}
