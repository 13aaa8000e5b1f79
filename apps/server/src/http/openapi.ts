import swagger from '@fastify/swagger'
import { problemSchema } from '@mcr/domain'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import type { Api } from './api'

/** Describes every route that is added after it. */
export async function describeRoutes(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Medical Case Reporting', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, ...rest }) =>
      jsonSchemaTransform({
        ...rest,
        schema: {
          ...schema,
          security: rest.route.config?.access === 'anyone' ? [] : [{ token: [] }],
          response: { default: problemSchema, ...(schema?.response as object | undefined) },
        },
      }),
  })
  app.get(
    '/openapi.json',
    { config: { access: 'anyone' }, schema: { summary: 'This description' } },
    () => app.swagger(),
  )
}
