import {
  acknowledgedSchema,
  acknowledgeSchema,
  assigneeChoiceSchema,
  caseRecordSchema,
  caseReturnSchema,
  classifySchema,
  pageSchema,
  proposalDecisionSchema,
  reassignSchema,
  serverCaseSchema,
  staleVersionSchema,
  TEXT_LIMITS,
  textField,
  uuidField,
  type ServerCase,
} from '@mcr/domain'
import { and, eq, inArray } from 'drizzle-orm'
import { z } from 'zod'
import type { Actor } from '../access/actor'
import { caseOverseen } from '../access/rules'
import { recordAudit } from '../audit/trail'
import { cases } from '../db/schema'
import type { Routes } from '../http/api'
import { idParams } from '../http/paging'
import { problems } from '../http/problems'
import { acknowledgeCases } from './acknowledge'
import { listReceivers } from './assignee'
import { classifyCase } from './classify'
import { findLikelyDuplicates, MAY_COUNT } from './likelyDuplicates'
import { acceptChange, declineChange } from './proposals'
import { reassignCase } from './reassign'
import { idsOf, readServerCases } from './records'
import { returnCase } from './returnCase'

const DECIDED = { 200: caseRecordSchema, 409: staleVersionSchema }

export const caseDecisionRoutes: Routes = (app, context) => {
  const { db } = context

  async function overseenCase(actor: Actor, id: string): Promise<ServerCase> {
    const where = and(eq(cases.id, id), caseOverseen(actor))
    const [found] = await readServerCases(context, actor, { where, limit: 1 })
    if (!found) throw problems.notFound('case')
    return found
  }

  app.post(
    '/cases/acknowledge',
    {
      config: { access: 'review' },
      schema: {
        summary: 'Say that these versions of these cases have been seen',
        body: acknowledgeSchema,
        response: { ...DECIDED, 200: acknowledgedSchema },
      },
    },
    request => acknowledgeCases(context, request, request.body),
  )

  app.post(
    '/cases/:id/return',
    {
      config: { access: 'review' },
      schema: {
        summary: 'Send a case back to its reporter, with a reason',
        params: idParams,
        body: caseReturnSchema,
        response: DECIDED,
      },
    },
    request => returnCase(context, request, { ...request.body, ...request.params }),
  )

  app.post(
    '/cases/:id/classify',
    {
      config: { access: 'review' },
      schema: {
        summary: 'Decide what a case is. Its version and status stay',
        params: idParams,
        body: classifySchema,
        response: DECIDED,
      },
    },
    request => classifyCase(context, request, request.params.id, request.body),
  )

  app.get(
    '/cases/:id/duplicates',
    {
      config: { access: 'review' },
      schema: {
        summary: 'The likely duplicates of a case that are in view',
        params: idParams,
        response: { 200: pageSchema(serverCaseSchema) },
      },
    },
    async ({ actor, params: { id }, stamp }) => {
      const content = await overseenCase(actor, id)
      const [ids = []] = await findLikelyDuplicates(db, [{ id, content }])
      const where = and(inArray(cases.id, ids), MAY_COUNT, caseOverseen(actor))
      const items = await readServerCases(context, actor, { where, limit: ids.length })
      if (items.length) await recordAudit(db, { ...stamp, action: 'case.list', ...idsOf(items) })
      return { items, nextCursor: null }
    },
  )

  app.post(
    '/cases/:id/reassign',
    {
      config: { access: 'oversee' },
      schema: {
        summary: 'Give a case to another reporter, or take it over',
        params: idParams,
        body: reassignSchema,
        response: DECIDED,
      },
    },
    request => reassignCase(context, request, request.params.id, request.body),
  )

  app.get(
    '/cases/:id/assignees',
    {
      config: { access: 'review' },
      schema: {
        summary: 'The users to whom a case can be reassigned',
        params: idParams,
        querystring: z.object({
          q: textField(TEXT_LIMITS.search).optional().describe('Part of a name'),
        }),
        response: { 200: pageSchema(assigneeChoiceSchema) },
      },
    },
    async ({ actor, params, query, stamp }) => {
      const items = await listReceivers(db, await overseenCase(actor, params.id), query.q)
      await recordAudit(db, { ...stamp, action: 'case.listAssignees', caseIds: [params.id] })
      return { items, nextCursor: null }
    },
  )

  for (const [verb, summary, settle] of [
    ['accept', "Make a proposed change the case's next version", acceptChange],
    ['decline', 'Set a proposed change aside', declineChange],
  ] as const)
    app.post(
      `/cases/:id/proposals/:proposalId/${verb}`,
      {
        config: { access: 'review' },
        schema: {
          summary,
          params: idParams.extend({ proposalId: uuidField() }),
          body: proposalDecisionSchema,
          response: DECIDED,
        },
      },
      request => settle(context, request, { ...request.params, ...request.body }),
    )
}
