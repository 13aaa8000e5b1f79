import { healthSchema } from '@mcr/domain'
import { readInstallation } from '../db/installation'
import type { Routes } from '../http/api'

export const healthRoutes: Routes = (app, { db, now, settings }) => {
  app.get(
    '/health',
    {
      config: { access: 'anyone' },
      // Phones and load balancers ask all day.
      logLevel: 'silent',
      schema: {
        summary: 'Whether the server and its database answer',
        response: { 200: healthSchema },
      },
    },
    async () => {
      const { demoPasswordHash } = await readInstallation(db)
      return {
        status: 'ok' as const,
        time: now().toISOString(),
        demo: demoPasswordHash !== null,
        helpPhone: settings.HELP_PHONE ?? null,
      }
    },
  )
}
