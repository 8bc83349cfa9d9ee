/** Builds whatever is stale: the models, the app's web build, the demo's page and the server's bundle. */
import './fetchModels';
import {buildDemoPage} from './steps/demoPage';
import {buildServer} from './steps/server';
import {buildWebApp} from './steps/webApp';

await buildWebApp();
await buildDemoPage();
await buildServer();
