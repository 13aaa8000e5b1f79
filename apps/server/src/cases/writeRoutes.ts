import {
  batchAnswerSchema,
  caseExistsSchema,
  caseSubmissionSchema,
  countField,
  fieldErrorsOf,
  handInAnswerSchema,
  MAX_BATCH_CASES,
  MAX_HAND_IN_CASES,
  orElse,
  sendAnswerSchema,
  type BatchAnswer,
} from '@mcr/domain'
import { z } from 'zod'
import { isDatabaseAway } from '../db/outage'
import type { Routes } from '../http/api'
import { BATCH_BODY_LIMIT, CASE_BODY_LIMIT } from '../http/bodyLimits'
import { reportProblem } from '../http/errorHandler'
import { problems } from '../http/problems'
import { changesAfterSend, sinceSchema } from '../sync/changesAfterSend'
import { caseAcceptor } from './accept'
import { handInTaker } from './handIn'

const batchOf = <Case extends z.ZodType>(item: Case, most = MAX_BATCH_CASES) =>
  z.object(
    {
      cases: z
        .array(item, 'Must be a list of cases')
        .max(most, `Send at most ${most} cases at a time`),
    },
    'Must be a JSON object that holds `cases`',
  )

const handInOf = <Case extends z.ZodType>(item: Case) =>
  batchOf(item, MAX_HAND_IN_CASES).extend({ leftBehind: orElse(countField(), 0) })

const uncheckedBatch = batchOf(z.unknown())
const uncheckedHandIn = handInOf(z.unknown())
const idHolder = z.object({ id: z.string().max(100) })

/** The schema only describes the body: the acceptor checks each case, rules and fields together. */
const checkedByAcceptor = () => (value: unknown) => ({ value })

function parsed<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const { data, error } = schema.safeParse(body)
  if (error) throw problems.invalid(fieldErrorsOf(error.issues))
  return data
}

export const caseWriteRoutes: Routes = (app, context) => {
  const accept = caseAcceptor(context)
  const takeHandIn = handInTaker(context.db)

  app.post(
    '/cases',
    {
      config: { access: 'report' },
      bodyLimit: CASE_BODY_LIMIT,
      validatorCompiler: checkedByAcceptor,
      schema: {
        summary: 'Notify a case or its next version; sending it again does no harm',
        body: caseSubmissionSchema.extend(sinceSchema.shape),
        response: { 200: sendAnswerSchema, 201: sendAnswerSchema, 409: caseExistsSchema },
      },
    },
    async (request, reply) => {
      const { status, body } = await accept(request.body, request.actor, request.stamp)
      // The receipt must not depend on this.
      const changes = await changesAfterSend(context, request).catch(
        error => void reportProblem(error, request),
      )
      return reply.code(status).send({ changes, ...body })
    },
  )

  app.post(
    '/cases/batch',
    {
      config: { access: 'report' },
      bodyLimit: BATCH_BODY_LIMIT,
      validatorCompiler: checkedByAcceptor,
      schema: {
        summary: 'What POST /cases would answer for each case, in order',
        body: batchOf(caseSubmissionSchema),
        response: { 200: batchAnswerSchema },
      },
    },
    async request => {
      const results: BatchAnswer['results'] = []
      for (const input of parsed(uncheckedBatch, request.body).cases) {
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
    '/cases/hand-in',
    {
      config: { access: 'suspended' },
      bodyLimit: BATCH_BODY_LIMIT,
      validatorCompiler: checkedByAcceptor,
      schema: {
        summary: "Hand in a suspended account's unsent cases, for an official to verify",
        body: handInOf(caseSubmissionSchema),
        response: { 200: handInAnswerSchema },
      },
    },
    async ({ body, actor, stamp }) => ({
      taken: await takeHandIn({ actor, stamp }, parsed(uncheckedHandIn, body)),
    }),
  )
}
