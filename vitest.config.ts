import { defineConfig } from 'vitest/config'
import { BaseSequencer, type TestSpecification } from 'vitest/node'

/** The files in e2e are the slowest, and one that starts last leaves the other cores idle. */
class SlowestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const slow = ({ moduleId }: TestSpecification): number => Number(moduleId.includes('/e2e/'))
    return (await super.sort(files)).sort((first, second) => slow(second) - slow(first))
  }
}

// The phone app's tests run under Jest, and the browser's under Playwright.
export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,e2e}/**/*.test.ts'],
    sequence: { sequencer: SlowestFirst },
    maxWorkers: '100%',
    // Loading the server afresh for each file took a fifth of the run.
    isolate: false,
    unstubEnvs: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
})
