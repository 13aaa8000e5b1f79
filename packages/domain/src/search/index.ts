export * from './fold'
export * from './listSearch'
export * from './patientSearch'
