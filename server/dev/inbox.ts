import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './loopback.js';

export interface InboxMessage {
  to: string;
  subject: string;
  /** The sign-in code in the subject. */
  code: string | null;
  text: string;
  html: string;
  receivedAt: Date;
}

export interface Inbox {
  /** The value for SMTP_URL. */
  url: string;
  /** Newest first. */
  getMessages: () => InboxMessage[];
  stop: () => Promise<void>;
}

function createMessage(to: string, { subject = '', text = '', html }: ParsedMail): InboxMessage {
  const code = /\d+/.exec(subject)?.[0] ?? null;
  return { to, subject, code, text, html: html || '', receivedAt: new Date() };
}

/**
 * Starts an SMTP server on an ephemeral loopback port that keeps its messages in memory. It rejects
 * recipients in the `.invalid` top-level domain.
 */
export async function startInbox(onMessage?: (message: InboxMessage) => void): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error(`No mailbox for ${address}`) : undefined);
    },
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then((mail) => {
        const message = createMessage(recipients, mail);
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  // A client that is killed during a session would otherwise crash this process.
  smtpServer.on('error', (error) => console.error(`SMTP connection failed: ${error.message}`));

  return {
    url: await listenOnLoopback(smtpServer.server, 'smtp'),
    getMessages: () => messages.toReversed(),
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
