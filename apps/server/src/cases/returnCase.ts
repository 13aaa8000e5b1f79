import type { CaseRecord, CaseReturn } from '@mcr/domain'
import type { Context } from '../context'
import { problems } from '../http/problems'
import { findReceiver } from './assignee'
import { decide } from './decide'
import type { ChangedBy } from './saveChanges'

export const returnCase = (
  context: Context,
  by: ChangedBy,
  { id, reason, version }: CaseReturn & { id: string },
): Promise<CaseRecord> =>
  decide(context, by, { id, version }, async (current, tx) => {
    if (current.status === 'returned')
      throw problems.conflict('This case has been returned already.')
    const reporter = await findReceiver(tx, current.assigneeId, current.facilityId)
    if (reporter?.reachable === false) throw problems.reassignFirst(reporter.fullName)
    return {
      after: { ...current, status: 'returned', version: version + 1 },
      event: { kind: 'returned', note: reason },
    }
  })
