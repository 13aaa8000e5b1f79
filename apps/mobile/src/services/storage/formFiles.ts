import { Directory, File, Paths } from 'expo-file-system'

// Not the cache folder: the system empties that when the phone runs short of room.
const folderOf = (userId: string): Directory => new Directory(Paths.document, 'forms', userId)

export async function formFileNames(userId: string): Promise<string[]> {
  const folder = folderOf(userId)
  return folder.exists ? folder.list().map(file => file.name) : []
}

export async function readFormFile(userId: string, name: string): Promise<string | undefined> {
  const file = new File(folderOf(userId), name)
  return file.exists ? file.text() : undefined
}

/** The text gets its name only once it is whole, so a full disk or a kill leaves no half file. */
export async function writeFormFile(userId: string, name: string, text: string): Promise<void> {
  const folder = folderOf(userId)
  folder.create({ intermediates: true, idempotent: true })
  const unfinished = new File(folder, 'unfinished')
  unfinished.write(text)
  unfinished.moveSync(new File(folder, name), { overwrite: true })
}

export async function removeFormFile(userId: string, name: string): Promise<void> {
  const file = new File(folderOf(userId), name)
  if (file.exists) file.delete()
}
