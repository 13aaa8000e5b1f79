import { DISTRICTS } from '@mcr/domain'
import { expect, it } from 'vitest'
import { matchDistrict, matchProvince } from './places'

it('finds every district by its name, its code and its formal titles', () => {
  for (const district of DISTRICTS) {
    const { name, code } = district
    for (const written of [name, code, `${name.toUpperCase()} District Municipality (${code})`])
      expect(matchDistrict(written)).toBe(district)
  }
})

it.each([
  ['O.R. Tambo', 'OR Tambo'],
  ['ec O Tambo DM', 'OR Tambo'],
  ['Johannesburg MM', 'City of Johannesburg'],
  ['City of Ekurhuleni Metro', 'Ekurhuleni'],
  ['T Mofutsanyana DM', 'Thabo Mofutsanyane'],
  ['Dr K Kaunda DM', 'Dr Kenneth Kaunda'],
  ['Cacadu', 'Sarah Baartman'],
])('reads %s as %s', (written, name) => {
  expect(matchDistrict(written)?.name).toBe(name)
})

it.each(['West', 'Cape', 'Gauteng', 'Tswane', 'Ekurhuleni N1 SD', 'District', 'DC11', ''])(
  'does not guess at %j',
  written => expect(matchDistrict(written)).toBeUndefined(),
)

it.each(['KwaZuluNatal', 'Kwa-Zulu Natal', 'ZA-KZN', 'kz KwaZulu-Natal Province'])(
  'reads %s as KwaZulu-Natal',
  written => expect(matchProvince(written)).toBe('KwaZulu-Natal'),
)
