import { readFileSync } from 'node:fs';
import { createTransport } from 'nodemailer';
import type { Config } from '../config.js';
import { htmlTemplates, LOGO_PATH, textTemplates } from '../templates.js';
import type { Email } from './email.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const RESPONSE_TIMEOUT_MS = 30_000;

// Mail clients do not render SVG and block remote images, so the logo is an inline PNG.
const LOGO_ATTACHMENT = {
  cid: 'logo@floortag',
  filename: 'floortag.png',
  content: readFileSync(LOGO_PATH),
};

export interface Mailer {
  send(email: Email): Promise<void>;
  close(): void;
}

export function createMailer(config: Config): Mailer {
  const { hostname } = new URL(config.PUBLIC_URL);
  const transport = createTransport({
    url: config.SMTP_URL,
    pool: true,
    // The job queue retries a failed message.
    maxRequeues: 0,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: RESPONSE_TIMEOUT_MS,
  });
  return {
    async send({ id, recipient, content }) {
      await transport.sendMail({
        messageId: `<${id}@${hostname}>`,
        from: config.MAIL_FROM,
        to: { name: recipient.displayName, address: recipient.email },
        subject: content.subject,
        headers: { 'Auto-Submitted': 'auto-generated' },
        text: textTemplates.render('emails/text', content),
        html: htmlTemplates.render('emails/html', { ...content, logoCid: LOGO_ATTACHMENT.cid }),
        attachments: [LOGO_ATTACHMENT],
      });
    },
    close: () => transport.close(),
  };
}
