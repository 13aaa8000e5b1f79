import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { EditorPage } from '@/components/features/editor/EditorPage'
import { LoadingRows } from '@/components/ui/LoadingRows'
import { Page } from '@/components/ui/Page'
import { PageScroll } from '@/components/ui/PageScroll'
import { EditorContext, useNewEditor } from '@/hooks/useEditor'
import { useOpening } from '@/hooks/useOpening'
import type { Opening } from '@/lib/editor/caseEditor'

export default function RecordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <CaseToEdit key={id} id={id} />
}

function CaseToEdit({ id }: { id: string }): ReactElement {
  const opening = useOpening(id)
  if (opening) return <OpenCase opening={opening} />
  return (
    <Page>
      <PageScroll>
        <LoadingRows />
      </PageScroll>
    </Page>
  )
}

function OpenCase({ opening }: { opening: Opening }): ReactElement {
  return (
    <EditorContext value={useNewEditor(opening)}>
      <EditorPage />
    </EditorContext>
  )
}
