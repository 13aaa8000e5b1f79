import type { ExpoConfig } from 'expo/config'
import root from '../../package.json'

/** `web` is the export that the server hands out under /app. */
const VARIANTS = ['development', 'release', 'web']
const variant = process.env.APP_VARIANT ?? 'development'
if (!VARIANTS.includes(variant))
  throw new Error(`APP_VARIANT must be one of ${VARIANTS.join(', ')}, not "${variant}"`)

const release = variant === 'release'
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000'
if (release && !(URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:'))
  throw new Error(`A release build needs an https:// address in EXPO_PUBLIC_API_URL, not ${apiUrl}`)

const appId = release ? 'org.medicalcasereporting.app' : 'org.medicalcasereporting.app.dev'
const faceIDPermission = 'Face ID unlocks your cases when there is no connection.'
const GREEN = '#15803D'

/** Libraries and Expo's template declare these for features that this app does not use. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
].map(name => `android.permission.${name}`)

const config: ExpoConfig = {
  name: variant === 'development' ? 'Case Reporting (Dev)' : 'Case Reporting',
  slug: 'medical-case-reporting',
  version: root.version,
  scheme: appId,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'light',
  extra: { apiUrl },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: !release },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: GREEN },
    blockedPermissions: release ? UNUSED_PERMISSIONS : [],
  },
  web: { output: 'single', lang: 'en-ZA', favicon: './assets/images/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-build-properties', { android: { usesCleartextTraffic: !release } }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: GREEN },
    ],
    './plugins/withLargerStorage',
  ],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    ...(variant === 'web' && { baseUrl: '/app' }),
  },
}

export default config
