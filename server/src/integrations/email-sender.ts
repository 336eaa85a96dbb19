export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  sendEmail(email: Email): Promise<void>;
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
      await createTransport(this.smtpUrl, { from: this.from }).sendMail(email);
    } catch (error) {
      // The SMTP server's own message can quote the recipient, which must not reach the log.
      throw new Error(`SMTP delivery failed with code ${String((error as NodeJS.ErrnoException).code)}`);
    }
  }
}
