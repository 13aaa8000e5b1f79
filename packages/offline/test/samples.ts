import { randomUUID } from 'node:crypto'
import { en, en_ZA, Faker, zu_ZA } from '@faker-js/faker'
import { wholePatient, type Facility, type KnownPatient } from '@mcr/domain'

const faker = new Faker({ locale: [en_ZA, zu_ZA, en], seed: 1 })

export const samplePatient = (changes: Partial<KnownPatient> = {}): KnownPatient =>
  wholePatient({
    id: randomUUID(),
    firstName: faker.person.firstName(),
    surname: faker.person.lastName(),
    idType: 'passport',
    idNumber: faker.string.numeric(13),
    dateOfBirth: faker.date.past({ years: 80, refDate: '2027-01-01' }).toISOString().slice(0, 10),
    estimatedAgeYears: null,
    sex: 'female',
    phone: `082 ${faker.string.numeric(7)}`,
    address: faker.location.streetAddress(),
    district: 'City of Tshwane',
    folderNumber: faker.string.numeric(8),
    facilityId: 'f6f1b1f0-0000-4000-8000-000000000001',
    updatedAt: faker.date.recent({ days: 90, refDate: '2027-01-01' }).toISOString(),
    ...changes,
  })

export const sampleFacility = (): Facility => ({
  id: randomUUID(),
  code: faker.string.numeric(6),
  name: `${faker.location.city()} ${faker.person.lastName()} Clinic`,
  district: `${faker.location.state()} District`,
  province: faker.location.state(),
  type: 'clinic',
  subDistrict: `${faker.location.city()} Local Municipality`,
  registrationNumber: null,
  phone: null,
  notifyPhone: null,
  active: true,
})

export const times = <Item>(length: number, make: () => Item): Item[] =>
  Array.from({ length }, () => make())
