import assert from 'node:assert/strict'
import { PASSWORD } from '../../apps/server/src/test/harness'
import { idle } from '../../packages/offline/test/testPhone'
import { carriesCases } from './network'
import { checkCalm, checkScreen, checkStorage, heldFor } from './promises'
import { disturb, riskCrash, toggleLink, troubles } from './troubles'
import { enter, userActions } from './users'
import { createWorld, visibleOn, type Phone, type Stage, type World } from './world'

const STEPS = 30

async function act(world: World, phone: Phone) {
  const { weightedArrayElement } = world.random.helpers
  if (!phone.isAlive()) {
    world.note('relaunch', phone.name)
    await world.launch(phone)
    riskCrash(world, phone)
  }
  if (!visibleOn(phone) && !phone.signingIn) {
    enter(world, phone, world.reporters[world.chance(0.8) ? 0 : 1]!)
    await idle()
  }
  const workspace = visibleOn(phone)
  const choices =
    workspace && world.chance(0.6)
      ? await userActions(world, phone, workspace)
      : troubles(world, phone)
  riskCrash(world, phone)
  await weightedArrayElement(choices)()
  await idle()
}

/** Moves some of the packets. Those that carry cases have the worst luck. */
async function runNetwork(world: World, roughness: number) {
  const { packets } = world.network
  for (let left = world.pick([0, 3, 8, 12]); left && packets.length; left--) {
    const packet = world.pick(packets)
    const phone = world.phones.find(({ name }) => name === packet.phone)!
    if (packet.request.url!.startsWith('/cases')) riskCrash(world, phone)
    if (!phone.connected && !carriesCases(packet)) {
      world.network.take(packet)
      packet.reset()
    } else if (world.chance(carriesCases(packet) ? roughness : roughness / 5))
      await disturb(world, packet)
    else await world.deliver(packet)
  }
  await idle()
}

function tallyStates(world: World, phone: Phone, seen: Set<string>) {
  for (const { id, conflict, status, events } of visibleOn(phone)?.state.getState().open ?? []) {
    const rebased = events.some(({ note }) => note.startsWith('An earlier send'))
    const states = [
      conflict && 'conflict',
      rebased && 'resend on top',
      status === 'failed' && status,
    ]
    for (const state of states)
      if (state && !seen.has(id + state) && seen.add(id + state)) world.note(state, phone.name, id)
  }
}

/** Everything works again, and each user who used a phone signs in on it and presses Submit all. */
async function calmDown(world: World) {
  world.diary.push('calm')
  if (world.reporters[0]!.unlinked) await toggleLink(world)
  for (const phone of world.phones) {
    Object.assign(phone, { connected: true, space: 'free' })
    phone.killAfterWrites(Infinity)
    phone.kill()
  }
  // What was sent long ago still arrives.
  await world.deliverAll(carriesCases)
  world.network.packets.length = 0

  const desks = []
  for (const phone of world.phones) {
    await world.launch(phone)
    for (const reporter of world.reporters) {
      const used = [...phone.secrets.values.values()].some(value => value.includes(reporter.id))
      const own = world.stories.filter(story => story.reporter === reporter)
      if (!own.length || !(used || own.some(({ intents }) => intents.has(phone.name)))) continue
      world.begin(phone.device.signIn({ username: reporter.username, password: PASSWORD }))
      await world.deliverAll()
      const workspace = visibleOn(phone)
      assert.equal(workspace?.state.getState().user.id, reporter.id, 'Sign-in does not work')
      world.begin(workspace!.submitAll())
      await world.deliverAll()
      await checkScreen(world, phone)
      desks.push({ phone, own, workspace: workspace! })
    }
  }
  for (const { workspace } of desks) world.begin(workspace.refresh())
  await world.deliverAll()
  return desks
}

async function play(world: World) {
  const roughness = world.pick([0.3, 0.5, 0.7])
  const seen = new Set<string>()
  for (const phone of world.phones) {
    await world.launch(phone)
    enter(world, phone, world.reporters[0]!)
  }
  await world.deliverAll()

  let inHand = world.pick(world.phones)
  for (let step = 0; step < STEPS; step++) {
    // Hard cases take several steps on one phone, so the story tends to stay with it.
    if (world.chance(0.4)) inHand = world.pick(world.phones)
    await act(world, inHand)
    await runNetwork(world, roughness)
    for (const phone of world.phones) tallyStates(world, phone, seen)
    for (const phone of world.phones) await checkScreen(world, phone)
  }

  const desks = await calmDown(world)
  for (const story of world.stories) {
    const held = await heldFor(world, story)
    for (const { phone, own, workspace } of desks)
      if (own.includes(story)) await checkCalm(story, held, phone, workspace)
  }
  for (const phone of world.phones) checkStorage(world, phone)
}

/** One run. A seed always plays out alike, and a failure tells all that happened in it. */
export async function simulate(stage: Stage, seed: number, tally: Map<string, number>) {
  const world = await createWorld(stage, seed, tally)
  await play(world).catch(error => world.faults.push(error))
  for (const phone of world.phones) phone.kill()
  const [fault] = world.faults as Error[]
  return fault && { seed, fault, diary: world.diary }
}
