import {expect, onTestFinished, test} from 'vitest';
import {smtpMailer, tlsPolicy} from '../../src/adapters/mail/smtp';
import {startSmtpServer} from '../support/smtp';

const MAIL = {to: 'sara@etu.test', subject: 'A code', text: '482913'};

test('a relay on another machine must speak TLS, unless its URL says otherwise', () => {
  expect(tlsPolicy('smtp://mail.uni.test:587')).toEqual({requireTLS: true});
  expect(tlsPolicy('smtp://127.0.0.1.uni.test')).toEqual({requireTLS: true});
  expect(tlsPolicy('smtp://mail.uni.test?requireTLS=false')).toEqual({});
});

test('no mail goes to a relay that lacks the TLS required of it', async () => {
  const relay = await startSmtpServer();
  onTestFinished(relay.close);
  await expect(smtpMailer(`${relay.url}?requireTLS=true`, 'badge@uni.test').send(MAIL)).rejects.toThrow('STARTTLS');
  expect(relay.inbox).toEqual([]);
});

test('a relay on loopback takes mail though its certificate is self-signed', async () => {
  const relay = await startSmtpServer(0, {disabledCommands: ['AUTH']});
  onTestFinished(relay.close);
  await smtpMailer(relay.url, 'badge@uni.test').send(MAIL);
  expect(relay.inbox).toMatchObject([{subject: 'A code'}]);
});
