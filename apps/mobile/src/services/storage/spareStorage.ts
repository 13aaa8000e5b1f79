import type { SpareStorage } from '@mcr/offline'
import { Directory, File, Paths } from 'expo-file-system'

const UNFINISHED = 'unfinished'

const folder = (): Directory => new Directory(Paths.document, 'spare')

/** A file for each record. The records are encrypted before they get here. */
export const spareStorage: SpareStorage = {
  async keys() {
    const files = folder().exists ? folder().list() : []
    return files.map(({ name }) => name).filter(name => name !== UNFINISHED)
  },

  async read(key) {
    const file = new File(folder(), key)
    return file.exists ? file.text() : null
  },

  // Writing in place would empty the last copy first, and a full disk would then leave it so.
  async write(key, value) {
    folder().create({ idempotent: true })
    const unfinished = new File(folder(), UNFINISHED)
    unfinished.write(value)
    unfinished.moveSync(new File(folder(), key), { overwrite: true })
  },

  async remove(key) {
    const file = new File(folder(), key)
    if (file.exists) file.delete()
  },
}
