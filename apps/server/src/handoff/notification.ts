import {
  classificationOf,
  wholeContent,
  type CaseContent,
  type Classification,
  type Condition,
  type Facility,
} from '@mcr/domain'
import { and, desc, eq, lte, sql } from 'drizzle-orm'
import type { Db } from '../db/connection'
import {
  caseEvents,
  cases,
  caseVersions,
  conditions,
  facilities,
  handoffs,
  users,
  type Handoff,
} from '../db/schema'

/** One change to a case, with all that the national system is told about it. */
export interface Notification {
  caseId: string
  reference: string
  formerReference: string | null
  version: number
  changeId: string
  /** The change that was passed on before this one, or null for the first. */
  replacesChangeId: string | null
  changedAt: Date
  /** When the server first received the case. */
  submittedAt: Date
  content: CaseContent
  classification: Classification
  decisionReason: string | null
  /** Of the case that was kept, when this one is its duplicate. */
  keptReference: string | null
  condition: Pick<Condition, 'code' | 'name' | 'category'>
  facility: Facility
  notifier: { id: string; fullName: string; phone: string; email: string; practiceNumber: string }
}

export async function readNotification(
  db: Db,
  { caseId, position, version, changeId, queuedAt }: Handoff,
): Promise<Notification> {
  const { content } = caseVersions
  const [row] = await db
    .select({
      reference: cases.reference,
      formerReference: cases.formerReference,
      submittedAt: cases.submittedAt,
      version: caseVersions.version,
      content,
      decision: sql<Classification | null>`case when ${cases.decidedBy} is not null then ${cases.classification} end`,
      decisionReason: sql<string | null>`(
        select note from ${caseEvents} as event
        where event.case_id = ${cases.id} and kind = 'classified' and ${cases.decidedBy} is not null
        order by event.position desc limit 1)`,
      keptReference: sql<string | null>`(
        select kept.reference from ${cases} as kept where kept.id = ${cases.duplicateOf})`,
      condition: conditions,
      facility: facilities,
      notifier: {
        id: users.id,
        fullName: users.fullName,
        phone: users.phone,
        email: users.email,
        practiceNumber: users.practiceNumber,
      },
      replacesChangeId: sql<string | null>`(
        select change_id from ${handoffs} as earlier
        where earlier.case_id = ${caseId} and earlier.position < ${position}
          and earlier.passed_on_at is not null
        order by earlier.position desc limit 1)`,
    })
    .from(caseVersions)
    .innerJoin(cases, eq(cases.id, caseVersions.caseId))
    .innerJoin(users, eq(users.id, cases.createdBy))
    .innerJoin(conditions, eq(conditions.id, sql`(${content} ->> 'conditionId')::uuid`))
    .innerJoin(facilities, eq(facilities.id, sql`(${content} ->> 'facilityId')::uuid`))
    // A return raises a case's version and stores no content.
    .where(and(eq(caseVersions.caseId, caseId), lte(caseVersions.version, version)))
    .orderBy(desc(caseVersions.version))
    .limit(1)
  if (!row) throw new Error('A hand-off names a version that is not stored')
  const whole = wholeContent(row.content)
  const classification = row.decision ?? classificationOf(whole)
  return { ...row, content: whole, classification, caseId, changeId, changedAt: queuedAt }
}
