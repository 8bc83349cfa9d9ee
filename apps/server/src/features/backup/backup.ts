import {createWriteStream, existsSync} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {dirname} from 'node:path';
import {EVIDENCE_KINDS} from '@badge/contract';
import {notInArray, sql} from 'drizzle-orm';
import {onlyRow, type Db} from '../../database/database';
import {documents} from '../../database/schema';
import {CommandError} from '../../errors/commandError';
import type {FileStore} from '../../ports/fileStore';
import {bufferEntry, DELETED_ENTRY, DUMP_ENTRY, writeArchive, type Entry} from './archive';
import {runPgTool, withDumpFile, type DumpFile} from './pgTools';

export interface BackupSource {
  db: Db;
  files: FileStore;
  databaseUrl: string;
}

export interface BackupReport {
  pictures: number;
  /** Pictures that the database knows and the disk has lost. */
  missing: number;
}

/** Compression is most of a dump's time, so it is the lightest. A sign-in code that was used since must not work again after a restore. */
const DUMP_FLAGS = ['--format=custom', '--compress=1', '--exclude-table-data=email_codes'];

/** Raw card photos and frames are left out, so that no backup outlives their 30 days. */
const listPictures = async (db: Db): Promise<string[]> =>
  (
    await db
      .select({key: documents.storageKey})
      .from(documents)
      .where(notInArray(documents.kind, [...EVIDENCE_KINDS]))
  ).map(({key}) => key);

/**
 * Each round takes a snapshot of the database and copies those of its pictures that earlier rounds did not. A picture deleted before it
 * was copied spoils the round, but the next has far less to copy. The first round whose pictures are all there is the one that is dumped.
 * A picture that is absent in two snapshots was not deleted, but lost.
 */
const addSnapshot = async (source: BackupSource, dump: DumpFile, add: (entry: Entry) => Promise<void>): Promise<BackupReport> => {
  const copied = new Set<string>();
  const absent = new Set<string>();

  const round = async (snapshot: Db): Promise<string[] | undefined> => {
    const keys = await listPictures(snapshot);
    const absentBefore = absent.size;
    for (const key of keys.filter(key => !copied.has(key) && !absent.has(key))) {
      const sealed = await source.files.read(key);
      if (sealed) await add(bufferEntry(`files/${key}`, sealed));
      (sealed ? copied : absent).add(key);
    }
    if (absent.size > absentBefore) return undefined;
    const {id} = onlyRow(await snapshot.select({id: sql<string>`pg_export_snapshot()`}).from(sql`(select) as one`));
    await runPgTool('pg_dump', source.databaseUrl, [...DUMP_FLAGS, `--snapshot=${id}`], dump);
    return keys;
  };

  let keys: string[] | undefined;
  while (!keys) keys = await source.db.transaction(round, {isolationLevel: 'repeatable read', accessMode: 'read only'});

  const kept = new Set(keys);
  await add(bufferEntry(DELETED_ENTRY, Buffer.from([...copied].filter(key => !kept.has(key)).join('\n'))));
  await add({name: DUMP_ENTRY, size: (await dump.reader.stat()).size, content: dump.reader.createReadStream()});
  const missing = keys.filter(key => absent.has(key)).length;
  return {pictures: keys.length - missing, missing};
};

/** The file gets its name only once it is whole. */
export const writeBackup = async (source: BackupSource, path: string): Promise<BackupReport> => {
  if (existsSync(path)) throw new CommandError(`${path} exists, and a backup never replaces a file. Choose another name.`);
  if (!existsSync(dirname(path))) throw new CommandError(`There is no folder ${dirname(path)}.`);
  const draft = `${path}.${process.pid}.part`;
  try {
    const report = await withDumpFile(dirname(path), dump =>
      writeArchive(createWriteStream(draft, {flags: 'wx', mode: 0o600, flush: true}), add => addSnapshot(source, dump, add)),
    );
    await rename(draft, path);
    return report;
  } finally {
    await rm(draft, {force: true});
  }
};
