/** Keeps document rows and their encrypted files in step, whenever the process stops. */
import {randomUUID} from 'node:crypto';
import {eq, inArray, lte, type SQL} from 'drizzle-orm';
import {seal, unseal} from '../../crypto/seal';
import {onlyRow} from '../../database/database';
import {documents, looseFiles} from '../../database/schema';
import type {Services, Writer} from '../../ports/services';
import {after, HOUR} from '../../time/durations';

export type StoredDocument = typeof documents.$inferSelect;
export type WrittenFile = Pick<StoredDocument, 'storageKey' | 'sizeBytes'>;

/** Call it outside a transaction. Unless `addDocument` claims the file within an hour, it is swept. */
export const writePicture = async ({db, clock, files, keys}: Services, jpeg: Buffer): Promise<WrittenFile> => {
  const storageKey = randomUUID();
  await db.insert(looseFiles).values({storageKey, sweepAfter: after(clock.now(), HOUR)});
  await files.write(storageKey, seal(keys.pictures, jpeg));
  return {storageKey, sizeBytes: jpeg.length};
};

/** Call it within a transaction. */
export const addDocument = async ({db, clock}: Services, document: Omit<typeof documents.$inferInsert, 'uploadedAt'>): Promise<StoredDocument> => {
  await db.delete(looseFiles).where(eq(looseFiles.storageKey, document.storageKey));
  return onlyRow(
    await db
      .insert(documents)
      .values({...document, uploadedAt: clock.now()})
      .returning(),
  );
};

export const readPicture = async ({files, keys}: Services, storageKey: string): Promise<Buffer | undefined> => {
  const sealed = await files.read(storageKey);
  return sealed && unseal(keys.pictures, sealed);
};

/** Call it within a transaction, and `sweepFiles` after the commit. */
export const discardDocuments = async ({db, clock}: Writer, which: SQL | undefined): Promise<number> => {
  const gone = await db.delete(documents).where(which).returning({storageKey: documents.storageKey});
  if (gone.length > 0) await db.insert(looseFiles).values(gone.map(({storageKey}) => ({storageKey, sweepAfter: clock.now()})));
  return gone.length;
};

const SWEEP_BATCH = 500;

export const sweepFiles = async (services: Services): Promise<void> => {
  const {db, clock, files} = services;
  const due = await db.select().from(looseFiles).where(lte(looseFiles.sweepAfter, clock.now())).limit(SWEEP_BATCH);
  if (due.length === 0) return;
  const storageKeys = due.map(({storageKey}) => storageKey);
  await Promise.all(storageKeys.map(key => files.remove(key)));
  await db.delete(looseFiles).where(inArray(looseFiles.storageKey, storageKeys));
  if (due.length === SWEEP_BATCH) await sweepFiles(services);
};
