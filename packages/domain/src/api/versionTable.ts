import type { CaseContent } from '../cases/content'
import { sameContent } from '../cases/contentPaths'

export interface CaseVersion {
  authorId: string
  version: number
  content: CaseContent
}

/**
 * - `create` (201) and `update` (200) store the content.
 * - `foreign` (403) reveals nothing.
 * - `repeat` (200) acknowledges an earlier send, and alone skips the link and validation checks.
 * - `conflict` (409) shows the server's copy.
 */
export type Verdict = 'create' | 'foreign' | 'update' | 'repeat' | 'conflict'

/** What a server does with a case that is sent to it. The first row that fits decides. */
export function verdictOn(sent: CaseVersion, held: CaseVersion | undefined): Verdict {
  if (!held) return 'create'
  if (held.authorId !== sent.authorId) return 'foreign'
  if (held.version === sent.version) return 'update'
  return sameContent(held.content, sent.content) ? 'repeat' : 'conflict'
}
