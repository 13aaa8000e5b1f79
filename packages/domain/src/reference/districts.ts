export interface District {
  /** The Municipal Demarcation Board's code. */
  code: string
  name: string
  province: string
}

const DISTRICTS_BY_PROVINCE: Record<string, Record<string, string>> = {
  'Eastern Cape': {
    DC44: 'Alfred Nzo',
    DC12: 'Amathole',
    BUF: 'Buffalo City',
    DC13: 'Chris Hani',
    DC14: 'Joe Gqabi',
    NMA: 'Nelson Mandela Bay',
    DC15: 'OR Tambo',
    DC10: 'Sarah Baartman',
  },
  'Free State': {
    DC20: 'Fezile Dabi',
    DC18: 'Lejweleputswa',
    MAN: 'Mangaung',
    DC19: 'Thabo Mofutsanyane',
    DC16: 'Xhariep',
  },
  Gauteng: {
    JHB: 'City of Johannesburg',
    TSH: 'City of Tshwane',
    EKU: 'Ekurhuleni',
    DC42: 'Sedibeng',
    DC48: 'West Rand',
  },
  'KwaZulu-Natal': {
    DC25: 'Amajuba',
    ETH: 'eThekwini',
    DC43: 'Harry Gwala',
    DC29: 'iLembe',
    DC28: 'King Cetshwayo',
    DC21: 'Ugu',
    DC22: 'uMgungundlovu',
    DC27: 'uMkhanyakude',
    DC24: 'uMzinyathi',
    DC23: 'uThukela',
    DC26: 'Zululand',
  },
  Limpopo: {
    DC35: 'Capricorn',
    DC33: 'Mopani',
    DC47: 'Sekhukhune',
    DC34: 'Vhembe',
    DC36: 'Waterberg',
  },
  Mpumalanga: { DC32: 'Ehlanzeni', DC30: 'Gert Sibande', DC31: 'Nkangala' },
  'North West': {
    DC37: 'Bojanala',
    DC40: 'Dr Kenneth Kaunda',
    DC39: 'Dr Ruth Segomotsi Mompati',
    DC38: 'Ngaka Modiri Molema',
  },
  'Northern Cape': {
    DC9: 'Frances Baard',
    DC45: 'John Taolo Gaetsewe',
    DC6: 'Namakwa',
    DC7: 'Pixley ka Seme',
    DC8: 'ZF Mgcawu',
  },
  'Western Cape': {
    DC2: 'Cape Winelands',
    DC5: 'Central Karoo',
    CPT: 'City of Cape Town',
    DC4: 'Garden Route',
    DC3: 'Overberg',
    DC1: 'West Coast',
  },
}

export const PROVINCES: string[] = Object.keys(DISTRICTS_BY_PROVINCE)

export const DISTRICTS: District[] = Object.entries(DISTRICTS_BY_PROVINCE).flatMap(
  ([province, names]) => Object.entries(names).map(([code, name]) => ({ code, name, province })),
)

export const OUTSIDE_SOUTH_AFRICA = 'Outside South Africa'
export const DISTRICT_UNKNOWN = 'Unknown'

/** Where a patient may live. An unanswered district is the empty string. */
export const PATIENT_DISTRICTS: string[] = [
  ...DISTRICTS.map(district => district.name),
  OUTSIDE_SOUTH_AFRICA,
  DISTRICT_UNKNOWN,
]
