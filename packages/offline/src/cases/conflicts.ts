import {
  dayOf,
  editsOf,
  FIELDS,
  valuesOf,
  withEdits,
  type CaseForm,
  type Day,
  type Edit,
} from '@mcr/domain'
import { withForm } from './forms'
import type { Conflict, LocalCase } from './localCase'

/**
 * What the user changed that `theirs`, the case as it now stands, does not have. With no base, any
 * difference may be either side's doing.
 */
export function editsIn({ base, form, format }: Conflict, theirs: CaseForm, today: Day): Edit[] {
  const edits = editsOf({
    base: valuesOf(base ?? theirs, today),
    mine: valuesOf(form, today),
    theirs: valuesOf(theirs, today),
  })
  if (base) return edits
  // She cannot have emptied a field that her copy never had.
  return edits
    .filter(({ changes }) => changes.some(({ path, to }) => FIELDS[path].since <= format || to))
    .map(edit => ({ ...edit, clashes: true }))
}

const conflictsOf = ({ conflict, earlierConflicts }: LocalCase): Conflict[] =>
  conflict ? [...earlierConflicts, conflict] : []

/** Leaves out any that has nothing left to offer. */
export function withConflicts(item: LocalCase, conflicts: Conflict[], now: number): LocalCase {
  const standing = conflicts.filter(conflict => editsIn(conflict, item.form, dayOf(now)).length)
  return { ...item, conflict: standing.at(-1) ?? null, earlierConflicts: standing.slice(0, -1) }
}

/** Sets the user's changes beside a case whose form is now the server's. */
export function keepAsConflict(item: LocalCase, lost: Conflict, now: number): LocalCase {
  // An editor that is still open saves later states of the same edit.
  const others = conflictsOf(item).filter(({ lineage }) => lineage !== lost.lineage)

  // She phoned, and was asked for a correction: the time of the call simply goes with that.
  const edits = editsIn(lost, item.form, dayOf(now))
  if (item.status === 'returned' && edits.length === 1 && edits[0]?.key === 'phonedAt')
    return withConflicts(withForm(item, withEdits(item.form, lost.form, edits), now), others, now)
  return withConflicts(item, [...others, lost], now)
}
