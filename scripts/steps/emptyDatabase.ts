import {writeFile} from 'node:fs/promises';
import {PGlite} from '@electric-sql/pglite';
import {EMPTY_DATABASE} from '../../apps/server/src/paths';

/** Opening this copy takes a third of the time that PGlite needs to make a new database. */
export const saveEmptyDatabase = async (): Promise<void> => {
  const database = await PGlite.create();
  await writeFile(EMPTY_DATABASE, new Uint8Array(await (await database.dumpDataDir('gzip')).arrayBuffer()));
  await database.close();
};
