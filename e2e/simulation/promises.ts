import assert from 'node:assert/strict'
import { canMove, isInOutbox, type CaseEvent } from '@mcr/domain'
import { isUnsent, whyNotSent, type LocalCase, type Workspace } from '@mcr/offline'
import {
  deskOf,
  recordOf,
  WATCHED,
  watchedIn,
  type Desk,
  type ServerState,
  type Story,
  type Watched,
  type Wish,
} from './story'
import { lookUp, SURNAMES, visibleOn, type Phone, type World } from './world'

/** What must hold: some things at every moment, and the rest once all is calm. */

function checkHistory(events: CaseEvent[]) {
  const versions = events.flatMap(({ version }) => version ?? [])
  const isLegal = ({ fromStatus: from, toStatus: to }: CaseEvent) =>
    from ? from === to || canMove(from, to) : to === 'draft'
  const isSound =
    events.every(isLegal) &&
    new Set(events.map(({ id }) => id)).size === events.length &&
    versions.every((version, at) => version > (versions[at - 1] ?? 0))
  if (!isSound)
    assert.fail(`Illegal: ${events.map(e => `${e.fromStatus}>${e.toStatus}@${e.version}`)}`)
}

export async function checkScreen(world: World, phone: Phone) {
  const workspace = visibleOn(phone)
  if (!workspace) return
  const username = world.userOf(workspace)
  const state = workspace.state.getState()
  const own = world.stories.filter(({ owners }) => owners.includes(username))
  const surnames = own.map(({ owners }) => SURNAMES[owners[0]!])
  for (const { surname } of workspace.searchPatients(''))
    assert(surnames.includes(surname), "A user saw another's patient")
  for (const local of state.open) {
    checkHistory(local.events)
    const reason = whyNotSent(local, { ...state, now: phone.device.now() })
    assert.equal(Boolean(reason?.message), isUnsent(local), 'An unsent case has no reason')
    assert(state.progress || reason?.code !== 'sending', 'Said to be sending while nothing is')
  }

  for (const story of world.stories) {
    const local = await lookUp(workspace, story.id)
    const desk = deskOf(story, phone.name, username)
    assert(own.includes(story) || !local, "A user found another's case")
    const mayBeGone = !desk.wasShown || story.mayHaveLeft || phone.ranOutOfSpace || !phone.isAlive()
    assert(local || mayBeGone, `Vanished: ${story.id} on the ${phone.name} phone`)
    if (!local) continue
    desk.wasShown = true
    const { reference, acceptedAt, base, form } = local
    if (reference && acceptedAt && !world.restored)
      desk.promise = { reference, acceptedAt, values: watchedIn(base ?? form) }
  }
}

export function checkStorage(world: World, phone: Phone) {
  const stored = [...phone.storage.values].join()
  for (const secret of [...Object.values(world.server.userIds), ...Object.values(SURNAMES)])
    assert(!stored.includes(secret), 'Readable data')
  const keys = [...phone.secrets.values.values()].join()
  assert(!world.suspended || !keys.includes(world.server.userIds.nurse), 'Not wiped')
}

const holds = ({ record }: ServerState, field: Watched, value: string) =>
  record !== undefined && (record[field] ?? '') === value

const wasProposed = ({ states }: Story, field: Watched, value: string) =>
  states
    .flatMap(({ record }) => record?.proposals.flatMap(({ changes }) => changes) ?? [])
    .some(({ path, to }) => path === field && (to ?? '') === value)

const isInConflict = (local: LocalCase | undefined, field: Watched, value: string) =>
  [local?.conflict, ...(local?.earlierConflicts ?? [])].some(lost => lost?.form[field] === value)

function isKept(
  story: Story,
  desk: Desk,
  local: LocalCase | undefined,
  field: Watched,
  wish: Wish,
) {
  const { value, submitted, since } = wish
  if (isInConflict(local, field, value) || wasProposed(story, field, value)) return true
  const mayWait = !submitted || field === 'phonedAt'
  if (mayWait && local?.edited && local.form[field] === value) return true
  // It reached the server, and no older send from this phone replaced it.
  const { states } = story
  const isOwn = ({ record }: ServerState) =>
    states.some(state => state.madeBy === desk && state.record?.acceptedAt === record?.acceptedAt)
  return states.some((state, at) => {
    if (!holds(state, field, value) || (at < since - 1 && !isOwn(state))) return false
    return states.slice(at).find(later => !holds(later, field, value))?.madeBy !== desk
  })
}

/** Nothing that a user entered is lost, unless she gave it up. */
function checkWishes(
  story: Story,
  desk: Desk,
  local: LocalCase | undefined,
  where: string,
  counts = (wish?: Wish) => Boolean(wish),
) {
  const kept = desk.wishes.some(wishes =>
    WATCHED.every(
      field => !counts(wishes[field]) || isKept(story, desk, local, field, wishes[field]!),
    ),
  )
  assert(kept, `Lost: ${where}, ${JSON.stringify(desk.wishes)}`)
}

/** A wipe takes her unsent edits with it, but not what she had submitted. */
export function checkHandIn(story: Story, phone: Phone) {
  const desk = deskOf(story, phone.name, 'nurse')
  checkWishes(story, desk, undefined, `${story.id} at a hand-in`, wish => Boolean(wish?.submitted))
}

/** What a phone showed as acknowledged is back on the server, or was put to someone to decide. */
function checkPromise(
  story: Story,
  { promise, wishes }: Desk,
  local: LocalCase | undefined,
  where: string,
) {
  if (!promise || story.restoredAt === undefined) return
  const record = recordOf(story)
  assert(record, `Not sent back: ${where}`)
  const states = story.states.slice(story.restoredAt)
  // A phone that never heard the reference may have been first to send the case again.
  const sentAsNew = !states[0]!.record && record.events.some(({ kind }) => kind === 'notified')
  assert(sentAsNew || record.reference === promise.reference, `Another reference: ${where}`)

  const lost = story.states.slice(0, story.restoredAt).map(state => state.record?.acceptedAt)
  const isLaterVersion = ({ record: later }: ServerState) =>
    later && later.acceptedAt >= promise.acceptedAt && lost.includes(later.acceptedAt)
  if (states.some(state => isLaterVersion(state) || (state.builtOn ?? '') >= promise.acceptedAt))
    return
  for (const field of WATCHED) {
    const value = promise.values[field]
    const isBack = states.some(state => holds(state, field, value))
    const isHerChoice = wishes.some(own => (own[field]?.value ?? value) !== value)
    const isUnsentEdit = local?.edited && local.form[field] === value
    assert(
      isBack ||
        isHerChoice ||
        isUnsentEdit ||
        isInConflict(local, field, value) ||
        wasProposed(story, field, value),
      `The restore lost ${field}: ${where}`,
    )
  }
}

export async function checkCalm(world: World, story: Story, phone: Phone, workspace: Workspace) {
  const username = world.userOf(workspace)
  const [local, record] = [await workspace.findCase(story.id), await world.server.read(story.id)]
  const desk = deskOf(story, phone.name, username)
  const where = `${story.id} for the ${username} on the ${phone.name} phone`
  checkWishes(story, desk, local, where)
  if (!phone.ranOutOfSpace) checkPromise(story, desk, local, where)

  // What the phone shows is what the server holds.
  assert(!local || !isInOutbox(local.status), `Never sent: ${where}, ${local?.lastError}`)
  if (record?.assigneeId !== world.server.userIds[username])
    return assert(!local || isUnsent(local), `Shown, but not hers on the server: ${where}`)
  if (!local)
    return assert(phone.ranOutOfSpace && record.status === 'submitted', `Missing: ${where}`)
  const standing = (copy: LocalCase | typeof record) => {
    const { status, version, reference, acceptedAt, events } = copy
    return { status, version, reference, acceptedAt, events: events.filter(({ kind }) => kind) }
  }
  assert.deepEqual(
    [standing(local), watchedIn(local.base ?? local.form), local.facts?.classification],
    [standing(record), watchedIn(record), record.classification],
    `Out of date: ${where}`,
  )
  checkHistory(local.events)
}
