import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, it } from 'vitest'
import { useTestServer } from '../test/harness'

const BUNDLE = 'entry-0123456789abcdef0123456789abcdef.js'
const scratch = mkdtempSync(join(tmpdir(), 'mcr-web-'))
const webRoot = join(scratch, 'web')
mkdirSync(webRoot)
for (const name of ['index.html', 'sw.js', BUNDLE, `${BUNDLE}.br`, `${BUNDLE}.gz`, '../secret.txt'])
  writeFileSync(join(webRoot, name), name)
afterAll(() => rmSync(scratch, { recursive: true }))

const server = useTestServer({ webRoot })
const get = (url: string, encodings = 'gzip, br') =>
  server.anonymous.get(url, { 'accept-encoding': encodings })

it.each(['/', '/app'])('sends %s on to the app', async url => {
  expect((await get(url)).headers.location).toBe('/app/')
})

it.each(['/app/', '/app/case/123', '/app/sw.js'])('has %s checked afresh each time', async url => {
  const { status, headers, raw } = await get(url)
  expect([status, headers['cache-control']]).toEqual([200, 'no-cache'])
  expect(String(raw)).toBe(url.endsWith('.js') ? 'sw.js' : 'index.html')
})

it.each([
  ['gzip, br', '.br'],
  ['gzip', '.gz'],
  ['identity', ''],
])('serves a hashed file for good, precompressed for "%s"', async (encodings, suffix) => {
  const { headers, raw } = await get(`/app/${BUNDLE}`, encodings)
  expect(String(raw)).toBe(BUNDLE + suffix)
  expect(headers['cache-control']).toContain('immutable')
  expect(headers['content-type']).toContain('javascript')
})

it.each([
  `/app/gone-${'0'.repeat(32)}.js`,
  '/app/..%2Fsecret.txt',
  '/app/a%00.js',
  `/app/${'a'.repeat(300)}.js`,
])('refuses %s, and not for good', async url => {
  const { status, headers } = await get(url)
  expect(String(status)).toMatch(/^40[04]$/)
  expect(headers['cache-control']).toBe('no-store')
})

it('allows no inline, evaluated or foreign script', async () => {
  const policy = (await get('/app/')).headers['content-security-policy']
  expect(policy).toContain("default-src 'self';script-src 'self' 'wasm-unsafe-eval';")
  expect(policy).toContain("frame-ancestors 'none'")
})
