import {join} from 'node:path';
import {eq} from 'drizzle-orm';
import type {Mode, Settings} from '../config/settings';
import {onlyRow, type Database, type Db} from '../database/database';
import {openPostgres} from '../database/postgres';
import {settings as storedSettings} from '../database/schema';
import {CommandError} from '../errors/commandError';

/** PostgreSQL when `DATABASE_URL` is set. Otherwise the embedded database: in the data folder, or in memory. */
export const openDatabase = async ({DATABASE_URL, BADGE_DATA_DIR}: Settings, inMemory = false): Promise<Database> => {
  if (DATABASE_URL) return openPostgres(DATABASE_URL);
  const {openEmbedded} = await import('../database/embedded');
  return openEmbedded(inMemory ? undefined : join(BADGE_DATA_DIR, 'database'));
};

/** A database remembers the mode that first ran on it, so that demo accounts and fixed codes never meet real data. */
export const claimDatabase = async (db: Db, mode: Mode): Promise<void> => {
  await db.insert(storedSettings).values({name: 'mode', value: mode}).onConflictDoNothing();
  const {value} = onlyRow(await db.select().from(storedSettings).where(eq(storedSettings.name, 'mode')));
  if (value !== mode) throw new CommandError(`This database belongs to \`${value}\`, so \`${mode}\` will not run on it. Use another database.`);
};
