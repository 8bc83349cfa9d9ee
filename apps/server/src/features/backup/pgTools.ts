import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {open, rm, type FileHandle} from 'node:fs/promises';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {CommandError} from '../../errors/commandError';
import {faultCode} from '../../errors/faults';

/** Every user of a machine can read a command line, so the password travels in the environment. */
export const toolConnection = (databaseUrl: string): {dbname: string; env: NodeJS.ProcessEnv} => {
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  url.searchParams.delete('password');
  return {dbname: url.href, env: {...process.env, ...(password && {PGPASSWORD: password})}};
};

/** Runs pg_dump into `dump`, or pg_restore from it. */
export const runPgTool = async (tool: 'pg_dump' | 'pg_restore', databaseUrl: string, flags: string[], dump: FileHandle): Promise<void> => {
  const {dbname, env} = toolConnection(databaseUrl);
  const [input, output] = tool === 'pg_dump' ? (['ignore', dump.fd] as const) : ([dump.fd, 'ignore'] as const);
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
export const withNamelessFile = async <Result>(folder: string, work: (file: FileHandle) => Promise<Result>): Promise<Result> => {
  const path = join(folder, `.dump-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await rm(path);
  return work(file).finally(() => file.close());
};
