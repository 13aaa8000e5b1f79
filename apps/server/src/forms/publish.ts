import { basename } from 'node:path'
import { requiredTextField, TEXT_LIMITS, type NotificationForm } from '@mcr/domain'
import { auditedChange } from '../audit/auditedChange'
import type { Stamp } from '../audit/trail'
import { checked } from '../checked'
import type { Db } from '../db/connection'
import { forms } from '../db/schema'
import { OperatorError } from '../OperatorError'
import { readPdf } from './readPdf'
import { storeForm, titled } from './store'

export type FormLabels = Partial<Pick<NotificationForm, 'title' | 'category' | 'version'>>

const labelRule = requiredTextField(TEXT_LIMITS.shortText, 'Must not be empty')

export async function publishForm(
  db: Db,
  { path, ...labels }: FormLabels & { path: string },
  stamp: Stamp,
): Promise<Omit<NotificationForm, 'id'>> {
  const nameOfFile = basename(path)
    .replace(/\.pdf$/i, '')
    .replaceAll('_', ' ')
  const upload = {
    file: await readPdf(path),
    title: checked('Title', labelRule, labels.title ?? nameOfFile),
    category: checked('Category', labelRule.optional(), labels.category),
    version: checked('Version', labelRule.optional(), labels.version),
  }
  const detail = { title: upload.title, file: basename(path) }
  return auditedChange(db, { ...stamp, action: 'form.added', detail }, tx => storeForm(tx, upload))
}

export const withdrawForm = (db: Db, title: string, stamp: Stamp): Promise<void> =>
  auditedChange(db, { ...stamp, action: 'form.removed', detail: { title } }, async tx => {
    const removed = await tx.delete(forms).where(titled(title)).returning({ id: forms.id })
    if (!removed.length)
      throw new OperatorError(`No form has the title "${title}". See \`mcr forms list\``)
  })
