import { createHmac, timingSafeEqual } from 'node:crypto'

/** What a receipt vouches for. Times are milliseconds. */
export interface Receipt {
  reference: string
  facilityId: string
  submittedAt: number
  acceptedAt: number
}

/** A receipt is good only for this case, in the hands of this user. */
interface Bearer {
  caseId: string
  userId: string
}

const signatureOf = (secret: string, { caseId, userId }: Bearer, text: string): string =>
  createHmac('sha256', secret)
    .update(`receipt ${caseId} ${userId} ${text}`)
    .digest('base64url')
    .slice(0, 22)

/** A JWT would be four times as long, and a phone downloads and keeps one of these for each case. */
export function signReceipt(secret: string, bearer: Bearer, receipt: Receipt): string {
  const { reference, facilityId, submittedAt, acceptedAt } = receipt
  const text = [reference, facilityId, submittedAt, acceptedAt].join('.')
  return `${text}.${signatureOf(secret, bearer, text)}`
}

/** Undefined unless this installation signed it for this bearer. */
export function readReceipt(secret: string, bearer: Bearer, signed: string): Receipt | undefined {
  const [reference = '', facilityId = '', first, last] = signed.split('.')
  const receipt = { reference, facilityId, submittedAt: Number(first), acceptedAt: Number(last) }
  const [given, genuine] = [Buffer.from(signed), Buffer.from(signReceipt(secret, bearer, receipt))]
  return given.length === genuine.length && timingSafeEqual(given, genuine) ? receipt : undefined
}
