/** npm runs this after an install in a checkout, and before it makes the package: for `npm pack`, and for an install from a git URL. */
import {existsSync} from 'node:fs';
import {succeeds} from './steps/run';

// npm sets this only when it treats the folder as a package.
if (process.env.npm_package_resolved) await import('./build');
else {
  await import('./fetchModels');
  if (existsSync('.git')) succeeds('husky', []);
}
