import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { normalizeEmail } from '../../../core/accounts/sign-in.ts';

interface ReceivedMessage {
  to: string;
  subject: string;
  text: string;
}

/** A loopback SMTP server that keeps the latest message to each address. */
export class MailServer {
  private readonly messages = new Map<string, ReceivedMessage>();
  private readonly smtpServer: SMTPServer;

  constructor(onMessage?: (message: ReceivedMessage) => void) {
    this.smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData: (stream, session, callback) => {
        simpleParser(stream).then(({ subject = '', text = '' }) => {
          const message = { to: session.envelope.rcptTo[0].address, subject, text };
          this.messages.set(message.to, message);
          onMessage?.(message);
          callback();
        }, callback);
      },
    });
    this.smtpServer.on('error', (error) =>
      console.warn(`SMTP connection failed: ${error.message}`),
    );
  }

  /** Returns the server's `smtp://` URL. */
  async start(): Promise<string> {
    await new Promise<void>((resolve) => this.smtpServer.listen(0, '127.0.0.1', resolve));
    return `smtp://127.0.0.1:${(this.smtpServer.server.address() as AddressInfo).port}`;
  }

  findLatestMessage(to: string): ReceivedMessage | undefined {
    return this.messages.get(normalizeEmail(to));
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.smtpServer.close(resolve));
  }
}
