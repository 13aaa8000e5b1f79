import { SimpleFaker } from '@faker-js/faker'
import { createHttpTransport, ShownError, type Device, type Workspace } from '@mcr/offline'
import { AxiosError } from 'axios'
import { createTestPhone, idle, type TestPhone } from '../../packages/offline/test/testPhone'
import { casesIn, createNetwork, type Packet } from './network'
import { bodyOf, type Reply, type Stage, type Username } from './servers'
import { contentKey, deskOf, noteSend, type Story } from './story'

const START = Date.parse('2027-01-06T08:00:00Z')
const MS_PER_REQUEST = 10

export const USERNAMES: Username[] = ['nurse', 'doctor']

/** All of a user's patients have her surname, and nobody else's do. */
export const SURNAMES = { nurse: 'Mokoena', doctor: 'Vanwyk' }

/** What a run has beside the everyday troubles. */
const PLOTS = ['none', 'restore', 'suspension', 'none', 'restore'] as const

export interface Phone extends TestPhone {
  name: string
  device: Device
  connected: boolean
  /** `tight` takes nothing until the caches are gone. */
  space: 'free' | 'tight' | 'full'
  /** True once a write was refused, after which its caches may lack anything. */
  ranOutOfSpace: boolean
  /** True once the server has had a hand-in of everything that was unsent. */
  handedInAll: boolean
  signingIn: boolean
}

export async function createWorld(stage: Stage, seed: number, tally: Map<string, number>) {
  const { time } = stage
  time.now = START
  const server = await stage.freshServer()
  const random = new SimpleFaker()
  random.seed(seed)
  const stories: Story[] = []
  const diary: string[] = []
  const faults: unknown[] = []

  const usernameOf = (id: string) => USERNAMES.find(name => server.userIds[name] === id)!

  function sendsIn(packet: Packet) {
    return casesIn(packet).map(sent => {
      const claims = String(packet.request.headers.Authorization).split('.')[1]!
      const sender = usernameOf(JSON.parse(Buffer.from(claims, 'base64').toString()).sub)
      const story = stories.find(({ id }) => id === sent.id)!
      return { sent, story, desk: deskOf(story, packet.phone, sender) }
    })
  }

  function noteReceipts(answer: any) {
    const parts = [answer.case, answer.body, answer.changes?.cases, answer.items, answer.results]
    for (const part of parts.flat()) if (part) noteReceipts(part)
    if (answer.receipt)
      for (const { receipts } of stories) receipts.set(answer.receipt, answer.acceptedAt)
  }

  const network = createNetwork(packet => {
    for (const { sent, desk } of sendsIn(packet))
      for (const version of [sent.version + 1, null]) desk.sent.add(contentKey(version, sent))
  })

  /** In Android's background the app's timers sleep, and the system's timeout looks like a lost link. */
  function addPhone(name: string): Phone {
    const android = random.datatype.boolean()
    const timeoutCode = android ? AxiosError.ERR_NETWORK : AxiosError.ECONNABORTED
    const transport = createHttpTransport(
      network.clientFor(name, () => testPhone.clock, timeoutCode),
      {
        now: () => testPhone.clock.now(),
        uptime: () => testPhone.clock.uptime(),
        after: (wait, call) => testPhone.clock.after(wait, () => android || call()),
      },
    )
    const testPhone: TestPhone = createTestPhone(transport, START, () => random.string.uuid())
    const phone = { ...testPhone, name, connected: true, space: 'free' } as Phone
    const { setItem, values } = testPhone.storage
    testPhone.storage.setItem = async (key, value) => {
      const crowded = phone.space === 'tight' && [...values.keys()].some(at => /cache/.test(at))
      if (!crowded && phone.space !== 'full') return setItem(key, value)
      phone.ranOutOfSpace = true
      throw new Error('database or disk is full')
    }
    return phone
  }

  const world = {
    time,
    server,
    random,
    network,
    stories,
    diary,
    faults,
    plot: PLOTS[seed % PLOTS.length]!,
    unlinked: false,
    suspended: false,
    restored: false,
    phones: ['first', 'second', 'third'].slice(0, 2 + (seed % 8 ? 0 : 1)).map(addPhone),
    pick: <Item>(items: readonly Item[]): Item => random.helpers.arrayElement(items),
    chance: (probability: number) => random.datatype.boolean({ probability }),
    phoneOf: (packet: Packet): Phone => world.phones.find(({ name }) => name === packet.phone)!,
    userOf: (workspace: Workspace) => usernameOf(workspace.state.getState().user.id),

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

    /** The server acts on the request. */
    async serve(packet: Packet): Promise<Reply> {
      const { request } = packet
      time.now += MS_PER_REQUEST
      // A sixth of all calls, and there is nothing in it to go wrong.
      if (request.url === '/health')
        return {
          status: 200,
          data: { status: 'ok', time: new Date(time.now).toISOString(), demo: true },
        }
      const reply = await server.serve(request)
      for (const { sent, story, desk } of sendsIn(packet)) {
        const record = await server.read(story.id)
        const kind = sent.resend ? 'resend' : request.url
        diary.push(
          `  ${kind} ${packet.phone} ${sent.id} on ${sent.version} ${sent.notes}: ${reply.status}, now ${record?.version}`,
        )
        noteSend(story, desk, sent, record)
      }
      noteReceipts(reply.data)
      if (request.url === '/cases/hand-in') {
        const { cases, leftBehind } = bodyOf(request)
        if (cases.length) world.note('hand in', packet.phone)
        world.phoneOf(packet).handedInAll = !leftBehind && reply.data.taken === cases.length
      }
      return reply
    },

    async deliver(packet: Packet) {
      network.take(packet)
      packet.answer(packet.reply ?? (await world.serve(packet)))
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
