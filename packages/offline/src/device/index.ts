export { withSpareCopy } from '../store/spareCopy'
export type { LocalReference } from '../workspace/referenceStore'
export { createDevice } from './createDevice'
export type * from './types'
