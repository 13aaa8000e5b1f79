import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { FormViewer } from '@/components/features/forms/FormViewer'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { PageScroll } from '@/components/ui/PageScroll'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { useForms } from '@/hooks/useForms'
import { useGoBack } from '@/hooks/useGoBack'

export default function FormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const goBack = useGoBack()
  const { forms, readingStore, error, retry } = useForms()
  const form = forms?.find(candidate => candidate.id === id)
  return (
    <Page head={<PageHead title={form?.title ?? 'Form'} onBack={goBack} />}>
      {form ? (
        <FormViewer key={form.fileKey} form={form} refreshList={retry} />
      ) : (
        <PageScroll>
          {forms && (
            <EmptyMessage
              icon="document-text-outline"
              title="Form not found"
              advice="It may have been withdrawn. Go back to see the forms in use."
            />
          )}
          {!forms && !readingStore && (
            <ServerWait purpose="open this form" waiting error={error} retry={retry} />
          )}
        </PageScroll>
      )}
    </Page>
  )
}
