import { useGlobalSearchParams, usePathname, useRouter, useSegments, type Href } from 'expo-router'
import { useEffect, useRef } from 'react'
import { device } from '@/lib/device'

/**
 * A reload or a link opens on Unlock. This takes the user on to where it pointed, unless someone
 * other than the last user came in: the address was not theirs.
 */
export function useOpeningRoute(userId: string | undefined): void {
  const router = useRouter()
  const atHome = usePathname() === '/'
  const segments = useSegments()
  const href = { pathname: `/${segments.join('/')}`, params: useGlobalSearchParams() } as Href
  const inApp = segments[0] === '(app)'
  const opening = useRef(
    inApp && !atHome ? { href, owner: device.state.getState().accounts[0]?.userId } : null,
  )

  useEffect(() => {
    if (!userId || !inApp || !opening.current) return
    const { href, owner = userId } = opening.current
    opening.current = null
    if (owner === userId) router.navigate(href)
  }, [userId, inApp, router])
}
