import type { User } from '@mcr/domain'
import { createStore } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'
import { openCaseStore, type Changed } from '../cases/caseStore'
import type { EventStamp } from '../cases/history'
import { isUnsent, isWaiting } from '../cases/localCase'
import { ShownError } from '../errors'
import { createSender } from '../queue/sender'
import { recoverQueue } from '../queue/trySending'
import { RECORDS } from '../store/layout'
import type { Vault } from '../store/vault'
import { latestFirst } from '../time'
import { succeeds } from '../mutex'
import type { Workspace, WorkspaceState } from '../types'
import { createCaseActions } from './caseActions'
import { createCaseFeed } from './caseFeed'
import { readUser } from './referenceStore'
import type { ServerLink, WorkspaceHost, WorkspaceParts } from './host'
import { openMetadata } from './metadata'
import { openPatientCache } from './patientCache'
import { createRefresher } from './refresher'

export type SessionFacts = Pick<WorkspaceState, 'needsSignIn' | 'unlockEndsAt'>

/** A workspace, with the controls that only its device uses. */
export interface OpenWorkspace {
  workspace: Workspace
  /** Reads what the screens need beyond the queue. */
  prepare(): Promise<void>
  takeUser(user: User): Promise<void>
  showSession(facts: SessionFacts): void
  send(): Promise<void>
  refresh(): Promise<void>
  cancelWaits(): Promise<void>
  close(): Promise<void>
}

export interface WorkspaceOptions {
  vault: Vault
  host: WorkspaceHost
  server: ServerLink
  withToken: Workspace['withToken']
  /** From a sign-in, for an account whose user is not stored yet. */
  signedInUser?: User
}

export async function openWorkspace(options: WorkspaceOptions): Promise<OpenWorkspace> {
  const { vault, host, server, withToken, signedInUser } = options
  const storedUser = await readUser(vault)
  const user = storedUser?.value ?? signedInUser
  if (!user)
    throw new ShownError('Your details on this phone cannot be read. Sign in with a connection.')

  const state = createStore<WorkspaceState>(() => ({
    user,
    reference: null,
    open: [],
    notified: null,
    notifiedIsWhole: false,
    recentConditionIds: [],
    reassigned: [],
    reach: server.connection.reach(),
    progress: null,
    refreshing: false,
    refreshError: null,
    lastSentAt: null,
    needsSignIn: false,
    unlockEndsAt: 0,
    unreadableRecords: 0,
    accessEpoch: 0,
  }))
  const cases = await openCaseStore(vault, publishCases)
  const metadata = await openMetadata(vault, ({ lastSentAt, recentConditionIds, reassigned }) =>
    state.setState({ lastSentAt, recentConditionIds, reassigned }),
  )
  const stamp = (): EventStamp => ({ userId: user.id, now: host.now(), newId: host.newId })
  let closed = false
  const isClosed = (): boolean => closed
  const parts: WorkspaceParts = { host, server, vault, state, cases, metadata, stamp, isClosed }
  const patients = openPatientCache(parts)
  const feed = createCaseFeed(parts, async () => {
    // What a restore lost has just been queued.
    void sender.run()
    if (state.getState().notified) await loadNotified()
  })
  const refresher = createRefresher({ parts, feed, patients, userTag: storedUser?.tag ?? null })
  const { refresh, takeUser, loadReference } = refresher
  const sender = createSender(parts, refresher)

  const notified = (): WorkspaceState['notified'] =>
    cases
      .loaded()
      .filter(({ status }) => status === 'submitted')
      .sort((a, b) => latestFirst(a.submittedAt ?? '', b.submittedAt ?? '') || b.order - a.order)

  async function loadNotified(): Promise<void> {
    await cases.history.loadAll()
    const marks = await Promise.all([cases.history.readMark(), vault.read(RECORDS.casesSyncPoint)])
    state.setState({ notified: notified(), notifiedIsWhole: marks.every(Boolean) })
  }

  function remindToSignIn(): void {
    const { needsSignIn } = state.getState()
    const count = needsSignIn ? cases.open().filter(isWaiting).length : 0
    if (count === metadata.read().remindedOf || (count && !server.connection.isOnline())) return
    void metadata.update({ remindedOf: count })
    if (count) host.announce({ kind: 'signInToSend', count })
  }

  function publishCases(changes: Changed[]): void {
    const open = cases.open()
    const touchesHistory = changes.some(({ before, after }) =>
      [before?.status, after?.status].includes('submitted'),
    )
    state.setState({
      open,
      ...(touchesHistory && state.getState().notified && { notified: notified() }),
    })
    const isNews = {
      failed: ({ before }: Changed) => before?.status !== 'failed',
      returned: ({ before, after }: Changed) =>
        before?.version !== after?.version || before?.era !== after?.era,
    }
    for (const kind of ['failed', 'returned'] as const)
      if (changes.some(change => change.after?.status === kind && isNews[kind](change)))
        host.announce({ kind, count: open.filter(({ status }) => status === kind).length })
    const justSent = changes.flatMap(({ before, after }) =>
      before?.status === 'submitting' && after && !isUnsent(after) ? [after] : [],
    )
    if (justSent.length) void succeeds(patients.rememberFrom(justSent))
    remindToSignIn()
  }

  await recoverQueue(parts)
  state.setState({ open: cases.open() })

  const workspace: Workspace = {
    ...createCaseActions(parts, sender, feed),
    ...patients.actions,
    state,
    withToken,
    cipher: vault.cipher,
    findCase: cases.find,
    loadNotified,
    keepUser: value => takeUser({ value, tag: null }),

    async dismissReassigned(id) {
      await metadata.update({
        reassigned: metadata.read().reassigned.filter(told => told.id !== id),
      })
    },

    async refresh() {
      if (server.connection.isOnline() || (await server.connection.check())) await refresh()
    },
  }

  return {
    workspace,
    refresh,
    send: sender.run,
    cancelWaits: sender.cancelWaits,
    takeUser: workspace.keepUser,

    async prepare() {
      await loadReference()
      state.setState({ unreadableRecords: await vault.countUnreadable() })
    },

    showSession(facts) {
      const next = { ...state.getState(), ...facts, reach: server.connection.reach() }
      if (!shallow(state.getState(), next)) state.setState(next)
      remindToSignIn()
    },

    async close() {
      closed = true
      sender.stop()
      await cases.finished()
      await vault.close()
    },
  }
}
