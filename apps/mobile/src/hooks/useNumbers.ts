import type { CaseFilter, Day, Page } from '@mcr/domain'
import type {
  FacilityActivity,
  SignalQuery,
  Signals,
  Summary,
  SummaryQuery,
  WeeklyReport,
  WeeklyReportQuery,
} from '@mcr/domain/summary'
import type { Workspace } from '@mcr/offline'
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { use } from 'react'
import { HiddenContext } from '@/components/ui/Overlay'
import { cacheKeys } from '@/constants/cacheKeys'
import { device } from '@/lib/device'
import {
  fetchFacilityActivity,
  fetchSignals,
  fetchSummary,
  fetchWeeklyReport,
} from '@/services/api/numbers'
import { useServerAccess } from './useServerAccess'
import { useWorkspace } from './useWorkspace'

/** An answer stays with its question, so that a figure always opens the list that it counted. */
export interface Counted<Query, Answer> {
  query: Query
  answer: Answer
  at: number
}

export interface Numbers<Query, Answer> {
  counted: Counted<Query, Answer> | undefined
  /** The answer is to the question before, and stands in until the next arrives. */
  outdated: boolean
  error: Error | null
  retry: () => void
}

const RECOUNT_EVERY_MS = 15 * 60_000

function useNumbers<Query, Answer>(
  key: QueryKey,
  fetchAnswer: (workspace: Workspace, query: Query) => Promise<Answer>,
  query: Query,
): Numbers<Query, Answer> {
  const workspace = useWorkspace()
  const access = useServerAccess()
  const locked = use(HiddenContext)
  // Counting is costly, so a screen counts only while it shows, and again when it comes back.
  const enabled = useIsFocused() && !locked && access === 'open'
  const { data, isPlaceholderData, isFetching, error, refetch } = useQuery({
    queryKey: key,
    queryFn: async () => ({ query, answer: await fetchAnswer(workspace, query), at: device.now() }),
    placeholderData: enabled ? keepPreviousData : undefined,
    refetchInterval: RECOUNT_EVERY_MS,
    enabled,
  })
  return {
    counted: data,
    outdated: isPlaceholderData,
    error: isFetching ? null : error,
    retry: () => void refetch(),
  }
}

export const useSummary = (query: SummaryQuery): Numbers<SummaryQuery, Summary> =>
  useNumbers(cacheKeys.summary(query), fetchSummary, query)

export const useFacilityActivity = (
  filter: CaseFilter,
): Numbers<CaseFilter, Page<FacilityActivity>> =>
  useNumbers([...cacheKeys.summary(filter), 'facilities'], fetchFacilityActivity, filter)

export const useWeeklyReport = (
  query: WeeklyReportQuery,
): Numbers<WeeklyReportQuery, WeeklyReport> =>
  useNumbers([...cacheKeys.summary(query), 'week'], fetchWeeklyReport, query)

export const useSignals = (query: SignalQuery & { on: Day }): Numbers<SignalQuery, Signals> =>
  useNumbers([...cacheKeys.signals(query.on), query], fetchSignals, query)
