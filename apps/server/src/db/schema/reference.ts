import { CATEGORIES, FACILITY_TYPES } from '@mcr/domain'
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core'
import { bytes, idColumn } from './columns'

export const facilities = pgTable(
  'facilities',
  {
    id: idColumn(),
    code: text().notNull().unique(),
    name: text().notNull(),
    district: text().notNull(),
    province: text().notNull(),
    type: text({ enum: FACILITY_TYPES }).notNull(),
    notifyPhone: text(),
    subDistrict: text(),
    registrationNumber: text(),
    phone: text(),
    active: boolean().notNull().default(true),
  },
  row => [index().on(row.district), index().on(row.province)],
)

export const conditions = pgTable('conditions', {
  id: idColumn(),
  code: text().notNull().unique(),
  name: text().notNull(),
  category: text({ enum: CATEGORIES }).notNull(),
  requiresSpecimen: boolean().notNull(),
  active: boolean().notNull().default(true),
  icd10: text('icd10'),
  synonyms: text().array().notNull().default([]),
  symptoms: text().array().notNull().default([]),
})

export const forms = pgTable('forms', {
  id: idColumn(),
  title: text().notNull().unique(),
  category: text().notNull(),
  fileKey: text().notNull(),
  version: text().notNull(),
  file: bytes().notNull(),
})
