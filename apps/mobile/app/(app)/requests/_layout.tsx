import { Redirect, Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { useIsApprover } from '@/hooks/useApprovals'

export default function RequestsLayout(): ReactElement {
  return useIsApprover() ? <Stack screenOptions={{ headerShown: false }} /> : <Redirect href="/" />
}
