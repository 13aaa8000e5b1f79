import {
  addToDay,
  DUPLICATE_WINDOW_DAYS,
  identityKeys,
  type DuplicateNotice,
  type DuplicateProbe,
} from '@mcr/domain'
import { and, arrayOverlaps, between, desc, eq, ne } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { linkedTo } from '../access/rules'
import type { Db } from '../db/connection'
import { cases } from '../db/schema'

const MOST_NOTICES = 20

export async function findDuplicates(
  db: Db,
  actor: Actor,
  probe: DuplicateProbe & { id: string },
): Promise<(DuplicateNotice & { id: string; patientId: string })[]> {
  const keys = identityKeys(probe)
  if (!keys.length) return []
  const dayAway = (days: number): string => addToDay(probe.diagnosisDate, days)
  return db
    .select({
      id: cases.id,
      patientId: cases.patientId,
      diagnosisDate: cases.diagnosisDate,
      reference: cases.reference,
    })
    .from(cases)
    .where(
      and(
        eq(cases.conditionId, probe.conditionId),
        between(
          cases.diagnosisDate,
          dayAway(-DUPLICATE_WINDOW_DAYS),
          dayAway(DUPLICATE_WINDOW_DAYS),
        ),
        arrayOverlaps(cases.identityKeys, keys),
        ne(cases.id, probe.id),
        linkedTo(actor.id, cases.facilityId),
      ),
    )
    .orderBy(desc(cases.diagnosisDate))
    .limit(MOST_NOTICES)
}
