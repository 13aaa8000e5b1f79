// SQLSTATE classes for a lost connection, exhausted resources and a shutdown, then a query that
// ran out of time, a deadlock, a standby (twice), a table that a restore has yet to make, and
// then the socket's own errors.
const AWAY_CODE =
  /^(08...|53...|57P..|57014|40P01|25006|55000|42P01|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|ENOENT|EAI_AGAIN)$/
// The driver gives these no code.
const AWAY_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Client (has encountered|was closed))/

/** True when a query failed through no fault of its own, so that a later try may work. */
export function isDatabaseAway(error: unknown): boolean {
  if (!(error instanceof Error)) return false
  const { code = '', message, cause } = error as NodeJS.ErrnoException
  return AWAY_CODE.test(code) || AWAY_MESSAGE.test(message) || isDatabaseAway(cause)
}
