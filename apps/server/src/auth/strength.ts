import { ZxcvbnFactory } from '@zxcvbn-ts/core'
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common'

/** On zxcvbn's scale of 0 to 4. `Welcome@123` scores 2. */
const LEAST_SCORE = 3

// Judging runs on the thread that accepts cases, and its time grows quickly with length.
const zxcvbn = new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, maxLength: 32 })

/** Common passwords, keyboard runs, dates and the user's own names, and small changes to them. */
export const isEasyToGuess = (password: string, ownNames: string[]): boolean =>
  zxcvbn.check(password, ownNames).score < LEAST_SCORE
