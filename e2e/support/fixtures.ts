import {test as base, type BrowserContext, type BrowserContextOptions, expect, type Page} from '@playwright/test';
import {type Account, type Api, apiOf} from './api';
import {openAs} from './app';
import {type ServerMode, startServer, type TestServer} from './server';

interface Fixtures {
  api: Api;
  /** Holds a browser context to the rules of every test: no request to another host, and no uncaught error. */
  guard: (context: BrowserContext) => void;
  /** A second device. */
  newPhone: (options?: BrowserContextOptions) => Promise<Page>;
  /** Opens the app unlocked, with no trip through the sign-in screens. */
  signIn: (page: Page, who: string | Account) => Promise<Account>;
}

export const test = base.extend<Fixtures, {serverMode: ServerMode; server: TestServer}>({
  serverMode: ['stand-in', {scope: 'worker', option: true}],

  server: [
    async ({serverMode}, use) => {
      const server = await startServer(serverMode);
      await use(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 120_000},
  ],

  baseURL: ({server}, use) => use(server.url),

  api: async ({server, serverMode}, use) => {
    const api = apiOf(server);
    await use(api);
    if (serverMode === 'stand-in')
      await api.standIn({clockOffsetSeconds: 0, lock: false, fail: 'none', scores: {ocr: 1, liveness: 1, face: 1}, card: {}});
  },

  guard: async ({baseURL}, use) => {
    const faults: string[] = [];
    const isForeign = (url: URL) => /^(http|ws)/.test(url.protocol) && url.host !== new URL(baseURL as string).host;
    await use(context => {
      void context.route(isForeign, route => route.abort());
      context.on('request', request => isForeign(new URL(request.url())) && faults.push(`request to ${request.url()}`));
      context.on('weberror', fault => faults.push(`page error: ${fault.error().stack ?? fault.error()}`));
    });
    expect(faults).toEqual([]);
  },

  context: async ({context, guard}, use) => {
    guard(context);
    await use(context);
  },

  newPhone: async ({browser, guard}, use) => {
    const contexts: BrowserContext[] = [];
    await use(async options => {
      const context = await browser.newContext(options);
      guard(context);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  signIn: ({api}, use) =>
    use(async (page, who) => {
      const account = typeof who === 'string' ? await api.signIn(who) : who;
      await openAs(page, account);
      return account;
    }),
});
