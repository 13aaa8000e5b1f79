import {
  addToDay,
  DUPLICATE_WINDOW_DAYS,
  identityKeys,
  isSamePatient,
  type DuplicateProbe,
  type ServerCase,
} from '@mcr/domain'
import { and, arrayOverlaps, between, desc, eq, ne, or, sql, type SQL } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { caseInView, linkedTo } from '../access/rules'
import type { Db } from '../db/connection'
import { cases, caseVersions } from '../db/schema'

type Probe = DuplicateProbe & { id: string }
type EarlierCase = Pick<ServerCase, 'id' | 'patientId' | 'reference'> &
  typeof caseVersions.$inferSelect.content

const MOST_CASES = 20

async function otherCases(db: Db, { id }: Probe, where: SQL | undefined): Promise<EarlierCase[]> {
  const { content } = caseVersions
  const rows = await db
    .select({ id: cases.id, patientId: cases.patientId, reference: cases.reference, content })
    .from(cases)
    .innerJoin(
      caseVersions,
      and(eq(caseVersions.caseId, cases.id), eq(caseVersions.version, cases.contentVersion)),
    )
    .where(and(where, ne(cases.id, id), sql`${content} ->> 'withdrawalReason' is null`))
    .orderBy(desc(cases.diagnosisDate))
    .limit(MOST_CASES)
  return rows.map(({ content, ...facts }) => ({ ...content, ...facts }))
}

/** Colleagues' cases too, so the caller may show only their date and reference. */
export async function findDuplicates(db: Db, actor: Actor, probe: Probe): Promise<EarlierCase[]> {
  const keys = identityKeys(probe)
  const mayBePatient = or(
    probe.patient.id ? eq(cases.patientId, probe.patient.id) : undefined,
    keys.length ? arrayOverlaps(cases.identityKeys, keys) : undefined,
  )
  if (!mayBePatient) return []
  const dayAway = (days: number): string => addToDay(probe.diagnosisDate, days)
  const candidates = await otherCases(
    db,
    probe,
    and(
      eq(cases.conditionId, probe.conditionId),
      between(cases.diagnosisDate, dayAway(-DUPLICATE_WINDOW_DAYS), dayAway(DUPLICATE_WINDOW_DAYS)),
      mayBePatient,
      linkedTo(actor.id, cases.facilityId),
    ),
  )
  return candidates.filter(candidate => isSamePatient(probe, candidate))
}

/** The cases in view that say that this patient has died. */
export async function findDeaths(db: Db, actor: Actor, probe: Probe): Promise<EarlierCase[]> {
  if (!probe.patient.id) return []
  const died = sql`${caseVersions.content} ->> 'outcome' = 'died'`
  return otherCases(db, probe, and(eq(cases.patientId, probe.patient.id), died, caseInView(actor)))
}
