export * from './fold'
export * from './listSearch'
export * from './patientIndex'
export * from './patientSearch'
