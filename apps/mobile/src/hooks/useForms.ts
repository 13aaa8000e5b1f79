import type { NotificationForm } from '@mcr/domain'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { cacheKeys } from '@/constants/cacheKeys'
import { downloadForm, fetchForms } from '@/services/api/forms'
import { formStoreOf, type FormStore, type StoredForm } from '@/services/storage/formStore'
import { useServerAccess } from './useServerAccess'
import { useWorkspace, useWorkspaceState } from './useWorkspace'

export interface Forms {
  /** Undefined until the phone or the server has given a list. */
  forms: NotificationForm[] | undefined
  copyOf: (form: NotificationForm) => StoredForm
  readingStore: boolean
  error: Error | null
  retry: () => void
}

export interface FormFile {
  /** The newest copy at hand. An older one stands in while the current one is downloaded. */
  file: { pdf: string; older: boolean } | null
  readingStore: boolean
  /** Null unless a download is under way. */
  percent: number | null
  error: Error | null
  downloadAgain: () => void
}

/** The store keeps a file, so memory need not once its screen has closed. */
const READ_ONCE = { gcTime: 0, staleTime: Infinity }

function useFormStore(): FormStore {
  const userId = useWorkspaceState(state => state.user.id)
  return formStoreOf(userId, useWorkspace().cipher)
}

const sayNotKept = (): void => showSnackbar('Not kept for offline use: this phone is out of room')

/** The list that was kept shows at once; the server's takes its place when it comes. */
export function useForms(): Forms {
  const workspace = useWorkspace()
  const formStore = useFormStore()
  const cache = useQueryClient()
  const kept = useQuery({ queryKey: cacheKeys.storedForms, queryFn: formStore.contents })
  const listed = useQuery({
    queryKey: cacheKeys.formList,
    enabled: useServerAccess() === 'open',
    async queryFn() {
      const forms = await fetchForms(workspace)
      await formStore.keepList(forms).catch(sayNotKept)
      void cache.invalidateQueries({ queryKey: cacheKeys.storedForms })
      return forms
    },
  })
  return {
    forms: listed.data ?? kept.data?.forms ?? undefined,
    copyOf: form => kept.data?.copyOf(form) ?? 'none',
    readingStore: kept.isPending,
    error: listed.isFetching ? null : listed.error,
    retry: () => void listed.refetch(),
  }
}

/** Leaving the screen ends a download, so one that hangs is not waited for a second time. */
export function useFormFile(form: NotificationForm): FormFile {
  const workspace = useWorkspace()
  const formStore = useFormStore()
  const cache = useQueryClient()
  const access = useServerAccess()
  const [percent, setPercent] = useState(0)
  const fileKey = cacheKeys.formFile(form.id, form.fileKey)
  const downloadKey = [...fileKey, 'download']

  const stored = useQuery({
    ...READ_ONCE,
    queryKey: [...fileKey, 'stored'],
    async queryFn() {
      const current = await formStore.currentCopy(form)
      const pdf = current ?? (await formStore.olderCopy(form))
      return pdf === null ? null : { pdf, older: current === null }
    },
  })
  const download = useQuery({
    ...READ_ONCE,
    queryKey: downloadKey,
    enabled: access === 'open' && !stored.isPending && stored.data?.older !== false,
    async queryFn({ signal }) {
      setPercent(0)
      const pdf = await downloadForm(workspace, form, {
        signal,
        onDownloadProgress: ({ progress = 0 }) => setPercent(Math.floor(progress * 100)),
      })
      await formStore.keepCopy(form, pdf).catch(sayNotKept)
      void cache.invalidateQueries({ queryKey: cacheKeys.storedForms })
      return { pdf, older: false }
    },
  })

  return {
    file: download.data ?? stored.data ?? null,
    readingStore: stored.isPending,
    percent: download.isFetching ? percent : null,
    error: download.error,
    downloadAgain() {
      // Unlike a refetch, a reset also ends a download that is under way.
      if (!download.data) void cache.resetQueries({ queryKey: downloadKey })
    },
  }
}
