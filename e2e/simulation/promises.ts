import assert from 'node:assert/strict'
import { canMove, type CaseEvent, type CaseStatus } from '@mcr/domain'
import type { Workspace } from '@mcr/offline'
import { sql } from 'drizzle-orm'
import type { StoredCase } from '../../packages/offline/src/cases/storedCase'
import { textOf } from './users'
import { lookUp, visibleOn, type Intent, type Phone, type Story, type World } from './world'

/** What must hold: some things at every moment, and the rest once all is calm. */

function checkHistory(events: CaseEvent[], status: CaseStatus) {
  const told = events.map(e => `${e.fromStatus}>${e.toStatus}@${e.version}`).join(' ')
  for (const { fromStatus, toStatus } of events)
    assert(fromStatus ? canMove(fromStatus, toStatus) : toStatus === 'draft', `Illegal: ${told}`)
  assert.equal(new Set(events.map(({ id }) => id)).size, events.length, `Repeats: ${told}`)
  const versions = events.flatMap(({ version }) => version ?? [])
  assert(
    versions.every((version, at) => version > (versions[at - 1] ?? 0)),
    `Out of order: ${told}`,
  )
  assert.equal(events.at(-1)?.toStatus, status, `Does not end in ${status}: ${told}`)
}

export async function checkScreen(world: World, phone: Phone) {
  const workspace = visibleOn(phone)
  if (!workspace) return
  const { user, open, notified, progress } = workspace.state.getState()
  const reporter = world.reporters.find(({ id }) => id === user.id)!
  const patients = [...open, ...(notified ?? [])].map(({ form }) => form.patient)
  for (const { surname } of [...patients, ...workspace.searchPatients('')])
    assert.equal(surname, reporter.surname, "A user saw another's patient")
  for (const { id } of world.stories.filter(story => story.reporter !== reporter))
    assert.equal(await lookUp(workspace, id), undefined, "A user found another's case")
  for (const { events, status } of open) checkHistory(events, status)
  assert(
    progress || open.every(({ status }) => status !== 'submitting'),
    'A case shows as submitting while nothing is being sent',
  )
}

export function checkStorage(world: World, phone: Phone) {
  const stored = [...phone.storage.values].join()
  for (const { id, username, surname } of world.reporters)
    for (const secret of [id, username, surname]) assert(!stored.includes(secret), 'Readable data')
}

/** The server's record of a case, with the text of each version that it accepted. */
export async function heldFor(world: World, story: Story) {
  const { rows } = await world.server.db.execute<any>(sql`
    select case_id, version, content from case_versions
    where case_id in (select id from cases
      where created_by = ${story.reporter.id} and patient_id = ${story.patientId})
    order by version`)
  const { status, body: record } = await world.official.get(`/cases/${story.id}`)
  assert.equal(status, rows.length ? 200 : 404, 'A case is held under another id or author')
  if (!rows.length) return undefined
  assert(
    rows.every(row => row.case_id === story.id),
    'A case was stored under two ids',
  )
  assert(rows.length <= story.askedOn.length, 'A case was stored more often than it was submitted')
  checkHistory(record.events, record.status)
  for (const { toStatus, version } of record.events)
    if (toStatus === 'returned' && record.version > version)
      assert(story.askedOn.includes(version), 'A return was undone by someone who never saw it')
  const versions = rows.map(({ version, content }) => ({
    version,
    text: textOf(content),
    phone: world.network.madeBy.get(`${story.id} ${version}`),
  }))
  return { record, versions }
}

type Held = Awaited<ReturnType<typeof heldFor>>

function isKept(intent: Intent, local: StoredCase | undefined, held: Held, phone: Phone) {
  const { text, baseVersion, submitted } = intent
  if (text === null || local?.heldEdits.some(({ form }) => textOf(form) === text)) return true
  if (!submitted && local && textOf(local.form) === text) return true
  // It reached the server, and only another phone has changed it since.
  return held?.versions.some((made, at, all) => {
    const later = all.slice(at + 1)
    const inForce = (later[0]?.version ?? Infinity) > baseVersion + 1
    return made.text === text && inForce && later.every(other => other.phone !== phone.name)
  })
}

export async function checkCalm(story: Story, held: Held, phone: Phone, workspace: Workspace) {
  const local = (await workspace.findCase(story.id)) as StoredCase | undefined
  const intents = story.intents.get(phone.name) ?? []
  const where = `${story.id} on the ${phone.name} phone`
  assert(
    !intents.length || intents.some(intent => isKept(intent, local, held, phone)),
    `Lost: ${where}, ${JSON.stringify({ intents, versions: held?.versions })}`,
  )
  if (!held) return assert(!local || local.status === 'draft', `Never sent: ${where}`)
  // Only a submitted case may have given way to a full phone.
  if (!local) return assert.equal(held.record.status, 'submitted', `A return was missed: ${where}`)
  const { status, version, reference } = held.record
  assert.deepEqual(
    [local.status, local.version, local.reference],
    [status, version, reference],
    where,
  )
  if (!local.edited) assert.equal(textOf(local.form), textOf(held.record), `Out of date: ${where}`)
  if (status === 'returned') assert.equal(local.events.at(-1)!.note, 'Check it', `Reason: ${where}`)
  checkHistory(local.events, status)
}
