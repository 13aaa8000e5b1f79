import { notificationFormSchema, pageSchema } from '@mcr/domain'
import { eq } from 'drizzle-orm'
import { z } from 'zod'
import { forms } from '../db/schema'
import type { Routes } from '../http/api'
import { idParams } from '../http/paging'
import { problems } from '../http/problems'
import { listForms } from './store'

export const formRoutes: Routes = (app, { db }) => {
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
      const [form] = await db
        .select({ file: forms.file })
        .from(forms)
        .where(eq(forms.id, params.id))
      if (!form) throw problems.notFound('form')
      return reply.type('application/pdf').send(form.file)
    },
  )
}
