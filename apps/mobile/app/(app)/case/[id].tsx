import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { CaseDetail } from '@/components/features/case-detail/CaseDetail'

export default function CaseDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <CaseDetail id={id} />
}
