import type { CaseStore } from '../cases/caseStore'
import { canTakeBack, isWaiting, type LocalCase, type Send } from '../cases/localCase'
import { takeWaitingCopy } from '../cases/serverCopies'
import { succeeds } from '../mutex'
import { RECORDS } from '../store/layout'
import type { SyncPoints } from '../transport/transport'
import type { CaseFeed } from '../workspace/caseFeed'
import type { WorkspaceParts } from '../workspace/host'
import { deliver } from './deliver'
import { beginSend, requeue, settle, type Outcome } from './outcomes'
import { nextSendOf, submissionOf } from './submission'

interface Try {
  item: LocalCase
  send: Send
}

/** A case may have been taken back, or settled by a refresh, since it was chosen. */
export const changeWaiting = (
  cases: CaseStore,
  ids: string[],
  change: (item: LocalCase) => LocalCase,
): Promise<boolean> => cases.advance(ids, item => (item && isWaiting(item) ? change(item) : item))

/** Puts right the tries that the app's last run left half done, or could not store. */
export async function recoverQueue({ cases, vault, stamp }: WorkspaceParts): Promise<void> {
  const triesWereStored = await vault.read(RECORDS.triesStored)
  const endTry = (item: LocalCase): LocalCase =>
    item.status === 'submitting'
      ? takeWaitingCopy(
          requeue(item, 'The app closed while sending', stamp()),
          item.serverCopy,
          stamp(),
        )
      : item
  const distrust = (item: LocalCase): LocalCase =>
    triesWereStored || !canTakeBack(item)
      ? item
      : { ...item, sends: item.sends.map(send => ({ ...send, mayHaveArrived: true })) }
  const stored = await cases.advance(
    cases.open().map(({ id }) => id),
    item => item && distrust(endTry(item)),
  )
  if (stored && !triesWereStored) await succeeds(vault.write(RECORDS.triesStored, true))
}

async function begin({ cases, vault, stamp }: WorkspaceParts, ids: string[]): Promise<Try[]> {
  const tries = new Map<string, Try>()
  const stored = await changeWaiting(cases, ids, waiting => {
    const send = nextSendOf(waiting)
    if (!send) throw new Error('A case was queued without its content')
    const item = beginSend(waiting, send, stamp())
    tries.set(item.id, { item, send })
    return item
  })
  // A full phone still sends. Removing needs no space, and rules out Take back after a restart.
  if (!stored) await succeeds(vault.remove([RECORDS.triesStored]))
  return ids.flatMap(id => tries.get(id) ?? [])
}

function eraOf(outcome: Outcome): number | undefined {
  if (outcome.kind === 'accepted') return outcome.receipt.era
  return outcome.kind === 'conflict' ? outcome.copy.era : undefined
}

/** One request: stores that these cases are being tried, sends them, and stores each outcome. */
export async function trySending(
  parts: WorkspaceParts,
  feed: CaseFeed,
  ids: string[],
  since?: SyncPoints,
): Promise<Map<string, Outcome>> {
  const { cases, server, metadata, stamp } = parts
  const tries = await begin(parts, ids)
  const eraAtStart = feed.era()
  const submissions = tries.map(({ item, send }) => submissionOf(item, send))
  const answers = await deliver(submissions, server, since)
  if (parts.isClosed()) return new Map()

  // An answer from before a restore that the phone has since heard of promises nothing.
  const isOutdated = (answer: Outcome): boolean =>
    feed.era() !== eraAtStart && feed.era() !== (eraOf(answer) ?? feed.era())
  const outdated: Outcome = { kind: 'interrupted', reason: 'The server was restored from a backup' }
  const ended = tries.flatMap(({ item: { id, reference }, send }, at) => {
    const answer = answers[at]
    return answer ? { id, reference, send, outcome: isOutdated(answer) ? outdated : answer } : []
  })

  // Before a reassigned case leaves the phone, so that a crash cannot lose the notice.
  for (const { id, reference, send, outcome } of ended) {
    if (outcome.kind !== 'reassigned' || (send.resend && !outcome.proposed)) continue
    const others = metadata.read().reassigned.filter(notice => notice.id !== id)
    await metadata.update({
      reassigned: [...others, { id, reference, proposed: outcome.proposed }],
    })
  }
  // The feed may have passed a case that was given back to her, or one that she may no longer see.
  const needsWholeFeed = ended.some(
    ({ send, outcome }) =>
      outcome.kind === 'reassigned' || (send.resend && !feed.isLinked(send.content.facilityId)),
  )
  await changeWaiting(cases, ids, item => {
    const tried = ended.find(({ id }) => id === item.id)
    return tried ? settle(item, tried.send, tried.outcome, stamp()) : item
  })
  if (needsWholeFeed) await feed.startOver()
  return new Map(ended.map(({ id, outcome }) => [id, outcome]))
}
