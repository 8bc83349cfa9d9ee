import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {defineConfig} from '@playwright/test';

const onPath = (names: string[]) =>
  names.flatMap(name => (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, name))).find(path => existsSync(path));

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    locale: 'fr-FR',
    viewport: {width: 390, height: 844},
    screenshot: 'only-on-failure',
    launchOptions: {
      // With neither, Playwright uses the browser that it installed.
      executablePath: process.env.CHROMIUM_PATH ?? onPath(['chromium', 'chromium-browser', 'google-chrome']),
      args: ['--disable-gpu', '--disable-quic', '--no-first-run', '--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
});
