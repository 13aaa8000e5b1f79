/** A phone's own focus handling already serves a radio group. */
export const radioKeys = {}
export const spaceKey = {}
