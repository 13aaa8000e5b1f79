import {
  caseEnvelopeSchema,
  checkCase,
  dayOf,
  fieldErrorsOf,
  nextContent,
  versionCounts,
  type CaseContent,
  type CaseEnvelope,
  type CheckedCase,
  type FieldErrors,
} from '@mcr/domain'
import { sql } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { linkedTo } from '../access/rules'
import type { Db } from '../db/connection'
import { readInstallation } from '../db/installation'
import { problems } from '../http/problems'
import { readReceipt, type Receipt } from '../restore/receipts'
import { isReference } from '../restore/references'
import type { ChangedBy } from './saveChanges'

/** A case as it was sent. It is well formed, but may break a rule and still be a repeat. */
export interface Submission extends Omit<CaseEnvelope, 'receipt'>, ChangedBy {
  body: unknown
  content: CaseContent
  errors: FieldErrors
  /** Only a genuine one. */
  receipt?: Receipt
  /** The reference that it had before a restore, when no receipt vouches for that. */
  formerReference: string | null
  /** The time that this content gets if it is accepted. */
  acceptAt: Date
}

export function checkContent(input: unknown, { actor, stamp }: ChangedBy): CheckedCase {
  const { conditions, facilities } = actor.referenceData
  const checked = checkCase(input, {
    today: dayOf(stamp.at),
    conditionById: id => conditions.get(id),
  })
  const { facilityId } = checked.fields
  if (facilityId && !facilities.has(facilityId))
    checked.errors.facilityId = 'Choose a facility from the list'
  return checked
}

/** What the sender can show of an earlier answer for this case. */
async function earlierAnswerIn(
  db: Db,
  sent: CaseEnvelope,
  userId: string,
): Promise<Partial<Pick<Submission, 'receipt' | 'formerReference'>>> {
  if (!sent.receipt && !sent.reference) return {}
  const { signingSecret, era } = await readInstallation(db)
  const receipt = readReceipt(signingSecret, { caseId: sent.id, userId }, sent.receipt ?? '')
  if (receipt) return { receipt }
  const mayBeLost = !versionCounts(sent, era) && isReference(sent.reference)
  return mayBeLost ? { formerReference: sent.reference } : {}
}

export async function readSubmission(db: Db, body: unknown, by: ChangedBy): Promise<Submission> {
  const { data: envelope, error } = caseEnvelopeSchema.safeParse(body)
  const { content, errors } = checkContent(body, by)
  if (!envelope || !content)
    throw problems.invalid({ ...errors, ...fieldErrorsOf(error?.issues ?? []) })
  const { receipt, formerReference = null } = await earlierAnswerIn(db, envelope, by.actor.id)

  // Content that comes back after a restore keeps its time, and is taken whatever the rules now say.
  const comesBack = receipt && envelope.resend
  const canBeStored = !errors.facilityId && !errors.conditionId
  const now = Math.max(by.stamp.at.getTime(), (receipt?.acceptedAt ?? 0) + 1)
  return {
    body,
    content,
    errors: comesBack && canBeStored ? {} : errors,
    acceptAt: new Date(comesBack ? receipt.acceptedAt : now),
    formerReference,
    ...envelope,
    ...by,
    receipt,
  }
}

/** Fills in from `previous` the fields that the sender's record format lacks. */
export function onTopOf(previous: CaseContent, sent: Submission): Submission {
  const content = nextContent(sent.content, sent.format, previous, sent.body)
  // What was filled in may mend a broken rule, but its sender could not mend one that it breaks.
  const errors = isValid(sent) ? {} : checkContent(content, sent).errors
  return { ...sent, content, errors }
}

export const isValid = ({ errors }: { errors: FieldErrors }): boolean =>
  Object.keys(errors).length === 0

export function requireValid(checked: { errors: FieldErrors }): void {
  if (!isValid(checked)) throw problems.invalid(checked.errors)
}

/** A facility that does not exist is left for `requireValid` to name. */
export async function requireLink(db: Db, actor: Actor, facilityId: string): Promise<void> {
  const facility = actor.referenceData.facilities.get(facilityId)
  const { rows } = await db.execute(sql`select 1 where ${linkedTo(actor.id, sql`${facilityId}`)}`)
  if (facility && !rows.length) throw problems.notLinked(facility.name)
}
