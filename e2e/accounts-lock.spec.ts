import {accountApi} from '@badge/contract';
import {confirm, field, openHolder, press, REVIEWER} from './deskScreens';
import {button, expect, heading, signInScreens, t, test, typePin, unlock} from './support';

test('five wrong PINs sign out, across a restart, and the e-mail code leads to a new PIN', async ({page, api, signIn}) => {
  const account = await signIn(page, await api.register());
  for (const count of [4, 3, 2, 1]) {
    if (count % 2 === 0) await page.reload();
    await typePin(page, '111111');
    await expect(page.getByRole('alert')).toHaveText(t('pin_wrong', {count}));
  }
  await typePin(page, '111111');
  await expect(page.getByText(t('signed_out_pin_failures'))).toBeVisible();
  await expect(() => expect(account.call(accountApi.me)).rejects.toThrow('401')).toPass();

  await button(page, t('code_send')).click();
  await signInScreens(page).typeCode();
  await expect(heading(page, t('pin_choose'))).toBeVisible();
});

test('a forgotten PIN is replaced after an e-mail code', async ({page, api, signIn}) => {
  const screens = signInScreens(page);
  await signIn(page, await api.register());
  await page.reload();
  await button(page, t('pin_forgot')).click();
  await button(page, t('continue')).click();
  await button(page, t('code_send')).click();
  await screens.typeCode();
  await screens.setPin('730518');
  await expect(page.getByRole('tab', {name: t('tab_badge')})).toBeVisible();

  await page.reload();
  await typePin(page);
  await expect(page.getByRole('alert')).toHaveText(t('pin_wrong', {count: 4}));
});

test('the app locks after 5 idle minutes, and unlocks offline', async ({page, context, api, signIn}) => {
  await page.clock.install();
  await signIn(page, await api.register());
  await page.getByRole('tab', {name: t('tab_documents')}).click();
  await page.clock.fastForward('04:00');
  await page.getByRole('tab', {name: t('tab_appointments')}).click();
  await page.clock.fastForward('04:00');
  await expect(heading(page, t('tab_appointments'))).toBeVisible();

  await context.setOffline(true);
  await page.clock.fastForward('01:10');
  await expect(heading(page, t('unlock_title'))).toBeVisible();
  await unlock(page);
  await expect(page.getByRole('tab', {name: t('tab_badge')})).toBeVisible();
});

test('a reviewer unlocks to the same page, with what was typed, and leaving it drops the text', async ({page, api, signIn}) => {
  const holder = await api.register();
  await page.clock.install();
  await signIn(page, REVIEWER);
  await openHolder(page, holder.email);
  const idleAndUnlock = async () => {
    await page.clock.fastForward('05:10');
    await expect(heading(page, t('unlock_title'))).toBeVisible();
    await expect(page.getByText('Bureau 12')).toHaveCount(0);
    await unlock(page);
  };

  await press(page, 'holder_suspend');
  await field(page, 'desk_reason').fill('Bureau 12');
  await idleAndUnlock();
  await press(page, 'holder_suspend');
  await expect(field(page, 'desk_reason')).toHaveValue('Bureau 12');
  await confirm(page, 'cancel');

  await press(page, 'booking_new');
  await field(page, 'booking_place').fill('Bureau 12');
  await idleAndUnlock();
  await expect(field(page, 'booking_place')).toHaveValue('Bureau 12');
  await press(page, 'back');
  await confirm(page, 'leave_confirm');
  await press(page, 'booking_new');
  await expect(field(page, 'booking_place')).toHaveValue('');
});
