import {appointmentApi, badgeApi} from '@badge/contract';
import {AWKWARD, confirm, expectAwkwardText, field, openHolder, openTab, press, REVIEWER, row, shown} from './deskScreens';
import {button, expect, t, test} from './support';

test.use({timezoneId: 'America/Los_Angeles'});

test('a badge is suspended, reinstated and revoked, and a reason outlives a lost connection', async ({page, context, api, signIn}) => {
  const holder = await api.verifiedHolder();
  const expectStanding = async (standing: string) => {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByText(t(`standing_${standing}`), {exact: true}).filter({visible: true})).toBeVisible();
    expect((await holder.call(badgeApi.badge)).status).toBe(standing);
  };
  await signIn(page, REVIEWER);
  await openHolder(page, holder.email);

  await press(page, 'holder_suspend');
  await field(page, 'desk_reason').fill(AWKWARD);
  await context.setOffline(true);
  await confirm(page, 'holder_suspend');
  await expect(shown(page, t('error_network'))).toBeVisible();
  await context.setOffline(false);
  await confirm(page, 'holder_suspend');
  await expectStanding('suspended');
  await expectAwkwardText(page);

  await press(page, 'holder_reinstate');
  await confirm(page, 'holder_reinstate');
  await expectStanding('active');

  await press(page, 'holder_revoke');
  await field(page, 'desk_reason').fill('Left the institution');
  await confirm(page, 'holder_revoke');
  await expectStanding('revoked');
  await expect(button(page, t('holder_reinstate'))).toHaveCount(0);
  await press(page, 'back');
  await expect(row(page, holder.email)).toContainText(t('standing_revoked'));
});

test('appointments are made, moved, cancelled and completed in campus time, from another time zone', async ({page, api, signIn}) => {
  const holder = await api.register();
  const year = new Date().getUTCFullYear() + 1;
  const appointments = async () => (await holder.call(appointmentApi.list, {query: {}})).items;
  const reviewer = await signIn(page, REVIEWER);
  await openHolder(page, holder.email);

  await press(page, 'booking_new');
  await field(page, 'booking_place').fill('Abandoned');
  await press(page, 'back');
  await confirm(page, 'leave_confirm');
  await press(page, 'booking_new');
  const typed = {booking_date: '2020-01-06', booking_time: '18:34', booking_place: '<b>B12</b> 100%', booking_purpose: '=2+2'};
  for (const [key, text] of Object.entries(typed)) await field(page, key).fill(text);
  await page.keyboard.press('Enter');
  await expect(shown(page, t('error_in_the_past'))).toBeVisible();
  await field(page, 'booking_date').fill(`${year}-01-06`);
  await expect(shown(page, `6 janvier ${year}`)).toBeVisible();
  await field(page, 'booking_date').press('Enter');
  await page.keyboard.press('Enter');
  await expect(row(page, `6 janvier ${year} à 18:34`)).toContainText('=2+2<b>B12</b> 100%');
  const made = await appointments();
  expect(made).toMatchObject([{startsAt: `${year}-01-06T18:34:00.000Z`}]);

  await holder.call(appointmentApi.update, {params: {id: made[0].id}, body: {state: 'reschedule_requested', note: AWKWARD}});
  await press(page, 'back');
  await openTab(page, 'agenda');
  await openTab(page, 'agenda_requests');
  await row(page, holder.email).click();
  await expectAwkwardText(page);
  await expect(button(page, t('booking_keep'))).toBeVisible();
  await field(page, 'booking_time').fill('00:15');
  await press(page, 'save');
  await expect(page.getByRole('tab', {name: t('appointments_upcoming')})).toBeVisible();
  await expect(row(page, holder.email)).toHaveCount(0);

  await reviewer.call(appointmentApi.create, {body: {userId: holder.user.id, localStartsAt: `${year}-01-07T10:00`, place: 'A', purpose: 'B'}});
  await openTab(page, 'appointments_upcoming');
  for (const [when, state] of [
    [`6 janvier ${year} à 00:15`, 'cancelled'],
    [`7 janvier ${year} à 10:00`, 'done'],
  ]) {
    await row(page, when).click();
    await press(page, `booking_${state}`);
    await confirm(page, 'appointment_confirm');
    await expect(page.getByRole('tab', {name: t('appointments_upcoming')})).toBeVisible();
    await expect(row(page, when)).toHaveCount(0);
  }
  expect(await appointments()).toMatchObject([{state: 'done'}, {state: 'cancelled', startsAt: `${year}-01-06T00:15:00.000Z`}]);
});

test('the list of holders loads its next page', async ({page, api, signIn}) => {
  const emails = Array.from({length: 32}, (_, index) => `paged${index + 10}@other.test`);
  for (const email of emails) await api.register({email, institution: 'OTHER'});
  await signIn(page, 'reviewer@other.test');
  await openTab(page, 'holders');
  await field(page, 'holders_search').fill('paged');
  await expect(async () => {
    await row(page, 'paged').last().scrollIntoViewIfNeeded();
    await expect(row(page, 'paged41@')).toBeVisible({timeout: 500});
  }).toPass();
});
