export * from './districts'
export * from './referenceData'
