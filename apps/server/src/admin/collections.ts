export * from '../collections'
