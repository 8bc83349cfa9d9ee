import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

const STAMPS = 'node_modules/.cache/builds';
const NOT_SOURCE = /^(\..*|node_modules|dist|test|android|ios|.*\.tsbuildinfo)$/;

export const filesUnder = (path: string, skipped?: RegExp): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .filter(name => !skipped?.test(name))
        .sort()
        .flatMap(name => filesUnder(join(path, name), skipped))
    : [path];

interface Target {
  name: string;
  sources: string[];
  output: string;
}

/** Builds a target, unless its output is there and was built from the same sources. */
export const buildIfStale = async ({name, sources, output}: Target, build: () => Promise<void>): Promise<void> => {
  const hash = createHash('sha256');
  for (const file of [...sources, 'packages/contract', 'scripts/steps', 'package.json', 'package-lock.json'].flatMap(path =>
    filesUnder(path, NOT_SOURCE),
  )) {
    hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stamp = join(STAMPS, name);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  console.error(`Building the ${name}`);
  rmSync(stamp, {force: true});
  await build();
  mkdirSync(STAMPS, {recursive: true});
  writeFileSync(stamp, digest);
};
