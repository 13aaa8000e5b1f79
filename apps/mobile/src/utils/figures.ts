/** 12 345, with a space that does not break. */
export const figure = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, '\u00a0')

export const casesInWords = (count: number): string =>
  `${figure(count)} ${count === 1 ? 'case' : 'cases'}`
