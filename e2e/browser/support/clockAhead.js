// Loaded before the server, so that a test can meet it hours or days from now.
const ahead = Number(process.env.CLOCK_AHEAD_MS)
const { now } = Date

Date.now = () => now() + ahead
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, given) => Reflect.construct(RealDate, given.length ? given : [Date.now()]),
})
