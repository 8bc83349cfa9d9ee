import {mkdir, open, readdir, rm, writeFile, type FileHandle} from 'node:fs/promises';
import {join} from 'node:path';
import {buffer, text} from 'node:stream/consumers';
import pg from 'pg';
import {CommandError} from '../../errors/commandError';
import {reasonOf} from '../../errors/reason';
import type {FileStore} from '../../ports/fileStore';
import {damaged, DELETED_ENTRY, DUMP_ENTRY, PICTURE_ENTRY, readArchive} from './archive';
import {runPgTool, withDumpFile, type DumpFile} from './pgTools';
import {UNFINISHED_RESTORE} from './unfinished';

export interface RestoreTarget {
  databaseUrl: string;
  files: FileStore;
  /** Where `files` keeps them. */
  folder: string;
}

const LARGEST_PICTURE = 64 * 2 ** 20;

/** Opening the database in the usual way would migrate it, and it would no longer be empty. */
const queryUnmigrated = async (connectionString: string, statement: string): Promise<unknown[]> => {
  const client = new pg.Client({connectionString, connectionTimeoutMillis: 5000});
  await client.connect().catch((error: Error) => {
    throw new CommandError(`Cannot open the database in DATABASE_URL: ${reasonOf(error)}`);
  });
  return (await client.query(statement).finally(() => client.end())).rows;
};

const refuseUnlessEmpty = async ({databaseUrl, folder}: RestoreTarget): Promise<void> => {
  const tables = await queryUnmigrated(databaseUrl, `select from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  if (tables.length > 0) throw new CommandError('The database is not empty. Create a new one, and run no other command on it before `restore`.');
  await mkdir(folder, {recursive: true, mode: 0o700});
  // Pictures that the restored database does not know would never be purged.
  if ((await readdir(folder)).length > 0) throw new CommandError(`${folder} is not empty. Move it aside, or set BADGE_DATA_DIR to a new folder.`);
};

/** Returns the number of pictures. */
const unpack = async (backup: FileHandle, files: FileStore, dump: DumpFile): Promise<number> => {
  const keys = new Set<string>();
  await readArchive(backup, async ({name, size, content}) => {
    const key = PICTURE_ENTRY.exec(name)?.[1];
    if (key && size <= LARGEST_PICTURE) {
      await files.write(key, await buffer(content));
      keys.add(key);
    } else if (name === DELETED_ENTRY && size <= LARGEST_PICTURE) {
      for (const deleted of (await text(content)).split('\n')) if (keys.delete(deleted)) await files.remove(deleted);
    } else if (name === DUMP_ENTRY) {
      await writeFile(dump.writer, content);
    } else throw damaged();
  });
  return keys.size;
};

/** All or nothing: the database is written last, in one transaction, and a failure takes the pictures away again. Returns their number. */
export const restoreBackup = async (target: RestoreTarget, path: string): Promise<number> => {
  const {databaseUrl, files, folder} = target;
  const backup = await open(path);
  try {
    await refuseUnlessEmpty(target);
    return await withDumpFile(folder, async dump => {
      try {
        const pictures = await unpack(backup, files, dump);
        await queryUnmigrated(databaseUrl, `create schema if not exists ${UNFINISHED_RESTORE}`);
        await runPgTool('pg_restore', databaseUrl, ['--single-transaction'], dump);
        return pictures;
      } catch (error) {
        for (const name of await readdir(folder)) await rm(join(folder, name), {recursive: true});
        throw error;
      }
    });
  } finally {
    await backup.close();
  }
};
