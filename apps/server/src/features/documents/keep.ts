import {eq} from 'drizzle-orm';
import {looseFiles} from '../../database/schema';
import type {Services} from '../../ports/services';
import {withHolder} from './holder';
import {sweepFiles, writePicture, type WrittenFile} from './storage';

/**
 * Writes a picture, then lets `claim` make it a document under the holder's lock.
 * If it does not, the file goes at once, and so do those of the documents that it replaced.
 */
export const keepPicture = async <T>(
  services: Services,
  userId: string,
  jpeg: Buffer,
  claim: (tx: Services, file: WrittenFile) => Promise<T>,
): Promise<T> => {
  const file = await writePicture(services, jpeg);
  try {
    return await withHolder(services, userId, tx => claim(tx, file));
  } finally {
    await services.db.update(looseFiles).set({sweepAfter: services.clock.now()}).where(eq(looseFiles.storageKey, file.storageKey));
    await sweepFiles(services);
  }
};
