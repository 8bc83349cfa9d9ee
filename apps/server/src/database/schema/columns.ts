/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle's column types can only be inferred. */
import {customType, timestamp, uuid} from 'drizzle-orm/pg-core';

export const randomId = () => uuid().primaryKey().defaultRandom();
/** No column defaults to the database's `now()`: time comes from the clock port. */
export const instant = () => timestamp({withTimezone: true, precision: 3});
export const bytes = customType<{data: Buffer; driverData: Uint8Array}>({dataType: () => 'bytea', fromDriver: stored => Buffer.from(stored)});
