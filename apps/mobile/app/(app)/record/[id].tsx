import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { EditorPage } from '@/components/features/editor/EditorPage'
import { LoadingRows } from '@/components/ui/LoadingRows'
import { Page } from '@/components/ui/Page'
import { PageScroll } from '@/components/ui/PageScroll'
import { EditorContext, useNewEditor } from '@/hooks/useEditor'
import { useOpening } from '@/hooks/useOpening'
import { formPathOf, type Opening } from '@/lib/editor/caseEditor'

/** `field` is the path of the field to open at. */
type Params = { id: string; field?: string }

export default function RecordScreen(): ReactElement {
  const { id, field } = useLocalSearchParams<Params>()
  return <CaseToEdit key={id} id={id} field={field} />
}

function CaseToEdit({ id, field }: Params): ReactElement {
  const opening = useOpening(id, formPathOf(field))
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
