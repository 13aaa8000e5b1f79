import { pageSchema, type CaseFilter } from '@mcr/domain'
import {
  countedFilterSchema,
  facilityActivitySchema,
  signalQuerySchema,
  signalsSchema,
  summaryQuerySchema,
  summarySchema,
  weeklyReportQuerySchema,
  weeklyReportSchema,
} from '@mcr/domain/summary'
import type { z } from 'zod'
import type { Actor } from '../access/actor'
import { recordAudit, type AuditEntry } from '../audit/trail'
import type { Context } from '../context'
import type { Routes } from '../http/api'
import { auditDetailOf } from './auditDetail'
import { listFacilityActivity } from './facilityActivity'
import { findSignals } from './signals'
import { summarise } from './summarise'
import { weeklyReport } from './weeklyReport'

interface Count<Query, Answer> {
  summary: string
  action: AuditEntry['action']
  query: z.ZodType<Query>
  answer: z.ZodType<Answer>
  count: (context: Context, actor: Actor, query: Query) => Promise<Answer>
}

export const summaryRoutes: Routes = (app, context) => {
  function serve<Query extends CaseFilter, Answer>(
    path: string,
    route: Count<Query, Answer>,
  ): void {
    const { summary, action, count } = route
    const schema = {
      summary,
      querystring: route.query as z.ZodType,
      response: { 200: route.answer as z.ZodType },
    }
    app.get(path, { config: { access: 'oversee' }, schema }, async request => {
      const query = request.query as Query
      const answer = await count(context, request.actor, query)
      await recordAudit(context.db, { ...request.stamp, action, detail: auditDetailOf(query) })
      return answer
    })
  }

  serve('/summary', {
    summary: 'The counted cases of a filter: totals, the curve and the tables',
    action: 'summary.read',
    query: summaryQuerySchema,
    answer: summarySchema,
    count: summarise,
  })
  serve('/summary/facilities', {
    summary: 'Each facility in view, with its cases and whether it is out of contact',
    action: 'summary.facilities',
    query: countedFilterSchema,
    answer: pageSchema(facilityActivitySchema),
    count: listFacilityActivity,
  })
  serve('/summary/week', {
    summary: 'A week against the four before it',
    action: 'summary.week',
    query: weeklyReportQuerySchema,
    answer: weeklyReportSchema,
    count: weeklyReport,
  })
  serve('/signals', {
    summary: 'Unusual rises in 7 days, with the most cases above the usual first',
    action: 'summary.signals',
    query: signalQuerySchema,
    answer: signalsSchema,
    count: findSignals,
  })
}
