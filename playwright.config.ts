import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { chromiumOnPath } from './scripts/chromium'

export default defineConfig({
  testDir: 'e2e/browser',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-ZA',
    timezoneId: 'Africa/Johannesburg',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumOnPath() },
  },
})
