import { createTransport } from 'nodemailer';
import type { Config } from '../config';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail: (email: Email) => Promise<void>;
}

// Shorter than the app's 10 s request timeout, so that the user gets the specific error.
const SMTP_TIMEOUT_MS = 7000;

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'EMAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ from: config.EMAIL_FROM, ...email });
    },
  };
}
