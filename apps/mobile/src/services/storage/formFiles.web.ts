import { createStore, del, get, keys, set } from 'idb-keyval'

const files = createStore('mcr-forms', 'files')

export async function formFileNames(userId: string): Promise<string[]> {
  const paths = await keys<[string, string]>(files)
  return paths.filter(([owner]) => owner === userId).map(([, name]) => name)
}

export const readFormFile = (userId: string, name: string): Promise<string | undefined> =>
  get([userId, name], files)

export const writeFormFile = (userId: string, name: string, text: string): Promise<void> =>
  set([userId, name], text, files)

export const removeFormFile = (userId: string, name: string): Promise<void> =>
  del([userId, name], files)
