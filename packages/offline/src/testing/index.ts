export * from './fakeClock'
export * from './memoryPorts'
export * from './standIn'
export { STAND_IN_PASSWORD } from './standInData'
