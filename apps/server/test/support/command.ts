import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdir, mkdtemp, rm, symlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {bundleServer} from '../../../../scripts/steps/server';

export type Environment = Record<string, string | undefined>;

/** The command as it is packaged, in a scratch folder of its own. It sees only the settings that it is given. */
export const installCommand = async () => {
  const folder = await mkdtemp(join(tmpdir(), 'badge-command-'));
  await bundleServer(join(folder, 'server/dist'));
  await writeFile(join(folder, 'package.json'), '{"type": "module"}');
  await symlink(resolve('node_modules'), join(folder, 'node_modules'));
  for (const name of ['migrations', 'models']) await symlink(resolve('apps/server', name), join(folder, 'server', name));
  await mkdir(join(folder, 'mobile/dist'), {recursive: true});
  await writeFile(join(folder, 'mobile/dist/index.html'), '<title>The app</title>');

  const running = new Set<{stop(signal: NodeJS.Signals): Promise<unknown>}>();

  const launch = (args: string[], env: Environment) => {
    const child = spawn(process.execPath, [join(folder, 'server/dist/main.js'), ...args], {cwd: folder, env: {PATH: process.env.PATH, ...env}});
    const output = {stdout: '', stderr: ''};
    for (const name of ['stdout', 'stderr'] as const) child[name].setEncoding('utf8').on('data', text => (output[name] += text));
    const ended = once(child, 'close').then(([status]) => ({status: status as number | null, ...output}));
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
    running.add({stop});
    return {child, output, ended, stop};
  };

  return {
    folder,
    run: (args: string[], env: Environment = {}) => launch(args, env).ended,
    /** Resolves once the server listens. */
    async start(mode: string, env: Environment) {
      const {child, output, ended, stop} = launch([mode], {PORT: '0', ...env});
      const url = await new Promise<string>((listening, failed) => {
        child.stdout.on('data', () => {
          const address = /^listening on (\S+)\n/m.exec(output.stdout)?.[1];
          if (address) listening(address);
        });
        void ended.then(() => failed(new Error(`${mode} did not start: ${output.stderr}`)));
      });
      return {url, output, stop, isRunning: () => child.exitCode === null && child.signalCode === null};
    },
    async remove() {
      await Promise.all([...running].map(({stop}) => stop('SIGKILL')));
      await rm(folder, {recursive: true});
    },
  };
};
export type InstalledCommand = Awaited<ReturnType<typeof installCommand>>;
export type ServerProcess = Awaited<ReturnType<InstalledCommand['start']>>;
