import {accountApi} from '@badge/contract';
import type {Page} from '@playwright/test';
import {button, expect, heading, newEmail, signInScreens, stringsIn, t, test} from './support';

const arabic = stringsIn('ar');

const leftOf = async (page: Page, name: string) => (await button(page, name).boundingBox())?.x ?? NaN;

test('check 11: language detection', async ({newPhone}) => {
  const page = await newPhone({locale: 'ar-MA'});
  await page.goto('/');
  await expect(heading(page, arabic('app_name'))).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  expect(await leftOf(page, arabic('register'))).toBeLessThan(await leftOf(page, arabic('sign_in')));

  const unsupported = await newPhone({locale: 'de-DE'});
  await unsupported.goto('/');
  await expect(heading(unsupported, t('app_name'))).toBeVisible();
  await expect(unsupported.locator('html')).toHaveAttribute('dir', 'ltr');
});

test.describe('on an Arabic phone', () => {
  test.use({locale: 'ar-MA'});

  test('French turns the page round at once, outlasts a restart, and reaches the server', async ({page}) => {
    await page.goto('/');
    await page.getByRole('button', {name: arabic('language')}).click();
    await page.getByRole('radio', {name: 'Français'}).click();
    expect(await leftOf(page, t('sign_in'))).toBeLessThan(await leftOf(page, t('register')));

    await page.reload();
    const request = page.waitForRequest(`**${accountApi.signIn.path}`);
    await signInScreens(page).signIn(newEmail());
    expect((await request).postDataJSON().language).toBe('fr');
  });

  test('the code boxes fill left to right', async ({page}) => {
    await page.goto('/');
    await signInScreens(page, arabic).signIn(newEmail());
    await page.getByLabel(arabic('code')).pressSequentially('٤٨2');
    const boxes = page.getByTestId('code-box');
    await expect(boxes).toHaveText(['4', '8', '2', '', '', '']);
    const lefts = await boxes.evaluateAll(all => all.map(box => box.getBoundingClientRect().x));
    expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));
  });

  test("an account's notices follow the app's language", async ({page, api, signIn}) => {
    const account = await signIn(page, await api.register());
    await expect.poll(async () => (await account.call(accountApi.me)).language).toBe('ar');
  });
});
