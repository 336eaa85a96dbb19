import type { Logger } from 'pino';
import type { Email, EmailSender } from '../src/integrations/email-sender.js';
import type { SmsSender } from '../src/integrations/sms-sender.js';

/** Logs each SMS, code included, instead of sending it. */
export class FakeSmsSender implements SmsSender {
  readonly sentMessages: { to: string; text: string }[] = [];

  constructor(private readonly logger: Logger) {}

  sendSms(to: string, text: string): Promise<void> {
    this.sentMessages.push({ to, text });
    this.logger.info(`SMS to ${to}: ${text}`);
    return Promise.resolve();
  }
}

/** Logs each email, code included, instead of sending it. */
export class FakeEmailSender implements EmailSender {
  readonly sentMessages: Email[] = [];

  constructor(private readonly logger: Logger) {}

  sendEmail(email: Email): Promise<void> {
    this.sentMessages.push(email);
    this.logger.info(`Email to ${email.to}: ${email.text}`);
    return Promise.resolve();
  }
}
