import { countOf, MAX_HAND_IN_CASES } from '@mcr/domain'
import { ApiError } from '../errors'
import { succeeds } from '../mutex'
import { handInOf } from '../queue/submission'
import type { HandIn } from '../transport/deviceCalls'
import { closeAccount, type Account, type DeviceContext } from './context'

/** What became of a suspended account's unsent cases. It is kept until its owner has read it. */
export interface Wipe {
  username: string
  handedIn: number
  /** Sent in a hand-in that has had no answer. */
  unconfirmed: number
  lost: number
}

/** They must fit one keychain value. */
const WIPES_KEPT = 10

export function wipeInWords({ username, handedIn, unconfirmed, lost }: Wipe): string {
  const unsent = (count: number): string => countOf(count, 'unsent case')
  return [
    `The account ${username} was suspended, so its data was removed from this phone.`,
    handedIn && `The phone handed in ${unsent(handedIn)} for an official to check.`,
    unconfirmed && `It tried to hand in ${unsent(unconfirmed)}, and has had no answer.`,
    lost && `${unsent(lost)} could not be handed in.`,
    unconfirmed + lost && 'Ask a colleague to notify whatever is missing.',
    !(handedIn + unconfirmed + lost) && 'It found no unsent cases.',
  ]
    .filter(Boolean)
    .join(' ')
}

/** Replaces what is known of this user's wipe, or with null forgets it. */
export async function noteWipe(
  device: DeviceContext,
  username: string,
  counts: Omit<Wipe, 'username'> | null,
): Promise<void> {
  const others = device.facts().wipes.filter(wipe => wipe.username !== username)
  const wipes = counts ? [...others, { username, ...counts }].slice(-WIPES_KEPT) : others
  device.update({ wipes })
  await succeeds(device.keychain.wipes.write(wipes))
}

/** Locks and erases the account. Its Outbox then lives in memory alone, so a kill leaves nothing. */
async function erase(device: DeviceContext, account: Account): Promise<HandIn> {
  const { slot, session } = account
  const { activeAccount, locked } = device.facts()
  if (activeAccount === account && !locked)
    device.update({ askedToSignIn: true, addressee: slot.username })
  await Promise.all([succeeds(device.slots.beginWipe(slot)), closeAccount(device, account)])

  const unsent = await device.slots.unsentCases(slot).catch(() => [])
  const outbox = session ? unsent.flatMap(stored => handInOf(stored) ?? []) : []
  const cases = outbox.slice(0, MAX_HAND_IN_CASES)
  const lost = unsent.length - cases.length
  await noteWipe(device, slot.username, { handedIn: 0, unconfirmed: cases.length, lost })
  await succeeds(device.slots.finishWipe(slot))
  device.update({ accounts: device.facts().accounts.filter(other => other !== account) })
  return { cases, leftBehind: lost }
}

/** Wipes a suspended account, and makes one try to hand in its Outbox. Never rejects. */
export async function wipeAccount(device: DeviceContext, account: Account): Promise<void> {
  const { token, handIn } = await device.exclusively(async () => ({
    token: account.session?.token,
    handIn: device.facts().accounts.includes(account) && (await erase(device, account)),
  }))
  if (!token || !handIn) return

  // Out of turn, so that a colleague can unlock meanwhile.
  const handedIn = await device.options.transport.handIn(token, handIn).then(
    ({ taken }) => taken,
    (error: unknown) => (error instanceof ApiError && error.status < 500 ? 0 : null),
  )
  if (handedIn === null) return
  const lost = handIn.cases.length + handIn.leftBehind - handedIn
  await device.exclusively(async () => {
    if (device.facts().ready)
      await noteWipe(device, account.slot.username, { handedIn, unconfirmed: 0, lost })
  })
}
