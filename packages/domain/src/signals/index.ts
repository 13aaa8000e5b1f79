export * from './findRises'
export * from './usualWeek'
