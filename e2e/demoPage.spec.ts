import {request} from 'node:http';
import {expect, test} from './support';

test.use({serverMode: 'demo', viewport: {width: 1280, height: 800}});

test('a newcomer with one laptop sees green and red verdicts on the demo page', async ({page}) => {
  await page.goto('/demo');
  const [student, guard] = [page.frameLocator('#student'), page.frameLocator('#operator')];
  await expect(student.getByTestId('badge-qr')).toBeVisible();

  // The scanner takes a code that it saw moments ago for one still in view, so a press may need repeating.
  const show = (name: string, verdict: string, namesHolder: boolean) =>
    expect(async () => {
      await page.getByRole('button', {name}).click();
      await expect(guard.getByTestId(`verdict-${verdict}`)).toBeVisible({timeout: 5000});
      await expect(guard.getByRole('heading', {name: 'YASMINE EL MITALI'})).toBeVisible({visible: namesHolder, timeout: 5000});
    }).toPass({timeout: 40_000});

  await show('Show the live badge', 'valid', true);
  await show('Show a 2-minute-old screenshot', 'refused', false);
  await Promise.all([page.waitForResponse(/suspend$/), page.getByRole('checkbox').check()]);
  await show('Show the live badge', 'refused', true);
  await Promise.all([page.waitForResponse(/reinstate$/), page.getByRole('checkbox').uncheck()]);
});

test('the demo page signs nobody in for another site', async ({server}) => {
  const statusWith = (headers: Record<string, string>) =>
    new Promise(resolve => request(`${server.url}/demo/cast`, {method: 'POST', headers}, response => resolve(response.resume().statusCode)).end());
  expect([await statusWith({host: 'other.test'}), await statusWith({'sec-fetch-site': 'cross-site'})]).toEqual([404, 404]);
});
