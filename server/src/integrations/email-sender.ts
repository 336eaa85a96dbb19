import { createTransport, type Transporter } from 'nodemailer';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  sendEmail(email: Email): Promise<void>;
}

export class SmtpEmailSender implements EmailSender {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, from: string) {
    this.transporter = createTransport(smtpUrl, { from });
  }

  async sendEmail(email: Email): Promise<void> {
    try {
      await this.transporter.sendMail(email);
    } catch (error) {
      // The SMTP server's own message can quote the recipient, which must not reach the log.
      throw new Error(`SMTP delivery failed with code ${String((error as NodeJS.ErrnoException).code)}`);
    }
  }
}
