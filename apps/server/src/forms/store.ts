import { createHash } from 'node:crypto'
import { foldCompact, type NotificationForm } from '@mcr/domain'
import { eq, sql, type SQL } from 'drizzle-orm'
import type { Db } from '../db/connection'
import { forms } from '../db/schema'
import { OperatorError } from '../OperatorError'

export interface FormUpload {
  title: string
  category?: string
  version?: string
  file: Buffer
}

const DEFAULT_CATEGORY = 'General'
const { id, title, category, fileKey, version } = forms

export const titled = (typed: string): SQL => sql`lower(${title}) = lower(${typed})`

export const listForms = (db: Db, where?: SQL): Promise<NotificationForm[]> =>
  db
    .select({ id, title, category, fileKey, version })
    .from(forms)
    .where(where)
    .orderBy(category, title)

/** Phones keep a form by its version, so a changed file must bring a new one. */
function versionOf(upload: FormUpload, key: string, stored: NotificationForm | undefined): string {
  if (stored?.fileKey === key) return upload.version ?? stored.version
  if (upload.version === undefined) {
    const number = Number(stored?.version ?? 0)
    if (Number.isSafeInteger(number)) return String(number + 1)
  } else if (upload.version !== stored?.version) return upload.version
  throw new OperatorError(
    `"${upload.title}" is at version ${stored?.version}, and this file differs. Give a new --version.`,
  )
}

/** A category that another form has keeps its spelling, so that they are listed together. */
function categoryOf(typed: string, others: NotificationForm[]): string {
  return others.find(form => foldCompact(form.category) === foldCompact(typed))?.category ?? typed
}

/** Adds a form, or replaces the one with the same title. */
export async function storeForm(db: Db, upload: FormUpload): Promise<Omit<NotificationForm, 'id'>> {
  const [stored] = await listForms(db, titled(upload.title))
  const others = (await listForms(db)).filter(form => form.id !== stored?.id)
  const key = createHash('sha256').update(upload.file).digest('hex')
  const form = {
    title: upload.title,
    category: categoryOf(upload.category ?? stored?.category ?? DEFAULT_CATEGORY, others),
    version: versionOf(upload, key, stored),
    fileKey: key,
  }
  const row = { ...form, file: upload.file }
  await (stored ? db.update(forms).set(row).where(eq(id, stored.id)) : db.insert(forms).values(row))
  return form
}
