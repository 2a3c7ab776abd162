import type { Mailer } from '../../src/services/mailer.js';

export const terminalMailer: Mailer = {
  sendMail(recipient, { subject, text }) {
    console.log(`\nTo: ${recipient}\nSubject: ${subject}\n\n${text}\n`);
    return Promise.resolve();
  },
};
