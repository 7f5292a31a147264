import { createTransport } from 'nodemailer';
import { z } from 'zod';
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

const retryableErrorSchema = z.union([
  z.object({ syscall: z.literal('connect') }),
  z.object({ code: z.enum(['EDNS', 'EAUTH']) }),
  z.object({ responseCode: z.number().min(400).max(499) }),
]);

/** True when `sendEmail` certainly delivered nothing and can succeed later. A timeout can follow delivery. */
export function isRetryableEmailError(error: unknown): boolean {
  return retryableErrorSchema.safeParse(error).success;
}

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
