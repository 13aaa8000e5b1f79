import { dayOf, rejectionSchema, uuidField } from '@mcr/domain'
import { eq } from 'drizzle-orm'
import { print, printColumns } from '../cli/terminal'
import { facilities, requests, roles } from '../db/schema'
import { OperatorError } from '../OperatorError'
import { decideRequest, type Decision } from '../requests/decide'
import { findRequest, findRequests } from '../requests/queries'
import { checked } from './checked'
import { commandStamp, type Admin } from './session'

export async function listRequests(
  { db, stdout }: Admin,
  { all }: { all?: boolean },
): Promise<void> {
  const found = await findRequests(db, all ? undefined : eq(requests.status, 'pending'))
  if (!found.length) return print(stdout, all ? 'No requests.' : 'No pending requests.')
  const targets = [...(await db.select().from(roles)), ...(await db.select().from(facilities))]
  const labels = new Map<string | null, string>(
    targets.map(({ id, name, code }) => [id, `${name} (${code})`]),
  )
  printColumns(
    stdout,
    ['ID', 'MADE', 'STATUS', 'USER', 'TYPE', 'FOR', 'JUSTIFICATION'],
    found.map(request => [
      request.id,
      dayOf(request.createdAt),
      request.status,
      request.requester.username,
      request.type,
      [request.targetRoleId, request.targetFacilityId]
        .flatMap(id => labels.get(id) ?? [])
        .join(' at '),
      request.justification,
    ]),
  )
}

async function decide({ db, stdout }: Admin, id: string, decision: Decision): Promise<void> {
  const request = await findRequest(db, checked('The id', uuidField(), id))
  if (!request) throw new OperatorError(`There is no request ${id}. See \`mcr requests list\``)
  if (!(await decideRequest(db, request, decision, commandStamp())))
    throw new OperatorError('This request has already been decided.')
  print(
    stdout,
    `The ${request.type} request of ${request.requester.username} is ${decision.status}.`,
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
