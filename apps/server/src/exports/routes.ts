import { dayOf } from '@mcr/domain'
import {
  downloadRequestSchema,
  fileNameOf,
  MAX_CASES_IN_DOWNLOAD,
  MEDIA_TYPES,
} from '@mcr/domain/summary'
import { PassThrough } from 'node:stream'
import { confirmPassword } from '../auth/checkPassword'
import { casesSeenBy } from '../cases/filter'
import type { Routes } from '../http/api'
import { problems } from '../http/problems'
import { OperatorError } from '../OperatorError'
import { auditDetailOf } from '../summary/auditDetail'
import { prepareLineList } from './lineList'

/** Each takes a core's time and some memory, and accepting cases comes first. */
const MOST_DOWNLOADS_AT_ONCE = 3
const RETRY_AFTER_SECONDS = 15
/** A reader who takes nothing for this long gives up her turn. */
const LONGEST_STALL_MS = 30_000
/** Without it, Excel reads a CSV file in the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff'

export const exportRoutes: Routes = (app, context) => {
  const { db, now } = context
  let underWay = 0

  app.post(
    '/cases/export',
    {
      config: { access: 'oversee' },
      schema: {
        summary: 'The counted cases of a filter, as a CSV or .xlsx file',
        body: downloadRequestSchema,
      },
    },
    async (request, reply) => {
      const { actor, body, stamp } = request
      const { type, identifiers = false, password, ...filter } = body
      if (identifiers) {
        if (!password) throw problems.invalid({ password: 'Enter your password' })
        await confirmPassword(context, request, password, 'password')
      }
      const where = await casesSeenBy(db, actor, { ...filter, counted: true })
      const detail = { ...auditDetailOf(filter), type, identifiers }
      const order = { where, type, identifiers, limit: MAX_CASES_IN_DOWNLOAD, detail }
      const write = await prepareLineList(db, order, stamp).catch((error: unknown) => {
        throw error instanceof OperatorError ? problems.invalid({ from: error.message }) : error
      })
      if (underWay >= MOST_DOWNLOADS_AT_ONCE)
        throw problems.tryLater(
          'Other downloads are under way. Try again shortly.',
          RETRY_AFTER_SECONDS,
        )

      const file = new PassThrough()
      if (type === 'csv') file.write(BYTE_ORDER_MARK)
      underWay++
      void write(file)
        .then(() => file.end())
        // That breaks the connection, so that a part is never taken for the whole.
        .catch((error: Error) => file.destroy(error))
        .finally(() => underWay--)
      reply.raw.setTimeout(LONGEST_STALL_MS, () => reply.raw.destroy())
      return reply
        .type(type === 'csv' ? `${MEDIA_TYPES.csv}; charset=utf-8` : MEDIA_TYPES.xlsx)
        .header('content-disposition', `attachment; filename="${fileNameOf(body, dayOf(now()))}"`)
        .send(file)
    },
  )
}
