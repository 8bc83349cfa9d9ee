import type {PageQuery, Reply, scanApi} from '@badge/contract';
import {and, count, desc, eq, gte, sql} from 'drizzle-orm';
import * as z from 'zod';
import {onlyRow} from '../../database/database';
import {cursorInstant, readCursor, toPage} from '../../database/paging';
import {badges, scanEvents, users} from '../../database/schema';
import type {Caller} from '../../http/caller';
import type {Services} from '../../ports/services';
import {toCampusTime} from '../../time/campus';
import {before, HOUR} from '../../time/durations';

const LONGEST_SHIFT_MS = 12 * HOUR;
const cursorSchema = z.tuple([cursorInstant, z.int()]);

/** An operator's shift runs from sign-in, for at most the last 12 hours. */
export const listShift = async ({db, clock}: Services, operator: Caller, {cursor, limit}: PageQuery): Promise<Reply<typeof scanApi.shift>> => {
  const {id, result, detail, scannedAt, admitted} = scanEvents;
  const inShift = and(eq(scanEvents.operatorId, operator.id), gte(scannedAt, operator.since), gte(scannedAt, before(clock.now(), LONGEST_SHIFT_MS)));
  const last = readCursor(cursorSchema, cursor);

  const counts = await db
    .select({total: count(), admitted: count(sql`nullif(${admitted}, false)`)})
    .from(scanEvents)
    .where(inShift);
  const rows = await db
    .select({id, result, detail, scannedAt, name: users.name})
    .from(scanEvents)
    .leftJoin(badges, and(eq(badges.id, scanEvents.badgeId), sql`${result} in ('valid', 'suspended')`))
    .leftJoin(users, eq(users.id, badges.userId))
    .where(and(inShift, last && sql`(${scannedAt}, ${id}) < (${last[0].toISOString()}, ${last[1]})`))
    .orderBy(desc(scannedAt), desc(id))
    .limit(limit + 1);

  const {items, next} = toPage(rows, limit, row => [row.scannedAt.getTime(), row.id]);
  return {
    ...onlyRow(counts),
    next,
    items: items.map(scan => ({
      id: String(scan.id),
      result: scan.result,
      detail: scan.detail ?? undefined,
      name: scan.name ?? undefined,
      scannedAt: scan.scannedAt.toISOString(),
      localScannedAt: toCampusTime(scan.scannedAt),
    })),
  };
};
