import { DISTRICTS, foldWords, PROVINCES, type District } from '@mcr/domain'

/** Short forms and former names. A spelling that is not here is refused, never guessed at. */
const OTHER_DISTRICT_NAMES: Record<string, string[]> = {
  DC4: ['Eden'],
  DC8: ['Zwelentlanga Fatman Mgcawu', 'Siyanda'],
  DC10: ['S Baartman', 'Cacadu'],
  DC12: ['Amatole'],
  DC13: ['C Hani'],
  DC14: ['J Gqabi', 'Ukhahlamba'],
  DC15: ['O Tambo', 'Oliver Tambo', 'Oliver Reginald Tambo'],
  DC19: ['Thabo Mofutsanyana', 'T Mofutsanyana', 'T Mofutsanyane'],
  DC28: ['uThungulu'],
  DC30: ['G Sibande'],
  DC37: ['Bojanala Platinum'],
  DC38: ['NM Molema'],
  DC39: ['RS Mompati'],
  DC40: ['K Kaunda'],
  DC43: ['Sisonke'],
  DC44: ['A Nzo'],
  DC45: ['JT Gaetsewe'],
  DC47: ['Greater Sekhukhune'],
  JHB: ['Joburg'],
  NMA: ['N Mandela Bay', 'Nelson Mandela'],
}

const PROVINCE_CODES: Record<string, string[]> = {
  'Eastern Cape': ['ec'],
  'Free State': ['fs'],
  Gauteng: ['gp', 'gt'],
  'KwaZulu-Natal': ['kzn', 'kz'],
  Limpopo: ['lp', 'lim'],
  Mpumalanga: ['mp'],
  'North West': ['nw'],
  'Northern Cape': ['nc'],
  'Western Cape': ['wc'],
}

// Words that lists add to a name or leave out as they please.
const TITLES = new Set(
  'city of dr district health metro metropolitan municipality dm mm province za'.split(' '),
)

const placeWords = (name: string): string[] => foldWords(name).filter(word => !TITLES.has(word))
const placeKey = (name: string): string => placeWords(name).join('')

const provincesByKey = new Map(
  PROVINCES.flatMap(province =>
    [province, ...(PROVINCE_CODES[province] ?? [])].map(name => [placeKey(name), province]),
  ),
)

const districtsByKey = new Map(
  DISTRICTS.flatMap(district =>
    [district.name, ...(OTHER_DISTRICT_NAMES[district.code] ?? [])]
      .flatMap(name => [name, `${name} ${district.code}`, `${district.code} ${name}`])
      .concat(district.code)
      .map(name => [placeKey(name), district]),
  ),
)

/** Health information systems put the province's code first: "gp Sedibeng DM". */
const withoutProvinceCode = (words: string[]): string =>
  words.slice(words.length > 1 && provincesByKey.has(words[0] ?? '') ? 1 : 0).join('')

export const matchProvince = (written: string): string | undefined =>
  provincesByKey.get(withoutProvinceCode(placeWords(written)))

export const matchDistrict = (written: string): District | undefined =>
  districtsByKey.get(withoutProvinceCode(placeWords(written)))

const SUB_DISTRICT_TITLES = new Set('local lm sd sub subdistrict healthsub'.split(' '))

/** The same for "Makana LM" and "ec Makana Local Municipality". */
export const subDistrictKey = (written: string): string =>
  withoutProvinceCode(placeWords(written).filter(word => !SUB_DISTRICT_TITLES.has(word)))
