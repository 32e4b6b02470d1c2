import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MILLISECONDS = 10_000;

export interface ReceivedMail {
  recipient: string;
  subject: string;
  /** The six digits in the message's text, or '' if it has none. */
  code: string;
}

/** An SMTP server on the loopback interface that keeps what it receives. */
export class MailInbox extends EventEmitter<{ mail: [ReceivedMail] }> {
  private readonly unreadMailByRecipient = new Map<string, ReceivedMail>();
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, callback) => {
      buffer(stream)
        .then((message) => this.receiveMail(envelope.rcptTo[0].address, message))
        .then(() => callback(), callback);
    },
  });

  /** Listens on a free port and returns the value for `SMTP_URL`. */
  async start(): Promise<string> {
    await new Promise<void>((resolve) => this.server.listen(0, '127.0.0.1', resolve));
    return `smtp://127.0.0.1:${(this.server.server.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  /** Returns the newest unread message for `recipient`, and waits for one if there is none. */
  async waitForMail(recipient: string): Promise<ReceivedMail> {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MILLISECONDS);
    for (;;) {
      const mail = this.unreadMailByRecipient.get(recipient);
      if (mail) {
        this.unreadMailByRecipient.delete(recipient);
        return mail;
      }
      await once(this, 'mail', { signal });
    }
  }

  async waitForCode(recipient: string): Promise<string> {
    return (await this.waitForMail(recipient)).code;
  }

  private async receiveMail(recipient: string, message: Buffer): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(message);
    const mail = { recipient, subject, code: /\d{6}/.exec(text)?.[0] ?? '' };
    this.unreadMailByRecipient.set(recipient, mail);
    this.emit('mail', mail);
  }
}
