import {
  attentionStateSchema,
  caseCountsSchema,
  caseFilterSchema,
  casePageSchema,
  caseChangesSchema,
  caseRecordSchema,
} from '@mcr/domain'
import { z } from 'zod'
import { recordAudit } from '../audit/trail'
import type { Routes } from '../http/api'
import { idParams } from '../http/paging'
import { duplicateRoutes } from '../patients/duplicateRoutes'
import { attentionStateReader } from './attentionList'
import { listChanges } from './changes'
import { showCase } from './decide'
import { casesSeenBy } from './filter'
import { countByCondition, listCases } from './list'
import { caseQuerySchema } from './query'
import { idsOf } from './records'

export const caseReadRoutes: Routes = (app, context) => {
  const { db } = context
  const readAttentionState = attentionStateReader(db)

  app.get(
    '/cases',
    {
      config: { access: 'report' },
      schema: {
        summary: 'Cases in view, or those changed since a sync point',
        querystring: caseQuerySchema,
        response: { 200: z.union([caseChangesSchema, casePageSchema]) },
      },
    },
    async ({ actor, query, stamp }) => {
      const page = query.changedSince
        ? await listChanges(context, actor, query, query.changedSince)
        : await listCases(context, actor, query)
      // A search that finds nothing still tells its user something.
      if (page.items.length || query.q)
        await recordAudit(db, { ...stamp, action: 'case.list', ...idsOf(page.items) })
      return page
    },
  )

  app.get(
    '/cases/counts',
    {
      config: { access: 'report' },
      schema: {
        summary: 'How many of the cases in view match, by condition',
        // This is not audited, so it cannot be asked about one patient.
        querystring: caseFilterSchema
          .omit({ q: true, patientId: true, householdId: true })
          .strict(),
        response: { 200: caseCountsSchema },
      },
    },
    async ({ actor, query }) => ({
      items: await countByCondition(db, await casesSeenBy(db, actor, query)),
    }),
  )

  app.get(
    '/attention',
    {
      config: { access: 'review' },
      schema: {
        summary: 'How many cases need attention. It names none, and is made to be polled',
        response: { 200: attentionStateSchema },
      },
    },
    ({ actor }) => readAttentionState(actor),
  )

  app.get(
    '/cases/:id',
    {
      config: { access: 'report' },
      schema: {
        summary: 'One case, with its history',
        params: idParams,
        response: { 200: caseRecordSchema },
      },
    },
    request => showCase(context, request, request.params.id),
  )

  duplicateRoutes(app, context)
}
