import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import express, { type Express } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import { renderInboxPage } from './inboxPage';
import type { RecordedMessage } from './recordedMessage';

const HOST = '127.0.0.1';

export interface SmtpSinkOptions {
  smtpPort: number;
  httpPort: number;
}

export interface SmtpSink {
  stop(): Promise<void>;
}

async function parseMessage(
  stream: Readable,
  { envelope }: SMTPServerSession,
): Promise<RecordedMessage> {
  // simpleParser replaces `cid:` image references with data URIs.
  const mail = await simpleParser(stream);
  return {
    id: randomUUID(),
    to: envelope.rcptTo.map((recipient) => recipient.address),
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    messageId: mail.messageId ?? '',
    receivedAt: new Date().toISOString(),
  };
}

function createInboxApp(messages: RecordedMessage[]): Express {
  const app = express();
  app.get('/', (request, response) => {
    const requestedMessage = messages.find((message) => message.id === request.query.message);
    response.send(renderInboxPage(messages, requestedMessage ?? messages.at(-1)));
  });
  app.get('/messages', (_request, response) => {
    response.json(messages);
  });
  return app;
}

/** Records every message in memory. `GET /messages` returns them oldest first. */
export async function startSmtpSink({ smtpPort, httpPort }: SmtpSinkOptions): Promise<SmtpSink> {
  const messages: RecordedMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      parseMessage(stream, session).then((message) => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
  // A client that disconnects during a transaction emits an error, which would end the process.
  smtpServer.on('error', (error) => console.error(`SMTP sink: ${error.message}`));
  await once(smtpServer.listen(smtpPort, HOST), 'listening');

  const httpServer = createInboxApp(messages).listen(httpPort, HOST);
  await once(httpServer, 'listening');

  return {
    async stop() {
      await once(httpServer.close(), 'close');
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
