import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { EditorPage } from '@/components/features/editor/EditorPage'
import { EditorProvider } from '@/components/features/editor/EditorProvider'
import { LoadingRows } from '@/components/ui/LoadingRows'
import { Page } from '@/components/ui/Page'
import { PageScroll } from '@/components/ui/PageScroll'
import { useOpening } from '@/hooks/useOpening'
import { formPathOf } from '@/lib/editor/caseEditor'

/** `field` is the path of the field to open at. */
type Params = { id: string; field?: string }

export default function RecordScreen(): ReactElement {
  const { id, field } = useLocalSearchParams<Params>()
  return <CaseToEdit key={id} id={id} field={field} />
}

function CaseToEdit({ id, field }: Params): ReactElement {
  const opening = useOpening(id, formPathOf(field))
  return opening ? (
    <EditorProvider opening={opening}>
      <EditorPage />
    </EditorProvider>
  ) : (
    <Page>
      <PageScroll>
        <LoadingRows />
      </PageScroll>
    </Page>
  )
}
