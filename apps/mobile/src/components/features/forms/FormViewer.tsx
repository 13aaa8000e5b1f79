import type { NotificationForm } from '@mcr/domain'
import type { ReactElement } from 'react'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { LoadingRows } from '@/components/ui/LoadingRows'
import { Notice } from '@/components/ui/Notice'
import { PageScroll } from '@/components/ui/PageScroll'
import { useFormFile } from '@/hooks/useForms'
import { DownloadProgress } from './DownloadProgress'
import { FormReader } from './FormReader'
import { usePdfPages } from './usePdfPages'

interface Props {
  form: NotificationForm
  /** A download may have failed because the list is out of date. */
  refreshList: () => void
}

export function FormViewer({ form, refreshList }: Props): ReactElement {
  const { file, readingStore, percent, error, downloadAgain } = useFormFile(form)
  const pages = usePdfPages()
  const retry = (): void => {
    refreshList()
    downloadAgain()
    if (pages.isError) void pages.refetch()
  }
  const progress = percent !== null && <DownloadProgress percent={percent} onRetry={retry} />

  if (file && pages.data)
    return (
      <FormReader key={String(file.older)} title={form.title} pdf={file.pdf} Pages={pages.data}>
        {file.older && (
          <Notice
            tone="warning"
            icon="time-outline"
            title="This is an older version"
            message={
              error
                ? 'The new one could not be downloaded.'
                : 'The new one opens once it has been downloaded.'
            }
            action={error ? { label: 'Try again', onPress: retry } : undefined}
          />
        )}
        {progress}
      </FormReader>
    )
  if (progress || readingStore || pages.isFetching)
    return <PageScroll>{progress || <LoadingRows />}</PageScroll>
  return (
    <PageScroll>
      <ServerWait purpose="open this form" error={error ?? pages.error} retry={retry} />
      <EmptyMessage
        icon="cloud-download-outline"
        title="Available when online"
        advice="Once you have opened a form, it stays on this phone."
      />
    </PageScroll>
  )
}
