/** What `serve` needs before it starts. `doctor` runs the same checks, and more. Each throws what is wrong. */
import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {diskFileStore} from '../adapters/files/disk';
import {filesFolder, type Settings} from '../config/settings';
import {openKeyring} from '../crypto/keyring';
import type {Db} from '../database/database';
import {keys} from '../database/schema';
import {CommandError} from '../errors/commandError';
import {reasonOf} from '../errors/reason';
import {Refusal} from '../errors/refusal';
import {MODELS_DIR} from '../paths';

/** Returns whether there was a secret to compare with: the first server to run on a database sets it. */
export const checkSecret = async (db: Db, secret: string): Promise<boolean> => {
  const isSet = (await db.$count(keys)) > 0;
  if (isSet) await openKeyring(db, secret);
  return isSet;
};

/** A full disk passes: scans must go on while it is. */
export const checkDataFolder = async (settings: Settings): Promise<void> => {
  const files = diskFileStore(filesFolder(settings));
  const key = randomUUID();
  await files.write(key, Buffer.from(key)).catch((error: Error) => {
    if (error instanceof Refusal) return;
    throw new CommandError(`BADGE_DATA_DIR cannot be written to: ${reasonOf(error)}`);
  });
  await files.remove(key);
};

export const checkModelFiles = async (): Promise<void> => {
  if (!existsSync(MODELS_DIR)) throw new CommandError(`The models are missing from ${MODELS_DIR}. In a checkout, run \`npm run build\`.`);
};
