import { SimpleFaker } from '@faker-js/faker'
import { createHttpTransport, ShownError, type Device, type Workspace } from '@mcr/offline'
import { hash } from '@node-rs/argon2'
import { sql } from 'drizzle-orm'
import { PASSWORD, startTestServer } from '../../apps/server/src/test/harness'
import { createTestPhone, idle, type TestPhone } from '../../packages/offline/test/testPhone'
import { createNetwork, type Packet } from './network'

const START = Date.parse('2027-01-06T08:00:00Z')
const FAR_FUTURE = Date.parse('2090-01-01T00:00:00Z')

export interface Reporter {
  id: string
  username: string
  /** All this reporter's patients have it, and nobody else's do. */
  surname: string
  facilityCodes: string[]
  unlinked: boolean
}

export interface Phone extends TestPhone {
  name: string
  device: Device
  connected: boolean
  /** `tight` takes nothing until the caches are gone. */
  space: 'free' | 'tight' | 'full'
  signingIn: boolean
}

/** What a user last made of a case on one phone. `text` is null when they gave it up. */
export interface Intent {
  text: string | null
  baseVersion: number
  submitted: boolean
}

export interface Story {
  id: string
  reporter: Reporter
  patientId: string
  /** By phone. There is more than one when the app died before saying whether it had saved. */
  intents: Map<string, Intent[]>
  /** The version on show each time that a user asked for a send. */
  askedOn: number[]
}

/** The real server, shared by every run. */
export async function startStage() {
  const time = { now: FAR_FUTURE }
  const server = await startTestServer({ now: () => time.now })
  const facilities = ['DEMO-CLINIC', 'DEMO-HOSP', 'DEMO-FAR']
  const official = await server.asNew('national-official', facilities)
  const passwordHash = await hash(PASSWORD, { memoryCost: 8, timeCost: 1 })
  return { time, server, official, passwordHash }
}

export type Stage = Awaited<ReturnType<typeof startStage>>

export async function createWorld(stage: Stage, seed: number, tally: Map<string, number>) {
  const { server, time, passwordHash } = stage
  const random = new SimpleFaker()
  random.seed(seed)
  time.now = START
  server.logs.length = 0
  await server.db.execute(sql`delete from patients`)
  const network = createNetwork(server)
  const diary: string[] = []
  const faults: unknown[] = []

  async function addReporter(surname: string, facilityCodes: string[]): Promise<Reporter> {
    const username = await server.addUser('nurse', facilityCodes, { passwordHash })
    const { rows } = await server.db.execute(sql`select id from users where username = ${username}`)
    return { id: rows[0]!.id as string, username, surname, facilityCodes, unlinked: false }
  }

  function addPhone(name: string): Phone {
    const transport = createHttpTransport(network.clientFor(name, () => testPhone.clock))
    const testPhone: TestPhone = createTestPhone(transport, START, () => random.string.uuid())
    const phone = { ...testPhone, name, connected: true, space: 'free' } as Phone
    const { setItem, values } = testPhone.storage
    testPhone.storage.setItem = async (key, value) => {
      const crowded = phone.space === 'tight' && [...values.keys()].some(at => /cache/.test(at))
      if (crowded || phone.space === 'full') throw new Error('database or disk is full')
      return setItem(key, value)
    }
    return phone
  }

  const world = {
    ...stage,
    random,
    network,
    diary,
    faults,
    reporters: [
      await addReporter('Mokoena', ['DEMO-CLINIC', 'DEMO-HOSP']),
      await addReporter('Vanwyk', ['DEMO-FAR']),
    ],
    phones: ['first', 'second', 'third'].slice(0, 2 + (seed % 8 ? 0 : 1)).map(addPhone),
    stories: [] as Story[],
    pick: <Item>(items: readonly Item[]): Item => random.helpers.arrayElement(items),
    chance: (probability: number) => random.datatype.boolean({ probability }),

    note(happening: string, ...details: unknown[]) {
      tally.set(happening, (tally.get(happening) ?? 0) + 1)
      diary.push([happening, ...details].join(' '))
    },

    /** Starts something that a user does, without waiting: it may hang on the network, or die. */
    begin(action: Promise<unknown>, then: (succeeded: boolean) => void = () => undefined) {
      action.then(
        () => then(true),
        error => {
          diary.push(`  refused: ${error.message}`)
          if (error instanceof ShownError) then(false)
          else faults.push(error)
        },
      )
    },

    async launch(phone: Phone) {
      phone.device = phone.launch()
      phone.signingIn = false
      phone.device.networkChanged(phone.connected)
      world.begin(phone.device.start())
      await idle()
    },

    async pass(milliseconds: number) {
      time.now += milliseconds
      for (const { clock } of world.phones) clock.advance(milliseconds)
      await idle()
    },

    async deliver(packet: Packet) {
      network.take(packet)
      packet.answer(packet.reply ?? (await network.serve(packet)))
      await idle()
    },

    /** A network that works, until the phones have nothing more to say. */
    async deliverAll(chosen: (packet: Packet) => boolean = () => true) {
      await idle()
      for (let left = 500; network.packets.some(chosen); left--) {
        if (!left) throw new Error('A phone never stops sending')
        await world.deliver(network.packets.find(chosen)!)
      }
    },
  }
  return world
}

export type World = Awaited<ReturnType<typeof createWorld>>

/** The workspace that a user of this phone can see now, if any. */
export function visibleOn(phone: Phone) {
  const { gate, workspace } = phone.device.state.getState()
  return phone.isAlive() && !gate ? workspace : null
}

/** Gives nothing if the app dies as it is asked, since a dead app never answers. */
export const lookUp = async (workspace: Workspace, id: string) =>
  (await Promise.race([workspace.findCase(id), idle()])) ?? undefined
