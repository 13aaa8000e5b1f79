import {
  caseRecordSchema,
  duplicateNoticeSchema,
  duplicateProbeSchema,
  pageSchema,
} from '@mcr/domain'
import { z } from 'zod'
import { caseInView } from '../access/rules'
import { recordAudit } from '../audit/trail'
import type { Routes } from '../http/api'
import { idParams } from '../http/paging'
import { problems } from '../http/problems'
import { listChanges } from './changes'
import { findDuplicates } from './duplicates'
import { listCases } from './list'
import { caseQuerySchema } from './query'
import { idsOf, readCaseRecord } from './records'

/** `events` and `syncPoint` come with `changedSince` alone. */
const casePageSchema = pageSchema(caseRecordSchema.partial({ events: true })).extend({
  syncPoint: z.string().optional(),
})

export const caseReadRoutes: Routes = (app, context) => {
  const { db } = context

  app.get(
    '/cases',
    {
      config: { access: 'report' },
      schema: {
        summary: 'Cases in view, newest first, or those changed since a sync point',
        querystring: caseQuerySchema,
        response: { 200: casePageSchema },
      },
    },
    async ({ actor, query, stamp }) => {
      const page = query.changedSince
        ? await listChanges(context, actor, query, query.changedSince)
        : await listCases(context, actor, query)
      await recordAudit(db, { ...stamp, action: 'case.list', ...idsOf(page.items) })
      return page
    },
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
    async ({ actor, params, stamp }) => {
      const record = await readCaseRecord(context, params.id, caseInView(actor))
      if (!record) throw problems.notFound('case')
      await recordAudit(db, { ...stamp, action: 'case.read', ...idsOf([record]) })
      return record
    },
  )

  app.post(
    '/cases/duplicates',
    {
      config: { access: 'report' },
      schema: {
        summary: 'The date and reference of likely duplicates at linked facilities',
        body: duplicateProbeSchema,
        response: { 200: pageSchema(duplicateNoticeSchema) },
      },
    },
    async ({ actor, body, stamp }) => {
      const items = await findDuplicates(db, actor, body)
      await recordAudit(db, {
        ...stamp,
        action: 'case.checkDuplicates',
        ...idsOf(items),
      })
      return { items, nextCursor: null }
    },
  )
}
