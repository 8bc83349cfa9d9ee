import {expect, t, test} from './support';

test('with Wi-Fi off, a server on the same computer still gives the badge', async ({page, api, signIn}) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', {value: false}));
  await signIn(page, await api.verifiedHolder());
  await expect(page.getByTestId('badge-qr')).toBeVisible();
  await expect(page.getByText(t('badge_offline'), {exact: true})).toBeHidden();
});
