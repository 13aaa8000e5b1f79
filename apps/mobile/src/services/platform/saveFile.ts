import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export interface FileToSave {
  name: string
  mediaType: string
  bytes: Uint8Array
}

/** A phone's share sheet leads to chat apps, where a list of patients must not go. */
export const MAY_SAVE_IDENTIFIERS: boolean = false

/** Android ends the share while the chosen app may still be reading the file. */
const KEPT_AFTER_SHARING_MS = 60_000

const folder = (): Directory => new Directory(Paths.cache, 'downloads')
let removal: ReturnType<typeof setTimeout> | undefined

function removeDownloads(): void {
  if (folder().exists) folder().delete()
}

// The app may have been closed before the last file's time was up.
removeDownloads()

/** Hands the file to the share sheet, from which it can be saved, mailed or opened. */
export async function saveFile({ name, mediaType, bytes }: FileToSave): Promise<void> {
  clearTimeout(removal)
  removeDownloads()
  try {
    folder().create()
    const file = new File(folder(), name)
    file.write(bytes)
    await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name })
  } catch {
    throw new Error('This phone could not save or share the file')
  } finally {
    removal = setTimeout(removeDownloads, KEPT_AFTER_SHARING_MS)
  }
}
