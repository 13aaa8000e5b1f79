import { expect, it } from 'vitest'
import { simulate } from './simulate'
import { startStage } from './world'

const RUNS = Number(process.env.SIMULATION_RUNS ?? 200)
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1)

/** A long enough simulation that meets none of these has stopped testing them. */
const HARD_CASES = [
  'conflict',
  'resend on top',
  'failed',
  'return',
  'relaunch',
  'lose every answer',
]

it(
  `loses, doubles and leaks no case in ${RUNS} rough days`,
  { timeout: 60_000 + RUNS * 3000 },
  async () => {
    const stage = await startStage()
    const tally = new Map<string, number>()
    const failures: string[] = []
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
      if (seed % 500 === 0) console.info(`At seed ${seed}, with ${failures.length} failures`)
      const failure = await simulate(stage, seed, tally)
      if (!failure) continue
      if (!failures.length) console.error(failure.diary.join('\n'), failure.fault)
      failures.push(`Seed ${seed}: ${failure.fault.message}`)
      console.error(failures.at(-1))
    }
    await stage.server.close()
    console.info([...tally].map(([happening, count]) => `${happening}: ${count}`).join(', '))

    expect(failures).toEqual([])
    if (RUNS >= 200) expect([...tally.keys()]).toEqual(expect.arrayContaining(HARD_CASES))
  },
)
