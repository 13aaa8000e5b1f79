import type { Bundle } from '@medplum/fhirtypes'
import { z } from 'zod'

const ANSWER_TIMEOUT_MS = 20_000
const NEWER_VERSION_HELD = 412

export interface Receiver {
  url: string
  token?: string
  /** Gives up on every request under way. */
  stopping?: AbortSignal
}

/** Says why in our own words: a receiver's answer may quote the patient, so none of it is kept. */
export class HandoffFailure extends Error {}

const transactionAnswerSchema = z.object({
  resourceType: z.literal('Bundle'),
  type: z.literal('transaction-response'),
  entry: z.array(z.object({ response: z.object({ status: z.string() }).optional() })).default([]),
})

/** Resolves once the receiver holds this version or a newer one. */
export async function postBundle(receiver: Receiver, bundle: Bundle): Promise<void> {
  const { status, body } = await exchange(receiver, bundle)
  if (status === NEWER_VERSION_HELD) return
  if (status < 200 || status >= 300) throw new HandoffFailure(`The receiver answered ${status}`)
  const answer = transactionAnswerSchema.safeParse(body)
  if (!answer.success)
    throw new HandoffFailure(
      `The receiver answered ${status}, but with no FHIR transaction-response`,
    )
  if (answer.data.entry.some(({ response }) => /^[45]/.test(response?.status ?? '')))
    throw new HandoffFailure('The receiver refused a part of the Bundle')
}

async function exchange(
  { url, token, stopping }: Receiver,
  bundle: Bundle,
): Promise<{ status: number; body: unknown }> {
  const attempt = new AbortController()
  const giveUp = (): void => attempt.abort()
  const deadline = setTimeout(giveUp, ANSWER_TIMEOUT_MS)
  stopping?.addEventListener('abort', giveUp)
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/fhir+json',
        accept: 'application/fhir+json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(bundle),
      // Patients' details go to the address that was set, and to no other.
      redirect: 'manual',
      signal: attempt.signal,
    })
    return { status: response.status, body: await response.json().catch(() => null) }
  } catch (error) {
    if (attempt.signal.aborted) throw new HandoffFailure('The receiver did not answer in time')
    const { name, cause } = error as Error & { cause?: { code?: string } }
    throw new HandoffFailure(`The receiver could not be reached (${cause?.code ?? name})`)
  } finally {
    clearTimeout(deadline)
    stopping?.removeEventListener('abort', giveUp)
  }
}
