import {readFile} from 'node:fs/promises';
import {accountApi, verificationApi} from '@badge/contract';
import {deskFor, openSettings, row, shownText, tabOf, TRICKY_TEXT} from './holderScreens';
import {button, expect, heading, PIN, stringsIn, t, test, typePin} from './support';

test('changing the PIN takes the current one, and the new one unlocks', async ({page, api, signIn}) => {
  await signIn(page, await api.register());
  await openSettings(page);
  await row(page, t('settings_pin')).click();
  for (const [pin, next] of [
    ['905172', t('pin_wrong', {count: 4})],
    [PIN, t('pin_choose')],
    ['123456', t('pin_run')],
    ['905172', t('pin_again')],
    ['905172', t('settings_pin_changed')],
  ]) {
    await expect(page.locator('input[type=password]')).toHaveValue('');
    await typePin(page, pin);
    await expect(shownText(page, next)).toBeVisible();
  }

  await page.reload();
  await typePin(page, PIN);
  await expect(shownText(page, t('pin_wrong', {count: 4}))).toBeVisible();
  await typePin(page, '905172');
  await expect(tabOf(page, 'badge')).toBeVisible();
});

test('the export is a download of what is held, with typed text as it was typed', async ({page, api, signIn}) => {
  const holder = await api.verifiedHolder();
  await (await deskFor(api, holder)).book(100, {purpose: TRICKY_TEXT});
  await signIn(page, holder);
  await openSettings(page);
  const [download] = await Promise.all([page.waitForEvent('download'), row(page, t('settings_export')).click()]);
  expect(download.suggestedFilename()).toBe('badge-data.json');
  const text = await readFile(await download.path(), 'utf8');
  expect(text).toContain(holder.email);
  expect(JSON.parse(text)).toMatchObject({
    appointments: [{purpose: TRICKY_TEXT}],
    documents: expect.arrayContaining([expect.objectContaining({kind: 'portrait', picture: expect.stringMatching(/^data:image\/jpeg/)})]),
  });
});

test('withdrawing consent, under the notice, stops the badge', async ({page, api, signIn}) => {
  const holder = await signIn(page, await api.verifiedHolder());
  await expect(page.getByTestId('badge-qr')).toBeVisible();
  await openSettings(page);
  await row(page, t('settings_privacy')).click();
  await expect(shownText(page, t('notice_rights_text'))).toBeVisible();
  await button(page, t('settings_withdraw')).click();
  await button(page, t('settings_withdraw_confirm')).click();
  await expect(shownText(page, t('settings_withdrawn'))).toBeVisible();
  await expect(button(page, t('settings_withdraw'))).toHaveCount(0);
  expect(await holder.call(verificationApi.status)).toMatchObject({status: 'none', consented: false});

  await button(page, t('back')).click();
  await button(page, t('back')).click();
  await expect(heading(page, t('badge_checklist'))).toBeVisible();
});

test('a reviewer has only the language, the PIN and sign-out', async ({page, signIn}) => {
  const reviewer = await signIn(page, 'reviewer@other.test');
  await openSettings(page);
  await expect(page.getByRole('button')).toContainText(['', t('language'), t('settings_pin'), t('sign_out')]);
  await expect(page.getByRole('button')).toHaveCount(4);

  await row(page, t('language')).click();
  await page.getByRole('radio', {name: 'English'}).click();
  await expect(heading(page, stringsIn('en')('settings'))).toBeVisible();
  await expect.poll(async () => (await reviewer.call(accountApi.me)).language).toBe('en');
});
