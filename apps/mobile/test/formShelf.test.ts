import { Directory, File, Paths } from 'expo-file-system'
import { cryptography } from '@/services/storage/cryptography'
import { forgetForms, formShelfOf } from '@/services/storage/formShelf'

const FORM = { id: 'f1', title: 'Case form', category: 'Forms', version: '1', fileKey: 'aaa' }
const REVISED = { ...FORM, version: '2', fileKey: 'bbb' }

async function newUser() {
  const id = cryptography.newId()
  const shelf = formShelfOf(id, await cryptography.cipherFor(await cryptography.newKey()))
  await shelf.keepList([FORM])
  await shelf.keepCopy(FORM, 'first edition')
  const files = () => new Directory(Paths.document, 'forms', id).list() as File[]
  return { id, shelf, files }
}

afterEach(() => jest.restoreAllMocks())

test('the list and an opened form are read back, and are unreadable on the disk', async () => {
  const { shelf, files } = await newUser()
  expect((await shelf.contents()).forms).toEqual([FORM])
  expect(await shelf.currentCopy(FORM)).toBe('first edition')
  expect(files()).toHaveLength(2)
  for (const file of files()) expect(atob(file.textSync())).not.toMatch(/edition|Case form/)
})

test('an older version stays until the new one is wholly written', async () => {
  const { shelf } = await newUser()
  const { write } = File.prototype
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File, text) {
    write.call(this, text.slice(0, 10))
    throw new Error('No space left on device')
  })
  await expect(shelf.keepCopy(REVISED, 'second edition')).rejects.toThrow('No space')
  expect((await shelf.contents()).copyOf(REVISED)).toBe('older')
  expect(await shelf.olderCopy(REVISED)).toBe('first edition')

  await shelf.keepCopy(REVISED, 'second edition')
  expect(await shelf.currentCopy(REVISED)).toBe('second edition')
  expect(await shelf.olderCopy(REVISED)).toBeNull()
})

test('a damaged copy counts as never opened', async () => {
  const { shelf, files } = await newUser()
  files()
    .find(file => file.name.startsWith(FORM.id))!
    .write('damaged')
  expect(await shelf.currentCopy(FORM)).toBeNull()
  expect((await shelf.contents()).copyOf(FORM)).toBe('none')
})

test('a withdrawn form leaves the phone', async () => {
  const { shelf } = await newUser()
  await shelf.keepList([])
  expect(await shelf.currentCopy(FORM)).toBeNull()
})

test('a wipe removes that user’s forms alone', async () => {
  const [wiped, colleague] = [await newUser(), await newUser()]
  await forgetForms(wiped.id)
  expect(wiped.files()).toEqual([])
  expect(await colleague.shelf.currentCopy(FORM)).toBe('first edition')
})
