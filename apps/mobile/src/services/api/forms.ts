import { notificationFormSchema, pageSchema, type NotificationForm } from '@mcr/domain'
import type { Workspace } from '@mcr/offline'
import { bytesToHex } from '@noble/hashes/utils.js'
import { fromByteArray } from 'base64-js'
import { CryptoDigestAlgorithm, digest } from 'expo-crypto'
import { z } from 'zod'
import { callBackend } from './backend'

// A scanned form on a rural link takes minutes.
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000
const PDF_HEADER_WITHIN = 1024

const pdfSchema = z
  .instanceof(Uint8Array)
  .refine(bytes => String.fromCharCode(...bytes.subarray(0, PDF_HEADER_WITHIN)).includes('%PDF-'))

export async function fetchForms(workspace: Workspace): Promise<NotificationForm[]> {
  const { items } = await callBackend(workspace, pageSchema(notificationFormSchema), {
    url: '/forms',
  })
  return items
}

/** Gives base64, and only of exactly the file that the list describes. */
export async function downloadForm(workspace: Workspace, form: NotificationForm): Promise<string> {
  const bytes = await callBackend(workspace, pdfSchema, {
    url: `/forms/${form.id}/file`,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    // A refusal is JSON, and is recognised as our API's only once it is read as such.
    transformResponse: (body: ArrayBuffer, headers) =>
      String(headers['content-type']).includes('json')
        ? JSON.parse(new TextDecoder().decode(body))
        : new Uint8Array(body),
  })
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes)
  if (bytesToHex(new Uint8Array(hash)) !== form.fileKey)
    throw new Error('The download was damaged on its way.')
  return fromByteArray(bytes)
}
