/** Builds whatever is stale: the models, the app's web build and the server's bundle. */
import './fetchModels';
import {buildServer} from './steps/server';
import {buildWebApp} from './steps/webApp';

await buildWebApp();
await buildServer();
