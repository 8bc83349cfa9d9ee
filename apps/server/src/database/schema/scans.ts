/** The tables that a scan writes to have no foreign keys: each would lock and rewrite its parent row on every scan. */
import {BLOCKED_STANDINGS, SCAN_RESULTS} from '@badge/contract';
import {sql} from 'drizzle-orm';
import {bigint, boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {instant, randomId} from './columns';
import {institutions} from './institutions';

export const gates = pgTable(
  'gates',
  {
    id: randomId(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    name: text().notNull(),
    /** Empty for the whole institution. */
    zone: text().notNull().default(''),
    keyHash: text().notNull().unique(),
    createdAt: instant().notNull(),
    revokedAt: instant(),
  },
  table => [
    uniqueIndex()
      .on(table.institutionId, table.name)
      .where(sql`revoked_at is null`),
  ],
);

export const scanEvents = pgTable(
  'scan_events',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    scannedAt: instant().notNull(),
    /** One of these two is set. */
    operatorId: uuid(),
    gateId: uuid(),
    /** Set only when the signature was right, so that nobody can write scans into another's history. */
    badgeId: text(),
    result: text({enum: SCAN_RESULTS}).notNull(),
    detail: text({enum: BLOCKED_STANDINGS}),
    admitted: boolean().notNull(),
  },
  table => [
    index()
      .on(table.operatorId, table.scannedAt, table.id)
      .where(sql`operator_id is not null`),
    index()
      .on(table.badgeId, table.scannedAt)
      .where(sql`badge_id is not null`),
  ],
);

/** When a zone's gates last admitted a badge. Two gates that race for one row cannot both win. */
export const admissions = pgTable('admissions', {badgeId: text().notNull(), zone: text().notNull(), admittedAt: instant().notNull()}, table => [
  primaryKey({columns: [table.badgeId, table.zone]}),
]);

/** The first answer to each `scanId`, for a retry. Kept for a day, apart from the events, so that its index stays small. */
export const scanReceipts = pgTable('scan_receipts', {
  scanId: uuid().primaryKey(),
  scannedAt: instant().notNull(),
  /** A hash of the scanner and the badge code. Other scanned text is never stored, even hashed. */
  fingerprint: text().notNull(),
  admitted: boolean().notNull(),
  outcome: text().notNull(),
});
