import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {type ParsedMail, simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {test as base, button, expect, heading, signInScreens, startServer, t} from './support';

const inbox: ParsedMail[] = [];

const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const smtp = new SMTPServer({
        disabledCommands: ['STARTTLS', 'AUTH'],
        disableReverseLookup: true,
        onData: (stream, _session, done) => void simpleParser(stream).then(mail => inbox.push(mail) && done()),
      });
      const listener = smtp.listen(0, '127.0.0.1');
      await once(listener, 'listening');
      const server = await startServer('demo', {
        SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
        MAIL_FROM: 'badge@demo.test',
      });
      await use(server);
      await server.stop();
      smtp.close();
    },
    {scope: 'worker', timeout: 120_000},
  ],
});
test.use({serverMode: 'demo'});

test('registers with the code of a real mail, the first one even after a resend', async ({page}) => {
  const screens = signInScreens(page);
  await page.clock.install();
  await page.goto('/');
  await screens.register('Sara@Demo.test ');
  await expect(heading(page, t('code_title'))).toBeVisible();
  await expect(button(page, t('code_resend'))).toHaveCount(0);

  await page.clock.fastForward('01:00');
  await button(page, t('code_resend')).click();
  await expect.poll(() => inbox.length).toBe(2);
  expect(inbox[0].to).toMatchObject({text: 'sara@demo.test'});

  await screens.typeCode(inbox[0].text?.match(/\b\d{6}\b/)?.[0]);
  await screens.setPin();
  await expect(heading(page, t('verify_title'))).toBeVisible();
});
