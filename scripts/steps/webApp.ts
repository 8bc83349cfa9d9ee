import {readFile, rename, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';
import {WEB_APP_DIR} from '../../apps/server/src/paths';
import {runStep} from './run';
import {buildIfStale, filesUnder} from './stale';

const COMPRESSIBLE = /\.(html|js|css|json|wasm|ttf|svg|ico|wav)$/;
const DRAFT = '.expo/web-export';

/** The server sends these copies as they are. Brotli's two higher levels take ten times as long. */
const precompress = async (file: string): Promise<void> => {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, {params: {[constants.BROTLI_PARAM_QUALITY]: 9}}));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, {level: 9}));
};

export const buildWebApp = (): Promise<void> =>
  buildIfStale({name: 'app', sources: ['apps/mobile'], output: WEB_APP_DIR}, async () => {
    runStep('expo', ['export', '--platform', 'web', '--output-dir', DRAFT], {cwd: 'apps/mobile', stdio: ['ignore', 'ignore', 2]});
    const draft = join('apps/mobile', DRAFT);
    await Promise.all(
      filesUnder(draft)
        .filter(file => COMPRESSIBLE.test(file))
        .map(precompress),
    );
    await rm(WEB_APP_DIR, {recursive: true, force: true});
    await rename(draft, WEB_APP_DIR);
  });
