import {spawnSync, type SpawnSyncOptions} from 'node:child_process';

/** Whether a program ended well. On Windows, npm's programs are scripts that only a shell can start. */
export const succeeds = (program: string, args: string[], options: SpawnSyncOptions = {}): boolean =>
  spawnSync(program, args, {stdio: 'inherit', shell: process.platform === 'win32', ...options}).status === 0;

/** A step that the rest depends on. It prints to standard error, since `npm pack` prints its file's name on standard output. */
export const runStep = (program: string, args: string[], options: SpawnSyncOptions = {}): void => {
  if (succeeds(program, args, {stdio: ['ignore', 2, 2], ...options})) return;
  console.error(`Failed: ${program} ${args.join(' ')}`);
  process.exit(1);
};

/** Runs each named command in turn, then says which failed. */
export const runEach = (commands: Record<string, [program: string, ...args: string[]]>): void => {
  const failed = Object.entries(commands).filter(([name, [program, ...args]]) => {
    console.error(`\n== ${name}`);
    return !succeeds(program, args);
  });
  if (failed.length === 0) return;
  console.error(`\nFailed: ${failed.map(([name]) => name).join(', ')}`);
  process.exitCode = 1;
};
