import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { ComponentType } from 'react'
import { cacheKeys } from '@/constants/cacheKeys'
import type { PdfPagesProps } from './PdfPages'

const loadPdfPages = (): Promise<ComponentType<PdfPagesProps>> =>
  import('./PdfPages').then(
    loaded => loaded.default,
    () => Promise.reject(new Error('The part of the app that shows forms did not load.')),
  )

/** pdf.js is too large for the web app's first load, so a browser may have a form and lack it. */
export const usePdfPages = (enabled = true): UseQueryResult<ComponentType<PdfPagesProps>> =>
  useQuery({ queryKey: cacheKeys.formViewer, queryFn: loadPdfPages, staleTime: Infinity, enabled })
