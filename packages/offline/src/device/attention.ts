import { ignore } from '../mutex'
import { announceFor, callAs } from './accounts'
import { changeSession, type Account, type DeviceContext } from './context'
import { hasUsableToken } from './session'

/** Tells an official who is not looking at the app that cases have joined her list. Never rejects. */
export async function announceAttention(device: DeviceContext, account: Account): Promise<void> {
  const { options, connection, time } = device
  const isOfficial = account.open?.workspace.state.getState().user.permissions.includes('review')
  if (!isOfficial || !connection.isOnline() || !hasUsableToken(account.session, time.latest()))
    return

  const { count, latest } =
    (await callAs(device, account, 'background', token =>
      options.transport.fetchAttention(token),
    ).catch(ignore)) ?? {}
  await device.exclusively(async () => {
    if (!count || !latest || !account.session) return
    if (latest <= (account.session.announcedUpTo ?? '')) return
    if (announceFor(device, account, { kind: 'attention', count }))
      await changeSession(device, account, { announcedUpTo: latest })
  })
}
