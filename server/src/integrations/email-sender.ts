import { SECOND_MS } from '#clock.js';
import { isLoopbackHost } from '#loopback.js';

// Nodemailer's default socket timeout is as long as a code's lifetime.
const TIMEOUTS_MS = {
  connectionTimeout: 10 * SECOND_MS,
  greetingTimeout: 10 * SECOND_MS,
  socketTimeout: 30 * SECOND_MS,
};

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  sendEmail(email: Email): Promise<void>;
}

/** Returns smtpUrl with options that keep its credentials from leaving this machine in clear text. */
export function requireTlsForCredentials(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (url.username !== '' && !isLoopbackHost(url.hostname)) {
    url.searchParams.set('requireTLS', 'true');
    url.searchParams.delete('ignoreTLS');
    url.searchParams.delete('opportunisticTLS');
  }
  return url.href;
}

export class SmtpEmailSender implements EmailSender {
  constructor(
    private readonly smtpUrl: string,
    private readonly from: string,
  ) {}

  async sendEmail(email: Email): Promise<void> {
    // Imported on first use, which shortens start-up.
    const { createTransport } = await import('nodemailer');
    try {
      await createTransport(
        { url: requireTlsForCredentials(this.smtpUrl), ...TIMEOUTS_MS },
        { from: this.from },
      ).sendMail(email);
    } catch (error) {
      // The SMTP server's own message can quote the recipient, which must not reach the log.
      throw new Error(`SMTP delivery failed with code ${String((error as NodeJS.ErrnoException).code)}`);
    }
  }
}
