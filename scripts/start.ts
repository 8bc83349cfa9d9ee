/** Builds, then runs `student-badge demo` in this process, with the flags that were given. */
import {pathToFileURL} from 'node:url';
import './build';
import {BUNDLE} from './steps/server';

process.argv.splice(2, 0, 'demo');
await import(pathToFileURL(BUNDLE).href);
