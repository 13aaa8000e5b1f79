import type { FileToSave } from './saveFile'

export const MAY_SAVE_IDENTIFIERS = true

/** The browser may first ask where to save, and reads the address only then. */
const ADDRESS_LIFE_MS = 60_000

export async function saveFile({ name, mediaType, bytes }: FileToSave): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mediaType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS)
}
