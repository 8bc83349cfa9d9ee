import {randomBytes} from 'node:crypto';
import {documentApi} from '@badge/contract';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {drawPortrait} from '../apps/server/src/specimens/drawnPortrait';
import {shownText, tabOf} from './holderScreens';
import {type Account, button, expect, fakeCamera, heading, t, test, unlock} from './support';

const pick = async (page: Page, buffer: Buffer) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, t('photo_choose')).click();
  await (await chooser).setFiles({name: 'picture.png', mimeType: 'image/png', buffer});
};

const remove = async (page: Page, name: string) => {
  await button(page, t('documents_delete', {name})).click();
  await button(page, t('delete')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

const idsOf = async (holder: Account, kind: string) =>
  (await holder.call(documentApi.list)).items.filter(item => item.kind === kind).map(({id}) => id);
const pageName = (number: number) => t('documents_page', {number});

test('a picked portrait is cropped square; an upload is tried four times, then says that it failed', async ({page, api, signIn}) => {
  await fakeCamera(page, {denied: true});
  const holder = await signIn(page, await api.register());
  await tabOf(page, 'documents').click();
  await button(page, t('documents_portrait_add')).click();
  await pick(page, Buffer.from('no picture'));
  await expect(shownText(page, t('error_unreadable_picture'))).toBeVisible();

  const noise = sharp(randomBytes(1800 * 1200 * 3), {raw: {width: 1800, height: 1200, channels: 3}});
  await pick(page, await noise.png().toBuffer());
  let uploads = 0;
  page.on('request', request => request.method() === 'POST' && uploads++);
  await api.standIn({fail: 'uploads'});
  await button(page, t('photo_use')).click();
  await expect(shownText(page, t('error_upload_failed'))).toBeVisible();
  expect(uploads).toBe(4);

  await api.standIn({fail: 'none'});
  await button(page, t('retry')).click();
  await expect(page.getByRole('img', {name: t('documents_portrait_unchecked')})).toBeVisible();
  const [id] = await idsOf(holder, 'portrait');
  const {format, width, height} = await sharp(await holder.call(documentApi.picture, {params: {id}})).metadata();
  expect({format, height}).toEqual({format: 'jpeg', height: width});
});

test('a diploma takes three pages, which can be replaced and deleted', async ({page, api, signIn}) => {
  const camera = await fakeCamera(page);
  const holder = await api.register();
  const file = await drawPortrait(1);
  for (let count = 0; count < 2; count++) await holder.call(documentApi.upload, {form: {kind: 'diploma_page'}, file});
  await signIn(page, holder);
  await tabOf(page, 'documents').click();
  await camera.show(file);
  const photograph = async (opener: string) => {
    await button(page, opener).click();
    await button(page, t('photo_take')).click();
    await button(page, t('photo_use')).click();
    await expect(heading(page, t('tab_documents'))).toBeVisible();
  };

  await photograph(t('documents_diploma_page_add'));
  await expect(shownText(page, pageName(3))).toBeVisible();
  await expect(button(page, t('documents_diploma_page_add'))).toHaveCount(0);
  const [first, second, third] = await idsOf(holder, 'diploma_page');

  await photograph(t('documents_replace', {name: pageName(2)}));
  await remove(page, pageName(1));
  await expect(shownText(page, pageName(3))).toHaveCount(0);
  const left = await idsOf(holder, 'diploma_page');
  expect(left).toEqual([expect.not.stringMatching(`${first}|${second}`), third]);
  await expect.poll(camera.isOn).toBe(false);
});

test('deleting the portrait stops the badge, kept copy included, and the selfie brings it back', async ({page, api, signIn}) => {
  await signIn(page, await api.verifiedHolder());
  const code = page.getByTestId('badge-qr');
  await expect(code).toBeVisible();
  await tabOf(page, 'documents').click();
  await page.route('**/badge', route => route.abort());
  await remove(page, t('documents_portrait_accepted'));
  await tabOf(page, 'badge').click();
  await expect(heading(page, t('badge_checklist'))).toBeVisible();

  await page.reload();
  await unlock(page);
  await expect(heading(page, t('badge_checklist'))).toBeVisible();
  await expect(code).toHaveCount(0);

  await page.unrouteAll();
  await tabOf(page, 'documents').click();
  await button(page, t('outcome_use_selfie')).click();
  await expect(shownText(page, t('documents_portrait_accepted'))).toBeVisible();
  await tabOf(page, 'badge').click();
  await expect(code).toBeVisible();
});

test('a doubtful portrait waits beside the one on the badge; with nothing to compare, verifying again is offered', async ({page, api, signIn}) => {
  const holder = await api.verifiedHolder();
  await api.standIn({scores: {ocr: 1, liveness: 1, face: 0.3}});
  await holder.call(documentApi.upload, {form: {kind: 'portrait'}, file: await drawPortrait(3)});
  // The purge of the selfie runs hourly, so the test gives its result.
  await page.route('**/kyc/status', async route => route.fulfill({json: {...(await (await route.fetch()).json()), selfieAvailable: false}}));
  await signIn(page, holder);
  await tabOf(page, 'documents').click();
  await expect(shownText(page, t('documents_portrait_waiting'))).toBeVisible();
  await expect(shownText(page, t('documents_nothing_to_compare'))).toHaveCount(0);

  await remove(page, t('documents_portrait_accepted'));
  await button(page, t('outcome_verify_again')).click();
  await expect(heading(page, t('outcome_title'))).toBeVisible();
  await expect(button(page, t('outcome_verify_again'))).toBeEnabled();
});
