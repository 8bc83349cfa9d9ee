import {APPOINTMENT_STATES} from '@badge/contract';
import {sql} from 'drizzle-orm';
import {boolean, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {ownerId, users} from './accounts';
import {instant, randomId} from './columns';

export const appointments = pgTable(
  'appointments',
  {
    id: randomId(),
    userId: ownerId(),
    institutionId: uuid().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    startsAt: instant().notNull(),
    place: text().notNull(),
    purpose: text().notNull(),
    state: text({enum: APPOINTMENT_STATES}).notNull().default('scheduled'),
    closed: boolean()
      .notNull()
      .generatedAlwaysAs(sql`state in ('done', 'cancelled')`),
    note: text(),
    reminded: boolean().notNull().default(false),
  },
  table => [
    index().on(table.userId),
    index().on(table.createdBy),
    index().on(table.institutionId, table.closed, table.startsAt, table.id),
    index('appointments_to_reschedule_index')
      .on(table.institutionId, table.startsAt, table.id)
      .where(sql`state = 'reschedule_requested'`),
    index('appointments_to_remind_index')
      .on(table.startsAt)
      .where(sql`not closed and not reminded`),
  ],
);
