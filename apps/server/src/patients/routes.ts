import {
  FROM_THE_START,
  patientChangesSchema,
  patientsFoundSchema,
  TEXT_LIMITS,
  textField,
} from '@mcr/domain'
import { z } from 'zod'
import { recordAudit } from '../audit/trail'
import type { Routes } from '../http/api'
import { changedSinceField } from '../sync/syncPoint'
import { recentPatients } from './recent'
import { searchPatients } from './search'

export const patientRoutes: Routes = (app, context) => {
  const { db } = context

  app.get(
    '/patients',
    {
      config: { access: 'report' },
      schema: {
        summary:
          'The best matches for a name, an ID, passport or folder number, or a date or year of birth',
        querystring: z.object({ q: textField(TEXT_LIMITS.search).default('') }),
        response: { 200: patientsFoundSchema },
      },
    },
    async ({ actor, query, stamp }) => {
      const found = await searchPatients(context, actor, query.q)
      await recordAudit(db, {
        ...stamp,
        action: 'patient.search',
        patientIds: found.items.map(({ id }) => id),
      })
      return found
    },
  )

  app.get(
    '/patients/recent',
    {
      config: { access: 'report' },
      schema: {
        summary: 'The latest 1,000 patients notified at the home facility in the last 90 days',
        querystring: z.object({ changedSince: changedSinceField.default(FROM_THE_START) }),
        response: { 200: patientChangesSchema },
      },
    },
    async ({ actor, query, stamp }) => {
      const changes = await recentPatients(context, actor, query.changedSince)
      await recordAudit(db, {
        ...stamp,
        action: 'patient.list',
        patientIds: changes.items.map(({ id }) => id),
      })
      return changes
    },
  )
}
