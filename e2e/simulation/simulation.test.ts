import { describe, expect, it } from 'vitest'
import { realStage, standInStage } from './servers'
import { simulate } from './simulate'

/** A simulation that never meets one of these has stopped testing it. */
const HARD_CASES = [
  'conflict',
  'change on top of an unanswered send',
  'failed',
  'return',
  'relaunch',
  'lose every answer',
  'take back',
  'withdraw',
  'reassign',
  'send back after a restore',
  'hand in',
  'hang one case',
]

describe('through rough days no case is lost, doubled or leaked', { timeout: 240_000 }, () => {
  it('against the stand-in', async () => {
    const { failures, tally } = await simulate(await standInStage(), 1, 80)
    expect(failures).toEqual([])
    expect([...tally.keys()]).toEqual(expect.arrayContaining(HARD_CASES))
  })

  it('against the real server', async () => {
    expect((await simulate(await realStage(), 1, 8)).failures).toEqual([])
  })
})
