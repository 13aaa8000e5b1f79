import which from 'which'

/** Where a program is, if it can be run from here. */
export const onPath = (program: string): string | undefined =>
  which.sync(program, { nothrow: true }) ?? undefined
