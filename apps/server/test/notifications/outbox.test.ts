import {afterAll, beforeAll, expect, test} from 'vitest';
import {smtpMailer} from '../../src/adapters/mail/smtp';
import {outbox} from '../../src/database/schema';
import {outboxJob} from '../../src/jobs/outbox';
import {DAY, MINUTE} from '../../src/time/durations';
import {AWKWARD_TEXTS} from '../support/awkwardText';
import type {HttpClient} from '../support/client';
import {startTestServer, type TestServer} from '../support/server';
import {startSmtpServer} from '../support/smtp';

const refusals = new Map<string, Error>();
const refuse = ({email}: {email: string}, responseCode: number, message: string) =>
  refusals.set(email, Object.assign(new Error(message), {responseCode}));
const startRelay = (port?: number) => startSmtpServer(port, {onRcptTo: ({address}, _, done) => done(refusals.get(address))});

let relay: Awaited<ReturnType<typeof startRelay>>;
let server: TestServer;
let reviewer: HttpClient;
beforeAll(async () => {
  relay = await startRelay();
  server = await startTestServer({mailer: smtpMailer(relay.url, 'badge@demo.test')});
  server.services.log.level = 'error';
  reviewer = await server.signIn('reviewer@demo.test');
});
afterAll(async () => {
  await server.close();
  await relay.close();
});

/** All but the sign-in code. */
const mailsTo = ({email}: {email: string}) =>
  relay.inbox.filter(({recipients, subject}) => recipients.includes(email) && !subject.includes('123456'));
const subjectsTo = (holder: {email: string}) => mailsTo(holder).map(({subject}) => subject);
const suspend = ({id}: {id: string}) => reviewer.post(`/review/holders/${id}/suspend`, {reason: 'Unpaid fees'});
/** Twice at once, as two processes would. */
const sendMail = () => Promise.all([1, 2].map(() => outboxJob.run(server.services, new AbortController().signal)));
/** The server's own run may hold a lease, so this waits for the outbox to come down to `left`. */
const drain = (left = 0, stepMs = 0) =>
  expect
    .poll(
      async () => {
        await sendMail();
        const waiting = await server.services.db.$count(outbox);
        server.advance(stepMs);
        return waiting;
      },
      {timeout: 30_000, interval: 200},
    )
    .toBe(left);

test("mail leaves by itself, in the holder's language, without the reason", async () => {
  const holder = await server.register();
  await holder.patch('/me', {language: 'ar'});
  await suspend(holder);
  await expect.poll(() => subjectsTo(holder), {timeout: 30_000}).toEqual(['تم توقيف شارتك']);
  expect(mailsTo(holder)[0].text).not.toContain('Unpaid');
});

test('awkward text arrives once, as plain text, and reaches no header', async () => {
  const holder = await server.register();
  for (const purpose of AWKWARD_TEXTS)
    await reviewer.post('/appointments', {userId: holder.id, purpose, place: 'Room 4', localStartsAt: '2027-08-09T18:34'});
  await drain();
  expect(mailsTo(holder).map(({recipients, subject, html, text}) => [recipients, subject, html, text.split('\nDate : 9 août')[0]])).toEqual(
    AWKWARD_TEXTS.map(purpose => [[holder.email], 'Nouveau rendez-vous', false, purpose]),
  );
});

test('mail outlasts a relay that is down for days, and keeps its order', async () => {
  const holder = await server.register();
  await relay.close();
  await suspend(holder);
  for (let day = 0; day < 5; day++) {
    server.advance(DAY);
    await sendMail();
  }
  await reviewer.post(`/review/holders/${holder.id}/reinstate`);

  relay = await startRelay(relay.port);
  await drain(0, MINUTE);
  expect(subjectsTo(holder)).toEqual(['Badge suspendu', 'Suspension levée']);
});

test('a dead address is dropped; a full mailbox or a relay set up wrongly waits, and holds nobody up', async () => {
  const [dead, full, unrelayed, fine] = [await server.register(), await server.register(), await server.register(), await server.register()];

  refuse(dead, 550, '5.1.1 No such user');
  refuse(full, 452, 'Mailbox full');
  refuse(unrelayed, 550, '5.7.1 Not permitted');
  for (const holder of [dead, full, unrelayed, fine]) await suspend(holder);
  await drain(2);
  expect(subjectsTo(fine)).toEqual(['Badge suspendu']);

  refusals.clear();
  await drain(0, 10_000);
  expect([dead, full, unrelayed].map(subjectsTo)).toEqual([[], ['Badge suspendu'], ['Badge suspendu']]);
});
