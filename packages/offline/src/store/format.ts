import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate'
import { MIGRATIONS } from './migrations'

export const STORE_FORMAT = MIGRATIONS.length + 1

const DEFLATE_FROM_LENGTH = 4096
const DEFLATED = 'z'
const NOT_ASCII = /[\u0080-\uffff]/g

// ASCII text turns into bytes and back without a TextDecoder, which is slow on Hermes.
const escaped = (character: string): string =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`

export function encodeRecord(value: unknown): string {
  const json = JSON.stringify({ format: STORE_FORMAT, value }).replace(NOT_ASCII, escaped)
  if (json.length < DEFLATE_FROM_LENGTH) return json
  return DEFLATED + btoa(strFromU8(deflateSync(strToU8(json, true), { level: 3 }), true))
}

/**
 * Each record carries its own format and is upgraded as it is read. An upgrade thus rewrites
 * nothing, and no crash can leave a store half way through one.
 */
export function decodeRecord(name: string, text: string): unknown {
  const json = text.startsWith(DEFLATED)
    ? strFromU8(inflateSync(strToU8(atob(text.slice(1)), true)), true)
    : text
  const { format, value } = JSON.parse(json) as { format: number; value: unknown }
  if (format > STORE_FORMAT) throw new Error(`Format ${format} is too new`)
  return MIGRATIONS.slice(format - 1).reduce((record, migrate) => migrate(name, record), value)
}
