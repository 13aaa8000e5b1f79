export * from './caseFilter'
export * from './caseSearch'
export * from './listAnswers'
