import {fileURLToPath} from 'node:url';

/** Resolves from the server's folder. This file sits one level below it both as source (`src`) and in the bundle (`dist`). */
const inServer = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inServer('migrations');
export const MODELS_DIR = inServer('models');
export const EMPTY_DATABASE = inServer('dist/empty-database.tar.gz');
export const DEMO_PAGE_DIR = inServer('../demo/dist');
export const WEB_APP_DIR = inServer('../mobile/dist');
