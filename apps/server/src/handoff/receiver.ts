import type { Bundle } from '@medplum/fhirtypes'
import { z } from 'zod'

const ANSWER_TIMEOUT_MS = 20_000
const PRECONDITION_FAILED = 412
/** These find fault with our token, the address or the moment, and not with the case. */
const NOT_ABOUT_THE_CASE = [401, 404, 405, 408, 409, 429]

export interface Receiver {
  url: string
  token?: string
  /** Gives up on every request under way. */
  stopping?: AbortSignal
}

/** Says why in our own words: a receiver's answer may quote the patient, so none of it is kept. */
export class HandoffFailure extends Error {
  constructor(
    message: string,
    /** The receiver read the case and would not take it. */
    readonly refused = false,
  ) {
    super(message)
  }
}

const transactionAnswerSchema = z.object({
  resourceType: z.literal('Bundle'),
  type: z.literal('transaction-response'),
  entry: z.array(z.object({ response: z.object({ status: z.string() }).optional() })).default([]),
})

const searchAnswerSchema = z.object({ entry: z.array(z.unknown()) })
const taggedEntrySchema = z.object({
  resource: z.object({
    meta: z.object({ tag: z.array(z.object({ code: z.string().optional() })) }),
  }),
})

/** Resolves once the receiver is known to have this change or a later one. */
export async function postBundle(receiver: Receiver, bundle: Bundle): Promise<void> {
  const { status, body } = await exchange(receiver, receiver.url, bundle)
  if (status === PRECONDITION_FAILED && (await hasLaterChange(receiver, bundle))) return
  if (status < 200 || status >= 300) {
    const refused = status >= 400 && status < 500 && !NOT_ABOUT_THE_CASE.includes(status)
    throw new HandoffFailure(`The receiver answered ${status}`, refused)
  }
  const answer = transactionAnswerSchema.safeParse(body)
  if (!answer.success)
    throw new HandoffFailure(
      `The receiver answered ${status}, but with no FHIR transaction-response`,
    )
  if (answer.data.entry.some(({ response }) => /^[45]/.test(response?.status ?? '')))
    throw new HandoffFailure('The receiver refused a part of the Bundle', true)
}

/**
 * The Bundle's own guard causes a 412 when two Provenances have its tag, but so does some servers'
 * validation. The tags are read here, since a server may ignore a search parameter.
 */
async function hasLaterChange(receiver: Receiver, { identifier }: Bundle): Promise<boolean> {
  const search = new URL(receiver.url)
  search.pathname = search.pathname.replace(/\/?$/, '/Provenance')
  search.searchParams.set('_tag', `${identifier?.system}|${identifier?.value}`)
  const { body } = await exchange(receiver, search.href)
  const tagged = (searchAnswerSchema.safeParse(body).data?.entry ?? []).filter(entry =>
    taggedEntrySchema
      .safeParse(entry)
      .data?.resource.meta.tag.some(({ code }) => code === identifier?.value),
  )
  return tagged.length > 1
}

async function exchange(
  { token, stopping }: Receiver,
  url: string,
  bundle?: Bundle,
): Promise<{ status: number; body: unknown }> {
  const attempt = new AbortController()
  const giveUp = (): void => attempt.abort()
  const deadline = setTimeout(giveUp, ANSWER_TIMEOUT_MS)
  stopping?.addEventListener('abort', giveUp)
  try {
    stopping?.throwIfAborted()
    const response = await fetch(url, {
      method: bundle ? 'POST' : 'GET',
      headers: {
        accept: 'application/fhir+json',
        ...(bundle && { 'content-type': 'application/fhir+json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: bundle && JSON.stringify(bundle),
      // Patients' details go to the address that was set, and to no other.
      redirect: 'manual',
      signal: attempt.signal,
    })
    const body: unknown = await response.json().catch(() => attempt.signal.throwIfAborted())
    return { status: response.status, body }
  } catch (error) {
    if (stopping?.aborted) throw new HandoffFailure('The server stopped while sending')
    if (attempt.signal.aborted) throw new HandoffFailure('The receiver did not answer in time')
    const { name, cause } = error as Error & { cause?: { code?: string } }
    throw new HandoffFailure(`The receiver could not be reached (${cause?.code ?? name})`)
  } finally {
    clearTimeout(deadline)
    stopping?.removeEventListener('abort', giveUp)
  }
}
