import {
  accessRequestSchema,
  choiceField,
  instantField,
  newRequestSchema,
  pageSchema,
  rejectionSchema,
  REQUEST_STATUSES,
  REQUEST_TYPES,
  uuidField,
  type AccessRequest,
} from '@mcr/domain'
import { and, eq, ne, or, sql, type SQL } from 'drizzle-orm'
import type { FastifyRequest } from 'fastify'
import { z } from 'zod'
import type { Actor } from '../access/actor'
import { ownRequest, requestInView, requestToDecide } from '../access/requestRules'
import { requests, users } from '../db/schema'
import type { Routes } from '../http/api'
import { cursorField, idParams, limitField, pageOf } from '../http/paging'
import { problems } from '../http/problems'
import { makeRequest } from './ask'
import { closeRequest, type Outcome } from './close'
import { AWAITS_DECISION, countRequests, findRequest, findRequests } from './queries'

const listQuery = z.object({
  view: choiceField(['mine', 'toDecide']).optional(),
  status: choiceField(REQUEST_STATUSES).optional(),
  type: choiceField(REQUEST_TYPES).optional(),
  facilityId: uuidField().optional(),
  limit: limitField(),
  cursor: cursorField(z.tuple([instantField(), uuidField()])),
})

function listed(actor: Actor, query: z.output<typeof listQuery>): SQL | undefined {
  const { view, status, type, facilityId } = query
  const toDecide = and(requestToDecide(actor), or(ne(requests.status, 'pending'), AWAITS_DECISION))
  return and(
    or(view === 'toDecide' ? undefined : ownRequest(actor), view === 'mine' ? undefined : toDecide),
    status ? eq(requests.status, status) : ne(requests.status, 'withdrawn'),
    type && eq(requests.type, type),
    facilityId === undefined
      ? undefined
      : eq(sql`coalesce(${requests.targetFacilityId}, ${users.activeFacilityId})`, facilityId),
  )
}

export const requestRoutes: Routes = (app, { db }) => {
  const response = { 200: accessRequestSchema }

  async function visibleRequest(actor: Actor, id: string): Promise<AccessRequest> {
    const request = await findRequest(db, id, requestInView(actor))
    if (!request) throw problems.notFound('request')
    return request
  }

  /** Only its requester withdraws a request, and only someone else decides it. */
  async function close(
    { actor, stamp }: FastifyRequest,
    id: string,
    outcome: Outcome,
  ): Promise<AccessRequest> {
    const request = await visibleRequest(actor, id)
    const own = request.requesterId === actor.id
    if (outcome.status === 'withdrawn') {
      if (!own) throw problems.forbidden('You can withdraw only your own request.')
    } else if (!(await findRequest(db, id, requestToDecide(actor))))
      throw problems.forbidden(
        own
          ? 'You cannot decide your own request.'
          : 'You cannot decide for a role that sees more than your own.',
      )
    const refusal = await closeRequest(db, request, outcome, stamp)
    if (refusal) throw problems.conflict(refusal)
    return visibleRequest(actor, id)
  }

  app.get(
    '/requests',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "List one's own requests and those that one may decide, newest first",
        querystring: listQuery,
        response: { 200: pageSchema(accessRequestSchema).extend({ total: z.number() }) },
      },
    },
    async ({ actor, query }) => {
      const { cursor, limit } = query
      const where = listed(actor, query)
      const beyondCursor =
        cursor &&
        sql`(${requests.createdAt}, ${requests.id}) < (${new Date(cursor[0])}, ${cursor[1]})`
      const rows = await findRequests(db, and(where, beyondCursor), limit + 1)
      return {
        ...pageOf(rows, limit, last => [last.createdAt, last.id]),
        total: await countRequests(db, where),
      }
    },
  )

  app.get(
    '/requests/:id',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Read a request', params: idParams, response },
    },
    ({ actor, params }) => visibleRequest(actor, params.id),
  )

  app.post(
    '/requests',
    {
      config: { access: 'signedIn' },
      schema: {
        summary:
          'Ask for a role, a link to a facility or to one’s whole area, or a new home facility',
        body: newRequestSchema,
        response: { 201: accessRequestSchema },
      },
    },
    async ({ actor, body, stamp }, reply) =>
      reply.code(201).send(await makeRequest(db, actor, body, stamp)),
  )

  app.post(
    '/requests/:id/approve',
    {
      config: { access: 'approve' },
      schema: { summary: 'Approve a request', params: idParams, response },
    },
    request => close(request, request.params.id, { status: 'approved' }),
  )

  app.post(
    '/requests/:id/reject',
    {
      config: { access: 'approve' },
      schema: { summary: 'Reject a request', params: idParams, body: rejectionSchema, response },
    },
    request => close(request, request.params.id, { status: 'rejected', ...request.body }),
  )

  app.post(
    '/requests/:id/withdraw',
    {
      config: { access: 'signedIn' },
      schema: { summary: "Withdraw one's own pending request", params: idParams, response },
    },
    request => close(request, request.params.id, { status: 'withdrawn' }),
  )
}
