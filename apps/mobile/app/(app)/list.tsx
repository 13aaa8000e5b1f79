import type { ReactElement } from 'react'
import { CaseListScreen } from '@/components/features/case-list/CaseListScreen'
import { useGoBack } from '@/hooks/useGoBack'

/** The cases behind a figure, or those of one patient or household. */
export default function OpenedListScreen(): ReactElement {
  return <CaseListScreen onBack={useGoBack()} />
}
