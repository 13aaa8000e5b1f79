import { ApiError } from '@mcr/offline'
import { showSnackbar } from '@/components/ui/showSnackbar'

/** Handles a 409: someone else acted first, so the user is told and looks again. */
export const ifChangedMeanwhile =
  (message: string) =>
  (error: unknown): void => {
    if (!(error instanceof ApiError && error.status === 409)) throw error
    showSnackbar(message)
  }
