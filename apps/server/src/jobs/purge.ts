/** Removes what has outlived its purpose, in short statements that step over locked rows, so that no scan waits and processes share the work. */
import {and, gt, lte, sql, type SQL} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {Db} from '../database/database';
import {admissions, emailCodes, outbox, rateCounters, scanEvents, scanReceipts, sessions, signInLocks} from '../database/schema';
import {sweepFiles} from '../features/documents/storage';
import {purgeEvidence} from '../features/verification/retention';
import {before, DAY, HOUR} from '../time/durations';
import type {Job} from './schedule';

const BATCH = 5000;
const SCAN_EVENT_LIFE_MS = 90 * DAY;

/** A row goes this long after the instant in its column. */
const LIVES: [PgColumn, number][] = [
  [scanReceipts.scannedAt, DAY],
  [admissions.admittedAt, HOUR],
  [sessions.expiresAt, 0],
  // An unused code counts against its address's daily cap.
  [emailCodes.createdAt, DAY],
  [signInLocks.touchedAt, DAY],
  [rateCounters.resetsAt, 0],
  [outbox.queuedAt, 30 * DAY],
];

const deleteBatch = async (db: Db, table: PgTable, due: SQL | undefined): Promise<number> => {
  const batch = sql`select ctid from ${table} where ${due} limit ${BATCH} for update skip locked`;
  const gone = await db
    .delete(table)
    .where(sql`ctid = any(array(${batch}))`)
    .returning({one: sql`1`});
  return gone.length;
};

/** Ids rise with time, so this walks them from the lowest to the first stretch with nothing old. An index on time would slow every scan. */
const purgeScanEvents = async (db: Db, cutoff: Date, stopping: AbortSignal): Promise<void> => {
  const {id, scannedAt} = scanEvents;
  for (let passed = 0; !stopping.aborted;) {
    const stretch = await db.select({id, scannedAt}).from(scanEvents).where(gt(id, passed)).orderBy(id).limit(BATCH);
    const lastOld = stretch.findLast(event => event.scannedAt <= cutoff);
    if (!lastOld) return;
    await deleteBatch(db, scanEvents, and(gt(id, passed), lte(id, lastOld.id), lte(scannedAt, cutoff)));
    passed = lastOld.id;
  }
};

export const recordPurgeJob: Job = {
  name: 'purge records',
  everyMs: HOUR,
  async run({db, clock}, stopping) {
    const now = clock.now();
    for (const [column, lifeMs] of LIVES) {
      let gone = BATCH;
      while (gone === BATCH && !stopping.aborted) gone = await deleteBatch(db, column.table, lte(column, before(now, lifeMs)));
    }
    await purgeScanEvents(db, before(now, SCAN_EVENT_LIFE_MS), stopping);
  },
};

/** A job of its own, so that a failing disk does not keep old records. */
export const picturePurgeJob: Job = {
  name: 'purge pictures',
  everyMs: HOUR,
  async run(services) {
    await purgeEvidence(services);
    await sweepFiles(services);
  },
};
