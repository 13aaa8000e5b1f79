import type { CaseRecord, ReassignRequest } from '@mcr/domain'
import type { Context } from '../context'
import { problems } from '../http/problems'
import { findReceiver } from './assignee'
import { decide } from './decide'
import type { ChangedBy } from './saveChanges'

/** An official gives a case to anyone who can receive it. Infection control can only take it. */
export const reassignCase = (
  context: Context,
  by: ChangedBy,
  id: string,
  { userId, version }: ReassignRequest,
): Promise<CaseRecord> =>
  decide(context, by, { id, version }, async (current, tx) => {
    if (userId !== by.actor.id && !by.actor.permissions.includes('review'))
      throw problems.forbidden()
    const receiver = await findReceiver(tx, userId, current.facilityId)
    if (!receiver?.reachable)
      throw problems.invalid({ userId: 'Choose an active user who is linked to this facility' })
    if (userId === current.assigneeId) return null
    const everyone = [...current.formerAssigneeIds, current.assigneeId]
    return {
      after: {
        ...current,
        assigneeId: userId,
        formerAssigneeIds: everyone.filter(one => one !== userId),
      },
      event: { kind: 'reassigned', assigneeName: receiver.fullName },
    }
  })
