/** What some faults need of the machine. Each says what is lacking, so that its test can skip with that message. */
import {execFile, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

const run = promisify(execFile);
const isRoot = process.getuid?.() === 0;
const binDir = spawnSync('pg_config', ['--bindir'], {encoding: 'utf8'}).stdout?.trim() ?? '';

export const hasPostgresPrograms = existsSync(join(binDir, 'initdb'));

export const freePort = async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
};

/** A PostgreSQL that the test may stop. It refuses to run as root, so root runs it as `postgres`. */
export const startOwnCluster = async () => {
  const [folder, port] = [await mkdtemp(join(tmpdir(), 'badge-cluster-')), await freePort()];
  if (isRoot) await run('chown', ['postgres', folder]);
  const tool = (name: string, ...args: string[]) => {
    const [program, ...rest] = [...(isRoot ? ['runuser', '-u', 'postgres', '--'] : []), join(binDir, name), '-D', 'data', ...args];
    return run(program, rest, {cwd: folder});
  };
  const start = () => tool('pg_ctl', 'start', '-l', 'log', '-o', `-p ${port} -h 127.0.0.1 -k ${folder}`);
  const stop = (mode: 'fast' | 'immediate') => tool('pg_ctl', 'stop', '-m', mode);
  await tool('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop('immediate').finally(() => rm(folder, {recursive: true})),
  };
};

/** A real file system of a few megabytes, or undefined where this user may not mount one. */
export const mountSmallDisk = async (megabytes: number) => {
  const folder = await mkdtemp(join(tmpdir(), 'badge-disk-'));
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${megabytes}m`, 'tmpfs', folder]).status !== 0)
    return void (await rm(folder, {recursive: true}));
  return {folder, remove: () => run('umount', ['--lazy', folder]).then(() => rm(folder, {recursive: true}))};
};
