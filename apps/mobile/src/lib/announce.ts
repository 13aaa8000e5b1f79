import { countOf } from '@mcr/domain'
import type { Announcement } from '@mcr/offline'
import { notify } from '@/services/platform/notifications'

export const signInToSend = (count: number): string => `Sign in to send ${countOf(count, 'case')}`

const WORDING: Record<Announcement['kind'], (count: number) => { title: string; body: string }> = {
  failed: count => ({
    title: `${countOf(count, 'case')} could not be sent`,
    body: 'Open the Outbox to see why.',
  }),
  returned: count => ({
    title: `${countOf(count, 'case')} returned to you`,
    body: 'An official asks for a correction.',
  }),
  attention: count => ({
    title: `${countOf(count, 'case')} ${count === 1 ? 'needs' : 'need'} attention`,
    body: 'Open the app to see what is new.',
  }),
  signInToSend: count => ({
    title: signInToSend(count),
    body: 'Your session has ended. Your cases are safe on this phone.',
  }),
}

export function announce({ kind, count }: Announcement): Promise<void> {
  // Home and the Outbox say the same, so a notification that cannot be shown loses nothing.
  return notify({ id: kind, ...WORDING[kind](count) }).catch(console.warn)
}
