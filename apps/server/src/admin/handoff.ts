import { countOf, wallClock } from '@mcr/domain'
import { print } from '../cli/terminal'
import { readBacklog, retryNow } from '../handoff/backlog'
import { auditedChange, type Admin } from './session'

export async function showBacklog({ db, settings, stdout }: Admin): Promise<void> {
  const { passedOn, waiting, oldestWaiting, failures } = await readBacklog(db)
  const since = oldestWaiting && wallClock(oldestWaiting).format('YYYY-MM-DD HH:mm')
  print(
    stdout,
    settings.SURVEILLANCE_URL
      ? `Receiver: ${new URL(settings.SURVEILLANCE_URL).origin}`
      : 'SURVEILLANCE_URL is not set here. A server without it passes nothing on.',
    `Passed on: ${countOf(passedOn, 'version')}`,
    `Waiting: ${countOf(waiting, 'version')}${since ? `, the oldest since ${since}` : ''}`,
    ...failures.map(
      ({ cause, versions, references }) =>
        `Last try failed for ${versions}: ${cause}. See ${references.join(', ')}`,
    ),
  )
}

export async function retryBacklog({ db, stdout }: Admin): Promise<void> {
  const woken = await auditedChange(db, 'handoff.retried', {}, retryNow)
  print(stdout, `${countOf(woken, 'version')} will be tried again now, by the running server.`)
}
