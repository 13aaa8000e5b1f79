/** A fault that whoever runs `mcr` can mend. Its message is printed as it is, with no stack. */
export class OperatorError extends Error {}
