import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {open, rm, type FileHandle} from 'node:fs/promises';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {CommandError} from '../../errors/commandError';
import {faultCode} from '../../errors/faults';

export type DumpFile = Record<'writer' | 'reader', FileHandle>;

/** Every user of a machine can read a command line, so the password travels in the environment. */
export const toolConnection = (databaseUrl: string): {dbname: string; env: NodeJS.ProcessEnv} => {
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  url.searchParams.delete('password');
  return {dbname: url.href, env: {...process.env, ...(password && {PGPASSWORD: password})}};
};

/** Runs pg_dump into `dump`, or pg_restore from it. */
export const runPgTool = async (tool: 'pg_dump' | 'pg_restore', databaseUrl: string, flags: string[], dump: DumpFile): Promise<void> => {
  const {dbname, env} = toolConnection(databaseUrl);
  const [input, output] = tool === 'pg_dump' ? (['ignore', dump.writer.fd] as const) : ([dump.reader.fd, 'ignore'] as const);
  const child = spawn(tool, [...flags, '--no-owner', '--no-privileges', '--no-password', `--dbname=${dbname}`], {
    env,
    stdio: [input, output, 'pipe'],
  });
  const [[status], complaints] = await Promise.all([once(child, 'close'), child.stderr && text(child.stderr)]).catch((error: unknown) => {
    if (faultCode(error) !== 'ENOENT') throw error;
    throw new CommandError(`${tool} is not on PATH. Install PostgreSQL's client tools, of the server's version or newer.`);
  });
  if (status !== 0) throw new CommandError(complaints?.trim() || `${tool} was stopped.`);
};

/** A dump holds personal data. With no name, it cannot outlive this process, however that ends. */
export const withDumpFile = async <Result>(folder: string, work: (dump: DumpFile) => Promise<Result>): Promise<Result> => {
  const path = join(folder, `.dump-${randomUUID()}`);
  const dump = {writer: await open(path, 'wx', 0o600), reader: await open(path)};
  await rm(path);
  return work(dump).finally(() => Promise.all([dump.writer.close(), dump.reader.close()]));
};
