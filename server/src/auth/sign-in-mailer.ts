import { HttpStatus, Injectable, Logger } from '@nestjs/common';
import { withTimeout } from 'es-toolkit';
import { createTransport, type Transporter } from 'nodemailer';

import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../core/accounts/sign-in.ts';
import { ApiError } from '../common/api-error.ts';
import { InjectConfig, type ServerConfig } from '../config/server-config.ts';

/** Covers the whole SMTP exchange, and leaves time to answer within the app's 10 s timeout. */
const SEND_TIMEOUT_MS = 6000;

@Injectable()
export class SignInMailer {
  private readonly logger = new Logger(SignInMailer.name);
  private readonly transport: Transporter;

  constructor(@InjectConfig() config: ServerConfig) {
    // Nodemailer ignores other options beside a URL, so the timeouts go in its query string.
    const url = new URL(config.SMTP_URL);
    for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
      url.searchParams.set(name, String(SEND_TIMEOUT_MS));
    }
    this.transport = createTransport(url.href, { from: config.MAIL_FROM });
  }

  async sendCode(email: string, code: string): Promise<void> {
    const message = {
      to: { name: '', address: email },
      subject: `${code} is your Calmlane code`,
      text: [
        `Your Calmlane sign-in code is ${code}.`,
        `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this email.',
      ].join('\n\n'),
    };
    try {
      await withTimeout(() => this.transport.sendMail(message), SEND_TIMEOUT_MS);
    } catch (error) {
      // The error's message can quote the recipient, so only its code is logged.
      const { code: errorCode, name } = error as NodeJS.ErrnoException;
      this.logger.warn(`SMTP delivery failed: ${errorCode ?? name}`);
      throw new ApiError(
        HttpStatus.SERVICE_UNAVAILABLE,
        'MAIL_UNAVAILABLE',
        'The SMTP server did not accept the message; try again',
      );
    }
  }
}
