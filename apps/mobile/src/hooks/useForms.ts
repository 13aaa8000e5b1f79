import { NO_CONNECTION, type NotificationForm } from '@mcr/domain'
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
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
  pdf: string
  /** True when the current version could not be had. */
  older: boolean
}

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

/** The current version from the phone, else from the server, else an older one from the phone. */
export function useFormFile(form: NotificationForm, copy: StoredForm): UseQueryResult<FormFile> {
  const workspace = useWorkspace()
  const formStore = useFormStore()
  const cache = useQueryClient()
  const access = useServerAccess()

  async function download(): Promise<string> {
    if (access !== 'open') throw new Error(NO_CONNECTION)
    const pdf = await downloadForm(workspace, form)
    await formStore.keepCopy(form, pdf).catch(sayNotKept)
    void cache.invalidateQueries({ queryKey: cacheKeys.storedForms })
    return pdf
  }

  return useQuery({
    queryKey: cacheKeys.formFile(form.id, form.fileKey),
    enabled: access === 'open' || copy !== 'none',
    // The store holds the file; memory need not.
    gcTime: 0,
    staleTime: Infinity,
    async queryFn() {
      try {
        return { pdf: (await formStore.currentCopy(form)) ?? (await download()), older: false }
      } catch (error) {
        const pdf = await formStore.olderCopy(form)
        if (pdf === null) throw error
        return { pdf, older: true }
      }
    },
  })
}
