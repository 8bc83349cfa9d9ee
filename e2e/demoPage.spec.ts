import {request} from 'node:http';
import {expect, test} from './support';

test.use({serverMode: 'demo', viewport: {width: 1280, height: 800}});

test('a newcomer with one laptop sees green and red verdicts on the demo page', async ({page}) => {
  await page.goto('/demo');
  const [student, guard] = [page.frameLocator('#student'), page.frameLocator('#operator')];
  await expect(student.getByTestId('badge-qr')).toBeVisible();

  const show = (name: string, verdict: string) =>
    expect(async () => {
      await page.getByRole('button', {name}).click();
      await expect(guard.getByTestId(`verdict-${verdict}`)).toBeVisible({timeout: 4000});
    }).toPass({timeout: 30_000});

  await show('Show the live badge', 'valid');
  await expect(guard.getByRole('heading', {name: 'YASMINE EL MITALI'})).toBeVisible();
  await show('Show a 2-minute-old screenshot', 'refused');
  await expect(guard.getByRole('heading', {name: 'YASMINE EL MITALI'})).toBeHidden();

  await Promise.all([page.waitForResponse(/suspend$/), page.getByRole('checkbox').check()]);
  await show('Show the live badge', 'refused');
  await expect(guard.getByRole('heading', {name: 'YASMINE EL MITALI'})).toBeVisible();
  await Promise.all([page.waitForResponse(/reinstate$/), page.getByRole('checkbox').uncheck()]);
});

test('the demo page signs nobody in for another site', async ({server}) => {
  const statusWith = (headers: Record<string, string>) =>
    new Promise(resolve => request(`${server.url}/demo/cast`, {method: 'POST', headers}, response => resolve(response.resume().statusCode)).end());
  expect([await statusWith({host: 'other.test'}), await statusWith({'sec-fetch-site': 'cross-site'})]).toEqual([404, 404]);
});
