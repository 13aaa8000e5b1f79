import { shallow } from 'zustand/vanilla/shallow'
import { createStore } from 'zustand/vanilla'
import { ShownError } from '../errors'
import { MINUTE } from '../time'
import { createMutex, ignore, succeeds } from '../mutex'
import type { Device, DeviceOptions, DeviceState } from './types'
import type { OpenWorkspace } from '../workspace/openWorkspace'
import { openAccount } from './accounts'
import { announceAttention } from './attention'
import { createConnection } from './connection'
import {
  closeAccount,
  newAccount,
  NOT_STARTED,
  type DeviceContext,
  type DeviceFacts,
} from './context'
import { deviceStateOf, sessionFactsOf } from './deviceState'
import { createAuthFlows } from './authFlows'
import { openKeychain } from './keychain'
import { createSlots } from './slots'
import { createTimekeeper, timeIn } from './timekeeper'
import { noteWipe } from './wipe'

const LOCK_AFTER_AWAY = 5 * MINUTE
const REFRESH_EVERY = MINUTE
const NOBODY_SIGNING_IN = { askedToSignIn: false, addressee: null }
const KEY_LOST =
  'Some cases on this phone cannot be read, because their key is gone. Sign in to carry on, and enter again any case that was not sent.'
const STORAGE_UNREADABLE = 'The storage on this phone cannot be read. Restart the app.'
const SIGN_OUT_NOT_STORED =
  'You are signed out, but this phone is too full to record that, so a restart may offer to unlock your account. Free some space.'

export function createDevice(options: DeviceOptions): Device {
  const { clock, transport } = options
  const mutex = createMutex()
  const keychain = openKeychain(options.secrets)
  const slots = createSlots(options, keychain)
  const time = createTimekeeper(clock, keychain, () => update())
  const connection = createConnection({
    clock,
    health: () => time.learnFrom(transport.health(), timeIn),
    onHealth({ demo, helpPhone }) {
      if (demo !== facts.demo) void succeeds(keychain.demo.write(demo))
      if (helpPhone !== facts.helpPhone) void succeeds(keychain.helpPhone.write(helpPhone))
      update({ demo, helpPhone })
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

  const currentState = (): DeviceState => deviceStateOf(facts, time, connection.isOnline())
  const state = createStore(currentState)

  function update(changes: Partial<DeviceFacts> = {}): void {
    facts = { ...facts, ...changes }
    for (const account of facts.accounts) account.open?.showSession(sessionFactsOf(account, time))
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
    announce: announcement =>
      void succeeds(mutex.take('announcements', async () => options.announce(announcement))),
  }

  async function findAccounts(): Promise<void> {
    if (!starting) throw new ShownError('The app is not open here. Reload it and try again.')
    const found = await slots.find(facts.accounts.map(({ slot }) => slot.userId))
    const accounts = await Promise.all(
      found.slots.map(async slot => newAccount(slot, await slots.sessionOf(slot))),
    )
    const wipes = (await keychain.wipes.read()) ?? []
    const fault = found.keyLost ? KEY_LOST : null
    update({ accounts: [...facts.accounts, ...accounts], wipes, fault })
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
    await alertOfficials()
  }

  /** In sight, an official's screens show her list themselves. */
  async function alertOfficials(): Promise<void> {
    if (leftAt || facts.locked)
      await Promise.all(facts.accounts.map(account => announceAttention(context, account)))
  }

  function tick(): void {
    cancelTick = clock.after(REFRESH_EVERY, tick)
    void time.save()
    update()
    for (const { open } of facts.accounts) void open?.send()
    if (!leftAt) void facts.activeAccount?.open?.refresh()
    void alertOfficials()
  }

  function start(): Promise<void> {
    starting ??= exclusively(async () => {
      await findAccounts().catch((error: unknown) =>
        update({ fault: error instanceof ShownError ? error.message : STORAGE_UNREADABLE }),
      )
      await time.load()
      await time.save()
      const [demo, helpPhone] = await Promise.all([keychain.demo.read(), keychain.helpPhone.read()])
      update({ ready: true, demo: demo ?? false, helpPhone })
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
    possibleDays: time.possibleDays,

    confirmDay(day) {
      time.confirmDay(day)
      update()
    },

    askToSignIn() {
      // From Unlock it is someone else who asks.
      const atWork = facts.locked ? null : facts.activeAccount
      update({ askedToSignIn: true, addressee: atWork?.slot.username ?? null })
    },

    dismissSignIn: () => update(NOBODY_SIGNING_IN),
    dismissNotice: () =>
      exclusively(() => noteWipe(context, facts.activeAccount?.slot.username ?? '', null)),
    switchUser: () =>
      exclusively(async () => update({ ...NOBODY_SIGNING_IN, activeAccount: null, locked: true })),

    signOut: () =>
      exclusively(async () => {
        const account = facts.activeAccount
        if (!account) return
        const fault = (await succeeds(slots.endSession(account.slot))) ? null : SIGN_OUT_NOT_STORED
        update({ askedToSignIn: true, addressee: null, fault })
        await closeAccount(context, account)
      }),

    networkChanged: connection.networkChanged,

    movedToBackground() {
      leftAt ??= { time: time.latest(), suspect: time.isSuspect() }
      connection.setForeground(false)
      void time.save()
    },

    movedToForeground() {
      // A clock that was set back meanwhile hides how long the user was away.
      const awayLong =
        leftAt &&
        (time.latest() - leftAt.time >= LOCK_AFTER_AWAY || time.isSuspect() > leftAt.suspect)
      leftAt = null
      connection.setForeground(true)
      if (awayLong && !facts.locked) update({ ...NOBODY_SIGNING_IN, locked: true })
      // By now a colleague may have the phone, and a wipe's notice is not for them.
      else update(awayLong && !facts.activeAccount && facts.addressee ? NOBODY_SIGNING_IN : {})
      void time.save()
      // The keychain stays shut if the system starts the app before the phone is first unlocked.
      if (facts.fault === KEY_LOST) void succeeds(exclusively(findAccounts))
      void checkAndCatchUp()
    },

    async sendInBackground() {
      await start()
      await checkAndCatchUp()
      await mutex.finished()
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
