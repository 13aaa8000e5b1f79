/** Nothing more can follow a four-digit year, or a day written after one. */
export const isWholeDate = (typed: string): boolean =>
  /^\d{8}$|\D\d{4}$|^\d{4}\D\d\d\D\d\d$/.test(typed.trim())
