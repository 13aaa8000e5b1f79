import { REQUEST_STATUSES, REQUEST_TYPES, SCOPES, USER_STATUSES } from '@mcr/domain'
import { sql } from 'drizzle-orm'
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { idColumn, instant } from './columns'
import { facilities } from './reference'

export const roles = pgTable('roles', {
  id: idColumn(),
  /** What an administrator types. */
  code: text().notNull().unique(),
  name: text().notNull(),
  canApprove: boolean().notNull(),
  canOversee: boolean().notNull().default(false),
  scope: text({ enum: SCOPES }).notNull(),
})

export const users = pgTable('users', {
  id: idColumn(),
  /** As `normalUsername` gives it. */
  username: text().notNull().unique(),
  /** Changing it voids every earlier token. */
  passwordHash: text().notNull(),
  /** True while the password is one that an administrator gave, and so may know. */
  passwordIssued: boolean().notNull().default(false),
  fullName: text().notNull(),
  email: text().notNull().default(''),
  phone: text().notNull().default(''),
  jobTitle: text().notNull().default(''),
  practiceNumber: text().notNull().default(''),
  roleId: uuid()
    .notNull()
    .references(() => roles.id),
  status: text({ enum: USER_STATUSES }).notNull(),
  activeFacilityId: uuid()
    .notNull()
    .references(() => facilities.id),
  createdAt: instant().notNull().defaultNow(),
  /** Phones fetch `GET /me` when this row changes. Raise this when its other sources change. */
  revision: integer().notNull().default(0),
})

const userColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id)

/** Approved links only: a pending or rejected one is a row of `requests`. */
export const links = pgTable(
  'links',
  {
    userId: userColumn(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    createdAt: instant().notNull().defaultNow(),
    /** Made by a row of `districtLinks`, and gone when that no longer covers the facility. */
    byDistrict: boolean().notNull().default(false),
  },
  link => [primaryKey({ columns: [link.userId, link.facilityId] }), index().on(link.facilityId)],
)

/** A standing link to whatever facilities a district has. One to a province is a row a district. */
export const districtLinks = pgTable(
  'district_links',
  {
    userId: userColumn(),
    district: text().notNull(),
    /** Those that were unlinked one by one. */
    exceptFacilityIds: uuid().array().notNull().default([]),
  },
  link => [primaryKey({ columns: [link.userId, link.district] })],
)

export const requests = pgTable(
  'requests',
  {
    id: idColumn(),
    type: text({ enum: REQUEST_TYPES }).notNull(),
    requesterId: userColumn(),
    targetRoleId: uuid().references(() => roles.id),
    targetFacilityId: uuid().references(() => facilities.id),
    /** A district, a province or the country, for a link to the whole of it. */
    targetArea: text(),
    justification: text().notNull(),
    status: text({ enum: REQUEST_STATUSES }).notNull().default('pending'),
    createdAt: instant().notNull().defaultNow(),
    /** Null on a decided request means that an administrator decided it. */
    decidedBy: uuid().references(() => users.id),
    reason: text(),
    decidedAt: instant(),
  },
  request => [
    index().on(request.requesterId),
    index().on(request.status, request.createdAt),
    uniqueIndex('requests_pending_once')
      .on(
        request.requesterId,
        request.type,
        sql`coalesce(${request.targetFacilityId}, ${request.targetRoleId})`,
      )
      .where(sql`${request.status} = 'pending'`),
  ],
)

/** Codes that approvers gave for forgotten passwords. They are kept to show the account's owner. */
export const resetCodes = pgTable(
  'reset_codes',
  {
    id: idColumn(),
    userId: userColumn(),
    issuedBy: userColumn(),
    issuedAt: instant().notNull(),
    /** Null once the code is used, or void. */
    codeHash: text(),
    tries: integer().notNull().default(0),
    usedAt: instant(),
  },
  code => [index().on(code.userId, code.issuedAt), index().on(code.issuedBy, code.issuedAt)],
)

/** When each user's app last reached the server. In `users` it would set off needless fetches. */
export const lastContacts = pgTable('last_contacts', {
  userId: userColumn().primaryKey(),
  at: instant().notNull(),
})

/** Recent wrong passwords for one username, known or not, from one address or phone. */
export const signInFailures = pgTable(
  'sign_in_failures',
  {
    /** A digest, since people type their password into the wrong box. */
    usernameDigest: text().notNull(),
    source: text().notNull(),
    failures: integer().notNull(),
    lastAt: instant().notNull(),
  },
  row => [
    primaryKey({ columns: [row.usernameDigest, row.source] }),
    index().on(row.source),
    index().on(row.lastAt),
  ],
)
