import {HOLDER_ROLES, KYC_STATUSES, LANGUAGES, ROLES} from '@badge/contract';
import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant, randomId} from './columns';
import {institutions} from './institutions';

export const users = pgTable(
  'users',
  {
    id: randomId(),
    email: text().notNull().unique(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    role: text({enum: ROLES}).notNull(),
    language: text({enum: LANGUAGES}).notNull().default('fr'),
    kycStatus: text({enum: KYC_STATUSES}).notNull().default('none'),
    /** The verified name, as the badge shows it. */
    name: text(),
    reminderLeadMinutes: integer().notNull().default(1440),
    createdAt: instant().notNull(),
    disabledAt: instant(),
  },
  table => [index().on(table.institutionId, table.email)],
);

/** A column for rows that are erased with their user. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle's column types can only be inferred.
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'});

export const sessions = pgTable(
  'sessions',
  {tokenHash: text().primaryKey(), userId: ownerId(), createdAt: instant().notNull(), expiresAt: instant().notNull()},
  table => [index().on(table.userId)],
);

export const emailCodes = pgTable(
  'email_codes',
  {
    id: randomId(),
    email: text().notNull(),
    codeHash: text().notNull(),
    language: text({enum: LANGUAGES}),
    /** The account to create, when the code comes from a registration. */
    institutionId: uuid().references(() => institutions.id),
    role: text({enum: HOLDER_ROLES}),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.email)],
);

/** One row for each address that is signing in. Its row lock makes guesses take turns. */
export const signInLocks = pgTable('sign_in_locks', {
  email: text().primaryKey(),
  failures: integer().notNull().default(0),
  lockedUntil: instant(),
  touchedAt: instant().notNull(),
});
