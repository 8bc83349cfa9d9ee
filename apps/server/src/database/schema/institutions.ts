import {HOLDER_ROLES} from '@badge/contract';
import {boolean, date, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {randomId} from './columns';

export const institutions = pgTable('institutions', {
  id: randomId(),
  code: text().notNull().unique(),
  name: text().notNull(),
  active: boolean().notNull().default(true),
  /** Membership: anyone, those on the roster, or those with an address in their role's domains. */
  open: boolean().notNull().default(false),
  usesRoster: boolean().notNull().default(false),
  studentDomains: text().array().notNull().default([]),
  staffDomains: text().array().notNull().default([]),
  yearEnd: date().notNull(),
  /** The privacy notice's details. */
  controller: text(),
  contact: text(),
  cndpReference: text(),
});

export const rosterEntries = pgTable(
  'roster_entries',
  {
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    email: text().notNull(),
    role: text({enum: HOLDER_ROLES}).notNull(),
    validUntil: date().notNull(),
  },
  table => [primaryKey({columns: [table.institutionId, table.email]})],
);
