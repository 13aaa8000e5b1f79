import type { CaseRecord, caseReturnSchema } from '@mcr/domain'
import { and, eq } from 'drizzle-orm'
import type { z } from 'zod'
import type { Actor } from '../access/actor'
import { caseInView } from '../access/rules'
import { recordAudit, type Stamp } from '../audit/trail'
import type { Context } from '../context'
import { caseEvents, cases } from '../db/schema'
import { problems } from '../http/problems'
import { idsOf, readCaseRecord } from './records'

export function returnCase(
  context: Context,
  { actor, stamp }: { actor: Actor; stamp: Stamp },
  { id, reason, version }: z.infer<typeof caseReturnSchema> & { id: string },
): Promise<CaseRecord> {
  return context.db.transaction(async tx => {
    const inView = caseInView(actor)
    const [returned] = await tx
      .update(cases)
      .set({ status: 'returned', version: version + 1 })
      .where(
        and(eq(cases.id, id), eq(cases.version, version), eq(cases.status, 'submitted'), inView),
      )
      .returning({ version: cases.version })
    if (returned)
      await tx.insert(caseEvents).values({
        caseId: id,
        id: crypto.randomUUID(),
        fromStatus: 'submitted',
        toStatus: 'returned',
        at: stamp.at,
        byUserId: actor.id,
        note: reason,
        version: returned.version,
      })

    const record = await readCaseRecord({ ...context, db: tx }, id, inView)
    if (!record) throw problems.notFound('case')
    if (!returned)
      throw record.version === version
        ? problems.conflict('This case has been returned already.')
        : problems.staleVersion()
    await recordAudit(tx, { ...stamp, action: 'case.return', ...idsOf([record]), detail: returned })
    return record
  })
}
