import { dayOf, rejectionSchema, uuidField, type AccessRequest } from '@mcr/domain'
import { checked } from '../../checked'
import { facilities, roles } from '../../db/schema'
import { OperatorError } from '../../OperatorError'
import { closeRequest, type Outcome } from '../../requests/close'
import { AWAITS_DECISION, findRequest, findRequests } from '../../requests/queries'
import type { Admin } from '../session'
import { print, printColumns } from '../terminal'

export async function listRequests(
  { db, stdout }: Admin,
  { all }: { all?: boolean },
): Promise<void> {
  const found = await findRequests(db, all ? undefined : AWAITS_DECISION)
  if (!found.length) return print(stdout, all ? 'No requests.' : 'No pending requests.')
  const targets = [...(await db.select().from(roles)), ...(await db.select().from(facilities))]
  const labels = new Map<string | null, string>(
    targets.map(({ id, name, code }) => [id, `${name} (${code})`]),
  )
  const placesOf = ({ appliesTo }: AccessRequest): string =>
    [...appliesTo.areas, ...appliesTo.facilityIds.map(id => labels.get(id))].join(', ')
  printColumns(
    stdout,
    ['ID', 'MADE', 'STATUS', 'USER', 'TYPE', 'FOR', 'JUSTIFICATION'],
    found.map(request => [
      request.id,
      dayOf(request.createdAt),
      request.status,
      request.requester.username,
      request.type,
      [labels.get(request.targetRoleId), placesOf(request)].filter(Boolean).join(' at '),
      request.justification,
    ]),
  )
}

async function decide({ db, stamp, stdout }: Admin, id: string, outcome: Outcome): Promise<void> {
  const request = await findRequest(db, checked('The id', uuidField(), id))
  if (!request) throw new OperatorError(`There is no request ${id}. See \`mcr requests list\``)
  const refusal = await closeRequest(db, request, outcome, stamp)
  if (refusal) throw new OperatorError(refusal)
  print(
    stdout,
    `The ${request.type} request of ${request.requester.username} is ${outcome.status}.`,
  )
}

export const approveRequest = (admin: Admin, id: string): Promise<void> =>
  decide(admin, id, { status: 'approved' })

export const rejectRequest = (
  admin: Admin,
  id: string,
  options: { reason: string },
): Promise<void> =>
  decide(admin, id, { status: 'rejected', ...checked('--reason', rejectionSchema, options) })
