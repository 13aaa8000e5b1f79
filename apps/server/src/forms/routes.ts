import { notificationFormSchema, pageSchema } from '@mcr/domain'
import { z } from 'zod'
import type { Routes } from '../http/api'
import { idParams } from '../http/paging'
import { problems } from '../http/problems'
import { formDownloader } from './download'
import { listForms } from './store'

export const formRoutes: Routes = (app, { db }) => {
  const download = formDownloader(db)

  app.get(
    '/forms',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'List every notification form, by category and title, in one page',
        response: { 200: pageSchema(notificationFormSchema) },
      },
    },
    async () => ({ items: await listForms(db), nextCursor: null }),
  )

  app.get(
    '/forms/:id/file',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "Download a form's PDF. Its SHA-256 is the form's fileKey",
        params: idParams,
        response: {
          200: {
            content: { 'application/pdf': { schema: z.unknown().meta({ format: 'binary' }) } },
          },
        },
      },
    },
    async ({ params }, reply) => {
      const form = await download(params.id)
      if (!form) throw problems.notFound('form')
      return reply.type('application/pdf').header('content-length', form.bytes).send(form.stream)
    },
  )
}
