import type {Page} from '@playwright/test';
import {button, expect, t} from './support';

export const REVIEWER = 'reviewer@demo.test';
/** Markup, a formula, a wildcard and a line break. */
export const AWKWARD = '<b>x</b> =1+1 100%\nsecond line';

export const field = (page: Page, key: string) => page.getByLabel(t(key), {exact: true}).filter({visible: true});
export const row = (page: Page, text: string) => page.getByRole('button').filter({hasText: text});
export const shown = (page: Page, text: string) => page.getByText(text).filter({visible: true}).first();
export const openTab = (page: Page, key: string) => page.getByRole('tab', {name: new RegExp(`^[\\d+ ]*${t(key)}`)}).click();
export const press = (page: Page, key: string) => button(page, t(key)).click();
export const confirm = (page: Page, key: string) =>
  page
    .getByRole('dialog')
    .getByRole('button', {name: t(key), exact: true})
    .click();

export async function openHolder(page: Page, email: string) {
  await openTab(page, 'holders');
  await field(page, 'holders_search').fill(email);
  await row(page, email).click();
}

/** As rendered: every character is there, the line is broken, and no element was made. */
export async function expectAwkwardText(page: Page) {
  await expect.poll(() => shown(page, '<b>x</b> =1+1').innerText()).toBe(AWKWARD);
  await expect(page.locator('b')).toHaveCount(0);
}
