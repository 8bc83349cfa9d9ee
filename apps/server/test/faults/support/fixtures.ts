import {test as plainTest} from 'vitest';
import {installCommand, type InstalledCommand} from '../../support/command';
import {POSTGRES_URL} from '../../support/database';
import {openSite, type Site} from '../../support/site';

/** Gives a test the command and, if it asks, two servers on the tests' PostgreSQL. */
export const test = plainTest.extend<{command: InstalledCommand; site: Site}>({
  command: async ({skip}, use) => {
    skip(!POSTGRES_URL, 'TEST_DATABASE_URL is not set');
    const command = await installCommand();
    await use(command);
    await command.remove();
  },
  site: async ({command}, use) => {
    const site = await openSite(command);
    await use(site);
    await site.close();
  },
});
