import type { Workspace } from '@mcr/offline'
import type { AxiosRequestConfig } from 'axios'
import type { z } from 'zod'
import { http } from './http'

/** Calls our API as the workspace's user. An answer that does not fit `schema` is not ours. */
export const callBackend = <Answer>(
  workspace: Workspace,
  schema: z.ZodType<Answer>,
  request: AxiosRequestConfig,
): Promise<Answer> =>
  workspace.withToken(async token => {
    const headers = { ...request.headers, Authorization: `Bearer ${token}` }
    const { data } = await http.request({ ...request, headers })
    return schema.parse(data)
  })
