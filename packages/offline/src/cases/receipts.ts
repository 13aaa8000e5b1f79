import { caseFormOf, sameContent, type CaseForm, type CaseRecord } from '@mcr/domain'
import { keepAsConflict } from './conflicts'
import { withForm } from './forms'
import { move, type EventStamp } from './history'
import { NO_CHANGES, NOT_WAITING, type Conflict, type LocalCase, type Send } from './localCase'

/** What a receipt and a whole copy both say of where the case stands. */
export type Acknowledgement = Pick<
  CaseRecord,
  'status' | 'reference' | 'version' | 'era' | 'receipt' | 'acceptedAt'
>

export function withVersionOf(item: LocalCase, answer: Acknowledgement): LocalCase {
  const { reference, version, era, receipt, acceptedAt } = answer
  return { ...item, reference, version, era, receipt, acceptedAt }
}

/** The server's form wins. Whatever the user had changed becomes a conflict. */
export function replaceForm(
  item: LocalCase,
  theirs: CaseForm,
  { base, form, format, lineage }: Conflict,
  now: number,
): LocalCase {
  const replaced = { ...item, ...NO_CHANGES, form: theirs, lineage: `${item.era}/${item.version}` }
  return keepAsConflict(replaced, { base, form, format, lineage }, now)
}

/** The server has `sent`. What was queued after it goes next, and a later edit stays an edit. */
export function carryOnAfter(item: LocalCase, sent: Send, stamp: EventStamp): LocalCase {
  const base = caseFormOf(sent.content)
  const later = item.sends.at(-1)
  if (!later || sameContent(later.content, sent.content)) {
    const settled = { ...item, ...NO_CHANGES, form: base }
    return item.edited ? withForm(settled, item.form, stamp.now) : settled
  }
  // Its tries so far named a version that is now out of date. Across a restore none is named.
  const mayHaveArrived = later.mayHaveArrived && sent.resend === true
  const queued = move(item, 'queued', stamp)
  return { ...queued, ...NOT_WAITING, base, sends: [{ ...later, mayHaveArrived }] }
}

/**
 * The server has the content of `sent`. Later work goes on top, unasked, only when that send is all
 * that has happened to the case. Anyone else's change, a return included, must be seen first.
 */
export function takeReceipt(
  item: LocalCase,
  sent: Send,
  receipt: Acknowledgement,
  stamp: EventStamp,
): LocalCase {
  const { status, version, era } = receipt
  // A resend may find that the server had its version all along.
  const isNew = version !== item.version || era !== item.era
  const acknowledged = {
    ...withVersionOf(move(item, status, stamp, isNew ? { version } : {}), receipt),
    handoff: isNew ? null : item.handoff,
    submittedAt: item.submittedAt ?? receipt.acceptedAt,
  }
  const renumbered = sent.resend || (item.version > 0 && era !== item.era)
  if (status === 'submitted' && (renumbered || version === item.version + 1))
    return carryOnAfter(acknowledged, sent, stamp)
  const base = caseFormOf(sent.content)
  return replaceForm(acknowledged, base, { ...item, base }, stamp.now)
}
