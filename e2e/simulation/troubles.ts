import { DAY, HOUR, MINUTE, SECOND } from '../../packages/offline/src/time'
import { idle } from '../../packages/offline/test/testPhone'
import { carriesCases, casesIn, type Packet } from './network'
import type { Reply } from './servers'
import { recordOf, type Story } from './story'
import { visibleOn, type Phone, type World } from './world'

const SERVER_FAULT: Reply = { status: 500, data: { code: 'fault', message: 'A fault' } }
const WRONG_REPLIES: Reply[] = [
  { status: 200, data: '<html>Log in to Clinic Wi-Fi</html>' },
  { status: 403, data: '<html>Log in to Clinic Wi-Fi</html>' },
  { status: 502, data: '<html>Bad gateway</html>' },
  SERVER_FAULT,
]
const REFUSALS: Reply[] = [
  { status: 400, data: { code: 'bad_request', message: 'Refused' } },
  { status: 429, data: { code: 'busy', message: 'Busy' }, headers: { 'retry-after': '20' } },
]

/** The server stores whatever is sent, and no answer gets back, until the tries run out. */
async function loseEveryAnswer(world: World, first: Packet) {
  const { network } = world
  const { clock } = world.phoneOf(first)
  await world.serve(first)
  for (let packet: Packet | undefined = first, left = 20; packet && left; left--) {
    network.take(packet)
    packet.answer(SERVER_FAULT)
    await idle()
    clock.advance(10 * MINUTE)
    await idle()
    packet = network.packets.find(other => other.phone === first.phone && carriesCases(other))
  }
}

/** Takes any one packet, so order is lost too, and decides its fate. */
export async function disturb(world: World, packet: Packet) {
  const { network } = world
  const serve = async () => packet.reply ?? world.serve(packet)
  const fates = {
    'drop a packet': async () => network.take(packet),
    'reset a connection': async () => {
      network.take(packet)
      if (world.chance(0.5)) await serve()
      packet.reset()
    },
    'delay an answer': async () => void (packet.reply = await serve()),
    'repeat a request': async () => {
      network.packets.push({ ...packet, reply: undefined, isRepeat: true, answer() {}, reset() {} })
      await world.deliver(packet)
    },
    ...(casesIn(packet).length > 0 && {
      'lose every answer': () => loseEveryAnswer(world, packet),
      'return a case before its answer': async () => {
        network.take(packet)
        await serve()
        await returnCase(
          world,
          world.stories.find(({ id }) => id === casesIn(packet)[0]?.id),
        )
        packet.reset()
      },
    }),
    ...(!packet.reply && {
      'refuse a request': async () => {
        network.take(packet)
        packet.answer(world.pick(REFUSALS))
      },
    }),
    'answer wrongly': async () => {
      if (world.chance(0.5)) network.take(packet)
      if (world.chance(0.6)) await serve()
      packet.answer(world.pick(WRONG_REPLIES))
    },
  }
  const [name, fate] = world.pick(Object.entries(fates))
  world.note(name, packet.phone, packet.request.url)
  await fate()
  await idle()
}

/** Called just before the app has something to store, where a crash can do the most harm. */
export function riskCrash(world: World, phone: Phone) {
  if (!world.chance(0.07)) return
  const writes = world.pick([0, 1, 1, 2, 2, 3, 4, 7])
  world.note('kill at a write', phone.name, writes)
  phone.killAfterWrites(writes)
}

/** Notes what an official did to a case, and lets some of the phones hear of it. */
async function afterDecision(world: World, story: Story) {
  story.states.push({ record: await world.server.read(story.id) })
  for (const phone of world.phones)
    if (world.chance(0.6))
      world.begin(visibleOn(phone)?.refresh() ?? phone.device.sendInBackground())
}

async function returnCase(world: World, story = world.pick(world.stories)) {
  const record = recordOf(story)
  if (record?.status !== 'submitted') return
  world.note('return', story.id, record.version + 1)
  await world.server.returnCase(record, 'Check it')
  const canAnswer =
    record.assigneeId === world.server.userIds.nurse && !world.suspended && !world.unlinked
  if (canAnswer && world.chance(0.3)) {
    world.note('resubmit elsewhere', story.id)
    await world.server.resubmit((await world.server.read(story.id))!)
  }
  await afterDecision(world, story)
}

async function reassign(world: World) {
  const { server } = world
  const story = world.pick(world.stories)
  const record = recordOf(story)
  if (record?.facilityId !== server.clinicId) return
  const to = record.assigneeId === server.userIds.nurse ? 'doctor' : 'nurse'
  world.note('reassign', story.id, to)
  story.owners.push(to)
  story.mayHaveLeft = true
  await server.reassign(story.id, to)
  await afterDecision(world, story)
}

export async function toggleLink(world: World) {
  world.unlinked = !world.unlinked
  world.note(world.unlinked ? 'unlink' : 'link')
  for (const story of world.stories) story.mayHaveLeft = true
  await world.server.linkNurseToHospital(!world.unlinked)
}

export async function restore(world: World, fromBackup: () => unknown) {
  world.note('restore')
  world.restored = true
  world.time.now += SECOND
  await fromBackup()
  // The administrator repeats what she did after the backup.
  await world.server.linkNurseToHospital(!world.unlinked)
  for (const story of world.stories) {
    story.restoredAt = story.states.length
    story.states.push({ record: await world.server.read(story.id) })
    // A phone cannot give back a case that has left it.
    if (story.mayHaveLeft) for (const desk of story.desks.values()) desk.promise = undefined
  }
}

export async function suspend(world: World) {
  world.note('suspend')
  world.suspended = true
  await world.server.suspendNurse()
}

/** What can befall a phone or the server, each with its weight. */
export function troubles(world: World, phone: Phone) {
  const trouble = (
    weight: number,
    name: string,
    act: (detail: any) => unknown,
    from: unknown[] = [''],
  ) => ({
    weight,
    value: async () => {
      const detail = world.pick(from)
      world.note(name, phone.name, detail)
      await act(detail)
    },
  })
  const connect = () => phone.device.networkChanged((phone.connected = !phone.connected))
  const jump = (by: number) => phone.clock.setWall(by ? phone.clock.now() + by : 0)
  const leave = async () => {
    phone.device.movedToBackground()
    await world.pass(world.pick([MINUTE, 6 * MINUTE]))
    phone.device.movedToForeground()
  }
  return [
    trouble(phone.connected ? 3 : 10, 'toggle the connection', connect),
    trouble(2, 'kill', phone.kill),
    phone.space === 'free'
      ? trouble(2, 'fill storage', space => (phone.space = space), ['tight', 'full'])
      : trouble(8, 'free storage', () => (phone.space = 'free')),
    trouble(2, 'jump the clock', jump, [0, -3 * DAY, -HOUR, HOUR, 9 * DAY]),
    trouble(4, 'wait', world.pass, [2 * SECOND, 20 * SECOND, 2 * MINUTE]),
    trouble(1, 'expire tokens', world.pass, [13 * HOUR, 13 * HOUR, 8 * DAY]),
    trouble(1, 'leave the app', leave),
    { weight: world.stories.length && 20, value: () => returnCase(world) },
    { weight: world.stories.length && 4, value: () => reassign(world) },
    { weight: 1, value: () => toggleLink(world) },
  ].filter(({ weight }) => weight > 0)
}
