import nodemailer from 'nodemailer';
import type { Config } from '../config.js';

export interface MailContent {
  subject: string;
  /** Plain text. Mail has no HTML part, so users' text needs no escaping. */
  text: string;
}

export interface Mailer {
  sendMail(recipient: string, content: MailContent): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = nodemailer.createTransport(config.SMTP_URL);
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
