import {Command} from 'commander';
import {startServer, type RunningServer} from '../app/server';
import {readSettings, type Mode} from '../config/settings';

const LOOPBACK = '127.0.0.1';

const runUntilStopped = async (mode: Mode, host?: string): Promise<RunningServer> => {
  const settings = readSettings(process.env);
  const server = await startServer(mode, {...settings, HOST: host ?? settings.HOST});
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`listening on ${server.url}`);
  return server;
};

export const demoCommand = new Command('demo')
  .description('try the product: real models, invented accounts, sign-in codes printed here')
  .option('--lan', 'let phones on this network connect, over plain HTTP')
  .action(async ({lan}: {lan?: boolean}) => void (await runUntilStopped('demo', lan ? '0.0.0.0' : LOOPBACK)));

export const standInCommand = new Command('stand-in')
  .description('a server for tests: in memory, the code is always 123456, and verification gives fixed scores')
  .action(async () => void (await runUntilStopped('stand-in', LOOPBACK)));
