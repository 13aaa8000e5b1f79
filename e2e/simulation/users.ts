import { dayOf, isEditable, type CaseForm } from '@mcr/domain'
import type { LocalCase, Workspace } from '@mcr/offline'
import { PASSWORD } from '../../apps/server/src/test/harness'
import { idle, validForm } from '../../packages/offline/test/testPhone'
import { lookUp, type Intent, type Phone, type Reporter, type Story, type World } from './world'

/** So few that an edit often goes back to earlier content. */
const TEXTS = ['cough', 'fever', 'rash']

/** The part of a case that the simulated users change. */
export const textOf = ({ notes, outcome }: Pick<CaseForm, 'notes' | 'outcome'>) =>
  `${notes}/${outcome}`

export function enter(world: World, phone: Phone, reporter: Reporter) {
  const { device } = phone
  const { accounts, passwordOnly } = device.state.getState()
  const cached = accounts.some(({ userId, canUnlock }) => userId === reporter.id && canUnlock)
  const credentials = { username: reporter.username, password: PASSWORD }
  phone.signingIn = true
  world.note(cached ? 'unlock' : 'sign in', phone.name, reporter.surname)
  const entering = !cached
    ? device.signIn(credentials)
    : passwordOnly || world.chance(0.4)
      ? device.unlockWithPassword(reporter.id, PASSWORD)
      : device.unlockWithScreenLock(reporter.id)
  world.begin(entering, () => (phone.signingIn = false))
}

/** What the user at this phone can do now, each with its weight. */
export async function userActions(world: World, phone: Phone, workspace: Workspace) {
  const { user, reference, needsSignIn } = workspace.state.getState()
  const reporter = world.reporters.find(({ id }) => id === user.id)!
  const own = world.stories.filter(story => story.reporter === reporter)
  const found = await Promise.all(own.map(({ id }) => lookUp(workspace, id)))
  const shown = found.filter(local => local !== undefined)
  const storyOf = ({ id }: LocalCase) => own.find(story => story.id === id)!

  /** Until the app answers, either the earlier intent or the new one may be what it stored. */
  async function intend(story: Story, next: (last: Intent) => Intent, action: Promise<void>) {
    const before = story.intents.get(phone.name) ?? [
      { text: null, baseVersion: 0, submitted: false },
    ]
    const after = before.map(next)
    story.intents.set(phone.name, [...before, ...after])
    world.begin(action, succeeded => story.intents.set(phone.name, succeeded ? after : before))
    await idle()
  }

  const become = (form: CaseForm, baseVersion: number, submitted: boolean) => () => ({
    text: textOf(form),
    baseVersion,
    submitted,
  })

  async function submit(local: LocalCase) {
    world.note('submit', phone.name, local.id, local.status, textOf(local.form))
    storyOf(local).askedOn.push(local.version)
    await intend(
      storyOf(local),
      become(local.form, local.version, true),
      workspace.submit(local.id),
    )
  }

  async function submitIfSaved(id: string) {
    const saved = phone.isAlive() && (await lookUp(workspace, id))
    if (saved && isEditable(saved.status) && !saved.conflict && world.chance(0.75))
      await submit(saved)
  }

  async function record() {
    const [id, patientId] = [world.random.string.uuid(), world.random.string.uuid()]
    const story: Story = { id, reporter, patientId, intents: new Map(), askedOn: [] }
    const blank = validForm({
      facilityId: world.pick(user.facilities).id,
      conditionId: world.server.conditionId('Measles'),
      patientId,
      surname: reporter.surname,
      now: world.time.now,
    })
    const form = { ...blank, notes: world.pick(TEXTS) }
    world.note('record', phone.name, id, form.notes)
    world.stories.push(story)
    own.push(story)
    await intend(story, become(form, 0, false), workspace.saveEdit(id, form, 'review', 0))
    await submitIfSaved(id)
  }

  async function edit(local: LocalCase) {
    const notes = world.pick(TEXTS.filter(text => text !== local.form.notes))
    const form = { ...local.form, notes }
    world.note('edit', phone.name, local.id, local.status, notes)
    // The editor stays open while the network works, so the case may change under it.
    if (local.status === 'returned' && world.chance(0.3)) await world.deliverAll()
    if (!phone.isAlive()) return
    // Submit all and Retry send a failed case as it was last edited.
    if (local.status === 'failed') storyOf(local).askedOn.push(local.version)
    const saving = workspace.saveEdit(local.id, form, 'review', local.version)
    await intend(storyOf(local), become(form, local.version, false), saving)
    await submitIfSaved(local.id)
  }

  async function reportDeath(local: LocalCase) {
    world.note('report a death', phone.name, local.id)
    storyOf(local).askedOn.push(local.version)
    const next = become({ ...local.form, outcome: 'died' }, local.version, true)
    await intend(storyOf(local), next, workspace.reportDeath(local.id, dayOf(world.time.now)))
  }

  const giveUp = (last: Intent) => ({ ...last, text: null })

  async function resolve(local: LocalCase) {
    const differs = textOf(local.conflict!) !== textOf(local.form)
    const merged = differs && world.chance(0.6) ? local.conflict : null
    const sends = local.status !== 'returned'
    world.note(merged ? 're-apply' : 'discard', phone.name, local.id)
    if (merged && sends) storyOf(local).askedOn.push(local.version)
    const next = merged ? become(merged, local.version, local.status === 'submitted') : giveUp
    await intend(storyOf(local), next, workspace.resolveConflict(local.id, merged))
  }

  async function remove(local: LocalCase) {
    world.note('delete', phone.name, local.id)
    await intend(storyOf(local), giveUp, workspace.deleteDraft(local.id))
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
  const inStatus = (status: string) => (local: LocalCase) => local.status === status

  return [
    { weight: reference ? (own.length < 3 ? 12 : 2) : 0, value: record },
    on(3, inStatus('draft'), edit),
    on(30, inStatus('failed'), edit),
    on(30, local => local.status === 'returned' && !local.conflict, edit),
    on(3, local => isEditable(local.status) && !local.conflict, submit),
    on(3, local => local.status === 'submitted' && local.form.outcome !== 'died', reportDeath),
    on(6, local => local.conflict, resolve),
    on(1, inStatus('draft'), remove),
    on(2, inStatus('failed'), async ({ id }) =>
      press(0, 'retry', () => workspace.retry(id)).value(),
    ),
    press(1, 'submit all', workspace.submitAll),
    press(2, 'refresh', workspace.refresh),
    press(1, 'open lists', () => Promise.all([workspace.loadNotified(), workspace.loadPatients()])),
    press(2, 'switch user', phone.device.switchUser),
    press(1, 'sign out', phone.device.signOut),
    press(needsSignIn ? 12 : 0, 'sign in to send', () =>
      phone.device.signIn({ username: reporter.username, password: PASSWORD }),
    ),
  ].filter(({ weight }) => weight > 0)
}
