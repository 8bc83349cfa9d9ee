import {createHash} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import type {Account} from './api';

export const PIN = '482913';

export const button = (page: Page, name: string) => page.getByRole('button', {name, exact: true});
export const heading = (page: Page, name: string) => page.getByRole('heading', {name, exact: true});

export const typePin = (page: Page, pin = PIN) => page.locator('input[type=password]:visible').fill(pin);

export async function unlock(page: Page) {
  await typePin(page);
  await expect(page.locator('input[type=password]')).toHaveCount(0);
}

/** Opens the app as it is after a sign-in and a restart, and unlocks it. */
export async function openAs(page: Page, {token, user}: Pick<Account, 'token' | 'user'>) {
  const pin = {userId: user.id, salt: 'salt', hash: createHash('sha256').update(`salt:${PIN}`).digest('hex'), failures: 0};
  await page.goto('/health');
  await page.evaluate(
    stored => {
      localStorage.clear();
      for (const [key, value] of Object.entries(stored)) localStorage.setItem(`badge//${key}`, JSON.stringify(value));
    },
    {format: 1, session: token, pin, 'account.user': user},
  );
  await page.goto('/');
  await unlock(page);
}
