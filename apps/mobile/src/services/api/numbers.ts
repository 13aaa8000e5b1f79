import { pageSchema, type CaseFilter, type Page } from '@mcr/domain'
import {
  facilityActivitySchema,
  signalsSchema,
  summarySchema,
  weeklyReportSchema,
  type DownloadRequest,
  type FacilityActivity,
  type SignalQuery,
  type Signals,
  type Summary,
  type SummaryQuery,
  type WeeklyReport,
  type WeeklyReportQuery,
} from '@mcr/domain/summary'
import type { Workspace } from '@mcr/offline'
import { callBackend, downloadFile } from './backend'

export const fetchSummary = (workspace: Workspace, params: SummaryQuery): Promise<Summary> =>
  callBackend(workspace, summarySchema, { url: '/summary', params })

export const fetchFacilityActivity = (
  workspace: Workspace,
  params: CaseFilter,
): Promise<Page<FacilityActivity>> =>
  callBackend(workspace, pageSchema(facilityActivitySchema), { url: '/summary/facilities', params })

export const fetchWeeklyReport = (
  workspace: Workspace,
  params: WeeklyReportQuery,
): Promise<WeeklyReport> =>
  callBackend(workspace, weeklyReportSchema, { url: '/summary/week', params })

export const fetchSignals = (workspace: Workspace, params: SignalQuery): Promise<Signals> =>
  callBackend(workspace, signalsSchema, { url: '/signals', params })

export const fetchLineList = (
  workspace: Workspace,
  data: DownloadRequest,
  signal: AbortSignal,
): Promise<Uint8Array> =>
  downloadFile(workspace, { method: 'POST', url: '/cases/export', data, signal })
