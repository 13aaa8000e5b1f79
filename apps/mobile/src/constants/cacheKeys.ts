/** Every react-query key. Each user has a cache of their own, so no key names the user. */
export const cacheKeys = {
  heldCase: (id: string) => ['cases', 'one', id],
} as const
