import type { Logger } from 'pino';
import {
  type AssistantReply,
  createUnknownReply,
  type ProductAssistant,
  type ProductQuestion,
} from '#api/discovery/assistant/product-assistant.js';
import type { Email, EmailSender } from '#integrations/email-sender.js';
import type { SmsOutcome, SmsSender } from '#integrations/sms-sender.js';

/** Logs each SMS, code included, instead of sending it. */
export class FakeSmsSender implements SmsSender {
  readonly sentMessages: { to: string; text: string }[] = [];

  constructor(private readonly logger: Logger) {}

  sendSms(to: string, text: string): Promise<SmsOutcome> {
    this.sentMessages.push({ to, text });
    this.logger.info(`SMS to ${to}: ${text}`);
    return Promise.resolve('sent');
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

/** Gives the canned reply to a question that has one, and "I don't know" to any other. */
export class FakeProductAssistant implements ProductAssistant {
  constructor(private readonly repliesByQuestion = new Map<string, AssistantReply>()) {}

  answerQuestion({ text, interfaceLocale }: ProductQuestion): Promise<AssistantReply> {
    return Promise.resolve(this.repliesByQuestion.get(text) ?? createUnknownReply(interfaceLocale));
  }
}
