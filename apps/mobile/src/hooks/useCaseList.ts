import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, type CaseFilter, type ServerCase } from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import { useEffect, useState } from 'react'
import { cacheKeys } from '@/constants/cacheKeys'
import { fetchCases } from '@/services/api/cases'
import { passesFilter } from '@/utils/caseFilter'
import { useToday } from './useDevice'
import { useServerPages } from './useServerPages'
import { useOpenCases } from './useOpenCases'
import { useWorkspace, useWorkspaceState } from './useWorkspace'

/** `notified` is one's own accepted cases; `facilities` is an official's view of everyone's. */
export type CaseListView = 'captured' | 'notified' | 'facilities'

export interface CaseList {
  items: (LocalCase | ServerCase)[]
  /** What is still to come, and from where. */
  awaiting: 'store' | 'server' | null
  error?: Error | null
  retry?: () => void
  loadMore?: () => void
}

const receivedAt = (item: LocalCase | ServerCase): string => item.submittedAt ?? item.createdAt

const newestReceivedFirst = (a: LocalCase | ServerCase, b: LocalCase | ServerCase): number =>
  Number(receivedAt(a) < receivedAt(b)) - Number(receivedAt(a) > receivedAt(b))

function useCaptured(filter: CaseFilter): CaseList {
  const open = useOpenCases()
  const today = useToday()
  const items = open.filter(
    item => item.status !== 'submitted' && passesFilter(item.form, filter, today),
  )
  return { items: items.reverse(), awaiting: null }
}

/** From the store, and from the server for those that the phone does not keep. */
function useNotified(filter: CaseFilter, wanted: boolean): CaseList {
  const workspace = useWorkspace()
  const open = useOpenCases()
  const notified = useWorkspaceState(state => state.notified)
  const whole = useWorkspaceState(state => state.notifiedIsWhole)
  const today = useToday()
  useEffect(() => {
    if (wanted && !notified) void workspace.loadNotified()
  }, [workspace, wanted, notified])

  const stored = (notified ?? []).filter(item => passesFilter(item.form, filter, today))
  const [asked, setAsked] = useState({ filter, rows: DEFAULT_PAGE_SIZE })
  const rowsWanted = asked.filter === filter ? asked.rows : DEFAULT_PAGE_SIZE
  const needsServer = wanted && notified !== null && !whole

  const params = { ...filter, mine: true, limit: MAX_PAGE_SIZE } as const
  const { pages, more, error, retry, loadMore } = useServerPages(
    cacheKeys.caseList(params),
    cursor => fetchCases(workspace, { ...params, cursor }),
    needsServer,
  )
  const onPhone = new Set([...open, ...(notified ?? [])].map(item => item.id))
  const older = pages
    .flatMap(page => page.items)
    .filter(item => item.status === 'submitted' && !onPhone.has(item.id))
  const items = [...stored, ...older].sort(newestReceivedFirst)

  // The server's first pages repeat what the phone keeps, so one page may add nothing.
  const short = needsServer && items.length < rowsWanted
  useEffect(() => {
    if (short) loadMore()
  })

  return {
    items,
    awaiting: !notified ? 'store' : !whole && more ? 'server' : null,
    error,
    retry,
    loadMore() {
      if (needsServer && !short) setAsked({ filter, rows: items.length + 1 })
    },
  }
}

function useFacilityCases(filter: CaseFilter, wanted: boolean): CaseList {
  const workspace = useWorkspace()
  const { pages, more, error, retry, loadMore } = useServerPages(
    cacheKeys.caseList(filter),
    cursor => fetchCases(workspace, { ...filter, cursor }),
    wanted,
  )
  const items = pages.flatMap(page => page.items)
  return { items, awaiting: more ? 'server' : null, error, retry, loadMore }
}

export function useCaseList(view: CaseListView, filter: CaseFilter): CaseList {
  const captured = useCaptured(filter)
  const notified = useNotified(filter, view === 'notified')
  const facilities = useFacilityCases(filter, view === 'facilities')
  return { captured, notified, facilities }[view]
}
