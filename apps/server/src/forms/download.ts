import { Readable } from 'node:stream'
import { eq, sql } from 'drizzle-orm'
import { LRUCache } from 'lru-cache'
import pLimit from 'p-limit'
import type { Db } from '../db/connection'
import { forms } from '../db/schema'

const PIECE_BYTES = 256 * 1024
/** Room for the largest form, since a new version is fetched by many phones at once. */
const CACHED_PIECES = 96

export interface Download {
  bytes: number
  stream: Readable
}

/**
 * Sends forms in pieces, which all downloads share. They are read on one database connection at a
 * time, so however many phones ask, cases still have the others.
 */
export function formDownloader(db: Db): (id: string) => Promise<Download | undefined> {
  const inTurn = pLimit(1)

  async function readPiece(fileKey: string, start: number): Promise<Buffer> {
    const piece = sql`substring(${forms.file} from ${start + 1}::int for ${PIECE_BYTES}::int)`
    const [form] = await db
      .select({ piece: piece.mapWith(forms.file) })
      .from(forms)
      .where(eq(forms.fileKey, fileKey))
      .limit(1)
    if (!form) throw new Error('The form was replaced during a download')
    return form.piece
  }

  const pieces = new LRUCache<string, Buffer, [fileKey: string, start: number]>({
    max: CACHED_PIECES,
    // Else a piece that is evicted while it is being read would fail its downloads.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => inTurn(readPiece, ...context),
  })

  async function* piecesOf(fileKey: string, bytes: number): AsyncGenerator<Buffer> {
    for (let start = 0; start < bytes; start += PIECE_BYTES)
      yield pieces.forceFetch(`${fileKey}/${start}`, { context: [fileKey, start] })
  }

  return async id => {
    const [form] = await db
      .select({ fileKey: forms.fileKey, bytes: sql<number>`octet_length(${forms.file})` })
      .from(forms)
      .where(eq(forms.id, id))
    if (!form) return undefined
    const { fileKey, bytes } = form
    return { bytes, stream: Readable.from(piecesOf(fileKey, bytes), { objectMode: false }) }
  }
}
