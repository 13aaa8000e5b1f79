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
  scope: text({ enum: SCOPES }).notNull(),
})

export const users = pgTable('users', {
  id: idColumn(),
  /** As `normalUsername` gives it. */
  username: text().notNull().unique(),
  /** Changing it voids every earlier token. */
  passwordHash: text().notNull(),
  fullName: text().notNull(),
  email: text().notNull().default(''),
  phone: text().notNull().default(''),
  jobTitle: text().notNull().default(''),
  roleId: uuid()
    .notNull()
    .references(() => roles.id),
  status: text({ enum: USER_STATUSES }).notNull(),
  activeFacilityId: uuid()
    .notNull()
    .references(() => facilities.id),
  createdAt: instant().notNull().defaultNow(),
})

/** Approved links only: a pending or rejected one is a row of `requests`. */
export const links = pgTable(
  'links',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    createdAt: instant().notNull().defaultNow(),
  },
  link => [primaryKey({ columns: [link.userId, link.facilityId] })],
)

export const requests = pgTable(
  'requests',
  {
    id: idColumn(),
    type: text({ enum: REQUEST_TYPES }).notNull(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    targetRoleId: uuid().references(() => roles.id),
    targetFacilityId: uuid().references(() => facilities.id),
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
