import { readFile, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { Writable } from 'node:stream'
import { describe, expect, it } from 'vitest'
import { commandLineOf, csvRows, fileOf, scratchFolder } from '../cli/test/commandLine'
import { useTestServer } from '../test/harness'

const server = useTestServer()
const mcr = commandLineOf(server)

const ADD = '--name Sam --role nurse --facility DEMO-CLINIC'
const passwordIn = ({ out }) => /Password: (\S+)/.exec(out)![1]
const linkedCodes = async user =>
  (await user.get('/me')).body.facilities.map(({ code }) => code).sort()
const refusal = (cause: string) => ({ code: 1, err: expect.stringContaining(cause) })

async function newNurse() {
  const nurse = await server.asNew('nurse', ['DEMO-CLINIC'])
  return { ...nurse, name: nurse.user.username }
}

describe('users add', () => {
  it('issues an account with a generated password', async () => {
    const added = await mcr([
      ...['users', 'add', ' Zanele.M ', '--name', 'Zanele Mthembu', '--role', 'Infection control'],
      ...['--facility', 'lesedi hospital', '--phone', '082 555 0199', '--job-title', 'Sister'],
      ...['--practice-number', 'SANC 01234567'],
    ])
    expect((await server.as('zanele.m', passwordIn(added))).user).toMatchObject({
      fullName: 'Zanele Mthembu',
      phone: '082 555 0199',
      jobTitle: 'Sister',
      practiceNumber: 'SANC 01234567',
      passwordIssued: true,
      roleId: server.roleId('infection-control'),
      facilities: [{ code: 'DEMO-HOSP' }],
    })
    expect((await mcr('users list --facility DEMO-HOSP')).out).toMatch(
      /zanele\.m .* active +DEMO-HOSP +1 +Lesedi Hospital/,
    )
    expect((await mcr('users list --facility DEMO-FAR')).out).not.toContain('zanele')
  })

  it('reads a password from standard input and never shows it', async () => {
    const { out, err } = await mcr(`users add piped ${ADD} --password-stdin`, {
      input: ' spaces count \r\n',
    })
    await server.as('piped', ' spaces count ')
    expect(out + err + (await mcr('audit export')).out).not.toContain('spaces count')
  })

  it('takes no password as an argument', async () => {
    expect((await mcr(`users add sam ${ADD} --password hunter2hunter2`)).code).toBe(2)
    expect((await mcr('users password nurse hunter2hunter2')).code).toBe(2)
  })

  it.each([
    [`NURSE ${ADD}`, 'exists already'],
    [`=sam ${ADD}`, 'Username:'],
    [`sam ${ADD} --role wizard`, 'No role has the code or name "wizard"'],
    [`sam ${ADD} --facility NOWHERE`, 'No facility has'],
    [`sam ${ADD} --facility lesedi`, 'Did you mean Lesedi Hospital (DEMO-HOSP)?'],
    [`sam ${ADD} --phone 12`, 'Phone:'],
    [`sam ${ADD} --phone 073111222`, 'Phone:'],
    [`sam ${ADD} --email a@b..co`, 'E-mail:'],
    [`sam ${ADD} --email sam`, 'E-mail:'],
    [`sam ${ADD} --email sam@clinic`, 'E-mail:'],
    [`sam ${ADD} --password-stdin`, 'at least 8 characters'],
  ])('refuses %s', async (args, cause) => {
    expect(await mcr(`users add ${args}`)).toMatchObject(refusal(cause))
    expect((await mcr('users list')).out).not.toMatch(/^sam /m)
  })
})

it('users set changes what is named and nothing else', async () => {
  const nurse = await newNurse()
  await mcr(`users set ${nurse.name} --phone 0825550111 --email a@example.org`)
  await mcr([
    'users',
    'set',
    nurse.name,
    '--role',
    'clinician',
    '--facility',
    'DEMO-FAR',
    '--email',
    '',
  ])
  expect((await server.as(nurse.name)).user).toMatchObject({
    fullName: 'Test User',
    phone: '0825550111',
    email: '',
    roleId: server.roleId('clinician'),
    facilities: [{ code: 'DEMO-FAR' }, { code: 'DEMO-CLINIC' }],
  })
  expect(await mcr(`users set ${nurse.name}`)).toMatchObject(refusal('Say what to change'))
  expect(await mcr('users set nobody --name X')).toMatchObject(refusal('There is no user'))
})

describe('links', () => {
  it('are added by facility, district or province, and twice without harm', async () => {
    const nurse = await newNurse()
    expect((await mcr(`users link ${nurse.name} --district tshwane`)).out).toContain(
      'Added 1 link ',
    )
    expect((await mcr(`users link ${nurse.name} demo-hosp`)).out).toContain('Added 0 links')
    expect(await linkedCodes(nurse)).toEqual(['DEMO-CLINIC', 'DEMO-HOSP'])
    await mcr(`users link ${nurse.name} --province NC`)
    expect(await linkedCodes(nurse)).toContain('DEMO-FAR')
  })

  it('are removed with effect on the next request', async () => {
    const nurse = await newNurse()
    await mcr(`users link ${nurse.name} --all`)
    const { out } = await mcr(`users unlink ${nurse.name} --province Gauteng`)
    expect(out).toContain('can no longer report at their home facility')
    expect(await linkedCodes(nurse)).toEqual(['DEMO-FAR'])
    expect((await nurse.post('/cases', server.newCase())).body.code).toBe('not_linked')
    expect(await linkedCodes(await server.as('nurse'))).toEqual(['DEMO-CLINIC'])
  })

  it.each([
    ['link nurse', 'Name a facility'],
    ['unlink nurse', 'Name a facility'],
    ['link nurse --district Tswane', 'not one of the 52 districts'],
    ['link nurse --district Vhembe', 'no facility in that area'],
    ['link nurse DEMO-HOSP NOWHERE', 'No facility has'],
  ])('are left alone by users %s', async (args, cause) => {
    expect(await mcr(`users ${args}`)).toMatchObject(refusal(cause))
    expect(await linkedCodes(await server.as('nurse'))).toEqual(['DEMO-CLINIC'])
  })
})

describe('users suspend', () => {
  it.each(['', 'n\n'])('warns of the wipe and does nothing on the answer %j', async input => {
    const nurse = await newNurse()
    const { code, err } = await mcr(`users suspend ${nurse.name}`, { input })
    expect(code).toBe(1)
    expect(err).toMatch(/hand in its Outbox[^]*Drafts are lost[^]*mcr users password/)
    expect((await nurse.get('/me')).status).toBe(200)
  })

  it('shuts the account until it is reinstated', async () => {
    const nurse = await newNurse()
    await mcr(`users suspend ${nurse.name}`, { input: 'y\n' })
    expect((await nurse.get('/me')).body.code).toBe('account_suspended')
    await mcr(`users reinstate ${nurse.name}`)
    expect((await (await server.as(nurse.name)).get('/me')).status).toBe(200)
  })
})

it('users password ends every session', async () => {
  const nurse = await newNurse()
  const password = passwordIn(await mcr(`users password ${nurse.name}`))
  expect((await nurse.get('/me')).body.code).toBe('password_reset')
  await expect(server.as(nurse.name)).rejects.toThrow('incorrect')
  await server.as(nurse.name, password)
})

it('every change to an account is audited', async () => {
  for (const command of [
    `add traced ${ADD}`,
    'set traced --role clinician',
    'link traced DEMO-HOSP',
    'unlink traced DEMO-HOSP',
    'suspend traced --yes',
    'reinstate traced',
    'password traced',
  ])
    await mcr(`users ${command}`)
  const trail = csvRows((await mcr('audit export')).out)
  expect(trail.filter(row => row.detail!.includes('"traced"')).map(row => row.action)).toEqual(
    ['added', 'changed', 'linked', 'unlinked', 'suspended', 'reinstated', 'passwordReset'].map(
      done => `user.${done}`,
    ),
  )
})

describe('users import', () => {
  const STAFF = [
    'User name;Name;Surname;Role;Facility;Other facilities;Cell;Status',
    'Palesa;Palesa;Nkoana;Nurse;Umoya Clinic;DEMO-HOSP|DEMO-FAR;082 555 0150;',
    'tumi;Tumi;Sello;clinician;DEMO-HOSP;;n/a;Pending',
    'PALESA;Palesa;Other;nurse;DEMO-HOSP;;;',
    'gone;Has;Left;nurse;DEMO-HOSP;;;Resigned',
    'lost;No;Place;nurse;Atlantis Clinic;;;',
    'nurse;Thandi;Dlamini;national-approver;DEMO-FAR;;;',
  ].join('\r\n')

  it('issues the good rows once, lists the others, and changes no existing account', async () => {
    const file = await fileOf(STAFF)
    expect((await mcr(['users', 'import', file, '--dry-run'])).out).toBe('')

    const { out, err } = await mcr(['users', 'import', file])
    expect(err).toMatch(
      /line 4 \(PALESA\): Repeats line 2\n.*line 5 .*Resigned.*\n.*line 6 .*Atlantis/,
    )
    expect(err).toContain('2 added, 0 changed, 1 unchanged, 3 refused')
    const [palesa, tumi] = csvRows(out)
    const signedIn = await server.as('palesa', palesa!.password)
    expect(signedIn.user).toMatchObject({ fullName: 'Palesa Nkoana', phone: '082 555 0150' })
    expect(await linkedCodes(signedIn)).toEqual(['DEMO-CLINIC', 'DEMO-FAR', 'DEMO-HOSP'])
    await expect(server.as('tumi', tumi!.password)).rejects.toThrow('waiting for approval')
    expect((await server.as('nurse')).user.roleId).toBe(server.roleId('nurse'))

    expect(csvRows((await mcr(['users', 'import', file])).out)).toEqual([])
    await server.as('palesa', palesa!.password)
  })

  const listOf = (...rows: string[]) =>
    fileOf(['username,name,role,facility,phone,practice no', ...rows].join('\n'))

  it('keeps the earlier passwords when it is run again after a row was mended', async () => {
    const passwords = join(await scratchFolder(), 'passwords.csv')
    for (const role of ['wizard', 'nurse', 'nurse']) {
      const list = await listOf('first,A B,nurse,DEMO-HOSP,,', `mended,C D,${role},DEMO-HOSP,,`)
      expect(await mcr(['users', 'import', list, '--passwords', passwords])).toMatchObject({
        code: 0,
        out: '',
      })
    }
    const issued = csvRows(await readFile(passwords, 'utf8'))
    expect(issued.map(row => row.username)).toEqual(['first', 'mended'])
    for (const { username, password } of issued) await server.as(username!, password)
    expect((await stat(passwords)).mode & 0o777).toBe(0o600)
  })

  it('replaces lost passwords when asked, for listed accounts that never signed in', async () => {
    const rowOf = (username: string) => `${username},A B,nurse,DEMO-HOSP,,`
    const run = async (usernames: string[], ...options: string[]) =>
      mcr(['users', 'import', await listOf(...usernames.map(rowOf)), ...options])
    const [working, waiting, unlisted] = csvRows(
      (await run(['working', 'waiting', 'unlisted'])).out,
    )
    await server.as('working', working!.password)

    const mended = ['working', 'waiting', 'late']
    expect((await run(mended, '--dry-run')).err).toMatch(/1 account yet.*--reissue/)
    const { out, err } = await run(mended, '--reissue')
    expect(err).toContain('1 added, 1 changed, 1 unchanged')
    expect(csvRows(out).map(row => row.username)).toEqual(['waiting', 'late'])
    for (const row of [...csvRows(out), working, unlisted])
      await server.as(row!.username!, row!.password)
    await expect(server.as('waiting', waiting!.password)).rejects.toThrow('incorrect')
  })

  it('makes no account when the passwords cannot be kept, and spoils no other file', async () => {
    const list = await listOf('unkept,A B,nurse,DEMO-HOSP,,')
    const before = await readFile(list, 'utf8')
    for (const passwords of [list, join(await scratchFolder(), 'no', 'such.csv')])
      expect(await mcr(['users', 'import', list, '--passwords', passwords])).toMatchObject(
        refusal(passwords),
      )
    const stdout = new Writable({ write: (_, __, done) => setTimeout(done, 50, new Error('Full')) })
    stdout.on('error', () => {})
    expect((await mcr(['users', 'import', list], { streams: { stdout } })).code).toBe(1)
    expect(await readFile(list, 'utf8')).toBe(before)
    expect((await mcr('users list')).out).not.toContain('unkept')
  })

  it('reads a practice number, and puts back the zero that a spreadsheet took from a phone', async () => {
    const { out } = await mcr([
      'users',
      'import',
      await listOf('zero,A B,nurse,DEMO-HOSP,120000002,MP 0123456'),
    ])
    expect((await server.as('zero', csvRows(out)[0]!.password)).user).toMatchObject({
      phone: '0120000002',
      practiceNumber: 'MP 0123456',
    })
  })
})
