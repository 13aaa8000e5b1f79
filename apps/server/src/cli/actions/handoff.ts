import { countOf, wallClock } from '@mcr/domain'
import { readBacklog, resend, retryNow } from '../../handoff/backlog'
import type { Admin } from '../session'
import { print } from '../terminal'

export async function showBacklog({ db, settings, stdout }: Admin): Promise<void> {
  const { passedOn, waiting, oldestWaiting, failures, unverified, unconfirmed } =
    await readBacklog(db)
  const since = oldestWaiting && wallClock(oldestWaiting).format('YYYY-MM-DD HH:mm')
  print(
    stdout,
    settings.SURVEILLANCE_URL
      ? `Receiver: ${new URL(settings.SURVEILLANCE_URL).origin}`
      : 'SURVEILLANCE_URL is not set here. A server without it passes nothing on.',
    `Passed on: ${countOf(passedOn, 'version')}`,
    `Waiting: ${countOf(waiting, 'version')}${since ? `, the oldest since ${since}` : ''}`,
    ...failures.map(
      ({ cause, refused, changes, references }) =>
        `${refused ? 'Refused' : 'Last try failed for'} ${changes}: ${cause}. See ${references.join(', ')}`,
    ),
  )
  if (unverified) print(stdout, `Unverified, and waiting for an official: ${unverified}`)
  if (unconfirmed)
    print(
      stdout,
      `Marked by 0.2.1, and not known to have arrived: ${countOf(unconfirmed, 'case')}. Run \`mcr handoff resend\`.`,
    )
}

export async function retryBacklog({ db, stamp, stdout }: Admin): Promise<void> {
  const woken = await retryNow(db, stamp)
  print(stdout, `${countOf(woken, 'version')} will be tried again now, by the running server.`)
}

export async function resendCases(
  { db, stamp, stdout }: Admin,
  { all }: { all?: boolean },
): Promise<void> {
  const queued = await resend(db, { all }, stamp)
  print(stdout, `${countOf(queued, 'case')} will be sent again, by the running server.`)
}
