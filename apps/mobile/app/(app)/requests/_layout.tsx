import { Redirect, Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { usePermission } from '@/hooks/usePermission'

export default function ApproverLayout(): ReactElement {
  const approves = usePermission('approve')
  return approves ? <Stack screenOptions={{ headerShown: false }} /> : <Redirect href="/" />
}
