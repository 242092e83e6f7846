import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Records the messages that it receives. After `stop`, `start` listens on the same port. */
export class TestSmtpServer {
  readonly messages: ParsedMail[] = [];
  /** Awaited between recording a message and acknowledging it. */
  beforeAcknowledge = async (): Promise<unknown> => undefined;
  #server: SMTPServer;
  #port = 0;

  get url(): string {
    return `smtp://127.0.0.1:${this.#port}`;
  }

  async #receiveMessage(stream: Readable): Promise<void> {
    this.messages.push(await simpleParser(stream));
    await this.beforeAcknowledge();
  }

  async start(): Promise<this> {
    this.#server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: (stream, _session, callback) => {
        this.#receiveMessage(stream).then(() => callback(), callback);
      },
    });
    this.#server.on('error', (error: NodeJS.ErrnoException) => {
      // A killed client resets its connections.
      if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') {
        throw error;
      }
    });
    const listener = this.#server.listen(this.#port, '127.0.0.1');
    await once(listener, 'listening');
    this.#port = listener.address().port;
    return this;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.#server.close(resolve));
  }

  listMessagesTo(email: string): ParsedMail[] {
    return this.messages.filter((message) => message.to.value[0].address === email);
  }
}
