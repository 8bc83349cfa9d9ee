import {holderApi} from '@badge/contract';
import {deskFor, row, shownText, tabOf, TRICKY_TEXT} from './holderScreens';
import {button, expect, heading, t, test} from './support';

test('the list says when it is empty, has failed or is offline, and what is lost without permission', async ({page, context, api, signIn}) => {
  await page.route(/\/notifications/, route => route.abort());
  await signIn(page, await api.register());
  await tabOf(page, 'notifications').click();
  await expect(shownText(page, t('load_failed'))).toBeVisible();

  await page.unrouteAll();
  await button(page, t('retry')).click();
  await expect(shownText(page, t('notifications_none'))).toBeVisible();
  await expect(shownText(page, t('alerts_off_text'))).toBeVisible();

  await context.setOffline(true);
  await tabOf(page, 'documents').click();
  await expect(shownText(page, t('offline'))).toBeVisible();
  await tabOf(page, 'notifications').click();
  await expect(shownText(page, t('offline_stale'))).toBeVisible();
});

test('news arrives by polling, refreshes the badge, and each kind opens its screen', async ({page, api, signIn}) => {
  await page.clock.install();
  const holder = await signIn(page, await api.verifiedHolder());
  const tab = tabOf(page, 'notifications');
  await expect(tab).toHaveAccessibleName(t('notifications_tab_unread', {unread: 1}));
  await expect(page.getByTestId('badge-qr')).toBeVisible();

  const desk = await deskFor(api, holder);
  await desk.book(100, {purpose: TRICKY_TEXT});
  await desk.reviewer.call(holderApi.suspend, {params: {userId: holder.user.id}, body: {reason: 'Unpaid fees'}});
  await page.clock.fastForward(15_000);
  await expect(shownText(page, t('badge_suspended_advice'))).toBeVisible();
  await expect(tab).toHaveAccessibleName(t('notifications_tab_unread', {unread: 3}));

  await tab.click();
  const unread = page.getByRole('button').filter({has: page.getByRole('img', {name: t('notifications_unread')})});
  await expect(unread).toHaveText([/Badge suspendu/, /Nouveau rendez-vous/, /Identité vérifiée/]);
  expect(await unread.nth(1).innerText()).toContain(TRICKY_TEXT);
  await expect(page.locator('b')).toHaveCount(0);

  for (const [title, screen] of [
    ['Badge suspendu', 'tab_badge'],
    ['Nouveau rendez-vous', 'tab_appointments'],
    ['Identité vérifiée', 'outcome_title'],
  ]) {
    await tab.click();
    await row(page, title).click();
    await expect(heading(page, t(screen))).toBeVisible();
  }
  await button(page, t('outcome_show_badge')).click();
  await expect(tab).toHaveAccessibleName(t('tab_notifications'));
  await tab.click();
  await expect(row(page, 'Badge suspendu')).toBeVisible();
  await expect(unread).toHaveCount(0);
});
