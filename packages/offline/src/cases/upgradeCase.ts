import { wholeContent, wholeForm, type CaseContent, type CaseForm } from '@mcr/domain'
import { blankCase, type LocalCase } from './localCase'

/** A case as 0.2.1 stored it. */
interface FirstFormatCase extends Pick<
  LocalCase,
  'id' | 'status' | 'form' | 'createdAt' | 'lastError' | 'tries'
> {
  sends: { content: CaseContent }[]
  heldEdits: { baseVersion: number; form: CaseForm }[]
}

const TRIES_IN_FIRST_FORMAT = 5

function errorCodeOf({ status, tries, lastError }: FirstFormatCase): LocalCase['errorCode'] {
  if (!lastError) return null
  if (status === 'failed') return tries < TRIES_IN_FIRST_FORMAT ? 'refused' : 'fault'
  return tries ? 'fault' : 'busy'
}

/** The store's step from format 1 to format 2, for one case. */
export function upgradeCase(value: unknown): LocalCase {
  const old = value as FirstFormatCase
  const { heldEdits, ...kept } = old
  const form = wholeForm(old.form)
  // The version that she began from was not kept.
  const conflicts = heldEdits.map(edit => ({
    base: null,
    format: 1,
    form: wholeForm(edit.form),
    lineage: String(edit.baseVersion),
  }))
  return {
    ...blankCase(old.id, form, old.createdAt),
    ...kept,
    form,
    format: 1,
    conflict: conflicts.at(-1) ?? null,
    earlierConflicts: conflicts.slice(0, -1),
    // Nor was it kept whether a send had been tried.
    sends: old.sends.map(send => ({ content: wholeContent(send.content), mayHaveArrived: true })),
    errorCode: errorCodeOf(old),
    serverCopy: null,
  }
}
