import { FROM_THE_START, type CaseChanges } from '@mcr/domain'
import { takeAbsence, takeReassignment } from '../cases/restore'
import { fromCopy, takeCopy } from '../cases/serverCopies'
import { succeeds } from '../mutex'
import { RECORDS } from '../store/layout'
import type { WorkspaceParts } from './host'

/** Keeps the user's own cases in step with the server. */
export interface CaseFeed {
  syncPoint(): Promise<string>
  pull(era: number): Promise<void>
  /** Takes a single page that came some other way. */
  take(page: CaseChanges): Promise<void>
  /** The server's era at the last pull since the app started. */
  era(): number | null
  /** Makes the next pull a whole one, which also removes the cases that she may no longer see. */
  startOver(): Promise<void>
  isLinked(facilityId: string): boolean
}

const WHOLE = 'whole'

export function createCaseFeed(parts: WorkspaceParts, afterPull: () => Promise<void>): CaseFeed {
  const { vault, state, cases, server, stamp } = parts
  let lastEra: number | null = null
  let starts = 0

  const syncPoint = async (): Promise<string> =>
    (await vault.read<string>(RECORDS.casesSyncPoint)) ?? FROM_THE_START

  const isLinked = (facilityId: string): boolean =>
    state.getState().user.facilities.some(({ id }) => id === facilityId)

  async function takePage(page: CaseChanges, movedOn: (id: string) => boolean): Promise<boolean> {
    const copies = new Map(page.items.map(copy => [copy.id, copy]))
    return cases.advance([...new Set([...copies.keys(), ...page.gone])], (item, id) => {
      const copy = page.gone.includes(id) ? undefined : copies.get(id)
      if (!copy) return item && takeReassignment(item, lastEra, stamp())
      if (!item) return fromCopy(copy)
      return takeCopy({ ...item, reassigned: false }, copy, stamp(), !movedOn(id))
    })
  }

  /** The phone's history may be the only copy of a case, so nothing is dropped before this. */
  async function takeAbsences(
    isAccountedFor: (id: string) => boolean,
    era: number,
  ): Promise<boolean> {
    await cases.history.loadAll()
    return cases.advance(
      cases.loaded().flatMap(({ id }) => (isAccountedFor(id) ? [] : id)),
      (item, id) =>
        item && !isAccountedFor(id) ? takeAbsence(item, { era, isLinked }, stamp()) : item,
    )
  }

  async function pull(era: number): Promise<void> {
    const began = starts
    const movedOn = cases.watchVersions()
    const listed = new Set<string>()
    let page: CaseChanges | undefined
    let allStored = true
    lastEra = era
    const since = await syncPoint()
    if (since === FROM_THE_START) await cases.history.writeMark(WHOLE)
    do {
      const cursor = page?.nextCursor ?? null
      page = await server.call((transport, token) => transport.caseChanges(token, since, cursor))
      // A download that began under other links must not bring their cases back.
      if (began !== starts) return
      for (const { id } of page.items) listed.add(id)
      if (!(await takePage(page, movedOn))) allStored = false
    } while (page.nextCursor)
    if (page.whole && !(await takeAbsences(id => listed.has(id) || movedOn(id), era)))
      allStored = false
    await finish(page, allStored && began === starts)
  }

  /** The point passes only what was stored, or a restart could miss a return. */
  async function finish({ syncPoint }: CaseChanges, allStored: boolean): Promise<void> {
    if (allStored) await succeeds(vault.write(RECORDS.casesSyncPoint, syncPoint))
    await afterPull()
  }

  return {
    pull,
    isLinked,
    era: () => lastEra,
    syncPoint,
    async take(page) {
      const began = starts
      await finish(page, (await takePage(page, () => true)) && began === starts)
    },
    async startOver() {
      starts++
      await succeeds(vault.remove([RECORDS.casesSyncPoint]))
    },
  }
}
