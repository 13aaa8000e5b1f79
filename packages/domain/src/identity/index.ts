export * from './age'
export * from './idNumber'
export * from './phoneNumber'
export * from './samePerson'
