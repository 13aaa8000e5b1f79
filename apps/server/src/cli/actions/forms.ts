import { basename } from 'node:path'
import { requiredTextField, TEXT_LIMITS } from '@mcr/domain'
import { print, printColumns } from '../terminal'
import { forms } from '../../db/schema'
import { listForms, storeForm, titled } from '../../forms/store'
import { OperatorError } from '../../OperatorError'
import { checked } from '../../checked'
import { readWithinLimit } from '../../readWithinLimit'
import { auditedChange, type Admin } from '../../admin/session'

const MAX_FORM_MB = 20
/** How far from each end of the file PDF readers look for its marks. */
const MARK_REACH = 1024

const labelRule = requiredTextField(TEXT_LIMITS.shortText, 'Must not be empty')

async function readPdf(path: string): Promise<Buffer> {
  const file = await readWithinLimit(path, MAX_FORM_MB)
  if (!file.subarray(0, MARK_REACH).includes('%PDF-'))
    throw new OperatorError(`${path} is not a PDF.`)
  if (!file.subarray(-MARK_REACH).includes('%%EOF'))
    throw new OperatorError(`${path} is cut short. Download or save it again.`)
  return file
}

export async function addForm(
  { db, stdout }: Admin,
  path: string,
  options: { title?: string; category?: string; version?: string },
): Promise<void> {
  const nameOfFile = basename(path)
    .replace(/\.pdf$/i, '')
    .replaceAll('_', ' ')
  const upload = {
    file: await readPdf(path),
    title: checked('Title', labelRule, options.title ?? nameOfFile),
    category: checked('Category', labelRule.optional(), options.category),
    version: checked('Version', labelRule.optional(), options.version),
  }
  const detail = { title: upload.title, file: basename(path) }
  const form = await auditedChange(db, 'form.added', detail, tx => storeForm(tx, upload))
  print(stdout, `"${form.title}" is listed under ${form.category}, at version ${form.version}.`)
}

export async function printForms({ db, stdout }: Admin): Promise<void> {
  const rows = (await listForms(db)).map(form => [form.category, form.title, form.version])
  printColumns(stdout, ['CATEGORY', 'TITLE', 'VERSION'], rows)
}

export async function removeForm({ db, stdout }: Admin, title: string): Promise<void> {
  if (!(await db.$count(forms, titled(title))))
    throw new OperatorError(`No form has the title "${title}". See \`mcr forms list\``)
  await auditedChange(db, 'form.removed', { title }, async tx =>
    tx.delete(forms).where(titled(title)),
  )
  print(stdout, `Removed "${title}".`)
}
