import { publishForm, withdrawForm, type FormLabels } from '../../forms/publish'
import { listForms } from '../../forms/store'
import type { Admin } from '../session'
import { print, printColumns } from '../terminal'

export async function addForm(
  { db, stamp, stdout }: Admin,
  path: string,
  labels: FormLabels,
): Promise<void> {
  const form = await publishForm(db, { ...labels, path }, stamp)
  print(stdout, `"${form.title}" is listed under ${form.category}, at version ${form.version}.`)
}

export async function printForms({ db, stdout }: Admin): Promise<void> {
  const rows = (await listForms(db)).map(form => [form.category, form.title, form.version])
  printColumns(stdout, ['CATEGORY', 'TITLE', 'VERSION'], rows)
}

export async function removeForm({ db, stamp, stdout }: Admin, title: string): Promise<void> {
  await withdrawForm(db, title, stamp)
  print(stdout, `Removed "${title}".`)
}
