import { setImmediate } from 'node:timers/promises'
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest'
import { buildApp } from '../app'
import { PASSWORD, useTestServer } from '../test/harness'
import { inPasswordQueue, MOST_WAITING, MOST_WAITING_FROM_ONE } from './passwordQueue'

const FROZEN = Date.now()
const server = useTestServer({ now: () => FROZEN })
// Failures are forgotten after an hour.
beforeEach(() => server.advance(61 * 60_000))

const HOSPITAL = '192.0.2.1'
const signIn = (username: string, password: string, from = HOSPITAL, headers = {}) =>
  server.anonymous.post(
    '/auth/login',
    { username, password },
    { 'x-forwarded-for': from, ...headers },
  )

async function guess(
  times: number,
  username: (n: number) => string,
  from: (n: number) => string = () => HOSPITAL,
) {
  const statuses = []
  for (let n = 0; n < times; n++)
    statuses.push((await signIn(username(n), 'wrong', from(n))).status)
  return statuses
}
const nurse = () => 'nurse'

describe('signing in', () => {
  it('gives a 12-hour token that carries the permissions, and the user', async () => {
    const { body } = await signIn('approver', PASSWORD)
    const claims = server.app.jwt.decode<any>(body.accessToken)
    expect([body.expiresIn, claims.exp - claims.iat]).toEqual([43_200, 43_200])
    expect(claims.permissions).toEqual(['report', 'oversee', 'review', 'approve'])
    expect(body.user.facilities.map(({ code }: any) => code)).toEqual(['DEMO-HOSP', 'DEMO-CLINIC'])
    expect(JSON.stringify(body)).not.toMatch(/argon2/)
  })

  it('takes a username in any letter case, with stray spaces', async () => {
    expect((await signIn('  NuRse ', PASSWORD)).status).toBe(200)
  })

  it('answers alike for an unknown user and a wrong password, also when slowing down', async () => {
    for (let n = 0; n < 6; n++) {
      const [unknown, known] = [await signIn('nobody', 'wrong'), await signIn('nurse', 'wrong')]
      expect([unknown.status, unknown.body]).toEqual([known.status, known.body])
      if (!n) expect(known.body.message).toBe('Username or password incorrect')
    }
  })

  it.each(['suspended', 'pending'] as const)(
    'tells of a %s account only on the right password',
    async status => {
      const username = await server.addUser('nurse', ['DEMO-CLINIC'], { status })
      expect((await signIn(username, 'wrong')).status).toBe(401)
      const right = await signIn(username, PASSWORD)
      expect([right.status, right.body.code]).toEqual([403, `account_${status}`])
    },
  )
})

describe('guessing', () => {
  it('waits after five tries, and twice as long each time, even with the right password', async () => {
    expect(await guess(5, nurse)).toEqual(Array(5).fill(401))
    for (const seconds of [2, 4, 8]) {
      const { status, headers } = await signIn('nurse', PASSWORD)
      expect([status, headers['retry-after']]).toEqual([429, String(seconds)])
      server.advance(seconds * 1000)
      expect(await guess(1, nurse)).toEqual([401])
    }
    server.advance(16_000)
    expect((await signIn('nurse', PASSWORD)).status).toBe(200)
    expect(await guess(5, nurse)).toEqual(Array(5).fill(401))
  })

  it('gains nothing from a burst, or from a second server', async () => {
    const second = await buildApp(server.context, { level: 'silent' })
    const payload = { username: 'nurse', password: 'wrong' }
    const answers = await Promise.all(
      Array.from({ length: 20 }, (_, n) =>
        (n % 2 ? second : server.app).inject({ method: 'POST', url: '/auth/login', payload }),
      ),
    )
    expect(answers.filter(({ statusCode }) => statusCode === 401)).toHaveLength(5)
    await second.close()
  })

  it('from many addresses gets one free try each, and does not lock the nurse out', async () => {
    await guess(51, nurse, n => `198.51.100.${n}`)
    expect(await guess(2, nurse, () => '198.51.100.200')).toEqual([401, 429])
    expect((await signIn('nurse', PASSWORD)).status).toBe(200)
  })

  it("at many usernames gets one free try each, and does not block the hospital's staff", async () => {
    await guess(51, n => `user${n}`)
    expect(await guess(2, () => 'doctor')).toEqual([401, 429])
    expect((await signIn('nurse', PASSWORD)).status).toBe(200)
  })

  it("at her own hospital does not hold up the phone that has the nurse's old token", async () => {
    const [own, other] = [await server.as('nurse'), await server.as('doctor')]
    server.advance(13 * 60 * 60_000)
    await guess(5, nurse)
    const showing = ({ token }: { token: string }) =>
      signIn('nurse', PASSWORD, HOSPITAL, { authorization: `Bearer ${token}` })
    expect((await showing(other)).status).toBe(429)
    expect((await showing(own)).status).toBe(200)
  })

  it('gains nothing from other addresses of one IPv6 network', async () => {
    expect((await guess(6, nurse, n => `2001:db8::${n + 1}`)).at(-1)).toBe(429)
  })

  it('gains nothing from a forwarded address that no trusted proxy gave', async () => {
    const direct = (n: number) =>
      server.app.inject({
        method: 'POST',
        url: '/auth/login',
        payload: { username: 'nurse', password: 'wrong' },
        remoteAddress: '203.0.113.9',
        headers: { 'x-forwarded-for': `198.51.100.${n}` },
      })
    for (let n = 0; n < 5; n++) await direct(n)
    expect((await direct(5)).statusCode).toBe(429)
  })
})

describe('a rush of sign-ins', () => {
  /** Fills the queue with work that ends when the function that it gives is called. */
  function crowd(count: number, from: (n: number) => string) {
    let finish!: () => void
    const finished = new Promise<void>(resolve => (finish = resolve))
    // How many of the crowd are themselves turned away depends on the number of cores.
    void Promise.allSettled(
      Array.from({ length: count }, (_, n) =>
        inPasswordQueue({ ip: from(n) } as any, () => finished),
      ),
    )
    return finish
  }

  it('holds up no case, and is turned away once the queue is full', async () => {
    const nurse = await server.as('nurse')
    const finish = crowd(MOST_WAITING + 1, n => `198.51.100.${n % 200}`)
    const late = [signIn('doctor', PASSWORD), signIn('doctor', PASSWORD)]
    expect(await Promise.race(late)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '10' },
    })
    expect((await nurse.post('/cases', server.newCase())).status).toBe(201)
    finish()
    await Promise.all(late)
  })

  it('tells whoever has waited ten seconds to come back', async () => {
    const finish = crowd(2, () => HOSPITAL)
    const waiting = inPasswordQueue({ ip: HOSPITAL } as any, async () => 'done')
    await setImmediate()
    const later = performance.now() + 10_000
    const clock = vi.spyOn(performance, 'now').mockReturnValue(later)
    onTestFinished(() => clock.mockRestore())
    finish()
    await expect(waiting).rejects.toMatchObject({ status: 429 })
  })

  it('from one address leaves a place in the queue for everyone else', async () => {
    const finish = crowd(MOST_WAITING_FROM_ONE, () => HOSPITAL)
    const elsewhere = signIn('doctor', PASSWORD, '192.0.2.2')
    expect((await signIn('doctor', PASSWORD)).status).toBe(429)
    finish()
    expect((await elsewhere).status).toBe(200)
    expect((await signIn('doctor', PASSWORD)).status).toBe(200)
  })
})
