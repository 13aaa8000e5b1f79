export * from './answers'
export * from './serverCase'
export * from './status'
export * from './versionTable'
