import { describe, expect, it, onTestFinished } from 'vitest';
import { startSmtpServer } from '../../dev/smtpServer';
import { createSmtpMailer, isRetryableEmailError, type Email } from '../../src/integrations/mailer';
import { createEmailAddress } from '../factories/users';
import { getError } from '../support/requests';
import { context, sentEmails, startTestServer } from '../support/testServer';
import { extractCode, requestCode, verifyCode } from './requests';

it('signs in with a code that was delivered over SMTP', async () => {
  const receivedEmails: Email[] = [];
  const smtpServer = await startSmtpServer((email) => receivedEmails.push(email));
  onTestFinished(smtpServer.close);
  const mailer = createSmtpMailer({ ...context.config, SMTP_URL: smtpServer.url });
  const { serverUrl } = await startTestServer({ mailer });
  const email = createEmailAddress();

  await requestCode(email, serverUrl);
  const response = await verifyCode(email, extractCode(receivedEmails.filter(({ to }) => to === email)));

  expect(response.status).toBe(200);
});

describe('with the SMTP server stopped', () => {
  async function createDisconnectedMailer() {
    const smtpServer = await startSmtpServer(() => undefined);
    await smtpServer.close();
    return createSmtpMailer({ ...context.config, SMTP_URL: smtpServer.url });
  }

  it('returns 503 for a code request', async () => {
    const { serverUrl } = await startTestServer({ mailer: await createDisconnectedMailer() });

    const response = await requestCode(createEmailAddress(), serverUrl);

    expect(getError(response)).toEqual({ status: 503, code: 'email_unavailable' });
  });

  it('does not count failed requests towards the limit of the address', async () => {
    const { serverUrl } = await startTestServer({ mailer: await createDisconnectedMailer() });
    const email = createEmailAddress();
    const length = context.config.HOURLY_SIGN_IN_LIMIT_PER_EMAIL;
    await Promise.all(Array.from({ length }, () => requestCode(email, serverUrl)));

    expect((await requestCode(email)).status).toBe(204);
  });

  it('keeps the last delivered code valid', async () => {
    const { serverUrl } = await startTestServer({ mailer: await createDisconnectedMailer() });
    const email = createEmailAddress();
    await requestCode(email);

    await requestCode(email, serverUrl);

    expect((await verifyCode(email, extractCode(sentEmails))).status).toBe(200);
  });

  it('rejects sendEmail with a retryable error', async () => {
    const mailer = await createDisconnectedMailer();

    const delivery = mailer.sendEmail({ to: createEmailAddress(), subject: 'Subject', text: 'Text' });

    await expect(delivery).rejects.toSatisfy(isRetryableEmailError);
  });
});
