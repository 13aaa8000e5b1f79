import { sameContent } from '../cases/compare'
import type { CaseContent } from '../cases/content'

/** Times here are milliseconds. */
interface CaseVersion {
  authorId: string
  version: number
  content: CaseContent
}

export interface SentVersion extends CaseVersion {
  /** The era in which the sender learned `version`. Without it, `version` is taken on trust. */
  era?: number | null
  /** The time in the sender's receipt, if that is genuine. */
  acceptedAt?: number
  resend?: boolean
}

/** Its author is whoever has the case now. */
export interface StoredVersion extends CaseVersion {
  formerAuthorIds?: string[]
  acceptedAt?: number
  /** Set while the case is returned. */
  returnedAt?: number
}

/**
 * - `create` (201) and `update` (200) store the content.
 * - `foreign` (403) reveals nothing.
 * - `propose` (403) reveals nothing either, but keeps what is new in it for an official.
 * - `repeat` (200) acknowledges an earlier send, and skips the link and validation checks.
 * - `conflict` (409) shows the server's copy.
 */
export type Verdict = 'create' | 'foreign' | 'propose' | 'update' | 'repeat' | 'conflict'

/** Above zero when the sender's receipt is later than the stored content. NaN with no receipt. */
const receiptLead = (sent: SentVersion, stored: StoredVersion): number =>
  (sent.acceptedAt ?? NaN) - (stored.acceptedAt ?? NaN)

/** After a restore, one version number can stand for two contents. */
export const versionCounts = (sent: Pick<SentVersion, 'era' | 'resend'>, era: number): boolean =>
  !sent.resend && (sent.era ?? era) === era

/** What a server does with a case that is sent to it. The first row that fits decides. */
export function verdictOn(sent: SentVersion, stored: StoredVersion | undefined, era = 0): Verdict {
  if (!stored) return 'create'
  const lead = receiptLead(sent, stored)
  if (stored.authorId !== sent.authorId)
    // A receipt shows that the case was the sender's, even if a restore lost the reassignment.
    return sent.acceptedAt || stored.formerAuthorIds?.includes(sent.authorId)
      ? 'propose'
      : 'foreign'
  const buildsOnStored = versionCounts(sent, era)
    ? stored.version === sent.version
    : lead === 0 && !sent.resend
  if (lead > 0 || buildsOnStored) return 'update'
  return sameContent(stored.content, sent.content) ? 'repeat' : 'conflict'
}

/** True when an update leaves the case returned, because its sender cannot have seen the return. */
export function returnStands(sent: SentVersion, stored: StoredVersion, era = 0): boolean {
  const { returnedAt } = stored
  if (!returnedAt || versionCounts(sent, era) || returnedAt < (sent.acceptedAt ?? 0)) return false
  return Boolean(sent.resend) || sent.version !== stored.version || returnedAt >= era
}
