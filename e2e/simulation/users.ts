import { callAbout, dayOf, isInOutbox, withEdits, type CaseForm } from '@mcr/domain'
import {
  canDiscardEdit,
  canEdit,
  canTakeBack,
  editsIn,
  isWaiting,
  type Amendment,
  type LocalCase,
  type Workspace,
} from '@mcr/offline'
import { idle, validForm } from '../../packages/offline/test/testPhone'
import { PASSWORD, type Username } from './servers'
import {
  deskOf,
  versionKey,
  WATCHED,
  type Story,
  type Watched,
  type Wish,
  type Wishes,
} from './story'
import { lookUp, SURNAMES, type Phone, type World } from './world'

/** So few that an edit often goes back to earlier content. */
const TEXTS = ['cough', 'fever', 'rash']

export function enter(world: World, phone: Phone, username: Username) {
  const { device } = phone
  const id = world.server.userIds[username]
  const { accounts, passwordOnly } = device.state.getState()
  const cached = accounts.some(({ userId, canUnlock }) => userId === id && canUnlock)
  phone.signingIn = true
  world.note(cached ? 'unlock' : 'sign in', phone.name, username)
  const entering = !cached
    ? device.signIn({ username, password: PASSWORD })
    : passwordOnly || world.chance(0.4)
      ? device.unlockWithPassword(id, PASSWORD)
      : device.unlockWithScreenLock(id)
  world.begin(entering, () => (phone.signingIn = false))
}

type Rethink = (wish: Wish | undefined, field: Watched) => Wish | undefined

const rethought = (wishes: Wishes, rethink: Rethink): Wishes =>
  Object.fromEntries(WATCHED.map(field => [field, rethink(wishes[field], field)]))

/** What the user at this phone can do now, each with its weight. */
export async function userActions(world: World, phone: Phone, workspace: Workspace) {
  const { user, reference, needsSignIn } = workspace.state.getState()
  const username = world.userOf(workspace)
  const found = await Promise.all(world.stories.map(({ id }) => lookUp(workspace, id)))
  const shown = found.filter(local => local !== undefined)
  const storyOf = (id: string) => world.stories.find(story => story.id === id)!
  const deskAt = (id: string) => deskOf(storyOf(id), phone.name, username)

  /** Until the app answers, either the earlier wishes or the new ones may be what it stored. */
  async function intend(id: string, rethink: Rethink, action: Promise<void>) {
    const desk = deskAt(id)
    const before = desk.wishes
    const after = before.map(wishes => rethought(wishes, rethink))
    desk.wishes = [...before, ...after]
    world.begin(action, succeeded => (desk.wishes = succeeded ? after : before))
    await idle()
  }

  const entering =
    (id: string, values: Partial<CaseForm>, submitted: boolean): Rethink =>
    (wish, field) => {
      if (!(field in values)) return wish
      const [{ states }, local] = [storyOf(id), shown.find(other => other.id === id)]
      // Going back to the value that she began from asks only that her own sends leave it alone.
      const since =
        local?.base?.[field] === values[field]
          ? states.findIndex(({ record }) => record?.acceptedAt === local?.acceptedAt)
          : states.length
      return { value: values[field]!, submitted, since }
    }

  function askToSend({ id, acceptedAt, status }: LocalCase) {
    const desk = deskAt(id)
    desk.tookBack = false
    desk.askedOn
      .add(versionKey(acceptedAt, false))
      .add(versionKey(acceptedAt, status === 'returned'))
  }

  async function submit(local: LocalCase) {
    world.note('submit', phone.name, local.id, local.status)
    askToSend(local)
    const sent: Rethink = (wish, field) =>
      wish?.value === local.form[field] ? { ...wish, submitted: true } : wish
    await intend(local.id, sent, workspace.submit(local.id))
  }

  async function submitIfSaved(id: string) {
    const saved = phone.isAlive() && (await lookUp(workspace, id))
    if (saved && saved.edited && !saved.conflict && world.chance(0.75)) await submit(saved)
  }

  async function record() {
    const id = world.random.string.uuid()
    const blank = validForm({
      facilityId: username === 'nurse' ? world.pick(user.facilities).id : user.activeFacilityId,
      conditionId: reference!.conditions.find(({ name }) => name === 'Measles')!.id,
      patientId: world.random.string.uuid(),
      surname: SURNAMES[username],
      now: world.time.now,
    })
    const notes = world.pick(TEXTS)
    const story: Story = {
      id,
      owners: [username],
      mayHaveLeft: world.unlinked,
      desks: new Map(),
      states: [],
      receipts: new Map(),
    }
    world.stories.push(story)
    world.note('record', phone.name, id, notes)
    const saving = workspace.saveEdit(id, { ...blank, notes }, 'review')
    await intend(id, entering(id, { notes }, false), saving)
    await submitIfSaved(id)
  }

  async function edit(local: LocalCase) {
    const notes = world.pick(TEXTS.filter(text => text !== local.form.notes))
    world.note('edit', phone.name, local.id, local.status, notes)
    // The editor stays open while the network works, so the case may change under it.
    if (world.chance(0.2)) await world.deliverAll()
    if (!phone.isAlive()) return
    const saving = workspace.saveEdit(local.id, { ...local.form, notes }, 'review', local)
    await intend(local.id, entering(local.id, { notes }, false), saving)
    await submitIfSaved(local.id)
  }

  const amend =
    (name: string, changesTo: (form: CaseForm) => Amendment) => async (local: LocalCase) => {
      const changes = changesTo(local.form)
      const waitsIn = { withdraw: ['draft'], 'phone in': ['draft', 'returned', 'failed'] }[name]
      const sends = !(waitsIn ?? ['draft', 'returned']).includes(local.status)
      world.note(name, phone.name, local.id, local.status, Object.values(changes)[0])
      if (sends) askToSend(local)
      await intend(local.id, entering(local.id, changes, sends), workspace.amend(local.id, changes))
    }
  const reportDeath = amend('report a death', () => ({
    outcome: 'died',
    dateOfDeath: dayOf(world.time.now),
  }))
  const withdraw = amend('withdraw', form => ({
    withdrawalReason: form.withdrawalReason ? '' : 'Mistake',
  }))
  const phoneIn = amend('phone in', form => callAbout(form, new Date(world.time.now).toISOString()))

  async function takeBack({ id }: LocalCase) {
    world.note('take back', phone.name, id)
    // A copy of a refused request that outlives its answer is beyond what any phone can know.
    for (const packet of world.network.packets.filter(({ isRepeat }) => isRepeat))
      world.network.take(packet)
    const unsent: Rethink = (wish, field) =>
      wish && field !== 'withdrawalReason' ? { ...wish, submitted: false } : undefined
    const taking = workspace.takeBack(id).then(() => void (deskAt(id).tookBack = true))
    await intend(id, unsent, taking)
  }

  async function resolve({ id, conflict, form }: LocalCase) {
    const edits = editsIn(conflict!, form, dayOf(world.time.now))
    const chosen = edits.filter(() => world.chance(0.6))
    const merged = chosen.length ? withEdits(form, conflict!.form, chosen) : null
    world.note(
      merged ? 're-apply' : 'discard a conflict',
      phone.name,
      id,
      ...chosen.map(e => e.key),
    )
    const decided: Rethink = (wish, field) => {
      if (!edits.some(({ key }) => key === field)) return wish
      const isChosen = chosen.some(({ key }) => key === field)
      return isChosen ? entering(id, merged!, false)(wish, field) : undefined
    }
    if (world.restored) deskAt(id).promise = undefined
    await intend(id, decided, workspace.resolveConflict(id, merged))
    await submitIfSaved(id)
  }

  async function discard({ id, status, base }: LocalCase) {
    world.note('discard', phone.name, id, status)
    if (status === 'draft') deskAt(id).wasShown = false
    const discarding = status === 'draft' ? workspace.deleteDraft(id) : workspace.discardEdit(id)
    // A call that met a return waits as an edit, and is among the changes that she is shown.
    const unsentCall = status === 'returned' && !base?.phonedAt && 'phonedAt'
    await intend(
      id,
      (wish, field) => (wish?.submitted && field !== unsentCall ? wish : undefined),
      discarding,
    )
  }

  const on = (weight: number, fits: (local: LocalCase) => unknown, act: typeof edit) => {
    const fitting = shown.filter(fits)
    return { weight: fitting.length && weight, value: () => act(world.pick(fitting)) }
  }
  const press = (weight: number, name: string, act: () => Promise<unknown>) => ({
    weight,
    value: async () => {
      world.note(name, phone.name)
      world.begin(act())
    },
  })
  const isReturned = (local: LocalCase) => local.status === 'returned' && canEdit(local)
  const isBegun = (local: LocalCase) => local.status !== 'draft' && !local.conflict

  return [
    {
      weight: reference && user.facilities.length ? (shown.length < 3 ? 20 : 2) : 0,
      value: record,
    },
    on(6, canEdit, edit),
    on(30, local => isInOutbox(local.status) && canEdit(local), edit),
    on(20, isReturned, edit),
    on(20, isReturned, submit),
    on(4, local => local.edited && canEdit(local), submit),
    on(3, local => isBegun(local) && local.form.outcome !== 'died', reportDeath),
    on(3, isBegun, withdraw),
    on(8, local => isBegun(local) && isWaiting(local), withdraw),
    on(3, local => isBegun(local) && !local.form.phonedAt, phoneIn),
    on(6, canTakeBack, takeBack),
    on(10, local => local.conflict, resolve),
    on(2, local => local.status === 'draft' || canDiscardEdit(local), discard),
    on(
      2,
      local => local.status === 'failed',
      ({ id }) => press(0, 'retry', () => workspace.retry(id)).value(),
    ),
    press(1, 'submit all', workspace.submitAll),
    press(2, 'refresh', workspace.refresh),
    press(1, 'open lists', () => Promise.all([workspace.loadNotified(), workspace.loadPatients()])),
    press(2, 'switch user', phone.device.switchUser),
    press(1, 'sign out', phone.device.signOut),
    press(needsSignIn ? 20 : 0, 'sign in to send', () =>
      phone.device.signIn({ username, password: PASSWORD }),
    ),
  ].filter(({ weight }) => weight > 0)
}
