import { shallow } from 'zustand/vanilla/shallow'
import { createStore } from 'zustand/vanilla'
import { ShownError, StorageError } from '../errors'
import { MINUTE } from '../time'
import { createMutex, ignore, succeeds } from '../mutex'
import type { Device, DeviceOptions, DeviceState } from './types'
import type { OpenWorkspace } from '../workspace/openWorkspace'
import { closeAccount, openAccount } from './accounts'
import { createConnection } from './connection'
import { newAccount, NOT_STARTED, type DeviceContext, type DeviceFacts } from './context'
import { deviceStateOf, sessionFactsOf } from './deviceState'
import { createAuthFlows } from './authFlows'
import { openKeychain } from './keychain'
import { createSlots } from './slots'
import { createTimekeeper, timeIn } from './timekeeper'

const LOCK_AFTER_AWAY = 5 * MINUTE
const REFRESH_EVERY = MINUTE
const KEY_LOST =
  'Some cases on this phone cannot be read, because their key is gone. Sign in to carry on, and enter again any case that was not sent.'
const STORAGE_UNREADABLE = 'The storage on this phone cannot be read. Restart the app.'

export function createDevice(options: DeviceOptions): Device {
  const { clock, transport } = options
  const mutex = createMutex()
  const keychain = openKeychain(options.secrets)
  const slots = createSlots(options, keychain)
  const time = createTimekeeper(clock, keychain, () => update())
  const connection = createConnection({
    clock,
    health: () => time.learnFrom(transport.health(), timeIn),
    onHealth({ demo }) {
      if (demo !== facts.demo) void succeeds(keychain.demo.write(demo))
      update({ demo })
    },
    onChange(online) {
      update()
      if (online) void catchUpAll(open => open.cancelWaits())
    },
  })
  let facts = NOT_STARTED
  let starting: Promise<void> | null = null
  let leftAt: { time: number; suspect: boolean } | null = null
  let cancelTick: () => void = ignore

  const currentState = (): DeviceState =>
    deviceStateOf(facts, {
      now: time.now(),
      online: connection.isOnline(),
      clockSuspect: time.isSuspect(),
    })
  const state = createStore(currentState)

  function update(changes: Partial<DeviceFacts> = {}): void {
    facts = { ...facts, ...changes }
    for (const account of facts.accounts)
      account.open?.showSession(sessionFactsOf(account, time.now()))
    const [last, next] = [state.getState(), currentState()]
    if (JSON.stringify(next.accounts) === JSON.stringify(last.accounts))
      next.accounts = last.accounts
    if (!shallow(last, next)) state.setState(next)
  }

  const exclusively: DeviceContext['exclusively'] = work => mutex.take('accounts', work)
  const context: DeviceContext = {
    options,
    keychain,
    slots,
    time,
    connection,
    update,
    exclusively,
    facts: () => facts,
  }

  async function findAccounts(): Promise<void> {
    if (!starting) throw new ShownError('The app is not open here. Reload it and try again.')
    const found = await slots.find(facts.accounts.map(({ slot }) => slot.userId))
    const accounts = await Promise.all(
      found.slots.map(async slot => newAccount(slot, await keychain.session(slot.id).read())),
    )
    const notice = (await keychain.notice.read()) ?? (found.keyLost ? KEY_LOST : null)
    update({ accounts: [...facts.accounts, ...accounts], notice })
  }

  /** Every signed-in account sends and refreshes under its own token, locked or not. */
  async function catchUpAll(first?: (open: OpenWorkspace) => Promise<void>): Promise<void> {
    const catchingUp = facts.accounts.map(async account => {
      const open =
        account.open ??
        (await exclusively(async () => account.session && openAccount(context, account)).catch(
          ignore,
        ))
      if (!open) return
      await first?.(open)
      await Promise.all([open.send(), open.refresh()])
    })
    await Promise.all(catchingUp)
  }

  function tick(): void {
    cancelTick = clock.after(REFRESH_EVERY, tick)
    void time.save()
    update()
    for (const { open } of facts.accounts) void open?.send()
    if (!leftAt) void facts.activeAccount?.open?.refresh()
  }

  function start(): Promise<void> {
    starting ??= exclusively(async () => {
      await findAccounts().catch((error: unknown) =>
        update({ notice: error instanceof ShownError ? error.message : STORAGE_UNREADABLE }),
      )
      await time.load()
      await time.save()
      update({ ready: true, demo: (await keychain.demo.read()) ?? false })
      connection.start()
      cancelTick = clock.after(REFRESH_EVERY, tick)
    })
    return starting
  }

  async function checkAndCatchUp(): Promise<void> {
    if (await connection.check()) await catchUpAll()
  }

  return {
    ...createAuthFlows(context, findAccounts),
    state,
    now: time.now,
    start,
    askToSignIn: () => update({ askedToSignIn: true }),
    dismissSignIn: () => update({ askedToSignIn: false }),
    switchUser: () =>
      exclusively(async () => update({ activeAccount: null, locked: true, askedToSignIn: false })),

    signOut: () =>
      exclusively(async () => {
        const account = facts.activeAccount
        if (!account) return
        if (!(await succeeds(keychain.session(account.slot.id).remove()))) throw new StorageError()
        update({ askedToSignIn: true })
        await closeAccount(context, account)
      }),

    networkChanged: connection.networkChanged,

    movedToBackground() {
      leftAt ??= { time: time.now(), suspect: time.isSuspect() }
      connection.setForeground(false)
      void time.save()
    },

    movedToForeground() {
      // A clock that was set back meanwhile hides how long the user was away.
      const awayLong =
        leftAt && (time.now() - leftAt.time >= LOCK_AFTER_AWAY || time.isSuspect() > leftAt.suspect)
      leftAt = null
      connection.setForeground(true)
      update(awayLong && !facts.locked ? { locked: true, askedToSignIn: false } : {})
      void time.save()
      // The keychain stays shut if the system starts the app before the phone is first unlocked.
      if (facts.notice === KEY_LOST) void succeeds(exclusively(findAccounts))
      void checkAndCatchUp()
    },

    async sendInBackground() {
      await start()
      await checkAndCatchUp()
    },

    stop() {
      starting = null
      return exclusively(async () => {
        cancelTick()
        connection.stop()
        for (const account of facts.accounts) await closeAccount(context, account)
        await time.unload()
        update(NOT_STARTED)
      })
    },
  }
}
