import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { useAdmittedUser } from '@/hooks/useAdmittedUser'
import { useOpeningRoute } from '@/hooks/useOpeningRoute'

export function RootStack(): ReactElement {
  const userId = useAdmittedUser()
  const atWork = userId !== undefined
  useOpeningRoute(userId)

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Protected guard={atWork}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!atWork}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  )
}
