#!/usr/bin/env node
import {Command} from 'commander';
import {version} from '../../../../package.json';
import {explainFailure} from './failure';

/** Only the command that was asked for is loaded, so that none waits for another's libraries. */
const COMMANDS: Record<string, [summary: string, load: () => Promise<Command>]> = {
  demo: ['try the product, with invented accounts', async () => (await import('./demo')).demoCommand],
  'stand-in': ['run a server for tests', async () => (await import('./standIn')).standInCommand],
  gate: ['add, revoke and list gates', async () => (await import('./gate')).gateCommand],
  specimen: ['draw an invented card to try verification with', async () => (await import('./specimen')).specimenCommand],
};

const [asked] = process.argv.slice(2).filter(word => word !== 'help');
const program = new Command('student-badge')
  .description('The Student Digital Badge server, and the tools to run it. Settings come from the environment: see `serve --help`.')
  .version(version);
for (const [name, [summary, load]] of Object.entries(COMMANDS))
  program.addCommand((name === asked ? await load() : new Command(name)).summary(summary));

// The reader of a pipe, such as `head`, has had enough.
process.stdout.on('error', () => undefined);

await program.parseAsync().catch((error: unknown) => {
  console.error(explainFailure(error) ?? error);
  process.exit(1);
});
