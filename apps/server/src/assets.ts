import { fileURLToPath } from 'node:url'

// These folders sit one level above this file, both in the source tree and in the bundle.
const beside = (folder: string): string => fileURLToPath(new URL(`../${folder}`, import.meta.url))

export const MIGRATIONS_DIR = beside('migrations')
export const DATA_FILES_DIR = beside('data')
export const WEB_DIR = beside('web')
