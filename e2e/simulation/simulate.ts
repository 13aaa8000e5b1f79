import assert from 'node:assert/strict'
import { isWaiting, type Workspace } from '@mcr/offline'
import { SECOND } from '../../packages/offline/src/time'
import { idle } from '../../packages/offline/test/testPhone'
import { carriesCases, casesIn, type Packet } from './network'
import { checkCalm, checkHandIn, checkScreen, checkStorage } from './promises'
import { PASSWORD, type Stage } from './servers'
import { disturb, restore, riskCrash, suspend, toggleLink, troubles } from './troubles'
import { enter, userActions } from './users'
import { createWorld, USERNAMES, visibleOn, type Phone, type World } from './world'

const STEPS = 30

async function act(world: World, phone: Phone) {
  const { weightedArrayElement } = world.random.helpers
  if (!phone.isAlive()) {
    world.note('relaunch', phone.name)
    await world.launch(phone)
    riskCrash(world, phone)
  }
  if (!visibleOn(phone) && !phone.signingIn) {
    enter(world, phone, world.chance(0.8) ? 'nurse' : 'doctor')
    await idle()
    // Before any refresh can bring back what a crash lost.
    await checkScreen(world, phone)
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
    const phone = world.phoneOf(packet)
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
  for (const { id, conflict, status, sends } of visibleOn(phone)?.state.getState().open ?? []) {
    const states = [
      conflict && 'conflict',
      sends.length > 1 && 'change on top of an unanswered send',
      sends.some(send => send.resend) && 'send back after a restore',
      status === 'failed' && status,
    ]
    for (const state of states)
      if (state && !seen.has(id + state) && seen.add(id + state)) world.note(state, phone.name, id)
  }
}

/** Every request that carries the first waiting case times out. The others must still go. */
async function hangOneCase(world: World, workspace: Workspace) {
  const waiting = () => workspace.state.getState().open.filter(isWaiting)
  const [slow, behind] = waiting()
  if (!slow || !behind) return
  world.note('hang one case', slow.id)
  const hangs = (packet: Packet) => casesIn(packet).some(({ id }) => id === slow.id)
  const isTold = () => waiting().every(({ id, errorCode }) => id === slow.id && errorCode)
  for (let left = 10; left && !isTold(); left--) {
    await world.deliverAll(packet => !hangs(packet))
    await world.pass(20 * SECOND)
    await world.deliverAll(packet => !hangs(packet))
  }
  assert(isTold(), 'A slow case held up the queue, or has no reason')
}

/** Everything works again, and each user who used a phone signs in on it and presses Submit all. */
async function calmDown(world: World) {
  world.diary.push('calm')
  if (world.unlinked) await toggleLink(world)
  for (const phone of world.phones) {
    Object.assign(phone, { connected: true, space: 'free' })
    phone.killAfterWrites(Infinity)
    phone.kill()
  }
  // What was sent long ago still arrives.
  await world.deliverAll(carriesCases)
  world.network.packets.length = 0

  const signedIn = []
  for (const phone of world.phones) {
    const secrets = [...phone.secrets.values.values()].join()
    await world.launch(phone)
    for (const username of USERNAMES) {
      if (!secrets.includes(world.server.userIds[username])) continue
      const isSuspended = username === 'nurse' && world.suspended
      world.begin(phone.device.signIn({ username, password: PASSWORD }))
      await world.deliverAll(packet => isSuspended || !carriesCases(packet))
      if (isSuspended) continue
      const workspace = visibleOn(phone)
      assert(workspace && world.userOf(workspace) === username, 'Sign-in does not work')
      world.begin(workspace.submitAll())
      await idle()
      await hangOneCase(world, workspace)
      await world.deliverAll()
      world.begin(workspace.submitAll())
      await world.deliverAll()
      await checkScreen(world, phone)
      signedIn.push({ phone, workspace })
    }
  }
  for (const { workspace } of signedIn) world.begin(workspace.refresh())
  await world.deliverAll()
  return signedIn
}

async function play(world: World) {
  const roughness = world.pick([0.3, 0.5, 0.7])
  const seen = new Set<string>()
  for (const phone of world.phones) {
    await world.launch(phone)
    enter(world, phone, 'nurse')
  }
  await world.deliverAll()

  const backupStep = world.random.number.int({ max: STEPS / 2 })
  const plotStep = world.random.number.int({ min: STEPS / 2, max: STEPS - 1 })
  let backup: (() => unknown) | undefined
  let inHand = world.pick(world.phones)
  for (let step = 0; step < STEPS; step++) {
    if (world.plot === 'restore' && step === backupStep) backup = await world.server.backUp()
    if (backup && step === plotStep) await restore(world, backup)
    if (world.plot === 'suspension' && step === plotStep) await suspend(world)
    // Hard cases take several steps on one phone, so the story tends to stay with it.
    if (world.chance(0.4)) inHand = world.pick(world.phones)
    await act(world, inHand)
    await runNetwork(world, roughness)
    for (const phone of world.phones) tallyStates(world, phone, seen)
    for (const phone of world.phones) await checkScreen(world, phone)
  }

  for (const { phone, workspace } of await calmDown(world))
    for (const story of world.stories) await checkCalm(world, story, phone, workspace)
  for (const phone of world.phones) {
    checkStorage(world, phone)
    if (phone.handedInAll) for (const story of world.stories) checkHandIn(story, phone)
  }
}

/** Runs the seeds, and closes the stage. A seed always plays out alike. */
export async function simulate(stage: Stage, firstSeed: number, runs: number) {
  const tally = new Map<string, number>()
  const failures = []
  for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
    const world = await createWorld(stage, seed, tally)
    await play(world).catch(error => world.faults.push(error))
    for (const phone of world.phones) phone.kill()
    const [fault] = world.faults as Error[]
    if (fault) failures.push({ seed, fault, diary: world.diary })
  }
  await stage.close()
  return { failures, tally }
}
