import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { useDeviceState } from '@/hooks/useDevice'

export default function AuthLayout(): ReactElement {
  const unlocking = useDeviceState(state => state.gate === 'unlock')
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Protected guard={unlocking}>
        <Stack.Screen name="unlock" />
      </Stack.Protected>
      <Stack.Protected guard={!unlocking}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  )
}
