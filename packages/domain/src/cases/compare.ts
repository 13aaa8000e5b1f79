import { z } from 'zod'
import { FIELD_PATHS, FIELDS, type FieldPath, type FieldValue } from './fields'
import {
  answerAt,
  givenAt,
  isShown,
  mapFields,
  revealersOf,
  valueAt,
  type CaseValues,
} from './values'

export interface FieldChange {
  path: FieldPath
  from: FieldValue
  to: FieldValue
}

const fieldValueSchema = z.union([z.string(), z.number(), z.boolean(), z.null()])

/** The path is any text, since a newer server may name a field that this app does not know. */
export const fieldChangeSchema = z.object({
  path: z.string(),
  from: fieldValueSchema,
  to: fieldValueSchema,
})

/** Compares two contents or two forms, in the order of the editor's steps. */
export const differingPaths = (first: CaseValues, second: CaseValues): FieldPath[] =>
  FIELD_PATHS.filter(
    path =>
      givenAt(first, path) !== givenAt(second, path) &&
      answerAt(first, path) !== answerAt(second, path),
  )

export const sameContent = (first: CaseValues, second: CaseValues): boolean =>
  differingPaths(first, second).length === 0

export const changesBetween = (before: CaseValues, after: CaseValues): FieldChange[] =>
  differingPaths(before, after).map(path => ({
    path,
    from: valueAt(before, path),
    to: valueAt(after, path),
  }))

/** `mine` and `theirs` were each made from `base`. */
export interface ThreeCopies {
  base: CaseValues
  mine: CaseValues
  theirs: CaseValues
}

/** One thing that the user changed, with every field that must move with it. */
export interface Edit {
  key: FieldPath
  /** The fields that applying it takes from the user's copy. */
  paths: FieldPath[]
  /** What applying it does to the other copy. */
  changes: FieldChange[]
  /** Applying it would undo something that the other side changed. */
  clashes: boolean
}

const taking = <Case extends CaseValues>(paths: FieldPath[], from: Case, into: Case): Case => ({
  ...into,
  ...mapFields<Case>(path => givenAt(paths.includes(path) ? from : into, path)),
})

const isInseparableFrom = (path: FieldPath, other: FieldPath): boolean =>
  FIELDS[path].revealedBy?.field === other && FIELDS[path].revealedBy.inseparable === true

/** Adds to the touched fields the answers that they need, and the fields that they hide. */
function withDependents(touched: FieldPath[], { mine, theirs }: ThreeCopies): FieldPath[] {
  const paths = FIELD_PATHS.filter(path =>
    touched.some(
      own => own === path || isInseparableFrom(own, path) || isInseparableFrom(path, own),
    ),
  )
  const isHidden = (path: FieldPath): boolean => !isShown(taking(paths, mine, theirs), path)
  for (const path of touched.filter(own => answerAt(mine, own) !== null))
    for (const revealer of revealersOf(path)) if (isHidden(path)) paths.push(revealer)
  return FIELD_PATHS.filter(
    path => paths.includes(path) || (isShown(theirs, path) && isHidden(path)),
  )
}

/** What the user changed that the other copy does not have yet. Any of them can be applied alone. */
export function editsOf(copies: ThreeCopies): Edit[] {
  const { base, mine, theirs } = copies
  // The details of two different patients are never mixed.
  const twoPatients = mine.patient.id !== theirs.patient.id
  const keyOf = (path: FieldPath): FieldPath => {
    const root = revealersOf(path).at(-1) ?? path
    return twoPatients && root.startsWith('patient.') ? 'patient.id' : root
  }
  const [touched, touchedByThem] = [differingPaths(base, mine), differingPaths(base, theirs)]
  const differences = changesBetween(theirs, mine)

  return [...new Set(touched.map(keyOf))]
    .map(key => {
      const own = FIELD_PATHS.filter(
        path =>
          keyOf(path) === key &&
          (touched.includes(path) || (twoPatients && path.startsWith('patient.'))),
      )
      const paths = withDependents(own, copies)
      const changes = differences.filter(({ path }) => paths.includes(path))
      return { key, paths, changes, clashes: changes.some(c => touchedByThem.includes(c.path)) }
    })
    .filter(({ changes }) => changes.length > 0)
}

/** The other copy with the chosen edits applied. Both are forms, or both are contents. */
export const withEdits = <Case extends CaseValues>(
  theirs: Case,
  mine: Case,
  chosen: Edit[],
): Case =>
  taking(
    chosen.flatMap(({ paths }) => paths),
    mine,
    theirs,
  )
