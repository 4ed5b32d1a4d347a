import { createTransport } from 'nodemailer';
import type { Config } from '../config.js';

// The app abandons a request after 10 s; nodemailer's default timeouts are up to 10 minutes.
const SMTP_TIMEOUT_MS = 8000;

export interface EmailContent {
  subject: string;
  text: string;
  html: string;
  /** Image files that `html` refers to by content id. */
  attachments: { cid: string; path: string }[];
}

export interface Mailer {
  sendEmail(recipient: string, content: EmailContent): Promise<void>;
}

export function createMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendEmail(recipient, content) {
      // An address object is not parsed, so it cannot expand to several recipients.
      const to = { name: '', address: recipient };
      await transport.sendMail({ from: config.MAIL_FROM, to, ...content });
    },
  };
}
