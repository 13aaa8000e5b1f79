import {
  batchAnswerSchema,
  caseExistsSchema,
  caseReceiptSchema,
  caseRecordSchema,
  caseReturnSchema,
  caseSubmissionSchema,
  fieldErrorsOf,
  MAX_BATCH_CASES,
  type BatchAnswer,
} from '@mcr/domain'
import { z } from 'zod'
import { isDatabaseAway } from '../db/outage'
import type { Routes } from '../http/api'
import { reportProblem } from '../http/errorHandler'
import { idParams } from '../http/paging'
import { problems } from '../http/problems'
import { caseAcceptor } from './accept'
import { returnCase } from './returnCase'

const batchOf = <Case extends z.ZodType>(item: Case) =>
  z.object(
    {
      cases: z
        .array(item, 'Must be a list of cases')
        .max(MAX_BATCH_CASES, `Send at most ${MAX_BATCH_CASES} cases at a time`),
    },
    'Must be a JSON object that holds `cases`',
  )

const uncheckedBatch = batchOf(z.unknown())
const idHolder = z.object({ id: z.string().max(100) })

/** The schema only describes the body: the acceptor checks each case, rules and fields together. */
const checkedByAcceptor = () => (value: unknown) => ({ value })

export const caseWriteRoutes: Routes = (app, context) => {
  const accept = caseAcceptor(context)

  app.post(
    '/cases',
    {
      config: { access: 'report' },
      validatorCompiler: checkedByAcceptor,
      schema: {
        summary: 'Notify a case or its next version; sending it again does no harm',
        body: caseSubmissionSchema,
        response: { 200: caseReceiptSchema, 201: caseReceiptSchema, 409: caseExistsSchema },
      },
    },
    async ({ body, actor, stamp }, reply) => {
      const answer = await accept(body, actor, stamp)
      return reply.code(answer.status).send(answer.body)
    },
  )

  app.post(
    '/cases/batch',
    {
      config: { access: 'report' },
      validatorCompiler: checkedByAcceptor,
      schema: {
        summary: 'What POST /cases would answer for each case, in order',
        body: batchOf(caseSubmissionSchema),
        response: { 200: batchAnswerSchema },
      },
    },
    async request => {
      const batch = uncheckedBatch.safeParse(request.body)
      if (!batch.success) throw problems.invalid(fieldErrorsOf(batch.error.issues))
      const results: BatchAnswer['results'] = []
      for (const input of batch.data.cases) {
        const { status, body } = await accept(input, request.actor, request.stamp).catch(error => {
          // The rest would each wait for the database in vain.
          if (isDatabaseAway(error)) throw error
          return reportProblem(error, request)
        })
        results.push({ id: idHolder.safeParse(input).data?.id ?? null, status, body })
      }
      return { results }
    },
  )

  app.post(
    '/cases/:id/return',
    {
      config: { access: 'review' },
      schema: {
        summary: 'Send a case back to its reporter, with a reason',
        params: idParams,
        body: caseReturnSchema,
        response: { 200: caseRecordSchema },
      },
    },
    request => returnCase(context, request, { ...request.body, ...request.params }),
  )
}
