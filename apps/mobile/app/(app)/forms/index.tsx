import type { ReactElement } from 'react'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { FormGroup } from '@/components/features/forms/FormGroup'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { PageScroll } from '@/components/ui/PageScroll'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { useForms } from '@/hooks/useForms'
import { useGoBack } from '@/hooks/useGoBack'

export default function FormsScreen(): ReactElement {
  const goBack = useGoBack()
  const { forms, copyOf, readingStore, error, retry } = useForms()
  const categories = [...new Set(forms?.map(form => form.category))].sort()
  return (
    <Page
      head={
        <PageHead title="Forms" onBack={goBack}>
          <ConnectionTag />
        </PageHead>
      }
    >
      <PageScroll>
        {!readingStore && (!forms || error) && (
          <ServerWait purpose="get the list of forms" waiting error={error} retry={retry} />
        )}
        {forms?.length === 0 && (
          <EmptyMessage
            icon="document-text-outline"
            title="No forms yet"
            advice="Your administrator adds the official forms."
          />
        )}
        {forms &&
          categories.map(category => (
            <FormGroup
              key={category}
              category={category}
              forms={forms.filter(form => form.category === category)}
              copyOf={copyOf}
            />
          ))}
      </PageScroll>
    </Page>
  )
}
