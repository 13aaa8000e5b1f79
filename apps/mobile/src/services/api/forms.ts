import { notificationFormSchema, pageSchema, type NotificationForm } from '@mcr/domain'
import type { ApiRequest, Workspace } from '@mcr/offline'
import { bytesToHex } from '@noble/hashes/utils.js'
import { fromByteArray } from 'base64-js'
import { CryptoDigestAlgorithm, digest } from 'expo-crypto'
import { callBackend, downloadFile } from './backend'

export async function fetchForms(workspace: Workspace): Promise<NotificationForm[]> {
  const { items } = await callBackend(workspace, pageSchema(notificationFormSchema), {
    url: '/forms',
  })
  return items
}

/** Gives base64, and only of exactly the file that the list describes. */
export async function downloadForm(
  workspace: Workspace,
  form: NotificationForm,
  options: Pick<ApiRequest, 'signal' | 'onDownloadProgress'>,
): Promise<string> {
  const bytes = await downloadFile(workspace, { ...options, url: `/forms/${form.id}/file` })
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes)
  if (bytesToHex(new Uint8Array(hash)) !== form.fileKey)
    throw new Error('The download was damaged on its way.')
  return fromByteArray(bytes)
}
