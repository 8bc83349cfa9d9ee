#!/usr/bin/env node
import {Command} from 'commander';
import {CommandError} from '../errors/commandError';
import {demoCommand, standInCommand} from './run';
import {specimenCommand} from './specimen';

const program = new Command('student-badge').description('The Student Digital Badge server, and the tools to run it.');
for (const command of [demoCommand, standInCommand, specimenCommand]) program.addCommand(command);

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof CommandError ? error.message : error);
  process.exit(1);
});
