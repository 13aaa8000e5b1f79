import {
  caseEnvelopeSchema,
  checkCase,
  dayOf,
  fieldErrorsOf,
  verdictOn,
  type CaseReceipt,
  type FieldErrors,
} from '@mcr/domain'
import { sql } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { linkedTo } from '../access/rules'
import { recordAudit, type Stamp } from '../audit/trail'
import type { Context } from '../context'
import { problems } from '../http/problems'
import { entryOf } from '../reference/referenceData'
import { idsOf, readCaseRecord } from './records'
import { caseStore, type Submission } from './store'

export interface Accepted {
  status: 200 | 201
  body: CaseReceipt
}

/** Throws at once for a malformed case. One that only breaks a rule may still be a repeat. */
function readSubmission(
  input: unknown,
  { referenceData }: Actor,
  stamp: Stamp,
): { submission: Submission; errors: FieldErrors } {
  const envelope = caseEnvelopeSchema.safeParse(input)
  const { content, fields, errors } = checkCase(input, {
    today: dayOf(stamp.at),
    conditionById: id => referenceData.conditions.get(id),
  })
  if (fields.facilityId && !referenceData.facilities.has(fields.facilityId))
    errors.facilityId = 'Choose a facility from the list'
  if (!envelope.success || !content)
    throw problems.invalid({ ...errors, ...fieldErrorsOf(envelope.error?.issues ?? []) })
  return { submission: { ...envelope.data, content, stamp }, errors }
}

/** What `POST /cases` does, alone or in a batch. */
export function caseAcceptor(
  context: Context,
): (input: unknown, actor: Actor, stamp: Stamp) => Promise<Accepted> {
  const { db } = context
  const store = caseStore(context)

  async function requireLink(actor: Actor, facilityId: string): Promise<void> {
    const { rows } = await db.execute(sql`select 1 where ${linkedTo(actor.id, sql`${facilityId}`)}`)
    if (!rows.length)
      throw problems.notLinked(entryOf(actor.referenceData.facilities, facilityId).name)
  }

  return async (input, actor, stamp) => {
    const { submission, errors } = readSubmission(input, actor, stamp)
    const { id, version, content } = submission
    const valid = Object.keys(errors).length === 0

    // A write that finds nothing to do has lost a race, so the case is judged again.
    for (;;) {
      // Nearly every case is new, so that is tried before anything is read.
      const created = valid && (await store.create(submission))
      if (created) return { status: 201, body: created }

      const held = await readCaseRecord(context, id)
      const verdict = verdictOn(
        { authorId: actor.id, version, content },
        held && { authorId: held.createdBy, version: held.version, content: held },
      )
      if (verdict === 'foreign') throw problems.forbidden('This case id belongs to someone else.')
      if (held && verdict === 'repeat')
        return {
          status: 200,
          body: { reference: held.reference, version: held.version, status: held.status },
        }

      if (!errors.facilityId) await requireLink(actor, content.facilityId)
      if (held) await requireLink(actor, held.facilityId)
      if (!valid) throw problems.invalid(errors)

      if (held && verdict === 'conflict') {
        await recordAudit(db, { ...stamp, action: 'case.read', ...idsOf([held]) })
        throw problems.caseExists(held)
      }
      const updated = verdict === 'update' && (await store.update(submission))
      if (updated) return { status: 200, body: updated }
    }
  }
}
