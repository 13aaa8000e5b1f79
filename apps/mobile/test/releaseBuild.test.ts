import { spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { globSync } from 'tinyglobby'

const APP = join(__dirname, '..')

/** The native projects' settings as `expo prebuild` would write them. It needs no SDK. */
function introspect(settings: Record<string, string>) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: APP, encoding: 'utf8', env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', ...settings } },
  )
  return status === 0 ? JSON.parse(stdout) : { refusal: stderr }
}

/** Gradle merges every library's manifest into the app's. */
const permissionsOfLibraries = () =>
  globSync('{*,@*/*}/android/src/main/AndroidManifest.xml', {
    cwd: join(APP, '../../node_modules'),
    absolute: true,
  }).flatMap(
    manifest =>
      readFileSync(manifest, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [],
  )

describe('a release build', () => {
  let release: any
  let android: any
  let infoPlist: any
  beforeAll(() => {
    release = introspect({ APP_VARIANT: 'release', EXPO_PUBLIC_API_URL: 'https://cases.example' })
    android = release._internal.modResults.android
    infoPlist = release._internal.modResults.ios.infoPlist
  })

  it.each([{ EXPO_PUBLIC_API_URL: 'http://cases.example' }, {}])(
    'is refused for a server that is not https: %j',
    settings => {
      const { refusal } = introspect({ APP_VARIANT: 'release', ...settings } as never)
      expect(refusal).toContain('A release build needs an https:// address')
    },
  )

  it('talks to the given server, and lets neither system speak plain http', () => {
    expect(release.extra.apiUrl).toBe('https://cases.example')
    expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('false')
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false })
  })

  it('keeps cases out of backups', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false')
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true)
  })

  it("raises Android's cap on storage", () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '100' }),
    )
  })

  it('asks Android only for what it uses, counting what its libraries declare', () => {
    const own = android.manifest.manifest['uses-permission'].map((entry: any) => entry.$)
    const asked = new Set(permissionsOfLibraries())
    for (const entry of own) asked.add(entry['android:name'])
    for (const entry of own)
      if (entry['tools:node'] === 'remove') asked.delete(entry['android:name'])
    expect([...asked].map(name => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ])
  })

  it('asks iOS only for Face ID', () => {
    expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([
      'NSFaceIDUsageDescription',
    ])
  })
})

it('refuses a misspelt variant, which would otherwise build for development', () => {
  expect(introspect({ APP_VARIANT: 'relase' }).refusal).toContain('APP_VARIANT must be one of')
})
