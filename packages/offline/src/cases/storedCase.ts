export { isUnsent, isUnsent as hasLocalWork, type LocalCase as StoredCase } from './localCase'
export const inCreationOrder = (a: { order: number }, b: { order: number }): number =>
  a.order - b.order
