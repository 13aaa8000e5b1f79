import { Directory, File, Paths } from 'expo-file-system'
import { cryptography } from '@/services/storage/cryptography'
import { forgetForms, formStoreOf } from '@/services/storage/formStore'

const FORM = { id: 'f1', title: 'Case form', category: 'Forms', version: '1', fileKey: 'aaa' }
const REVISED = { ...FORM, version: '2', fileKey: 'bbb' }

async function newUser() {
  const id = cryptography.newId()
  const formStore = formStoreOf(id, await cryptography.cipherFor(await cryptography.newKey()))
  await formStore.keepList([FORM])
  await formStore.keepCopy(FORM, 'first edition')
  const files = () => new Directory(Paths.document, 'forms', id).list() as File[]
  return { id, formStore, files }
}

afterEach(() => jest.restoreAllMocks())

test('the list and an opened form are read back, and are unreadable on the disk', async () => {
  const { formStore, files } = await newUser()
  expect((await formStore.contents()).forms).toEqual([FORM])
  expect(await formStore.currentCopy(FORM)).toBe('first edition')
  expect(files()).toHaveLength(2)
  for (const file of files()) expect(atob(file.textSync())).not.toMatch(/edition|Case form/)
})

test('an older version stays until the new one is wholly written', async () => {
  const { formStore } = await newUser()
  const { write } = File.prototype
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File, text) {
    write.call(this, text.slice(0, 10))
    throw new Error('No space left on device')
  })
  await expect(formStore.keepCopy(REVISED, 'second edition')).rejects.toThrow('No space')
  expect((await formStore.contents()).copyOf(REVISED)).toBe('older')
  expect(await formStore.olderCopy(REVISED)).toBe('first edition')

  await formStore.keepCopy(REVISED, 'second edition')
  expect(await formStore.currentCopy(REVISED)).toBe('second edition')
  expect(await formStore.olderCopy(REVISED)).toBeNull()
})

test('a damaged copy counts as never opened', async () => {
  const { formStore, files } = await newUser()
  files()
    .find(file => file.name.startsWith(FORM.id))!
    .write('damaged')
  expect(await formStore.currentCopy(FORM)).toBeNull()
  expect((await formStore.contents()).copyOf(FORM)).toBe('none')
})

test('a withdrawn form leaves the phone', async () => {
  const { formStore } = await newUser()
  await formStore.keepList([])
  expect(await formStore.currentCopy(FORM)).toBeNull()
})

test('a wipe removes that user’s forms alone', async () => {
  const [wiped, colleague] = [await newUser(), await newUser()]
  await forgetForms(wiped.id)
  expect(wiped.files()).toEqual([])
  expect(await colleague.formStore.currentCopy(FORM)).toBe('first edition')
})
