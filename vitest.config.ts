import { defineConfig } from 'vitest/config'

// The phone app's tests run under Jest, and the browser's under Playwright.
export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,e2e}/**/*.test.ts'],
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
})
