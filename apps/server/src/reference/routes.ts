import { referenceSchema, type Reference } from '@mcr/domain'
import type { FastifyTypeProviderDefault } from 'fastify'
import { z } from 'zod'
import { digest } from '../digest'
import type { Routes } from '../http/api'
import type { Settings } from '../settings'
import type { ReferenceData } from './referenceData'

export const referenceTagOf = ({ tag }: ReferenceData, { NOTIFY_PHONE }: Settings): string =>
  digest([tag, NOTIFY_PHONE])

const referenceOf = (
  { conditions, facilities, roles }: ReferenceData,
  settings: Settings,
): Reference =>
  referenceSchema.parse({
    conditions: [...conditions.values()],
    facilities: [...facilities.values()],
    roles: [...roles.values()],
    notifyPhone: settings.NOTIFY_PHONE ?? null,
  })

export const referenceRoutes: Routes = (app, { settings }) => {
  // A whole country's is 2 MB, and every phone asks for it after a change.
  let written: { tag: string; json: Buffer } | undefined

  app.withTypeProvider<FastifyTypeProviderDefault>().get<{ Querystring: { facilities?: string } }>(
    '/reference',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Conditions, facilities and roles; send If-None-Match to skip an unchanged copy',
        querystring: z.object({
          facilities: z
            .enum(['true', 'false'], 'Must be true or false')
            .optional()
            .describe('`false` leaves the long list of facilities empty'),
        }),
        response: { 200: referenceSchema, 304: z.undefined() },
      },
    },
    async ({ actor: { referenceData }, headers, query }, reply) => {
      if (query.facilities === 'false')
        return referenceOf({ ...referenceData, facilities: new Map() }, settings)
      const tag = referenceTagOf(referenceData, settings)
      reply.header('etag', `W/"${tag}"`)
      if (headers['if-none-match']?.includes(tag)) return reply.code(304).send()
      if (written?.tag !== tag)
        written = { tag, json: Buffer.from(JSON.stringify(referenceOf(referenceData, settings))) }
      return reply.type('application/json; charset=utf-8').send(written.json)
    },
  )
}
