import {once} from 'node:events';
import {startServer, type RunningServer} from '../app/server';
import type {Mode, Settings} from '../config/settings';
import {SECOND} from '../time/durations';

export const LOOPBACK = '127.0.0.1';
const LONGEST_STOP_MS = 25 * SECOND;

/** The listeners stay: under npm, one Ctrl-C arrives twice, and the second must not cut the stop short. */
const stopOnSignal = async (server: RunningServer): Promise<void> => {
  const stopper = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopper.abort());
  await once(stopper.signal, 'abort');

  const {log} = server.services;
  log.info('stopping');
  setTimeout(() => {
    log.error('stopped with work still under way');
    process.exit(1);
  }, LONGEST_STOP_MS).unref();
  await server.close();
  log.info('stopped');
};

export const runUntilStopped = async (mode: Mode, settings: Settings): Promise<RunningServer> => {
  const server = await startServer(mode, settings);
  void stopOnSignal(server);
  console.log(`listening on ${server.url}`);
  return server;
};
