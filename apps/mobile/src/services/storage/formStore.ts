import type { NotificationForm } from '@mcr/domain'
import type { Cipher } from '@mcr/offline'
import { formFileNames, readFormFile, removeFormFile, writeFormFile } from './formFiles'

export type StoredForm = 'current' | 'older' | 'none'

export interface StoredForms {
  /** Null until a list has been kept. */
  forms: NotificationForm[] | null
  copyOf(form: NotificationForm): StoredForm
}

/** One user's encrypted copies of the form list and of the forms they have opened, as base64. */
export interface FormStore {
  contents(): Promise<StoredForms>
  /** Also removes the copies of forms that were withdrawn. */
  keepList(forms: NotificationForm[]): Promise<void>
  currentCopy(form: NotificationForm): Promise<string | null>
  olderCopy(form: NotificationForm): Promise<string | null>
  /** Older versions go only once this one is stored. */
  keepCopy(form: NotificationForm, pdf: string): Promise<void>
}

const LIST = 'list'

const nameOf = (form: NotificationForm): string => `${form.id}.${form.fileKey}`

const isCopyOf = (form: NotificationForm, name: string): boolean => name.startsWith(`${form.id}.`)

const isOlderCopyOf = (form: NotificationForm, name: string): boolean =>
  isCopyOf(form, name) && name !== nameOf(form)

async function removeWhere(userId: string, unwanted: (name: string) => boolean): Promise<void> {
  const names = await formFileNames(userId)
  await Promise.all(names.filter(unwanted).map(name => removeFormFile(userId, name)))
}

export const forgetForms = (userId: string): Promise<void> => removeWhere(userId, () => true)

export function formStoreOf(userId: string, cipher: Cipher): FormStore {
  async function write(name: string, text: string): Promise<void> {
    await writeFormFile(userId, name, await cipher.seal(text, name))
  }

  async function read(name: string): Promise<string | null> {
    const sealed = await readFormFile(userId, name)
    if (sealed === undefined) return null
    // Damaged, or sealed under a key that is gone. The server has it, so it is fetched afresh.
    return cipher.open(sealed, name).catch(() => removeFormFile(userId, name).then(() => null))
  }

  return {
    async contents() {
      const [list, names] = await Promise.all([read(LIST), formFileNames(userId)])
      return {
        forms: list === null ? null : JSON.parse(list),
        copyOf(form) {
          if (names.includes(nameOf(form))) return 'current'
          return names.some(name => isCopyOf(form, name)) ? 'older' : 'none'
        },
      }
    },
    async keepList(forms) {
      await write(LIST, JSON.stringify(forms))
      await removeWhere(userId, name => name !== LIST && !forms.some(form => isCopyOf(form, name)))
    },
    currentCopy: form => read(nameOf(form)),
    async olderCopy(form) {
      const older = (await formFileNames(userId)).find(name => isOlderCopyOf(form, name))
      return older === undefined ? null : read(older)
    },
    async keepCopy(form, pdf) {
      await write(nameOf(form), pdf)
      await removeWhere(userId, name => isOlderCopyOf(form, name))
    },
  }
}
