import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import { LOOPBACK_HOST } from './ports';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

export interface InboxMessage {
  recipients: string[];
  subject: string;
  text: string;
  /** Null when `text` holds no sign-in code. */
  signInCode: string | null;
}

export interface SmtpInbox {
  /** In order of arrival. A message is listed before its sender receives the acknowledgement. */
  messages: InboxMessage[];
  stop(): Promise<void>;
}

interface SmtpInboxOptions {
  port: number;
  onMessage?: (message: InboxMessage) => void;
}

async function parseMessage(
  stream: SMTPServerDataStream,
  session: SMTPServerSession,
): Promise<InboxMessage> {
  const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return {
    recipients: session.envelope.rcptTo.map(({ address }) => address),
    subject,
    text,
    signInCode: SIGN_IN_CODE_PATTERN.exec(text)?.[0] ?? null,
  };
}

/** Starts a loopback SMTP server that keeps each message in memory and delivers none. */
export async function startSmtpInbox({ port, onMessage }: SmtpInboxOptions): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseMessage(stream, session).then((message) => {
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.error(`SMTP inbox on port ${port}: ${error.message}`));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return { messages, stop: () => new Promise((resolve) => server.close(resolve)) };
}
