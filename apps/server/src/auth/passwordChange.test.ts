import { like } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { commandLineOf } from '../cli/test/commandLine'
import { auditEntries } from '../db/schema'
import { PASSWORD, useTestServer, type TestUser } from '../test/harness'

const FROZEN = Date.now()
const server = useTestServer({ now: () => FROZEN })
const mcr = commandLineOf(server)

const NEXT = 'kettle marula Tuesday'
const MINUTE = 60_000
const newNurse = () => server.asNew('nurse', ['DEMO-CLINIC'])
const refusedFields = ({ status, body }) => [status, Object.keys(body.fields ?? {})]

describe('changing a password', () => {
  it('gives a new session, ends the earlier ones, and stops suggesting a change', async () => {
    const username = await server.addUser('nurse', ['DEMO-CLINIC'], { passwordIssued: true })
    const nurse = await server.as(username)
    const { body } = await nurse.post('/me/password', { current: PASSWORD, next: NEXT })
    expect([nurse.user.passwordIssued, body.user.passwordIssued]).toEqual([true, false])
    expect((await server.withToken(body.accessToken).get('/me')).body).toEqual(body.user)
    expect((await nurse.get('/me')).body.code).toBe('password_reset')
    await expect(server.as(username)).rejects.toThrow('incorrect')
    await server.as(username, NEXT)
  })

  it.each([
    'x7#kq',
    'password',
    '12345678',
    'P@ssw0rd1',
    'qwertyuiop',
    'Welcome@123',
    'Dlamini1',
    PASSWORD,
  ])('refuses %s beside its field, and leaves her signed in', async next => {
    const nurse = await server.as('nurse')
    expect(refusedFields(await nurse.post('/me/password', { current: PASSWORD, next }))).toEqual([
      422,
      ['next'],
    ])
    expect((await nurse.get('/me')).status).toBe(200)
  })

  it('slows down someone who guesses at the current one on an unlocked phone', async () => {
    const nurse = await newNurse()
    const guess = (current: string) => nurse.post('/me/password', { current, next: NEXT })
    for (let n = 0; n < 5; n++)
      expect(refusedFields(await guess('wrong'))).toEqual([422, ['current']])
    expect((await guess(PASSWORD)).status).toBe(429)
  })
})

describe('a reset code', () => {
  const WRONG_CODE = [422, ['code']]
  const newApprover = () => server.asNew('district-approver', ['DEMO-CLINIC'])
  const askFor = (owner: TestUser, approver: TestUser) =>
    approver.post(`/users/${owner.id}/reset-code`)
  const use = ({ user }: Pick<TestUser, 'user'>, code: string, next = NEXT, from = '192.0.2.1') =>
    server.anonymous.post(
      '/auth/reset',
      { username: user.username, code, next },
      { 'x-forwarded-for': from },
    )
  async function issued() {
    const [nurse, approver] = [await newNurse(), await newApprover()]
    return { nurse, approver, code: (await askFor(nurse, approver)).body.code as string }
  }

  it('lets someone who has been guessing choose a password, once, and sign in with it', async () => {
    const { nurse, code } = await issued()
    const { username } = nurse.user
    for (let n = 0; n < 6; n++)
      await server.anonymous.post('/auth/login', { username, password: 'forgotten' })
    expect((await nurse.get('/me')).status).toBe(200)
    for (let n = 0; n < 6; n++)
      expect(refusedFields(await use(nurse, code, 'password1'))).toEqual([422, ['next']])

    const spaced = `${code.slice(0, 4)} ${code.slice(4)}`
    const answers = await Promise.all([use(nurse, spaced), use(nurse, spaced)])
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422])
    expect((await nurse.get('/me')).body.code).toBe('password_reset')
    await server.as(username, NEXT)
  })

  it('tells the owner and the audit trail who issued it, and is itself kept nowhere', async () => {
    const [nurse, approver] = [await newNurse(), await server.as('approver')]
    const { userTag } = (await nurse.get('/sync')).body
    const { code } = (await askFor(nurse, approver)).body
    expect((await nurse.get('/sync')).body.userTag).not.toBe(userTag)
    expect((await nurse.get('/me')).body.resetCodes).toMatchObject([
      { issuedBy: 'Marike Botha', used: false },
    ])
    expect((await use(nurse, code)).body.user.resetCodes).toMatchObject([
      { issuedBy: 'Marike Botha', used: true },
    ])

    const trail = await server.db
      .select()
      .from(auditEntries)
      .where(like(auditEntries.action, 'resetCode.%'))
      .orderBy(auditEntries.id)
    expect(trail.slice(-2)).toMatchObject([
      {
        action: 'resetCode.issued',
        userId: approver.id,
        detail: { username: nurse.user.username },
      },
      { action: 'resetCode.used', userId: nurse.id, detail: { issuedBy: 'approver' } },
    ])
    expect(JSON.stringify([trail, server.logs])).not.toContain(code)
  })

  type Scene = Awaited<ReturnType<typeof issued>>
  const command = (words: string, who: 'nurse' | 'approver') => (scene: Scene) =>
    mcr(`users ${words.replace('USER', scene[who].user.username)}`)

  it.each<[string, (scene: Scene) => unknown]>([
    ['half an hour', () => server.advance(30 * MINUTE)],
    ['a newer code', ({ nurse, approver }) => askFor(nurse, approver)],
    [
      'her own change of password',
      ({ nurse }) => nurse.post('/me/password', { current: PASSWORD, next: NEXT }),
    ],
    ['her suspension', command('suspend USER --yes', 'nurse')],
    ['her becoming an approver', command('set USER --role facility-approver', 'nurse')],
    ['her link beyond the scope', command('link USER DEMO-FAR', 'nurse')],
    ["its issuer's suspension", command('suspend USER --yes', 'approver')],
    ["its issuer's loss of the role", command('set USER --role district-official', 'approver')],
    ["its issuer's transfer", command('set USER --facility DEMO-FAR', 'approver')],
    ["a reset of its issuer's password", command('password USER', 'approver')],
  ])('stops working after %s', async (_, happen) => {
    const scene = await issued()
    await happen(scene)
    expect(refusedFields(await use(scene.nurse, scene.code))).toEqual(WRONG_CODE)
  })

  it('allows five wrong tries from all addresses together, and fits no other account', async () => {
    const { nurse, code } = await issued()
    const wrong = String((Number(code) + 1) % 1e8).padStart(8, '0')
    const [colleague, nobody] = [
      await use(await newNurse(), code),
      await use({ user: { username: 'nobody' } }, code),
    ]
    for (let n = 0; n < 5; n++)
      expect((await use(nurse, wrong, NEXT, `198.51.100.${n}`)).body).toEqual(nobody.body)
    for (const answer of [colleague, await use(nurse, code)])
      expect(refusedFields(answer)).toEqual(WRONG_CODE)
  })

  it('is given at most five times an hour for an account, and twenty by an approver', async () => {
    const approver = await newApprover()
    for (let account = 0; account < 4; account++) {
      const [nurse, statuses] = [await newNurse(), [] as number[]]
      for (let n = 0; n < 6; n++) statuses.push((await askFor(nurse, approver)).status)
      expect(statuses).toEqual([200, 200, 200, 200, 200, 429])
    }
    const nurse = await newNurse()
    expect((await askFor(nurse, approver)).headers['retry-after']).toBe('3600')
    server.advance(60 * MINUTE)
    expect((await askFor(nurse, approver)).status).toBe(200)
  })

  const [CLINIC, BOTH] = [['DEMO-CLINIC'], ['DEMO-CLINIC', 'DEMO-HOSP']]
  it.each([
    ['facility-approver', 'clinician', CLINIC, null],
    ['facility-approver', 'nurse', BOTH, 'outside your scope'],
    ['facility-approver', 'infection-control', CLINIC, 'sees cases that you cannot'],
    ['facility-approver', 'district-official', CLINIC, 'sees cases that you cannot'],
    ['district-approver', 'nurse', BOTH, null],
    ['district-approver', 'infection-control', CLINIC, null],
    ['district-approver', 'infection-control', BOTH, 'sees cases that you cannot'],
    ['district-approver', 'district-official', BOTH, 'sees cases that you cannot'],
    ['district-approver', 'province-official', CLINIC, 'sees cases that you cannot'],
    ['national-approver', 'facility-approver', CLINIC, 'password of an approver'],
  ])(
    "from the clinic's %s for a %s at %j meets the refusal %j",
    async (issuer, role, places, refusal) => {
      const [approver, owner] = [
        await server.asNew(issuer, CLINIC),
        await server.asNew(role, places),
      ]
      const { status, body } = await askFor(owner, approver)
      const { whyNoResetCode } = (await approver.get(`/users/${owner.id}`)).body
      const reason = refusal && expect.stringContaining(refusal)
      expect([status, body.message ?? null, whyNoResetCode]).toEqual([
        refusal ? 403 : 200,
        reason,
        reason,
      ])
    },
  )
})
