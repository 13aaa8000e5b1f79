export * from '../checked'
