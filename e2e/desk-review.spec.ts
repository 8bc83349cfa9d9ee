import {badgeApi, documentApi, holderApi, reviewApi, verificationApi} from '@badge/contract';
import {drawPortrait} from '../apps/server/src/specimens/drawnPortrait';
import {AWKWARD, confirm, expectAwkwardText, field, openTab, press, REVIEWER, row, shown} from './deskScreens';
import {button, expect, heading, t, test} from './support';

test('a reviewer approves a case, rejects another, and is told when a colleague was first', async ({page, api, signIn}) => {
  await api.standIn({scores: {ocr: 0.7}});
  const [first, second, third] = [await api.applicant('manual_review'), await api.applicant('manual_review'), await api.applicant('manual_review')];
  await page.setViewportSize({width: 1280, height: 800});
  const reviewer = await signIn(page, REVIEWER);
  await expect(row(page, t('finding_card_unclear'))).toContainText([first.email, second.email, third.email]);

  await row(page, first.email).click();
  await expect(shown(page, '70%')).toBeVisible();
  const picture = (place: string) => button(page, t('picture_enlarge', {name: t(`picture_${place}`)}));
  for (const place of ['cnie_back', 'turn_left', 'turn_right', 'blink']) await expect(picture(place)).toBeVisible();
  expect((await picture('cnie_front').boundingBox())?.y).toBe((await picture('look_straight').boundingBox())?.y);
  await picture('cnie_front').click();
  const enlarged = page.getByRole('dialog').getByRole('img', {name: t('picture_cnie_front')});
  await press(page, 'picture_zoom_in');
  await expect.poll(async () => (await enlarged.boundingBox())?.width).toBe(2560);
  await press(page, 'close');
  await press(page, 'case_correct');
  await field(page, 'given_names').fill('SALMA NOUR');
  await page.keyboard.press('Enter');
  await confirm(page, 'desk_approve');
  await expect(heading(page, t('cases'))).toBeVisible();
  await expect(row(page, first.email)).toHaveCount(0);
  expect(await first.call(badgeApi.badge)).toMatchObject({status: 'active', name: 'SALMA NOUR EL FICTIFI'});

  await row(page, second.email).click();
  await press(page, 'desk_reject');
  await confirm(page, 'desk_reject');
  await expect(shown(page, t('field_required'))).toBeVisible();
  await field(page, 'desk_reason').fill(AWKWARD);
  await page.keyboard.press('Enter');
  await expect(heading(page, t('cases'))).toBeVisible();
  expect(await second.call(verificationApi.status)).toMatchObject({status: 'rejected', reviewerNote: AWKWARD});

  await row(page, third.email).click();
  await reviewer.call(reviewApi.reject, {params: {userId: third.user.id}, body: {reason: 'Elsewhere'}});
  await press(page, 'desk_approve');
  await confirm(page, 'desk_approve');
  await expect(shown(page, t('error_already_decided'))).toBeVisible();
  await press(page, 'desk_to_list');
  await expect(heading(page, t('cases'))).toBeVisible();
  await expect(row(page, third.email)).toHaveCount(0);

  await openTab(page, 'audit');
  for (const action of ['case_approved', 'case_rejected', 'picture_viewed']) await expect(shown(page, t(`audit_${action}`))).toBeVisible();
  await expect(shown(page, 'SALMA NOUR EL FICTIFI')).toBeVisible();
});

test('a request for a person is approved with typed fields, and found whatever the case and accents', async ({page, api, signIn}) => {
  const holder = await api.register();
  await holder.call(verificationApi.askForPerson, {body: {cause: 'no_cnie', note: AWKWARD}});
  const reviewer = await signIn(page, REVIEWER);
  await row(page, holder.email).click();
  await expectAwkwardText(page);
  await press(page, 'desk_approve');
  await expect(page.getByText(t('field_required'))).toHaveCount(5);

  const typed = {surname: 'Bénïcien <b>x</b>', given_names: 'Zoé =1+1', id_number: 'pq 908172', birth_date: '31/2/2003', id_expiry: '06052099'};
  for (const [key, text] of Object.entries(typed)) await field(page, key).fill(text);
  await expect(shown(page, t('case_date_invalid'))).toBeVisible();
  await press(page, 'back');
  await confirm(page, 'cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await field(page, 'birth_date').fill('9/4/2003');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toContainText(/9 avril 2003.*6 mai 2099/);
  await confirm(page, 'desk_approve');
  await expect(heading(page, t('cases'))).toBeVisible();
  const approved = await reviewer.call(holderApi.holder, {params: {userId: holder.user.id}});
  expect(approved).toMatchObject({kycStatus: 'approved', idNumber: 'PQ908172'});

  await openTab(page, 'holders');
  for (const q of ['BENICIEN zoe', 'pq908172', holder.email.toUpperCase()]) {
    await field(page, 'holders_search').fill('%');
    await expect(shown(page, t('holders_none'))).toBeVisible();
    await field(page, 'holders_search').fill(q);
    await expect(row(page, '@demo.test')).toContainText(['Zoé =1+1 Bénïcien <b>x</b>']);
    await expect(row(page, '@demo.test')).toHaveCount(1);
  }
});

test("typing another holder's ID number revokes nothing until the reviewer confirms it", async ({page, api, signIn}) => {
  await api.standIn({card: {idNumber: 'DK700100'}});
  const owner = await api.verifiedHolder();
  await api.standIn({card: {idNumber: 'DK700700'}, scores: {ocr: 0.7}});
  const newcomer = await api.applicant('manual_review');
  await signIn(page, REVIEWER);
  await row(page, newcomer.email).click();
  await press(page, 'case_correct');
  await field(page, 'id_number').fill('DK700100');
  await press(page, 'desk_approve');
  await confirm(page, 'desk_approve');
  await expect(heading(page, t('case_replace_title'))).toBeVisible();
  expect((await owner.call(badgeApi.badge)).status).toBe('active');
  await confirm(page, 'desk_replace');
  await expect(heading(page, t('cases'))).toBeVisible();
  expect((await owner.call(badgeApi.badge)).status).toBe('revoked');
  expect((await newcomer.call(badgeApi.badge)).status).toBe('active');
});

test('a doubtful portrait is shown beside the verified face, then refused or put on the badge', async ({page, api, signIn}) => {
  const holders = {reject: await api.verifiedHolder(), approve: await api.verifiedHolder()};
  await api.standIn({scores: {face: 0.4}});
  const upload = {form: {kind: 'portrait'}, file: await drawPortrait(5)} as const;
  const sent = {reject: await holders.reject.call(documentApi.upload, upload), approve: await holders.approve.call(documentApi.upload, upload)};
  const reviewer = await signIn(page, REVIEWER);
  await openTab(page, 'portraits');

  for (const decision of ['reject', 'approve'] as const) {
    const {email, user} = holders[decision];
    await row(page, email).click();
    for (const key of ['picture_new_portrait', 'picture_reference']) await expect(button(page, t('picture_enlarge', {name: t(key)}))).toBeVisible();
    await press(page, `desk_${decision}`);
    await confirm(page, `desk_${decision}`);
    await expect(heading(page, t('portraits'))).toBeVisible();
    await expect(row(page, email)).toHaveCount(0);
    const {status, portraitId} = await reviewer.call(holderApi.holder, {params: {userId: user.id}});
    expect([status, portraitId === sent[decision].id]).toEqual(['active', decision === 'approve']);
  }
});
