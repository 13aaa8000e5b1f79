/** A refusal that an administrator can act on. It is printed as it is, with no stack. */
export class CommandError extends Error {}
