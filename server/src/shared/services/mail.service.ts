import { Inject, Injectable, Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';

import { SERVER_CONFIG, type ServerConfig } from '../config/config';
import { ApiException } from '../errors/ApiException';

// Shorter than the app's 10 s timeout, so that the user sees the cause.
const SMTP_TIMEOUT_MILLISECONDS = 8000;

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transporter: Transporter;

  constructor(@Inject(SERVER_CONFIG) private readonly config: ServerConfig) {
    this.transporter = createTransport({
      url: config.smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MILLISECONDS,
      greetingTimeout: SMTP_TIMEOUT_MILLISECONDS,
      socketTimeout: SMTP_TIMEOUT_MILLISECONDS,
    });
  }

  /** Throws `mailUnavailable` unless the SMTP server accepts the message. */
  async sendMail(recipient: string, content: MailContent): Promise<void> {
    try {
      await this.transporter.sendMail({ from: this.config.mailFrom, to: recipient, ...content });
    } catch (error) {
      this.logger.error(`SMTP delivery failed: ${String(error)}`);
      throw new ApiException('mailUnavailable');
    }
  }
}
