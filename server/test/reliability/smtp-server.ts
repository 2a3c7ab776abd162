import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { loadDevConfig } from '../../dev/config.js';
import { createSmtpMailer, type Mailer } from '../../src/services/mailer.js';

export interface TestSmtpServer {
  url: string;
  /** The production mailer, configured for this server. */
  mailer: Mailer;
  fault: 'down' | 'refuses_recipient' | null;
  deliveredRecipients: string[];
  close(): Promise<void>;
}

export async function startSmtpServer() {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) =>
      callback(smtp.fault === 'down' ? new Error('Service not available') : null),
    onRcptTo: ({ address }, _session, callback) =>
      callback(smtp.fault === 'refuses_recipient' ? new Error(`<${address}> unknown`) : null),
    onData(stream, session, callback) {
      smtp.deliveredRecipients.push(session.envelope.rcptTo[0].address);
      stream.on('end', callback).resume();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  const url = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  const smtp: TestSmtpServer = {
    url,
    mailer: createSmtpMailer(loadDevConfig({ SMTP_URL: url })),
    fault: null,
    deliveredRecipients: [],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
  return smtp;
}
