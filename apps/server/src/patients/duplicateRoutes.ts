import { duplicateProbeSchema, earlierCasesSchema } from '@mcr/domain'
import { recordAudit } from '../audit/trail'
import { idsOf } from '../cases/records'
import type { Routes } from '../http/api'
import { countCheck } from './checkLimit'
import { findDeaths, findDuplicates } from './earlierCases'

export const duplicateRoutes: Routes = (app, context) => {
  const { db } = context

  app.post(
    '/cases/duplicates',
    {
      config: { access: 'report' },
      schema: {
        summary: 'The date and reference of likely duplicates at linked facilities',
        body: duplicateProbeSchema,
        response: { 200: earlierCasesSchema },
      },
    },
    async ({ actor, body, stamp }) => {
      await countCheck(context, actor, body)
      const items = await findDuplicates(db, actor, body)
      const [died] = await findDeaths(db, actor, body)
      const shown = idsOf(died ? [...items, died] : items)
      await recordAudit(db, { ...stamp, action: 'case.checkDuplicates', ...shown })
      return {
        items: items.map(({ diagnosisDate, reference }) => ({ diagnosisDate, reference })),
        nextCursor: null,
        ...(died?.dateOfDeath && {
          death: { dateOfDeath: died.dateOfDeath, reference: died.reference },
        }),
      }
    },
  )
}
