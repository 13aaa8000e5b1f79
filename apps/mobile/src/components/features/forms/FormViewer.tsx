import type { NotificationForm } from '@mcr/domain'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { LoadingRows } from '@/components/ui/LoadingRows'
import { PageScroll } from '@/components/ui/PageScroll'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { cacheKeys } from '@/constants/cacheKeys'
import { useFormFile } from '@/hooks/useForms'
import type { StoredForm } from '@/services/storage/formStore'
import { FormReader } from './FormReader'

interface Props {
  form: NotificationForm
  copy: StoredForm
  /** A download may have failed because the list is out of date. */
  refreshList: () => void
}

/** Gets the file and pdf.js, which is large enough to stay out of the web app's first load. */
export function FormViewer({ form, copy, refreshList }: Props): ReactElement {
  const file = useFormFile(form, copy)
  const viewer = useQuery({
    queryKey: cacheKeys.formViewer,
    queryFn: () => import('./PdfPages'),
    staleTime: Infinity,
  })
  if (file.data && viewer.data)
    return <FormReader title={form.title} file={file.data} Pages={viewer.data.default} />

  const retry = (): void => {
    refreshList()
    void file.refetch()
    void viewer.refetch()
  }
  return (
    <PageScroll>
      {file.isFetching || viewer.isFetching ? (
        <LoadingRows />
      ) : (
        <>
          <ServerWait purpose="open this form" error={file.error ?? viewer.error} retry={retry} />
          <EmptyMessage
            icon="cloud-download-outline"
            title="Available when online"
            advice="Once you have opened a form, it stays on this phone."
          />
        </>
      )}
    </PageScroll>
  )
}
