import Fastify from 'fastify'
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod'
import { guardRoutes } from './access/guard'
import { authRoutes } from './auth/routes'
import { readTokens } from './auth/tokens'
import type { Context } from './context'
import { readInstallation } from './db/installation'
import type { Api, Routes } from './http/api'
import { answerWithProblem, MAX_BODY_BYTES } from './http/errorHandler'
import { loggerOptions, type LogOptions } from './http/logging'
import { problems } from './http/problems'
import { catalogueCache, type Catalogue } from './reference/catalogue'

declare module 'fastify' {
  interface FastifyInstance {
    catalogueAt(tag: string): Promise<Catalogue>
  }
}

const RESOURCES: Routes[] = [authRoutes]

export async function buildApp(context: Context, log: LogOptions): Promise<Api> {
  const { signingSecret } = await readInstallation(context.db)
  const app: Api = Fastify({
    logger: loggerOptions(log),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: context.settings.TRUST_PROXY,
    frameworkErrors: answerWithProblem,
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(answerWithProblem)
  app.setNotFoundHandler(() => {
    throw problems.notFound('address')
  })
  app.decorate('catalogueAt', catalogueCache(context.db))

  await readTokens(app, signingSecret)
  guardRoutes(app, context)
  for (const addRoutes of RESOURCES) addRoutes(app, context)
  return app
}
