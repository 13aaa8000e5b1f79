import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, type CaseFilter, type CaseOrder } from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import { useEffect, useState } from 'react'
import { localFilter } from '@/utils/caseFilter'
import { inOrder, type ListedCase } from '@/utils/caseOrder'
import { useToday } from './useDevice'
import { useOpenCases } from './useOpenCases'
import { useReference } from './useReference'
import { useServerCases } from './useServerCases'
import { TYPING_PAUSE_MS, useSettled } from './useSettled'
import { useWorkspace, useWorkspaceState } from './useWorkspace'

/**
 * `captured` and `notified` are one's own cases, before and after the server has accepted them.
 * `facilities` is the server's list of all in view, and `found` adds the phone's own to that.
 */
export type CaseListView = 'captured' | 'notified' | 'facilities' | 'found'

export interface CaseList {
  items: ListedCase[]
  /** Undefined while it is not known. */
  total?: number
  /** A search found too many to count. */
  moreThanTotal?: boolean
  /** What is still to come, and from where. */
  awaiting: 'store' | 'server' | null
  error?: Error | null
  retry?: () => void
  loadMore?: () => void
}

interface OwnCases {
  /** Newest first, by the queue's own count, since a phone's clock may be wrong. */
  captured: LocalCase[]
  /** Null until they are read from the store. */
  notified: LocalCase[] | null
  isOnPhone: (id: string) => boolean
}

function useOwnCases(filter: CaseFilter, withNotified: boolean): OwnCases {
  const workspace = useWorkspace()
  const open = useOpenCases()
  const notified = useWorkspaceState(state => (withNotified ? state.notified : null))
  const passes = localFilter(filter, useToday(), useReference().facilityById)
  useEffect(() => {
    if (withNotified && !notified) void workspace.loadNotified()
  }, [workspace, withNotified, notified])
  const ids = new Set([...open, ...(notified ?? [])].map(item => item.id))
  return {
    captured: open.filter(passes).reverse(),
    notified: notified && notified.filter(passes),
    isOnPhone: id => ids.has(id),
  }
}

/** From the store, and from the server for those that the phone does not keep. */
function useNotified(own: OwnCases, params: CaseFilter & CaseOrder, wanted: boolean): CaseList {
  const whole = useWorkspaceState(state => state.notifiedIsWhole)
  const listKey = JSON.stringify(params)
  const [asked, setAsked] = useState({ listKey, rows: DEFAULT_PAGE_SIZE })
  const rowsWanted = asked.listKey === listKey ? asked.rows : DEFAULT_PAGE_SIZE
  const needsServer = wanted && own.notified !== null && !whole

  const server = useServerCases({ ...params, mine: true, limit: MAX_PAGE_SIZE }, needsServer)
  const older = server.items.filter(item => item.status === 'submitted' && !own.isOnPhone(item.id))
  const items = [...(own.notified ?? []), ...older]

  // The server's first pages repeat what the phone keeps, so one page may add nothing.
  const short = needsServer && items.length < rowsWanted
  useEffect(() => {
    if (short) server.loadMore()
  })

  const awaiting = !own.notified ? 'store' : !whole && server.more ? 'server' : null
  return {
    ...server,
    items,
    total: awaiting ? undefined : items.length,
    awaiting,
    loadMore() {
      if (needsServer && !short) setAsked({ listKey, rows: items.length + 1 })
    },
  }
}

function useFromServer({ q, ...params }: CaseFilter & CaseOrder, wanted: boolean): CaseList {
  const typing = useSettled(q, TYPING_PAUSE_MS) !== q && Boolean(q)
  const server = useServerCases({ ...params, q }, wanted && !typing)
  return { ...server, awaiting: server.more ? 'server' : null }
}

/** The phone's copy of a case stands for the server's, since it shows what is not sent yet. */
function together(own: OwnCases, server: CaseList): CaseList {
  const local = [...own.captured, ...(own.notified ?? [])]
  const items = [...new Map([...server.items, ...local].map(item => [item.id, item])).values()]
  const unsent = local.filter(item => !item.reference).length
  const awaiting = own.notified ? server.awaiting : 'store'
  const total = awaiting ? server.total && server.total + unsent : items.length
  return { ...server, items, total, awaiting }
}

export function useCaseList(view: CaseListView, filter: CaseFilter, order: CaseOrder): CaseList {
  const [lookUps, today] = [useReference(), useToday()]
  const own = useOwnCases(filter, view === 'notified' || view === 'found')
  const notified = useNotified(own, { ...filter, ...order }, view === 'notified')
  const server = useFromServer({ ...filter, ...order }, view === 'facilities' || view === 'found')
  const sorted = (list: CaseList): CaseList => ({
    ...list,
    items: inOrder(list.items, order, lookUps, today),
  })
  if (view === 'facilities') return server
  if (view !== 'captured') return sorted(view === 'found' ? together(own, server) : notified)
  const captured = { items: own.captured, total: own.captured.length, awaiting: null }
  return order.sort ? sorted(captured) : captured
}
