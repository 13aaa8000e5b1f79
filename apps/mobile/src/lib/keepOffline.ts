/** A phone app holds its own code, so only the web twin has work to do. */
export function keepOffline(): void {}
