import { createApi, type ApiRequest, type Workspace } from '@mcr/offline'
import { z } from 'zod'
import { http } from './http'

const callApi = createApi(http)

/** Calls our API as the workspace's user. An answer that does not fit `schema` is not ours. */
export const callBackend = <Answer>(
  workspace: Workspace,
  schema: z.ZodType<Answer>,
  request: ApiRequest,
): Promise<Answer> => workspace.withToken(token => callApi(schema, { ...request, token }))

/** It gives up when nothing has arrived for `timeout`, however long the whole file takes. */
export const downloadFile = (
  workspace: Workspace,
  request: ApiRequest,
): Promise<Uint8Array<ArrayBuffer>> =>
  callBackend(workspace, z.instanceof(Uint8Array), { ...request, responseType: 'arraybuffer' })
