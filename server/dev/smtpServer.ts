import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../src/integrations/mailer';
import { startListening } from '../src/lifecycle';

interface InMemorySmtpServer {
  url: string;
  close: () => Promise<void>;
}

/** Accepts mail on a free loopback port and passes each message to `onEmail` instead of delivering it. */
export async function startSmtpServer(onEmail: (email: Email) => void): Promise<InMemorySmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) onEmail({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  // A client that is killed resets its connection, which would be an uncaught exception without a listener.
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const port = await startListening(smtpServer.server, 0, '127.0.0.1');
  return {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
