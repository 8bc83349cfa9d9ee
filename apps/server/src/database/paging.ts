/** Lists are paged by key, not by offset, so that a late page costs what the first does. */
import type {Page} from '@badge/contract';
import * as z from 'zod';
import {Refusal} from '../errors/refusal';

/** An instant inside a cursor, as epoch milliseconds. */
export const cursorInstant = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0))
  .transform(ms => new Date(ms));

/** The key of the last row of the page before, or undefined on the first page. */
export const readCursor = <Key>(schema: z.ZodType<Key>, cursor: string | undefined): Key | undefined => {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal(400, 'invalid_request', 'cursor: must be the `next` of an earlier page');
  }
};

/** `rows` were fetched with `limit + 1`: the extra one shows that there is a next page. */
export const toPage = <Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> => {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {items, next: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url')};
};
