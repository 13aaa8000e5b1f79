import DataLoader from 'dataloader'
import { isDatabaseAway } from './outage'

const MOST_IN_ONE_QUERY = 50

/**
 * Lets the calls made in one turn of the event loop share a query, which under load saves most of
 * their cost. It starts after they all came, so nothing that it reads is stale for any of them.
 *
 * `query` gives a result for each input, and must do all or nothing. If it fails, each input is
 * tried alone, so that no caller gets another's error.
 */
export function shareQueries<Input, Result>(
  query: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  async function togetherOrAlone(inputs: readonly Input[]): Promise<(Result | Error)[]> {
    try {
      return await query(inputs)
    } catch (error) {
      if (inputs.length === 1 || isDatabaseAway(error)) return inputs.map(() => error as Error)
      const alone = await Promise.all(inputs.map(input => togetherOrAlone([input])))
      return alone.flat()
    }
  }
  const loader = new DataLoader(togetherOrAlone, {
    cache: false,
    batchScheduleFn: setImmediate,
    maxBatchSize: MOST_IN_ONE_QUERY,
  })
  return input => loader.load(input)
}
