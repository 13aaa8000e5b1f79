import { randomUUID } from 'node:crypto'
import type { CaseForm } from '@mcr/domain'
import { whyNotSent, type Amendment, type Device, type DeviceOptions, type Transport } from '../src'
import { createStandIn, STAND_IN_PASSWORD, type StandIn } from '../src/testing'
import { createTestPhone, idle, validForm } from './testPhone'

export const START = Date.parse('2027-01-06T08:00:00Z')

type Username = keyof StandIn['accounts']

/** A phone in a test's hands. Each step waits until the app has nothing left to do. */
function phoneOn(server: StandIn, transport: Transport, realTime: () => number) {
  const testPhone = createTestPhone(transport, realTime())
  let connected = true

  const phone = {
    ...testPhone,
    device: undefined as unknown as Device,
    shows: () => phone.device.state.getState(),
    workspace: () => phone.shows().workspace!,
    holds: () => phone.workspace().state.getState(),
    statuses: () => phone.holds().open.map(({ status }) => status),
    find: async (id: string) => (await phone.workspace().findCase(id))!,

    async does<Result>(action: Promise<Result> | Result) {
      const result = await action
      await idle()
      return result
    },

    async start(overrides?: Partial<DeviceOptions>) {
      phone.device = testPhone.launch(overrides)
      phone.device.networkChanged(connected)
      await phone.does(phone.device.start())
    },

    signIn: (username: Username = 'nurse', password = STAND_IN_PASSWORD) =>
      phone.does(phone.device.signIn({ username, password })),

    unlock: (username: Username = 'nurse', password = STAND_IN_PASSWORD) =>
      phone.does(phone.device.unlockWithPassword(server.accounts[username].id, password)),

    async restart(username: Username = 'nurse') {
      await phone.start()
      await phone.unlock(username)
    },

    async connect(next = true) {
      connected = server.reachable = next
      await phone.does(phone.device.networkChanged(next))
    },

    disconnect: () => phone.connect(false),
    refresh: () => phone.does(phone.workspace().refresh()),
    retry: (id: string) => phone.does(phone.workspace().retry(id)),
    submit: (id: string) => phone.does(phone.workspace().submit(id)),
    takeBack: (id: string) => phone.does(phone.workspace().takeBack(id)),
    amend: (id: string, changes: Amendment) => phone.does(phone.workspace().amend(id, changes)),

    async whyNotSent(id: string) {
      return whyNotSent(await phone.find(id), { ...phone.holds(), now: phone.device.now() })
    },

    form: (surname = 'Mokoena') =>
      validForm({
        facilityId: phone.holds().user.activeFacilityId,
        conditionId: server.reference.conditions[0]!.id,
        patientId: randomUUID(),
        surname,
        now: START,
      }),

    async draft(surname?: string, changes: Partial<CaseForm> = {}) {
      const id = randomUUID()
      await phone.workspace().saveEdit(id, { ...phone.form(surname), ...changes }, 'review')
      return id
    },

    async edit(id: string, changes: Partial<CaseForm>) {
      const opened = await phone.find(id)
      await phone.workspace().saveEdit(id, { ...opened.form, ...changes }, 'review', opened)
    },

    async notify(surname?: string, changes?: Partial<CaseForm>) {
      const id = await phone.draft(surname, changes)
      await phone.submit(id)
      return id
    },

    /** Goes offline and submits this many cases. */
    async queue(count: number) {
      await phone.disconnect()
      const ids: string[] = []
      for (let at = 0; at < count; at++) ids.push(await phone.notify())
      return ids
    },
  }
  return phone
}

export type Phone = ReturnType<typeof phoneOn>

/** A stand-in server, and one phone on which the nurse has signed in. */
export async function ward(prepare?: (server: StandIn) => void) {
  let realTime = START
  const server = createStandIn(() => realTime)
  const phones: Phone[] = []
  prepare?.(server)

  async function addPhone(username: Username | null = 'nurse', transport: Transport = server) {
    const phone = phoneOn(server, transport, () => realTime)
    phones.push(phone)
    await phone.start()
    if (username) await phone.signIn(username)
    return phone
  }

  async function pass(milliseconds: number) {
    realTime += milliseconds
    for (const { clock } of phones) clock.advance(milliseconds)
    await idle()
  }

  return { server, phone: await addPhone(), addPhone, pass, now: () => realTime }
}

/** Holds back the answers to one of the server's calls until `release`. The server still acts. */
export function holdAnswers(server: StandIn, method: keyof Transport) {
  const original = server[method] as (...given: unknown[]) => Promise<unknown>
  let open: () => void
  const gate = new Promise<void>(resolve => (open = resolve))
  Object.assign(server, {
    [method]: (...given: unknown[]) => original(...given).finally(() => gate),
  })
  return async () => {
    Object.assign(server, { [method]: original })
    open()
    await idle()
  }
}
