import { createHash } from 'node:crypto'
import { ApiError } from '@mcr/offline'
import { AxiosError, type AxiosAdapter } from 'axios'
import { phone } from './phone'

// The calls that screens make themselves, answered from the stand-in's accounts and cases.

export const FORM_FILE = '%PDF-1.7 an invented form'

const FORM = {
  id: '00000000-0000-4000-8000-000000000001',
  title: 'Case investigation form',
  category: 'Investigation',
  version: '1',
  fileKey: createHash('sha256').update(FORM_FILE).digest('hex'),
}

const page = (items: unknown[]) => ({ items, nextCursor: null, total: items.length })
const file = (text: string) => new TextEncoder().encode(text).buffer

async function answer(url: string, token: string): Promise<unknown> {
  const { server } = phone
  const user = await server.me(token)
  const cases = [...server.cases.values()].filter(
    ({ createdBy }) => createdBy === user.id || user.permissions.includes('oversee'),
  )
  const routes: Record<string, () => unknown> = {
    ...Object.fromEntries(cases.map(record => [`/cases/${record.id}`, () => record])),
    '/attention': () => server.fetchAttention(token),
    '/cases': () => page(cases),
    '/cases/export': () => file(cases.map(({ reference }) => reference).join('\n')),
    '/cases/duplicates': () => page([]),
    '/patients': () => page([]),
    '/requests': () => page([]),
    '/forms': () => page([FORM]),
    [`/forms/${FORM.id}/file`]: () => file(FORM_FILE),
  }
  if (routes[url]) return routes[url]()
  throw new ApiError(404, { code: 'not_found', message: `The stand-in has no ${url}` })
}

export const standInAdapter: AxiosAdapter = async config => {
  const response = { config, statusText: '', headers: {} }
  const token = String(config.headers.Authorization).replace('Bearer ', '')
  try {
    return { ...response, status: 200, data: await answer(config.url!, token) }
  } catch (error) {
    if (!(error instanceof ApiError)) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK)
    const refusal = { ...response, status: error.status, data: error.problem }
    throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, refusal)
  }
}
