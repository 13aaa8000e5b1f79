export interface Mutex {
  /** Work under one name runs in the order asked, each after the last has ended. */
  take<Result>(name: string, work: () => Promise<Result>): Promise<Result>
  /** Resolves once all the work asked for so far has ended. */
  finished(): Promise<unknown>
}

export const ignore = (): undefined => undefined

/** Whether work that the app can go on without succeeded. */
export const succeeds = (work: Promise<unknown>): Promise<boolean> =>
  work.then(
    () => true,
    () => false,
  )

export function createMutex(): Mutex {
  const lastInLine = new Map<string, Promise<unknown>>()
  return {
    take(name, work) {
      const result = (lastInLine.get(name) ?? Promise.resolve()).then(work)
      const ended = succeeds(result).then(() => {
        if (lastInLine.get(name) === ended) lastInLine.delete(name)
      })
      lastInLine.set(name, ended)
      return result
    },
    finished: () => Promise.all(lastInLine.values()),
  }
}

/** One run at a time. Calls made during a run share one more run after it, so none is missed. */
export function oneRunAtATime<Result>(run: () => Promise<Result>): () => Promise<Result> {
  let latest: Promise<unknown> = Promise.resolve()
  let waiting: Promise<Result> | null = null
  return () => {
    waiting ??= latest.then(() => {
      waiting = null
      return run()
    })
    latest = succeeds(waiting)
    return waiting
  }
}
