import compress from '@fastify/compress'
import Fastify from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'
import { existsSync } from 'node:fs'
import type { ZodType } from 'zod'
import { guardRoutes } from './access/guard'
import { WEB_DIR } from './assets'
import { authRoutes } from './auth/routes'
import { readTokens } from './auth/tokens'
import { caseDecisionRoutes } from './cases/decisionRoutes'
import { caseReadRoutes } from './cases/readRoutes'
import { caseWriteRoutes } from './cases/writeRoutes'
import type { Context } from './context'
import { readInstallation } from './db/installation'
import { exportRoutes } from './exports/routes'
import { formRoutes } from './forms/routes'
import { healthRoutes } from './health/routes'
import type { Api, Routes } from './http/api'
import { limitBodies, USUAL_BODY_LIMIT } from './http/bodyLimits'
import { answerWithProblem } from './http/errorHandler'
import { sendApiHeaders } from './http/headers'
import { logging, type LogOptions } from './http/logging'
import { describeRoutes } from './http/openapi'
import { problems } from './http/problems'
import { limitRate } from './http/rateLimit'
import { meRoutes } from './me/routes'
import { patientRoutes } from './patients/routes'
import { referenceDataCache, type ReferenceData } from './reference/referenceData'
import { referenceRoutes } from './reference/routes'
import { requestRoutes } from './requests/routes'
import { staffRoutes } from './staff/routes'
import { summaryRoutes } from './summary/routes'
import { syncRoutes } from './sync/routes'
import { webRoutes } from './web/routes'

declare module 'fastify' {
  interface FastifyInstance {
    referenceDataAt(tag: string): Promise<ReferenceData>
  }
}

const RESOURCES: Routes[] = [
  healthRoutes,
  syncRoutes,
  authRoutes,
  meRoutes,
  referenceRoutes,
  patientRoutes,
  caseReadRoutes,
  caseWriteRoutes,
  caseDecisionRoutes,
  summaryRoutes,
  exportRoutes,
  requestRoutes,
  staffRoutes,
  formRoutes,
]

/** Long enough for a full batch on a slow link. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000

export async function buildApp(context: Context, log: LogOptions, webRoot = WEB_DIR): Promise<Api> {
  const { db, settings } = context
  const { signingSecret } = await readInstallation(db)
  const app: Api = Fastify({
    ...logging(log),
    bodyLimit: USUAL_BODY_LIMIT,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: settings.TRUST_PROXY,
    // Fastify's own 503 has a body that a phone would take for a stranger's.
    return503OnClosing: false,
    frameworkErrors: answerWithProblem,
  })
  app.setValidatorCompiler(validatorCompiler)
  // The type provider's own runs schemas backwards, which zod cannot compile.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      answer =>
        JSON.stringify(schema.parse(answer)),
  )
  app.setErrorHandler(answerWithProblem)
  app.setNotFoundHandler(() => {
    throw problems.notFound('address')
  })
  app.decorate('referenceDataAt', referenceDataCache(db))

  sendApiHeaders(app)
  await readTokens(app, signingSecret)
  await limitRate(app, settings.RATE_LIMIT)
  guardRoutes(app, context)
  limitBodies(app)
  await app.register(compress, {
    threshold: 512,
    // Up to a page of cases, compressing at once is quicker than setting up a stream.
    syncThreshold: 128 * 1024,
    globalDecompression: false,
  })

  await describeRoutes(app)
  for (const addRoutes of RESOURCES) addRoutes(app, context)
  // Only a build has the web app.
  if (existsSync(webRoot)) await app.register(webRoutes, { root: webRoot })
  return app
}
