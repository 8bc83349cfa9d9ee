/** Runs scripts/TASK.ts, after installing the packages if need be. It is JavaScript because it runs before anything is installed. */
import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';

Object.assign(process.env, {EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ORT_DISABLE_TELEMETRY: '1'});

const INSTALLED = 'node_modules/.package-lock.json';
const packagesIn = lock => JSON.parse(readFileSync(lock, 'utf8')).packages;

const isInstalled = () => {
  if (!existsSync(INSTALLED)) return false;
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, {version, optional}]) => !path.includes('node_modules') || optional || installed[path]?.version === version,
  );
};

if (!isInstalled()) {
  console.error('Installing the packages');
  // The flags undo what an outer `npm install --global` or NODE_ENV=production passes down. No package needs its install script.
  const flags = '--global=false --dry-run=false --include=dev --ignore-scripts --no-audit --no-fund --loglevel=error';
  const {status} = spawnSync(`npm ${existsSync(INSTALLED) ? 'install --no-save' : 'ci'} ${flags}`, {shell: true, stdio: ['ignore', 2, 2]});
  if (status !== 0) process.exit(status ?? 1);
}

const [task] = process.argv.splice(2, 1);
(await import('tsx/esm/api')).register();
await import(`./${task}.ts`);
