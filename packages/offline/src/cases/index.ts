export { editsIn } from './conflicts'
export { canDiscardEdit, canEdit, canTakeBack, isUnsent, isWaiting } from './localCase'
export type { Conflict, EditorStep, LocalCase, ServerFacts } from './localCase'
