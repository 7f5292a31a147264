import type { AppContext } from '../../context';
import { ApiError } from '../../http/errors';
import type { Email } from '../../integrations/mailer';
import type { PushPayload } from '../../integrations/pushSender';

/** A push announces a committed change, so its failure is logged and does not fail the request. */
export async function sendPush(
  { pushSender, logger }: AppContext,
  userId: string,
  payload: PushPayload,
): Promise<void> {
  try {
    await pushSender.send(userId, payload);
  } catch (error) {
    logger.error({ error }, 'Sending a push failed');
  }
}

/** For an e-mail that is the purpose of the request. Throws `email_unavailable` when it cannot be sent. */
export async function sendRequiredEmail({ mailer, logger }: AppContext, email: Email): Promise<void> {
  try {
    await mailer.sendEmail(email);
  } catch (error) {
    logger.error({ error }, 'Sending a required e-mail failed');
    throw new ApiError('email_unavailable', 'The SMTP server did not accept the message');
  }
}
