import { referenceSchema } from '@mcr/domain'
import { z } from 'zod'
import { digest } from '../digest'
import type { Routes } from '../http/api'
import type { Settings } from '../settings'
import type { Catalogue } from './catalogue'

export const referenceTagOf = ({ tag }: Catalogue, { NOTIFY_PHONE }: Settings): string =>
  digest([tag, NOTIFY_PHONE])

export const referenceRoutes: Routes = (app, { settings }) => {
  app.get(
    '/reference',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Conditions, facilities and roles; send If-None-Match to skip an unchanged copy',
        response: { 200: referenceSchema, 304: z.undefined() },
      },
    },
    async ({ actor: { catalogue }, headers }, reply) => {
      const tag = referenceTagOf(catalogue, settings)
      reply.header('etag', `W/"${tag}"`)
      if (headers['if-none-match']?.includes(tag)) return reply.code(304).send(undefined)
      return reply.send({
        conditions: [...catalogue.conditions.values()],
        facilities: [...catalogue.facilities.values()],
        roles: [...catalogue.roles.values()],
        notifyPhone: settings.NOTIFY_PHONE ?? null,
      })
    },
  )
}
