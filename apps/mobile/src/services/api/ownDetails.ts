import { userSchema, type Profile, type User } from '@mcr/domain'
import type { Workspace } from '@mcr/offline'
import { callBackend } from './backend'

export const saveOwnDetails = (workspace: Workspace, data: Partial<Profile>): Promise<User> =>
  callBackend(workspace, userSchema, { method: 'PATCH', url: '/me', data })
