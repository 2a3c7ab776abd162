import nodemailer from 'nodemailer';
import type { Config } from '../config.js';

/** nodemailer waits up to 10 minutes by default, during which mail jobs would delay alerts. */
const SMTP_TIMEOUT_MS = 15_000;

export interface MailContent {
  subject: string;
  /** Plain text. Mail has no HTML part, so users' text needs no escaping. */
  text: string;
}

export interface Mailer {
  sendMail(recipient: string, content: MailContent): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, { subject, text }) {
      try {
        await transport.sendMail({ from: config.MAIL_FROM, to: recipient, subject, text });
      } catch (error) {
        // The original message quotes the SMTP reply, which can hold the recipient's address.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(`SMTP delivery failed: code=${code} responseCode=${responseCode}`);
      }
    },
  };
}
