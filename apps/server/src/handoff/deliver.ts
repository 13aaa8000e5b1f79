import { and, eq, isNull, lt, max, sql } from 'drizzle-orm'
import { touchCase } from '../cases/touchCase'
import type { Db } from '../db/connection'
import { cases, caseVersions, conditions, facilities, users } from '../db/schema'
import { bundleFor } from './bundle'
import { wakeJobsAfter, type HandoffJob } from './queue'
import { HandoffFailure, postBundle, type Receiver } from './receiver'
import type { Notification } from './resources'

const isVersion = ({ caseId, version }: HandoffJob) =>
  and(eq(caseVersions.caseId, caseId), eq(caseVersions.version, version))

/** Null when the version was passed on already. */
async function notificationFor(db: Db, job: HandoffJob): Promise<Notification | null> {
  const { content } = caseVersions
  const [row] = await db
    .select({
      reference: cases.reference,
      submittedAt: cases.submittedAt,
      acceptedAt: caseVersions.receivedAt,
      content,
      condition: conditions,
      facility: facilities,
      notifier: { id: users.id, fullName: users.fullName, phone: users.phone, email: users.email },
    })
    .from(caseVersions)
    .innerJoin(cases, eq(cases.id, caseVersions.caseId))
    .innerJoin(users, eq(users.id, cases.createdBy))
    .innerJoin(conditions, eq(conditions.id, sql`(${content} ->> 'conditionId')::uuid`))
    .innerJoin(facilities, eq(facilities.id, sql`(${content} ->> 'facilityId')::uuid`))
    .where(and(isVersion(job), isNull(caseVersions.passedOnAt)))
  if (!row) return null
  return {
    ...row,
    ...job,
    replacesVersion: await versionBefore(db, job),
    submittedAt: row.submittedAt.toISOString(),
    acceptedAt: row.acceptedAt.toISOString(),
  }
}

/** Versions go in order, so this fails while an earlier one still waits. */
async function versionBefore(db: Db, { caseId, version }: HandoffJob): Promise<number | null> {
  const [earlier] = await db
    .select({
      latest: max(caseVersions.version),
      waiting: sql<boolean | null>`bool_or(${caseVersions.passedOnAt} is null)`,
    })
    .from(caseVersions)
    .where(and(eq(caseVersions.caseId, caseId), lt(caseVersions.version, version)))
  if (earlier?.waiting) throw new HandoffFailure('An earlier version of the case must go first')
  return earlier?.latest ?? null
}

/** Holds no transaction while the receiver answers, so a slow one delays no case. */
export async function deliver(db: Db, receiver: Receiver, job: HandoffJob): Promise<void> {
  const notification = await notificationFor(db, job)
  if (!notification) return
  await postBundle(receiver, bundleFor(notification, receiver.url))
  await db.transaction(async tx => {
    await touchCase(tx, job.caseId)
    await tx
      .update(caseVersions)
      .set({ passedOnAt: sql`now()` })
      .where(isVersion(job))
    await tx.execute(wakeJobsAfter(job))
  })
}
