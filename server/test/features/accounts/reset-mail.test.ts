import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect } from 'vitest';
import { loadDevConfig } from '../../../dev/config.js';
import { createSmtpMailer } from '../../../src/services/mailer.js';
import { test as baseTest } from '../../support/role-fixtures.js';

const test = baseTest.extend<{ inbox: { url: string; messages: ParsedMail[] } }>({
  inbox: async ({}, use) => {
    const messages: ParsedMail[] = [];
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      async onData(stream, _session, callback) {
        messages.push(await simpleParser(stream));
        callback();
      },
    });
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    const { port } = smtpServer.server.address() as AddressInfo;
    await use({ url: `smtp://127.0.0.1:${port}`, messages });
    await new Promise((resolve) => smtpServer.close(resolve));
  },
  server: async ({ inbox, startServer }, use) => {
    const config = loadDevConfig({ SMTP_URL: inbox.url, MAIL_FROM: 'no-reply@lugmark.test' });
    await use(await startServer({ services: { mailer: createSmtpMailer(config) } }));
  },
});

test('a reset mail goes from MAIL_FROM to the account’s address', async ({
  user,
  visitor,
  server,
  inbox,
}) => {
  await visitor.post('/auth/reset').send({ email: user.email.toUpperCase() }).expect(204);

  await server.runPendingJobs();

  expect(inbox.messages).toMatchObject([
    { from: { text: 'no-reply@lugmark.test' }, to: { text: user.email } },
  ]);
});

test('the 8-digit code that arrives by SMTP sets a new password', async ({
  user,
  visitor,
  server,
  inbox,
}) => {
  const credentials = { email: user.email, password: 'a new password' };
  await visitor.post('/auth/reset').send({ email: user.email });
  await server.runPendingJobs();
  const [code] = inbox.messages[0].text.match(/\b\d{8}\b/);

  await visitor
    .post('/auth/reset/confirm')
    .send({ ...credentials, code })
    .expect(200);

  await visitor.post('/auth/login').send(credentials).expect(200);
});

test('an unknown address gets the same response and no mail', async ({
  visitor,
  server,
  inbox,
}) => {
  await visitor.post('/auth/reset').send({ email: 'nobody@lugmark.test' }).expect(204);

  await server.runPendingJobs();

  expect(inbox.messages).toEqual([]);
});
