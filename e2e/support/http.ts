import type { SignInAnswer } from '@mcr/domain'

export const headersFor = (token: string): Record<string, string> => ({
  authorization: `Bearer ${token}`,
  'content-type': 'application/json',
})

/** A POST when there is a payload, and otherwise a GET. */
export async function call(
  url: string,
  token = '',
  payload?: object,
): Promise<{ status: number; body: any }> {
  const answer = await fetch(url, {
    method: payload ? 'POST' : 'GET',
    headers: headersFor(token),
    body: JSON.stringify(payload),
  })
  return { status: answer.status, body: await answer.json() }
}

/** Gives the body, and throws at a refusal. */
export async function ask<Answer>(url: string, token: string, payload?: object): Promise<Answer> {
  const { status, body } = await call(url, token, payload)
  if (status >= 300) throw new Error(`${url} answered ${status}: ${JSON.stringify(body)}`)
  return body
}

export const signIn = (
  address: string,
  username: string,
  password: string,
): Promise<SignInAnswer> => ask(`${address}/auth/login`, '', { username, password })
